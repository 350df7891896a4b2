import { millisecondsInHour } from 'date-fns/constants';
import type { i18n } from 'i18next';
import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { Database } from '../services/database';
import type { Services } from '../services/services';
import { buildNotification } from './recordingNotifications';

const WATCHDOG_DELAY_MS = 12 * millisecondsInHour;
const POSTPONE_INTERVAL_MS = millisecondsInHour;

const heartbeatSchema = z.object({ at: z.number(), uptimeMs: z.number(), appVersion: z.string() }).nullable();

/** When the watchdog was last postponed, and in which run of the phone and the app; null while it is off. */
const HEARTBEAT: StoredValue<z.infer<typeof heartbeatSchema>> = {
  key: 'heartbeat',
  schema: heartbeatSchema,
  defaultValue: null,
};

/** Tells the user when recording has stopped. A stopped app runs no code, so the warning is scheduled in advance. */
export function createWatchdog(services: Services, database: Database, i18n: i18n) {
  const { clock, device, location, notifications } = services;

  async function postpone(): Promise<void> {
    const heartbeat = { at: clock.getTime(), uptimeMs: await location.getUptimeMs(), appVersion: device.appVersion };
    await notifications.schedule(buildNotification(i18n, { type: 'watchdog' }), heartbeat.at + WATCHDOG_DELAY_MS);
    writeValue(database, HEARTBEAT, heartbeat);
  }

  return {
    postpone,
    async postponeIfDue(): Promise<void> {
      if (clock.getTime() - (readValue(database, HEARTBEAT)?.at ?? 0) >= POSTPONE_INTERVAL_MS) await postpone();
    },
    async cancel(): Promise<void> {
      writeValue(database, HEARTBEAT, null);
      await notifications.cancel('watchdog');
    },
    /** After a reboot or an update, Android resumes the location service only when the user opens the app. */
    async warnAfterRestart(): Promise<void> {
      const heartbeat = readValue(database, HEARTBEAT);
      if (device.platform !== 'android' || !heartbeat) return;
      const uptimeMs = await location.getUptimeMs();
      if (uptimeMs >= heartbeat.uptimeMs && device.appVersion === heartbeat.appVersion) return;
      await notifications.show(buildNotification(i18n, { type: 'restartNeeded' }));
      writeValue(database, HEARTBEAT, { ...heartbeat, uptimeMs, appVersion: device.appVersion });
    },
  };
}
