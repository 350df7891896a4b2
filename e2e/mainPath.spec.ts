import { readFile } from 'node:fs/promises';
import { createSignedInDevice } from '../dev/createSignedInDevice';
import { API_URL } from '../dev/scripts/environment';
import { expect, test } from './fixtures';

test('a new user signs in, drives, reviews, finalises, syncs and exports', async ({ app, page }) => {
  await test.step('sign in', async () => {
    await app.open();
    await page.getByLabel('E-mail address').fill(app.email);
    await app.pressButton('Send code');
    await page.getByLabel('Sign-in code').fill(await app.waitForSignInCode());
  });

  await test.step('pass Permissions and Setup', async () => {
    await expect(app.getText('Let trips record themselves')).toBeVisible();
    await app.pressButton('Continue');
    await page.getByLabel('Vehicle name').fill('VW Golf');
    await page.getByLabel('Number plate').fill('WAF-LB 204');
    await page.getByLabel('Odometer').fill('48.809');
    await page.getByLabel('Company name').fill('Brandt Design');
    await app.pressButton('Finish setup');
    await expect(app.getText("No trips yet – drive and they'll appear here")).toBeVisible();
  });

  await test.step('record a drive', async () => {
    await page.evaluate(() => window.wegbuch.replayDrive('town'));
    await expect(app.getText('19 of 20 free trips left')).toBeVisible();
    await app.pressButton(/4\smin, from Lindenstraße 4.* to .+Telgte, 3\.0 km, Unclassified, Draft/);
    await expect(page.getByLabel('Map of the route')).toBeVisible();
  });

  await test.step('review and finalise it', async () => {
    await page.getByRole('radio', { name: 'Business' }).click();
    await page.getByRole('textbox', { name: 'Purpose' }).fill('Kickoff workshop');
    await page.getByRole('textbox', { name: 'Business partner' }).fill('Kranich Design GmbH');
    await app.pressButton('Mark reviewed');
    await app.pressButton(/^Finalise$/);
    await app.pressButton('Finalise trip');
    await app.pressButton(/^Back$/);
    await expect(page.getByRole('button', { name: /3\.0 km, Business, .*Finalised$/ })).toBeVisible();
  });

  await test.step('find it on the server', async () => {
    const { workspace } = await createSignedInDevice(app.email, { apiUrl: API_URL });
    await expect
      .poll(async () => (await workspace.api.listRecords('trips', { since: 0 })).records)
      .toMatchObject([{ status: 'finalised', gpsKm: 3, purpose: 'Kickoff workshop' }]);
  });

  await test.step('see its amount in Overview', async () => {
    await app.openTab('Overview');
    await expect(page.getByTestId('overview-summary')).toContainText(/€0\.90.*3\skm/);
  });

  await test.step('share a CSV', async () => {
    await app.openTab('Exports');
    await page.getByRole('radio', { name: /^CSV/ }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Create and share')]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/Kickoff workshop.*Kranich Design GmbH.*0\.90/);
  });
});
