import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { getLocalDate, getLocalTime } from '../../domain/localTime';
import { decodeRoute, encodeRoute } from '../../domain/route';
import { convertKmToTenths, getLegalKmTenths, isManualTrip } from '../../domain/trip';
import { listChangeLogEntries } from './changeLog';
import { writeDraft } from './draftStore';
import { getEntitlement } from '../entitlement';
import { findOrCreatePartner } from '../records/partners';
import { markTripReviewed } from './tripCommands';
import { listMergeOptions, mergeTrips, splitTrip } from './tripReplacements';
import { findTrip } from './tripStore';

const START_AT = Date.parse('2027-01-11T08:00+01:00');

/** Returns the position `km` north of a fixed origin. */
function createPosition(km) {
  return { lat: 52 + km / 111.195, lon: 7.6 };
}

async function createRecordedTrip(fields = {}) {
  const { logbook } = await createTestDevice();
  const simplifiedRoute = encodeRoute([0, 5, 10].map(createPosition));
  return { logbook, trip: addTrip(logbook, { startAt: START_AT, simplifiedRoute, ...fields }) };
}

async function createAdjacentTrips(firstFields = {}, secondFields = {}) {
  const { logbook } = await createTestDevice();
  const first = addTrip(logbook, { startAt: START_AT, ...firstFields });
  const second = addTrip(logbook, { startAt: START_AT + 26 * millisecondsInMinute, ...secondFields });
  return { logbook, first, second };
}

