import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import type { LocationEvent, LocationMode } from '../services/location';
import { geocoder } from './geocoder';
import { location } from './location';
import { defineLocationTasks } from './locationTasks';
import { permissions } from './permissions';

// These mocks imitate the documented behaviour of the Expo modules. They cannot show that a phone behaves that way.

const mockTasks = new Map<string, object>();

function mockStopTask(taskName: string): void {
  if (!mockTasks.delete(taskName)) throw new Error(`Task ${taskName} is not registered`);
}

function mockStartTask(taskName: string, options: Location.LocationTaskOptions): void {
  if (options.foregroundService && AppState.currentState !== 'active') throw new Error('The app is in the background');
  mockTasks.set(taskName, options);
}

jest.mock('react-native', () => ({ AppState: {}, Linking: { openSettings: jest.fn() }, Platform: {} }));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => true }));
jest.mock('expo-device', () => ({}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { IGNORE_BATTERY_OPTIMIZATION_SETTINGS: 'battery' },
  startActivityAsync: () => Promise.reject(new Error('No activity handles the intent')),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true, status: 'denied' }) }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async (taskName: string) => mockTasks.has(taskName),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4, Highest: 5 },
  ActivityType: { AutomotiveNavigation: 2 },
  startLocationUpdatesAsync: async (taskName: string, options: object) => mockStartTask(taskName, options),
  stopLocationUpdatesAsync: async (taskName: string) => mockStopTask(taskName),
  startGeofencingAsync: async (taskName: string, regions: object) => mockTasks.set(taskName, regions),
  stopGeofencingAsync: async (taskName: string) => mockStopTask(taskName),
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  reverseGeocodeAsync: jest.fn(),
}));

function startUpdates(mode: LocationMode): Promise<void> {
  const parkedPosition = mode === 'idle' ? { lat: 51.981, lon: 7.786 } : null;
  return location.startUpdates({ mode, parkedPosition, serviceNotification: { title: 'Title', body: 'Body' } });
}

function setPlatform(platform: 'android' | 'ios'): void {
  Object.assign(Platform, { OS: platform });
}

beforeEach(() => {
  mockTasks.clear();
  AppState.currentState = 'active';
  setPlatform('android');
});

describe('location updates on Android', () => {
  test('idle is one low-power task whose foreground service survives a swipe', async () => {
    await startUpdates('idle');
    expect([...mockTasks.keys()]).toEqual(['idleLocationTask']);
    expect(mockTasks.get('idleLocationTask')).toMatchObject({
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: 0,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  test('tracking starts and stops in the background, and leaves the service running', async () => {
    await startUpdates('idle');
    AppState.currentState = 'background';
    await startUpdates('tracking');
    expect(mockTasks.get('tripLocationTask')).toEqual({
      accuracy: Location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
    });
    await startUpdates('idle');
    expect([...mockTasks.keys()]).toEqual(['idleLocationTask']);
  });

  test('stopping removes every task and may be repeated', async () => {
    await startUpdates('tracking');
    await location.stopUpdates();
    await location.stopUpdates();
    expect(mockTasks.size).toBe(0);
  });
});

describe('location updates on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test.each(['idle', 'tracking'] as const)('%s never pauses and has no distance filter', async (mode) => {
    await startUpdates(mode);
    expect(mockTasks.get('idleLocationTask')).toMatchObject({ pausesUpdatesAutomatically: false });
    expect(mockTasks.get('idleLocationTask')).not.toHaveProperty('distanceInterval');
  });

  test('a geofence surrounds the parked position until tracking starts', async () => {
    await startUpdates('idle');
    expect(mockTasks.get('parkedAreaTask')).toMatchObject([{ latitude: 51.981, radius: 150, notifyOnExit: true }]);
    await startUpdates('tracking');
    expect(Object.fromEntries(mockTasks)).toEqual({
      idleLocationTask: expect.objectContaining({ accuracy: Location.Accuracy.Highest }),
    });
  });
});

describe('background tasks', () => {
  async function runTask(taskName: string, body: object): Promise<LocationEvent[]> {
    const events: LocationEvent[] = [];
    defineLocationTasks(async (event) => {
      events.push(event);
    });
    const executor = jest.mocked(defineTask).mock.calls.findLast(([name]) => name === taskName)?.[1];
    await executor?.({ data: null, error: null, executionInfo: { eventId: '1', taskName }, ...body });
    return events;
  }

  test.each(['idleLocationTask', 'tripLocationTask'])('%s passes on its batch', async (taskName) => {
    const locations = [{ timestamp: 1000, coords: { latitude: 52, longitude: 7, speed: 12, accuracy: 5 } }];
    expect(await runTask(taskName, { data: { locations } })).toEqual([
      { type: 'fixes', fixes: [{ t: 1000, lat: 52, lon: 7, speed: 12, accuracy: 5 }] },
    ]);
  });

  test('an error is passed on', async () => {
    expect(await runTask('idleLocationTask', { error: { code: 1, message: 'Denied' } })).toEqual([{ type: 'error' }]);
  });

  test('only leaving the geofence is passed on', async () => {
    expect(await runTask('parkedAreaTask', { data: { eventType: 1 } })).toEqual([]);
    expect(await runTask('parkedAreaTask', { data: { eventType: 2 } })).toEqual([{ type: 'parkedAreaLeft' }]);
  });
});

describe('permissions', () => {
  function getStates(details: object) {
    const response = { granted: true, status: 'granted', ...details } as Location.LocationPermissionResponse;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
    return permissions.getStates();
  }

  test.each([
    [{ android: { accuracy: 'fine' } }, 'granted'],
    [{ android: { accuracy: 'coarse' } }, 'denied'],
    [{ ios: { accuracy: 'full' } }, 'granted'],
    [{ ios: { accuracy: 'reduced' } }, 'denied'],
  ])('precise location with %j is %s', async (details, expectedState) => {
    expect((await getStates(details)).preciseLocation).toBe(expectedState);
  });

  test('notifications that are switched off for the app are denied', async () => {
    expect((await getStates({})).notifications).toBe('denied');
  });

  test('battery optimisation concerns only Android', async () => {
    expect((await getStates({})).batteryExemption).toBe('denied');
    setPlatform('ios');
    expect((await getStates({})).batteryExemption).toBe('notApplicable');
  });

  test('the app’s settings open if the phone has no battery optimisation page', async () => {
    await permissions.openSettings('batteryExemption');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [
    [{ street: 'Hafenweg', streetNumber: '22', postalCode: '48155', city: 'Münster', isoCountryCode: 'DE' }],
    'Hafenweg 22, 48155 Münster',
  ],
  [[{ name: 'Flughafen', subregion: 'Steinfurt', isoCountryCode: 'DE' }], 'Flughafen, Steinfurt'],
  [
    [{ street: 'Markt', city: 'Enschede', isoCountryCode: 'NL', country: 'Niederlande' }],
    'Markt, Enschede, Niederlande',
  ],
  [[{ isoCountryCode: 'DE' }], null],
  [[], null],
])('the geocoder formats %j as %p', async (addresses, expectedAddress) => {
  jest.mocked(Location.reverseGeocodeAsync).mockResolvedValue(addresses as Location.LocationGeocodedAddress[]);
  expect(await geocoder.findAddress({ lat: 52, lon: 7 })).toBe(expectedAddress);
});
