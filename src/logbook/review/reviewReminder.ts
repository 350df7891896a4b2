import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { i18n } from 'i18next';
import { getLocalDate } from '../../domain/localTime';
import { REVIEW_PERIOD_DAYS } from '../../domain/reviewDeadline';
import type { NotificationService } from '../../services/notifications';
import type { Logbook } from '../logbook';

export const REVIEW_REMINDER_ID = 'reviewReminder';

/** From the start of a trip's day to 18:00 on the day before its review period ends. */
const REMINDER_DELAY_MS = (REVIEW_PERIOD_DAYS - 1) * millisecondsInDay + 18 * millisecondsInHour;

/** Returns the earliest reminder time of any draft that is still ahead, or null if there is none. */
export function findNextReminderTime({ database, clock }: Logbook): number | null {
  const now = clock.getTime();
  const lastRemindedDate = getLocalDate(now - REMINDER_DELAY_MS, clock.getUtcOffsetMinutes(now));
  const [draft] = database.queryRows<{ date: string }>(
    `SELECT local_date AS date FROM trips INDEXED BY trips_for_filters
     WHERE local_date > ? AND status = 'draft' ORDER BY local_date LIMIT 1`,
    [lastRemindedDate],
  );
  if (!draft) return null;
  const wallClockTime = Date.parse(draft.date) + REMINDER_DELAY_MS;
  return wallClockTime - clock.getUtcOffsetMinutes(wallClockTime) * millisecondsInMinute;
}

function reportFailure(error: unknown): void {
  console.warn('Updating the review reminder failed', error);
}

/** Keeps one reminder scheduled while a draft needs it. Returns the function that stops the updates. */
export function startReviewReminder(logbook: Logbook, notifications: NotificationService, i18n: i18n): () => void {
  let dueAt = findNextReminderTime(logbook);

  function scheduleReminder(): void {
    if (dueAt === null || dueAt <= logbook.clock.getTime()) return;
    const texts = { title: i18n.t('review.reminder.title'), body: i18n.t('review.reminder.body') };
    notifications
      .schedule({ id: REVIEW_REMINDER_ID, channel: 'reminders', target: { type: 'reviewQueue' }, ...texts }, dueAt)
      .catch(reportFailure);
  }

  function cancelReminder(): void {
    notifications.cancel(REVIEW_REMINDER_ID).catch(reportFailure);
  }

  function updateReminder(): void {
    const previousDueAt = dueAt;
    dueAt = findNextReminderTime(logbook);
    if (dueAt === previousDueAt) return;
    if (dueAt !== null) scheduleReminder();
    // Cancelling a delivered reminder would remove it from the tray before the user has read it.
    else if (previousDueAt !== null && previousDueAt > logbook.clock.getTime()) cancelReminder();
  }

  scheduleReminder();
  const unsubscribeFromChanges = logbook.changes.subscribe(updateReminder);
  i18n.on('languageChanged', scheduleReminder);
  return () => {
    unsubscribeFromChanges();
    i18n.off('languageChanged', scheduleReminder);
  };
}
