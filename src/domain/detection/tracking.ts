import { isOutlier, isRedundantFix, isRelocation } from './cleaning';
import { isAccurateFix, type LocationFix } from './locationFix';
import { addSample, hasSustainedDriving, isDriving } from './motion';
import { addInaccurateFix, bridgePoorReception, followsInaccurateDriving } from './poorReception';
import type { Detection, OpenTrip, Sample } from './state';
import { endTrip, hasDrivenBetween, interruptParkedTrip, isParked, resumeTrip } from './tripEnd';
import { addDrivingSample, addSlowSample, addWaypoint } from './tripProgress';
import { countFastDuration, openDetectedTrip } from './tripStart';

/** A driving sample after a longer interval says nothing about when the vehicle pulled away. */
const MAX_PULL_AWAY_INTERVAL_MS = 30_000;
/** During a drive the position can lag behind, as in a tunnel, and then catch up at once. */
const DRIVING_RELOCATION_TOLERANCE_METERS = 5000;

/** Forgets the previous position if `fix` contradicts it. */
function handleRelocation(detection: Detection, fix: LocationFix): void {
  const { state } = detection;
  const reference = state.trip?.lastWaypoint ?? state.recentSamples.at(-1);
  const toleranceMeters = state.trip ? DRIVING_RELOCATION_TOLERANCE_METERS : undefined;
  if (!reference || state.trip?.isManual || !isRelocation(reference, fix, toleranceMeters)) return;
  if (state.trip) endTrip(detection, state.trip);
  state.recentSamples = [];
  state.interruptedTrip = null;
}

function continueTrip(detection: Detection, trip: OpenTrip, previous: Sample, sample: Sample): void {
  if (followsInaccurateDriving(trip, previous, sample)) bridgePoorReception(detection, trip, previous, sample);
  trip.inaccuratePath = [];
  const isPullingAway = isDriving(sample) && sample.t - previous.t < MAX_PULL_AWAY_INTERVAL_MS;
  if (isParked(trip, sample.t) && !isPullingAway && !hasDrivenBetween(previous, sample)) {
    endTrip(detection, trip);
    return;
  }
  const isStillDriving = trip.lastDrivingAt === previous.t && isDriving(sample);
  if (isStillDriving || hasSustainedDriving(detection.state.recentSamples)) addDrivingSample(detection, trip, sample);
  else addSlowSample(detection, trip, sample);
  countFastDuration(detection, trip, previous, sample);
}

function trackAccurateFix(detection: Detection, fix: LocationFix): void {
  const { state } = detection;
  handleRelocation(detection, fix);
  const previous = state.recentSamples.at(-1);
  const sample = addSample(state, fix);
  const { interruptedTrip } = state;
  state.interruptedTrip = null;
  if (!previous) {
    if (state.trip) addWaypoint(detection, state.trip, sample);
    return;
  }
  if (
    interruptedTrip &&
    (hasDrivenBetween(previous, sample) || followsInaccurateDriving(interruptedTrip, previous, sample))
  ) {
    resumeTrip(detection, interruptedTrip);
  }
  if (state.trip) continueTrip(detection, state.trip, previous, sample);
  if (!state.trip && hasSustainedDriving(state.recentSamples)) openDetectedTrip(detection);
}

/** Processes the next fix in time order. `laterFixes` are the queued ones after it. */
export function trackFix(detection: Detection, fix: LocationFix, laterFixes: LocationFix[]): void {
  const { state } = detection;
  if (!isAccurateFix(fix)) {
    if (state.trip) addInaccurateFix(state.trip, fix);
    interruptParkedTrip(detection, fix.t);
    return;
  }
  const previous = state.recentSamples.at(-1);
  const accurateFixes = laterFixes.filter(isAccurateFix);
  const [next] = accurateFixes;
  const isDiscarded = previous
    ? isRedundantFix(previous, fix, next) || isOutlier(previous, fix, accurateFixes)
    : next !== undefined && isRelocation(fix, next);
  if (!isDiscarded) trackAccurateFix(detection, fix);
}
