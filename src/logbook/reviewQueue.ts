import { getLocalDate } from '../domain/localTime';
import type { LocalDate } from '../domain/records';
import type { TripStatus } from '../domain/trip';
import type { Logbook } from './logbook';
import { findSuggestion, type Suggestion } from './suggestions';
import { selectTripSummaries, type TripSummary } from './tripSummaries';

/** The number of drafts that "Accept all" examines at a time. */
const SUGGESTION_BATCH_SIZE = 100;

export interface ReviewSummary {
  draftCount: number;
  reviewedCount: number;
  oldestDraftDate: LocalDate | undefined;
}

export interface SuggestedTrip {
  trip: TripSummary;
  suggestion: Suggestion;
}

function countTrips(logbook: Logbook, status: TripStatus): number {
  const sql = 'SELECT COUNT(*) AS tripCount FROM trips WHERE status = ?';
  return logbook.database.queryRows<{ tripCount: number }>(sql, [status])[0]?.tripCount ?? 0;
}

/** Finds the oldest draft that is not in `skippedTripIds`. */
export function findOldestDraft(logbook: Logbook, skippedTripIds: string[] = []): TripSummary | undefined {
  return selectTripSummaries(
    logbook,
    "WHERE status = 'draft' AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY start_at LIMIT 1",
    [JSON.stringify(skippedTripIds)],
  )[0];
}

export function getReviewSummary(logbook: Logbook): ReviewSummary {
  const oldestDraft = findOldestDraft(logbook);
  return {
    draftCount: countTrips(logbook, 'draft'),
    reviewedCount: countTrips(logbook, 'reviewed'),
    oldestDraftDate: oldestDraft && getLocalDate(oldestDraft.startAt, oldestDraft.startUtcOffsetMinutes),
  };
}

export function listReviewedTripIds(logbook: Logbook): string[] {
  return logbook.database
    .queryRows<{ id: string }>("SELECT id FROM trips WHERE status = 'reviewed' ORDER BY start_at")
    .map(({ id }) => id);
}

/** Lists the suggestions for the newest drafts, oldest first. */
export function listSuggestedTrips(logbook: Logbook): SuggestedTrip[] {
  return selectTripSummaries(logbook, "WHERE status = 'draft' ORDER BY start_at DESC LIMIT ?", [SUGGESTION_BATCH_SIZE])
    .reverse()
    .flatMap((trip) => {
      const suggestion = findSuggestion(logbook, trip);
      return suggestion ? [{ trip, suggestion }] : [];
    });
}
