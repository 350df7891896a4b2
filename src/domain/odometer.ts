import type { OdometerReading } from './records';
import { convertKmToTenths, type Trip } from './trip';

/** A difference above this share of the distance since the previous known value is flagged. */
const TOLERATED_DIFFERENCE_RATIO = 0.03;

export type OdometerTrip = Pick<Trip, 'id' | 'startAt' | 'endAt' | 'gpsKm' | 'odoStart' | 'odoEnd'>;

/** The odometer at both ends of a trip: the user's value where there is one, otherwise a computed one. */
export interface TripOdometer {
  startKm: number;
  endKm: number;
  isStartComputed: boolean;
  isEndComputed: boolean;
}

/** A value that the user entered differs from what the preceding trips add up to. */
export interface OdometerGap {
  expectedKm: number;
  actualKm: number;
  /** Positive if km are missing from the logbook; negative if the logbook has more km than the odometer. */
  differenceKm: number;
  exceedsTolerance: boolean;
  /** The end of the preceding trip, or the time of the preceding reading. */
  fromTime: number;
  /** The time of the differing value. */
  toTime: number;
  /** The record that has the differing value. */
  source: { type: 'trip' | 'reading'; id: string };
}

export interface VehicleOdometer {
  valuesByTripId: Map<string, TripOdometer>;
  /** Oldest first. */
  gaps: OdometerGap[];
  /** The value after the last trip or reading. */
  currentKm: number;
}

type OdometerEvent = OdometerTrip | OdometerReading;

function isReading(event: OdometerEvent): event is OdometerReading {
  return 'readAt' in event;
}

function getEventTime(event: OdometerEvent): number {
  return isReading(event) ? event.readAt : event.startAt;
}

function roundToKm(tenths: number): number {
  return Math.round(tenths / 10);
}

/** Returns the odometer at the start of `event` as far as the user's entries determine it, or null. */
function getKnownStartTenths(event: OdometerEvent): number | null {
  if (isReading(event)) return event.odometerKm * 10;
  if (event.odoStart !== null) return event.odoStart * 10;
  return event.odoEnd === null ? null : event.odoEnd * 10 - convertKmToTenths(event.gpsKm);
}

/** Counts back from the first known value. Without any, the first trip starts at `fallbackKm`. */
function getInitialTenths(events: OdometerEvent[], fallbackKm: number): number {
  let precedingTenths = 0;
  for (const event of events) {
    const knownTenths = getKnownStartTenths(event);
    if (knownTenths !== null) return Math.max(0, knownTenths - precedingTenths);
    if (!isReading(event)) precedingTenths += convertKmToTenths(event.gpsKm);
  }
  return fallbackKm * 10;
}

/**
 * Runs the odometer of one vehicle through its trips and readings. It counts in tenths, and keeps the fraction across
 * trip values that agree with it, so that accepted proposals accumulate no rounding error. A reading restarts the
 * count, so a caller may omit everything before any reading.
 */
export function calculateOdometer(
  trips: OdometerTrip[],
  readings: OdometerReading[],
  fallbackKm: number,
): VehicleOdometer {
  const events = [...readings, ...trips].sort((first, second) => getEventTime(first) - getEventTime(second));
  const valuesByTripId = new Map<string, TripOdometer>();
  const gaps: OdometerGap[] = [];
  let tenths = getInitialTenths(events, fallbackKm);
  let lastKnownKm = roundToKm(tenths);
  let lastEventEndTime = events[0] ? getEventTime(events[0]) : 0;

  function applyKnownValue(event: OdometerEvent, knownTenths: number): void {
    const expectedKm = roundToKm(tenths);
    const actualKm = roundToKm(knownTenths);
    const differenceKm = actualKm - expectedKm;
    if (differenceKm !== 0) {
      gaps.push({
        expectedKm,
        actualKm,
        differenceKm,
        exceedsTolerance: Math.abs(differenceKm) > Math.max(1, (actualKm - lastKnownKm) * TOLERATED_DIFFERENCE_RATIO),
        fromTime: lastEventEndTime,
        toTime: getEventTime(event),
        source: { type: isReading(event) ? 'reading' : 'trip', id: event.id },
      });
    }
    if (differenceKm !== 0 || isReading(event)) tenths = knownTenths;
    lastKnownKm = actualKm;
  }

  function applyTrip({ id, gpsKm, odoStart, odoEnd }: OdometerTrip): void {
    const startKm = roundToKm(tenths);
    tenths += convertKmToTenths(gpsKm);
    if (odoEnd !== null) {
      if (roundToKm(tenths) !== odoEnd) tenths = odoEnd * 10;
      lastKnownKm = odoEnd;
    }
    const endKm = roundToKm(tenths);
    valuesByTripId.set(id, { startKm, endKm, isStartComputed: odoStart === null, isEndComputed: odoEnd === null });
  }

  for (const event of events) {
    const knownTenths = getKnownStartTenths(event);
    if (knownTenths !== null) applyKnownValue(event, knownTenths);
    if (!isReading(event)) applyTrip(event);
    lastEventEndTime = Math.max(lastEventEndTime, isReading(event) ? event.readAt : event.endAt);
  }
  return { valuesByTripId, gaps, currentKm: roundToKm(tenths) };
}
