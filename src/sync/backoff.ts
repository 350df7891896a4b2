import random from 'lodash/random';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each consecutive failure. The jitter keeps devices from retrying in step after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return random(delayMs / 2, delayMs);
}
