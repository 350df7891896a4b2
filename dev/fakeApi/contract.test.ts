import { millisecondsInHour } from 'date-fns/constants';
import { strFromU8, unzipSync } from 'fflate';
import omit from 'lodash/omit';
import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/api/apiClient';
import { encodeRecord } from '../../src/api/wireFormat';
import type { ChangeLogEntry } from '../../src/domain/changeLog';
import type { Trip } from '../../src/domain/trip';
import { buildTrip } from '../../test/fixtures';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from '../../test/goServer';
import { createEmail, createOnboardedDevice, signInTestDevice } from '../../test/signedInDevice';
import { waitUntil } from '../../test/waitUntil';
import { createNodeServices } from '../fakes/createNodeServices';
import { waitForSignInCode } from '../signIn';
import { startFakeApi } from './startFakeApi';

const PAST_TIME = Date.parse('2024-03-01T08:00:00Z');
const FINALISED = { status: 'finalised', category: 'private' } as const;

function buildEntry(tripId: string): ChangeLogEntry {
  const change = { field: 'purpose', oldValue: 'Kickoff', newValue: 'Workshop', applied: true } as const;
  return { ...change, id: randomUUID(), tripId, at: PAST_TIME, deviceId: randomUUID(), deviceName: 'Pixel 9' };
}

