import sumBy from 'lodash/sumBy';
import type { ChangeLogField } from '../../domain/changeLog';
import { getTripDocumentNumber } from '../../domain/documentNumbers';
import { getEndDate, getEndTime, getStartTime } from '../../domain/localTime';
import type { OdometerGap } from '../../domain/odometer';
import type { Vehicle } from '../../domain/records';
import { sumTrips } from '../../domain/totals';
import { formatChangeLogEntry } from '../../i18n/formatChangeLogEntry';
import { getReportChanges, type ReportChange } from '../../logbook/reports/reportChanges';
import type { DetailedReportTrip } from '../../logbook/reports/reportTrips';
import type { DocumentContext } from '../documentContext';
import { layOutRow, layOutTextRow, type Block, type Column, type Paragraph } from './blocks';
import type { BlockGroup } from './pages';
import { createRouteCell } from './routeCell';
import type { LogbookEntry, NumberedTrip, OmittedTrips } from './vehicleRecord';

const COLUMNS = [
  { key: 'number', widthPt: 28 },
  { key: 'date', widthPt: 56 },
  { key: 'odoStart', widthPt: 48, alignsRight: true },
  { key: 'odoEnd', widthPt: 48, alignsRight: true },
  { key: 'km', widthPt: 38, alignsRight: true },
  { key: 'gutter', widthPt: 6 },
  { key: 'category', widthPt: 74 },
  { key: 'route', widthPt: 164 },
  { key: 'purpose', widthPt: 116 },
  { key: 'partner', widthPt: 88 },
  { key: 'status', widthPt: 64 },
  { key: 'amount', widthPt: 48, alignsRight: true },
] as const;

/** Number, date, both odometer values, km and the gutter. */
const FIGURE_COLUMNS: Column[] = COLUMNS.slice(0, 6);
const REMARK_COLUMN = { widthPt: sumBy(COLUMNS.slice(6), 'widthPt') };
const REMARK_ROW_COLUMNS = [...FIGURE_COLUMNS, REMARK_COLUMN];
/** Lines up a remark on a trip with its category; the label ends where the km do. */
const ANNOTATION_COLUMNS = [{ widthPt: 218, alignsRight: true }, { widthPt: 6 }, REMARK_COLUMN];

const PRIVATE_FIELDS: ChangeLogField[] = ['startAddress', 'endAddress', 'purpose', 'partner', 'notes', 'appendedNote'];

/** The end of the recording, reviewing and finalising are the normal course, which the status column shows. */
function isRoutineChange({ field, oldValue, newValue, applied }: ReportChange): boolean {
  return applied && field === 'status' && (oldValue === 'recording' || newValue !== 'draft');
}

