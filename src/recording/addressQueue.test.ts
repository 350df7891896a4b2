import { addTrip, createTestDevice } from '../../test/fixtures';
import type { Trip } from '../domain/trip';
import { listChangeLogEntries } from '../logbook/trips/changeLog';
import { editTrip } from '../logbook/trips/tripCommands';
import { getTrip } from '../logbook/trips/tripStore';
import { LOOKUP_TIMEOUT_MS } from './addressQueue';

const END_ADDRESS = 'Hafenweg 22, 48155 Münster';

async function createDeviceWithoutEndAddress(fields: Partial<Trip> = {}) {
  const device = await createTestDevice();
  const trip = addTrip(device.logbook, { endAddress: '', ...fields });
  const { resolveAddresses } = device.workspace.recorder.addresses;
  return { ...device, trip, resolveAddresses, readTrip: () => getTrip(device.logbook, trip.id) };
}

afterEach(() => jest.useRealTimers());

test('an address raises updatedAt by the smallest step, so that an edit on another device wins', async () => {
  const { services, trip, resolveAddresses, readTrip } = await createDeviceWithoutEndAddress();
  services.clock.advanceTime(60_000);
  await resolveAddresses();
  expect(readTrip()).toEqual({ ...trip, endAddress: END_ADDRESS, updatedAt: trip.updatedAt + 1 });
});

test('the geocoder receives only the rounded position of the missing address', async () => {
  const { services, resolveAddresses } = await createDeviceWithoutEndAddress({ endLat: 51.951634, endLon: 7.641278 });
  await resolveAddresses();
  expect(services.geocoder.requestedPositions).toEqual([{ lat: 51.9516, lon: 7.6413 }]);
});

test('an address that the user types during the lookup stays', async () => {
  const { logbook, trip, resolveAddresses, readTrip } = await createDeviceWithoutEndAddress();
  const resolution = resolveAddresses();
  editTrip(logbook, trip.id, { endAddress: 'Tor 2' });
  await resolution;
  expect(readTrip().endAddress).toBe('Tor 2');
});

test('a finalised trip is not changed', async () => {
  const { trip, resolveAddresses, readTrip } = await createDeviceWithoutEndAddress({
    status: 'finalised',
    category: 'private',
  });
  await resolveAddresses();
  expect(readTrip()).toEqual(trip);
});

test('the address of a reviewed trip is logged', async () => {
  const { logbook, trip, resolveAddresses } = await createDeviceWithoutEndAddress({
    status: 'reviewed',
    category: 'private',
  });
  await resolveAddresses();
  expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ field: 'endAddress', newValue: END_ADDRESS }]);
});

test('no lookup runs in the background', async () => {
  const { services, resolveAddresses } = await createDeviceWithoutEndAddress();
  services.appState.setForeground(false);
  await resolveAddresses();
  expect(services.geocoder.requestedPositions).toEqual([]);
});

test('a failed lookup is repeated after a delay', async () => {
  const { services, resolveAddresses, readTrip } = await createDeviceWithoutEndAddress();
  services.geocoder.outcome = 'fails';
  await resolveAddresses();
  services.geocoder.outcome = 'succeeds';
  await resolveAddresses();
  expect(readTrip().endAddress).toBe('');
  services.clock.advanceTime(30_000);
  await resolveAddresses();
  expect(readTrip().endAddress).toBe(END_ADDRESS);
});

test('a geocoder that never answers leaves the trip with its coordinates', async () => {
  const { services, trip, resolveAddresses, readTrip } = await createDeviceWithoutEndAddress();
  jest.useFakeTimers();
  services.geocoder.outcome = 'hangs';
  const resolution = resolveAddresses();
  await jest.advanceTimersByTimeAsync(LOOKUP_TIMEOUT_MS);
  await resolution;
  expect(readTrip()).toEqual(trip);
});
