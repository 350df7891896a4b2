import minBy from 'lodash/minBy';
import { getDistanceMeters, type Position } from '../../src/domain/geo';
import type { GeocoderService } from '../../src/services/geocoder';
import { CLIENTS, HOME, PRIVATE_DESTINATIONS, STUDIO } from '../demo/demoLocations';

const KNOWN_LOCATIONS = [HOME, STUDIO, ...CLIENTS, ...PRIVATE_DESTINATIONS];
const KNOWN_LOCATION_RADIUS_METERS = 120;
const STREET_NAMES = ['Mühlenweg', 'Bahnhofstraße', 'Am Kirchplatz', 'Eichenkamp', 'Emsstraße', 'Drostenweg'];

export interface FakeGeocoder extends GeocoderService {
  outcome: 'succeeds' | 'fails' | 'hangs';
  requestedPositions: Position[];
}

/** Returns the address of a demo location, or an invented street in the town of the nearest one. */
function inventAddress(position: Position): string {
  const nearest = minBy(KNOWN_LOCATIONS, (location) => getDistanceMeters(location, position)) ?? HOME;
  const distanceMeters = Math.round(getDistanceMeters(nearest, position));
  if (distanceMeters <= KNOWN_LOCATION_RADIUS_METERS) return nearest.address;
  const streetName = STREET_NAMES[Math.floor(distanceMeters / 200) % STREET_NAMES.length];
  return `${streetName} ${1 + (Math.floor(distanceMeters / 50) % 60)}, ${nearest.address.split(', ')[1]}`;
}

export function createFakeGeocoder(): FakeGeocoder {
  const geocoder: FakeGeocoder = {
    outcome: 'succeeds',
    requestedPositions: [],
    async findAddress(position) {
      geocoder.requestedPositions.push(position);
      if (geocoder.outcome === 'fails') throw new Error('The geocoder is unreachable');
      return geocoder.outcome === 'hangs' ? new Promise(() => undefined) : inventAddress(position);
    },
  };
  return geocoder;
}