test('any sequence of splits and merges preserves GPS km and legal km', async () => {
  const { logbook } = await createTestDevice();
  const tripArbitrary = fc.record({
    gpsKm: fc.integer({ min: 2, max: 9999 }).map((tenths) => tenths / 10),
    odometerKm: fc.option(fc.nat(1200), { freq: 2 }),
  });
  const operationArbitrary = fc.record({ isSplit: fc.boolean(), tripSeed: fc.nat(), pointSeed: fc.nat() });

  fc.assert(
    fc.property(tripArbitrary, fc.array(operationArbitrary, { maxLength: 8 }), ({ gpsKm, odometerKm }, operations) => {
      const odometer = odometerKm === null ? {} : { odoStart: 48_809, odoEnd: 48_809 + odometerKm };
      const fields = {
        vehicleId: addVehicle(logbook).id,
        simplifiedRoute: encodeRoute([0, gpsKm].map(createPosition)),
      };
      const source = addTrip(logbook, { gpsKm, ...odometer, ...fields });
      const trips = [source];
      for (const { isSplit, tripSeed, pointSeed } of operations) {
        const index = tripSeed % trips.length;
        const kmTenths = convertKmToTenths(trips[index].gpsKm);
        if (isSplit && kmTenths >= 2) {
          trips.splice(index, 1, ...splitTrip(logbook, trips[index].id, 1 + (pointSeed % (kmTenths - 1)), []));
        } else if (index > 0) {
          trips.splice(index - 1, 2, mergeTrips(logbook, trips[index].id, trips[index - 1].id));
        }
      }
      const storedTrips = trips.map(({ id }) => findTrip(logbook, id));

      expect(sumBy(storedTrips, (trip) => convertKmToTenths(trip.gpsKm))).toBe(convertKmToTenths(gpsKm));
      expect(sumBy(storedTrips, getLegalKmTenths)).toBe(getLegalKmTenths(source));
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('splitTrip', () => {
  test('both parts meet at the chosen point, whose address is left to the geocoder', async () => {
    const { logbook, trip } = await createRecordedTrip();
    const [first, second] = splitTrip(logbook, trip.id, 25, []);

    expect(first.endLat).toBeCloseTo(createPosition(2.5).lat, 4);
    expect(decodeRoute(first.simplifiedRoute).at(-1)).toEqual(decodeRoute(second.simplifiedRoute)[0]);
    expect([first.endAddress, second.startAddress]).toEqual(['', '']);
  });

  test.each([
    ['no waypoints', [], 10],
    [
      'complete waypoints',
      [
        [0, 0],
        [5, 16],
        [10, 20],
      ],
      16,
    ],
    [
      'waypoints of only the last part',
      [
        [8, 18],
        [10, 20],
      ],
      10,
    ],
  ])('takes the time at half the distance from %s', async (_description, kmAndMinutes, expectedMinutes) => {
    const { logbook, trip } = await createRecordedTrip();
    const waypoints = kmAndMinutes.map(([km, minutes]) => ({
      ...createPosition(km),
      t: START_AT + minutes * millisecondsInMinute,
    }));
    const [first] = splitTrip(logbook, trip.id, 50, waypoints);

    expect((first.endAt - START_AT) / millisecondsInMinute).toBeCloseTo(expectedMinutes);
  });

  test('the parts keep the status and the change log of the source', async () => {
    const { logbook, trip } = await createRecordedTrip({ category: 'private' });
    markTripReviewed(logbook, trip.id);
    const [, second] = splitTrip(logbook, trip.id, 40, []);

    expect(second.status).toBe('reviewed');
    expect(listChangeLogEntries(logbook, second)).toMatchObject([
      { field: 'split', oldValue: '10.0', newValue: '4.0 + 6.0' },
      { field: 'status', newValue: 'reviewed' },
    ]);
  });

  test('a split uses no free trip', async () => {
    const { logbook, trip } = await createRecordedTrip();
    splitTrip(logbook, trip.id, 40, []);

    expect(getEntitlement(logbook).freeTripsLeft).toBe(19);
  });

  test('the parts of a manual trip are manual trips', async () => {
    const { logbook, trip } = await createRecordedTrip({ origin: 'manual', simplifiedRoute: '' });

    expect(splitTrip(logbook, trip.id, 40, []).map(isManualTrip)).toEqual([true, true]);
  });

  test('a part that starts after New Year belongs to the new year', async () => {
    const times = { startAt: Date.parse('2026-12-31T23:40+01:00'), endAt: Date.parse('2027-01-01T00:20+01:00') };
    const { logbook, trip } = await createRecordedTrip(times);
    const parts = splitTrip(logbook, trip.id, 75, []);

    expect(parts.map((part) => getLocalDate(part.startAt, part.startUtcOffsetMinutes))).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  test.each([
    [25, '01:55'],
    [75, '03:05'],
  ])('a split at %i % of a trip into summer time is at %s', async (firstKmTenths, expectedTime) => {
    const startAt = Date.parse('2027-03-28T01:50+01:00');
    const { logbook, trip } = await createRecordedTrip({ startAt, endUtcOffsetMinutes: 120 });
    const [first] = splitTrip(logbook, trip.id, firstKmTenths, []);

    expect(getLocalTime(first.endAt, first.endUtcOffsetMinutes)).toBe(expectedTime);
  });

  test.each([0, 100, 2.5])('firstKmTenths %d is refused', async (firstKmTenths) => {
    const { logbook, trip } = await createRecordedTrip();

    expect(() => splitTrip(logbook, trip.id, firstKmTenths, [])).toThrow('expected 1 to 99');
  });

  test('a finalised trip is refused', async () => {
    const { logbook, trip } = await createRecordedTrip({ status: 'finalised', category: 'private' });

    expect(() => splitTrip(logbook, trip.id, 40, [])).toThrow('has status finalised');
  });
});

describe('mergeTrips', () => {
  test('keeps the purposes and notes of both trips, including an autosaved Draft', async () => {
    const { logbook, first, second } = await createAdjacentTrips(
      { purpose: 'Kickoff', notes: 'Detour' },
      { notes: 'Toll' },
    );
    writeDraft(logbook, second.id, { purpose: 'Delivery' });

    expect(mergeTrips(logbook, first.id, second.id)).toMatchObject({
      purpose: 'Kickoff / Delivery',
      notes: 'Detour\nToll',
    });
  });

  test('moves a purpose that does not fit to the notes', async () => {
    const { logbook, first, second } = await createAdjacentTrips({ purpose: 'x'.repeat(200) }, { purpose: 'Delivery' });

    expect(mergeTrips(logbook, first.id, second.id)).toMatchObject({ purpose: first.purpose, notes: 'Delivery' });
  });

  test('moves a second partner to the notes', async () => {
    const { logbook } = await createTestDevice();
    const first = addTrip(logbook, { startAt: START_AT, partnerId: findOrCreatePartner(logbook, 'Kranich').id });
    const second = addTrip(logbook, { startAt: first.endAt, partnerId: findOrCreatePartner(logbook, 'Nordlicht').id });

    expect(mergeTrips(logbook, second.id, first.id)).toMatchObject({ partnerId: first.partnerId, notes: 'Nordlicht' });
  });

  test('leaves contradicting categories for the user to choose', async () => {
    const { logbook, first, second } = await createAdjacentTrips({ category: 'business' }, { category: 'private' });

    expect(mergeTrips(logbook, first.id, second.id).category).toBe('unclassified');
  });

  test('logs the merge and the address of the stop', async () => {
    const { logbook, first, second } = await createAdjacentTrips(
      { endAddress: 'Petrol station' },
      { startAddress: '' },
    );

    expect(listChangeLogEntries(logbook, mergeTrips(logbook, first.id, second.id))).toMatchObject([
      { field: 'merge', oldValue: '10.0 + 10.0', newValue: '20.0' },
      { field: 'endAddress', oldValue: 'Petrol station' },
    ]);
  });

  test('refuses while typed text cannot be committed', async () => {
    const { logbook, first, second } = await createAdjacentTrips();
    writeDraft(logbook, second.id, { partnerName: 'Nordl' });

    expect(listMergeOptions(logbook, first.id)).toMatchObject([{ blocker: 'unsavedDraft' }]);
    expect(() => mergeTrips(logbook, first.id, second.id)).toThrow(expect.objectContaining({ code: 'unsavedDraft' }));
  });

  test('refuses trips with another trip between them', async () => {
    const { logbook, first, second } = await createAdjacentTrips();
    const third = addTrip(logbook, { startAt: second.endAt });

    expect(() => mergeTrips(logbook, first.id, third.id)).toThrow('notAdjacent');
  });

  test('refuses trips of different vehicles', async () => {
    const { logbook, second } = await createAdjacentTrips();
    const third = addTrip(logbook, { startAt: second.endAt, vehicleId: addVehicle(logbook).id });

    expect(() => mergeTrips(logbook, second.id, third.id)).toThrow('notAdjacent');
  });

  test.each([
    ['notDraft', {}, { status: 'reviewed', category: 'private' }],
    ['overlap', {}, { startAt: START_AT + millisecondsInMinute }],
    ['mixedOrigin', { origin: 'manual' }, {}],
    ['odometerMismatch', { odoStart: 100, odoEnd: 110 }, { odoStart: 115, odoEnd: 125 }],
    ['odometerMismatch', { odoStart: 100, odoEnd: 110 }, { odoStart: 110 }],
    ['tooLong', { notes: 'x'.repeat(4000) }, { notes: 'Toll' }],
  ])('names the blocker %s', async (blocker, firstFields, secondFields) => {
    const { logbook, first } = await createAdjacentTrips(firstFields, secondFields);

    expect(listMergeOptions(logbook, first.id)).toMatchObject([{ direction: 'next', blocker }]);
  });
});
