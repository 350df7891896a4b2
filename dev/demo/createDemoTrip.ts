import range from 'lodash/range';
import round from 'lodash/round';
import { getDistanceMeters, type Position } from '../../src/domain/geo';
import { encodeRoute, getRouteLengthMeters } from '../../src/domain/route';
import { NEW_TRIP_DEFAULTS, type Trip } from '../../src/domain/trip';
import { getBerlinUtcOffsetMinutes } from '../fakes/fakeClock';
import type { DemoLocation } from './demoLocations';

const ROUTE_SEGMENT_COUNT = 36;

/** Returns a curved line from `from` to `to`; `variant` selects the curves. */
export function createDemoRoute(from: Position, to: Position, variant: number): Position[] {
  const latSpan = to.lat - from.lat;
  const lonSpan = to.lon - from.lon;
  return range(ROUTE_SEGMENT_COUNT + 1).map((index) => {
    const progress = index / ROUTE_SEGMENT_COUNT;
    const curves = 0.16 * Math.sin(progress * 7 + variant) + 0.04 * Math.sin(progress * 23 + variant * 2);
    const offset = Math.sin(progress * Math.PI) * curves;
    return {
      lat: from.lat + latSpan * progress + lonSpan * offset * 0.6,
      lon: from.lon + lonSpan * progress - latSpan * offset * 1.6,
    };
  });
}

export type DemoTripLeg = ReturnType<typeof createDemoTripLeg>;

/** Returns the fields that depend only on the two locations and the route. */
export function createDemoTripLeg(from: DemoLocation, to: DemoLocation, variant: number) {
  const route = createDemoRoute(from, to, variant);
  return {
    startAddress: from.address,
    endAddress: to.address,
    startLat: from.lat,
    startLon: from.lon,
    endLat: to.lat,
    endLon: to.lon,
    simplifiedRoute: encodeRoute(route),
    gpsKm: round(Math.max(getRouteLengthMeters(route), getDistanceMeters(from, to) * 1.2) / 1000, 1),
  };
}

export function createDemoTrip(
  leg: DemoTripLeg,
  fields: Pick<Trip, 'id' | 'vehicleId' | 'companyId' | 'startAt'> & Partial<Trip>,
): Trip {
  const endAt = fields.startAt + Math.round(7 + leg.gpsKm) * 60_000;
  return {
    ...NEW_TRIP_DEFAULTS,
    ...leg,
    origin: 'recorded',
    endAt,
    startUtcOffsetMinutes: getBerlinUtcOffsetMinutes(fields.startAt),
    endUtcOffsetMinutes: getBerlinUtcOffsetMinutes(endAt),
    ...fields,
  };
}
