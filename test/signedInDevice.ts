import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { createSignedInDevice } from '../dev/createSignedInDevice';
import { encodeRoute } from '../src/domain/route';
import type { Trip } from '../src/domain/trip';
import { listChangeLogEntries } from '../src/logbook/trips/changeLog';
import type { Logbook } from '../src/logbook/logbook';
import { updatePreferences } from '../src/logbook/preferences';
import { addCompany, addTrip, addVehicle } from './fixtures';
import { CLIENT, HOME } from './routeFixtures';

export const TEST_ROUTE = encodeRoute([HOME, CLIENT]);

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/**
 * Creates a device that is signed in to the dev server or fake API at `apiUrl`. It syncs only when `sync` is called.
 * Its fake clock starts an hour before the server's, so that the server caps no `updatedAt`.
 */
export async function signInTestDevice(apiUrl: string, email = createEmail()) {
  const device = await createSignedInDevice(email, { apiUrl, startTime: Date.now() - millisecondsInHour });
  const { syncEngine } = device.workspace;
  return { ...device, syncEngine, email, sync: syncEngine.syncNow };
}

export type SyncTestDevice = Awaited<ReturnType<typeof signInTestDevice>>;

/** Like `signInTestDevice`, for a new account that has completed onboarding and is synced. */
export async function createOnboardedDevice(apiUrl: string) {
  const device = await signInTestDevice(apiUrl);
  updatePreferences(device.logbook, { hasSeenPermissions: true });
  const records = { vehicle: addVehicle(device.logbook), company: addCompany(device.logbook) };
  await device.sync();
  return { ...device, ...records };
}

/** Creates two devices of one account, which both hold one synced trip. */
export async function createDevicePair(apiUrl: string, tripFields: Partial<Trip> = {}) {
  const first = await createOnboardedDevice(apiUrl);
  const trip = addTrip(first.logbook, { simplifiedRoute: TEST_ROUTE, ...tripFields });
  await first.sync();
  const second = await signInTestDevice(apiUrl, first.email);
  await second.sync();
  second.services.clock.setTime(first.services.clock.getTime());
  return { first, second, trip };
}

export async function syncInOrder(...devices: SyncTestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Lists the not-applied entries that the change log of `trip` shows, as `field: newValue`, oldest first. */
export function listNotAppliedValues(logbook: Logbook, trip: Pick<Trip, 'id' | 'sourceTripIds'>): string[] {
  return listChangeLogEntries(logbook, trip)
    .filter(({ applied }) => !applied)
    .map(({ field, newValue }) => `${field}: ${newValue}`)
    .reverse();
}
