import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import type { PrintDocument } from '../../services/print';
import type { DocumentContext } from '../documentContext';
import { createSpacer, layOutParagraphs, layOutRow, type Block } from './blocks';
import { formatVehicle, layOutLogbookCover } from './logbookCover';
import { createLogbookRows } from './logbookRows';
import { layOutCategoryTotals } from './logbookTotals';
import { getContentWidthPt, renderDocument, type Section } from './pages';
import { listVehicleRecords, type VehicleRecord } from './vehicleRecord';

const WIDTH_PT = getContentWidthPt('landscape');
const TITLE_COLUMNS = [{ widthPt: WIDTH_PT - 240 }, { widthPt: 240, alignsRight: true }];

function layOutVehicleTitle({ t, format, options }: DocumentContext, { vehicle }: VehicleRecord): Block[] {
  const assetSince = vehicle.businessAssetSince;
  const assetNote =
    assetSince !== null && assetSince <= options.range.to
      ? t('exports.logbook.businessAsset', { date: format.formatDate(assetSince) })
      : '';
  return layOutRow(
    TITLE_COLUMNS,
    [
      [
        [formatVehicle(vehicle), 'heading'],
        [assetNote, 'muted'],
      ],
      [[t('exports.logbook.computedMark'), 'muted']],
    ],
    'plain',
  );
}

/** The business share is assessed per year, so a period that spans several gets one table for each. */
function layOutVehicleTotals(context: DocumentContext, { trips, gaps }: VehicleRecord): Block[][] {
  const { t, format } = context;
  const years = Object.entries(groupBy(trips, ({ localDate }) => localDate.slice(0, 4)));
  const tables = years.map(([year, yearTrips]) => {
    const title = [t('exports.logbook.totals.vehicle'), years.length > 1 ? year : ''].join(' ').trim();
    return [createSpacer(14), ...layOutCategoryTotals(context, title, yearTrips)];
  });
  if (gaps.length === 0) return tables;

  const gapNote = t('exports.logbook.gapTotal', {
    missingKm: format.formatNumber(sumBy(gaps, ({ differenceKm }) => Math.max(0, differenceKm))),
    excessKm: format.formatNumber(sumBy(gaps, ({ differenceKm }) => Math.max(0, -differenceKm))),
  });
  tables.at(-1)?.push(...layOutParagraphs(WIDTH_PT, [[gapNote, 'muted']]));
  return tables;
}

/** Creates the PDF logbook: a cover page, then one section per vehicle. */
export function createLogbookDocument(context: DocumentContext): PrintDocument {
  const records = listVehicleRecords(context);
  const rows = createLogbookRows(context);
  const vehicleSections = records.map((record): Section => {
    const vehicleTitle = layOutVehicleTitle(context, record);
    const pageHeader = [...vehicleTitle, ...rows.headings];
    return [
      { blocks: pageHeader },
      ...record.entries.map((entry) => ({ ...rows.layOutEntry(entry, record.vehicle), pageHeader })),
      ...layOutVehicleTotals(context, record).map((blocks) => ({ blocks, pageHeader: vehicleTitle })),
    ];
  });
  return renderDocument(context, {
    title: `${context.t('exports.logbook.title')} ${context.format.formatRange(context.options.range)}`,
    orientation: 'landscape',
    sections: [layOutLogbookCover(context, records), ...vehicleSections],
  });
}
