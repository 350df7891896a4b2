import type { Trip } from '../domain/trip';
import type { Logbook } from './logbook';
import { selectTripSummaries, type TripSummary } from './tripSummaries';

/** Lists the other finished trips of the same vehicle that share time with `trip`. Touching ends do not overlap. */
export function findOverlappingTrips(
  logbook: Logbook,
  trip: Pick<Trip, 'id' | 'vehicleId' | 'startAt' | 'endAt'>,
): TripSummary[] {
  // The longest duration bounds the index range; without it, every earlier trip would be read.
  return selectTripSummaries(
    logbook,
    `WHERE vehicle_id = ?1 AND id <> ?2 AND status <> 'recording' AND start_at < ?4 AND end_at > ?3
       AND start_at >= ?3 - (SELECT MAX(end_at - start_at) FROM trips)
     ORDER BY start_at`,
    [trip.vehicleId, trip.id, trip.startAt, trip.endAt],
  );
}
