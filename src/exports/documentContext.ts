import type { i18n, TFunction } from 'i18next';
import type { Company } from '../domain/records';
import type { Logbook } from '../logbook/logbook';
import { findPlainRecord } from '../logbook/records/records';
import { listDetailedReportTrips, type DetailedReportTrip } from '../logbook/reports/reportTrips';
import { createDocumentFormat, type DocumentFormat } from './documentFormat';
import type { ExportOptions } from './exportOptions';
import { createTripSelector, type TripSelector } from './tripSelection';

/** Everything that a document is made from. */
export interface DocumentContext {
  logbook: Logbook;
  options: ExportOptions;
  /** Translates into `options.language`, which may differ from the app's. */
  t: TFunction;
  format: DocumentFormat;
  /** Undefined if the export covers all companies. */
  company: Company | undefined;
  selector: TripSelector;
  /** All trips of the period, including those that the export leaves out. */
  periodTrips: DetailedReportTrip[];
  includedTrips: DetailedReportTrip[];
}

export function createDocumentContext(logbook: Logbook, translations: i18n, options: ExportOptions): DocumentContext {
  const selector = createTripSelector(logbook, options);
  const periodTrips = listDetailedReportTrips(logbook, options.range);
  return {
    logbook,
    options,
    t: translations.getFixedT(options.language),
    format: createDocumentFormat(options.language, logbook.clock),
    company: findPlainRecord(logbook, 'companies', options.companyId ?? ''),
    selector,
    periodTrips,
    includedTrips: periodTrips.filter(selector.isIncluded),
  };
}
