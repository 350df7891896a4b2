import { decode, encode } from '@googlemaps/polyline-codec';
import max from 'lodash/max';
import min from 'lodash/min';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import simplify from 'simplify-js';
import { EARTH_RADIUS_METERS, getDistanceMeters, RADIANS_PER_DEGREE, type Position } from './geo';

const ROUTE_TOLERANCE_METERS = 25;

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

/** Returns an equirectangular projection, which is accurate near `origin`. */
export function createProjection(origin: Position): (position: Position) => PlanarPoint {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({ lat, lon }) => ({ x: (lon - origin.lon) * metersPerLonDegree, y: (lat - origin.lat) * METERS_PER_DEGREE });
}

/** Encodes only latitude and longitude, with five decimals. */
export function encodeRoute(positions: readonly Position[]): string {
  return encode(positions.map(({ lat, lon }) => [lat, lon]));
}

/** Appends `positions` without decoding. The first of them is the last position of `encodedRoute`. */
export function extendEncodedRoute(encodedRoute: string, positions: readonly Position[]): string {
  // Each position is encoded as its difference from the previous one.
  return encodedRoute + encodeRoute(positions).slice(encodeRoute(positions.slice(0, 1)).length);
}

export function decodeRoute(encodedRoute: string): Position[] {
  return decode(encodedRoute).map(([lat, lon]) => ({ lat, lon }));
}

/** Returns the elements of `positions` that Douglas-Peucker keeps, always including the first and the last. */
export function simplifyRoute<Point extends Position>(
  positions: readonly Point[],
  toleranceMeters = ROUTE_TOLERANCE_METERS,
): Point[] {
  const origin = positions[Math.floor(positions.length / 2)];
  if (!origin) return [];
  const project = createProjection(origin);
  const points = positions.map((position) => ({ ...project(position), position }));
  // The third argument skips the library's radial pre-pass, which would allow twice the tolerance.
  const keptPoints = simplify(points, toleranceMeters, true) as typeof points;
  return keptPoints.map(({ position }) => position);
}

export function getRouteLengthMeters(positions: readonly Position[]): number {
  return positions.reduce(
    (lengthMeters, position, index) => lengthMeters + getDistanceMeters(positions[index - 1] ?? position, position),
    0,
  );
}

export function getRouteBounds(positions: readonly Position[]): { southWest: Position; northEast: Position } {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  return {
    southWest: { lat: min(lats) ?? 0, lon: min(lons) ?? 0 },
    northEast: { lat: max(lats) ?? 0, lon: max(lons) ?? 0 },
  };
}

/** Cuts the route in the segment that passes closest to `position`. Both parts include `position`. */
export function cutRoute(positions: Position[], position: Position): [Position[], Position[]] {
  const getDetourMeters = (index: number) => {
    const [from = position, to = position] = positions.slice(index - 1, index + 1);
    return getRouteLengthMeters([from, position, to]) - getDistanceMeters(from, to);
  };
  const cutIndex = minBy(range(1, positions.length), getDetourMeters) ?? positions.length;
  return [
    [...positions.slice(0, cutIndex), position],
    [position, ...positions.slice(cutIndex)],
  ];
}
