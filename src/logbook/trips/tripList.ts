import { getStartDate } from '../../domain/localTime';
import type { LocalDate } from '../../domain/records';
import { getPartnerName } from './draftCommands';
import type { Logbook } from '../logbook';
import { hasUnsentTripChange } from '../outbox';
import { hasOverlappingTrip } from './overlaps';
import { findSuggestion, type Suggestion } from '../review/suggestions';
import { buildFilterCondition, type TripFilter } from './tripFilter';
import { findTripSummary, hasUncommittedFields, type TripSummary } from './tripSummaries';

export const DAYS_PER_PAGE = 14;

/** The matching trips of one day, newest first. */
export interface TripDay {
  date: LocalDate;
  legalKmTenths: number;
  tripIds: string[];
}

/**
 * Lists the newest `dayCount` days with matching trips. Paging by whole days keeps each day total complete, and
 * returning only IDs keeps a long list cheap to refresh: each visible row loads its own trip.
 */
export function listTripDays(logbook: Logbook, filter: TripFilter, dayCount: number): TripDay[] {
  const { sql, parameters } = buildFilterCondition(logbook, filter);
  // With any other index, SQLite would have to sort all matches before it could apply the limit.
  const rows = logbook.database.queryRows<{ date: LocalDate; legalKmTenths: number; tripIds: string }>(
    `SELECT local_date AS date, SUM(legal_km_tenths) AS legalKmTenths,
            json_group_array(id ORDER BY start_at DESC, id) AS tripIds
     FROM trips INDEXED BY trips_for_filters WHERE ${sql}
     GROUP BY local_date ORDER BY local_date DESC LIMIT ?`,
    [...parameters, dayCount],
  );
  return rows.map((row) => ({ ...row, tripIds: JSON.parse(row.tripIds) as string[] }));
}

export function hasFinishedTrips(logbook: Logbook): boolean {
  return logbook.database.queryRows("SELECT 1 FROM trips WHERE status <> 'recording' LIMIT 1").length > 0;
}

/** Lists the matching trips that are not finalised, newest first. */
export function listOpenTripIds(logbook: Logbook, filter: TripFilter): string[] {
  const { sql, parameters } = buildFilterCondition(logbook, filter);
  return logbook.database
    .queryRows<{ id: string }>(
      `SELECT id FROM trips WHERE status IN ('draft', 'reviewed') AND ${sql} ORDER BY start_at DESC`,
      parameters,
    )
    .map(({ id }) => id);
}

/** Everything that the list and the review queue show of one trip. */
export interface TripListEntry {
  trip: TripSummary;
  date: LocalDate;
  partnerName: string;
  suggestion: Suggestion | undefined;
  isManual: boolean;
  hasOverlap: boolean;
  hasUnsentChange: boolean;
  /** Determined only for a draft. One that has uncommitted fields never has a suggestion. */
  hasUncommittedFields: boolean;
}

/** Equals `isManualTrip`, without loading the route. */
function isEnteredByHand(logbook: Logbook, { id, origin }: TripSummary): boolean {
  if (origin !== 'derived') return origin === 'manual';
  return logbook.database.queryRows("SELECT 1 FROM trips WHERE id = ? AND simplified_route = ''", [id]).length > 0;
}

export function findTripListEntry(logbook: Logbook, tripId: string): TripListEntry | undefined {
  const trip = findTripSummary(logbook, tripId);
  if (!trip) return undefined;
  const suggestion = findSuggestion(logbook, trip);
  return {
    trip,
    date: getStartDate(trip),
    partnerName: trip.partnerId === null ? '' : getPartnerName(logbook, trip),
    suggestion,
    isManual: isEnteredByHand(logbook, trip),
    hasOverlap: hasOverlappingTrip(logbook, trip),
    hasUnsentChange: hasUnsentTripChange(logbook, trip.id),
    hasUncommittedFields: trip.status === 'draft' && !suggestion && hasUncommittedFields(logbook, trip.id),
  };
}
