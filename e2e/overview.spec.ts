import { addFinalisedTrip } from '../test/exportFixtures';
import { addCompany, addTrip, addVehicle } from '../test/fixtures';
import type { Logbook } from '../src/logbook/logbook';
import { expect, test } from './fixtures';

const LONG_NAME = 'Arbeitsgemeinschaft für Landschaftsarchitektur und Stadtentwicklung Münsterland GmbH & Co. KG';

function addMixedTrips(logbook: Logbook): void {
  const companyId = addCompany(logbook, { name: LONG_NAME, chart: 'SKR03' }).id;
  const vehicleId = addVehicle(logbook, {
    name: 'Renault Kangoo',
    plate: 'WAF-LB 77',
    businessAssetSince: '2027-01-01',
  }).id;
  for (const day of ['02', '09', '10', '15', '16', '22', '29']) {
    const startTime = `2026-12-${day}T09:00+01:00`;
    addFinalisedTrip(logbook, { startTime, gpsKm: 40 + Number(day) / 2, partnerName: `Kunde ${day} GmbH` });
    addFinalisedTrip(logbook, { startTime, category: Number(day) % 2 ? 'commute' : 'private', gpsKm: 18.6 });
  }
  addFinalisedTrip(logbook, { startTime: '2026-12-18T09:00+01:00', companyId, gpsKm: 120, partnerName: LONG_NAME });
  addFinalisedTrip(logbook, { vehicleId });
  addTrip(logbook, { gpsKm: 23.8 });
}

test('acceptance check 8: business trips of 10 km and 20 km show 30 km and €9.00', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => [10, 20].forEach((gpsKm) => addFinalisedTrip(logbook, { gpsKm })));

  await app.openTab('Overview');

  await expect(page.getByTestId('overview-summary')).toContainText(/€9\.00.*Not a guaranteed refund.*30\skm/);
  await expect(page.getByTestId('overview-business')).toContainText('30 km');
  await app.pressButton('Previous month');
  await expect(app.getText('No trips in this period')).toBeVisible();
  await app.checkScreen('overview-empty');
});

test('period and company select what Overview counts', async ({ app, page }) => {
  const summary = page.getByTestId('overview-summary');
  await app.openWithRecords(({ logbook }) => addMixedTrips(logbook));
  await app.openTab('Overview');
  await expect(app.getText(/23\.8\skm is still unclassified/)).toBeVisible();
  await expect(app.getText(/Renault Kangoo has been a business asset/)).toBeVisible();
  await app.checkScreen('overview-notices');

  await app.pressButton('Previous month');
  await expect(summary).toContainText(/December 2026.*Trips15$/);
  await app.checkScreen('overview-month');

  await page.getByRole('radio', { name: 'Year' }).click();
  await app.pressButton('All companies');
  await app.checkScreen('overview-company-sheet');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await expect(summary).toContainText(/2026.*€36\.00/);
  await app.checkScreen('overview-year');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await app.pressButton(/^To,/);
  await page.getByTestId('date-time-input').fill('2026-12-17');
  await app.pressButton('Done');
  await expect(summary).toContainText(/1 Jan 2026 – 17 Dec 2026.*€0\.00/);
  await app.checkScreen('overview-custom');
});

test('confirming the commute distance shows the statutory allowance', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addMixedTrips(logbook));
  await app.openTab('Overview');
  await app.pressButton('Previous month');
  await page.getByRole('button', { name: 'Change distance' }).scrollIntoViewIfNeeded();
  await app.checkScreen('overview-commute-proposal');

  await app.pressButton(/Confirm 18\.6\skm/);

  await expect(app.getText('€10.26')).toBeVisible();
  await expect(app.getText(/Above 50% over a year/)).toBeVisible();
  await app.checkScreen('overview-commute-allowance');
  await app.pressButton('Show more partners');
  await expect(app.getText('Kunde 02 GmbH')).toBeVisible();
  await app.checkScreen('overview-partners');
});
