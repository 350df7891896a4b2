import { encodeRoute } from '../src/domain/route';
import { findOrCreatePartner } from '../src/logbook/records/partners';
import { savePlainRecord } from '../src/logbook/records/records';
import { deleteTrip, finaliseTrip } from '../src/logbook/trips/tripCommands';
import { addTrip } from '../test/fixtures';
import { buildRoute, CLIENT, HOME, OFFICE, SUPERMARKET } from '../test/routeFixtures';
import { expect, test } from './fixtures';

const RECORDED_TRIP = {
  ...buildRoute(HOME, CLIENT, '01-11T09:00'),
  gpsKm: 12.4,
  simplifiedRoute: encodeRoute([
    HOME,
    SUPERMARKET,
    { lat: 51.972, lon: 7.72 },
    { lat: 51.969, lon: 7.68 },
    OFFICE,
    CLIENT,
  ]),
};

test('a draft is completed, reviewed, corrected and finalised, and its change log shows each step', async ({
  app,
  page,
}) => {
  await app.openWithRecords(({ logbook }) => {
    findOrCreatePartner(logbook, 'Kranich Design GmbH');
    addTrip(logbook, RECORDED_TRIP);
  });
  await app.pressButton(/^09:00 –/);
  await app.checkScreen('trip-detail-draft');

  await page.getByRole('radio', { name: 'Business' }).click();
  await app.pressButton('Change log');
  await app.checkScreen('change-log-empty');
  await app.pressButton(/^Back$/);
  await app.pressButton('Mark reviewed');
  await expect(app.getText('A business trip needs a purpose.')).toBeInViewport();
  await app.checkScreen('trip-detail-invalid');

  await app.getField('Purpose').fill('Workshop');
  await app.getField('Business partner').fill('Kra');
  await app.checkScreen('trip-detail-partner-suggestions');
  await app.pressButton('Kranich Design GmbH');
  await app.pressButton(/^Use 48,809/);
  await app.pressButton('Mark reviewed');
  await app.getField('Purpose').fill('Kickoff workshop');
  await app.pressButton(/^Finalise$/);
  await app.checkScreen('trip-detail-finalise-dialog');
  await app.pressButton('Finalise trip');
  await app.checkScreen('trip-detail-finalised');

  await app.getField('New note').fill('Parking fee of €6 paid in cash');
  await app.pressButton('Add note');
  await page.getByRole('button', { name: 'Change log' }).scrollIntoViewIfNeeded();
  await app.checkScreen('trip-detail-appended-note');
  await app.pressButton('Change log');
  await expect(app.getText('Workshop → Kickoff workshop')).toBeVisible();
  await app.checkScreen('change-log');
});

test('typed text survives the end of the process, and warnings show beside their fields', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    const endAddress =
      'Zentrum für Gestaltung und Kommunikation, Gebäude 4, Albersloher Weg 198, 48155 Münster-Gremmendorf';
    addTrip(logbook, { ...RECORDED_TRIP, endAddress, startAddress: '' });
    addTrip(logbook, buildRoute(OFFICE, HOME, '01-11T09:10'));
  });
  await app.pressButton(/^09:00 –/);
  await app.getField('Business partner').fill('Nordl');
  await app.restart();
  await app.pressButton(/^09:00 –/);
  await expect(app.getField('Business partner')).toHaveValue('Nordl');

  await app.setOnline(false);
  await page.getByRole('radio', { name: 'Business' }).click();
  await expect(app.getText('It syncs when you are back online')).toBeVisible();
  await expect(app.getText('Overlaps this vehicle’s trip from 09:10 to 09:30.')).toBeVisible();
  await app.checkScreen('trip-detail-notices');
  await app.getField('Odometer start').fill('48.809');
  await app.getField('Odometer end').fill('48.830');
  await app.getField('Notes').click();
  await expect(app.getText('differ by more than 20')).toBeVisible();
  await app.checkScreen('trip-detail-odometer-warning');
  await app.pressButton(/^Addresses/);
  await app.checkScreen('trip-detail-addresses');
});

