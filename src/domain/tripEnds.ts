import type { Position } from './geo';
import type { SavedLocation } from './records';
import { findSavedLocation } from './savedLocation';
import type { Trip } from './trip';

export type TripEnd = 'start' | 'end';

type TripPositions = Pick<Trip, 'startLat' | 'startLon' | 'endLat' | 'endLon'>;

/** Returns null for a trip that was entered without coordinates. */
export function getTripPosition(trip: TripPositions, tripEnd: TripEnd): Position | null {
  const lat = trip[`${tripEnd}Lat`];
  const lon = trip[`${tripEnd}Lon`];
  return lat === null || lon === null ? null : { lat, lon };
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns the saved location's name, else the address, else the coordinates; empty if the trip has none of them. */
export function getTripEndLabel(
  trip: TripPositions & Pick<Trip, 'startAddress' | 'endAddress'>,
  tripEnd: TripEnd,
  locations: SavedLocation[],
): string {
  const position = getTripPosition(trip, tripEnd);
  const address = trip[`${tripEnd}Address`];
  const location = position
    ? findSavedLocation(locations, position)
    : locations.find((candidate) => !candidate.deleted && address !== '' && candidate.address === address);
  if (location) return location.name;
  return address === '' && position ? formatPosition(position) : address;
}
