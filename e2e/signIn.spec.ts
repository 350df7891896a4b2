import type { Page, Route } from '@playwright/test';
import { createSignedInDevice } from '../dev/createSignedInDevice';
import { API_URL } from '../dev/scripts/environment';
import { addCompany, addTrip, addVehicle } from '../test/fixtures';
import { expect, test } from './fixtures';
import type { App } from './support/app';

/** Returns the code from the mail, and one that differs from it. */
async function requestCode(app: App, page: Page) {
  await page.getByLabel('E-mail address').fill(` ${app.email.toUpperCase()} `);
  await app.pressButton('Send code');
  await expect(app.getText(`We sent a code to ${app.email}`)).toBeVisible();
  const code = await app.waitForSignInCode();
  return { code, wrongCode: code === '111111' ? '222222' : '111111' };
}

test('a user signs in after a mistyped address, a lost connection and a wrong code', async ({ app, page }) => {
  await app.open();
  await app.checkScreen('sign-in-email');
  await page.getByLabel('E-mail address').fill('lena@example');
  await app.pressButton('Send code');
  await expect(app.getText('Enter an e-mail address such as')).toBeVisible();
  await app.checkScreen('sign-in-invalid-email');

  const { code, wrongCode } = await requestCode(app, page);
  const codeField = page.getByLabel('Sign-in code');
  await page.keyboard.type(wrongCode.slice(0, 4));
  await app.checkScreen('sign-in-code');
  await page.keyboard.type(wrongCode.slice(4));
  await expect(app.getText('That code is wrong or has expired')).toBeVisible();
  await expect(codeField).toHaveValue('');

  await app.setOnline(false);
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(app.getText('No connection')).toBeVisible();
  await app.checkScreen('sign-in-offline');

  await app.setOnline(true);
  await app.pressButton('Sign in');
  await expect(page.getByLabel('Step 2 of 3')).toBeVisible();
});

test('after five wrong codes the screen says how long to wait', async ({ app, page }) => {
  await app.open();
  const { code, wrongCode } = await requestCode(app, page);
  const codeField = page.getByLabel('Sign-in code');
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await codeField.fill(wrongCode);
    await expect(codeField).toHaveValue('');
  }

  await codeField.fill(code);

  await expect(app.getText('Too many attempts. Try again in 15 minutes.')).toBeVisible();
  await app.checkScreen('sign-in-blocked');
});

test('both steps fit above the keyboard of a 320 × 640 phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await app.open();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeInViewport({ ratio: 1 });

  await requestCode(app, page);

  await expect(page.getByLabel('Sign-in code')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Change e-mail' })).toBeInViewport({ ratio: 1 });
});

test('an expired session asks for a sign-in and keeps the local trips', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  await page.evaluate(async () => {
    const workspace = window.wegbuch.runtime.getWorkspace();
    await workspace?.api.revokeSession();
    await workspace?.syncEngine.requestSync();
  });

  await expect(app.getText('Your trips and drafts are kept on this phone')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(app.email);
  await app.checkScreen('sign-in-expired');

  // The trip must come from the phone, not from a new pull.
  await page.route('**/trips?*', (route) => route.abort());
  await app.signIn();
  await expect(app.getText('Hafenweg 22')).toBeVisible();
});

test('a new phone restores the account after a failure and skips Setup', async ({ app, page }) => {
  const { logbook, workspace } = await createSignedInDevice(app.email, { apiUrl: API_URL });
  addVehicle(logbook);
  addCompany(logbook);
  addTrip(logbook);
  addTrip(logbook, { endAddress: 'Domplatz 1, 48143 Münster' });
  await workspace.syncEngine.syncNow();
  const heldRequests: Route[] = [];
  await page.route('**/trips?*', (route) => {
    heldRequests.push(route);
  });
  // The first page gets one trip only, so that the restore stays at the request for the second page.
  await page.route('**/trips?since=0&*', (route) => route.continue({ url: `${API_URL}/trips?since=0&limit=1` }));
  await app.open();

  await app.signIn();
  await expect(app.getText('3 of 4 entries')).toBeVisible();
  await app.checkScreen('restore');

  await page.route('**/trips?*', (route) => route.abort());
  await Promise.all(heldRequests.map((route) => route.abort()));
  await expect(app.getText('The server could not be reached')).toBeVisible();
  await app.setOnline(false);
  await expect(app.getText('This phone is offline')).toBeVisible();
  await app.checkScreen('restore-offline');

  await page.unrouteAll();
  await app.setOnline(true);
  await expect(app.getText('Domplatz 1')).toBeVisible();
});
