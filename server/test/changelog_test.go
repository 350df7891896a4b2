package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

func (c client) listEntries() []api.ChangeLogEntry {
	return decode[api.ChangeLogEntryPage](c.get("/changelog")).Records
}

func newEntries(tripID uuid.UUID, entryCount int) []api.ChangeLogEntry {
	return lo.Times(entryCount, func(int) api.ChangeLogEntry { return samples.NewChangeLogEntry(tripID) })
}

func TestFullBatchIsPulledInOrder(t *testing.T) {
	d := startWithDriver(t)
	entries := newEntries(d.createTrip(api.TripStatusFinalised).ID, 500)

	require.Empty(t, d.appendEntries(entries...))

	require.Equal(t, entries, d.listEntries())
}

func TestOversizedBatchIsRejected(t *testing.T) {
	d := startWithDriver(t)

	d.post("/changelog", api.ChangeLogBatch{Entries: newEntries(uuid.New(), 501)}).requireInvalidField("entries")
}

func TestEmptyBatchHasNoEffect(t *testing.T) {
	d := startWithDriver(t)
	before := d.getAccount()

	require.Empty(t, d.appendEntries([]api.ChangeLogEntry{}...))

	require.Equal(t, before, d.getAccount())
}

func TestEntryWithKnownIDIsIgnored(t *testing.T) {
	d := startWithDriver(t)
	entry := samples.NewChangeLogEntry(d.createTrip(api.TripStatusReviewed).ID)
	rewritten := entry
	rewritten.NewValue = "rewritten"

	require.Empty(t, d.appendEntries(entry, rewritten))
	require.Empty(t, d.appendEntries(rewritten))

	require.Equal(t, []api.ChangeLogEntry{entry}, d.listEntries())
}

func TestEntryOfUnknownTripDoesNotBlockOthers(t *testing.T) {
	d := startWithDriver(t)
	orphan, valid := samples.NewChangeLogEntry(uuid.New()), samples.NewChangeLogEntry(d.createTrip(api.TripStatusDraft).ID)

	require.Equal(t, []uuid.UUID{orphan.ID}, d.appendEntries(orphan, valid))

	require.Equal(t, []api.ChangeLogEntry{valid}, d.listEntries())
}

func TestDeletedTripKeepsAndAcceptsEntries(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	entries := newEntries(trip.ID, 2)

	d.appendEntries(entries[0])
	d.deleteTrip(trip.ID).requireStatus(http.StatusOK)
	d.appendEntries(entries[1])

	require.Equal(t, entries, d.listEntries())
}
