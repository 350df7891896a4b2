package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

func TestTripIsPulledAsWritten(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.Notes, trip.SourceTripIDs = "Übergabe 🚗 '); DROP TABLE trips; -- ? @id <b>\"\\\n", []uuid.UUID{uuid.New()}

	d.saveTrip(trip)

	trip.Revision = new(d.getAccount().Revision)
	require.Equal(t, []api.Trip{trip}, d.listTrips().Records)
}

func TestAcceptanceCheck11ServerRecordHoldsPolylineWithoutTimesOrSpeeds(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)

	row := map[string]any{}
	require.NoError(t, d.server.db.Table("trips").Where("id = ?", trip.ID).Take(&row).Error)

	require.Equal(t, trip.SimplifiedRoute, row["simplified_route"])
	var timeColumns []string
	for column := range row {
		require.NotRegexp(t, "speed|waypoint|accuracy", column)
		if strings.HasSuffix(column, "_at") {
			timeColumns = append(timeColumns, column)
		}
	}
	require.ElementsMatch(t, []string{"start_at", "end_at", "updated_at"}, timeColumns)
}

func TestAcceptanceCheck11WaypointsCannotBeUploaded(t *testing.T) {
	d := startWithDriver(t)
	waypoints := []map[string]any{{"t": samples.GetInstant(0), "lat": 51.9, "lon": 7.6, "speed": 13.9}}

	d.putRecord("/trips", withField(d.newTrip(), "waypoints", waypoints)).requireInvalidField("waypoints")
	d.putRecord("/trips", withField(d.newTrip(), "simplifiedRoute", string(encodeBody(waypoints)))).requireInvalidField("simplifiedRoute")
}

func TestGPSKmIsRoundedToOneDecimal(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.GpsKm = 3.26

	require.InDelta(t, 3.3, d.saveTrip(trip).GpsKm, 0)
}

func TestRetriedTripHasNoSecondEffect(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.GpsKm = 0.1 + 0.2
	stored := d.saveTrip(trip)

	require.Equal(t, stored, d.saveTrip(trip))
	require.Equal(t, *stored.Revision, d.getAccount().Revision)
}

func TestLaterTripEditWinsInEitherOrder(t *testing.T) {
	d := startWithDriver(t)

	for _, editMinutes := range [][]int{{1, 2}, {2, 1}} {
		trip := d.createTrip(api.TripStatusDraft)
		d.saveTrip(editTrip(trip, fmt.Sprint(editMinutes[0]), editMinutes[0]))

		require.Equal(t, "2", d.saveTrip(editTrip(trip, fmt.Sprint(editMinutes[1]), editMinutes[1])).Notes)
	}
}

func TestTripEditWinsAlthoughServerClockIsBehindStoredTrip(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.UpdatedAt = api.NewInstant(d.server.now())
	d.saveTrip(trip)
	d.server.advanceClock(-time.Minute)
	trip.Notes = "edited"

	require.Equal(t, "edited", d.saveTrip(trip).Notes)
}

func TestTripKeepsItsFirstOrigin(t *testing.T) {
	d := startWithDriver(t)
	edited := editTrip(d.createTrip(api.TripStatusDraft), "edited", 1)
	edited.Origin = api.TripOriginDerived

	require.Equal(t, api.TripOriginRecorded, d.saveTrip(edited).Origin)
}

func TestFinalisingBeatsLaterEdit(t *testing.T) {
	d := startWithDriver(t)
	finalised := editTrip(d.createTrip(api.TripStatusReviewed), "finalised", -60)
	finalised.Status = api.TripStatusFinalised

	require.Equal(t, api.TripStatusFinalised, d.saveTrip(finalised).Status)
}

func TestWritesToFinalisedTripConflictAndCarryServerCopy(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusFinalised)

	for _, rejected := range []response{d.putTrip(trip), d.putTrip(editTrip(trip, "edited", 1)), d.deleteTrip(trip.ID)} {
		require.Equal(t, []api.Trip{trip}, rejected.requireConflict(api.TripConflictErrorCodeTripFinalised).Trips)
	}
	require.Equal(t, []api.Trip{trip}, d.listTrips().Records)
}

