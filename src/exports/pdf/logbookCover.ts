import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { sumTrips } from '../../domain/totals';
import { summariseCommutes } from '../../logbook/reports/commutes';
import type { DocumentContext } from '../documentContext';
import { createSpacer, layOutParagraphs, layOutRow, layOutTextRow, type Block, type Paragraph } from './blocks';
import { groupTripsWithShares, layOutCategoryTotals, TOTALS_COLUMNS } from './logbookTotals';
import { getContentWidthPt, type Section } from './pages';
import type { VehicleRecord } from './vehicleRecord';

const WIDTH_PT = getContentWidthPt('landscape');
const FACT_COLUMNS = [{ widthPt: 6 }, { widthPt: 340 }, { widthPt: 276 }, { widthPt: 150, alignsRight: true }];

function layOutHead(context: DocumentContext): Block[] {
  const { t, format, options, logbook, company, includedTrips } = context;
  const texts = t('exports.logbook', { returnObjects: true });
  const companyNames = uniq(includedTrips.map(({ companyName }) => companyName)).join('\n');
  const facts = [
    [texts.company, company ? `${company.name}\n${company.postalAddress.replaceAll('\n', ', ')}`.trim() : companyNames],
    [texts.selection, options.finalisedOnly ? texts.finalisedTrips : texts.allTrips],
    [texts.createdAt, format.formatDateTime(logbook.clock.getTime())],
  ] as const;
  const cells = facts.map(([label, value]): Paragraph[] => [
    [label, 'muted'],
    [value, 'body'],
  ]);
  return [
    ...layOutParagraphs(WIDTH_PT, [
      [texts.title, 'title'],
      [format.formatRange(options.range), 'heading'],
    ]),
    createSpacer(8),
    ...layOutRow(FACT_COLUMNS, [[], ...cells], 'highlight'),
    createSpacer(16),
  ];
}

function layOutVehicles(context: DocumentContext, records: VehicleRecord[]): Block[] {
  const { t, format } = context;
  const texts = t('exports.logbook.vehicles', { returnObjects: true });
  const headingTexts = [texts.title, texts.odoStart, texts.odoEnd, texts.km, texts.differences, texts.businessShare];
  const rows = records.flatMap(({ vehicle, trips, gaps, odometer }) => {
    const groups = groupTripsWithShares(context, trips);
    const share = format.formatShare(groups.find(({ name }) => name === 'business')?.sharePermille ?? 0);
    const mayBeHigher = groups.some(({ name }) => name === 'omitted' || name === 'unclassified');
    const differenceKm = sumBy(gaps, 'differenceKm');
    const rowTexts = [
      formatVehicle(vehicle),
      format.formatOdometer(odometer.startKm, odometer.isStartComputed),
      format.formatOdometer(odometer.endKm, odometer.isEndComputed),
      format.formatKm(sumTrips(trips).kmTenths),
      gaps.length === 0 ? '–' : `${differenceKm > 0 ? '+' : ''}${format.formatNumber(differenceKm)} km`,
      mayBeHigher ? t('exports.logbook.vehicles.minimumShare', { share }) : share,
    ];
    return layOutTextRow(TOTALS_COLUMNS, rowTexts, 'regular', 'ruled');
  });
  return [...layOutTextRow(TOTALS_COLUMNS, headingTexts, 'bold', 'headings'), ...rows, createSpacer(16)];
}

function layOutCommuteAllowance({ t, format, logbook, includedTrips }: DocumentContext): Block[] {
  const commutes = summariseCommutes(logbook, includedTrips);
  if (commutes.length === 0) return [];
  const texts = t('exports.logbook.commute', { returnObjects: true });
  const headingTexts = [texts.title, '', texts.distance, texts.days, texts.calculated, texts.allowance];
  const rows = commutes.flatMap(({ company, oneWayKm, calculatedCents, allowance }) => {
    const rowTexts = [
      company.name,
      '',
      allowance ? `${format.formatKm(oneWayKm * 10)} km` : '–',
      allowance ? format.formatNumber(allowance.dayCount) : '–',
      format.formatEuros(calculatedCents),
      allowance ? format.formatEuros(allowance.amountCents) : texts.unconfirmed,
    ];
    return layOutTextRow(TOTALS_COLUMNS, rowTexts, 'regular', 'ruled');
  });
  return [
    createSpacer(16),
    ...layOutTextRow(TOTALS_COLUMNS, headingTexts, 'bold', 'headings'),
    ...rows,
    ...layOutTextRow([{ widthPt: WIDTH_PT }], [texts.advice], 'bold', 'ruled'),
  ];
}

function layOutNotes({ t, options }: DocumentContext): Block[] {
  const { title, odometer, changes, privateTrips, amounts } = t('exports.logbook.legend', { returnObjects: true });
  const notes = [odometer, changes, options.showsPrivateDetails ? '' : privateTrips, amounts];
  return [
    createSpacer(16),
    ...layOutParagraphs(WIDTH_PT, [[title, 'bold']]),
    ...notes.flatMap((note) => layOutParagraphs(WIDTH_PT, [[note, 'muted']])),
  ];
}

export function formatVehicle({ name, plate }: VehicleRecord['vehicle']): string {
  // This is repeated on every page, so pasted line breaks must not make it tall.
  return (plate === '' ? name : `${name} · ${plate}`).replace(/\s+/g, ' ');
}

/** Lays out the first page of the PDF logbook: what it covers, its totals, and how to read it. */
export function layOutLogbookCover(context: DocumentContext, records: VehicleRecord[]): Section {
  return [
    layOutHead(context),
    layOutVehicles(context, records),
    layOutCategoryTotals(context, context.t('exports.logbook.totals.allVehicles'), context.periodTrips),
    layOutCommuteAllowance(context),
    layOutNotes(context),
  ].map((blocks) => ({ blocks }));
}
