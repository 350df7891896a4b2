import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from './records';

/** The tax administration accepts a purpose and partner that are added within this many days of the trip. */
export const REVIEW_PERIOD_DAYS = 7;

/** Returns 0 on the last day of the review period, and a negative number after it. */
export function getReviewDaysLeft(tripDate: LocalDate, today: LocalDate): number {
  return REVIEW_PERIOD_DAYS - differenceInCalendarDays(parseISO(today), parseISO(tripDate));
}
