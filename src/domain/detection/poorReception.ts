import maxBy from 'lodash/maxBy';
import { getDistanceMeters } from '../geo';
import { getRouteLengthMeters } from '../route';
import { getAccuracyMeters, getAverageSpeed, UNUSABLE_ACCURACY_METERS, type LocationFix } from './locationFix';
import type { Detection, OpenTrip, Sample } from './state';
import { DRIVING_SPEED, MAX_GAP_MS, MAX_PLAUSIBLE_SPEED, START_SPEED } from './thresholds';
import { addDrivingSample, addWaypoint, commitSlowPath } from './tripProgress';
import { addFastDuration } from './tripStart';

// Fixes worse than 50 m never become waypoints. They are evidence that the vehicle moved, and roughly where.

const MAX_INACCURATE_PATH_LENGTH = 20;
const MIN_DISPLACEMENT_METERS = 200;
/** Within this time after the last inaccurate fix that showed driving, the vehicle is taken to have arrived. */
const MAX_ARRIVAL_DELAY_MS = 60_000;
/** A shorter gap between accurate fixes is always measured as a straight line. */
const MIN_DETOUR_GAP_MS = 2 * 60_000;

/** Keeps the trip open if the inaccurate `fix` has moved at driving speed, by more than its inaccuracy. */
export function addInaccurateFix(trip: OpenTrip, fix: LocationFix): void {
  const { lastMovement } = trip;
  if (!lastMovement || getAccuracyMeters(fix) >= UNUSABLE_ACCURACY_METERS) return;
  if (getDistanceMeters(lastMovement, fix) <= getAccuracyMeters(lastMovement) + getAccuracyMeters(fix)) return;
  const speed = getAverageSpeed(lastMovement, fix);
  if (speed <= DRIVING_SPEED || speed > MAX_PLAUSIBLE_SPEED) return;
  trip.lastMovement = fix;
  trip.lastDrivingAt = fix.t;
  trip.inaccuratePath = [...trip.inaccuratePath, fix].slice(-MAX_INACCURATE_PATH_LENGTH);
}

/** True if inaccurate fixes showed driving since `previous`, and `sample` confirms the displacement. */
export function followsInaccurateDriving(trip: OpenTrip, previous: Sample, sample: Sample): boolean {
  return (
    trip.inaccuratePath.length > 0 &&
    sample.t - trip.lastDrivingAt <= MAX_GAP_MS &&
    getDistanceMeters(previous, sample) > MIN_DISPLACEMENT_METERS
  );
}

function interpolateFix(from: LocationFix, to: LocationFix, fraction: number): LocationFix {
  return { ...from, lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Returns the point on the line from `from` to `to`, moved just far enough to be within the accuracy of `fix`. */
function findDetourPoint(from: LocationFix, to: LocationFix, fix: LocationFix): LocationFix {
  const metersBefore = getDistanceMeters(from, fix);
  const linePoint = interpolateFix(from, to, metersBefore / (metersBefore + getDistanceMeters(fix, to)));
  const fraction = Math.max(0, 1 - getAccuracyMeters(fix) / getDistanceMeters(linePoint, fix));
  return { ...interpolateFix(linePoint, fix, fraction), t: fix.t, speed: null, accuracy: null };
}

/**
 * Continues the trip from `previous` to `sample`, between which only inaccurate fixes arrived. If they rule out the
 * straight line across a long gap, one interpolated waypoint adds the shortest detour that agrees with them.
 */
export function bridgePoorReception(detection: Detection, trip: OpenTrip, previous: Sample, sample: Sample): void {
  const arrival = { ...sample, t: Math.min(sample.t, trip.lastDrivingAt + MAX_ARRIVAL_DELAY_MS) };
  const detourPoint = maxBy(
    trip.inaccuratePath.map((fix) => findDetourPoint(previous, sample, fix)),
    (point) => getRouteLengthMeters([previous, point, sample]),
  );
  commitSlowPath(detection, trip);
  if (detourPoint && arrival.t - previous.t >= MIN_DETOUR_GAP_MS) addWaypoint(detection, trip, detourPoint);
  addDrivingSample(detection, trip, arrival);
  if (getAverageSpeed(previous, arrival) > START_SPEED) addFastDuration(detection, trip, arrival.t - previous.t);
}
