import type { DateRange } from '../domain/periods';
import type { Language } from '../i18n/createI18n';

export const EXPORT_FORMATS = ['logbook', 'csv', 'datev', 'receipt'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportOptions {
  format: ExportFormat;
  range: DateRange;
  /** Null selects all companies, which an accounting format does not allow. */
  companyId: string | null;
  /** DATEV always exports finalised trips only. */
  finalisedOnly: boolean;
  /** Sets headings, number formats and the CSV separator. DATEV is always German. */
  language: Language;
  /** PDF logbook only: prints addresses, purpose, partner and notes of private trips. */
  showsPrivateDetails: boolean;
  /** DATEV only: leaves out the trips of earlier DATEV exports from this device. */
  skipsExportedTrips: boolean;
}

export const DEFAULT_EXPORT_SWITCHES = { finalisedOnly: true, showsPrivateDetails: false, skipsExportedTrips: false };

/** An accounting format covers one company, and only its business trips that have an amount. */
export function isAccountingFormat(format: ExportFormat): boolean {
  return format === 'datev' || format === 'receipt';
}
