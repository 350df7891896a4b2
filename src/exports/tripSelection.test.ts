import { addFinalisedTrip, buildExportOptions, runExport } from '../../test/exportFixtures';
import { addCompany, addTrip, addVehicle, createTestDevice } from '../../test/fixtures';
import { shareCreatedFile } from './createExportFiles';
import { EXPORT_FORMATS } from './exportOptions';
import { getExportSummary } from './tripSelection';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function getSummary(overrides) {
  return getExportSummary(device.logbook, buildExportOptions(device, overrides));
}

test('gives the reason for each trip that DATEV leaves out', () => {
  const { logbook } = device;
  addFinalisedTrip(logbook);
  addTrip(logbook);
  addFinalisedTrip(logbook, { status: 'reviewed' });
  addFinalisedTrip(logbook, { category: 'commute' });
  addFinalisedTrip(logbook, { gpsKm: 0 });
  addFinalisedTrip(logbook, { companyId: addCompany(logbook).id });
  addFinalisedTrip(logbook, { vehicleId: addVehicle(logbook, { businessAssetSince: '2027-01-01' }).id });

  expect(getSummary({ format: 'datev' })).toEqual({
    included: { tripCount: 1, kmTenths: 100, amountCents: 300 },
    excludedCounts: {
      unclassified: 1,
      notFinalised: 1,
      notBusiness: 1,
      zeroAmount: 1,
      otherCompany: 1,
      businessAsset: 1,
    },
    repeatedTripCount: 0,
  });
});

test.each([
  ['logbook', 1],
  ['csv', 1],
  ['receipt', 1],
  ['datev', 0],
])('without "finalised only", %s includes %d reviewed trips', (format, expectedCount) => {
  addFinalisedTrip(device.logbook, { status: 'reviewed' });

  expect(getSummary({ format, finalisedOnly: false }).included.tripCount).toBe(expectedCount);
});

test.each(EXPORT_FORMATS)('writes no %s file for an empty period', async (format) => {
  await runExport(device, { format });

  expect(device.services.files.storedFiles.size).toBe(0);
});

test('does not count a DATEV file as exported before it is shared', async () => {
  addFinalisedTrip(device.logbook);

  await runExport(device, { format: 'datev' });

  expect(getSummary({ format: 'datev' }).repeatedTripCount).toBe(0);
});

describe('after a DATEV file with one of two trips was shared', () => {
  beforeEach(async () => {
    addFinalisedTrip(device.logbook);
    const [createdFile] = await runExport(device, { format: 'datev' });
    await shareCreatedFile(device, createdFile);
    addFinalisedTrip(device.logbook, { gpsKm: 20 });
  });

  test('counts the repeated trip', () => {
    expect(getSummary({ format: 'datev' })).toMatchObject({ included: { tripCount: 2 }, repeatedTripCount: 1 });
  });

  test('can leave the repeated trip out', () => {
    const summary = getSummary({ format: 'datev', skipsExportedTrips: true });

    expect(summary).toMatchObject({ included: { kmTenths: 200 }, excludedCounts: { alreadyExported: 1 } });
  });
});
