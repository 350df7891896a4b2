import { expect, test } from './fixtures';

test('a new phone restores the demo year, with drafts to review and last year’s totals', async ({ app, page }) => {
  await app.openWithDemoRecords();
  await expect(page.getByRole('button', { name: 'Accept all suggestions' })).toBeVisible();
  await app.checkScreen('demo-trips');

  await app.openTab('Overview');
  await page.getByRole('radio', { name: 'Year' }).click();
  await app.pressButton(/^Previous/);

  await expect(page.getByTestId('overview-summary')).toContainText(/2026.*€\d,\d{3}\.\d\d/);
  await app.checkScreen('demo-overview');
});
