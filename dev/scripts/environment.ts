import { existsSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const environmentFilePath = path.join(PROJECT_DIRECTORY, '.env');
if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);

export const API_PORT = Number(process.env.API_PORT ?? 8080);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
/** Set it to this computer's LAN address to reach the dev servers from a phone. */
export const DEV_HOST = process.env.DEV_HOST ?? '127.0.0.1';
export const API_URL = `http://${DEV_HOST}:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Stops Expo from contacting its services and from downloading React Native DevTools. */
export const EXPO_OFFLINE_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}
