import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  notificationTargetSchema,
  type LocalNotification,
  type NotificationChannel,
  type NotificationService,
} from '../services/notifications';

const CHANNEL_IMPORTANCE: Record<NotificationChannel, Notifications.AndroidImportance> = {
  trips: Notifications.AndroidImportance.DEFAULT,
  reminders: Notifications.AndroidImportance.DEFAULT,
  warnings: Notifications.AndroidImportance.HIGH,
};

async function requestNotification(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({ identifier: id, content: { title, body, data: target }, trigger });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const [channel, name] of Object.entries(names) as [NotificationChannel, string][]) {
        await Notifications.setNotificationChannelAsync(channel, { name, importance: CHANNEL_IMPORTANCE[channel] });
      }
    },
    show: (notification) => requestNotification(notification, { channelId: notification.channel }),
    schedule: (notification, dueAt) =>
      requestNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: notification.channel,
      }),
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps(listener) {
      let lastTapKey: string | undefined;
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        const { request, date } = response.notification;
        // The tap that launched the app can arrive both as the last response and as an event.
        const tapKey = `${request.identifier}/${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        Notifications.clearLastNotificationResponse();
        const target = notificationTargetSchema.safeParse(request.content.data);
        if (target.success) listener(target.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
