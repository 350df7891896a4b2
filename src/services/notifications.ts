import { z } from 'zod';

export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('trip'), tripId: z.string() }),
  z.object({ type: z.enum(['trips', 'reviewQueue', 'subscription', 'permissions']) }),
]);

/** The screen that a tap on the notification opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** On Android the user can mute each channel. */
export type NotificationChannel = 'trips' | 'reminders' | 'warnings';

export interface LocalNotification {
  /** A notification replaces a shown or scheduled one that has the same ID. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Local notifications. Without the user's permission the calls succeed and nothing appears. */
export interface NotificationService {
  /** Creates or renames the Android channels. */
  configureChannels(names: Record<NotificationChannel, string>): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `dueAt` is in UTC epoch milliseconds. Delivery may be late. */
  schedule(notification: LocalNotification, dueAt: number): Promise<void>;
  /** Removes the notification, whether it is scheduled or shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
