package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
)

// newReplacement returns a request that replaces sources with two derived trips.
func (d driver) newReplacement(sources ...api.Trip) api.TripSet {
	return api.TripSet{
		Tombstones: lo.Map(sources, func(source api.Trip, _ int) api.TripTombstone {
			return api.TripTombstone{ID: source.ID, Origin: source.Origin, Revision: source.Revision}
		}),
		Trips: lo.Times(2, func(int) api.Trip {
			derived := d.newTrip()
			derived.Origin, derived.SourceTripIDs = api.TripOriginDerived, getTripIDs(sources)
			return derived
		}),
	}
}

func getTripIDs(trips []api.Trip) []uuid.UUID {
	return lo.Map(trips, func(trip api.Trip, _ int) uuid.UUID { return trip.ID })
}

func (c client) replaceTrips(request api.TripSet) response {
	return c.post("/trip-replacements", request)
}

func TestReplacementStoresTombstonesAndDerivedTrips(t *testing.T) {
	d := startWithDriver(t)
	neverSynced := d.newTrip()
	request := d.newReplacement(d.createTrip(api.TripStatusDraft), neverSynced)

	stored := decode[api.TripSet](d.replaceTrips(request))

	page := d.listTrips()
	require.Equal(t, api.TripSet{Trips: page.Records, Tombstones: page.Tombstones}, stored)
	require.Equal(t, getTripIDs(request.Trips), getTripIDs(page.Records))
	require.Len(t, page.Tombstones, 2)
	require.Equal(t, page.NextSince, d.getAccount().Revision)
}

func TestRetriedReplacementReturnsCurrentState(t *testing.T) {
	d := startWithDriver(t)
	request := d.newReplacement(d.createTrip(api.TripStatusDraft))
	d.replaceTrips(request).requireStatus(http.StatusOK)
	edited := d.saveTrip(editTrip(request.Trips[0], "edited", 1))
	d.deleteTrip(request.Trips[1].ID).requireStatus(http.StatusOK)
	before := d.listTrips()

	stored := decode[api.TripSet](d.replaceTrips(request))

	require.Equal(t, []api.Trip{edited}, stored.Trips)
	require.Equal(t, before, d.listTrips())
}

func TestFinalisedSourceRejectsWholeReplacement(t *testing.T) {
	d := startWithDriver(t)
	sources := []api.Trip{d.createTrip(api.TripStatusDraft), d.createTrip(api.TripStatusFinalised)}

	conflict := d.replaceTrips(d.newReplacement(sources...)).requireConflict(api.TripConflictErrorCodeTripFinalised)

	require.Equal(t, sources, conflict.Trips)
	require.Equal(t, sources, d.listTrips().Records)
}

func TestDeletedSourceRejectsReplacement(t *testing.T) {
	d := startWithDriver(t)
	source := d.createTrip(api.TripStatusDraft)
	tombstone := decode[api.TripTombstone](d.deleteTrip(source.ID))

	conflict := d.replaceTrips(d.newReplacement(source)).requireConflict(api.TripConflictErrorCodeTripDeleted)

	require.Equal(t, []api.TripTombstone{tombstone}, conflict.Tombstones)
}

func TestStaleSourceRejectsReplacement(t *testing.T) {
	d := startWithDriver(t)
	source := d.createTrip(api.TripStatusDraft)
	serverCopy := d.signInOnSecondDevice().saveTrip(editTrip(source, "second device", 1))

	conflict := d.replaceTrips(d.newReplacement(source)).requireConflict(api.TripConflictErrorCodeRevisionConflict)

	require.Equal(t, []api.Trip{serverCopy}, conflict.Trips)
}

func TestFailedReplacementChangesNothing(t *testing.T) {
	d := startWithDriver(t)
	request := d.newReplacement(d.createTrip(api.TripStatusDraft))
	request.Trips[1].VehicleID = uuid.New()
	before := d.listTrips()

	d.replaceTrips(request).requireError(http.StatusBadRequest, api.APIErrorCodeUnknownReference)

	require.Equal(t, before, d.listTrips())
}

func TestReplacementCannotOverwriteExistingTrip(t *testing.T) {
	d := startWithDriver(t)
	request := d.newReplacement(d.newTrip())
	request.Trips[0].ID = d.createTrip(api.TripStatusFinalised).ID

	d.replaceTrips(request).requireInvalidField("trips")
}

func TestInconsistentReplacementNamesField(t *testing.T) {
	d := startWithDriver(t)

	for _, testCase := range []struct {
		field  string
		change func(*api.TripSet)
	}{
		{"trips", func(set *api.TripSet) { set.Trips = []api.Trip{} }},
		{"trips", func(set *api.TripSet) { set.Trips[1].ID = set.Trips[0].ID }},
		{"trips", func(set *api.TripSet) { set.Trips[1].ID = set.Tombstones[0].ID }},
		{"tombstones", func(set *api.TripSet) { set.Tombstones = []api.TripTombstone{} }},
		{"tombstones", func(set *api.TripSet) { set.Tombstones[1] = set.Tombstones[0] }},
		{"trips.1.odoEnd", func(set *api.TripSet) { set.Trips[1].OdoEnd = new(1) }},
		{"trips.1.gpsKm", func(set *api.TripSet) { set.Trips[1].GpsKm = -1 }},
	} {
		request := d.newReplacement(d.newTrip(), d.newTrip())
		testCase.change(&request)

		d.replaceTrips(request).requireInvalidField(testCase.field)
	}
}
