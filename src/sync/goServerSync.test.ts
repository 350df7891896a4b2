import { millisecondsInHour } from 'date-fns/constants';
import range from 'lodash/range';
import { userInfo } from 'node:os';
import { Client, defaults } from 'pg';
import { createDriveOfLength } from '../../dev/drives/drives';
import { listAllTrips } from '../../dev/drives/recordFixes';
import { replayDrive } from '../../dev/drives/replayDrive';
import { signIn } from '../../dev/signIn';
import { addTrip } from '../../test/fixtures';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer, type GoServer } from '../../test/goServer';
import { dropRequest, interceptNextRequest, interceptRequests } from '../../test/networkFaults';
import { createDevicePair, createOnboardedDevice, signInTestDevice, syncInOrder } from '../../test/signedInDevice';
import { readSyncedState } from '../../test/syncedState';
import { waitUntil } from '../../test/waitUntil';
import { COLLECTIONS } from '../api/wireFormat';
import { decodeRoute } from '../domain/route';
import type { Trip } from '../domain/trip';
import { commitDraft } from '../logbook/trips/draftCommands';
import { countUnsentChanges, hasUnsentTripChange } from '../logbook/outbox';
import { hasOverlappingTrip } from '../logbook/trips/overlaps';
import { editTrip, markTripReviewed } from '../logbook/trips/tripCommands';
import { getTrip } from '../logbook/trips/tripStore';
import { pullCollections } from './pull';
import { getTripSyncState } from './syncStatus';

let server: GoServer;
beforeAll(async () => {
  server = await startGoServer();
}, GO_SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

async function queryServerRows(sql: string, parameters: string[]): Promise<Record<string, unknown>[]> {
  // Like the Go driver, fall back to the system user; pg itself reads only $USER, which may be unset.
  defaults.user = userInfo().username;
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

test('acceptance check 6: text typed in flight mode is kept, with a sync error until the device is online', async () => {
  const { first: device, trip } = await createDevicePair(server.url);
  const { logbook, services, syncEngine } = device;
  const getSyncState = () => getTripSyncState(hasUnsentTripChange(logbook, trip.id), syncEngine.statusStore.getState());
  syncEngine.start();
  try {
    services.network.setOnline(false);
    commitDraft(logbook, trip.id, { purpose: 'Workshop' });
    expect([getTrip(logbook, trip.id).purpose, getSyncState()]).toEqual(['Workshop', 'error']);

    services.network.setOnline(true);
    await waitUntil(() => getSyncState() === 'synced');
    expect(await queryServerRows('SELECT purpose FROM trips WHERE id = $1', [trip.id])).toEqual([
      { purpose: 'Workshop' },
    ]);
  } finally {
    await syncEngine.stop();
  }
});

test('acceptance check 11: the server holds the polyline, but no time or speed per point', async () => {
  const { logbook, runtime, services, workspace, sync } = await createOnboardedDevice(server.url);
  await replayDrive(services, runtime, createDriveOfLength(3));
  await sync();
  const trip = listAllTrips(logbook)[0] as Trip;
  const [row = {}] = await queryServerRows('SELECT * FROM trips WHERE id = $1', [trip.id]);
  const timeColumns = Object.keys(row).filter((column) => row[column] instanceof Date);
  const waypointColumns = await queryServerRows(
    "SELECT column_name FROM information_schema.columns WHERE table_schema = 'public' AND table_name || column_name ~ $1",
    ['waypoint|speed|accuracy'],
  );

  expect(row.simplified_route).toBe(trip.simplifiedRoute);
  expect(Object.keys(decodeRoute(trip.simplifiedRoute)[1] ?? {})).toEqual(['lat', 'lon']);
  expect(workspace.recorder.listWaypoints([trip.id]).length).toBeGreaterThan(decodeRoute(trip.simplifiedRoute).length);
  expect(timeColumns.sort()).toEqual(['end_at', 'start_at', 'updated_at']);
  expect(waypointColumns).toEqual([]);
});

test('acceptance check 12: after deleting the account, the same e-mail address has no trips', async () => {
  const { first: device, trip } = await createDevicePair(server.url);
  await device.runtime.account.deleteAccount();
  await signIn(device.runtime, device.email);
  const workspace = device.runtime.getWorkspace();
  await workspace?.syncEngine.syncNow();
  expect(workspace && listAllTrips(workspace.logbook)).toEqual([]);
  expect(await queryServerRows('SELECT 1 FROM trips WHERE id = $1', [trip.id])).toEqual([]);
});

test('a drive that two devices record is flagged as an overlap on both trips', async () => {
  const { first, second } = await createDevicePair(server.url, { startAt: 0 });
  for (const { services, runtime } of [first, second]) await replayDrive(services, runtime, createDriveOfLength(3));
  await syncInOrder(first, second, first);
  for (const { logbook } of [first, second]) {
    expect(listAllTrips(logbook).map((trip) => hasOverlappingTrip(logbook, trip))).toEqual([false, true, true]);
  }
});

test('a classification survives a PUT that times out and a pull of the older copy', async () => {
  const first = await createOnboardedDevice(server.url);
  const second = await signInTestDevice(server.url, first.email);
  const trip = await first.workspace.api.putRecord('trips', addTrip(first.logbook));
  editTrip(first.logbook, trip.id, { category: 'business' });
  interceptNextRequest(first, 'PUT /trips', dropRequest);
  await expect(first.sync()).rejects.toMatchObject({ kind: 'timeout' });
  await pullCollections(first.workspace.api, first.logbook, COLLECTIONS);
  await syncInOrder(first, second);
  expect(getTrip(second.logbook, trip.id).category).toBe('business');
});

test('the later edit of a device whose clock is an hour behind survives', async () => {
  const { first, second, trip } = await createDevicePair(server.url);
  second.services.clock.advanceTime(-millisecondsInHour);
  editTrip(first.logbook, trip.id, { purpose: 'Earlier' });
  await syncInOrder(first, second);
  editTrip(second.logbook, trip.id, { purpose: 'Later' });
  await syncInOrder(second, first);
  expect(getTrip(first.logbook, trip.id).purpose).toBe('Later');
});

test('killing the server during a sync loses nothing', async () => {
  const device = await createOnboardedDevice(server.url);
  range(40).forEach(() => markTripReviewed(device.logbook, addTrip(device.logbook, { category: 'private' }).id));
  let responseCount = 0;
  let killing: Promise<void> | undefined;
  interceptRequests(device, 'PUT /trips', async (_config, send) => {
    const response = await send();
    responseCount += 1;
    if (responseCount === 15) killing = server.kill();
    return response;
  });
  await expect(device.sync()).rejects.toMatchObject({ kind: 'offline' });
  await killing;

  await server.restart();
  await device.sync();
  const restoredDevice = await signInTestDevice(server.url, device.email);
  await restoredDevice.sync();
  const restoredState = readSyncedState(restoredDevice.logbook);
  expect([countUnsentChanges(device.logbook), restoredState.trips.length, restoredState.entries.length]).toEqual([
    0, 40, 40,
  ]);
  expect(restoredState).toEqual(readSyncedState(device.logbook));
});
