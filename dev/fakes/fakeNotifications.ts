import type { LocalNotification, NotificationService, NotificationTarget } from '../../src/services/notifications';

export interface FakeNotifications extends NotificationService {
  /** The notification tray, keyed by ID. */
  shown: Map<string, LocalNotification>;
  scheduled: Map<string, LocalNotification & { dueAt: number }>;
  /** Taps a shown notification. Without a subscriber the tap waits for one, as it does at a cold start. */
  tap(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const shown: FakeNotifications['shown'] = new Map();
  const scheduled: FakeNotifications['scheduled'] = new Map();
  const listeners = new Set<(target: NotificationTarget) => void>();
  const pendingTargets: NotificationTarget[] = [];
  return {
    shown,
    scheduled,
    configureChannels: async () => undefined,
    async show(notification) {
      shown.set(notification.id, notification);
    },
    async schedule(notification, dueAt) {
      scheduled.set(notification.id, { ...notification, dueAt });
    },
    async cancel(id) {
      shown.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      shown.clear();
      scheduled.clear();
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      pendingTargets.splice(0).forEach((target) => listener(target));
      return () => {
        listeners.delete(listener);
      };
    },
    tap(id) {
      const notification = shown.get(id);
      if (!notification) throw new Error(`Notification ${id} is not shown; shown IDs: ${[...shown.keys()].join(', ')}`);
      shown.delete(id);
      if (listeners.size === 0) pendingTargets.push(notification.target);
      listeners.forEach((listener) => listener(notification.target));
    },
  };
}
