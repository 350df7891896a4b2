import { millisecondsInMinute } from 'date-fns/constants';
import { getTripDocumentNumber } from '../domain/documentNumbers';
import { getEndTime, getStartTime } from '../domain/localTime';
import { convertKmToTenths } from '../domain/trip';
import { getTripEndLabel } from '../domain/tripEnds';
import { getReportChanges } from '../logbook/reports/reportChanges';
import type { DetailedReportTrip } from '../logbook/reports/reportTrips';
import type { DocumentContext } from './documentContext';
import { formatDecimal } from './documentFormat';

/** Without it, Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Excel splits at the list separator of its region, and ignores the byte order mark after a `sep=` line. */
const DIALECTS = {
  de: { fieldSeparator: ';', decimalSeparator: ',' },
  en: { fieldSeparator: ',', decimalSeparator: '.' },
};

export function quoteField(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** A leading apostrophe keeps a spreadsheet from evaluating the text as a formula. */
function formatTextField(text: string): string {
  return quoteField(/^(\s*[=+\-@]|[\t\r])/.test(text) ? `'${text}` : text);
}

type Column = [heading: string, formatField: (trip: DetailedReportTrip) => string];

function createColumns({ logbook, options, t, format }: DocumentContext): Column[] {
  const headings = t('exports.csv.headings', { returnObjects: true });
  const origins = t('exports.csv.origins', { returnObjects: true });
  const categories = t('common.category', { returnObjects: true });
  const statuses = t('common.status', { returnObjects: true });
  const appendedNotesByTripId = getReportChanges(logbook, options.range, 'appendedNote');

  function formatNumber(units: number | null | undefined, decimalCount = 0): string {
    return typeof units === 'number'
      ? formatDecimal(units, decimalCount, DIALECTS[options.language].decimalSeparator)
      : '';
  }

  function joinNotes({ id, notes }: DetailedReportTrip): string {
    const appendedNotes = appendedNotesByTripId[id] ?? [];
    return [notes, ...appendedNotes.map(({ newValue }) => newValue)].filter(Boolean).join('\n');
  }

  return [
    // English regions disagree on the order of day and month, and all of them read ISO dates.
    [headings.date, (trip) => (options.language === 'de' ? format.formatDate(trip.localDate) : trip.localDate)],
    [headings.startTime, (trip) => getStartTime(trip)],
    [headings.endTime, (trip) => getEndTime(trip)],
    [headings.duration, (trip) => formatNumber(Math.round((trip.endAt - trip.startAt) / millisecondsInMinute))],
    [headings.start, (trip) => formatTextField(getTripEndLabel(trip, 'start', []))],
    [headings.destination, (trip) => formatTextField(getTripEndLabel(trip, 'end', []))],
    [headings.category, (trip) => formatTextField(categories[trip.category])],
    [headings.purpose, (trip) => formatTextField(trip.purpose)],
    [headings.partner, (trip) => formatTextField(trip.partnerName)],
    [headings.km, (trip) => formatNumber(trip.legalKmTenths, 1)],
    [headings.rate, (trip) => formatNumber(trip.amount?.rateCentPerKm, 2)],
    [headings.amount, (trip) => formatNumber(trip.amount?.amountCents, 2)],
    [headings.gpsKm, (trip) => formatNumber(trip.origin === 'manual' ? null : convertKmToTenths(trip.gpsKm), 1)],
    [headings.odoStart, (trip) => formatNumber(trip.odoStart)],
    [headings.odoEnd, (trip) => formatNumber(trip.odoEnd)],
    [headings.vehicle, (trip) => formatTextField(trip.vehicleName)],
    [headings.plate, (trip) => formatTextField(trip.vehiclePlate)],
    [headings.company, (trip) => formatTextField(trip.companyName)],
    [headings.status, (trip) => formatTextField(statuses[trip.status])],
    [headings.origin, (trip) => formatTextField(origins[trip.origin])],
    [headings.notes, (trip) => formatTextField(joinNotes(trip))],
    [headings.documentNumber, (trip) => getTripDocumentNumber(trip.id)],
  ];
}

/** Returns one line of headings and one line per included trip, to be written as UTF-8. */
export function createCsv(context: DocumentContext): string {
  const { fieldSeparator } = DIALECTS[context.options.language];
  const columns = createColumns(context);
  const lines = [
    columns.map(([heading]) => heading).join(fieldSeparator),
    ...context.includedTrips.map((trip) => columns.map(([, formatField]) => formatField(trip)).join(fieldSeparator)),
  ];
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
