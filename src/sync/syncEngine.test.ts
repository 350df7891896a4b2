import times from 'lodash/times';
import { startFakeApi, type FakeApi } from '../../dev/fakeApi/startFakeApi';
import { addTrip } from '../../test/fixtures';
import {
  answerWithError,
  interceptNextRequest,
  interceptRequests,
  recordRequests,
  runDuringRequest,
} from '../../test/networkFaults';
import { createDevicePair, createOnboardedDevice, type SyncTestDevice } from '../../test/signedInDevice';
import { waitUntil } from '../../test/waitUntil';
import { countUnsentChanges } from '../logbook/outbox';
import { updatePreferences } from '../logbook/preferences';
import { findTrip } from '../logbook/trips/tripStore';
import { getBackoffDelayMs } from './backoff';
import { getTripSyncState } from './syncStatus';

let api: FakeApi;
const startedDevices: SyncTestDevice[] = [];

beforeAll(async () => {
  api = await startFakeApi();
});
afterAll(() => api.stop());
afterEach(async () => {
  await Promise.all(startedDevices.splice(0).map(({ syncEngine }) => syncEngine.stop()));
  jest.useRealTimers();
});

/** Fakes the engine's timers. Sockets keep working. */
function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'] });
}

function getStatus({ syncEngine }: SyncTestDevice) {
  return syncEngine.statusStore.getState();
}

async function startEngine(device: SyncTestDevice): Promise<void> {
  startedDevices.push(device);
  device.syncEngine.start();
  await device.syncEngine.requestSync();
}

/** Replaces the WebSocket with one that never connects, and returns the list of connection attempts. */
function replaceSocket({ services }: SyncTestDevice) {
  return jest.spyOn(services.network, 'openSocket').mockImplementation(() => jest.fn());
}

describe('a started engine syncs', () => {
  test('after a change', async () => {
    const device = await createOnboardedDevice(api.url);
    await startEngine(device);
    const trip = addTrip(device.logbook);
    await waitUntil(() => countUnsentChanges(device.logbook) === 0);
    expect((await device.workspace.api.listRecords('trips', { since: 0 })).records).toMatchObject([{ id: trip.id }]);
  });

  test('when the WebSocket announces a change of another device', async () => {
    const { first, second } = await createDevicePair(api.url);
    await startEngine(second);
    const trip = addTrip(first.logbook);
    await first.sync();
    await waitUntil(() => findTrip(second.logbook, trip.id) !== undefined);
    expect(findTrip(second.logbook, trip.id)).toEqual(findTrip(first.logbook, trip.id));
  });

  test.each([
    ['on reconnect', ({ services }: SyncTestDevice) => services.network.setOnline],
    ['on foreground', ({ services }: SyncTestDevice) => services.appState.setForeground],
  ])('%s', async (_trigger, getSwitch) => {
    const device = await createOnboardedDevice(api.url);
    replaceSocket(device);
    await startEngine(device);
    getSwitch(device)(false);
    const requests = recordRequests(device);
    getSwitch(device)(true);
    await waitUntil(() => requests.length > 0);
    expect(requests).toEqual(['GET /me']);
  });

  test('at once if the app goes to the background with an unsent change', async () => {
    const device = await createOnboardedDevice(api.url);
    installFakeTimers();
    await startEngine(device);
    addTrip(device.logbook);
    device.services.appState.setForeground(false);
    await waitUntil(() => countUnsentChanges(device.logbook) === 0);
    expect(getStatus(device).failure).toBeNull();
  });

  test('not because of its own commits, or of a commit that leaves nothing to send', async () => {
    const device = await createOnboardedDevice(api.url);
    replaceSocket(device);
    installFakeTimers();
    addTrip(device.logbook);
    await startEngine(device);
    updatePreferences(device.logbook, { minimumTripKm: 1 });
    expect([getStatus(device).isSyncing, jest.getTimerCount()]).toEqual([false, 0]);
  });
});

