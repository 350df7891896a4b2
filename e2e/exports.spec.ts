import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { savePlainRecord } from '../src/logbook/records/records';
import { addFinalisedTrip, parseCsv, parseDatev } from '../test/exportFixtures';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

function selectFormat(page: Page, title: string): Promise<void> {
  return page.getByRole('radio', { name: title }).click();
}

/** Presses the button and returns the file that the preview downloads in place of the share sheet. */
async function shareFile(page: Page, buttonName = 'Create and share') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance check 9: the month’s DATEV file has 2 bookings with the SKR04 accounts', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    [10, 20].forEach((gpsKm) => addFinalisedTrip(logbook, { gpsKm }));
    addFinalisedTrip(logbook, { status: 'reviewed' });
  });
  await app.openTab('Exports');
  await selectFormat(page, 'DATEV');
  await expect(page.getByTestId('export-summary')).toHaveText(/2 bookings · 30\.0\skm€9\.00/);
  await expect(app.getText('1 business trip isn’t finalised and is left out.')).toBeVisible();
  await app.checkScreen('exports-datev');

  const { bookings } = parseDatev((await shareFile(page)).bytes);

  const accounts = { Konto: '6590', 'Gegenkonto (ohne BU-Schlüssel)': '2180' };
  expect(bookings).toMatchObject([accounts, accounts]);
  await expect(app.getText(/2 trips were already in a DATEV export/)).toBeVisible();
  await page.getByRole('button', { name: 'Create and share' }).scrollIntoViewIfNeeded();
  await app.checkScreen('exports-datev-repeated');
});

test('acceptance check 10: an empty contra account blocks DATEV, and the message names it', async ({ app, page }) => {
  await app.openWithRecords(({ logbook, company }) => {
    savePlainRecord(logbook, 'companies', { ...company, contraAccount: '', clientNo: '' });
    addFinalisedTrip(logbook);
  });
  await app.openTab('Exports');

  await selectFormat(page, 'DATEV');

  await expect(page.getByRole('alert')).toContainText(/Contra account is missing\.\sClient number is missing\./);
  await expect(page.getByRole('button', { name: 'Create and share' })).toBeDisabled();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await app.checkScreen('exports-datev-blocked');
  await app.pressButton('Edit company');
  await expect(page.getByRole('textbox', { name: 'Contra account' })).toBeVisible();
});

test('a DATEV export across New Year offers one file per year', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    addFinalisedTrip(logbook, { startTime: '2026-12-30T09:00+01:00' });
    addFinalisedTrip(logbook);
  });
  await app.openTab('Exports');
  await selectFormat(page, 'DATEV');
  await app.pressButton(/^Period/);
  await app.checkScreen('exports-period');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await app.pressButton(/^From,/);
  await page.getByTestId('date-time-input').fill('2026-12-01');
  await page.getByRole('button', { name: 'Done' }).last().click();
  await app.pressButton('Done');

  await app.pressButton('Create and share');
  const firstFile = await shareFile(page, 'Share file 1 of 2');
  await app.checkScreen('exports-datev-files');
  const secondFile = await shareFile(page, 'Share file 2 of 2');

  expect([firstFile.name, secondFile.name]).toEqual([
    'EXTF_Buchungsstapel_55003_20261201_20261231.csv',
    'EXTF_Buchungsstapel_55003_20270101_20270131.csv',
  ]);
});

test('a CSV contains drafts only once "Finalised only" is off', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  await app.openTab('Exports');
  await selectFormat(page, 'CSV');
  await expect(app.getText('Nothing to export')).toBeVisible();
  await app.checkScreen('exports-empty');
  await app.pressButton(/^Excel language/);
  await app.checkScreen('exports-language');
  await page.getByRole('radio', { name: 'German' }).click();

  await page.getByRole('switch', { name: 'Finalised only' }).click();
  const { bytes } = await shareFile(page);

  expect(parseCsv(bytes.toString())).toMatchObject([{ Status: 'Entwurf', 'Strecke (km)': '10,0' }]);
});

test('a failed export says so, and can be repeated', async ({ app, page }) => {
  const setStorageFull = (isFull: boolean) =>
    page.evaluate((value) => {
      window.wegbuch.services.files.isStorageFull = value;
    }, isFull);
  await app.openWithRecords(({ logbook, company }) => {
    savePlainRecord(logbook, 'companies', { ...company, postalAddress: '' });
    addFinalisedTrip(logbook);
  });
  await app.openTab('Exports');
  await selectFormat(page, 'Receipt PDF');
  await app.checkScreen('exports-receipt');
  await selectFormat(page, 'PDF logbook');
  await app.checkScreen('exports-logbook');
  await setStorageFull(true);

  await app.pressButton('Create and share');

  await expect(app.getText(/The file could not be created/)).toBeVisible();
  await app.checkScreen('exports-failed');
  await setStorageFull(false);
  const [documentPage] = await Promise.all([page.waitForEvent('popup'), app.pressButton('Create and share')]);
  await expect(documentPage).toHaveTitle('Mileage logbook 01/01/2027 – 31/01/2027');
});
