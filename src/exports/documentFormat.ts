import { getDateInZone, getTimeInZone } from '../domain/localTime';
import type { DateRange } from '../domain/periods';
import type { LocalDate } from '../domain/records';
import type { Language } from '../i18n/createI18n';
import type { Clock } from '../services/clock';

// Files are formatted without Intl, whose output differs between Hermes on Android and on iOS.

/** Formats the integer `units`, which counts 10^-`decimalCount`: 1234 with two decimals is `12,34`. */
export function formatDecimal(units: number, decimalCount: number, decimalSeparator: string): string {
  return (units / 10 ** decimalCount).toFixed(decimalCount).replace('.', decimalSeparator);
}

const NOTATIONS = {
  de: { decimalSeparator: ',', groupSeparator: '.', dateSeparator: '.', euroPrefix: '', euroSuffix: '\u00A0€' },
  en: { decimalSeparator: '.', groupSeparator: ',', dateSeparator: '/', euroPrefix: '€', euroSuffix: '' },
};

/** Creates the number and date formats of a printed document. */
export function createDocumentFormat(language: Language, clock: Clock) {
  const { decimalSeparator, groupSeparator, dateSeparator, euroPrefix, euroSuffix } = NOTATIONS[language];

  function formatNumber(units: number, decimalCount = 0): string {
    return formatDecimal(units, decimalCount, decimalSeparator).replace(/\B(?=(\d{3})+\b)/g, groupSeparator);
  }

  function formatDate(date: LocalDate): string {
    return date.split('-').reverse().join(dateSeparator);
  }

  function formatDateOfTime(timestampMs: number): string {
    return formatDate(getDateInZone(clock, timestampMs));
  }

  return {
    formatNumber,
    formatDate,
    formatDateOfTime,
    formatDateTime: (timestampMs: number) => `${formatDateOfTime(timestampMs)} ${getTimeInZone(clock, timestampMs)}`,
    formatRange: ({ from, to }: DateRange) => `${formatDate(from)} – ${formatDate(to)}`,
    formatKm: (kmTenths: number) => formatNumber(kmTenths, 1),
    formatShare: (permille: number) => `${formatNumber(permille, 1)}\u00A0%`,
    formatOdometer: (km: number, isComputed: boolean) => formatNumber(km) + (isComputed ? '*' : ''),
    formatEuros: (cents: number) => euroPrefix + formatNumber(cents, 2) + euroSuffix,
  };
}

export type DocumentFormat = ReturnType<typeof createDocumentFormat>;
