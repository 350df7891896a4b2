import { millisecondsInDay } from 'date-fns/constants';
import { addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { findFinaliseWarnings } from './finaliseWarnings';
import { findOverlappingTrips } from './overlaps';

test('two trips of one vehicle that share time overlap each other', async () => {
  const { logbook } = await createTestDevice();
  const first = addTrip(logbook);
  const second = addTrip(logbook, { startAt: first.endAt - 60_000 });

  expect(findOverlappingTrips(logbook, first)).toMatchObject([{ id: second.id }]);
  expect(findOverlappingTrips(logbook, second)).toMatchObject([{ id: first.id }]);
});

test('a trip within a trip of several days overlaps it', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook);
  const longTrip = addTrip(logbook, { startAt: trip.startAt - 5 * millisecondsInDay, endAt: trip.endAt });

  expect(findOverlappingTrips(logbook, trip)).toMatchObject([{ id: longTrip.id }]);
});

test('a trip that starts when the previous one ends does not overlap it', async () => {
  const { logbook } = await createTestDevice();
  const first = addTrip(logbook);
  addTrip(logbook, { startAt: first.endAt });

  expect(findOverlappingTrips(logbook, first)).toEqual([]);
});

test('trips of different vehicles do not overlap', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook);
  addTrip(logbook, { vehicleId: addVehicle(logbook).id });

  expect(findOverlappingTrips(logbook, trip)).toEqual([]);
});

test('finalising warns of a missing address and of an overlap', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook, { endAddress: '' });
  addTrip(logbook);

  expect(findFinaliseWarnings(logbook, trip)).toEqual(['missingAddress', 'overlap']);
});

test('finalising warns about odometer km that deviate from the GPS km', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook, { gpsKm: 10, odoStart: 48_809, odoEnd: 48_918 });

  expect(findFinaliseWarnings(logbook, trip)).toEqual(['odometerDeviation']);
});
