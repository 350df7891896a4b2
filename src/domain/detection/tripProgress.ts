import { getDistanceMeters } from '../geo';
import { getRouteLengthMeters } from '../route';
import { getAccuracyMeters, type LocationFix } from './locationFix';
import { isDriving, isHalted } from './motion';
import type { Detection, OpenTrip, Sample } from './state';
import { REST_RADIUS_METERS } from './thresholds';

/** How long a vehicle may roll below driving speed before it halts. Slow movement after that may be a walk. */
const MAX_ROLL_OUT_MS = 20_000;
/** For this long after driving, slow movement is followed closely enough to keep the corners of a junction. */
const MANOEUVRE_DURATION_MS = 90_000;
const MIN_MANOEUVRE_STEP_METERS = 10;
/** No timeout bounds the slow path of a manual trip. */
const MAX_MANUAL_SLOW_PATH_LENGTH = 20;

/** Adds `fix` to the trip, unless the trip already reaches that far in time. */
export function addWaypoint(detection: Detection, trip: OpenTrip, { t, lat, lon, speed, accuracy }: LocationFix): void {
  if (trip.lastWaypoint && t <= trip.lastWaypoint.t) return;
  const waypoint = { t, lat, lon, speed, accuracy };
  trip.distanceMeters += getDistanceMeters(trip.lastWaypoint ?? waypoint, waypoint);
  trip.lastWaypoint = waypoint;
  trip.lastMovement = waypoint;
  detection.events.push({ type: 'waypointAdded', waypoint });
}

/** True if the slow path leads nowhere, like position noise or a walk that returns to the vehicle. */
export function isWandering({ lastWaypoint, slowPath }: OpenTrip): boolean {
  const newest = slowPath.at(-1);
  if (!lastWaypoint || !newest) return false;
  return getRouteLengthMeters([lastWaypoint, ...slowPath]) > 2 * getDistanceMeters(lastWaypoint, newest);
}

/** Moves the slow path into the trip, unless it leads nowhere. */
export function commitSlowPath(detection: Detection, trip: OpenTrip): void {
  if (!isWandering(trip)) trip.slowPath.forEach((fix) => addWaypoint(detection, trip, fix));
  trip.slowPath = [];
}

export function addDrivingSample(detection: Detection, trip: OpenTrip, sample: Sample): void {
  commitSlowPath(detection, trip);
  addWaypoint(detection, trip, sample);
  trip.lastDrivingAt = sample.t;
  trip.isRolling = true;
}

export function addSlowSample(detection: Detection, trip: OpenTrip, sample: Sample): void {
  const slowDurationMs = sample.t - trip.lastDrivingAt;
  if (!trip.lastWaypoint || (trip.isRolling && slowDurationMs <= MAX_ROLL_OUT_MS)) {
    addWaypoint(detection, trip, sample);
    trip.isRolling = !isHalted(sample);
    return;
  }
  trip.isRolling = false;
  const isManoeuvre = !isHalted(sample) && (slowDurationMs <= MANOEUVRE_DURATION_MS || isDriving(sample));
  const minStepMeters = isManoeuvre
    ? Math.max(MIN_MANOEUVRE_STEP_METERS, getAccuracyMeters(sample))
    : REST_RADIUS_METERS;
  if (getDistanceMeters(trip.slowPath.at(-1) ?? trip.lastWaypoint, sample) > minStepMeters) {
    trip.slowPath = [...trip.slowPath, sample];
    trip.lastMovement = sample;
  }
  if (trip.isManual && trip.slowPath.length > MAX_MANUAL_SLOW_PATH_LENGTH) commitSlowPath(detection, trip);
}
