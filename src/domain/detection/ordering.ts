import sortedIndexBy from 'lodash/sortedIndexBy';
import type { LocationFix } from './locationFix';

/** Fixes may arrive 60 s out of order, and the sampling of a fix depends on the 5 s after it. */
export const QUEUE_DURATION_MS = 65_000;

/** A fix that arrives later than this is misdated rather than delayed, or its predecessor is. */
export const MAX_DELAY_MS = 10 * 60_000;

/** Returns `queue` with `fix` inserted in time order, without duplicates and without a misdated fix. */
export function enqueueFix(queue: LocationFix[], fix: LocationFix): LocationFix[] {
  const index = sortedIndexBy(queue, fix, ({ t }) => t);
  if (queue[index]?.t === fix.t) return queue;
  const laterFixes = queue.slice(index);
  const consistentFixes = laterFixes.filter(({ t }) => t - fix.t <= MAX_DELAY_MS);
  // One contradicting fix is dated in the future. Several outvote the new fix.
  if (laterFixes.length - consistentFixes.length > 1) return queue;
  return [...queue.slice(0, index), fix, ...consistentFixes];
}

/** Returns the time before which no more fixes are expected. The newest fix does not count: it may be misdated. */
export function getReleaseTime(queue: LocationFix[]): number {
  return (queue.at(-2)?.t ?? -Infinity) - QUEUE_DURATION_MS;
}
