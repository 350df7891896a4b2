import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import type { LocalDate } from './records';

/** Both days are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const PERIOD_KINDS = ['month', 'quarter', 'year', 'custom'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type CalendarPeriodKind = Exclude<PeriodKind, 'custom'>;

export interface Period extends DateRange {
  kind: PeriodKind;
}

const CALENDAR_PERIODS = {
  month: { getStart: startOfMonth, getEnd: endOfMonth, monthCount: 1 },
  quarter: { getStart: startOfQuarter, getEnd: endOfQuarter, monthCount: 3 },
  year: { getStart: startOfYear, getEnd: endOfYear, monthCount: 12 },
};

export function convertToLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return convertToLocalDate(addDays(parseISO(date), dayCount));
}

export function isDateInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

/** Returns the month, quarter or year that contains `date`, or the one `offset` periods later. */
export function getCalendarPeriod(kind: CalendarPeriodKind, date: LocalDate, offset = 0): Period {
  const { getStart, getEnd, monthCount } = CALENDAR_PERIODS[kind];
  const start = addMonths(getStart(parseISO(date)), offset * monthCount);
  return { kind, from: convertToLocalDate(start), to: convertToLocalDate(getEnd(start)) };
}

/** A custom period keeps the dates. Any other contains the last day of `period` that is not after `today`. */
export function changePeriodKind(period: Period, kind: PeriodKind, today: LocalDate): Period {
  if (kind === 'custom') return { ...period, kind };
  return getCalendarPeriod(kind, period.to < today ? period.to : today);
}

/** Sets one end of a custom period. The other end follows if it would otherwise be on the wrong side. */
export function changePeriodBound(period: Period, bound: keyof DateRange, date: LocalDate): Period {
  const changedPeriod: Period = { ...period, kind: 'custom', [bound]: date };
  return changedPeriod.from <= changedPeriod.to ? changedPeriod : { kind: 'custom', from: date, to: date };
}

/** Splits `range` into consecutive parts. `getPartEnd` returns the last day of the part that starts on a date. */
export function splitDateRange(range: DateRange, getPartEnd: (from: LocalDate) => LocalDate): DateRange[] {
  const parts: DateRange[] = [];
  let from = range.from;
  for (let to = getPartEnd(from); to < range.to; to = getPartEnd(from)) {
    parts.push({ from, to });
    from = addDaysToDate(to, 1);
  }
  return [...parts, { from, to: range.to }];
}

export type GraphUnit = 'day' | 'week' | 'month' | 'year';

const MAX_DAY_BAR_COUNT = 7;
const MAX_DAYS_IN_WEEK_BARS = 36;
const MAX_MONTH_BAR_COUNT = 12;
const MAX_YEAR_BAR_COUNT = 6;

/** Divides `range` into few enough bars that their labels fit the narrowest phone. */
export function splitIntoGraphBars(range: DateRange): { unit: GraphUnit; ranges: DateRange[] } {
  const [start, end] = [parseISO(range.from), parseISO(range.to)];
  const dayCount = differenceInCalendarDays(end, start) + 1;
  if (dayCount <= MAX_DAY_BAR_COUNT) return { unit: 'day', ranges: splitDateRange(range, (from) => from) };
  if (dayCount <= MAX_DAYS_IN_WEEK_BARS) {
    return { unit: 'week', ranges: splitDateRange(range, (from) => convertToLocalDate(endOfISOWeek(parseISO(from)))) };
  }
  if (differenceInCalendarMonths(end, start) < MAX_MONTH_BAR_COUNT) {
    return { unit: 'month', ranges: splitDateRange(range, (from) => getCalendarPeriod('month', from).to) };
  }
  const yearsPerBar = Math.ceil((end.getFullYear() - start.getFullYear() + 1) / MAX_YEAR_BAR_COUNT);
  return { unit: 'year', ranges: splitDateRange(range, (from) => getCalendarPeriod('year', from, yearsPerBar - 1).to) };
}
