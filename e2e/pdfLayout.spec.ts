import { expect, test } from '@playwright/test';
import range from 'lodash/range';
import path from 'node:path';
import { createLargeLogbook } from '../dev/bench/largeLogbook';
import { LIMITS } from '../src/domain/limits';
import { savePlainRecord } from '../src/logbook/records/records';
import { appendTripNote, editTrip, finaliseTrip } from '../src/logbook/trips/tripCommands';
import { addFinalisedTrip, exportText, getPageTexts } from '../test/exportFixtures';
import { addVehicle, createTestDevice } from '../test/fixtures';

const PROSE = 'Abstimmung der Entwürfe für den Messestand mit Geschäftsführung & Vertrieb („Variante B“), ';
const WIDE_TEXTS = ['W', 'MOQ@%', 'ЖШЩЮ', '0123456789', '🚗会議 ', 'fit.il '];

function fillText(pattern: string, maxLength: number = LIMITS.shortTextLength): string {
  return pattern.repeat(maxLength).slice(0, maxLength).toWellFormed();
}

/** Fills every field to its limit, and adds each kind of row. */
async function createDeviceWithLongTexts() {
  const device = await createTestDevice();
  const { logbook, company } = device;
  const postalAddress = fillText(`${PROSE}\n`, LIMITS.postalAddressLength);
  savePlainRecord(logbook, 'companies', { ...company, name: fillText(PROSE), postalAddress, commuteDistanceKm: 18.6 });
  const asset = addVehicle(logbook, { name: fillText(PROSE), plate: 'WAF-MW 8888E', businessAssetSince: '2027-01-07' });
  const getStartTime = (day: number) => `2027-01-0${day}T23:50+01:00`;

  addFinalisedTrip(logbook, { startTime: getStartTime(1), odoStart: 48_809, odoEnd: 48_819, origin: 'manual' });
  addFinalisedTrip(logbook, { startTime: getStartTime(2), category: 'private', odoStart: 48_860, odoEnd: 48_870 });
  range(3).forEach(() => addFinalisedTrip(logbook, { startTime: getStartTime(3), status: 'reviewed' }));
  addFinalisedTrip(logbook, { startTime: getStartTime(4), category: 'commute', finalisedVehiclePlate: 'MS-X 1' });
  const changedTrip = addFinalisedTrip(logbook, { startTime: getStartTime(5), status: 'reviewed' });
  range(30).forEach((index) => editTrip(logbook, changedTrip.id, { purpose: `${PROSE}Fassung ${index + 1}` }));
  finaliseTrip(logbook, changedTrip.id);
  appendTripNote(logbook, changedTrip.id, fillText(PROSE, LIMITS.notesLength));
  for (const text of [PROSE, ...WIDE_TEXTS].map((pattern) => fillText(pattern))) {
    const texts = { purpose: text, partnerName: text, startAddress: text, endAddress: text, notes: text };
    addFinalisedTrip(logbook, { startTime: getStartTime(6), vehicleId: asset.id, gpsKm: 9999.9, ...texts });
  }
  addFinalisedTrip(logbook, { startTime: getStartTime(8), vehicleId: asset.id });
  return device;
}

/** Runs in the page. Lists each line that is wider than its cell or reaches the footer. */
function listOverflowingLines(): string[] {
  return [...document.querySelectorAll('section > .row p')].flatMap((line) => {
    const footerTop = line.closest('section')?.querySelector('footer')?.getBoundingClientRect().top ?? 0;
    const overflows = line.scrollWidth > line.clientWidth + 1 || line.getBoundingClientRect().bottom > footerTop;
    return overflows ? [line.textContent] : [];
  });
}

for (const format of ['logbook', 'receipt'] as const) {
  test(`the ${format} PDF fits the longest texts into its cells and pages`, async ({ page }) => {
    const html = await exportText(await createDeviceWithLongTexts(), { format });
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
    await page.setContent(html);

    const pdf = await page.pdf({
      preferCSSPageSize: true,
      path: outputDirectory && path.join(outputDirectory, `${format}-long-text.pdf`),
    });

    expect(await page.evaluate(listOverflowingLines)).toEqual([]);
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(getPageTexts(html).length);
  });
}

test('the receipt PDF for a year of 2,000 trips is under 4 MB', async ({ page }) => {
  const year = { from: '2026-01-01', to: '2026-12-31' };
  await page.setContent(await exportText(await createLargeLogbook(2000), { format: 'receipt', range: year }));

  const pdf = await page.pdf({ preferCSSPageSize: true });

  expect(pdf.byteLength).toBeLessThan(4_000_000);
});
