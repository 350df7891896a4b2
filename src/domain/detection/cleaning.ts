import { getDistanceMeters } from '../geo';
import { getAccuracyMeters, getAverageSpeed, getElapsedSeconds, type LocationFix } from './locationFix';
import type { Sample } from './state';
import { MAX_PLAUSIBLE_SPEED } from './thresholds';

/** Shorter intervals add up position noise, and longer ones cut curves. */
const MIN_SAMPLE_INTERVAL_MS = 3500;
const OUTLIER_LOOKAHEAD_MS = 55_000;
const MIN_OUTLIER_METERS = 50;
const RELOCATION_TOLERANCE_METERS = 300;

/** True if `fix` adds nothing between its neighbours. The last fix before a gap is never redundant. */
export function isRedundantFix(previous: LocationFix, fix: LocationFix, next: LocationFix | undefined): boolean {
  if (!next || isRelocation(previous, fix)) return false;
  return fix.t - previous.t < MIN_SAMPLE_INTERVAL_MS && next.t - fix.t < MIN_SAMPLE_INTERVAL_MS;
}

/** True if `fix` is further from `previous` than their speeds explain, and a later fix is back near `previous`. */
export function isOutlier(previous: Sample, fix: LocationFix, laterFixes: LocationFix[]): boolean {
  const stepMeters = getDistanceMeters(previous, fix);
  const expectedSpeed = (previous.estimatedSpeed + (fix.speed ?? previous.estimatedSpeed)) / 2;
  const explainedMeters = 1.5 * expectedSpeed * getElapsedSeconds(previous, fix) + getAccuracyMeters(previous);
  if (stepMeters < explainedMeters + MIN_OUTLIER_METERS) return false;
  if (laterFixes.length === 0) return getAverageSpeed(previous, fix) > MAX_PLAUSIBLE_SPEED;
  return laterFixes
    .filter(({ t }, index) => index === 0 || t - fix.t <= OUTLIER_LOOKAHEAD_MS)
    .some((later) => 2 * getDistanceMeters(previous, later) < Math.min(stepMeters, getDistanceMeters(fix, later)));
}

/** True if no vehicle can have travelled from `from` to `to`, so that one of the two positions is wrong. */
export function isRelocation(
  from: LocationFix,
  to: LocationFix,
  toleranceMeters = RELOCATION_TOLERANCE_METERS,
): boolean {
  return getDistanceMeters(from, to) > toleranceMeters + MAX_PLAUSIBLE_SPEED * getElapsedSeconds(from, to);
}
