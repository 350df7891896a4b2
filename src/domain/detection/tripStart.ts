import { getDistanceMeters } from '../geo';
import type { LocationFix } from './locationFix';
import { isDriving, isHalted } from './motion';
import type { Detection, OpenTrip, Sample } from './state';
import { START_DURATION_MS, START_SPEED, STOP_DURATION_MS } from './thresholds';
import { addWaypoint } from './tripProgress';

/** How long a vehicle may pull away below driving speed. Slow movement before that is the walk to it. */
const MAX_PULL_AWAY_MS = 20_000;
/** How far from its rest position a vehicle may be when the first fix of the drive arrives. */
const MAX_UNOBSERVED_METERS = 3000;
/** What one sample adds to the start duration at most, so that a jump between two positions starts no trip. */
const MAX_FAST_DURATION_PER_SAMPLE_MS = 25_000;

export function isConfirmed(trip: OpenTrip): boolean {
  return trip.isManual || trip.fastDurationMs >= START_DURATION_MS;
}

export function openTrip(detection: Detection, startAt: number): OpenTrip {
  const trip: OpenTrip = {
    isManual: false,
    startAt,
    fastDurationMs: 0,
    distanceMeters: 0,
    lastWaypoint: null,
    lastDrivingAt: startAt,
    isRolling: true,
    slowPath: [],
    inaccuratePath: [],
    lastMovement: null,
  };
  detection.state.trip = trip;
  detection.state.interruptedTrip = null;
  detection.events.push({ type: 'tripOpened' });
  return trip;
}

export function addFastDuration(detection: Detection, trip: OpenTrip, durationMs: number): void {
  if (isConfirmed(trip)) return;
  trip.fastDurationMs += durationMs;
  if (isConfirmed(trip)) detection.events.push({ type: 'tripConfirmed' });
}

/** Counts the time from `previous` to `sample` towards the start duration. Slow periods in between reset nothing. */
export function countFastDuration(detection: Detection, trip: OpenTrip, previous: LocationFix, sample: Sample): void {
  if (sample.estimatedSpeed <= START_SPEED) return;
  addFastDuration(detection, trip, Math.min(sample.t - previous.t, MAX_FAST_DURATION_PER_SAMPLE_MS));
}

function isContinuous(from: Sample, to: Sample): boolean {
  return to.t - from.t < STOP_DURATION_MS && getDistanceMeters(from, to) <= MAX_UNOBSERVED_METERS;
}

/** Returns the samples from the last halt before the first driving sample onwards. */
function findDepartureSamples(samples: Sample[]): Sample[] {
  const gapIndex = samples.findLastIndex((sample, index) => !isContinuous(samples[index - 1] ?? sample, sample));
  const continuousSamples = samples.slice(Math.max(0, gapIndex));
  const drivingIndex = continuousSamples.findIndex(isDriving);
  const drivingAt = continuousSamples[drivingIndex]?.t ?? Infinity;
  const departureIndex = continuousSamples.findLastIndex(
    (sample, index) => index < drivingIndex && (isHalted(sample) || drivingAt - sample.t >= MAX_PULL_AWAY_MS),
  );
  return continuousSamples.slice(Math.max(0, departureIndex));
}

/** Dates the departure from `origin` by the speed at which the vehicle was first seen. */
function estimateDeparture(origin: LocationFix, firstSample: Sample, speed: number): LocationFix {
  const travelMs = Math.ceil((1000 * getDistanceMeters(origin, firstSample)) / speed);
  return { ...origin, t: Math.max(origin.t, firstSample.t - Math.max(1, travelMs)) };
}

/** Opens a candidate trip that is backdated to the departure. */
export function openDetectedTrip(detection: Detection): void {
  const { recentSamples, lastRest } = detection.state;
  const samples = findDepartureSamples(recentSamples);
  const [firstSample] = samples;
  const drivingSample = samples.find(isDriving);
  if (!firstSample || !drivingSample || samples.length < 2) return;

  const precedingSample = recentSamples[recentSamples.length - samples.length - 1];
  const leftRestUnobserved =
    lastRest !== null &&
    lastRest.t === precedingSample?.t &&
    !isContinuous(precedingSample, firstSample) &&
    getDistanceMeters(lastRest, firstSample) <= MAX_UNOBSERVED_METERS;
  const departure = leftRestUnobserved
    ? estimateDeparture(lastRest, firstSample, drivingSample.estimatedSpeed)
    : firstSample;

  const trip = openTrip(detection, departure.t);
  addWaypoint(detection, trip, departure);
  samples.forEach((sample, index) => {
    if (!isHalted(sample) || index === 0) addWaypoint(detection, trip, sample);
    countFastDuration(detection, trip, samples[index - 1] ?? sample, sample);
    trip.lastDrivingAt = sample.t;
  });
}
