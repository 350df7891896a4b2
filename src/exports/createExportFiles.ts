import type { i18n } from 'i18next';
import deburr from 'lodash/deburr';
import { findDatevViolations } from '../domain/datevAccounts';
import type { DateRange } from '../domain/periods';
import type { Company } from '../domain/records';
import { markTripsDatevExported } from '../logbook/reports/datevHistory';
import type { Logbook } from '../logbook/logbook';
import type { ExportFile } from '../services/files';
import type { Services } from '../services/services';
import { createCsv } from './csv';
import { createDatevBatches } from './datev/datevBatches';
import { createDocumentContext, type DocumentContext } from './documentContext';
import type { ExportOptions } from './exportOptions';
import { createLogbookDocument } from './pdf/logbook';
import { createReceiptDocument } from './pdf/receipt';

export interface ExportDependencies {
  logbook: Logbook;
  i18n: i18n;
  services: Pick<Services, 'files' | 'print'>;
}

export interface CreatedFile {
  file: ExportFile;
  range: DateRange;
  /** The trips that a DATEV import of this file books; empty for the other formats. */
  bookedTripIds: string[];
}

const MAX_FILE_NAME_COMPANY_LENGTH = 40;

/** Uses ASCII only, which every mail and cloud service keeps intact. */
function createFileName({ company, options }: DocumentContext, title: string, extension: string): string {
  const companyWords = deburr(company?.name.slice(0, MAX_FILE_NAME_COMPANY_LENGTH)).match(/[a-z\d]+/gi);
  const parts = [title, companyWords?.join('-'), options.range.from, options.range.to];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}

function getSingleCompany({ company, options }: DocumentContext): Company {
  if (!company) throw new Error(`Format ${options.format} requires a company; companyId is ${options.companyId}`);
  return company;
}

function writeDatevFiles({ files }: ExportDependencies['services'], context: DocumentContext): Promise<CreatedFile[]> {
  const company = getSingleCompany(context);
  const violations = findDatevViolations(company).map(({ field, code }) => `${field}: ${code}`);
  if (violations.length > 0) throw new Error(`Company ${company.id} is invalid for DATEV (${violations.join(', ')})`);
  return Promise.all(
    createDatevBatches(context, company).map(async ({ fileName, bytes, range, tripIds }) => ({
      file: await files.writeExportFile(fileName, bytes),
      range,
      bookedTripIds: tripIds,
    })),
  );
}

function writeSingleFile({ files, print }: ExportDependencies['services'], context: DocumentContext) {
  const titles = context.t('exports.fileNames', { returnObjects: true });
  if (context.options.format === 'csv') {
    return files.writeExportFile(createFileName(context, titles.csv, 'csv'), createCsv(context));
  }
  if (context.options.format === 'logbook') {
    return print.printToExportFile(createFileName(context, titles.logbook, 'pdf'), createLogbookDocument(context));
  }
  const receipt = createReceiptDocument(context, getSingleCompany(context));
  return print.printToExportFile(createFileName(context, titles.receipt, 'pdf'), receipt);
}

/** Returns no file if no trip is included. Only a DATEV export can have more than one. */
export async function createExportFiles(
  { logbook, i18n: translations, services }: ExportDependencies,
  options: ExportOptions,
): Promise<CreatedFile[]> {
  const context = createDocumentContext(logbook, translations, options);
  if (context.includedTrips.length === 0) return [];
  if (options.format === 'datev') return writeDatevFiles(services, context);
  return [{ file: await writeSingleFile(services, context), range: options.range, bookedTripIds: [] }];
}

/** The share sheet does not report a cancellation, so a DATEV file counts as exported once the sheet has closed. */
export async function shareCreatedFile({ logbook, services }: ExportDependencies, createdFile: CreatedFile) {
  await services.files.shareExportFile(createdFile.file);
  if (createdFile.bookedTripIds.length > 0) markTripsDatevExported(logbook, createdFile.bookedTripIds);
}
