import { parse } from 'csv-parse/sync';
import unescape from 'lodash/unescape';
import { getBerlinUtcOffsetMinutes } from '../dev/fakes/fakeClock';
import type { Trip } from '../src/domain/trip';
import { createExportFiles } from '../src/exports/createExportFiles';
import { DEFAULT_EXPORT_SWITCHES, type ExportOptions } from '../src/exports/exportOptions';
import type { Logbook } from '../src/logbook/logbook';
import { findOrCreatePartner } from '../src/logbook/records/partners';
import { addTrip, type TestDevice } from './fixtures';

export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

/** Stores a finalised business trip of 10 km that starts in Berlin at `startTime`, an ISO 8601 time with offset. */
export function addFinalisedTrip(
  logbook: Logbook,
  fields: Partial<Trip> & { startTime?: string; partnerName?: string } = {},
): Trip {
  const { startTime = '2027-01-08T09:00+01:00', partnerName = 'Müller GmbH', ...tripFields } = fields;
  const startAt = Date.parse(startTime);
  const isBusiness = (tripFields.category ?? 'business') === 'business';
  return addTrip(logbook, {
    startAt,
    startUtcOffsetMinutes: getBerlinUtcOffsetMinutes(startAt),
    endUtcOffsetMinutes: getBerlinUtcOffsetMinutes(tripFields.endAt ?? startAt),
    category: 'business',
    status: 'finalised',
    ...(isBusiness && { purpose: 'Beratung', partnerId: findOrCreatePartner(logbook, partnerName).id }),
    ...tripFields,
  });
}

/** Returns the options of a German export of January 2027 for the device's company, changed by `overrides`. */
export function buildExportOptions({ company }: TestDevice, overrides: Partial<ExportOptions>): ExportOptions {
  const defaults = { format: 'csv', range: JANUARY, companyId: company.id, language: 'de' } as const;
  return { ...DEFAULT_EXPORT_SWITCHES, ...defaults, ...overrides };
}

/** Runs an export and returns its files. The bytes of a PDF are the HTML that the phone would print. */
export async function runExport(device: TestDevice, overrides: Partial<ExportOptions>) {
  const { logbook, services, runtime } = device;
  const options = buildExportOptions(device, overrides);
  const createdFiles = await createExportFiles({ logbook, services, i18n: runtime.i18n }, options);
  return createdFiles.map((createdFile) => ({
    ...createdFile,
    bytes: Buffer.from(services.files.storedFiles.get(createdFile.file.name)?.bytes ?? []),
  }));
}

export async function exportText(device: TestDevice, overrides: Partial<ExportOptions>): Promise<string> {
  const [createdFile] = await runExport(device, overrides);
  return createdFile?.bytes.toString() ?? '';
}

export function parseCsv(text: string, delimiter = ';'): Record<string, string>[] {
  return parse(text, { bom: true, columns: true, delimiter });
}

/** Decodes with Node's ICU, which is independent of the app's encoder. */
export function decodeWindows1252(bytes: Uint8Array): string {
  return new TextDecoder('windows-1252').decode(bytes, { stream: true });
}

export function parseDatev(bytes: Uint8Array): { header: string[]; bookings: Record<string, string>[] } {
  const text = decodeWindows1252(bytes);
  return {
    header: parse(text, { delimiter: ';', to_line: 1 })[0],
    bookings: parse(text, { delimiter: ';', from_line: 2, columns: true }),
  };
}

/** Returns the text of each page of a printed document, with single spaces between its cells and lines. */
export function getPageTexts(html: string): string[] {
  const pagesHtml = html.split('<section>').slice(1);
  return pagesHtml.map((pageHtml) => unescape(pageHtml.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' '));
}
