import type { Position } from '../src/domain/geo';

export interface TestLocation extends Position {
  address: string;
}

export const HOME: TestLocation = { address: 'Lindenstraße 4, 48291 Telgte', lat: 51.9812, lon: 7.7861 };
export const CLIENT: TestLocation = { address: 'Hafenweg 22, 48155 Münster', lat: 51.9516, lon: 7.6412 };
export const SECOND_CLIENT: TestLocation = { address: 'Markt 3, 48231 Warendorf', lat: 51.9538, lon: 7.9907 };
export const OFFICE: TestLocation = { address: 'Wolbecker Straße 80, 48155 Münster', lat: 51.9571, lon: 7.6603 };
export const SUPERMARKET: TestLocation = { address: 'Orkotten 40, 48291 Telgte', lat: 51.9752, lon: 7.7735 };

/** Builds the fields of a trip of 20 minutes. `startTime` is `MM-DDTHH:mm` in the Berlin winter of 2027. */
export function buildRoute(start: TestLocation, end: TestLocation, startTime: string) {
  const startAt = Date.parse(`2027-${startTime}+01:00`);
  return {
    startAt,
    endAt: startAt + 20 * 60_000,
    startAddress: start.address,
    startLat: start.lat,
    startLon: start.lon,
    endAddress: end.address,
    endLat: end.lat,
    endLon: end.lon,
  };
}
