import { tzOffset } from '@date-fns/tz';
import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setTime(timestampMs: number): void;
  advanceTime(durationMs: number): void;
}

export function getBerlinUtcOffsetMinutes(timestampMs: number): number {
  return tzOffset('Europe/Berlin', new Date(timestampMs));
}

/** A clock in Berlin that moves only when told to. */
export function createFakeClock(startTime: number): FakeClock {
  let time = startTime;
  return {
    getTime: () => time,
    getUtcOffsetMinutes: getBerlinUtcOffsetMinutes,
    setTime(timestampMs) {
      time = timestampMs;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
