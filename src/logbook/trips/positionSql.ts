import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '../../domain/geo';
import type { TripEnd } from '../../domain/tripEnds';

/** Six decimals of a degree are 11 cm. More digits only make the statement slower to prepare. */
function formatNumber(value: number): string {
  return value.toFixed(6);
}

/**
 * Returns the SQL condition that a trip's `tripEnd` lies within `radiusMeters` of `position`. It uses a planar
 * approximation, which is accurate at these radii, and contains only numbers, so it needs no parameters.
 */
export function buildProximityCondition(tripEnd: TripEnd, { lat, lon }: Position, radiusMeters: number): string {
  const radiusDegrees = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const latOffset = `(${tripEnd}_lat - ${formatNumber(lat)})`;
  const lonOffset = `(${tripEnd}_lon - ${formatNumber(lon)})`;
  const lonWeight = formatNumber(Math.cos(lat * RADIANS_PER_DEGREE) ** 2);
  const squaredDistance = `${latOffset} * ${latOffset} + ${lonOffset} * ${lonOffset} * ${lonWeight}`;
  return `${squaredDistance} <= ${(radiusDegrees ** 2).toExponential(4)}`;
}
