import type { Locale } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';
import { getLocalDate, getLocalTime } from '../domain/localTime';
import type { LocalDate } from '../domain/records';
import type { Language } from './createI18n';
import { common as germanTexts } from './de/common';
import { common as englishTexts } from './en/common';

const ENGLISH_PATTERNS = {
  date: 'd MMM yyyy',
  shortDay: 'EEE, d MMM',
  longDay: 'EEEE, d MMMM',
  dayAndMonth: 'd MMMM',
  month: 'LLLL yyyy',
};

const GERMAN_PATTERNS: typeof ENGLISH_PATTERNS = {
  date: 'dd.MM.yyyy',
  shortDay: 'EEE, d. MMM',
  longDay: 'EEEE, d. MMMM',
  dayAndMonth: 'd. MMMM',
  month: 'LLLL yyyy',
};

const CONVENTIONS = {
  en: { locale: enGB, patterns: ENGLISH_PATTERNS, texts: englishTexts },
  de: { locale: de, patterns: GERMAN_PATTERNS, texts: germanTexts },
} satisfies Record<Language, { locale: Locale; patterns: object; texts: object }>;

/** Joins with a no-break space. */
function appendUnit(value: string | number, unit: string): string {
  return `${value}\u00a0${unit}`;
}

function buildFormatter(language: Language) {
  const { locale, patterns, texts } = CONVENTIONS[language];
  const createNumberFormat = (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale.code, options);
  const integerFormat = createNumberFormat({ maximumFractionDigits: 0 });
  const tenthsFormat = createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const decimalFormat = createNumberFormat({ maximumFractionDigits: 2, useGrouping: false });
  const currencyFormat = createNumberFormat({ style: 'currency', currency: 'EUR' });
  const percentFormat = createNumberFormat({ style: 'percent', maximumFractionDigits: 0 });
  const formatWithPattern = (date: LocalDate, pattern: string) => format(parseISO(date), pattern, { locale });

  return {
    language,
    /** `48,809` */
    formatInteger: (value: number) => integerFormat.format(value),
    /** `0.5` or `12`, without grouping: the initial text of a decimal field. */
    formatDecimal: (value: number) => decimalFormat.format(value),
    /** `23.8` */
    formatKmValue: (kmTenths: number) => tenthsFormat.format(kmTenths / 10),
    /** `23.8 km` */
    formatKm: (kmTenths: number) => appendUnit(tenthsFormat.format(kmTenths / 10), 'km'),
    /** `48,809 km` */
    formatWholeKm: (km: number) => appendUnit(integerFormat.format(km), 'km'),
    /** `€237.30` */
    formatCents: (amountCents: number) => currencyFormat.format(amountCents / 100),
    /** `CHF 4.90` for a `price` in major units. */
    formatPrice: (price: number, currency: string) => createNumberFormat({ style: 'currency', currency }).format(price),
    /** `63%` for a `ratio` of 0.63. */
    formatPercent: (ratio: number) => percentFormat.format(ratio),
    /** `33 min`, `2 h` or `1 h 5 min` */
    formatDuration(durationMs: number): string {
      const totalMinutes = Math.round(durationMs / millisecondsInMinute);
      const hoursText = appendUnit(Math.floor(totalMinutes / 60), texts.units.hours);
      const minutesText = appendUnit(totalMinutes % 60, texts.units.minutes);
      if (totalMinutes < 60) return minutesText;
      return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
    },
    /** `11 Jan 2027` */
    formatDate: (date: LocalDate) => formatWithPattern(date, patterns.date),
    /** `Mon, 11 Jan` */
    formatShortDay: (date: LocalDate) => formatWithPattern(date, patterns.shortDay),
    /** `11 January` */
    formatDayAndMonth: (date: LocalDate) => formatWithPattern(date, patterns.dayAndMonth),
    /** `January 2027` */
    formatMonth: (date: LocalDate) => formatWithPattern(date, patterns.month),
    /** Formats with a date-fns `pattern` that suits both languages, such as `LLL`. */
    formatWithPattern,
    /** `Today`, `Yesterday` or `Friday, 8 January`, with the year if it is not that of `today`. */
    formatDayHeading(date: LocalDate, today: LocalDate): string {
      const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
      if (ageInDays === 0) return texts.today;
      if (ageInDays === 1) return texts.yesterday;
      const isSameYear = date.slice(0, 4) === today.slice(0, 4);
      return formatWithPattern(date, isSameYear ? patterns.longDay : `${patterns.longDay} yyyy`);
    },
    /** `11 Jan 2027, 14:05` */
    formatDateTime(timestampMs: number, utcOffsetMinutes: number): string {
      const dateText = formatWithPattern(getLocalDate(timestampMs, utcOffsetMinutes), patterns.date);
      return `${dateText}, ${getLocalTime(timestampMs, utcOffsetMinutes)}`;
    },
  };
}

export type Formatter = ReturnType<typeof buildFormatter>;

/** Returns one cached formatter per language, because constructing an Intl.NumberFormat is slow on Hermes. */
export const createFormatter: (language: Language) => Formatter = memoize(buildFormatter);
