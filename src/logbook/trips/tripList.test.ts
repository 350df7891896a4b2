import { addCompany, addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import { buildRoute, CLIENT, HOME, SECOND_CLIENT, SUPERMARKET } from '../../../test/routeFixtures';
import type { Logbook } from '../logbook';
import { findOrCreatePartner } from '../records/partners';
import { savePlainRecord } from '../records/records';
import type { TripFilter } from './tripFilter';
import { findTripListEntry, listTripDays } from './tripList';

function listTripIds(logbook: Logbook, filter: TripFilter): string[] {
  return listTripDays(logbook, filter, 100).flatMap(({ tripIds }) => tripIds);
}

test('trips are grouped by local day, newest first, with the legal km of each day', async () => {
  const { logbook } = await createTestDevice();
  const afterMidnight = addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-11T00:30'), gpsKm: 0.1 });
  const morning = addTrip(logbook, { ...buildRoute(CLIENT, HOME, '01-11T09:00'), odoStart: 100, odoEnd: 112 });
  const lateEvening = addTrip(logbook, buildRoute(CLIENT, HOME, '01-10T23:50'));

  expect(listTripDays(logbook, {}, 10)).toEqual([
    { date: '2027-01-11', legalKmTenths: 121, tripIds: [morning.id, afterMidnight.id] },
    { date: '2027-01-10', legalKmTenths: 100, tripIds: [lateEvening.id] },
  ]);
});

test('only the requested number of days is loaded', async () => {
  const { logbook } = await createTestDevice();
  for (const day of ['02', '05', '09']) addTrip(logbook, buildRoute(HOME, CLIENT, `01-${day}T09:00`));

  expect(listTripDays(logbook, {}, 2).map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-05']);
});

test('a trip that is being recorded is not listed', async () => {
  const { logbook } = await createTestDevice();
  addTrip(logbook, { status: 'recording' });

  expect(listTripIds(logbook, {})).toEqual([]);
});

test('a list entry has no route', async () => {
  const { logbook } = await createTestDevice();
  const trip = addTrip(logbook, { simplifiedRoute: '_p~iF~ps|U' });

  expect(findTripListEntry(logbook, trip.id)?.trip).not.toHaveProperty('simplifiedRoute');
});

test.each(['statuses', 'category', 'vehicleId', 'companyId', 'from'] as const)('filters by %s', async (field) => {
  const { logbook } = await createTestDevice();
  addTrip(logbook, buildRoute(HOME, CLIENT, '01-09T09:00'));
  const fields = { category: 'private', vehicleId: addVehicle(logbook).id, companyId: addCompany(logbook).id } as const;
  const trip = addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-10T09:00'), ...fields, status: 'reviewed' });
  const filter: TripFilter = { ...fields, statuses: ['reviewed', 'finalised'], from: '2027-01-10' };

  expect(listTripIds(logbook, { [field]: filter[field] })).toEqual([trip.id]);
});

describe('search', () => {
  async function createTrips() {
    const { logbook } = await createTestDevice();
    const partnerId = findOrCreatePartner(logbook, 'Café Böhm').id;
    const location = { ...CLIENT, id: 'studio', name: 'Studio Süd', kind: 'client', radiusMeters: 150 } as const;
    savePlainRecord(logbook, 'savedLocations', { ...location, deleted: false });
    addTrip(logbook, buildRoute(SUPERMARKET, SECOND_CLIENT, '01-09T09:00'));
    const trip = addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-10T09:00'), purpose: 'Übergabe', partnerId });
    return { logbook, trip };
  }

  test.each([
    'MÜNSTER',
    'muenster',
    'munster',
    'Mu\u0308nster',
    'lindenstrasse',
    'übergabe',
    'cafe boehm',
    'studio süd',
    '  Böhm,  Hafenweg ',
  ])('"%s" finds the trip', async (searchText) => {
    const { logbook, trip } = await createTrips();

    expect(listTripIds(logbook, { searchText })).toEqual([trip.id]);
  });

  test.each([
    ['coordinates', { endAddress: '' }],
    ['address', { endLat: null, endLon: null }],
  ])('the name of a saved location finds a trip that has only its %s', async (_description, fields) => {
    const { logbook } = await createTrips();
    const trip = addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-11T09:00'), ...fields });

    expect(listTripIds(logbook, { searchText: 'Studio' })).toContain(trip.id);
  });

  test.each(['%', '_', "' OR 1 --", 'Münster Warendorf'])('"%s" finds nothing', async (searchText) => {
    const { logbook } = await createTrips();

    expect(listTripIds(logbook, { searchText })).toEqual([]);
  });
});