/** Creates the table rows of the PDF logbook. It translates each fixed text once, not once per trip. */
export function createLogbookRows({ logbook, options, t, format, company, selector }: DocumentContext) {
  const texts = t('exports.logbook', { returnObjects: true });
  const categories = t('common.category', { returnObjects: true });
  const statuses = t('common.status', { returnObjects: true });
  const manualLabel = t('exports.document.manual');
  const changesByTripId = getReportChanges(logbook, options.range);

  function layOutAnnotation(label: string, paragraphs: Paragraph[]): Block[] {
    return layOutRow(ANNOTATION_COLUMNS, [[[label, 'muted']], [], paragraphs], 'plain');
  }

  function layOutChange(change: ReportChange, isHidden: boolean): Block[] {
    const entry = formatChangeLogEntry({ t, language: options.language }, change);
    const values = entry.oldValue === null ? entry.newValue : `${entry.oldValue} → ${entry.newValue}`;
    const visibleValues = isHidden && PRIVATE_FIELDS.includes(change.field) ? texts.hidden : values;
    return layOutAnnotation(`${format.formatDateTime(change.at)} · ${change.deviceName}`, [
      `${entry.label}: ${visibleValues}`,
      [entry.notAppliedText ?? '', 'muted'],
    ]);
  }

  function formatTimes(trip: DetailedReportTrip): Paragraph[] {
    const startTime = getStartTime(trip);
    const endTime = getEndTime(trip);
    const endDate = getEndDate(trip);
    const end = endDate === trip.localDate ? endTime : `\n${format.formatDate(endDate)}\n${endTime}`;
    return [format.formatDate(trip.localDate), [`${startTime}–${end}`, 'muted']];
  }

  function layOutTrip({ number, trip, odometer }: NumberedTrip, vehicle: Vehicle): Block[] {
    const isHidden = trip.category === 'private' && !options.showsPrivateDetails;
    const changes = changesByTripId[trip.id] ?? [];
    const statusChange = changes.findLast((change) => isRoutineChange(change) && change.newValue === trip.status);
    const isBooked = trip.category === 'business' && trip.amount !== null;
    const details: Paragraph[][] = [
      createRouteCell(trip),
      [trip.purpose, [isBooked ? getTripDocumentNumber(trip.id) : '', 'muted']],
      [trip.partnerName],
    ];
    const cells: Paragraph[][] = [
      [String(number)],
      formatTimes(trip),
      [format.formatOdometer(odometer.startKm, odometer.isStartComputed)],
      [format.formatOdometer(odometer.endKm, odometer.isEndComputed)],
      [[format.formatKm(trip.legalKmTenths), 'bold']],
      [],
      [
        categories[trip.category],
        [company || trip.category === 'private' ? '' : trip.companyName, 'muted'],
        [trip.origin === 'manual' ? manualLabel : '', 'bold'],
      ],
      ...(isHidden ? [[], [], []] : details),
      [
        [statuses[trip.status], trip.status === 'finalised' ? 'regular' : 'bold'],
        [statusChange ? format.formatDateOfTime(statusChange.at) : '', 'muted'],
      ],
      [trip.amount ? format.formatEuros(trip.amount.amountCents) : ''],
    ];
    return [
      ...layOutRow([...COLUMNS], cells, 'ruled'),
      ...(trip.vehiclePlate === vehicle.plate ? [] : layOutAnnotation(texts.plateAtTheTime, [trip.vehiclePlate])),
      ...(trip.notes === '' || isHidden ? [] : layOutAnnotation(texts.notes, [trip.notes])),
      ...changes.filter((change) => !isRoutineChange(change)).flatMap((change) => layOutChange(change, isHidden)),
    ];
  }

  function layOutOmittedTrips({ first, last, trips }: OmittedTrips): Block[] {
    const otherCompanyCount = trips.filter((trip) => selector.findExclusionReason(trip) === 'otherCompany').length;
    const notFinalisedCount = trips.length - otherCompanyCount;
    const remarks = [
      notFinalisedCount > 0 && t('exports.logbook.omittedNotFinalised', { count: notFinalisedCount }),
      otherCompanyCount > 0 && t('exports.logbook.omittedOtherCompany', { count: otherCompanyCount }),
    ];
    const [firstDate, lastDate] = [first.trip.localDate, last.trip.localDate];
    const rowTexts = [
      first === last ? String(first.number) : `${first.number}–\n${last.number}`,
      format.formatDate(firstDate) + (firstDate === lastDate ? '' : `–\n${format.formatDate(lastDate)}`),
      format.formatOdometer(first.odometer.startKm, first.odometer.isStartComputed),
      format.formatOdometer(last.odometer.endKm, last.odometer.isEndComputed),
      format.formatKm(sumTrips(trips).kmTenths),
      '',
      remarks.filter(Boolean).join(' · '),
    ];
    return layOutTextRow(REMARK_ROW_COLUMNS, rowTexts, 'muted', 'note');
  }

  function layOutGap({ expectedKm, actualKm, differenceKm, exceedsTolerance, toTime }: OdometerGap): Block[] {
    const km = format.formatNumber(Math.abs(differenceKm));
    const rowTexts = [
      '',
      format.formatDateOfTime(toTime),
      format.formatNumber(expectedKm),
      format.formatNumber(actualKm),
      (differenceKm > 0 ? '+' : '-') + km,
      '',
      t(differenceKm > 0 ? 'exports.logbook.gapMissing' : 'exports.logbook.gapExcess', { km }),
    ];
    return layOutTextRow(REMARK_ROW_COLUMNS, rowTexts, 'regular', exceedsTolerance ? 'warning' : 'note');
  }

  function layOutEntry(entry: LogbookEntry, vehicle: Vehicle): BlockGroup {
    if (entry.type === 'gap') return { blocks: layOutGap(entry.gap) };
    if (entry.type === 'omitted') return { blocks: layOutOmittedTrips(entry) };
    return {
      blocks: layOutTrip(entry, vehicle),
      layOutContinuation: () =>
        layOutTextRow([REMARK_COLUMN], [t('exports.logbook.continued', { number: entry.number })], 'bold', 'plain'),
    };
  }

  const headingTexts = COLUMNS.map(({ key }) => (key === 'gutter' ? '' : texts.headings[key]));
  return { headings: layOutTextRow([...COLUMNS], headingTexts, 'bold', 'headings'), layOutEntry };
}
