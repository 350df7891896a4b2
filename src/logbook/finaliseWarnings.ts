import type { Logbook } from './logbook';
import { findOverlappingTrips } from './overlaps';
import type { TripSummary } from './tripSummaries';

export type FinaliseWarning = 'missingAddress' | 'overlap';

/** Lists the defects that do not prevent finalising `trip`, but cannot be corrected afterwards. */
export function findFinaliseWarnings(logbook: Logbook, trip: TripSummary): FinaliseWarning[] {
  const warnings: FinaliseWarning[] = [];
  if (trip.startAddress === '' || trip.endAddress === '') warnings.push('missingAddress');
  if (findOverlappingTrips(logbook, trip).length > 0) warnings.push('overlap');
  return warnings;
}
