import { getReceiptNumber, getTripDocumentNumber } from '../../domain/documentNumbers';
import type { Company } from '../../domain/records';
import { sumTrips } from '../../domain/totals';
import type { PrintDocument } from '../../services/print';
import type { DocumentContext } from '../documentContext';
import { createSpacer, layOutParagraphs, layOutRow, layOutTextRow, type Block, type Paragraph } from './blocks';
import { getContentWidthPt, renderDocument, type BlockGroup } from './pages';
import { createRouteCell } from './routeCell';

const WIDTH_PT = getContentWidthPt('portrait');
const TRIP_COLUMNS = [
  { widthPt: 74 },
  { widthPt: 156 },
  { widthPt: 124 },
  { widthPt: 58 },
  { widthPt: 38, alignsRight: true },
  { widthPt: 33, alignsRight: true },
  { widthPt: 48, alignsRight: true },
];
const HEAD_COLUMNS = [{ widthPt: 291 }, { widthPt: 100 }, { widthPt: 140, alignsRight: true }];
const TOTAL_COLUMNS = [{ widthPt: 6 }, { widthPt: 319 }, { widthPt: 200, alignsRight: true }, { widthPt: 6 }];
const SUM_COLUMNS = [{ widthPt: 380 }, { widthPt: 70, alignsRight: true }, { widthPt: 81, alignsRight: true }];

function layOutHead(context: DocumentContext, company: Company, receiptNumber: string): Block[] {
  const { t, format, options, logbook } = context;
  const texts = t('exports.receipt', { returnObjects: true });
  const facts = [
    [texts.number, receiptNumber],
    [texts.date, format.formatDateOfTime(logbook.clock.getTime())],
    [t('exports.document.period'), format.formatRange(options.range)],
  ] as const;
  const issuer: Paragraph[] = [
    [company.name, 'strong'],
    [company.postalAddress, 'body'],
  ];
  return [
    ...layOutParagraphs(WIDTH_PT, [
      [texts.title, 'title'],
      [texts.subtitle, 'body'],
    ]),
    createSpacer(16),
    ...layOutParagraphs(WIDTH_PT, [[texts.issuer, 'muted']]),
    ...layOutRow(
      HEAD_COLUMNS,
      [issuer, facts.map(([label]) => [label, 'body']), facts.map(([, value]) => [value, 'strong'])],
      'plain',
    ),
    createSpacer(16),
  ];
}

function layOutTotal({ t, format, includedTrips }: DocumentContext): Block[] {
  const { tripCount, kmTenths, amountCents } = sumTrips(includedTrips);
  const label: Paragraph[] = [
    [t('exports.receipt.total'), 'heading'],
    [t('exports.receipt.totalBasis', { count: tripCount, km: format.formatKm(kmTenths) }), 'body'],
  ];
  return layOutRow(TOTAL_COLUMNS, [[], label, [[format.formatEuros(amountCents), 'title']]], 'highlight');
}

function layOutDeclaration({ t }: DocumentContext): Block[] {
  const texts = t('exports.receipt', { returnObjects: true });
  return [
    createSpacer(10),
    ...layOutParagraphs(WIDTH_PT, [[texts.noVat, 'strong']]),
    ...layOutParagraphs(WIDTH_PT, [[texts.reason, 'body']]),
    ...layOutParagraphs(WIDTH_PT, [[texts.confirmation, 'body']]),
    createSpacer(40),
    ...layOutTextRow([{ widthPt: 180 }, { widthPt: 351 }], [texts.placeAndDate, texts.signature], 'muted', 'total'),
    createSpacer(16),
  ];
}

function layOutTrips({ t, format, includedTrips }: DocumentContext): BlockGroup[] {
  const { headings, sum } = t('exports.receipt', { returnObjects: true });
  const { manual, notFinalised } = t('exports.document', { returnObjects: true });
  const headingTexts = [headings.date, headings.route, headings.purpose, headings.plate, 'km', '€/km', headings.amount];
  const pageHeader = layOutTextRow(TRIP_COLUMNS, headingTexts, 'bold', 'headings');
  const rows = includedTrips.map((trip) => {
    const cells: Paragraph[][] = [
      [
        format.formatDate(trip.localDate),
        [getTripDocumentNumber(trip.id), 'muted'],
        [trip.origin === 'manual' ? manual : '', 'bold'],
        [trip.status === 'finalised' ? '' : notFinalised, 'bold'],
      ],
      createRouteCell(trip),
      [trip.purpose, [trip.partnerName, 'muted']],
      [trip.vehiclePlate || trip.vehicleName],
      [format.formatKm(trip.legalKmTenths)],
      [format.formatNumber(trip.amount?.rateCentPerKm ?? 0, 2)],
      [format.formatEuros(trip.amount?.amountCents ?? 0)],
    ];
    return layOutRow(TRIP_COLUMNS, cells, 'ruled');
  });
  const { kmTenths, amountCents } = sumTrips(includedTrips);
  const sumTexts = [sum, `${format.formatKm(kmTenths)} km`, format.formatEuros(amountCents)];
  const sumBlocks = layOutTextRow(SUM_COLUMNS, sumTexts, 'bold', 'total');
  // The headings stay with the first trip, and the sum with the last.
  return rows.map((row, index) => ({
    blocks: [...(index === 0 ? pageHeader : []), ...row, ...(index === rows.length - 1 ? sumBlocks : [])],
    pageHeader: index === 0 ? [] : pageHeader,
  }));
}

/** Creates a self-made receipt (Eigenbeleg) for the included business trips of `company`. */
export function createReceiptDocument(context: DocumentContext, company: Company): PrintDocument {
  const tripIds = context.includedTrips.map(({ id }) => id);
  const receiptNumber = getReceiptNumber(tripIds, sumTrips(context.includedTrips).amountCents);
  const section = [
    { blocks: layOutHead(context, company, receiptNumber) },
    { blocks: [...layOutTotal(context), ...layOutDeclaration(context)] },
    ...layOutTrips(context),
  ];
  const title = `${context.t('exports.receipt.title')} ${receiptNumber}`;
  return renderDocument(context, { title, orientation: 'portrait', sections: [section] });
}
