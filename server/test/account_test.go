package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

func (c client) redeemReceipt(receipt string) response {
	return c.post("/me/subscription", api.PurchaseReceipt{ProductID: api.PurchaseReceiptProductIDPremiumYearly, Receipt: receipt})
}

func (s *testServer) listTables() (tables []string) {
	s.t.Helper()
	require.NoError(s.t, s.db.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'").Scan(&tables).Error)
	return tables
}

func TestFreeTripsUsedCountsDeletedTripsButNotDerivedOnes(t *testing.T) {
	d := startWithDriver(t)
	manual := d.newTrip()
	manual.Origin = api.TripOriginManual

	d.saveTrip(editTrip(d.saveTrip(manual), "edited", 1))
	d.deleteTrip(d.createTrip(api.TripStatusDraft).ID).requireStatus(http.StatusOK)
	d.deleteTrip(uuid.New()).requireStatus(http.StatusOK)
	d.replaceTrips(d.newReplacement(d.createTrip(api.TripStatusDraft))).requireStatus(http.StatusOK)

	require.Equal(t, 4, d.getAccount().FreeTripsUsed)
}

func TestTripsBeyondFreeLimitAreStored(t *testing.T) {
	d := startWithDriver(t)

	for range 21 {
		d.createTrip(api.TripStatusDraft)
	}

	require.Equal(t, 21, d.getAccount().FreeTripsUsed)
}

func TestCollectionRevisionsEqualTheCursorsOfCompletePulls(t *testing.T) {
	d := startWithDriver(t)
	d.fillLogbook()
	d.deleteTrip(uuid.New()).requireStatus(http.StatusOK)

	pages := d.pullEverything()

	require.Equal(t, api.CollectionRevisions{
		Vehicles: pages["/vehicles"].NextSince, Companies: pages["/companies"].NextSince, Partners: pages["/partners"].NextSince,
		RatePeriods: pages["/rates"].NextSince, SavedLocations: pages["/locations"].NextSince, Trips: pages["/trips"].NextSince,
		OdometerReadings: pages["/odometer-readings"].NextSince, ChangeLogEntries: pages["/changelog"].NextSince,
	}, d.getAccount().CollectionRevisions)
}

func TestAccountShowsRatesOfCurrentPeriod(t *testing.T) {
	d := startWithDriver(t)
	deleted := samples.NewRatePeriod("2025-06-01", 50)
	deleted.Deleted = true

	for _, step := range []struct {
		period       api.RatePeriod
		expectedRate int
	}{
		{samples.NewRatePeriod("2999-01-01", 99), 30},
		{samples.NewRatePeriod("initial", 0), 0},
		{samples.NewRatePeriod("2025-01-01", 40), 40},
		{samples.NewRatePeriod("2024-01-01", 35), 40},
		{deleted, 40},
	} {
		d.putRecord("/rates", step.period).requireStatus(http.StatusOK)

		require.Equal(t, step.expectedRate, d.getAccount().RateBusinessCentPerKm, "after period %s", step.period.ID)
	}
}

func TestRatePeriodStartsAtMidnightInGermany(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.advanceClock(time.Date(2099, time.December, 31, 22, 59, 59, 0, time.UTC).Sub(server.now()))
	d := server.createDriver()
	d.putRecord("/rates", samples.NewRatePeriod("2100-01-01", 45)).requireStatus(http.StatusOK)

	require.Equal(t, 30, d.getAccount().RateBusinessCentPerKm)
	server.advanceClock(time.Second)
	require.Equal(t, 45, d.getAccount().RateBusinessCentPerKm)
}

func TestVerifiedReceiptSetsPremiumUntil(t *testing.T) {
	d := startWithDriver(t)

	for _, expiry := range []string{"2099-01-01T00:00:00.000Z", "2020-01-01T00:00:00.000Z"} {
		require.Equal(t, expiry, decode[api.Account](d.redeemReceipt("fake:"+expiry)).PremiumUntil.String())
	}
}

func TestInvalidReceiptGrantsNothing(t *testing.T) {
	d := startWithDriver(t)

	for _, receipt := range []string{"", "fake:tomorrow", "2099-01-01T00:00:00Z"} {
		d.redeemReceipt(receipt).requireError(http.StatusBadRequest, api.APIErrorCodeInvalidReceipt)
	}
	require.Nil(t, d.getAccount().PremiumUntil)
}

func TestAcceptanceCheck12SignInAfterDeletionFindsNoTrips(t *testing.T) {
	d := startWithDriver(t)
	d.fillLogbook()
	deletedID := d.getAccount().ID

	d.delete("/me").requireStatus(http.StatusNoContent)
	again := d.server.signIn(d.email)

	require.NotEqual(t, deletedID, again.getAccount().ID)
	for path, page := range again.pullEverything() {
		require.Empty(t, page.Records, path)
	}
}

func TestTokensOfDeletedAccountReportDeletion(t *testing.T) {
	d := startWithDriver(t)
	second := d.signInOnSecondDevice()

	d.delete("/me").requireStatus(http.StatusNoContent)

	second.putTrip(d.newTrip()).requireError(http.StatusUnauthorized, api.APIErrorCodeAccountDeleted)
}

func TestDeletionRetainsOnlyTheUserID(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	d.fillLogbook()

	d.delete("/me").requireStatus(http.StatusNoContent)

	// The limits of the IP address are not linked to an account, and expire within minutes.
	require.NoError(t, d.server.db.Exec("DELETE FROM rate_limits WHERE subject = '127.0.0.1'").Error)
	tables := lo.Filter(d.server.listTables(), func(table string, _ int) bool { return d.server.countRows(table) > 0 })
	require.Equal(t, []string{"deleted_users"}, tables)
}

func TestWritesDuringDeletionSucceedOrReportDeletion(t *testing.T) {
	d := startWithDriver(t)

	statusCounts := sendConcurrently(12, func(index int) response {
		if index == 6 {
			return d.delete("/me")
		}
		return d.putTrip(d.newTrip())
	})

	require.Equal(t, 1, statusCounts[http.StatusNoContent])
	require.Equal(t, 11, statusCounts[http.StatusOK]+statusCounts[http.StatusUnauthorized])
}
