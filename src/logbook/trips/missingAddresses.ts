import type { Position } from '../../domain/geo';
import { LIMITS } from '../../domain/limits';
import { getTripPosition, type TripEnd } from '../../domain/tripEnds';
import { appendChangeLogEntry } from './changeLog';
import { commitChange, type Logbook } from '../logbook';
import { findTrip, writeTrip } from './tripStore';

export interface MissingAddress extends Position {
  tripId: string;
  tripEnd: TripEnd;
}

/** Lists the ends of drafts and reviewed trips that have coordinates but no address, newest trip first. */
export function listMissingAddresses({ database }: Logbook): MissingAddress[] {
  const selectEnds = (tripEnd: TripEnd) =>
    `SELECT id AS tripId, '${tripEnd}' AS tripEnd, ${tripEnd}_lat AS lat, ${tripEnd}_lon AS lon, start_at AS startAt
     FROM trips INDEXED BY trips_without_address
     WHERE (start_address = '' OR end_address = '') AND ${tripEnd}_address = '' AND ${tripEnd}_lat IS NOT NULL
       AND status IN ('draft', 'reviewed')`;
  return database.queryRows(`${selectEnds('start')} UNION ALL ${selectEnds('end')} ORDER BY startAt DESC`);
}

/** Stores a geocoded address, unless the trip was finalised or that end has changed during the lookup. */
export function fillMissingAddress(logbook: Logbook, missing: MissingAddress, address: string): void {
  const field = `${missing.tripEnd}Address` as const;
  const trip = findTrip(logbook, missing.tripId);
  if (!trip || trip.status === 'finalised' || trip[field] !== '') return;
  const position = getTripPosition(trip, missing.tripEnd);
  if (position?.lat !== missing.lat || position.lon !== missing.lon) return;
  const newValue = address.slice(0, LIMITS.shortTextLength);
  commitChange(logbook, () => {
    // The smallest possible step, so that a user's edit on another device wins.
    writeTrip(logbook, { ...trip, [field]: newValue }, trip.updatedAt + 1);
    if (trip.status === 'reviewed') appendChangeLogEntry(logbook, { tripId: trip.id, field, oldValue: '', newValue });
  });
}
