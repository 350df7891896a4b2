package test

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
)

func TestPageCanEndInsideOneBatch(t *testing.T) {
	d := startWithDriver(t)
	entries := newEntries(d.createTrip(api.TripStatusDraft).ID, 5)
	d.appendEntries(entries...)

	first := decode[api.ChangeLogEntryPage](d.get("/changelog?limit=3"))
	second := decode[api.ChangeLogEntryPage](d.get(fmt.Sprint("/changelog?limit=3&since=", first.NextSince)))

	require.Equal(t, entries[:3], first.Records)
	require.Equal(t, 2, first.RemainingCount)
	require.Equal(t, entries[3:], second.Records)
	require.Zero(t, second.RemainingCount)
}

func TestTripsAndTombstonesShareTheLimit(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	tombstone := decode[api.TripTombstone](d.deleteTrip(uuid.New()))
	d.createTrip(api.TripStatusDraft)

	page := decode[api.TripPage](d.get("/trips?limit=2"))

	expected := api.TripPage{Records: []api.Trip{trip}, Tombstones: []api.TripTombstone{tombstone}, NextSince: *tombstone.Revision, RemainingCount: 1}
	require.Equal(t, expected, page)
}

func TestEmptyPageKeepsCursor(t *testing.T) {
	d := startWithDriver(t)

	for _, since := range []int64{0, 7, 1 << 53} {
		require.Equal(t, since, decode[anyPage](d.get(fmt.Sprint("/trips?since=", since))).NextSince)
	}
}

func TestLateUploadOfOldEditIsPulled(t *testing.T) {
	d := startWithDriver(t)
	cursor := *d.createTrip(api.TripStatusDraft).Revision

	late := d.saveTrip(editTrip(d.newTrip(), "recorded offline", -10_000))

	require.Equal(t, []api.Trip{late}, decode[api.TripPage](d.get(fmt.Sprint("/trips?since=", cursor))).Records)
}

func TestPullDuringConcurrentWritesMissesNothing(t *testing.T) {
	d := startWithDriver(t)
	var areWritesFinished atomic.Bool
	go func() {
		defer areWritesFinished.Store(true)
		sendConcurrently(4, func(int) (last response) {
			for range 10 {
				d.saveTrip(editTrip(d.createTrip(api.TripStatusDraft), "edited", 1))
				last = d.deleteTrip(d.createTrip(api.TripStatusDraft).ID)
				last.requireStatus(http.StatusOK)
			}
			return last
		})
	}()

	replica := map[uuid.UUID]api.Trip{}
	for page, isComplete := (api.TripPage{}), false; !isComplete; {
		wereWritesFinished := areWritesFinished.Load()
		page = decode[api.TripPage](d.get(fmt.Sprint("/trips?limit=3&since=", page.NextSince)))
		for _, trip := range page.Records {
			replica[trip.ID] = trip
		}
		for _, tombstone := range page.Tombstones {
			delete(replica, tombstone.ID)
		}
		isComplete = wereWritesFinished && page.RemainingCount == 0
	}

	require.Len(t, replica, 40)
	require.ElementsMatch(t, d.listTrips().Records, lo.Values(replica))
}
