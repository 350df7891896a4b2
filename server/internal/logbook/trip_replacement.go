package logbook

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
	"wegbuch/server/internal/auth"
)

// Replace atomically replaces the source trips in request.Tombstones with the derived request.Trips. It returns the
// stored state of both. All IDs in request must be distinct.
func (t *Trips) Replace(ctx context.Context, session auth.Session, request api.TripSet) (api.TripSet, error) {
	var sources, derived []tripState
	err := t.runUserTransaction(ctx, session.UserID, func(tx *userTransaction) (err error) {
		sources, err = lo.MapErr(request.Tombstones, func(source api.TripTombstone, _ int) (tripState, error) {
			return tx.findTripState(source.ID)
		})
		if err != nil {
			return err
		}
		derived, err = lo.MapErr(request.Trips, func(trip api.Trip, _ int) (tripState, error) {
			return tx.findTripState(trip.ID)
		})
		if err != nil {
			return err
		}

		if isRetry := lo.EveryBy(derived, tripState.isKnown); isRetry {
			return nil
		}
		if err := checkSources(sources, request.Tombstones, session.ID); err != nil {
			return err
		}
		if slices.ContainsFunc(derived, tripState.isKnown) {
			return apierror.NewInvalidField("trips", "must all be new or all be stored")
		}

		for index, tombstone := range request.Tombstones {
			if sources[index], err = tx.saveTombstone(sources[index], tombstone); err != nil {
				return err
			}
		}
		for index, trip := range request.Trips {
			if derived[index], err = tx.saveTrip(derived[index], t.normaliseTrip(trip, derived[index]), session.ID); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return api.TripSet{}, fmt.Errorf("replace trips: %w", err)
	}
	return collectCopies(slices.Concat(sources, derived)...), nil
}

// checkSources reports a permanent conflict in preference to a stale revision, which the client could resolve.
func checkSources(sources []tripState, tombstones []api.TripTombstone, sessionID uuid.UUID) error {
	if slices.ContainsFunc(sources, tripState.isFinalised) {
		return newConflictError(api.TripConflictErrorCodeTripFinalised, sources...)
	}
	if slices.ContainsFunc(sources, tripState.isDeleted) {
		return newConflictError(api.TripConflictErrorCodeTripDeleted, sources...)
	}
	for index, source := range sources {
		if source.isStale(tombstones[index].Revision, sessionID) {
			return newConflictError(api.TripConflictErrorCodeRevisionConflict, sources...)
		}
	}
	return nil
}
