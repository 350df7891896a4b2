import { createPartner } from '../src/logbook/records/recordCommands';
import { listPlainRecords } from '../src/logbook/records/records';
import { addCompany, addTrip, addVehicle } from '../test/fixtures';
import { expect, test } from './fixtures';

const LONG_NAME = 'Ingenieurgemeinschaft für Tragwerksplanung Brinkmann, Öztürk & Partner mbB';

test('Setup explains invalid input and then leads to Trips', async ({ app, page }) => {
  await app.open();
  await app.signIn();
  await expect(app.getText('Set up your logbook')).toBeVisible();
  await app.checkScreen('setup');

  await page.getByLabel('Vehicle name').fill('VW Golf');
  await page.getByLabel('Odometer').fill('48809,5');
  await app.pressButton('Finish setup');
  await expect(page.getByLabel('Number plate')).toBeFocused();
  await expect(app.getText('Enter a whole number.')).toBeVisible();
  await app.checkScreen('setup-errors');

  await page.getByLabel('Number plate').fill('ms-lb 204');
  await page.getByLabel('Odometer').fill('48 809');
  await page.getByLabel('Company name').fill('Brandt Design');
  await app.pressButton('Finish setup');
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeVisible();
});

test('a new vehicle is listed and reaches the other device', async ({ app, page }) => {
  const { logbook, workspace } = await app.openWithRecords((device) =>
    addVehicle(device.logbook, { name: 'Opel Corsa', archived: true }),
  );
  await app.openTab('Settings');
  await app.pressButton(/^Vehicles/);
  await app.pressButton('Add vehicle');
  await page.getByLabel('Vehicle name').fill('Mercedes-Benz Sprinter 317 CDI Kastenwagen');
  await page.getByLabel('Number plate').fill('waf-b 77');
  await page.getByRole('textbox', { name: 'Odometer' }).fill('112.400');
  await app.pressButton(/^Business asset since/);
  await page.getByTestId('date-time-input').fill('2026-07-01');
  await app.pressButton('Done');
  await app.checkScreen('vehicle-form');
  await app.pressButton('Back');
  await app.checkScreen('discard-changes');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await expect(app.getText('WAF-B 77')).toBeVisible();
  await app.checkScreen('vehicles');

  await expect(async () => {
    await workspace.syncEngine.syncNow();
    const expected = { plate: 'WAF-B 77', odometerKm: 112_400, businessAssetSince: '2026-07-01' };
    expect(listPlainRecords(logbook, 'vehicles')).toContainEqual(expect.objectContaining(expected));
  }).toPass();
});

test('a company shows DATEV errors beside their fields', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    addTrip(logbook, { category: 'commute', gpsKm: 18.6 });
    addCompany(logbook, { name: LONG_NAME, clientNo: '' });
  });
  await app.openTab('Settings');
  await app.pressButton(/^Companies/);
  await app.checkScreen('companies');
  await app.pressButton(/^Brandt Design/);
  await app.checkScreen('company-form');

  await page.getByLabel('Contra account').fill('');
  await page.getByLabel('Consultant number').fill('12');
  await app.pressButton('Save');
  await expect(app.getText('A consultant number has 4 to 7 digits')).toBeVisible();
  await app.checkScreen('company-form-errors');
});

test('business partners can be searched and archived, and have unique names', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    createPartner(logbook, { name: 'Kranich Design GmbH', defaultPurpose: 'Kickoff workshop' });
    createPartner(logbook, { name: 'Müller & Söhne', defaultPurpose: null });
    createPartner(logbook, { name: LONG_NAME, defaultPurpose: 'Site meeting' });
  });
  await app.openTab('Settings');
  await app.pressButton(/^Business partners/);
  await app.pressButton(/^Müller/);
  await page.getByRole('textbox', { name: 'Name' }).fill('kranich design gmbh');
  await app.pressButton('Save');
  await expect(app.getText('You already have a business partner with this name.')).toBeVisible();
  await app.checkScreen('partner-form');

  await app.pressButton(/^Archive/);
  await app.pressButton('Discard');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await app.checkScreen('partners');
  await page.getByRole('searchbox').fill('nobody');
  await expect(app.getText('No partner found')).toBeVisible();
  await app.checkScreen('partners-no-match');
});

test('a frequent destination can be saved as a location and deleted', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  await app.openTab('Settings');
  await app.pressButton(/^Saved locations/);
  await app.checkScreen('saved-locations-empty');
  await app.pressButton('Add location');
  await app.checkScreen('saved-location-destinations');
  await app.pressButton(/^Hafenweg 22/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio');
  await app.pressButton(/^Type/);
  await app.checkScreen('saved-location-type');
  await page.getByRole('radio', { name: 'Office' }).click();
  await app.pressButton('Save');
  await app.checkScreen('saved-locations');

  await app.pressButton(/^Studio/);
  await app.checkScreen('saved-location-form');
  await app.pressButton('Delete location');
  await app.pressButton(/^Delete$/);
  await expect(app.getText('No saved locations yet')).toBeVisible();
});
