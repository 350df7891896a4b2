import type { i18n } from 'i18next';
import { convertKmToTenths, type Trip } from '../domain/trip';
import { createFormatter } from '../i18n/createFormatter';
import { resolveLanguage } from '../i18n/createI18n';
import type { LocalNotification } from '../services/notifications';

export type RecordingNotice =
  | { type: 'tripSaved'; trip: Trip }
  | { type: 'freeTripsLow'; freeTripsLeft: number }
  | { type: 'freeLimitReached' | 'permissionLost' | 'interrupted' | 'imprecise' | 'restartNeeded' | 'watchdog' };

/** Except for a saved trip, the notification's ID is the type of the notice. */
export function buildNotification(i18n: i18n, notice: RecordingNotice): LocalNotification {
  const { t } = i18n;
  if (notice.type === 'tripSaved') {
    const { id, gpsKm, startAt, endAt } = notice.trip;
    const { formatKm, formatDuration } = createFormatter(resolveLanguage(i18n.language));
    const values = { km: formatKm(convertKmToTenths(gpsKm)), duration: formatDuration(endAt - startAt) };
    return {
      id: `trip-${id}`,
      channel: 'trips',
      title: t('recording.notifications.tripSaved.title', values),
      body: t('recording.notifications.tripSaved.body'),
      target: { type: 'trip', tripId: id },
    };
  }
  if (notice.type === 'freeTripsLow') {
    return {
      id: notice.type,
      channel: 'warnings',
      title: t('recording.notifications.freeTripsLow.title', { count: notice.freeTripsLeft }),
      body: t('recording.notifications.freeTripsLow.body'),
      target: { type: 'subscription' },
    };
  }
  const targetTypes = {
    freeLimitReached: 'subscription',
    interrupted: 'trips',
    restartNeeded: 'trips',
    permissionLost: 'permissions',
    imprecise: 'permissions',
    watchdog: 'permissions',
  } as const;
  return {
    id: notice.type,
    channel: 'warnings',
    title: t(`recording.notifications.${notice.type}.title`),
    body: t(`recording.notifications.${notice.type}.body`),
    target: { type: targetTypes[notice.type] },
  };
}
