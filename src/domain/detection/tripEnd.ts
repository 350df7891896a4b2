import { getDistanceMeters } from '../geo';
import { getAverageSpeed } from './locationFix';
import type { Detection, OpenTrip, Sample } from './state';
import { MAX_GAP_MS, REST_RADIUS_METERS, START_SPEED, STOP_DURATION_MS } from './thresholds';
import { isWandering } from './tripProgress';

/** True if the vehicle has been parked for the stop duration at `time`. Creeping traffic is not parked. */
export function isParked(trip: OpenTrip, time: number): boolean {
  const slowDurationMs = time - trip.lastDrivingAt;
  if (trip.isManual || slowDurationMs < STOP_DURATION_MS) return false;
  const { lastWaypoint, lastMovement } = trip;
  if (!lastWaypoint || !lastMovement) return true;
  return (
    time - lastMovement.t >= STOP_DURATION_MS ||
    getDistanceMeters(lastWaypoint, lastMovement) <= REST_RADIUS_METERS ||
    isWandering(trip) ||
    slowDurationMs >= MAX_GAP_MS
  );
}

/** True if the vehicle kept driving between two samples, for example through a tunnel. */
export function hasDrivenBetween(previous: Sample, sample: Sample): boolean {
  return sample.t - previous.t <= MAX_GAP_MS && getAverageSpeed(previous, sample) > START_SPEED;
}

/** Ends the trip at its last waypoint. The slow path after it, the walk from the vehicle, is left out. */
export function endTrip(detection: Detection, trip: OpenTrip): void {
  const { state } = detection;
  state.trip = null;
  // The next departure must not be backdated into this trip.
  state.recentSamples = state.recentSamples.filter(({ t }) => t >= (trip.lastWaypoint?.t ?? 0));
  detection.events.push({ type: 'tripEnded', trip });
}

/** Ends a trip that has timed out at `time` without an accurate fix. It may turn out to continue. */
export function interruptParkedTrip(detection: Detection, time: number): void {
  const { trip } = detection.state;
  if (!trip || !isParked(trip, time)) return;
  endTrip(detection, trip);
  detection.state.interruptedTrip = { ...trip };
}

export function resumeTrip(detection: Detection, trip: OpenTrip): void {
  detection.state.trip = trip;
  detection.events.push({ type: 'tripResumed' });
}
