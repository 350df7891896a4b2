import range from 'lodash/range';
import { startFakeApi, type FakeApi } from '../../dev/fakeApi/startFakeApi';
import { addTrip, addVehicle } from '../../test/fixtures';
import {
  answerWithError,
  dropRequest,
  interceptNextRequest,
  interceptRequests,
  recordRequests,
  runDuringRequest,
} from '../../test/networkFaults';
import { createDevicePair, createOnboardedDevice, signInTestDevice, syncInOrder } from '../../test/signedInDevice';
import { readSyncedState } from '../../test/syncedState';
import { appendChangeLogEntry } from '../logbook/trips/changeLog';
import { getEntitlement } from '../logbook/entitlement';
import { commitChange, type Logbook } from '../logbook/logbook';
import { countUnsentChanges, hasUnsentTripChange } from '../logbook/outbox';
import { findOrCreatePartner } from '../logbook/records/partners';
import { findTripDefaults } from '../logbook/preferences';
import { getCursor } from '../logbook/sync/pullState';
import { findPlainRecord, savePlainRecord } from '../logbook/records/records';
import { deleteTrip, editTrip } from '../logbook/trips/tripCommands';
import type { PullProgress } from './syncStatus';

let api: FakeApi;
beforeAll(async () => {
  api = await startFakeApi();
});
afterAll(() => api.stop());

function appendNotes(logbook: Logbook, tripId: string, notes: string[]): void {
  commitChange(logbook, () =>
    notes.forEach((newValue) =>
      appendChangeLogEntry(logbook, { tripId, field: 'appendedNote', oldValue: '', newValue }),
    ),
  );
}

describe('push', () => {
  test('every record type reaches a second device', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    const { logbook, vehicle } = first;
    const rates = { rateBusinessCentPerKm: 38, rateCommuteCentPerKm: 30 };
    const home = { name: 'Home', kind: 'home', address: '', lat: 51.98, lon: 7.78, radiusMeters: 150 } as const;
    const reading = { vehicleId: vehicle.id, odometerKm: 49_000, readAt: trip.endAt };
    savePlainRecord(logbook, 'ratePeriods', { id: '2027-01-01', ...rates, deleted: false });
    savePlainRecord(logbook, 'savedLocations', { id: logbook.createId(), ...home, deleted: false });
    savePlainRecord(logbook, 'odometerReadings', { id: logbook.createId(), ...reading, deleted: false });
    editTrip(logbook, trip.id, { partnerId: findOrCreatePartner(logbook, 'Nordwerk GmbH').id });
    appendNotes(logbook, trip.id, ['Detour']);
    await syncInOrder(first, second);
    expect(readSyncedState(second.logbook).plainRecords).toHaveLength(6);
    expect(readSyncedState(second.logbook)).toEqual(readSyncedState(logbook));
  });

  test('an older edit of a vehicle is replaced by the newer one', async () => {
    const { first, second } = await createDevicePair(api.url);
    savePlainRecord(first.logbook, 'vehicles', { ...first.vehicle, name: 'Older' });
    second.services.clock.advanceTime(60_000);
    savePlainRecord(second.logbook, 'vehicles', { ...first.vehicle, name: 'Newer' });
    await syncInOrder(second, first);
    expect(findPlainRecord(first.logbook, 'vehicles', first.vehicle.id)?.name).toBe('Newer');
  });

  test('an edit of a vehicle during its request is sent afterwards', async () => {
    const { first, second } = await createDevicePair(api.url);
    const renameVehicle = (name: string) => savePlainRecord(first.logbook, 'vehicles', { ...first.vehicle, name });
    renameVehicle('Golf');
    interceptNextRequest(
      first,
      'PUT /vehicles',
      runDuringRequest(() => renameVehicle('Golf Variant')),
    );
    await syncInOrder(first, second);
    expect(findPlainRecord(second.logbook, 'vehicles', first.vehicle.id)?.name).toBe('Golf Variant');
  });

  test('a trip deleted before its first sync still counts after a reinstall', async () => {
    const device = await createOnboardedDevice(api.url);
    deleteTrip(device.logbook, addTrip(device.logbook).id);
    await device.sync();
    expect(getEntitlement((await signInTestDevice(api.url, device.email)).logbook).freeTripsLeft).toBe(19);
  });

  test.each([400, 500])('a trip that gets a %d stays unsent and blocks nothing else', async (status) => {
    const { first, second } = await createDevicePair(api.url);
    const [rejectedTrip, validTrip] = [addTrip(first.logbook), addTrip(first.logbook)];
    const pulledVehicle = addVehicle(second.logbook);
    await second.sync();
    interceptRequests(first, `PUT /trips/${rejectedTrip.id}`, answerWithError(status));
    await expect(first.sync()).rejects.toMatchObject({ status });
    expect([rejectedTrip, validTrip].map(({ id }) => hasUnsentTripChange(first.logbook, id))).toEqual([true, false]);
    expect(findPlainRecord(first.logbook, 'vehicles', pulledVehicle.id)).toBeDefined();
  });

  test('an invalid change log entry does not block its batch', async () => {
    const { first, trip } = await createDevicePair(api.url);
    appendNotes(first.logbook, trip.id, ['First', 'x'.repeat(4001), 'Third', 'Fourth']);
    await expect(first.sync()).rejects.toMatchObject({ status: 400 });
    expect(countUnsentChanges(first.logbook)).toBe(1);
  });

  test.each([
    ['count', 501, 'Note'],
    ['bytes', 100, '€'.repeat(4000)],
  ])('change log batches are split by %s', async (_limit, entryCount, note) => {
    const { first, trip } = await createDevicePair(api.url);
    appendNotes(first.logbook, trip.id, Array(entryCount).fill(note));
    const requests = recordRequests(first);
    await first.sync();
    expect(requests.filter((request) => request === 'POST /changelog')).toHaveLength(2);
  });

  test('a backlog is sent six requests at a time', async () => {
    const device = await createOnboardedDevice(api.url);
    range(70).forEach(() => addTrip(device.logbook));
    const concurrencyLevels: number[] = [];
    let openRequestCount = 0;
    interceptRequests(device, 'PUT', (_config, send) => {
      concurrencyLevels.push((openRequestCount += 1));
      return send().finally(() => (openRequestCount -= 1));
    });
    await device.sync();
    expect([concurrencyLevels.length, Math.max(...concurrencyLevels)]).toEqual([70, 6]);
  });

  test('an outage ends the sync without trying the rest of the backlog', async () => {
    const device = await createOnboardedDevice(api.url);
    range(30).forEach(() => addTrip(device.logbook));
    const answerUnavailable = jest.fn(answerWithError(503));
    interceptRequests(device, '', answerUnavailable);
    await expect(device.sync()).rejects.toMatchObject({ kind: 'server' });
    expect(answerUnavailable).toHaveBeenCalledTimes(6);
  });

  test('a hotspot login page in place of a response is a failure', async () => {
    const { first, trip } = await createDevicePair(api.url);
    editTrip(first.logbook, trip.id, { purpose: 'Workshop' });
    interceptRequests(first, '', async (config) => ({
      status: 200,
      statusText: '',
      data: '<html>',
      headers: {},
      config,
    }));
    await expect(first.sync()).rejects.toMatchObject({ kind: 'server' });
    expect(hasUnsentTripChange(first.logbook, trip.id)).toBe(true);
  });
});

