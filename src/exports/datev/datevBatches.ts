import { encode } from 'windows-1252';
import { getTripDocumentNumber } from '../../domain/documentNumbers';
import { formatWallClock } from '../../domain/localTime';
import { isDateInRange, type DateRange } from '../../domain/periods';
import type { Company, LocalDate } from '../../domain/records';
import type { DetailedReportTrip } from '../../logbook/reports/reportTrips';
import type { Clock } from '../../services/clock';
import { quoteField } from '../csv';
import type { DocumentContext } from '../documentContext';
import { formatDecimal } from '../documentFormat';
import { splitIntoBatchPeriods, type BatchPeriod } from './batchPeriods';
import { createBookingText } from './bookingText';
import { DATEV_COLUMNS } from './columns';

export interface DatevBatch {
  fileName: string;
  range: DateRange;
  tripIds: string[];
  /** Windows-1252 without a byte order mark. */
  bytes: Uint8Array;
}

/** `1` or an empty value would lock the batch, and the advisor could correct it only by reversal bookings. */
const NOT_LOCKED = '0';
const EMPTY_TEXT = quoteField('');

function formatCompactDate(date: LocalDate): string {
  return date.replaceAll('-', '');
}

/** Returns the local time as `YYYYMMDDHHMMSSFFF`. */
function formatCreationTime(clock: Clock): string {
  const now = clock.getTime();
  return formatWallClock(now, clock.getUtcOffsetMinutes(now)).replace(/\D/g, '');
}

function formatBatchName({ from, to }: DateRange): string {
  const [firstMonth, lastMonth] = [from, to].map((date) => `${date.slice(5, 7)}/${date.slice(0, 4)}`);
  return `Fahrtkosten ${firstMonth === lastMonth ? firstMonth : `${firstMonth}-${lastMonth}`}`;
}

function createHeaderFields(company: Company, period: BatchPeriod, clock: Clock): (string | number)[] {
  return [
    quoteField('EXTF'), // Kennzeichen
    700, // Versionsnummer
    21, // Formatkategorie
    quoteField('Buchungsstapel'), // Formatname
    13, // Formatversion
    formatCreationTime(clock), // Erzeugt am
    '', // Importiert
    quoteField('RE'), // Herkunft
    EMPTY_TEXT, // Exportiert von
    EMPTY_TEXT, // Importiert von
    Number(company.consultantNo), // Beraternummer
    Number(company.clientNo), // Mandantennummer
    formatCompactDate(period.fiscalYearStart), // WJ-Beginn
    company.expenseAccount.length, // Sachkontenlänge
    formatCompactDate(period.from), // Datum von
    formatCompactDate(period.to), // Datum bis
    quoteField(formatBatchName(period)), // Bezeichnung
    EMPTY_TEXT, // Diktatkürzel
    1, // Buchungstyp: financial accounting
    0, // Rechnungslegungszweck: not specific
    NOT_LOCKED, // Festschreibung
    quoteField('EUR'), // WKZ
    '', // reserved
    EMPTY_TEXT, // Derivatskennzeichen
    '', // reserved
    '', // reserved
    quoteField(company.chart.replace('SKR', '')), // Sachkontenrahmen
    '', // ID der Branchenlösung
    '', // reserved
    EMPTY_TEXT, // reserved
    EMPTY_TEXT, // Anwendungsinformation
  ];
}

/** The tax key (BU-Schlüssel) stays empty, because a flat rate carries no input VAT. */
function createBookingFields(company: Company, trip: DetailedReportTrip): string[] {
  const fieldsByHeading: Record<string, string> = {
    'Umsatz (ohne Soll/Haben-Kz)': formatDecimal(trip.amount?.amountCents ?? 0, 2, ','),
    'Soll/Haben-Kennzeichen': quoteField('S'),
    Konto: company.expenseAccount,
    'Gegenkonto (ohne BU-Schlüssel)': company.contraAccount,
    Belegdatum: trip.localDate.slice(8, 10) + trip.localDate.slice(5, 7),
    'Belegfeld 1': quoteField(getTripDocumentNumber(trip.id)),
    Buchungstext: quoteField(createBookingText(trip.purpose, trip.partnerName)),
    Festschreibung: NOT_LOCKED,
  };
  return DATEV_COLUMNS.map(({ heading, isText }) => fieldsByHeading[heading] ?? (isText ? EMPTY_TEXT : ''));
}

/** Returns one file per fiscal and calendar year that has bookings. `company` has no `DatevViolation`. */
export function createDatevBatches(context: DocumentContext, company: Company): DatevBatch[] {
  return splitIntoBatchPeriods(context.options.range, company.fiscalYearStart).flatMap((period) => {
    const trips = context.includedTrips.filter(({ localDate }) => isDateInRange(localDate, period));
    if (trips.length === 0) return [];
    const lines = [
      createHeaderFields(company, period, context.logbook.clock).join(';'),
      DATEV_COLUMNS.map(({ heading }) => heading).join(';'),
      ...trips.map((trip) => createBookingFields(company, trip).join(';')),
    ];
    const nameParts = [company.clientNo, formatCompactDate(period.from), formatCompactDate(period.to)];
    return {
      fileName: `EXTF_Buchungsstapel_${nameParts.join('_')}.csv`,
      range: { from: period.from, to: period.to },
      tripIds: trips.map(({ id }) => id),
      // encode returns one byte value per element of a Uint16Array.
      bytes: new Uint8Array(encode(`${lines.join('\r\n')}\r\n`)),
    };
  });
}
