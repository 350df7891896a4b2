import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { createNodeServices, DEFAULT_START_TIME } from '../dev/fakes/createNodeServices';
import { openDeviceStorage } from '../src/account/deviceStorage';
import { createSessionStore } from '../src/account/sessionStore';
import { createTokenStore } from '../src/account/tokenStore';
import { NEW_TRIP_DEFAULTS, type Trip } from '../src/domain/trip';
import { commitChange, type Logbook } from '../src/logbook/logbook';
import { findTripDefaults, updatePreferences } from '../src/logbook/preferences';
import { savePlainRecord } from '../src/logbook/records/records';
import { writeTrip } from '../src/logbook/trips/tripStore';
import { getRuntime } from '../src/runtime/runtime';

export function addVehicle(logbook: Logbook, fields = {}) {
  return savePlainRecord(logbook, 'vehicles', {
    id: randomUUID(),
    name: 'VW Golf',
    plate: 'MS-LB 204',
    odometerKm: 48_809,
    businessAssetSince: null,
    archived: false,
    ...fields,
  });
}

export function addCompany(logbook: Logbook, fields = {}) {
  return savePlainRecord(logbook, 'companies', {
    id: randomUUID(),
    name: 'Brandt Design',
    chart: 'SKR04',
    expenseAccount: '6590',
    contraAccount: '2180',
    consultantNo: '29098',
    clientNo: '55003',
    fiscalYearStart: '2027-01-01',
    postalAddress: 'Lindenstraße 4\n48291 Telgte',
    commuteDistanceKm: null,
    archived: false,
    ...fields,
  });
}

/** Builds a 10 km draft of 20 minutes that starts three hours before the default test time. */
export function buildTrip(fields: Partial<Trip> = {}): Trip {
  const startAt = fields.startAt ?? DEFAULT_START_TIME - 3 * millisecondsInHour;
  return {
    ...NEW_TRIP_DEFAULTS,
    id: randomUUID(),
    vehicleId: randomUUID(),
    companyId: randomUUID(),
    origin: 'recorded',
    startAt,
    endAt: startAt + 20 * 60_000,
    startUtcOffsetMinutes: 60,
    endUtcOffsetMinutes: 60,
    startAddress: 'Lindenstraße 4, 48291 Telgte',
    endAddress: 'Hafenweg 22, 48155 Münster',
    startLat: 51.9812,
    startLon: 7.7861,
    endLat: 51.9516,
    endLon: 7.6412,
    gpsKm: 10,
    ...fields,
  };
}

/** Stores `buildTrip(fields)` with the default vehicle and company. */
export function addTrip(logbook: Logbook, fields: Partial<Trip> = {}) {
  return commitChange(logbook, () => writeTrip(logbook, buildTrip({ ...findTripDefaults(logbook), ...fields })));
}

/** Creates a device on which a user has completed onboarding, without contacting a server. */
export async function createTestDevice(options = {}) {
  const services = await createNodeServices(options);
  const user = { id: randomUUID(), email: 'lena@example.com' };
  await createTokenStore(services.secureStore).saveToken(user.id, 'token-that-no-server-knows');
  createSessionStore(openDeviceStorage(services)).setState({ user });
  const runtime = getRuntime(services);
  const workspace = runtime.getWorkspace();
  if (!workspace) throw new Error('getWorkspace returned null for a signed-in user');
  const { logbook } = workspace;
  workspace.syncEngine.skipRestore();
  updatePreferences(logbook, { hasSeenPermissions: true });
  return { services, runtime, workspace, logbook, vehicle: addVehicle(logbook), company: addCompany(logbook) };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
