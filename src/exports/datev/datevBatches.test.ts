import { createHash } from 'node:crypto';
import { addFinalisedTrip, decodeWindows1252, parseDatev, runExport } from '../../../test/exportFixtures';
import { createTestDevice } from '../../../test/fixtures';
import { getTripDocumentNumber } from '../../domain/documentNumbers';
import { savePlainRecord } from '../../logbook/records/records';

let device;

beforeEach(async () => {
  device = await createTestDevice({ startTime: Date.parse('2026-04-01T09:30+02:00') });
});

function updateCompany(fields) {
  savePlainRecord(device.logbook, 'companies', { ...device.company, ...fields });
}

async function exportBatches(overrides = {}) {
  const files = await runExport(device, { format: 'datev', ...overrides });
  return files.map(({ bytes }) => parseDatev(bytes));
}

async function exportBookingText(purpose, partnerName = 'Müller GmbH') {
  addFinalisedTrip(device.logbook, { purpose, partnerName });
  const [{ bookings }] = await exportBatches();
  return bookings[0].Buchungstext;
}

test('writes header and booking of format version 13, field by field', async () => {
  const trip = addFinalisedTrip(device.logbook, { startTime: '2026-03-02T09:00+01:00' });

  const [{ file, bytes }] = await runExport(device, {
    format: 'datev',
    range: { from: '2026-03-01', to: '2026-03-31' },
  });

  expect(file.name).toBe('EXTF_Buchungsstapel_55003_20260301_20260331.csv');
  expect(decodeWindows1252(bytes).split('\r\n')).toEqual([
    '"EXTF";700;21;"Buchungsstapel";13;20260401093000000;;"RE";"";"";29098;55003;20260101;4;20260301;20260331;"Fahrtkosten 03/2026";"";1;0;0;"EUR";;"";;;"04";;;"";""',
    expect.stringMatching(/^Umsatz/),
    `3,00;"S";"";;;"";6590;2180;"";0203;"${getTripDocumentNumber(trip.id)}";"";;"Beratung – Müller GmbH";;"";;;;"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";;"";;"";;;;;;"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";"";;;;"";;;;"";"";;"";;;;"";"";;"";;"";;"";"";;"";;0;;;;"";;"";"";;"";;`,
    '',
  ]);
});

test('writes the 125 column headings of DATEV’s sample file', async () => {
  addFinalisedTrip(device.logbook);

  const [{ bytes }] = await runExport(device, { format: 'datev' });
  const headingLine = decodeWindows1252(bytes).split('\r\n')[1];

  expect(headingLine.split(';')).toHaveLength(125);
  expect(createHash('sha256').update(headingLine).digest('hex')).toBe(
    '098f89c80237a74bfa03dd3e1f4bb5cf2ecc8157fb4ee373626bdd70a0966cf7',
  );
});

test('encodes Windows-1252, not Latin-1 or UTF-8', async () => {
  addFinalisedTrip(device.logbook, { purpose: '5 €', partnerName: 'Öl' });

  const [{ bytes }] = await runExport(device, { format: 'datev' });

  expect(bytes.includes(Buffer.from([0x35, 0x20, 0x80, 0x20, 0x96, 0x20, 0xd6, 0x6c]))).toBe(true);
});

test('takes chart and account length from the company', async () => {
  updateCompany({ chart: 'SKR03', expenseAccount: '45900', contraAccount: '18900' });
  addFinalisedTrip(device.logbook);

  const [{ header, bookings }] = await exportBatches();

  expect([header[13], header[26]]).toEqual(['5', '03']);
  expect(bookings).toMatchObject([{ Konto: '45900', 'Gegenkonto (ohne BU-Schlüssel)': '18900' }]);
});

test('splits at each fiscal year and each calendar year', async () => {
  updateCompany({ fiscalYearStart: '2019-07-01' });
  for (const startTime of ['2026-06-30T23:50+02:00', '2026-07-01T00:10+02:00', '2027-01-01T00:10+01:00']) {
    addFinalisedTrip(device.logbook, { startTime });
  }

  const batches = await exportBatches({ range: { from: '2026-06-01', to: '2027-02-28' } });

  expect(batches.map(({ header, bookings }) => [header[12], header[14], header[15], bookings[0].Belegdatum])).toEqual([
    ['20250701', '20260601', '20260630', '3006'],
    ['20260701', '20260701', '20261231', '0107'],
    ['20260701', '20270101', '20270228', '0101'],
  ]);
});

test('starts a fiscal year of 29 February on the 28th in other years', async () => {
  updateCompany({ fiscalYearStart: '2024-02-29' });
  addFinalisedTrip(device.logbook);

  const [{ header }] = await exportBatches();

  expect(header[12]).toBe('20260228');
});

test('writes no file for a year without bookings', async () => {
  addFinalisedTrip(device.logbook);

  expect(await exportBatches({ range: { from: '2025-01-01', to: '2027-12-31' } })).toHaveLength(1);
});

test('refuses a company with an empty contra account', async () => {
  updateCompany({ contraAccount: '' });
  addFinalisedTrip(device.logbook);

  await expect(exportBatches()).rejects.toThrow('contraAccount: missing');
});

test('shortens a long purpose with umlauts, emoji, quotes and semicolons, and keeps the partner', async () => {
  const purpose = 'Prüfung 🚗 "Größe"; Übergabe '.padEnd(80, 'x');

  expect(await exportBookingText(purpose)).toBe(`${'Prüfung ? "Größe"; Übergabe '.padEnd(46, 'x')} – Müller GmbH`);
});

test('keeps the start of the purpose beside a long partner name', async () => {
  expect(await exportBookingText('Jahresabschluss', 'P'.repeat(200))).toBe(`Jahresabsc – ${'P'.repeat(47)}`);
});

test.each([
  ['Zeile 1\r\nZeile\t2', 'Zeile 1 Zeile 2'],
  ['=SUM(A1)', 'SUM(A1)'],
  [', -@+Termin', 'Termin'],
  ['＝1+1', '1+1'],
  ['<b>Termin</b>', '<b>Termin</b>'],
  ['Łódź, Brașov, İzmir', 'Lódz, Brasov, Izmir'],
  ['Pru\u0308fung', 'Prüfung'],
])('writes the purpose %j as %j', async (purpose, expectedText) => {
  expect(await exportBookingText(purpose)).toBe(`${expectedText} – Müller GmbH`);
});
