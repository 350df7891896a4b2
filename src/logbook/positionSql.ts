import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '../domain/geo';
import type { TripEnd } from '../domain/tripEnds';

/**
 * Returns the SQL condition that a trip's `tripEnd` lies within `radiusMeters` of `position`. It uses a planar
 * approximation, which is accurate at these radii, and contains only numbers, so it needs no parameters.
 */
export function buildProximityCondition(tripEnd: TripEnd, { lat, lon }: Position, radiusMeters: number): string {
  const radiusDegrees = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const latOffset = `(${tripEnd}_lat - ${lat})`;
  const lonOffset = `((${tripEnd}_lon - ${lon}) * ${Math.cos(lat * RADIANS_PER_DEGREE)})`;
  // The latitude range rejects most rows with one comparison.
  return `(${tripEnd}_lat BETWEEN ${lat - radiusDegrees} AND ${lat + radiusDegrees}
    AND ${latOffset} * ${latOffset} + ${lonOffset} * ${lonOffset} <= ${radiusDegrees ** 2})`;
}
