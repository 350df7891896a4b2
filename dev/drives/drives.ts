import type { LocationFix } from '../../src/domain/detection/locationFix';
import { EARTH_RADIUS_METERS, getDistanceMeters, RADIANS_PER_DEGREE, type Position } from '../../src/domain/geo';
import { getRouteLengthMeters } from '../../src/domain/route';
import { createDemoRoute } from '../demo/createDemoTrip';
import { CLIENTS, HOME } from '../demo/demoLocations';

/** A synthetic drive at constant speed. */
export interface Drive {
  route: Position[];
  speedKmh: number;
  /** Default: 5 s, the interval that the app requests while tracking. */
  intervalMs?: number;
}

export function movePosition({ lat, lon }: Position, northMeters: number, eastMeters = 0): Position {
  const metersPerDegree = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
  return {
    lat: lat + northMeters / metersPerDegree,
    lon: lon + eastMeters / (metersPerDegree * Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

function findPositionAlong(route: Position[], distanceMeters: number): Position {
  let from = route[0] ?? HOME;
  let remainingMeters = distanceMeters;
  for (const to of route.slice(1)) {
    const segmentMeters = getDistanceMeters(from, to);
    if (remainingMeters < segmentMeters) {
      const fraction = remainingMeters / segmentMeters;
      return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
    }
    remainingMeters -= segmentMeters;
    from = to;
  }
  return { lat: from.lat, lon: from.lon };
}

export function getDriveDurationMs({ route, speedKmh }: Drive): number {
  return Math.round((getRouteLengthMeters(route) / speedKmh) * 3600);
}

/** Returns the fixes of `drive`, from the first position of its route to the last one at `endTime`. */
export function generateDriveFixes(drive: Drive, endTime: number): LocationFix[] {
  const { route, speedKmh, intervalMs = 5000 } = drive;
  const speed = speedKmh / 3.6;
  const durationMs = getDriveDurationMs(drive);
  return Array.from({ length: Math.ceil(durationMs / intervalMs) + 1 }, (_, index) => {
    const elapsedMs = Math.min(index * intervalMs, durationMs);
    const position = findPositionAlong(route, (speed * elapsedMs) / 1000);
    return { t: endTime - durationMs + elapsedMs, ...position, speed, accuracy: 5 };
  });
}

/** Returns a curved drive of `distanceKm` that starts at the demo user's home. */
export function createDriveOfLength(distanceKm: number, speedKmh = 50): Drive {
  const createRoute = (spanMeters: number) =>
    createDemoRoute(HOME, movePosition(HOME, 0.6 * spanMeters, spanMeters), 1);
  const metersPerSpanMeter = getRouteLengthMeters(createRoute(1000)) / 1000;
  return { route: createRoute((distanceKm * 1000) / metersPerSpanMeter), speedKmh };
}

export const DRIVES = {
  /** 3.0 km. */
  town: createDriveOfLength(3),
  /** From home to the demo user's first client. */
  client: { route: createDemoRoute(HOME, CLIENTS[0] ?? HOME, 2), speedKmh: 45 },
  /** 0.3 km, which is under the default minimum length. */
  tooShort: createDriveOfLength(0.3, 16),
} satisfies Record<string, Drive>;
