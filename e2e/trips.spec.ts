import type { Locator, Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import { createDemoTripLeg } from '../dev/demo/createDemoTrip';
import type { Logbook } from '../src/logbook/logbook';
import { getReviewSummary } from '../src/logbook/review/reviewQueue';
import { listTripDays } from '../src/logbook/trips/tripList';
import { addTrip } from '../test/fixtures';
import { addClientVisit, saveHome } from '../test/reviewFixtures';
import { buildRoute, CLIENT, HOME, OFFICE, SECOND_CLIENT, SUPERMARKET, type TestLocation } from '../test/routeFixtures';
import { expect, test } from './fixtures';

const MAX_TAP_COUNT = 10;

function getRow(page: Page, text: string): Locator {
  return page.getByTestId('trip-row').filter({ hasText: text, visible: true });
}

function addDrive(logbook: Logbook, start: TestLocation, end: TestLocation, startTime: string): void {
  addTrip(logbook, { ...buildRoute(start, end, startTime), ...createDemoTripLeg(start, end, 1) });
}

/** Drags `row` sideways by `distance` pixels. */
async function swipeRow(page: Page, row: Locator, distance: number): Promise<void> {
  await row.hover({ position: { x: 170, y: 50 } });
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + 170 + distance, box.y + 50, { steps: 8 });
  await page.mouse.up();
}

