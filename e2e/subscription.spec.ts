import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import times from 'lodash/times';
import { DEFAULT_START_TIME } from '../dev/fakes/createNodeServices';
import { createFakePurchase, type FakeBilling } from '../dev/fakes/fakeBilling';
import { deleteTrip } from '../src/logbook/trips/tripCommands';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';
import type { App } from './support/app';

function configureStore(page: Page, settings: Partial<FakeBilling>): Promise<void> {
  return page.evaluate((values) => void Object.assign(window.wegbuch.services.billing, values), settings);
}

async function openSubscription(app: App): Promise<void> {
  await app.openTab('Settings');
  await app.pressButton('Subscription');
}

test('Premium starts only with the purchase that succeeds', async ({ app, page }) => {
  await app.openWithRecords();
  await openSubscription(app);
  await app.checkScreen('paywall');

  await app.pressButton('Restore purchase');
  await expect(app.getText('Nothing to restore')).toBeVisible();
  await app.checkScreen('paywall-nothing-to-restore');

  await configureStore(page, { outcome: 'cancels' });
  await app.pressButton('Subscribe for €44.99 a year');
  await expect(app.getText('Purchase cancelled')).toBeVisible();

  await configureStore(page, { outcome: 'fails' });
  await app.pressButton('Subscribe');
  await expect(app.getText('The store reported an error')).toBeVisible();
  await app.checkScreen('paywall-failed');

  await configureStore(page, { outcome: 'succeeds' });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await app.pressButton('Subscribe for €4.99 a month');
  await expect(app.getText('Premium is active')).toBeVisible();
  await app.checkScreen('subscription-active');
  await app.pressButton('Back');
  await expect(app.getText('Unlimited trips until 11 Feb 2027')).toBeVisible();
  await app.checkScreen('settings-premium');
});

test('a purchase that could not be activated survives a restart', async ({ app, page }) => {
  await app.openWithRecords();
  await openSubscription(app);
  await app.setOnline(false);
  await app.pressButton('Subscribe');
  await expect(app.getText('Your purchase is saved')).toBeVisible();
  await app.checkScreen('paywall-activation-failed');

  await app.restart();

  await app.openTab('Settings');
  await expect(page.getByRole('button', { name: 'Subscription, Premium' })).toBeVisible();
});

test('the paywall explains an expired plan and a store that fails, is slow or has no products', async ({
  app,
  page,
}) => {
  const { productId, receipt } = createFakePurchase('premium_monthly', DEFAULT_START_TIME - millisecondsInDay);
  await app.openWithRecords(({ workspace }) => workspace.api.redeemReceipt({ productId, receipt }));

  await configureStore(page, { productsOutcome: 'fails' });
  await openSubscription(app);
  await expect(app.getText('Premium has expired')).toBeVisible();
  await expect(app.getText('Prices did not load')).toBeVisible();
  await app.checkScreen('paywall-expired-prices-failed');

  await configureStore(page, { productsOutcome: 'hangs' });
  await app.pressButton('Try again');
  await expect(page.getByLabel('Loading prices')).toBeVisible();
  await app.checkScreen('paywall-loading');
  await app.pressButton('Back');

  await configureStore(page, { productsOutcome: 'succeeds', products: [] });
  await app.pressButton('Subscription');
  await expect(app.getText('Purchases are unavailable')).toBeVisible();
  await app.checkScreen('paywall-unavailable');
  await app.pressButton('Back');

  await configureStore(page, {
    products: [{ id: 'premium_yearly', price: 45, currencyCode: 'CHF' }],
    outcome: 'hangs',
  });
  await app.pressButton('Subscription');
  await app.pressButton('Subscribe');
  await expect(app.getText('Waiting for the store')).toBeVisible();
  await app.checkScreen('paywall-purchasing');
});

test('acceptance check 7: at 20 trips a drive is not saved, and a notification opens the paywall', async ({
  app,
  page,
}) => {
  // The trips come from another phone, as after a reinstall, and one of them is deleted.
  await app.openWithRecords(({ logbook }) => {
    const trips = times(20, (index) =>
      addTrip(logbook, { startAt: DEFAULT_START_TIME - (index + 1) * millisecondsInDay }),
    );
    trips.slice(-1).forEach(({ id }) => deleteTrip(logbook, id));
  });
  const driveThroughTown = () => page.evaluate(() => window.wegbuch.replayDrive('town'));
  const countTrips = () =>
    page.evaluate(
      () => window.wegbuch.runtime.getWorkspace()?.logbook.database.queryRows('SELECT 1 FROM trips').length,
    );

  await driveThroughTown();
  expect(await countTrips()).toBe(19);

  await expect(app.getText('Your free trips are used up. New drives are not saved.')).toBeVisible();
  await app.checkScreen('trips-limit-reached');

  await page.evaluate(() => window.wegbuch.services.notifications.tap('freeLimitReached'));
  await expect(page.getByRole('heading', { name: 'Your free trips are used up' })).toBeVisible();
  await app.checkScreen('paywall-limit-reached');

  await app.pressButton('Back');
  await app.pressButton('Start trip');
  await app.pressButton('Subscribe');
  await expect(app.getText('Premium is active')).toBeVisible();
  await app.setOnline(false);
  await driveThroughTown();
  expect(await countTrips()).toBe(20);
});
