import minBy from 'lodash/minBy';
import { getDistanceMeters, type Position } from './geo';
import type { SavedLocation } from './records';

/** Finds the nearest location that is not deleted and has `position` within its radius. */
export function findSavedLocation(locations: SavedLocation[], position: Position | null): SavedLocation | undefined {
  if (!position) return undefined;
  const matches = locations.filter(
    (location) => !location.deleted && getDistanceMeters(location, position) <= location.radiusMeters,
  );
  return minBy(matches, (location) => getDistanceMeters(location, position));
}
