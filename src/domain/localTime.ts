import { millisecondsInMinute } from 'date-fns/constants';
import type { LocalDate } from './records';
import type { Trip } from './trip';

export interface TimeZone {
  getUtcOffsetMinutes(timestampMs: number): number;
}

/** Returns `YYYY-MM-DDTHH:mm:ss.sssZ` shifted to the wall clock of `utcOffsetMinutes`. */
export function formatWallClock(timestampMs: number, utcOffsetMinutes: number): string {
  return new Date(timestampMs + utcOffsetMinutes * millisecondsInMinute).toISOString();
}

export function getLocalDate(timestampMs: number, utcOffsetMinutes: number): LocalDate {
  return formatWallClock(timestampMs, utcOffsetMinutes).slice(0, 10);
}

/** Returns `HH:mm`. */
export function getLocalTime(timestampMs: number, utcOffsetMinutes: number): string {
  return formatWallClock(timestampMs, utcOffsetMinutes).slice(11, 16);
}

export function getDateInZone(timeZone: TimeZone, timestampMs: number): LocalDate {
  return getLocalDate(timestampMs, timeZone.getUtcOffsetMinutes(timestampMs));
}

export function getTimeInZone(timeZone: TimeZone, timestampMs: number): string {
  return getLocalTime(timestampMs, timeZone.getUtcOffsetMinutes(timestampMs));
}

// A trip keeps the wall clock on which it was driven, whatever the device's time zone is now.

type TripDeparture = Pick<Trip, 'startAt' | 'startUtcOffsetMinutes'>;
type TripArrival = Pick<Trip, 'endAt' | 'endUtcOffsetMinutes'>;

/** Returns the day to which the trip belongs. */
export function getStartDate({ startAt, startUtcOffsetMinutes }: TripDeparture): LocalDate {
  return getLocalDate(startAt, startUtcOffsetMinutes);
}

export function getStartTime({ startAt, startUtcOffsetMinutes }: TripDeparture): string {
  return getLocalTime(startAt, startUtcOffsetMinutes);
}

export function getEndDate({ endAt, endUtcOffsetMinutes }: TripArrival): LocalDate {
  return getLocalDate(endAt, endUtcOffsetMinutes);
}

export function getEndTime({ endAt, endUtcOffsetMinutes }: TripArrival): string {
  return getLocalTime(endAt, endUtcOffsetMinutes);
}
