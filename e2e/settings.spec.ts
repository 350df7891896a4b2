import { readFile } from 'node:fs/promises';
import { findOrCreatePartner } from '../src/logbook/records/partners';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

test('the chosen language survives a restart', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  await app.openTab('Settings');
  await expect(app.getText('19 of 20 free trips left').last()).toBeVisible();
  await app.checkScreen('settings');
  await app.pressButton('Privacy');
  await app.checkScreen('privacy');
  await app.pressButton('Back');

  await app.pressButton('Language, System');
  await app.checkScreen('settings-language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await app.restart();

  await expect(page.getByRole('tab', { name: 'Fahrten' })).toBeVisible();
});

test('a rate change shows its effect on finalised trips, and can be removed', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    const partnerId = findOrCreatePartner(logbook, 'Nordlicht GmbH').id;
    addTrip(logbook, { status: 'finalised', category: 'business', purpose: 'Workshop', partnerId });
  });
  await app.openTab('Settings');
  await app.pressButton('Rates, 30 ct/km');
  await app.pressButton('Change rates');
  await expect(page.getByRole('button', { name: 'Applies from, 1 Jan 2027' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Business' }).fill('0,35');
  await expect(app.getText('Enter whole cents')).toBeVisible();
  await app.checkScreen('rates-form-error');
  await page.getByRole('textbox', { name: 'Business' }).fill('35');
  await expect(app.getText('From €3.00 to €3.50')).toBeVisible();
  await app.checkScreen('rates-form');
  await app.pressButton('Save rates');
  await app.pressButton('Dismiss');
  await app.checkScreen('rates');

  await app.pressButton('From 1 Jan 2027, Current, Business 35 ct');
  await app.pressButton('Remove these rates');
  await expect(app.getText('From €3.50 to €3.00')).toBeVisible();
  await app.checkScreen('rates-remove');
  await app.pressButton(/^Remove$/);
  await expect(page.getByRole('button', { name: 'All trips, Current, Business 30 ct' })).toBeVisible();
});

test('sign-out and the export both mention unsynced changes', async ({ app, page }) => {
  await app.openWithRecords();
  await app.setOnline(false);
  await app.openTab('Settings');
  await app.pressButton('Rates, 30 ct/km');
  await app.pressButton('Change rates');
  await app.pressButton('Save rates');
  await app.pressButton('Dismiss');
  await app.pressButton('Back');

  await app.pressButton('Data');
  await app.pressButton('Export and share');
  await expect(app.getText('1 change is not synced yet')).toBeVisible();
  await expect(app.getText('The export needs a connection')).toBeVisible();
  await app.checkScreen('data-offline');
  await app.pressButton('Back');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await app.checkScreen('settings-offline');
  await app.pressButton('Sign out');
  await expect(app.getText('1 change is not synced')).toBeVisible();
  await app.checkScreen('sign-out-unsynced');
  await app.pressButton('Sign out anyway');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('acceptance check 12: after deleting the account, the same address has no trips', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  const listDatabaseNames = () => page.evaluate(() => [...window.wegbuch.services.databases.exportFiles().keys()]);
  await app.openTab('Settings');
  await app.pressButton('Data');
  await app.checkScreen('data');
  await app.pressButton('Delete account');
  const deleteButton = page.getByRole('button', { name: 'Delete account for good' });
  await expect(deleteButton).toBeDisabled();
  await app.checkScreen('delete-account');

  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export and share')]);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK[^]*trips\.csv/);

  await page.getByLabel('To confirm, type').fill(' delete ');
  const databaseNames = await listDatabaseNames();
  await app.setOnline(false);
  await deleteButton.click();
  await expect(app.getText('Nothing was removed from this phone')).toBeVisible();
  expect(await listDatabaseNames()).toEqual(databaseNames);
  await app.checkScreen('delete-account-offline');

  await app.setOnline(true);
  await deleteButton.click();
  await expect(app.getText('Your account has been deleted')).toBeVisible();
  expect(await listDatabaseNames()).toEqual(['device']);

  await app.signIn();
  await page.getByLabel('Vehicle name').fill('VW Golf');
  await page.getByLabel('Number plate').fill('MS-LB 204');
  await page.getByLabel('Odometer').fill('48809');
  await page.getByLabel('Company name').fill('Brandt Design');
  await app.pressButton('Finish setup');
  await expect(app.getText('No trips yet')).toBeVisible();
});
