import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import {
  addDaysToDate,
  convertToLocalDate,
  getCalendarPeriod,
  splitDateRange,
  type DateRange,
} from '../../domain/periods';
import type { LocalDate } from '../../domain/records';

export interface BatchPeriod extends DateRange {
  /** The start of the fiscal year that contains this period. */
  fiscalYearStart: LocalDate;
}

/** Returns the fiscal year that contains `date`. Only month and day of `anyFiscalYearStart` matter. */
function getFiscalYear(anyFiscalYearStart: LocalDate, date: LocalDate): DateRange {
  const anchor = parseISO(anyFiscalYearStart);
  const getStartInYear = (year: number) => convertToLocalDate(addYears(anchor, year - anchor.getFullYear()));
  const calendarYear = parseISO(date).getFullYear();
  const startYear = getStartInYear(calendarYear) <= date ? calendarYear : calendarYear - 1;
  return { from: getStartInYear(startYear), to: addDaysToDate(getStartInYear(startYear + 1), -1) };
}

/** A booking's date has no year, so DATEV needs each batch within one fiscal year and one calendar year. */
export function splitIntoBatchPeriods(range: DateRange, anyFiscalYearStart: LocalDate): BatchPeriod[] {
  return splitDateRange(range, (from) => getCalendarPeriod('year', from).to)
    .flatMap((yearPart) => splitDateRange(yearPart, (from) => getFiscalYear(anyFiscalYearStart, from).to))
    .map((part) => ({ ...part, fiscalYearStart: getFiscalYear(anyFiscalYearStart, part.from).from }));
}
