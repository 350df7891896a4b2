import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { calculateShares, CLASSIFIED_CATEGORIES, sumTrips } from '../../domain/totals';
import type { DetailedReportTrip } from '../../logbook/reports/reportTrips';
import type { DocumentContext } from '../documentContext';
import { layOutTextRow, type Block } from './blocks';

/** The tables of totals share these columns, so that their figures line up. */
export const TOTALS_COLUMNS = [
  { widthPt: 238 },
  { widthPt: 90, alignsRight: true },
  { widthPt: 90, alignsRight: true },
  { widthPt: 90, alignsRight: true },
  { widthPt: 120, alignsRight: true },
  { widthPt: 150, alignsRight: true },
];

const WHOLE_PERMILLE = 1000;
const OPTIONAL_GROUPS = ['unclassified', 'omitted'] as const;

/** Groups `trips` by category. Omitted trips form their own group, so that each share is a share of all km driven. */
export function groupTripsWithShares({ selector }: DocumentContext, trips: DetailedReportTrip[]) {
  const tripsByGroup = groupBy(trips, (trip) => (selector.isIncluded(trip) ? trip.category : 'omitted'));
  const names = [...CLASSIFIED_CATEGORIES, ...OPTIONAL_GROUPS.filter((name) => name in tripsByGroup)];
  const groups = names.map((name) => ({ name, trips: tripsByGroup[name] ?? [] }));
  const weights = groups.map((group) => sumTrips(group.trips).kmTenths);
  const sharesPermille = calculateShares(weights, WHOLE_PERMILLE);
  return groups.map((group, index) => ({ ...group, sharePermille: sharesPermille[index] ?? 0 }));
}

export function layOutCategoryTotals(context: DocumentContext, title: string, trips: DetailedReportTrip[]): Block[] {
  const { t, format, selector } = context;
  const texts = t('exports.logbook.totals', { returnObjects: true });

  function formatDistance(groupTrips: DetailedReportTrip[], sharePermille: number): string[] {
    const { tripCount, kmTenths } = sumTrips(groupTrips);
    return [format.formatNumber(tripCount), format.formatKm(kmTenths), format.formatShare(sharePermille)];
  }

  function formatRatesAndAmount(groupTrips: DetailedReportTrip[]): string[] {
    const ratesCentPerKm = uniq(groupTrips.flatMap(({ amount }) => amount?.rateCentPerKm ?? []));
    if (ratesCentPerKm.length === 0) return ['–', '–'];
    return [ratesCentPerKm.map(format.formatEuros).join(' / '), format.formatEuros(sumTrips(groupTrips).amountCents)];
  }

  const rows = groupTripsWithShares(context, trips).map((group) => [
    group.name === 'omitted' ? texts.omitted : t(`common.category.${group.name}`),
    ...formatDistance(group.trips, group.sharePermille),
    ...formatRatesAndAmount(group.trips.filter(selector.isIncluded)),
  ]);
  const totalAmount = format.formatEuros(sumTrips(trips.filter(selector.isIncluded)).amountCents);
  const headingTexts = [title, texts.trips, 'km', texts.share, texts.rate, texts.amount];
  const totalTexts = [texts.total, ...formatDistance(trips, WHOLE_PERMILLE), '', totalAmount];
  return [
    ...layOutTextRow(TOTALS_COLUMNS, headingTexts, 'bold', 'headings'),
    ...rows.flatMap((rowTexts) => layOutTextRow(TOTALS_COLUMNS, rowTexts, 'regular', 'ruled')),
    ...layOutTextRow(TOTALS_COLUMNS, totalTexts, 'bold', 'total'),
  ];
}
