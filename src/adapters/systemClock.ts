import type { Clock } from '../services/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getUtcOffsetMinutes: (timestampMs) => -new Date(timestampMs).getTimezoneOffset(),
};
