import type { LocalDate } from '../../domain/records';
import type { Logbook } from '../logbook';
import { findSuggestion, type Suggestion } from './suggestions';
import { selectTripSummaries, type TripSummary } from '../trips/tripSummaries';

/** The number of drafts that "Accept all" examines at a time. */
const SUGGESTION_BATCH_SIZE = 100;
/** The number of drafts that decide, after each change, whether "Accept all" is offered. */
const SUGGESTION_SAMPLE_SIZE = 8;

export interface ReviewSummary {
  draftCount: number;
  reviewedCount: number;
  oldestDraftDate: LocalDate | null;
}

export interface SuggestedTrip {
  trip: TripSummary;
  suggestion: Suggestion;
}

export function getReviewSummary({ database }: Logbook): ReviewSummary {
  const [summary] = database.queryRows<ReviewSummary>(
    `SELECT COUNT(*) FILTER (WHERE status = 'draft') AS draftCount,
            COUNT(*) FILTER (WHERE status = 'reviewed') AS reviewedCount,
            MIN(local_date) FILTER (WHERE status = 'draft') AS oldestDraftDate
     FROM trips WHERE status IN ('draft', 'reviewed')`,
  );
  return summary ?? { draftCount: 0, reviewedCount: 0, oldestDraftDate: null };
}

/** Returns the oldest of the drafts that are not in `skippedTripIds`, and their number. */
export function getQueuePosition({ database }: Logbook, skippedTripIds: string[]) {
  const [row] = database.queryRows<{ tripId: string; remainingCount: number }>(
    `SELECT id AS tripId, COUNT(*) OVER () AS remainingCount FROM trips
     WHERE status = 'draft' AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY start_at LIMIT 1`,
    [JSON.stringify(skippedTripIds)],
  );
  return { tripId: row?.tripId, remainingCount: row?.remainingCount ?? 0 };
}

export function listReviewedTripIds({ database }: Logbook): string[] {
  return database
    .queryRows<{ id: string }>("SELECT id FROM trips WHERE status = 'reviewed' ORDER BY start_at")
    .map(({ id }) => id);
}

function listNewestDrafts(logbook: Logbook, limit: number): TripSummary[] {
  return selectTripSummaries(logbook, "WHERE status = 'draft' ORDER BY start_at DESC LIMIT ?", [limit]);
}

/** Lists the suggestions for the newest drafts, oldest first. */
export function listSuggestedTrips(logbook: Logbook): SuggestedTrip[] {
  return listNewestDrafts(logbook, SUGGESTION_BATCH_SIZE)
    .reverse()
    .flatMap((trip) => {
      const suggestion = findSuggestion(logbook, trip);
      return suggestion ? [{ trip, suggestion }] : [];
    });
}

/** True if at least two of the newest drafts have a suggestion. */
export function hasSeveralSuggestions(logbook: Logbook): boolean {
  let suggestionCount = 0;
  for (const trip of listNewestDrafts(logbook, SUGGESTION_SAMPLE_SIZE)) {
    if (findSuggestion(logbook, trip)) suggestionCount += 1;
    if (suggestionCount === 2) return true;
  }
  return false;
}
