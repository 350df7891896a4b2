import * as Notifications from 'expo-notifications';
import { permissions } from './permissions';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => false }));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {} }));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

// The responses are those of NotificationPermissionsModule.kt in expo-notifications.
test.each([
  ['before the first request', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['after a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['if granted but switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['if granted', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('on Android 13, the notification permission %s is %s', async (_situation, expectedState, response) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

  expect((await permissions.getStates()).notifications).toBe(expectedState);
});
