import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { selectTripSummaries, type TripSummary } from './tripSummaries';

type TripInterval = Pick<Trip, 'id' | 'vehicleId' | 'startAt' | 'endAt'>;

// The longest duration bounds the index range; without it, every earlier trip would be read.
const OVERLAP_CLAUSE = `WHERE vehicle_id = ?1 AND id <> ?2 AND status <> 'recording' AND start_at < ?4 AND end_at > ?3
  AND start_at >= ?3 - (SELECT MAX(end_at - start_at) FROM trips)`;

function getOverlapParameters({ vehicleId, id, startAt, endAt }: TripInterval) {
  return [vehicleId, id, startAt, endAt];
}

/** Lists the other finished trips of the same vehicle that share time with `trip`. Touching ends do not overlap. */
export function findOverlappingTrips(logbook: Logbook, trip: TripInterval): TripSummary[] {
  return selectTripSummaries(logbook, `${OVERLAP_CLAUSE} ORDER BY start_at`, getOverlapParameters(trip));
}

export function hasOverlappingTrip(logbook: Logbook, trip: TripInterval): boolean {
  return (
    logbook.database.queryRows(`SELECT 1 FROM trips ${OVERLAP_CLAUSE} LIMIT 1`, getOverlapParameters(trip)).length > 0
  );
}
