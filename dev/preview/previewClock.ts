import { systemClock } from '../../src/adapters/systemClock';
import type { Clock } from '../../src/services/clock';

export interface PreviewClock extends Clock {
  /** Added to the system time. */
  offsetMs: number;
}

export function createPreviewClock(offsetMs: number): PreviewClock {
  const clock: PreviewClock = { ...systemClock, offsetMs, getTime: () => systemClock.getTime() + clock.offsetMs };
  return clock;
}
