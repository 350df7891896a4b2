import { millisecondsInDay } from 'date-fns/constants';
import { DEFAULT_START_TIME } from '../dev/fakes/createNodeServices';
import { addOdometerReading } from '../src/logbook/records/odometer';
import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

test('a dashboard reading reveals a gap, and one tap turns it into a trip', async ({ app, page }) => {
  await app.openWithRecords(({ logbook, services, vehicle }) => {
    services.clock.setTime(DEFAULT_START_TIME - 3 * millisecondsInDay);
    addOdometerReading(logbook, vehicle.id, 48_809);
    addTrip(logbook, { startAt: DEFAULT_START_TIME - millisecondsInDay, gpsKm: 23.8 });
  });
  await app.openTab('Settings');
  await app.pressButton(/^Vehicles/);
  await app.pressButton(/^Odometer of VW Golf/);
  await expect(app.getText('Your logbook has no gaps.')).toBeVisible();
  await app.checkScreen('odometer');

  await page.getByLabel('Dashboard reading now').fill('48.845');
  await expect(app.getText('12 km more than your logbook.')).toBeVisible();
  await app.pressButton('Save reading');
  await expect(app.getText('12 km missing')).toBeVisible();
  await app.checkScreen('odometer-gap');
  await app.pressButton('Add as a trip');

  await expect(page.getByLabel('Odometer start')).toHaveValue('48,833');
  await expect(page.getByLabel('Odometer end')).toHaveValue('48,845');
});
