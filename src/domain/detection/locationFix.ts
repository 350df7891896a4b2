import { z } from 'zod';
import { getDistanceMeters } from '../geo';

export const locationFixSchema = z.object({
  /** UTC epoch milliseconds. */
  t: z.number(),
  lat: z.number(),
  lon: z.number(),
  /** Metres per second; null if unknown. */
  speed: z.number().nullable(),
  /** Radius in metres; null if unknown. */
  accuracy: z.number().nullable(),
});

/** One position reported by the operating system. */
export type LocationFix = z.infer<typeof locationFixSchema>;

/** A fix that is kept as part of a trip. It never leaves the device. */
export type Waypoint = LocationFix;

const MAX_WAYPOINT_ACCURACY_METERS = 50;
/** The accuracy from which a fix says nothing about movement. Approximate location is in this range. */
export const UNUSABLE_ACCURACY_METERS = 1000;
const ASSUMED_ACCURACY_METERS = 15;

function normaliseMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value > 0 ? value : null;
}

/** Replaces the platforms' values for "unknown" (0 on Android, −1 on iOS) by null. Returns null for an invalid fix. */
export function normaliseFix({ t, lat, lon, speed, accuracy }: LocationFix): LocationFix | null {
  const isValid = Number.isFinite(t) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (accuracy ?? 0) >= 0;
  if (!isValid) return null;
  return { t: Math.round(t), lat, lon, speed: normaliseMeasurement(speed), accuracy: normaliseMeasurement(accuracy) };
}

export function getAccuracyMeters(fix: LocationFix): number {
  return fix.accuracy ?? ASSUMED_ACCURACY_METERS;
}

export function isAccurateFix(fix: LocationFix): boolean {
  return getAccuracyMeters(fix) <= MAX_WAYPOINT_ACCURACY_METERS;
}

export function getElapsedSeconds(from: LocationFix, to: LocationFix): number {
  return (to.t - from.t) / 1000;
}

/** Returns displacement divided by time, in metres per second. */
export function getAverageSpeed(from: LocationFix, to: LocationFix): number {
  return getDistanceMeters(from, to) / getElapsedSeconds(from, to);
}
