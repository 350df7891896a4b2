import clamp from 'lodash/clamp';
import { getDistanceMeters, type Position } from './geo';
import { decodeRoute, encodeRoute, getRouteLengthMeters } from './route';
import { convertKmToTenths, type Trip } from './trip';

export interface TimedPosition extends Position {
  t: number;
}

export interface SplitOptions {
  /** The GPS km of the first part, in tenths. */
  firstKmTenths: number;
  /** The waypoints of the trip and of its sources, ordered by time; empty if the device has none. */
  waypoints: TimedPosition[];
  getUtcOffsetMinutes(timestampMs: number): number;
}

/** Waypoints whose length differs more than this from `gpsKm` cover only a part of the trip. */
const WAYPOINT_LENGTH_TOLERANCE = 0.1;

/** A point between two consecutive elements of a path: `ratio` is 0 at `from` and 1 at `to`. */
interface PathPoint<Point> {
  from: Point;
  to: Point;
  toIndex: number;
  ratio: number;
}

function findPathPoint<Point extends Position>(path: Point[], fraction: number): PathPoint<Point> | undefined {
  let remainingMeters = getRouteLengthMeters(path) * fraction;
  for (const [toIndex, to] of path.entries()) {
    const from = path[toIndex - 1];
    if (!from) continue;
    const segmentMeters = getDistanceMeters(from, to);
    if (remainingMeters <= segmentMeters || toIndex === path.length - 1) {
      return { from, to, toIndex, ratio: segmentMeters > 0 ? clamp(remainingMeters / segmentMeters, 0, 1) : 0 };
    }
    remainingMeters -= segmentMeters;
  }
  return undefined;
}

function interpolateNumber(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

function splitRoute(encodedRoute: string, fraction: number) {
  const route = decodeRoute(encodedRoute);
  const point = findPathPoint(route, fraction);
  if (!point) return { lat: null, lon: null, firstRoute: encodedRoute, secondRoute: encodedRoute };
  const position = {
    lat: interpolateNumber(point.from.lat, point.to.lat, point.ratio),
    lon: interpolateNumber(point.from.lon, point.to.lon, point.ratio),
  };
  return {
    ...position,
    firstRoute: encodeRoute([...route.slice(0, point.toIndex), position]),
    secondRoute: encodeRoute([position, ...route.slice(point.toIndex)]),
  };
}

/** Returns when the vehicle had covered `fraction` of the distance; without waypoints, the speed is taken as constant. */
function getSplitTime(trip: Trip, fraction: number, waypoints: TimedPosition[]): number {
  const path = waypoints.filter(({ t }) => t >= trip.startAt && t <= trip.endAt);
  const lengthRatio = getRouteLengthMeters(path) / (trip.gpsKm * 1000);
  const point = Math.abs(lengthRatio - 1) <= WAYPOINT_LENGTH_TOLERANCE ? findPathPoint(path, fraction) : undefined;
  return Math.round(
    point
      ? interpolateNumber(point.from.t, point.to.t, point.ratio)
      : interpolateNumber(trip.startAt, trip.endAt, fraction),
  );
}

/** Uses the device's time zone only if the offset changed during the trip and that zone explains the change. */
function getSplitUtcOffsetMinutes(trip: Trip, deviceOffsetMinutes: number): number {
  return deviceOffsetMinutes === trip.endUtcOffsetMinutes ? deviceOffsetMinutes : trip.startUtcOffsetMinutes;
}

/** Each part needs at least 0.1 km. */
export function canSplitTrip({ status, gpsKm }: Trip): boolean {
  return (status === 'draft' || status === 'reviewed') && convertKmToTenths(gpsKm) >= 2;
}

/** Returns both parts, still with the ID of `trip`. Their GPS km and their odometer km add up to those of `trip`. */
export function calculateSplitParts(trip: Trip, options: SplitOptions): [Trip, Trip] {
  const totalKmTenths = convertKmToTenths(trip.gpsKm);
  const fraction = options.firstKmTenths / totalKmTenths;
  const { lat, lon, firstRoute, secondRoute } = splitRoute(trip.simplifiedRoute, fraction);
  const splitAt = getSplitTime(trip, fraction, options.waypoints);
  const utcOffsetMinutes = getSplitUtcOffsetMinutes(trip, options.getUtcOffsetMinutes(splitAt));
  const odometerKm =
    trip.odoStart === null || trip.odoEnd === null
      ? null
      : Math.round(interpolateNumber(trip.odoStart, trip.odoEnd, fraction));
  return [
    {
      ...trip,
      endAt: splitAt,
      endUtcOffsetMinutes: utcOffsetMinutes,
      endAddress: '',
      endLat: lat,
      endLon: lon,
      odoEnd: odometerKm,
      gpsKm: options.firstKmTenths / 10,
      simplifiedRoute: firstRoute,
    },
    {
      ...trip,
      startAt: splitAt,
      startUtcOffsetMinutes: utcOffsetMinutes,
      startAddress: '',
      startLat: lat,
      startLon: lon,
      odoStart: odometerKm,
      gpsKm: (totalKmTenths - options.firstKmTenths) / 10,
      simplifiedRoute: secondRoute,
    },
  ];
}
