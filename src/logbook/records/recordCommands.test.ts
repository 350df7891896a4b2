import { addCompany, addVehicle, createTestDevice } from '../../../test/fixtures';
import { listOdometerReadings } from './odometer';
import { findTripDefaults } from '../preferences';
import { archiveRecord, completeSetup, createVehicle, restoreRecord, updateVehicle } from './recordCommands';
import { findPlainRecord, listPlainRecords, savePlainRecord } from './records';

const VEHICLE_FIELDS = { name: 'Fiat 500', plate: 'MS-F 500', odometerKm: 1200, businessAssetSince: null };

test('Setup gives the company the usual accounts of its chart', async () => {
  const { logbook } = await createTestDevice();

  completeSetup(logbook, { name: 'Fiat 500', plate: 'MS-F 500', odometerKm: 0, companyName: 'Weber', chart: 'SKR03' });

  expect(listPlainRecords(logbook, 'companies').at(-1)).toMatchObject({
    name: 'Weber',
    expenseAccount: '4590',
    contraAccount: '1890',
    fiscalYearStart: '2027-01-01',
  });
});

test('a new vehicle starts with an odometer reading', async () => {
  const { logbook } = await createTestDevice();

  const { id } = createVehicle(logbook, VEHICLE_FIELDS);

  expect(listOdometerReadings(logbook, id)).toMatchObject([{ odometerKm: 1200 }]);
});

test('a changed odometer value adds a reading', async () => {
  const { logbook } = await createTestDevice();
  const { id } = createVehicle(logbook, VEHICLE_FIELDS);

  updateVehicle(logbook, id, { odometerKm: 1500 });

  expect(listOdometerReadings(logbook, id)).toMatchObject([{ odometerKm: 1200 }, { odometerKm: 1500 }]);
});

test('renaming a vehicle adds no reading', async () => {
  const { logbook } = await createTestDevice();
  const { id } = createVehicle(logbook, VEHICLE_FIELDS);

  updateVehicle(logbook, id, { name: 'Fiat' });

  expect(listOdometerReadings(logbook, id)).toHaveLength(1);
});

test('an update keeps a field that changed while the form was open', async () => {
  const { logbook, vehicle } = await createTestDevice();
  savePlainRecord(logbook, 'vehicles', { ...vehicle, plate: 'B-X 1' });

  updateVehicle(logbook, vehicle.id, { name: 'Golf' });

  expect(findPlainRecord(logbook, 'vehicles', vehicle.id)).toMatchObject({ name: 'Golf', plate: 'B-X 1' });
});

test('the last active vehicle cannot be archived', async () => {
  const { logbook, vehicle } = await createTestDevice();
  addVehicle(logbook, { archived: true });

  expect(() => archiveRecord(logbook, 'vehicles', vehicle.id)).toThrow('last active');
});

test('the last active company cannot be archived', async () => {
  const { logbook, company } = await createTestDevice();

  expect(() => archiveRecord(logbook, 'companies', company.id)).toThrow('last active');
});

test('new trips use another company once the default is archived', async () => {
  const { logbook, company } = await createTestDevice();
  const secondCompany = addCompany(logbook);

  archiveRecord(logbook, 'companies', company.id);

  expect(findTripDefaults(logbook)?.companyId).toBe(secondCompany.id);
});

test('a restored vehicle is active again', async () => {
  const { logbook } = await createTestDevice();
  const { id } = addVehicle(logbook, { archived: true });

  restoreRecord(logbook, 'vehicles', id);

  expect(findPlainRecord(logbook, 'vehicles', id)?.archived).toBe(false);
});
