import { test as baseTest, expect } from '@playwright/test';
import { createApp, type App } from './support/app';

/** Adds the `app` fixture. A test fails if the page throws an uncaught error. */
export const test = baseTest.extend<{ app: App }>({
  app: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(createApp(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
