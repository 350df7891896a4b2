package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

func TestPullsAndAccountShowNothingOfAnotherUser(t *testing.T) {
	owner := startWithDriver(t)
	other := owner.server.signIn(newEmail())
	accountBefore := other.getAccount()

	owner.fillLogbook()

	for path, page := range other.pullEverything() {
		require.Empty(t, page.Records, path)
		require.Empty(t, page.Tombstones, path)
		require.Zero(t, page.NextSince+int64(page.RemainingCount), path)
	}
	require.Equal(t, accountBefore, other.getAccount())
}

func TestExportContainsNothingOfAnotherUser(t *testing.T) {
	owner := startWithDriver(t)
	owner.fillLogbook()
	filesOfNewAccount := []string{"account.csv", "sessions.csv", "sign_in_challenges.csv", "rate_limits.csv"}

	for name, rows := range owner.server.signIn(newEmail()).exportAccount() {
		if slices.Contains(filesOfNewAccount, name) {
			require.Len(t, rows, 1, name)
		} else {
			require.Empty(t, rows, name)
		}
	}
}

func TestPutWithIDOfAnotherUserCreatesSeparateRecord(t *testing.T) {
	owner := startWithDriver(t)
	other := owner.server.createDriver()
	ownerRecords, otherRecords := owner.newRecords(), other.newRecords()
	ownerRecords["/trips"], otherRecords["/trips"] = withField(owner.newTrip(), "status", "finalised"), other.newTrip()

	for path, ownerRecord := range ownerRecords {
		owner.putRecord(path, ownerRecord).requireStatus(http.StatusOK)
		before := decode[anyPage](owner.get(path))
		otherRecord := withField(otherRecords[path], "id", toObject(ownerRecord)["id"])
		otherRecord["updatedAt"] = samples.GetInstant(-1).String()

		require.Subset(t, decode[map[string]any](other.putRecord(path, otherRecord)), otherRecord)
		require.Equal(t, before, decode[anyPage](owner.get(path)))
	}
}

func TestTripOfAnotherUserCannotBeDeletedOrReplaced(t *testing.T) {
	owner := startWithDriver(t)
	other := owner.server.createDriver()
	trips := []api.Trip{owner.createTrip(api.TripStatusDraft), owner.createTrip(api.TripStatusFinalised)}

	other.deleteTrip(trips[0].ID).requireStatus(http.StatusOK)
	other.replaceTrips(other.newReplacement(trips[1])).requireStatus(http.StatusOK)

	require.Equal(t, trips, owner.listTrips().Records)
	require.Empty(t, owner.listTrips().Tombstones)
}

func TestRecordsOfAnotherUserCannotBeReferenced(t *testing.T) {
	owner := startWithDriver(t)
	other, partner := owner.server.createDriver(), samples.NewPartner()
	owner.putRecord("/partners", partner).requireStatus(http.StatusOK)
	replacement := other.newReplacement(other.newTrip())
	replacement.Trips[0].CompanyID = owner.company.ID

	for _, testCase := range []struct {
		field    string
		rejected response
	}{
		{"vehicleId", other.putRecord("/trips", withField(other.newTrip(), "vehicleId", owner.vehicle.ID))},
		{"companyId", other.putRecord("/trips", withField(other.newTrip(), "companyId", owner.company.ID))},
		{"partnerId", other.putRecord("/trips", withField(other.newTrip(), "partnerId", partner.ID))},
		{"vehicleId", other.putRecord("/odometer-readings", samples.NewOdometerReading(owner.vehicle.ID))},
		{"companyId", other.replaceTrips(replacement)},
	} {
		require.Equal(t, &testCase.field, testCase.rejected.requireError(http.StatusBadRequest, api.APIErrorCodeUnknownReference).Field)
	}
}

func TestEntryForTripOfAnotherUserIsRejected(t *testing.T) {
	owner := startWithDriver(t)
	entry := samples.NewChangeLogEntry(owner.createTrip(api.TripStatusFinalised).ID)
	owner.appendEntries(entry)

	require.Equal(t, []uuid.UUID{entry.ID}, owner.server.signIn(newEmail()).appendEntries(entry))
}

func TestPurchaseSignOutAndDeletionDoNotAffectAnotherUser(t *testing.T) {
	owner := startWithDriver(t)
	owner.fillLogbook()
	accountBefore, recordsBefore, otherEmail := owner.getAccount(), owner.pullEverything(), newEmail()
	other := owner.server.signIn(otherEmail)

	other.redeemReceipt("fake:2099-01-01T00:00:00Z").requireStatus(http.StatusOK)
	other.delete("/auth/session").requireStatus(http.StatusNoContent)
	owner.server.signIn(otherEmail).delete("/me").requireStatus(http.StatusNoContent)

	require.Equal(t, accountBefore, owner.getAccount())
	require.Equal(t, recordsBefore, owner.pullEverything())
}
