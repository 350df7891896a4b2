import { createDriveOfLength, generateDriveFixes } from '../../dev/drives/drives';
import { deliverFixes, listAllTrips } from '../../dev/drives/recordFixes';
import { startFakeApi, type FakeApi } from '../../dev/fakeApi/startFakeApi';
import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { signIn } from '../../dev/signIn';
import { addTrip } from '../../test/fixtures';
import {
  answerWithError,
  dropRequest,
  dropResponse,
  interceptNextRequest,
  interceptRequests,
  runDuringRequest,
} from '../../test/networkFaults';
import { createDevicePair, createEmail, createOnboardedDevice, type SyncTestDevice } from '../../test/signedInDevice';
import { waitUntil } from '../../test/waitUntil';
import { createApiClient } from '../api/apiClient';
import { readDraft, writeDraft } from '../logbook/trips/draftStore';
import { countUnsentChanges } from '../logbook/outbox';
import { findTrip } from '../logbook/trips/tripStore';
import { getRuntime } from '../runtime/runtime';
import { addPendingDeletion } from './pendingDeletions';
import { createTokenStore } from './tokenStore';

const SIGNED_OUT = { user: null, isExpired: false };

let api: FakeApi;
beforeAll(async () => {
  api = await startFakeApi();
});
afterAll(() => api.stop());

/** A new process on the same device: another `services` object gets another runtime. */
function relaunch({ services }: Pick<SyncTestDevice, 'services'>) {
  return getRuntime({ ...services });
}

function listDatabaseNames({ services }: SyncTestDevice): string[] {
  return [...services.databases.exportFiles().keys()];
}

/** Drives 3 km without parking, so that the trip stays open. */
async function startDrive({ services }: SyncTestDevice): Promise<void> {
  await deliverFixes(services, generateDriveFixes(createDriveOfLength(3), services.clock.getTime() + 600_000));
}

describe('a 401', () => {
  async function createExpiredDevice() {
    const device = await createOnboardedDevice(api.url);
    const trip = addTrip(device.logbook);
    writeDraft(device.logbook, trip.id, { purpose: 'Half typed' });
    api.expireSessions();
    await device.syncEngine.requestSync();
    return { ...device, trip };
  }

  test('marks the session as expired', async () => {
    expect((await createExpiredDevice()).runtime.sessionStore.getState().isExpired).toBe(true);
  });

  test('keeps drafts and unsent trips, which sync after the next sign-in', async () => {
    const { runtime, logbook, trip, email, sync } = await createExpiredDevice();
    await signIn(runtime, email);
    await sync();
    expect(runtime.sessionStore.getState().isExpired).toBe(false);
    expect(readDraft(logbook, trip.id)).toEqual({ purpose: 'Half typed' });
    expect(findTrip(logbook, trip.id)?.revision).toBeGreaterThan(0);
  });

  test('does not stop recording', async () => {
    const device = await createExpiredDevice();
    await startDrive(device);
    expect((await device.workspace.recorder.stopTrip())?.gpsKm).toBeCloseTo(3, 0);
  });

  test("does not let the next user's session send the previous user's records", async () => {
    const { runtime, syncEngine } = await createExpiredDevice();
    await signIn(runtime, createEmail());
    await syncEngine.requestSync();
    expect(await runtime.getWorkspace()?.api.getAccount()).toMatchObject({ revision: 0 });
    expect(runtime.sessionStore.getState().isExpired).toBe(false);
  });

  test('for a token that has been replaced since is ignored', async () => {
    const device = await createOnboardedDevice(api.url);
    api.expireSessions();
    interceptNextRequest(
      device,
      'GET /me',
      runDuringRequest(() => signIn(device.runtime, device.email)),
    );
    await device.syncEngine.requestSync();
    expect(device.runtime.sessionStore.getState().isExpired).toBe(false);
  });
});

describe('the keychain', () => {
  test('being locked is no sign-out, and recording continues', async () => {
    const device = await createOnboardedDevice(api.url);
    device.services.secureStore.isLocked = true;
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const runtime = relaunch(device);
    await runtime.getWorkspace()?.syncEngine.requestSync();
    await startDrive(device);
    expect(runtime.getWorkspace()?.syncEngine.statusStore.getState().failure).toBe('device');
    expect(runtime.sessionStore.getState()).toEqual({ user: device.workspace.user, isExpired: false });
    expect((await device.workspace.recorder.stopTrip())?.gpsKm).toBeCloseTo(3, 0);
  });

  test('having no token, as after restoring a backup, leads to sign-in', async () => {
    const device = await createOnboardedDevice(api.url);
    device.services.secureStore.items.clear();
    const runtime = relaunch(device);
    await runtime.getWorkspace()?.syncEngine.requestSync();
    expect(runtime.sessionStore.getState()).toEqual({ user: device.workspace.user, isExpired: true });
  });

  test('loses the token of an earlier installation at the first launch', async () => {
    const services = await createNodeServices();
    await createTokenStore(services.secureStore).saveToken(services.createId(), 'earlier-token');
    const runtime = getRuntime(services);
    await waitUntil(() => services.secureStore.items.size === 0);
    expect(runtime.sessionStore.getState()).toEqual(SIGNED_OUT);
  });
});

