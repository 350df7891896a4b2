import type { i18n } from 'i18next';
import isEqual from 'lodash/isEqual';
import type { Database } from '../services/database';
import type { LocationRequest } from '../services/location';
import type { Services } from '../services/services';
import { buildNotification, type RecordingNotice } from './recordingNotifications';
import { createWatchdog } from './watchdog';

/** The recorder's asynchronous calls to the platform. The caller runs them one at a time. */
export function createPlatformControl(services: Services, database: Database, i18n: i18n) {
  const { location, notifications } = services;
  const watchdog = createWatchdog(services, database, i18n);
  /** Null means stopped. Undefined means unknown, as at the start of a process. */
  let appliedRequest: LocationRequest | null | undefined;

  return {
    watchdog,
    /** Starts, changes or stops location updates, if `request` differs from the previous one. */
    async applyLocationRequest(request: LocationRequest | null): Promise<void> {
      if (isEqual(request, appliedRequest)) return;
      const wasRunning = Boolean(appliedRequest);
      appliedRequest = undefined;
      if (request) {
        await location.startUpdates(request);
        if (!wasRunning && services.appState.isForeground()) await watchdog.postpone();
      } else {
        await location.stopUpdates();
        await watchdog.cancel();
      }
      appliedRequest = request;
    },
    /** Makes the next request reach the platform, which may have stopped the updates unnoticed. */
    forgetLocationRequest() {
      appliedRequest = undefined;
    },
    async showNotices(notices: RecordingNotice[]): Promise<void> {
      for (const notice of notices) await notifications.show(buildNotification(i18n, notice));
    },
    async clearObsoleteWarnings(): Promise<void> {
      for (const id of ['permissionLost', 'restartNeeded', 'watchdog']) await notifications.cancel(id);
    },
  };
}
