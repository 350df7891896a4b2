import type { Page } from '@playwright/test';
import times from 'lodash/times';
import { createDriveOfLength, generateDriveFixes } from '../dev/drives/drives';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

function tapNotification(page: Page, idPrefix: string): Promise<void> {
  return page.evaluate((prefix) => {
    const { notifications } = window.wegbuch.services;
    notifications.tap([...notifications.shown.keys()].find((id) => id.startsWith(prefix)) ?? prefix);
  }, idPrefix);
}

test('acceptance check 2: a movement of 0.3 km creates no trip', async ({ app, page }) => {
  await app.openWithRecords();
  await page.evaluate(() => window.wegbuch.replayDrive('tooShort'));
  await expect(app.getText(/^No trips yet/)).toBeVisible();
  await expect(app.getText('20 of 20 free trips left')).toBeVisible();
});

test('acceptance check 1: a drive of 3 km is shown live, becomes a draft and uses a free trip', async ({
  app,
  page,
}) => {
  await app.openWithRecords();
  const now = await page.evaluate(() => window.wegbuch.services.clock.getTime());
  const fixes = generateDriveFixes(createDriveOfLength(1.8), now);
  await page.evaluate((batch) => window.wegbuch.services.location.emitFixes(batch), fixes);
  await expect(app.getText('Drive detected')).toBeVisible();
  await app.checkScreen('recording-live');
  await app.pressButton('Stop trip');

  await page.evaluate(() => window.wegbuch.replayDrive('town'));
  await expect(
    page.getByRole('button', { name: /4\smin, from Lindenstraße 4.* to .*, 3\.0\skm.*Draft/ }),
  ).toBeVisible();
  await expect(app.getText('18 of 20 free trips left')).toBeVisible();
  await tapNotification(page, 'trip-');
  await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
  await app.checkScreen('recording-route');
});

test('acceptance check 7: the 21st drive is not saved, and its notification opens the paywall', async ({
  app,
  page,
}) => {
  await app.openWithRecords(({ logbook }) => times(20, () => addTrip(logbook)));
  await page.evaluate(() => window.wegbuch.replayDrive('town'));
  await expect(app.getText('Paused')).toBeVisible();
  await expect(page.getByRole('button', { name: /, 3\.0\skm/ })).toBeHidden();
  await tapNotification(page, 'freeLimitReached');
  await expect(app.getText(/Yearly/).first()).toBeVisible();
});

test('the red banner leads to the permission, and the settings show its state', async ({ app, page }) => {
  await app.openWithRecords();
  await page.evaluate(() => {
    window.wegbuch.services.permissions.setStates({ backgroundLocation: 'denied', notifications: 'undetermined' });
    return window.wegbuch.runtime.getWorkspace()?.recorder.refresh();
  });
  await expect(app.getText('Recording is off')).toBeVisible();
  await app.checkScreen('recording-banner');
  await app.pressButton('Fix');
  await app.checkScreen('permissions');
  await page.getByRole('button', { name: 'Open settings', exact: true }).click();
  await app.pressButton('Back');
  await app.pressButton(/^Auto-detect on/);
  await expect(page.getByRole('button', { name: 'Allow all the time, Allowed' })).toBeVisible();
  await app.checkScreen('recording-settings');
});

test('a new user can continue without recording', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => window.wegbuch.services.permissions.reset());
  await page.getByLabel('E-mail address', { exact: true }).fill(app.email);
  await app.pressButton('Send code');
  await page.getByLabel('Sign-in code', { exact: true }).fill(await app.waitForSignInCode());
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await app.checkScreen('onboarding-permissions');
  await app.pressButton('Continue without recording');
  await expect(page.getByRole('button', { name: 'Finish setup' })).toBeVisible();
});