describe.each([
  ['the fake API', startFakeApi],
  ['the Go server', startGoServer],
])('%s', (_name, startServer) => {
  let server: { url: string; stop(): Promise<void> };
  beforeAll(async () => {
    server = await startServer();
  }, GO_SERVER_START_TIMEOUT_MS);
  afterAll(() => server?.stop());

  async function createAccount() {
    const device = await createOnboardedDevice(server.url);
    const references = { vehicleId: device.vehicle.id, companyId: device.company.id, updatedAt: PAST_TIME };
    const createTrip = (fields: Partial<Trip> = {}) => buildTrip({ ...references, ...fields });
    const token = await device.runtime.account.getSessionApi(device.workspace.user.id).getToken();
    return { ...device, api: device.workspace.api, token, createTrip };
  }

  describe('sign-in', () => {
    let api: ApiClient;
    beforeAll(async () => {
      api = createApiClient({ baseUrl: server.url, httpAdapter: (await createNodeServices()).network.httpAdapter });
    });

    async function requestCode(email = createEmail()) {
      await api.requestSignInCode({ email });
      return { email, code: await waitForSignInCode(server.url, email) };
    }

    test('creates an empty account, whatever the letter case and outer spaces', async () => {
      const { email, code } = await requestCode();
      const { account } = await api.verifySignInCode({ email: ` ${email.toUpperCase()} `, code });
      expect(account).toMatchObject({ email, revision: 0, freeTripsUsed: 0, rateBusinessCentPerKm: 30 });
    });

    test('accepts a code once', async () => {
      const verification = await requestCode();
      await api.verifySignInCode(verification);
      await expect(api.verifySignInCode(verification)).rejects.toMatchObject({ status: 400, code: 'invalid_code' });
    });

    test('blocks the address after five wrong codes', async () => {
      const { email, code } = await requestCode();
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
        await expect(api.verifySignInCode({ email, code: wrongCode })).rejects.toMatchObject({ code: 'invalid_code' });
      }
      await expect(api.verifySignInCode({ email, code })).rejects.toMatchObject({
        code: 'too_many_attempts',
        retryAfterSeconds: expect.closeTo(900, -2),
      });
    });

    test('names the field of a malformed address', async () => {
      await expect(api.requestSignInCode({ email: 'lena' })).rejects.toMatchObject({ status: 400, field: 'email' });
    });

    test('is required for reading the account', async () => {
      await expect(api.getAccount()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    });

    test('allows the browser preview to call it', async () => {
      const headers = { Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'POST' };
      const response = await fetch(`${server.url}/auth/code`, { method: 'OPTIONS', headers });
      expect(response.headers.get('access-control-allow-origin')).toBe('*');
    });
  });

  describe('records', () => {
    let account: Awaited<ReturnType<typeof createAccount>>;
    let api: ApiClient;
    let otherSessionApi: ApiClient;
    beforeAll(async () => {
      account = await createAccount();
      api = account.api;
      otherSessionApi = (await signInTestDevice(server.url, account.email)).workspace.api;
    });

    const putTrip = (fields: Partial<Trip> = {}) => api.putRecord('trips', account.createTrip(fields));
    const createParts = () => [account.createTrip({ origin: 'derived' }), account.createTrip({ origin: 'derived' })];
    const createTombstone = ({ id, origin, revision }: Trip) => ({ id, origin, revision });

    async function putRawTrip(body: Record<string, unknown>) {
      const headers = { Authorization: `Bearer ${account.token}`, 'Content-Type': 'application/json' };
      const request = { method: 'PUT', headers, body: JSON.stringify(body) };
      const response = await fetch(`${server.url}/trips/${body.id}`, request);
      return { status: response.status, ...(await response.json()) };
    }

    test('a stored trip equals the sent one', async () => {
      const trip = account.createTrip({ purpose: 'Büro "Süd"; 🚗', simplifiedRoute: '_p~iF~ps|U_ulLnnqC' });
      expect(omit(await api.putRecord('trips', trip), 'revision')).toEqual(omit(trip, 'revision'));
    });

    test('a repeated write has no effect', async () => {
      const trip = await putTrip();
      expect(await otherSessionApi.putRecord('trips', { ...trip, revision: 0, updatedAt: PAST_TIME + 1 })).toEqual(
        trip,
      );
    });

    test('an older write loses', async () => {
      const olderVehicle = { ...account.vehicle, name: 'Older', updatedAt: PAST_TIME };
      expect(await api.putRecord('vehicles', olderVehicle)).toEqual(account.vehicle);
    });

    test('an updatedAt in the future is capped', async () => {
      expect((await putTrip({ updatedAt: Date.now() + millisecondsInHour })).updatedAt).toBeLessThanOrEqual(Date.now());
    });

    test('a stale revision is a conflict that carries the stored trip', async () => {
      const trip = await putTrip();
      await otherSessionApi.putRecord('trips', { ...trip, purpose: 'Other' });
      await expect(api.putRecord('trips', { ...trip, purpose: 'Own' })).rejects.toMatchObject({
        code: 'revision_conflict',
        serverCopies: { trips: [{ purpose: 'Other' }], tombstones: [] },
      });
    });

    test('a session does not conflict with its own write', async () => {
      const trip = await putTrip();
      expect(await api.putRecord('trips', { ...trip, purpose: 'Own', revision: 0 })).toMatchObject({ purpose: 'Own' });
    });

    test('a finalised trip can be neither changed nor deleted', async () => {
      const trip = await putTrip(FINALISED);
      await expect(api.putRecord('trips', { ...trip, notes: 'New' })).rejects.toMatchObject({ code: 'trip_finalised' });
      await expect(api.deleteTrip(trip)).rejects.toMatchObject({ code: 'trip_finalised' });
    });

    test('only finalising restores a deleted trip', async () => {
      const trip = await putTrip();
      await api.deleteTrip(trip);
      await expect(api.putRecord('trips', trip)).rejects.toMatchObject({ code: 'trip_deleted' });
      expect(await api.putRecord('trips', { ...trip, ...FINALISED })).toMatchObject(FINALISED);
    });

    test('a trip that was deleted before its first sync counts towards the free limit', async () => {
      const { freeTripsUsed } = await api.getAccount();
      await api.deleteTrip({ id: randomUUID(), origin: 'recorded', revision: 0 });
      expect((await api.getAccount()).freeTripsUsed).toBe(freeTripsUsed + 1);
    });

    test('a repeated replacement has no effect', async () => {
      const request = { tombstones: [createTombstone(await putTrip())], trips: createParts() };
      const storedCopies = await api.replaceTrips(request);
      expect(storedCopies.trips).toHaveLength(2);
      expect(await api.replaceTrips(request)).toEqual(storedCopies);
    });

    test('a finalised source rejects the whole replacement', async () => {
      const tombstones = [createTombstone(await putTrip()), createTombstone(await putTrip(FINALISED))];
      const { revision } = await api.getAccount();
      await expect(api.replaceTrips({ tombstones, trips: createParts() })).rejects.toMatchObject({
        code: 'trip_finalised',
        serverCopies: { trips: [{ status: 'draft' }, { status: 'finalised' }] },
      });
      expect((await api.getAccount()).revision).toBe(revision);
    });

    test('a pull pages through trips and tombstones in revision order', async () => {
      const since = (await api.getAccount()).revision;
      const firstTrip = await putTrip();
      const tombstone = await api.deleteTrip(await putTrip());
      const lastTrip = await putTrip();
      const firstPage = await api.listRecords('trips', { since, limit: 2 });
      const lastPage = await api.listRecords('trips', { since: firstPage.nextSince, limit: 2 });
      expect(firstPage).toMatchObject({ records: [firstTrip], tombstones: [tombstone], remainingCount: 1 });
      expect(lastPage).toMatchObject({ records: [lastTrip], nextSince: lastTrip.revision, remainingCount: 0 });
    });

    test('an entry is stored once, and one of an unknown trip is rejected', async () => {
      const [entry, orphanedEntry] = [buildEntry((await putTrip()).id), buildEntry(randomUUID())];
      const since = (await api.getAccount()).revision;
      expect(await api.appendChangeLogEntries([entry, orphanedEntry])).toEqual({ rejectedIds: [orphanedEntry.id] });
      await api.appendChangeLogEntries([{ ...entry, newValue: 'Changed' }]);
      expect((await api.listRecords('changeLogEntries', { since })).records).toEqual([entry]);
    });

    test.each([
      ['waypoints', 'invalid_request', { waypoints: [{ t: 1, speed: 14 }] }],
      ['status', 'invalid_request', { status: 'recording' }],
      ['purpose', 'invalid_request', { purpose: 'x'.repeat(201) }],
      ['odoEnd', 'invalid_request', { odoStart: 100, odoEnd: 99 }],
      ['category', 'invalid_request', { status: 'reviewed' }],
      ['vehicleId', 'unknown_reference', { vehicleId: randomUUID() }],
    ])('a trip with invalid %s is rejected with %s', async (field, code, fields) => {
      const body = { ...encodeRecord('trips', account.createTrip()), ...fields };
      expect(await putRawTrip(body)).toMatchObject({ status: 400, code, field });
    });

    test('a body over 1 MiB is rejected', async () => {
      const body = { ...encodeRecord('trips', account.createTrip()), notes: 'x'.repeat(2 ** 20) };
      expect(await putRawTrip(body)).toMatchObject({ status: 413, code: 'payload_too_large' });
    });

    test('the account shows the current rates', async () => {
      const rates = { rateBusinessCentPerKm: 38, rateCommuteCentPerKm: 35 };
      await api.putRecord('ratePeriods', { id: '2024-01-01', ...rates, deleted: false, updatedAt: PAST_TIME });
      expect(await api.getAccount()).toMatchObject(rates);
    });

    test('only a valid receipt sets premiumUntil', async () => {
      const redeem = (receipt: string) => api.redeemReceipt({ productId: 'premium_yearly', receipt });
      await expect(redeem('unknown')).rejects.toMatchObject({ code: 'invalid_receipt' });
      expect(await redeem('fake:2099-01-01T01:00:00+01:00')).toMatchObject({
        premiumUntil: '2099-01-01T00:00:00.000Z',
      });
    });

    test('the export is a ZIP archive that holds the trips', async () => {
      await putTrip({ purpose: 'Exportierte Fahrt' });
      expect(strFromU8(unzipSync(await api.exportAccount())['trips.csv'] as Uint8Array)).toContain('Exportierte Fahrt');
    });

    test('another user sees none of them', async () => {
      await putTrip();
      const stranger = await signInTestDevice(server.url);
      expect((await stranger.workspace.api.listRecords('trips', { since: 0 })).records).toEqual([]);
    });
  });

  describe('sessions', () => {
    async function createTokenClient() {
      const { services, token, createTrip } = await createAccount();
      const { httpAdapter } = services.network;
      const api = createApiClient({ baseUrl: server.url, httpAdapter, getToken: async () => token });
      return { api, services, token, createTrip };
    }

    test('a revoked token is unauthorized', async () => {
      const { api } = await createTokenClient();
      await api.revokeSession();
      await expect(api.exportAccount()).rejects.toMatchObject({ status: 401, code: 'unauthorized' });
    });

    test('the token of a deleted account says so', async () => {
      const { api } = await createTokenClient();
      await api.deleteAccount();
      await expect(api.getAccount()).rejects.toMatchObject({ status: 401, code: 'account_deleted' });
    });

    test('the WebSocket announces revisions until the session ends', async () => {
      const { api, services, token, createTrip } = await createTokenClient();
      const { revision: initialRevision } = await api.getAccount();
      const events: unknown[] = [];
      services.network.openSocket(`${server.url.replace('http', 'ws')}/events`, ['wegbuch.v1', token], {
        onMessage: (text) => events.push(JSON.parse(text)),
        onClose: () => events.push('closed'),
      });
      await waitUntil(() => events.length === 1);
      const { revision } = await api.putRecord('trips', createTrip());
      await waitUntil(() => events.length === 2);
      await api.revokeSession();
      await waitUntil(() => events.length === 3);
      expect(events).toEqual([{ revision: initialRevision }, { revision }, 'closed']);
    });
  });
});
