import axios from 'axios';
import concurrently from 'concurrently';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { DEMO_EMAIL } from '../demo/demoEmail';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import {
  API_PORT,
  API_URL,
  DEV_HOST,
  EXPO_OFFLINE_VARIABLES,
  PREVIEW_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
} from './environment';

const POLL_INTERVAL_MS = 300;
const usesFakeApi = process.argv.includes('--fake-api');

/** Polls without a timeout: if a server fails to start, its exit ends this process. */
async function waitUntilReachable(url: string): Promise<void> {
  while (!(await axios.get(url).catch(() => false))) await sleep(POLL_INTERVAL_MS);
}

function startServers(): Promise<unknown> {
  const apiServer = {
    name: 'api',
    command: usesFakeApi ? 'tsx dev/fakeApi/main.ts' : 'go -C server run ./dev',
    env: { PORT: API_PORT, HOST: DEV_HOST },
  };
  const expoServer = {
    name: 'app',
    command: `expo start dev --dev-client --port ${PREVIEW_PORT} ${DEV_HOST === '127.0.0.1' ? '--localhost' : '--lan'}`,
    env: { ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: API_URL },
  };
  return concurrently([apiServer, expoServer], { cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure'] }).result;
}

async function announceWhenReady(): Promise<void> {
  await waitUntilReachable(`${API_URL}/ready`);
  await seedDemoAccount(API_URL);
  await waitUntilReachable(`${PREVIEW_URL}/status`);
  console.log(`
Wegbuch is running. Ctrl-C stops it.

  Browser preview     ${PREVIEW_URL}
  Development build   http://${DEV_HOST}:${PREVIEW_PORT}
  API                 ${API_URL}${usesFakeApi ? ' (in-memory fake)' : ''}

  Sign in as ${DEMO_EMAIL} for a year of trips, or with any other address for an empty account.
  The code is printed here. The dev panel signs in with one tap and replays drives.
`);
}

if (!usesFakeApi && !which.sync('go', { nothrow: true })) {
  console.error('Go is not on PATH. Install it, or use `npm run dev:fake`, which needs neither Go nor PostgreSQL.');
  process.exit(1);
}

startServers().then(
  () => process.exit(0),
  () => process.exit(1),
);
announceWhenReady().catch((error: unknown) => console.error('Creating the demo account failed:', error));
