import sortBy from 'lodash/sortBy';
import { normaliseFix, type LocationFix } from './locationFix';
import { enqueueFix, getReleaseTime, MAX_DELAY_MS, QUEUE_DURATION_MS } from './ordering';
import { INITIAL_DETECTOR_STATE, type Detection, type DetectorState } from './state';
import { MAX_GAP_MS } from './thresholds';
import { trackFix } from './tracking';
import { endTrip, interruptParkedTrip } from './tripEnd';
import { addWaypoint, commitSlowPath } from './tripProgress';
import { isConfirmed, openTrip } from './tripStart';

// The detector's entry points. Each is a pure function from a state to a new state and the events in between.

/** A sample of this age is still where the phone is when the user starts a trip. */
const MAX_START_POSITION_AGE_MS = 60_000;

/** Copies the objects that the stages assign to. They replace arrays instead of changing them. */
function beginDetection(state: DetectorState): Detection {
  const { trip, interruptedTrip } = state;
  return {
    state: { ...state, trip: trip && { ...trip }, interruptedTrip: interruptedTrip && { ...interruptedTrip } },
    events: [],
  };
}

function releaseFixes(detection: Detection, releaseTime: number): void {
  const { state } = detection;
  for (let fix = state.queue[0]; fix && fix.t < releaseTime; fix = state.queue[0]) {
    state.queue = state.queue.slice(1);
    state.processedUntil = fix.t;
    trackFix(detection, fix, state.queue);
  }
}

function applyTime(detection: Detection, time: number): void {
  releaseFixes(detection, time - QUEUE_DURATION_MS);
  if (detection.state.queue.length === 0) interruptParkedTrip(detection, time);
}

/** True if the state is dated in the future, because the clock was set back or several fixes were misdated. */
function isAheadOfClock({ trip, processedUntil, queue }: DetectorState, fix: LocationFix, now: number): boolean {
  const stateTime = queue.at(-2)?.t ?? processedUntil;
  return !trip && stateTime - fix.t > MAX_DELAY_MS && Math.abs(now - fix.t) < QUEUE_DURATION_MS;
}

function addFix(detection: Detection, fix: LocationFix, now: number): void {
  if (isAheadOfClock(detection.state, fix, now)) detection.state = { ...INITIAL_DETECTOR_STATE };
  const { state } = detection;
  if (fix.t <= state.processedUntil) return;
  const time = Math.min(fix.t, now);
  if (time - (state.queue.at(-1)?.t ?? state.processedUntil) > MAX_GAP_MS) applyTime(detection, time);
  state.queue = enqueueFix(state.queue, fix);
  releaseFixes(detection, getReleaseTime(state.queue));
}

/** Adds a batch of fixes in any order. Trips take their times from the fixes; `now` only verifies a jump in time. */
export function addFixes(state: DetectorState, fixes: readonly LocationFix[], now: number): Detection {
  const detection = beginDetection(state);
  const validFixes = fixes.flatMap((fix) => normaliseFix(fix) ?? []);
  sortBy(validFixes, ({ t }) => t).forEach((fix) => addFix(detection, fix, now));
  return detection;
}

/** Ends a trip that has timed out by `now`. No timer runs in the background, so the caller does this on occasion. */
export function advanceTime(state: DetectorState, now: number): Detection {
  const detection = beginDetection(state);
  applyTime(detection, now);
  return detection;
}

/** Processes the queued fixes without waiting for late ones. */
export function flushQueue(state: DetectorState): Detection {
  const detection = beginDetection(state);
  releaseFixes(detection, Infinity);
  return detection;
}

/** Starts a trip that only `stopTrip` ends. A drive that is already under way keeps its departure. */
export function startManualTrip(state: DetectorState, now: number): Detection {
  const detection = flushQueue(state);
  interruptParkedTrip(detection, now);
  const trip = detection.state.trip ?? openTrip(detection, now);
  const position = detection.state.recentSamples.at(-1);
  if (!trip.lastWaypoint && position && now - position.t <= MAX_START_POSITION_AGE_MS) {
    addWaypoint(detection, trip, position);
  }
  if (!isConfirmed(trip)) detection.events.push({ type: 'tripConfirmed' });
  trip.isManual = true;
  return detection;
}

/** Ends the open trip, if any, and resets the detector. */
export function stopTrip(state: DetectorState): Detection {
  const detection = flushQueue(state);
  const { trip } = detection.state;
  if (trip?.isManual) commitSlowPath(detection, trip);
  if (trip) endTrip(detection, trip);
  return { state: INITIAL_DETECTOR_STATE, events: detection.events };
}
