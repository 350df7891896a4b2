import { addCompany, addTrip, createTestDevice } from '../../../test/fixtures';
import { addOdometerReading } from './odometer';
import { archiveRecord, createPartner } from './recordCommands';
import { listPartnersByState, listVehiclesWithOdometer, proposeCompanyCommuteKm } from './recordQueries';

test('a vehicle’s odometer includes the trips since its last reading', async () => {
  const { logbook, vehicle } = await createTestDevice();
  addOdometerReading(logbook, vehicle.id, 50_000);
  addTrip(logbook, { startAt: logbook.clock.getTime() + 60_000, gpsKm: 12 });

  expect(listVehiclesWithOdometer(logbook)).toMatchObject([{ currentKm: 50_012 }]);
});

test.each(['MÜLLER', 'mueller', 'workshop'])(
  'the search "%s" finds a partner by name or purpose',
  async (searchText) => {
    const { logbook } = await createTestDevice();
    createPartner(logbook, { name: 'Müller GmbH', defaultPurpose: 'Workshop' });
    createPartner(logbook, { name: 'Kranich', defaultPurpose: null });

    expect(listPartnersByState(logbook, searchText).active).toMatchObject([{ name: 'Müller GmbH' }]);
  },
);

test('archived partners are listed apart', async () => {
  const { logbook } = await createTestDevice();
  archiveRecord(logbook, 'partners', createPartner(logbook, { name: 'Kranich', defaultPurpose: null }).id);

  expect(listPartnersByState(logbook, '')).toMatchObject({ active: [], archived: [{ name: 'Kranich' }] });
});

test('the proposed commute ignores a detour', async () => {
  const { logbook, company } = await createTestDevice();
  for (const gpsKm of [18.6, 41, 18.4]) addTrip(logbook, { category: 'commute', gpsKm });

  expect(proposeCompanyCommuteKm(logbook, company.id)).toBe(18.6);
});

test('no commute is proposed from other categories or companies', async () => {
  const { logbook, company } = await createTestDevice();
  addTrip(logbook, { category: 'private' });
  addTrip(logbook, { category: 'commute', companyId: addCompany(logbook).id });

  expect(proposeCompanyCommuteKm(logbook, company.id)).toBe(0);
});
