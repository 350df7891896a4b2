import { addTrip } from '../test/fixtures';
import { expect, test } from './fixtures';

test('a database failure shows the recovery screen, and the trips are there after a restart', async ({ app, page }) => {
  await app.openWithRecords(({ logbook }) => addTrip(logbook));
  await page.evaluate(() => {
    const { database } = window.wegbuch.runtime.getWorkspace().logbook;
    const { queryRows } = database;
    database.queryRows = (sql, parameters) => queryRows(sql.replace('FROM trips', 'FROM missing_table'), parameters);
  });
  await app.openTab('Overview');
  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.checkScreen('recovery');

  await app.restart();

  await expect(app.getText('Hafenweg 22, 48155 Münster')).toBeVisible();
});
