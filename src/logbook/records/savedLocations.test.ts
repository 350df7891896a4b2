import { addTrip, createTestDevice } from '../../../test/fixtures';
import { findPlainRecord } from './records';
import {
  createSavedLocation,
  deleteSavedLocation,
  findLocationAtTripEnd,
  listFrequentDestinations,
  listSavedLocations,
  updateSavedLocation,
} from './savedLocations';

/** Where the trips of `addTrip` end. */
const DESTINATION = { lat: 51.9516, lon: 7.6412 };
const OFFICE_FIELDS = { name: 'Studio', kind: 'office', address: 'Hafenweg 22', radiusMeters: 150 } as const;

test('frequent destinations are ordered by trip count, with nearby parking spots as one', async () => {
  const { logbook } = await createTestDevice();
  addTrip(logbook, { endLat: 52.5, endAddress: 'Far away' });
  addTrip(logbook, { endAddress: '' });
  addTrip(logbook, { endLat: DESTINATION.lat - 0.0008, endAddress: 'Hafenweg 22' });

  expect(listFrequentDestinations(logbook)).toMatchObject([
    { address: 'Hafenweg 22', tripCount: 2 },
    { address: 'Far away', tripCount: 1 },
  ]);
});

test('a saved location is not offered as a destination', async () => {
  const { logbook } = await createTestDevice();
  addTrip(logbook);
  createSavedLocation(logbook, DESTINATION, OFFICE_FIELDS);

  expect(listFrequentDestinations(logbook)).toEqual([]);
});

test('a trip end supplies the position and address of a new location', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook);

  expect(findLocationAtTripEnd(logbook, trip.id, 'end')).toEqual({ ...DESTINATION, address: trip.endAddress });
});

test('a trip end within a saved location yields that location', async () => {
  const { logbook } = await createTestDevice();
  const location = createSavedLocation(logbook, DESTINATION, OFFICE_FIELDS);

  expect(findLocationAtTripEnd(logbook, addTrip(logbook).id, 'end')).toEqual(location);
});

test('deleting a location blanks its name, address and position', async () => {
  const { logbook } = await createTestDevice();
  const { id } = createSavedLocation(logbook, DESTINATION, OFFICE_FIELDS);

  deleteSavedLocation(logbook, id);

  const expected = { name: '-', address: '', lat: 0, lon: 0, deleted: true };
  expect(findPlainRecord(logbook, 'savedLocations', id)).toMatchObject(expected);
});

test('saving a location that was deleted while its form was open restores its position', async () => {
  const { logbook } = await createTestDevice();
  const location = createSavedLocation(logbook, DESTINATION, OFFICE_FIELDS);
  deleteSavedLocation(logbook, location.id);

  updateSavedLocation(logbook, location, { name: 'Atelier' });

  expect(listSavedLocations(logbook)).toMatchObject([{ ...DESTINATION, name: 'Atelier' }]);
});
