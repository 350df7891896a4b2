import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DEV_HOST,
  EXPO_OFFLINE_VARIABLES,
  findChromiumPath,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './dev/scripts/environment';

const SERVER_START_TIMEOUT_MS = 600_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: process.env.SCREENSHOT_DIRECTORY ? 300_000 : 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  // The servers of a running `npm run dev` are reused.
  webServer: [
    {
      name: 'Go server',
      command: 'go -C server run ./dev',
      env: { PORT: String(API_PORT), HOST: DEV_HOST },
      url: `${API_URL}/ready`,
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'Preview',
      command: `npx expo export dev --platform web && npx sirv dev/dist --quiet --port ${PREVIEW_PORT}`,
      // NativeWind also loads the release's app.config.ts, which requires an https URL. Each test passes in API_URL.
      env: { ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: 'https://api.wegbuch.example' },
      url: PREVIEW_URL,
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
