package logbook

import (
	"math"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wegbuch/server/api"
)

const (
	tripsTable      = "trips"
	tombstonesTable = "trip_tombstones"
	knownTripsView  = "known_trips"
)

type tripRow struct {
	api.Trip
	UserID          uuid.UUID
	WriterSessionID uuid.UUID
}

type tombstoneRow struct {
	api.TripTombstone
	UserID uuid.UUID
}

// tripState is what the server holds for one trip ID: a trip, a tombstone or neither.
type tripState struct {
	trip      *tripRow
	tombstone *api.TripTombstone
}

func (s tripState) isKnown() bool { return s.trip != nil || s.isDeleted() }

func (s tripState) isDeleted() bool { return s.tombstone != nil }

func (s tripState) isFinalised() bool {
	return s.trip != nil && s.trip.Status == api.TripStatusFinalised
}

// isStale reports whether another session has written the trip after seenRevision. A session's own writes do not count,
// because it may have lost their responses.
func (s tripState) isStale(seenRevision *int64, sessionID uuid.UUID) bool {
	return s.trip != nil && seenRevision != nil && *seenRevision < *s.trip.Revision && s.trip.WriterSessionID != sessionID
}

// resolveOrigin returns the origin that was stored first. It never changes, because it decides freeTripsUsed.
func (s tripState) resolveOrigin(requested api.TripOrigin) api.TripOrigin {
	switch {
	case s.trip != nil:
		return s.trip.Origin
	case s.isDeleted():
		return s.tombstone.Origin
	default:
		return requested
	}
}

func hasSameContent(incoming, stored api.Trip) bool {
	incoming.UpdatedAt, incoming.Revision = stored.UpdatedAt, stored.Revision
	return reflect.DeepEqual(incoming, stored)
}

func collectCopies(states ...tripState) api.TripSet {
	copies := api.TripSet{Trips: []api.Trip{}, Tombstones: []api.TripTombstone{}}
	for _, state := range states {
		if state.trip != nil {
			copies.Trips = append(copies.Trips, state.trip.Trip)
		}
		if state.isDeleted() {
			copies.Tombstones = append(copies.Tombstones, *state.tombstone)
		}
	}
	return copies
}

// normaliseTrip returns trip as it would be stored on top of state.
func (s *storage) normaliseTrip(trip api.Trip, state tripState) api.Trip {
	trip.UpdatedAt = s.capUpdatedAt(trip.UpdatedAt, lo.FromPtr(state.trip).UpdatedAt)
	trip.GpsKm = math.Round(trip.GpsKm*10) / 10
	trip.Origin = state.resolveOrigin(trip.Origin)
	return trip
}

func (tx *userTransaction) findTripState(id uuid.UUID) (tripState, error) {
	var trip tripRow
	if result := tx.queryTable(tripsTable).Where("id = ?", id).Find(&trip); result.Error != nil || result.RowsAffected > 0 {
		return tripState{trip: &trip}, result.Error
	}
	var tombstone api.TripTombstone
	if result := tx.queryTable(tombstonesTable).Where("id = ?", id).Find(&tombstone); result.Error != nil || result.RowsAffected > 0 {
		return tripState{tombstone: &tombstone}, result.Error
	}
	return tripState{}, nil
}

// saveTrip replaces previous with trip.
func (tx *userTransaction) saveTrip(previous tripState, trip api.Trip, sessionID uuid.UUID) (tripState, error) {
	if previous.isDeleted() {
		if err := tx.queryTable(tombstonesTable).Where("id = ?", trip.ID).Delete(&tombstoneRow{}).Error; err != nil {
			return tripState{}, err
		}
	}
	trip.Revision = new(tx.allocateRevision())
	saved := &tripRow{Trip: trip, UserID: tx.userID, WriterSessionID: sessionID}
	return tripState{trip: saved}, tx.db.Table(tripsTable).Clauses(overwriteOnConflict).Create(saved).Error
}

// saveTombstone replaces previous, which is not a tombstone, with tombstone.
func (tx *userTransaction) saveTombstone(previous tripState, tombstone api.TripTombstone) (tripState, error) {
	if previous.trip != nil {
		if err := tx.queryTable(tripsTable).Where("id = ?", tombstone.ID).Delete(&tripRow{}).Error; err != nil {
			return tripState{}, err
		}
	}
	tombstone.Origin = previous.resolveOrigin(tombstone.Origin)
	tombstone.Revision = new(tx.allocateRevision())
	err := tx.db.Table(tombstonesTable).Create(&tombstoneRow{TripTombstone: tombstone, UserID: tx.userID}).Error
	return tripState{tombstone: &tombstone}, err
}