test('a trip is split by dragging and merged again', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook, RECORDED_TRIP));
  await app.pressButton(/^09:00 –/);
  await app.pressButton(/^Split$/);
  const slider = page.getByRole('slider');
  await slider.dragTo(slider, { targetPosition: { x: 60, y: 24 }, steps: 4 });
  await expect(slider).toHaveAttribute('aria-valuetext', /^3\.\d\skm$/);
  await app.checkScreen('split-trip');
  await app.pressButton('Split into two trips');
  await expect(page.getByTestId('trip-row')).toHaveCount(2);

  await app.pressButton(/^09:00 –/);
  await app.pressButton('More actions');
  await app.checkScreen('trip-detail-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();
  await app.checkScreen('trip-detail-merge');
  await app.pressButton('Merge with next trip');
  await expect(app.getText(/^12\.4 km$/)).toBeVisible();
  await app.pressButton(/^Delete$/);
  await app.checkScreen('trip-detail-delete-dialog');
  await app.pressButton('Cancel');
  await app.pressButton(/^Back$/);
  await expect(page.getByTestId('trip-row')).toHaveCount(1);
});

test('an open trip follows what another device does to it', async ({ app }) => {
  const reviewedTripId = crypto.randomUUID();
  const draftId = crypto.randomUUID();
  const { logbook, workspace } = await app.openWithRecords((device) => {
    addTrip(device.logbook, { ...RECORDED_TRIP, id: reviewedTripId, status: 'reviewed', category: 'commute' });
    addTrip(device.logbook, { ...buildRoute(CLIENT, HOME, '01-11T10:00'), id: draftId });
  });
  await app.pressButton(/^10:00 –/);
  await app.getField('Purpose').fill('Way back from the workshop');
  deleteTrip(logbook, draftId);
  await workspace.syncEngine.syncNow();
  await expect(app.getText('Way back from the workshop')).toBeVisible();
  await app.checkScreen('trip-detail-deleted');

  await app.pressButton('Show trips');
  await app.pressButton(/^09:00 –/);
  await app.getField('Purpose').fill('Office day');
  finaliseTrip(logbook, reviewedTripId);
  await workspace.syncEngine.syncNow();
  await expect(app.getField('Purpose')).not.toBeEditable();
  await app.pressButton('Change log');
  await expect(app.getText('Not applied')).toHaveCount(1);
  await app.checkScreen('change-log-not-applied');
});

test('a past trip is added by hand with its return trip', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    addTrip(logbook, RECORDED_TRIP);
    const fields = { radiusMeters: 150, deleted: false };
    savePlainRecord(logbook, 'savedLocations', {
      ...HOME,
      ...fields,
      id: logbook.createId(),
      name: 'Home',
      kind: 'home',
    });
    savePlainRecord(logbook, 'savedLocations', {
      ...OFFICE,
      ...fields,
      id: logbook.createId(),
      name: 'Office',
      kind: 'office',
    });
  });
  await app.pressButton('More actions');
  await app.pressButton('Add a past trip');
  await app.checkScreen('add-trip');
  await app.pressButton('Start address: Home');
  await app.pressButton(/^Add trip$/);
  await expect(app.getText('End address is missing.')).toBeInViewport();
  await app.checkScreen('add-trip-invalid');

  await app.getField('End address').fill('Markt 3, 48231 Warendorf');
  await app.getField('Distance, one way').fill('18,6');
  await page.getByRole('switch', { name: 'Return trip' }).click();
  await app.getField('Purpose').fill('Photo shoot');
  await app.checkScreen('add-trip-return');
  await app.pressButton('Add both trips');
  await expect(page.getByTestId('trip-row')).toHaveCount(3);
  await app.pressButton(/^10:00 –/);
  await app.checkScreen('trip-detail-manual');
});

test('a suggestion is accepted, and a failed save keeps the form', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => {
    const partnerId = findOrCreatePartner(logbook, 'Kranich Design GmbH').id;
    const classification = { status: 'reviewed', category: 'business', purpose: 'Jour fixe', partnerId } as const;
    addTrip(logbook, { ...buildRoute(HOME, CLIENT, '01-08T08:00'), ...classification });
    addTrip(logbook, RECORDED_TRIP);
  });
  await app.pressButton(/^09:00 –/);
  await app.checkScreen('trip-detail-suggestion');
  await app.pressButton(/^Accept/);
  await expect(app.getField('Purpose')).toHaveValue('Jour fixe');

  await page.evaluate(() =>
    window.wegbuch.runtime
      .getWorkspace()
      ?.logbook.database.executeScript(
        "CREATE TRIGGER fail_autosave BEFORE INSERT ON drafts BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
      ),
  );
  await app.getField('Purpose').fill('Jour fixe and photo shoot');
  await expect(page.getByTestId('toast')).toContainText('It is still in the form');
  await app.checkScreen('trip-detail-save-failed');
});
