import { z } from 'zod';
import { getDistanceMeters } from '../geo';
import { getAccuracyMeters, locationFixSchema, normaliseFix, type LocationFix } from './locationFix';
import { DRIVING_SPEED, STOP_DURATION_MS } from './thresholds';

export const DEPARTURE_RADIUS_METERS = 150;

export const powerStateSchema = z.object({
  parkedFix: locationFixSchema.nullable(),
  /** High accuracy is needed until this time, even if no trip is open. */
  trackingUntil: z.number(),
});

export type PowerState = z.infer<typeof powerStateSchema>;

export const INITIAL_POWER_STATE: PowerState = { parkedFix: null, trackingUntil: 0 };

function suggestsDeparture(parkedFix: LocationFix, fix: LocationFix): boolean {
  const radiusMeters = Math.max(DEPARTURE_RADIUS_METERS, getAccuracyMeters(parkedFix), getAccuracyMeters(fix));
  return (fix.speed ?? 0) > DRIVING_SPEED || getDistanceMeters(parkedFix, fix) > radiusMeters;
}

export function requestTracking(state: PowerState, time: number): PowerState {
  return { ...state, trackingUntil: time + STOP_DURATION_MS };
}

/** Requests high accuracy at the first sign of a departure. Inaccurate fixes count: low power yields no others. */
export function updatePowerState(state: PowerState, reportedFix: LocationFix, now: number): PowerState {
  const fix = normaliseFix(reportedFix);
  if (!fix) return state;
  if (suggestsDeparture(state.parkedFix ?? fix, fix)) {
    return requestTracking({ ...state, parkedFix: fix }, Math.min(fix.t, now));
  }
  const isBetterFix = !state.parkedFix || getAccuracyMeters(fix) < getAccuracyMeters(state.parkedFix) / 2;
  return isBetterFix ? { ...state, parkedFix: fix } : state;
}
