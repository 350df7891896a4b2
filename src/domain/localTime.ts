import type { LocalDate } from './records';

/** Returns `YYYY-MM-DDTHH:mm:ss.sssZ` shifted to the wall clock of `utcOffsetMinutes`. */
function formatWallClock(timestampMs: number, utcOffsetMinutes: number): string {
  return new Date(timestampMs + utcOffsetMinutes * 60_000).toISOString();
}

export function getLocalDate(timestampMs: number, utcOffsetMinutes: number): LocalDate {
  return formatWallClock(timestampMs, utcOffsetMinutes).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getLocalTime(timestampMs: number, utcOffsetMinutes: number): string {
  return formatWallClock(timestampMs, utcOffsetMinutes).slice(11, 16);
}
