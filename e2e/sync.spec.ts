import { randomUUID } from 'node:crypto';
import { editTrip } from '../src/logbook/trips/tripCommands';
import { getTrip } from '../src/logbook/trips/tripStore';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

const TRIP_FIELDS = { id: randomUUID(), category: 'business' } as const;
const TRIP_ROW_NAME = /to Hafenweg/;

test('acceptance check 6: text typed before flight mode is kept, with a sync error until the phone is online', async ({
  app,
}) => {
  const otherDevice = await app.openWithRecords(({ logbook }) => addTrip(logbook, TRIP_FIELDS));
  await app.pressButton(TRIP_ROW_NAME);
  await app.getField('Purpose').fill('Workshop');
  await app.setOnline(false);
  await app.pressButton(/^Back$/);
  await expect(app.getText('Sync error')).toBeVisible();
  await app.checkScreen('sync-error-list');

  await app.pressButton(TRIP_ROW_NAME);
  await expect(app.getField('Purpose')).toHaveValue('Workshop');
  await expect(app.getText('Sync error')).toBeVisible();
  await app.checkScreen('sync-error-detail');

  await app.setOnline(true);
  await expect(app.getText('Sync error')).toBeHidden();
  await otherDevice.workspace.syncEngine.syncNow();
  expect(getTrip(otherDevice.logbook, TRIP_FIELDS.id).purpose).toBe('Workshop');
});

test('a 401 leads to sign-in, after which the typed text is still there', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook, TRIP_FIELDS));
  await app.pressButton(TRIP_ROW_NAME);
  await app.getField('Purpose').fill('Workshop');
  await app.getField('Business partner').fill('Half-typed na');
  await page.evaluate(() => window.wegbuch.runtime.getWorkspace()?.api.revokeSession());

  await expect(app.getText('Please sign in again')).toBeVisible();
  await app.checkScreen('sync-session-expired');
  await app.pressButton('Send code');
  await expect(app.getField('Sign-in code')).toBeVisible();
  await app.getField('Sign-in code').fill(await app.waitForSignInCode());

  await app.pressButton(TRIP_ROW_NAME);
  await expect(app.getField('Purpose')).toHaveValue('Workshop');
  await expect(app.getField('Business partner')).toHaveValue('Half-typed na');
});

test("an open trip shows a second phone's change without any action", async ({ app }) => {
  const { logbook, workspace } = await app.openWithRecords((device) => addTrip(device.logbook, TRIP_FIELDS));
  await app.pressButton(TRIP_ROW_NAME);
  await expect(app.getField('Purpose')).toHaveValue('');

  editTrip(logbook, TRIP_FIELDS.id, { purpose: 'From the other phone' });
  await workspace.syncEngine.syncNow();

  await expect(app.getField('Purpose')).toHaveValue('From the other phone');
});

test('deleting the account on a second phone signs this one out of an open form', async ({ app, page }) => {
  const { runtime } = await app.openWithRecords(({ logbook }) => addTrip(logbook, TRIP_FIELDS));
  await app.pressButton(TRIP_ROW_NAME);
  await app.getField('Purpose').fill('Workshop');

  await runtime.account.deleteAccount();

  await expect(app.getText('Sign in or sign up')).toBeVisible();
  const listDatabaseNames = () => page.evaluate(() => [...window.wegbuch.services.databases.exportFiles().keys()]);
  await expect.poll(listDatabaseNames).toEqual(['device']);
});
