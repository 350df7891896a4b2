import orderBy from 'lodash/orderBy';
import { selectRecords } from '../../db/table';
import { plainTables } from '../../db/tables';
import { getDistanceMeters, type Position } from '../../domain/geo';
import type { SavedLocation } from '../../domain/records';
import { findSavedLocation } from '../../domain/savedLocation';
import { getTripPosition, type TripEnd } from '../../domain/tripEnds';
import type { Logbook } from '../logbook';
import { findPlainRecord, savePlainRecord } from './records';
import type { SavedLocationFields } from './recordSchemas';
import { findTripSummary } from '../trips/tripSummaries';

export const DEFAULT_RADIUS_METERS = 150;
const DESTINATION_SAMPLE_SIZE = 1000;
const MAX_DESTINATION_COUNT = 10;
/** The API requires a name, also on a deleted record. */
const DELETED_LOCATION_NAME = '-';

/** A position from the user's trips that can become a saved location. `address` is empty if it is not known. */
export interface LocationCandidate extends Position {
  address: string;
}

export interface FrequentDestination extends LocationCandidate {
  tripCount: number;
}

export function listSavedLocations(logbook: Logbook): SavedLocation[] {
  return selectRecords(logbook.database, plainTables.savedLocations, 'WHERE NOT deleted ORDER BY name COLLATE NOCASE');
}

/** Returns the saved location that covers one end of a trip, else that end; undefined if it has no coordinates. */
export function findLocationAtTripEnd(
  logbook: Logbook,
  tripId: string,
  tripEnd: TripEnd,
): SavedLocation | LocationCandidate | undefined {
  const trip = findTripSummary(logbook, tripId);
  const position = trip && getTripPosition(trip, tripEnd);
  if (!position) return undefined;
  return (
    findSavedLocation(listSavedLocations(logbook), position) ?? { ...position, address: trip[`${tripEnd}Address`] }
  );
}

/** Lists where the latest trips ended most often, except at saved locations. */
export function listFrequentDestinations(logbook: Logbook): FrequentDestination[] {
  // Three decimals make grid cells of about 100 m; the loop below joins neighbouring cells.
  const cells = logbook.database.queryRows<FrequentDestination>(
    `SELECT avg(end_lat) AS lat, avg(end_lon) AS lon, max(end_address) AS address, count(*) AS tripCount FROM (
       SELECT end_lat, end_lon, end_address FROM trips WHERE end_lat IS NOT NULL AND status <> 'recording'
       ORDER BY local_date DESC, start_at DESC LIMIT ?
     ) GROUP BY round(end_lat, 3), round(end_lon, 3) ORDER BY tripCount DESC LIMIT 100`,
    [DESTINATION_SAMPLE_SIZE],
  );
  const locations = listSavedLocations(logbook);
  const destinations: FrequentDestination[] = [];
  for (const cell of cells.filter((candidate) => !findSavedLocation(locations, candidate))) {
    const neighbour = destinations.find((destination) => getDistanceMeters(destination, cell) <= DEFAULT_RADIUS_METERS);
    if (neighbour) {
      neighbour.tripCount += cell.tripCount;
      neighbour.address ||= cell.address;
    } else {
      destinations.push(cell);
    }
  }
  return orderBy(destinations, 'tripCount', 'desc').slice(0, MAX_DESTINATION_COUNT);
}

export function createSavedLocation(logbook: Logbook, position: Position, fields: SavedLocationFields): SavedLocation {
  const { lat, lon } = position;
  return savePlainRecord(logbook, 'savedLocations', { ...fields, lat, lon, id: logbook.createId(), deleted: false });
}

/** Applies `changes` to the stored record. If another device has deleted it meanwhile, `location` is restored. */
export function updateSavedLocation(
  logbook: Logbook,
  location: SavedLocation,
  changes: Partial<SavedLocationFields>,
): void {
  const storedLocation = findPlainRecord(logbook, 'savedLocations', location.id);
  const currentLocation = storedLocation && !storedLocation.deleted ? storedLocation : location;
  savePlainRecord(logbook, 'savedLocations', { ...currentLocation, ...changes });
}

/** The deleted record still syncs, so it keeps nothing that tells where the location was. */
export function deleteSavedLocation(logbook: Logbook, locationId: string): void {
  savePlainRecord(logbook, 'savedLocations', {
    id: locationId,
    name: DELETED_LOCATION_NAME,
    kind: 'other',
    address: '',
    lat: 0,
    lon: 0,
    radiusMeters: DEFAULT_RADIUS_METERS,
    deleted: true,
  });
}