describe('pull', () => {
  test('without changes it is one request and no commit', async () => {
    const { second } = await createDevicePair(api.url);
    const { version } = second.logbook.changes.getState();
    const requests = recordRequests(second);
    await second.sync();
    expect(requests).toEqual(['GET /me']);
    expect(second.logbook.changes.getState().version).toBe(version);
  });

  test('it requests only the changed collections', async () => {
    const { first, second } = await createDevicePair(api.url);
    addVehicle(first.logbook);
    await first.sync();
    const requests = recordRequests(second);
    await second.sync();
    expect(requests).toEqual(['GET /me', 'GET /vehicles']);
  });

  test('a page that fails to be stored does not advance the cursor', async () => {
    const { first, second } = await createDevicePair(api.url);
    addTrip(first.logbook);
    await first.sync();
    const cursor = getCursor(second.logbook, 'trips');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    second.logbook.database.executeScript(
      "CREATE TRIGGER full_disk BEFORE INSERT ON trips BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
    await expect(second.sync()).rejects.toThrow('disk is full');
    expect(getCursor(second.logbook, 'trips')).toBe(cursor);
  });
});

describe('restore', () => {
  let email: string;
  beforeAll(async () => {
    const { first, trip } = await createDevicePair(api.url);
    appendNotes(first.logbook, trip.id, Array(597).fill('Note'));
    await first.sync();
    email = first.email;
  });

  test('it reports progress up to the total, and then opens the gate', async () => {
    const device = await signInTestDevice(api.url, email);
    const reports: (PullProgress | null)[] = [];
    device.syncEngine.statusStore.subscribe(({ restoreProgress }) => reports.push(restoreProgress));
    expect(device.syncEngine.statusStore.getState().isRestored).toBe(false);
    await device.sync();
    expect(reports).toContainEqual({ receivedCount: 3, totalCount: 600 });
    expect(reports).toContainEqual({ receivedCount: 600, totalCount: 600 });
    expect(device.syncEngine.statusStore.getState().isRestored).toBe(true);
  });

  test('an interrupted one keeps the gate closed, and resumes after the stored pages', async () => {
    const device = await signInTestDevice(api.url, email);
    interceptRequests(device, 'GET /changelog', (config, send) =>
      config.params.since > 0 ? dropRequest(config, send) : send(),
    );
    await device.syncEngine.requestSync();
    expect(device.syncEngine.statusStore.getState()).toMatchObject({ isRestored: false, failure: 'timeout' });

    const requests = recordRequests(device);
    await device.sync();
    expect(new Set(requests)).toEqual(new Set(['GET /me', 'GET /changelog']));
    expect(readSyncedState(device.logbook).entries).toHaveLength(597);
  });

  test('new trips get the vehicle of the recent trips, not the first one that was pulled', async () => {
    const first = await createOnboardedDevice(api.url);
    const usualVehicle = addVehicle(first.logbook, { name: 'Kangoo' });
    await first.sync();
    addTrip(first.logbook, { vehicleId: usualVehicle.id });
    await first.sync();
    const second = await signInTestDevice(api.url, first.email);

    await second.sync();

    expect(findTripDefaults(second.logbook)?.vehicleId).toBe(usualVehicle.id);
  });

  test('a new account needs none', async () => {
    expect((await signInTestDevice(api.url)).syncEngine.statusStore.getState().isRestored).toBe(true);
  });
});
