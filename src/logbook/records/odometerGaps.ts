import type { OdometerGap } from '../../domain/odometer';
import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { addManualTrip } from '../trips/manualTrips';
import { findTripDefaults } from '../preferences';

/** Stores the missing km of `gap` as a manual draft. When they were driven is unknown, so it spans the gap's time. */
export function fillOdometerGap(logbook: Logbook, vehicleId: string, gap: OdometerGap): Trip {
  const defaults = findTripDefaults(logbook);
  if (!defaults) throw new Error('fillOdometerGap requires a company');
  return addManualTrip(logbook, {
    vehicleId,
    companyId: defaults.companyId,
    // The trip must sort before the differing value, even if the preceding trip overlaps that value's time.
    startAt: Math.min(gap.fromTime, gap.toTime - 1),
    endAt: gap.toTime,
    gpsKm: gap.differenceKm,
    odoStart: gap.expectedKm,
    odoEnd: gap.actualKm,
  });
}
