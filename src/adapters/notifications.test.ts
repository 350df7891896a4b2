import * as Notifications from 'expo-notifications';
import { createNotificationService } from './notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function subscribeAfterLaunchTap(data: object) {
  const response = { notification: { date: 1, request: { identifier: 'id', content: { data } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue(response as Notifications.NotificationResponse);
  const listener = jest.fn();
  createNotificationService().subscribeToTaps(listener);
  const emitResponse = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0];
  emitResponse?.(response as Notifications.NotificationResponse);
  return listener;
}

test('an immediate notification names its channel', async () => {
  const target = { type: 'subscription' } as const;
  await createNotificationService().show({ id: 'limit', channel: 'warnings', title: 'Title', body: 'Body', target });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'limit',
    content: { title: 'Title', body: 'Body', data: target },
    trigger: { channelId: 'warnings' },
  });
});

test('the tap that launched the app is reported once, although it also arrives as an event', () => {
  expect(subscribeAfterLaunchTap({ type: 'trip', tripId: 'a' }).mock.calls).toEqual([[{ type: 'trip', tripId: 'a' }]]);
});

test('a tap with an unknown target is ignored', () => {
  expect(subscribeAfterLaunchTap({ type: 'unknown' })).not.toHaveBeenCalled();
});
