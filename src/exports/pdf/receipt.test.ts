import { addFinalisedTrip, exportText, getPageTexts, parseDatev, runExport } from '../../../test/exportFixtures';
import { createTestDevice } from '../../../test/fixtures';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function exportFirstPage(overrides = {}) {
  return getPageTexts(await exportText(device, { format: 'receipt', ...overrides }))[0];
}

test.each([
  ['the issuer', 'Aussteller Brandt Design Lindenstraße 4 48291 Telgte'],
  ['number, date and period', /EB-[A-Z0-9]{9} 11\.01\.2027 01\.01\.2027 – 31\.01\.2027/],
  ['the total', 'Gesamtbetrag 1 betriebliche Fahrt · 10,0 km 3,00 €'],
  ['the VAT statement', 'enthält keine Umsatzsteuer'],
  ['a signature line', 'Ort, Datum Unterschrift'],
  ['the trip', '→ Hafenweg 22, 48155 Münster Beratung Müller GmbH MS-LB 204 10,0 0,30 3,00 €'],
])('shows %s on the first page', async (_, expectedText) => {
  addFinalisedTrip(device.logbook);

  expect(await exportFirstPage()).toMatch(expectedText);
});

test('prints the document number of the trip’s DATEV booking', async () => {
  addFinalisedTrip(device.logbook);
  const [{ bytes }] = await runExport(device, { format: 'datev' });

  expect(await exportFirstPage()).toContain(parseDatev(bytes).bookings[0]['Belegfeld 1']);
});

test('marks a manual trip that is not finalised', async () => {
  addFinalisedTrip(device.logbook, { origin: 'manual', status: 'reviewed' });

  expect(await exportFirstPage({ finalisedOnly: false })).toContain('Manuell erfasst Nicht abgeschlossen');
});