func TestOnlyOneOfConcurrentFinalisationsSucceeds(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.Status = api.TripStatusFinalised

	statusCounts := sendConcurrently(8, func(index int) response { return d.putTrip(editTrip(trip, fmt.Sprint(index), index)) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statusCounts)
}

func TestRevisionIsStaleAfterWriteOfAnotherSession(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	serverCopy := d.signInOnSecondDevice().saveTrip(editTrip(trip, "second device", 1))
	edited := editTrip(trip, "first device", 2)
	edited.Revision = trip.Revision
	deletionPath := fmt.Sprintf("/trips/%s?origin=recorded&revision=%d", trip.ID, *trip.Revision)

	for _, rejected := range []response{d.putTrip(edited), d.delete(deletionPath)} {
		require.Equal(t, []api.Trip{serverCopy}, rejected.requireConflict(api.TripConflictErrorCodeRevisionConflict).Trips)
	}
}

func TestCurrentRevisionOfAnotherSessionIsAccepted(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	trip.Notes = "second device"

	require.Equal(t, "second device", d.signInOnSecondDevice().saveTrip(trip).Notes)
}

func TestRevisionIsNotStaleAfterOwnWrite(t *testing.T) {
	d := startWithDriver(t)
	edited := editTrip(d.createTrip(api.TripStatusDraft), "after a lost response", 1)
	edited.Revision = new(int64(0))

	require.Equal(t, edited.Notes, d.saveTrip(edited).Notes)
}

func TestWriteWithoutEffectIgnoresStaleRevision(t *testing.T) {
	d := startWithDriver(t)
	stored := d.createTrip(api.TripStatusDraft)
	unchanged := stored
	unchanged.Revision = new(int64(0))

	require.Equal(t, stored, d.signInOnSecondDevice().saveTrip(unchanged))
}

func TestDeletionReplacesTripWithTombstone(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)

	d.delete("/trips/" + trip.ID.String() + "?origin=derived").requireStatus(http.StatusOK)

	page := d.listTrips()
	require.Empty(t, page.Records)
	require.Equal(t, []api.TripTombstone{{ID: trip.ID, Origin: api.TripOriginRecorded, Revision: new(*trip.Revision + 1)}}, page.Tombstones)
}

func TestRepeatedDeletionHasNoEffect(t *testing.T) {
	d := startWithDriver(t)
	tombstone := decode[api.TripTombstone](d.deleteTrip(uuid.New()))

	require.Equal(t, tombstone, decode[api.TripTombstone](d.deleteTrip(tombstone.ID)))
}

func TestTombstoneBeatsLaterEdit(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	tombstone := decode[api.TripTombstone](d.deleteTrip(trip.ID))

	conflict := d.putTrip(editTrip(trip, "edited", 1)).requireConflict(api.TripConflictErrorCodeTripDeleted)

	require.Equal(t, []api.TripTombstone{tombstone}, conflict.Tombstones)
}

func TestConcurrentCreationAndDeletionLeaveOnlyTombstone(t *testing.T) {
	d := startWithDriver(t)

	for range 20 {
		trip := d.newTrip()
		sendConcurrently(2, func(index int) response {
			if index == 0 {
				return d.putTrip(trip)
			}
			return d.deleteTrip(trip.ID)
		})
	}

	page := d.listTrips()
	require.Empty(t, page.Records)
	require.Len(t, page.Tombstones, 20)
}

func TestTripWithRevisionFromBeforeRestoreIsCreated(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.Revision = new(int64(999))

	stored := d.saveTrip(trip)

	require.Equal(t, d.getAccount().Revision, *stored.Revision)
}

func TestFinalisingRestoresDeletedTrip(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusReviewed)
	d.signInOnSecondDevice().deleteTrip(trip.ID).requireStatus(http.StatusOK)
	trip.Status = api.TripStatusFinalised

	restored := d.saveTrip(trip)

	page := d.listTrips()
	require.Equal(t, []api.Trip{restored}, page.Records)
	require.Empty(t, page.Tombstones)
}

func TestNilUUIDAddressesOneTripOnly(t *testing.T) {
	d := startWithDriver(t)
	other, trip := d.createTrip(api.TripStatusDraft), d.newTrip()
	trip.ID = uuid.Nil
	d.saveTrip(trip)

	d.deleteTrip(uuid.Nil).requireStatus(http.StatusOK)

	require.Equal(t, []api.Trip{other}, d.listTrips().Records)
}
