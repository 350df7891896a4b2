import { addFinalisedTrip, exportText, parseCsv, runExport } from '../../test/exportFixtures';
import { createTestDevice } from '../../test/fixtures';
import { findPlainRecord, savePlainRecord } from '../logbook/records/records';
import { appendTripNote, finaliseTrip } from '../logbook/trips/tripCommands';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function exportRows(overrides = {}) {
  return parseCsv(await exportText(device, { format: 'csv', ...overrides }));
}

test('writes UTF-8 with a byte order mark and CRLF', async () => {
  addFinalisedTrip(device.logbook);

  const [{ bytes, file }] = await runExport(device, { format: 'csv' });

  expect(file.name).toBe('Fahrten_Brandt-Design_2027-01-01_2027-01-31.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toMatch(/^[^\n]+Geschäftspartner[^\n]+\r\n[^\n]+Müller[^\n]+\r\n$/);
});

test('writes German dates and decimal commas without grouping', async () => {
  addFinalisedTrip(device.logbook, { gpsKm: 1234.5 });

  expect(await exportRows()).toMatchObject([
    { Datum: '08.01.2027', Abfahrt: '09:00', 'Strecke (km)': '1234,5', 'Betrag (EUR)': '370,35' },
  ]);
});

test('writes commas, decimal points and ISO dates for an English spreadsheet', async () => {
  addFinalisedTrip(device.logbook, { gpsKm: 23.8 });

  const rows = parseCsv(await exportText(device, { format: 'csv', language: 'en' }), ',');

  expect(rows).toMatchObject([{ Date: '2027-01-08', 'Distance (km)': '23.8', 'Amount (EUR)': '7.14' }]);
});

test.each(['<b>Tom & Jerry</b>', 'Er sagte "ja"; dann nein', 'Zeile 1\nZeile 2'])(
  'keeps %j intact',
  async (purpose) => {
    addFinalisedTrip(device.logbook, { purpose });

    expect(await exportRows()).toMatchObject([{ Zweck: purpose }]);
  },
);

test.each(['=1+1', '+49 251', '-2+3', '@SUM(A1)', ' =1+1'])('keeps %j from becoming a formula', async (text) => {
  addFinalisedTrip(device.logbook, { purpose: text, notes: text, endAddress: text });

  expect(await exportRows()).toMatchObject([{ Zweck: `'${text}`, Notizen: `'${text}`, Ziel: `'${text}` }]);
});

test('gives a trip across the change to summer time its real duration', async () => {
  addFinalisedTrip(device.logbook, {
    startTime: '2027-03-28T01:50+01:00',
    endAt: Date.parse('2027-03-28T03:10+02:00'),
  });

  const rows = await exportRows({ range: { from: '2027-03-28', to: '2027-03-28' } });

  expect(rows).toMatchObject([{ Abfahrt: '01:50', Ankunft: '03:10', 'Dauer (min)': '20' }]);
});

test('prints the partner’s name as it was at finalising', async () => {
  const { logbook } = device;
  const trip = finaliseTrip(logbook, addFinalisedTrip(logbook, { status: 'reviewed' }).id);
  savePlainRecord(logbook, 'partners', { ...findPlainRecord(logbook, 'partners', trip.partnerId), name: 'Meier AG' });

  expect(await exportRows()).toMatchObject([{ Geschäftspartner: 'Müller GmbH' }]);
});

test('lists trips oldest first', async () => {
  ['08T15', '04T09', '08T07'].forEach((time) =>
    addFinalisedTrip(device.logbook, { startTime: `2027-01-${time}:00+01:00` }),
  );

  expect((await exportRows()).map((row) => row.Abfahrt)).toEqual(['09:00', '07:00', '15:00']);
});

test('includes appended notes', async () => {
  appendTripNote(device.logbook, addFinalisedTrip(device.logbook, { notes: 'Stau' }).id, 'Parkgebühr');

  expect(await exportRows()).toMatchObject([{ Notizen: 'Stau\nParkgebühr' }]);
});

test.each(['manual', 'derived'])('marks a trip of origin %s without a route as added by hand', async (origin) => {
  addFinalisedTrip(device.logbook, { origin, simplifiedRoute: '' });

  expect(await exportRows()).toMatchObject([{ Erfassung: 'Manuell erfasst', 'GPS-Strecke (km)': '' }]);
});

test('prints coordinates for a missing address', async () => {
  addFinalisedTrip(device.logbook, { endAddress: '' });

  expect(await exportRows()).toMatchObject([{ Ziel: '51.95160, 7.64120' }]);
});
