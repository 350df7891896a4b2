import * as fc from 'fast-check';
import sum from 'lodash/sum';
import { addFinalisedTrip, exportText, getPageTexts, parseCsv, parseDatev, runExport } from '../../test/exportFixtures';
import { addCompany, addVehicle, createTestDevice } from '../../test/fixtures';
import { getOverview } from '../logbook/reports/overview';
import { saveRatePeriod } from '../logbook/records/rateCommands';

const RANGE = { from: '2026-11-01', to: '2027-01-31' };

const tripArbitrary = fc.record({
  startAt: fc.integer({ min: Date.parse('2026-10-25'), max: Date.parse('2027-02-05') }),
  category: fc.constantFrom('business', 'business', 'business', 'commute', 'private'),
  kmTenths: fc.integer({ min: 0, max: 20_000 }),
  odometerKm: fc.option(fc.integer({ min: 0, max: 900 }), { freq: 2 }),
  purposeSuffix: fc.string({ unit: 'grapheme', maxLength: 30 }),
  usesBusinessAsset: fc.boolean(),
  companyIndex: fc.constantFrom(0, 0, 0, 1),
});
const rateArbitrary = fc.integer({ min: 0, max: 99 });

function parseCents(germanAmount = '') {
  return Number(germanAmount.replace(/\D/g, ''));
}

async function createDeviceWithTrips(trips, rates) {
  const device = await createTestDevice();
  const { logbook } = device;
  const asset = addVehicle(logbook, { businessAssetSince: '2026-12-15' });
  const companies = [device.company, addCompany(logbook)];
  ['initial', '2027-01-01'].forEach((id, index) =>
    saveRatePeriod(logbook, { id, rateBusinessCentPerKm: rates[index], rateCommuteCentPerKm: 38, deleted: false }),
  );
  for (const { startAt, category, kmTenths, odometerKm, purposeSuffix, usesBusinessAsset, companyIndex } of trips) {
    addFinalisedTrip(logbook, {
      startTime: new Date(startAt).toISOString(),
      category,
      gpsKm: kmTenths / 10,
      purpose: `Termin ${purposeSuffix}`,
      companyId: companies[companyIndex].id,
      ...(usesBusinessAsset && { vehicleId: asset.id }),
      ...(odometerKm !== null && { odoStart: 50_000, odoEnd: 50_000 + odometerKm }),
    });
  }
  return device;
}

async function readBusinessCents(device) {
  const csvRows = parseCsv(await exportText(device, { format: 'csv', range: RANGE }));
  const datevFiles = await runExport(device, { format: 'datev', range: RANGE });
  const bookings = datevFiles.flatMap(({ bytes }) => parseDatev(bytes).bookings);
  const receiptText = getPageTexts(await exportText(device, { format: 'receipt', range: RANGE })).join('');
  const [cover = ''] = getPageTexts(await exportText(device, { format: 'logbook', range: RANGE }));
  return {
    csv: sum(csvRows.filter((row) => row.Kategorie === 'Geschäftlich').map((row) => parseCents(row['Betrag (EUR)']))),
    datev: sum(bookings.map((booking) => parseCents(booking['Umsatz (ohne Soll/Haben-Kz)']))),
    receiptTotal: parseCents(/Gesamtbetrag .*? km ([\d.,]+) €/.exec(receiptText)?.[1]),
    receiptRows: sum([...receiptText.matchAll(/ 0,\d\d ([\d.,]+) €/g)].map((match) => parseCents(match[1]))),
    logbook: parseCents(/Geschäftlich \d.*? ([\d.,]+ €|–) Arbeitsweg/.exec(cover)?.[1]),
  };
}

test('the business amount is equal to the cent in Overview and in all four exports', async () => {
  const tripsArbitrary = fc.array(tripArbitrary, { minLength: 1, maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(tripsArbitrary, fc.tuple(rateArbitrary, rateArbitrary), async (trips, rates) => {
    const device = await createDeviceWithTrips(trips, rates);
    const cents = getOverview(device.logbook, RANGE, device.company.id).categories.business.amountCents;

    const actual = await readBusinessCents(device);

    expect(actual).toEqual({ csv: cents, datev: cents, receiptTotal: cents, receiptRows: cents, logbook: cents });
  });

  await fc.assert(property, { seed: 6, numRuns: 40 });
});