test('an engine that is not started sends nothing by itself', async () => {
  const device = await createOnboardedDevice(api.url);
  installFakeTimers();
  addTrip(device.logbook);
  expect([getStatus(device).isSyncing, jest.getTimerCount()]).toEqual([false, 0]);
});

test('requests during a sync share one further sync', async () => {
  const device = await createOnboardedDevice(api.url);
  const onRequest = jest.fn().mockImplementationOnce(() => {
    times(3, device.syncEngine.requestSync);
  });
  interceptRequests(device, 'GET /me', runDuringRequest(onRequest));
  await device.sync();
  expect(onRequest).toHaveBeenCalledTimes(2);
});

describe('after a failure', () => {
  async function startFailingEngine(status: number, headers = {}) {
    const device = await createOnboardedDevice(api.url);
    replaceSocket(device);
    installFakeTimers();
    interceptNextRequest(device, 'GET /me', answerWithError(status, {}, headers));
    await startEngine(device);
    return device;
  }

  test('the engine retries, and the success clears the failure', async () => {
    const device = await startFailingEngine(503);
    expect(getStatus(device).failure).toBe('server');
    await jest.advanceTimersByTimeAsync(2000);
    await waitUntil(() => !getStatus(device).isSyncing);
    expect(getStatus(device).failure).toBeNull();
  });

  test('the retry waits for Retry-After', async () => {
    const device = await startFailingEngine(429, { 'retry-after': '60' });
    const requests = recordRequests(device);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(requests).toEqual([]);
    await jest.advanceTimersByTimeAsync(1000);
    await waitUntil(() => requests.length > 0);
  });

  test.each([
    [1, 2000],
    [4, 16_000],
    [2000, 300_000],
  ])('the delay after %d failures is between half of %d ms and all of it', (failureCount, maxDelayMs) => {
    expect(getBackoffDelayMs(failureCount)).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(getBackoffDelayMs(failureCount)).toBeLessThanOrEqual(maxDelayMs);
  });

  test('stop leaves no timer', async () => {
    const device = await startFailingEngine(503);
    addTrip(device.logbook);
    await device.syncEngine.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the WebSocket', () => {
  test('reconnects after it closes', async () => {
    const device = await createOnboardedDevice(api.url);
    const openSocket = replaceSocket(device);
    installFakeTimers();
    await startEngine(device);
    openSocket.mock.calls[0]?.[2].onClose();
    await jest.advanceTimersByTimeAsync(2000);
    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['in the background', ({ services }: SyncTestDevice) => services.appState.setForeground(false)],
    ['by stop', ({ syncEngine }: SyncTestDevice) => syncEngine.stop()],
  ])('is closed %s', async (_cause, closeSocket) => {
    const device = await createOnboardedDevice(api.url);
    const openSocket = replaceSocket(device);
    await startEngine(device);
    await closeSocket(device);
    expect(openSocket.mock.results[0]?.value).toHaveBeenCalledTimes(1);
  });
});

test('stop aborts a request in flight, and its record stays unsent', async () => {
  const device = await createOnboardedDevice(api.url);
  addTrip(device.logbook);
  interceptNextRequest(device, 'PUT /trips', (_config, send) => {
    void device.syncEngine.stop();
    return send();
  });
  await device.syncEngine.requestSync();
  expect(countUnsentChanges(device.logbook)).toBe(1);
  expect(getStatus(device)).toMatchObject({ isSyncing: false, failure: null });
});

test.each([
  [false, { isOnline: false, failure: 'offline' }, 'synced'],
  [true, { isOnline: true, failure: null }, 'local'],
  [true, { isOnline: false, failure: null }, 'error'],
  [true, { isOnline: true, failure: 'timeout' }, 'error'],
] as const)('a trip with hasUnsentChange %s and status %j is %s', (hasUnsentChange, status, expectedState) => {
  expect(getTripSyncState(hasUnsentChange, status)).toBe(expectedState);
});
