import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { Trip } from '../../domain/trip';
import { LogbookError } from '../errors';
import { commitChange, type Logbook } from '../logbook';
import { findOrCreatePartner } from '../records/partners';
import type { SuggestedTrip } from './reviewQueue';
import { findSuggestion, type TripClassification } from './suggestions';
import { editTrip, finaliseTrip, markTripReviewed, reopenTrip } from '../trips/tripCommands';
import { getTripInStatus } from '../trips/tripStore';
import { findTripSummary, hasUncommittedFields } from '../trips/tripSummaries';

const CLASSIFICATION_FIELDS = ['category', 'purpose', 'partnerId', 'companyId'] as const;

type ReviewState = TripClassification & Pick<Trip, 'status'>;

export interface TripChange {
  tripId: string;
  before: ReviewState;
  after: ReviewState;
}

const SKIPPED_ERROR_CODES = ['tripNotFound', 'tripFinalised', 'wrongStatus', 'invalidTrip', 'unsavedDraft'] as const;

/** `tripChanged` means that the trip is no longer as the user saw it. */
export type SkipReason = (typeof SKIPPED_ERROR_CODES)[number] | 'tripChanged';

export interface SkippedTrip {
  tripId: string;
  reason: SkipReason;
}

/** A bulk command changes the trips that it can, and skips those that a logbook rule protects. */
export interface BulkResult {
  changes: TripChange[];
  skippedTrips: SkippedTrip[];
}

export type CategoryChoice =
  { category: 'private' | 'commute' } | { category: 'business'; purpose: string; partnerName: string };

function getReviewState(trip: ReviewState): ReviewState {
  return pick(trip, ...CLASSIFICATION_FIELDS, 'status');
}

/**
 * Runs `changeTrip` for each item in one transaction; it returns undefined to skip the trip as `tripChanged`.
 * An error that is not a `SkipReason` rolls back all items.
 */
function changeTrips<Item extends { tripId: string }>(
  logbook: Logbook,
  items: Item[],
  changeTrip: (trip: Trip, item: Item) => Trip | undefined,
): BulkResult {
  const result: BulkResult = { changes: [], skippedTrips: [] };
  commitChange(logbook, () => {
    for (const item of items) {
      const { tripId } = item;
      try {
        const trip = getTripInStatus(logbook, tripId, ['draft', 'reviewed']);
        if (hasUncommittedFields(logbook, tripId)) {
          throw new LogbookError('unsavedDraft', `Trip ${tripId} has form fields that are not committed`);
        }
        const changedTrip = commitChange(logbook, () => changeTrip(trip, item));
        if (!changedTrip) result.skippedTrips.push({ tripId, reason: 'tripChanged' });
        else result.changes.push({ tripId, before: getReviewState(trip), after: getReviewState(changedTrip) });
      } catch (error) {
        const reason = SKIPPED_ERROR_CODES.find((code) => error instanceof LogbookError && error.code === code);
        if (!reason) throw error;
        result.skippedTrips.push({ tripId, reason });
      }
    }
  });
  return result;
}

function editAndReviewTrip(logbook: Logbook, tripId: string, edit: Partial<TripClassification>): Trip {
  const trip = editTrip(logbook, tripId, edit);
  return trip.status === 'draft' ? markTripReviewed(logbook, tripId) : trip;
}

/** False if `classifyTrips` would skip all of `tripIds`, whatever the choice. */
export function canClassifyTrips(logbook: Logbook, tripIds: string[]): boolean {
  return tripIds.some((tripId) => {
    const status = findTripSummary(logbook, tripId)?.status;
    return (status === 'draft' || status === 'reviewed') && !hasUncommittedFields(logbook, tripId);
  });
}

/** Applies `choice` and marks the drafts among the trips reviewed. */
export function classifyTrips(logbook: Logbook, tripIds: string[], choice: CategoryChoice): BulkResult {
  const items = tripIds.map((tripId) => ({ tripId }));
  return changeTrips(logbook, items, ({ id }) => {
    if (choice.category !== 'business') return editAndReviewTrip(logbook, id, choice);
    const partnerId = findOrCreatePartner(logbook, choice.partnerName).id;
    return editAndReviewTrip(logbook, id, { category: 'business', purpose: choice.purpose, partnerId });
  });
}

/** Marks drafts reviewed with the values that they already have. */
export function markTripsReviewed(logbook: Logbook, tripIds: string[]): BulkResult {
  const items = tripIds.map((tripId) => ({ tripId }));
  return changeTrips(logbook, items, ({ id }) => markTripReviewed(logbook, id));
}

/** Applies the suggestions that the user has seen. One that is no longer current is skipped. */
export function acceptSuggestions(logbook: Logbook, suggestedTrips: SuggestedTrip[]): BulkResult {
  // All are checked before the first is applied, because each reviewed trip can alter the remaining suggestions.
  const items = suggestedTrips.map(({ trip: { id: tripId }, suggestion }) => {
    const trip = findTripSummary(logbook, tripId);
    const edit = pick(suggestion, CLASSIFICATION_FIELDS);
    return {
      tripId,
      edit,
      isCurrent: isEqual(edit, pick(trip && findSuggestion(logbook, trip), CLASSIFICATION_FIELDS)),
    };
  });
  return changeTrips(logbook, items, ({ id }, { edit, isCurrent }) =>
    isCurrent ? editAndReviewTrip(logbook, id, edit) : undefined,
  );
}

/** Restores the state before a classification. A trip that was classified again in the meantime is skipped. */
export function undoTripChanges(logbook: Logbook, changes: TripChange[]): BulkResult {
  return changeTrips(logbook, changes, (trip, { before, after }) => {
    if (!isEqual(getReviewState(trip), after)) return undefined;
    if (before.status === 'draft') reopenTrip(logbook, trip.id);
    return editTrip(logbook, trip.id, pick(before, CLASSIFICATION_FIELDS));
  });
}

export function finaliseTrips(logbook: Logbook, tripIds: string[]): BulkResult {
  const items = tripIds.map((tripId) => ({ tripId }));
  return changeTrips(logbook, items, ({ id }) => finaliseTrip(logbook, id));
}