describe('signing out', () => {
  test('revokes the session and deletes its token', async () => {
    const { runtime, services, workspace } = await createOnboardedDevice(api.url);
    const token = await runtime.account.getSessionApi(workspace.user.id).getToken();
    await runtime.account.signOut();
    const { httpAdapter } = services.network;
    const revokedApi = createApiClient({ baseUrl: api.url, httpAdapter, getToken: async () => token });
    await expect(revokedApi.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(services.secureStore.items.size).toBe(0);
  });

  test('works offline, and keeps unsent changes for the next sign-in', async () => {
    const { runtime, services, logbook, email } = await createOnboardedDevice(api.url);
    const trip = addTrip(logbook);
    services.network.setOnline(false);
    await runtime.account.signOut();
    expect(runtime.sessionStore.getState()).toEqual(SIGNED_OUT);

    services.network.setOnline(true);
    await signIn(runtime, email);
    await runtime.getWorkspace()?.syncEngine.syncNow();
    expect(findTrip(logbook, trip.id)?.revision).toBeGreaterThan(0);
  });

  test('ends the open trip and stops recording', async () => {
    const device = await createOnboardedDevice(api.url);
    await startDrive(device);
    await device.runtime.account.signOut();
    await startDrive(device);
    expect(listAllTrips(device.logbook)).toMatchObject([{ status: 'draft' }]);
  });
});

describe('deleting the account', () => {
  test('removes all local data', async () => {
    const device = await createOnboardedDevice(api.url);
    const { files, notifications, secureStore } = device.services;
    const deleteExportFiles = jest.spyOn(files, 'deleteExportFiles');
    const reminder = {
      id: 'reminder',
      channel: 'reminders',
      title: '',
      body: '',
      target: { type: 'reviewQueue' },
    } as const;
    await notifications.schedule(reminder, Infinity);
    await startDrive(device);
    await device.runtime.account.deleteAccount();
    expect(device.runtime.sessionStore.getState()).toEqual(SIGNED_OUT);
    expect(listDatabaseNames(device)).toEqual(['device']);
    expect([secureStore.items.size, notifications.scheduled.size, notifications.shown.size]).toEqual([0, 0, 0]);
    expect(deleteExportFiles).toHaveBeenCalled();
  });

  test.each([
    ['times out', dropRequest],
    ['gets a 500', answerWithError(500)],
  ])('removes nothing if the request %s', async (_failure, interceptor) => {
    const device = await createOnboardedDevice(api.url);
    addTrip(device.logbook);
    interceptRequests(device, 'DELETE /me', interceptor);
    await expect(device.runtime.account.deleteAccount()).rejects.toMatchObject({ name: 'ApiError' });
    expect(device.runtime.getWorkspace()).toBe(device.workspace);
    expect(countUnsentChanges(device.logbook)).toBe(1);
  });

  test('succeeds if only the response was lost', async () => {
    const device = await createOnboardedDevice(api.url);
    interceptRequests(device, 'DELETE /me', dropResponse);
    await device.runtime.account.deleteAccount();
    expect(listDatabaseNames(device)).toEqual(['device']);
  });

  test('wipes the other device, which learns of it through the WebSocket', async () => {
    const { first, second } = await createDevicePair(api.url);
    second.syncEngine.start();
    await second.sync();
    await first.runtime.account.deleteAccount();
    await waitUntil(() => listDatabaseNames(second).length === 1);
    expect(second.runtime.sessionStore.getState()).toEqual(SIGNED_OUT);
  });

  test('keeps the database until the screens have unmounted', async () => {
    const device = await createOnboardedDevice(api.url);
    const { runtime, workspace } = device;
    const unregisterMount = runtime.getMountCounter(workspace.user.id).registerMount();
    const deletion = runtime.account.deleteAccount();
    await waitUntil(() => runtime.sessionStore.getState().user === null);
    expect(listDatabaseNames(device)).toHaveLength(3);
    unregisterMount();
    await deletion;
    expect(listDatabaseNames(device)).toEqual(['device']);
  });

  test('is completed at the next launch if the app ended midway', async () => {
    const device = await createOnboardedDevice(api.url);
    addPendingDeletion(device.runtime.deviceStorage, device.workspace.user.id);
    const runtime = relaunch(device);
    await waitUntil(() => listDatabaseNames(device).length === 1);
    expect(runtime.sessionStore.getState()).toEqual(SIGNED_OUT);
  });
});
