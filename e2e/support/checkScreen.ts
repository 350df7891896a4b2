import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

/** Time for a transition or a re-layout to end before a screenshot is taken. */
const SETTLE_DURATION_MS = 400;

const SCREENSHOT_VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', language: 'en', viewport: { width: 390, height: 844 } },
  { suffix: 'de-small', colorScheme: 'light', language: 'de', viewport: { width: 320, height: 640 } },
  // The last variant equals the tests' own settings.
  { suffix: 'light', colorScheme: 'light', language: 'en', viewport: { width: 390, height: 844 } },
] as const;

/** Rules about a web document, which have no counterpart in a phone app. */
const DOCUMENT_RULES = ['document-title', 'html-has-lang', 'meta-viewport', 'scrollable-region-focusable'];

async function expectNoAccessibilityViolations(page: Page, screenName: string): Promise<void> {
  const listViolations = async () => {
    const axe = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
    const { violations } = await axe.disableRules(DOCUMENT_RULES).analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  };
  // Polling lets a fade end, during which the contrast is too low.
  await expect.poll(listViolations, { message: `Accessibility violations on ${screenName}` }).toEqual([]);
}

async function saveScreenshots(page: Page, outputDirectory: string, screenName: string): Promise<void> {
  const testLanguage = await page.evaluate(() => window.wegbuch.runtime.i18n.language);
  const changeLanguage = (language: string) =>
    page.evaluate((code) => void window.wegbuch.runtime.i18n.changeLanguage(code), language);
  for (const { suffix, colorScheme, language, viewport } of SCREENSHOT_VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await changeLanguage(language);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    // A toast keeps the language in which it appeared.
    const style = language === testLanguage ? '' : '[data-testid="toast"] { visibility: hidden }';
    await page.screenshot({ path: path.join(outputDirectory, `${screenName}.${suffix}.png`), style });
    if (colorScheme === 'dark') await expectNoAccessibilityViolations(page, `${screenName} in dark mode`);
  }
  await changeLanguage(testLanguage);
}

/** Saves the visible screen in each variant if SCREENSHOT_DIRECTORY is set, and checks it with axe. */
export async function checkScreen(page: Page, screenName: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await saveScreenshots(page, outputDirectory, screenName);
  await expectNoAccessibilityViolations(page, screenName);
}