test(`20 drafts to known destinations are finalised in at most ${MAX_TAP_COUNT} taps`, async ({ app, page }) => {
  const otherDevice = await app.openWithRecords(async (device) => {
    const { logbook } = device;
    await app.grantPremium(device);
    saveHome(logbook);
    addClientVisit(logbook);
    addTrip(logbook, { ...buildRoute(HOME, OFFICE, '01-02T09:00'), category: 'commute', status: 'finalised' });
    for (const day of ['06', '07', '08', '09', '10']) {
      addDrive(logbook, HOME, OFFICE, `01-${day}T08:00`);
      addDrive(logbook, OFFICE, HOME, `01-${day}T12:00`);
      addDrive(logbook, HOME, CLIENT, `01-${day}T14:00`);
      addDrive(logbook, CLIENT, HOME, `01-${day}T17:00`);
    }
  });
  await expect(app.getText('20 trips')).toBeVisible();
  await app.checkScreen('trips');
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), { capture: true })');

  await app.pressButton('Accept all suggestions');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(20);
  await app.checkScreen('trips-suggestions');
  await app.pressButton('Accept all 20');
  await expect(app.getText('Ready to finalise')).toBeVisible();
  await app.checkScreen('trips-reviewed');
  await page.getByRole('button', { name: 'Finalise', exact: true }).click();
  await app.pressButton('Finalise 20 trips');

  await expect
    .poll(async () => {
      await otherDevice.workspace.syncEngine.syncNow();
      return listTripDays(otherDevice.logbook, { statuses: ['finalised'], from: '2027-01-06' }, 10).flatMap(
        (day) => day.tripIds,
      );
    })
    .toHaveLength(20);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a swipe to the left marks a draft private, and one to the right asks for business details', async ({
  app,
  page,
}) => {
  await app.openWithRecords(({ logbook }) => {
    addClientVisit(logbook);
    addDrive(logbook, HOME, SUPERMARKET, '01-11T10:00');
    addDrive(logbook, OFFICE, SECOND_CLIENT, '01-11T08:00');
  });

  await swipeRow(page, getRow(page, 'Orkotten'), -130);
  await expect(getRow(page, 'Orkotten').getByRole('button', { name: /Private, Reviewed/ })).toBeVisible();

  await swipeRow(page, getRow(page, 'Warendorf'), 130);
  await page.getByRole('dialog').getByRole('button', { name: 'Mark reviewed' }).click();
  await app.checkScreen('trips-business-sheet');
  await page.getByLabel('Purpose').fill('Site visit');
  await page.getByRole('dialog').getByRole('button', { name: 'Kranich GmbH' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark reviewed' }).click();
  await expect(getRow(page, 'Warendorf')).toContainText('Site visit · Kranich GmbH');
});

test('the review queue steps through the drafts to finalising', async ({ app, page }) => {
  const otherDevice = await app.openWithRecords(({ logbook }) => {
    saveHome(logbook);
    addClientVisit(logbook);
    addDrive(logbook, HOME, CLIENT, '01-08T08:00');
    addDrive(logbook, CLIENT, HOME, '01-08T11:00');
    addDrive(logbook, HOME, SUPERMARKET, '01-09T10:00');
  });
  const acceptButton = page.getByRole('button', { name: 'Accept suggestion' });

  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await expect(app.getText('Trip 1 of 3')).toBeVisible();
  await app.checkScreen('review-queue');
  await acceptButton.click();
  await acceptButton.click();
  await app.checkScreen('review-queue-no-suggestion');
  await app.pressButton('Mark as private');
  await app.checkScreen('review-queue-done');
  await app.pressButton('Finalise 3 trips');
  await page.getByRole('dialog').getByRole('button', { name: 'Finalise 3 trips' }).click();

  await expect
    .poll(async () => {
      await otherDevice.workspace.syncEngine.syncNow();
      return getReviewSummary(otherDevice.logbook);
    })
    .toMatchObject({ draftCount: 0, reviewedCount: 0 });
});

test('recordings of one drive by two devices are both flagged, also before finalising', async ({ app, page }) => {
  const otherDevice = await app.openWithRecords(({ logbook }) => {
    addTrip(logbook, {
      ...buildRoute(HOME, SUPERMARKET, '01-11T08:00'),
      category: 'private',
      status: 'reviewed',
    });
  });
  await expect(app.getText('Overlaps another trip')).toHaveCount(0);

  addDrive(otherDevice.logbook, HOME, SUPERMARKET, '01-11T08:01');
  await otherDevice.workspace.syncEngine.syncNow();

  await expect(app.getText('Overlaps another trip')).toHaveCount(2);
  await app.pressButton('More actions');
  await app.checkScreen('trips-menu');
  await app.pressButton('Select trips');
  await app.pressButton('Select all');
  await app.checkScreen('trips-selection');
  await page.getByRole('button', { name: 'Finalise', exact: true }).click();
  await expect(app.getText('1 trip overlaps another trip.')).toBeVisible();
  await app.checkScreen('trips-finalise');
  await app.pressButton('Finalise 1 trip');
  await app.checkScreen('trips-skipped');
});

test('the list loads older days while scrolling, and a search finds them', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    const fields = { category: 'commute', status: 'finalised' } as const;
    const { startAt, endAt, ...route } = buildRoute(HOME, OFFICE, '01-11T08:00');
    for (let dayIndex = 0; dayIndex < 17; dayIndex += 1) {
      addTrip(logbook, { ...route, ...fields, startAt: startAt - dayIndex * millisecondsInDay });
    }
    addClientVisit(logbook, { startAt: startAt - 40 * millisecondsInDay, endAt: endAt - 40 * millisecondsInDay });
  });

  await page.getByTestId('trip-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getRow(page, 'Hafenweg')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await app.openTab('Trips');
  await app.pressButton('Search trips');
  await page.getByRole('searchbox').fill('kranich muenster');
  await expect(page.getByTestId('trip-row').filter({ visible: true })).toHaveCount(1);
  await page.getByRole('searchbox').fill('Gelsenkirchen');
  await expect(app.getText('No matching trips')).toBeVisible();
  await app.checkScreen('trips-no-match');
});

test('the empty list shows a first trip that arrives, and its sync error while offline', async ({ app, page }) => {
  const otherDevice = await app.openWithRecords();
  await expect(app.getText("No trips yet – drive and they'll appear here")).toBeVisible();
  await app.checkScreen('trips-empty');

  addTrip(otherDevice.logbook, {
    origin: 'manual',
    endAddress: 'Gewerbegebiet Loddenheide, Gebäude C, Martin-Luther-King-Weg 128, 48155 Münster-Gremmendorf',
    purpose: 'Abstimmung der Gestaltungsrichtlinien für den Geschäftsbericht und die Messewände 2027',
    gpsKm: 1204.5,
  });
  await otherDevice.workspace.syncEngine.syncNow();
  await expect(getRow(page, 'Manual')).toBeVisible();
  await app.setOnline(false);
  await app.pressButton('Mark as commute');

  await expect(getRow(page, 'Sync error')).toBeVisible();
  await app.checkScreen('trips-offline');
});
