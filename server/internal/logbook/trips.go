package logbook

import (
	"context"
	"fmt"

	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"wegbuch/server/api"
	"wegbuch/server/internal/auth"
)

// Trips stores trips and their tombstones. Its writes return a *ConflictError if a rule of the contract rejects them.
type Trips struct{ *storage }

// List returns one page of changed trips and tombstones, which share the page's limit.
func (t *Trips) List(ctx context.Context, request PageRequest) (api.TripPage, error) {
	end, err := t.findPageEnd(ctx, knownTripsView, request)
	if err != nil {
		return api.TripPage{}, err
	}
	trips, err := findPageRecords[api.Trip](ctx, t.storage, tripsTable, request, end)
	if err != nil {
		return api.TripPage{}, err
	}
	tombstones, err := findPageRecords[api.TripTombstone](ctx, t.storage, tombstonesTable, request, end)
	return api.TripPage{Records: trips, Tombstones: tombstones, NextSince: end.NextSince, RemainingCount: end.RemainingCount}, err
}

// Put creates or updates a trip and returns the copy that is stored afterwards.
func (t *Trips) Put(ctx context.Context, session auth.Session, trip api.Trip) (api.Trip, error) {
	if mayBeNew := lo.FromPtr(trip.Revision) == 0; mayBeNew {
		if created, isCreated, err := t.createIfUnknown(ctx, session, trip); isCreated || err != nil {
			return created, err
		}
	}
	return t.putUnderLock(ctx, session, trip)
}

// createIfUnknown needs no transaction, because no conflict rule applies to a new ID. The trigger
// assign_new_trip_revision takes the user's lock, and skips the row if the ID is known.
func (t *Trips) createIfUnknown(ctx context.Context, session auth.Session, trip api.Trip) (created api.Trip, isCreated bool, err error) {
	row := tripRow{Trip: t.normaliseTrip(trip, tripState{}), UserID: session.UserID, WriterSessionID: session.ID}
	row.Revision = nil
	result := t.db.WithContext(ctx).Table(tripsTable).Clauses(clause.Returning{Columns: []clause.Column{{Name: "revision"}}}).Create(&row)
	if result.Error != nil {
		return api.Trip{}, false, fmt.Errorf("create trip: %w", translateForeignKeyViolation(result.Error))
	}
	if result.RowsAffected == 0 {
		return api.Trip{}, false, nil
	}
	t.publishChange(session.UserID)
	return row.Trip, true, nil
}

func (t *Trips) putUnderLock(ctx context.Context, session auth.Session, trip api.Trip) (api.Trip, error) {
	var state tripState
	err := t.runUserTransaction(ctx, session.UserID, func(tx *userTransaction) (err error) {
		if state, err = tx.findTripState(trip.ID); err != nil {
			return err
		}
		trip = t.normaliseTrip(trip, state)
		isFinalising := trip.Status == api.TripStatusFinalised

		switch {
		case state.isFinalised():
			return newConflictError(api.TripConflictErrorCodeTripFinalised, state)
		case state.isDeleted() && !isFinalising:
			return newConflictError(api.TripConflictErrorCodeTripDeleted, state)
		case state.trip != nil && hasSameContent(trip, state.trip.Trip):
			return nil
		case state.isStale(trip.Revision, session.ID):
			return newConflictError(api.TripConflictErrorCodeRevisionConflict, state)
		case state.trip != nil && !isFinalising && trip.UpdatedAt.Before(state.trip.UpdatedAt):
			return nil
		}
		state, err = tx.saveTrip(state, trip, session.ID)
		return err
	})
	if err != nil {
		return api.Trip{}, fmt.Errorf("put trip: %w", err)
	}
	return state.trip.Trip, nil
}

// Delete replaces a trip, which need not exist, with a tombstone and returns the stored tombstone.
func (t *Trips) Delete(ctx context.Context, session auth.Session, tombstone api.TripTombstone) (api.TripTombstone, error) {
	var state tripState
	err := t.runUserTransaction(ctx, session.UserID, func(tx *userTransaction) (err error) {
		if state, err = tx.findTripState(tombstone.ID); err != nil {
			return err
		}
		switch {
		case state.isFinalised():
			return newConflictError(api.TripConflictErrorCodeTripFinalised, state)
		case state.isDeleted():
			return nil
		case state.isStale(tombstone.Revision, session.ID):
			return newConflictError(api.TripConflictErrorCodeRevisionConflict, state)
		}
		state, err = tx.saveTombstone(state, tombstone)
		return err
	})
	if err != nil {
		return api.TripTombstone{}, fmt.Errorf("delete trip: %w", err)
	}
	return *state.tombstone, nil
}
