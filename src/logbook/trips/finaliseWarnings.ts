import countBy from 'lodash/countBy';
import { hasOdometerDeviation } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { hasOverlappingTrip } from './overlaps';
import { selectTripSummaries, type TripSummary } from './tripSummaries';

export type FinaliseWarning = 'missingAddress' | 'overlap' | 'odometerDeviation';

/** Lists the defects that do not prevent finalising `trip`, but cannot be corrected afterwards. */
export function findFinaliseWarnings(logbook: Logbook, trip: TripSummary): FinaliseWarning[] {
  const warnings: FinaliseWarning[] = [];
  if (trip.startAddress === '' || trip.endAddress === '') warnings.push('missingAddress');
  if (hasOverlappingTrip(logbook, trip)) warnings.push('overlap');
  if (hasOdometerDeviation(trip)) warnings.push('odometerDeviation');
  return warnings;
}

export interface FinalisePreview {
  /** The reviewed trips among the requested ones. */
  reviewedCount: number;
  /** The number of reviewed trips that have each warning. */
  warningCounts: Partial<Record<FinaliseWarning, number>>;
}

/** Returns what the confirmation before finalising `tripIds` has to state. */
export function getFinalisePreview(logbook: Logbook, tripIds: string[]): FinalisePreview {
  const trips = selectTripSummaries(logbook, "WHERE status = 'reviewed' AND id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(tripIds),
  ]);
  return {
    reviewedCount: trips.length,
    warningCounts: countBy(trips.flatMap((trip) => findFinaliseWarnings(logbook, trip))),
  };
}
