import clamp from 'lodash/clamp';
import { getDistanceMeters } from '../geo';
import { getAccuracyMeters, getElapsedSeconds, type LocationFix } from './locationFix';
import type { DetectorState, Sample } from './state';
import { DRIVING_SPEED, REST_RADIUS_METERS, STOP_SPEED } from './thresholds';

const RECENT_DURATION_MS = 90_000;
const MIN_RECENT_SAMPLE_COUNT = 3;
/** Over a longer interval, the reported speed no longer describes the movement since the previous sample. */
const MAX_REPORTED_SPEED_INTERVAL_SECONDS = 12;
/** Consecutive fixes share most of their error, so a step contains only this fraction of it. */
const STEP_NOISE_FRACTION = 0.25;
/** How far the position of a phone at rest can drift. */
const DRIFT = { accuracyFactor: 8, minMeters: 30, maxMeters: 100 };
/** Longer than a wait at traffic lights. */
const MIN_REST_DURATION_MS = 3 * 60_000;

export function isDriving(sample: Sample): boolean {
  return sample.estimatedSpeed > DRIVING_SPEED;
}

export function isHalted(sample: Sample): boolean {
  return sample.estimatedSpeed < STOP_SPEED;
}

function estimateSpeed(previous: Sample | undefined, fix: LocationFix): number {
  if (!previous) return fix.speed ?? 0;
  const elapsedSeconds = getElapsedSeconds(previous, fix);
  if (fix.speed !== null && elapsedSeconds <= MAX_REPORTED_SPEED_INTERVAL_SECONDS) return fix.speed;
  const noiseMeters = (STEP_NOISE_FRACTION * (getAccuracyMeters(previous) + getAccuracyMeters(fix))) / 2;
  return Math.max(fix.speed ?? 0, (getDistanceMeters(previous, fix) - noiseMeters) / elapsedSeconds);
}

/** Appends `fix` to the recent samples, updates the rest position and returns the new sample. */
export function addSample(state: DetectorState, fix: LocationFix): Sample {
  const sample = { ...fix, estimatedSpeed: estimateSpeed(state.recentSamples.at(-1), fix) };
  state.recentSamples = [...state.recentSamples, sample].filter(
    ({ t }, index, samples) => fix.t - t <= RECENT_DURATION_MS || samples.length - index <= MIN_RECENT_SAMPLE_COUNT,
  );
  if (!state.restAnchor || getDistanceMeters(state.restAnchor, fix) > REST_RADIUS_METERS) state.restAnchor = fix;
  else if (fix.t - state.restAnchor.t >= MIN_REST_DURATION_MS) state.lastRest = fix;
  return sample;
}

/**
 * True if the newest samples are all at driving speed and have covered more ground than position noise can.
 * Speed alone is no proof: a phone at rest reports spikes.
 */
export function hasSustainedDriving(samples: Sample[]): boolean {
  const newest = samples.at(-1);
  const slowIndex = samples.findLastIndex((sample) => !isDriving(sample));
  const origin = samples[Math.max(0, slowIndex)];
  if (!newest || !origin) return false;
  const accuracyMeters = Math.max(getAccuracyMeters(origin), getAccuracyMeters(newest));
  const noiseMeters = clamp(DRIFT.accuracyFactor * accuracyMeters, DRIFT.minMeters, DRIFT.maxMeters);
  const isSingleJump = origin === samples.at(-2);
  return getDistanceMeters(origin, newest) > (isSingleJump ? 2 * noiseMeters : noiseMeters);
}
