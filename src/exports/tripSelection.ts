import countBy from 'lodash/countBy';
import { sumTrips, type Totals } from '../domain/totals';
import { getDatevExportedTripIds } from '../logbook/reports/datevHistory';
import type { Logbook } from '../logbook/logbook';
import { listReportTrips, type ReportTrip } from '../logbook/reports/reportTrips';
import { isAccountingFormat, type ExportOptions } from './exportOptions';

export type ExclusionReason =
  'otherCompany' | 'unclassified' | 'notBusiness' | 'businessAsset' | 'notFinalised' | 'zeroAmount' | 'alreadyExported';

export interface TripSelector {
  /** Returns undefined if the export includes `trip`. */
  findExclusionReason(trip: ReportTrip): ExclusionReason | undefined;
  isIncluded(trip: ReportTrip): boolean;
  wasExported(trip: ReportTrip): boolean;
}

/** Decides which trips of the period an export contains. The summary and the files both use it. */
export function createTripSelector(logbook: Logbook, options: ExportOptions): TripSelector {
  const isDatev = options.format === 'datev';
  const exportedTripIds = isDatev ? getDatevExportedTripIds(logbook, options.range) : new Set<string>();

  function findExclusionReason(trip: ReportTrip): ExclusionReason | undefined {
    if (options.companyId !== null && trip.companyId !== options.companyId) return 'otherCompany';
    const lacksFinalisation = (options.finalisedOnly || isDatev) && trip.status !== 'finalised';
    if (!isAccountingFormat(options.format)) return lacksFinalisation ? 'notFinalised' : undefined;

    if (trip.category === 'unclassified') return 'unclassified';
    if (trip.category !== 'business') return 'notBusiness';
    if (trip.amount === null) return 'businessAsset';
    if (lacksFinalisation) return 'notFinalised';
    if (trip.amount.amountCents === 0) return 'zeroAmount';
    return options.skipsExportedTrips && exportedTripIds.has(trip.id) ? 'alreadyExported' : undefined;
  }

  return {
    findExclusionReason,
    isIncluded: (trip) => findExclusionReason(trip) === undefined,
    wasExported: (trip) => exportedTripIds.has(trip.id),
  };
}

export interface ExportSummary {
  included: Totals;
  excludedCounts: Partial<Record<ExclusionReason, number>>;
  /** The included trips that were in an earlier DATEV export. */
  repeatedTripCount: number;
}

export function getExportSummary(logbook: Logbook, options: ExportOptions): ExportSummary {
  const selector = createTripSelector(logbook, options);
  const trips = listReportTrips(logbook, options.range);
  const includedTrips = trips.filter(selector.isIncluded);
  return {
    included: sumTrips(includedTrips),
    excludedCounts: countBy(trips.flatMap((trip) => selector.findExclusionReason(trip) ?? [])),
    repeatedTripCount: includedTrips.filter(selector.wasExported).length,
  };
}
