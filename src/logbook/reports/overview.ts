import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import { isBusinessAssetOnDate } from '../../domain/amounts';
import { isDateInRange, splitIntoGraphBars, type DateRange, type GraphUnit } from '../../domain/periods';
import type { BusinessPartner, Company, Vehicle } from '../../domain/records';
import { sumTrips, sumTripsByCategory, type CategoryTotals, type Totals } from '../../domain/totals';
import { summariseCommutes, type CompanyCommutes } from './commutes';
import type { Logbook } from '../logbook';
import { listPlainRecords } from '../records/records';
import { listReportTrips, type ReportTrip } from './reportTrips';

export interface GraphBar extends DateRange {
  categories: CategoryTotals;
}

export interface RecordTotals<Entity> {
  record: Entity;
  totals: Totals;
  categories: CategoryTotals;
}

/** Every figure counts the classified trips of any status; only `categories.unclassified` counts the others. */
export interface Overview {
  totals: Totals;
  categories: CategoryTotals;
  graph: { unit: GraphUnit; bars: GraphBar[] };
  companies: RecordTotals<Company>[];
  /** A vehicle's business share is a share of all its km, so these totals ignore the company filter. */
  vehicles: RecordTotals<Vehicle>[];
  /** Business trips only. */
  partners: RecordTotals<BusinessPartner>[];
  commutes: CompanyCommutes[];
  /** The vehicles whose business trips or commutes in this period have no amount. */
  businessAssets: Vehicle[];
}

/** Returns the totals of each record that has trips, most km first. */
function sumTripsByRecord<Entity extends { id: string }>(
  records: Entity[],
  trips: ReportTrip[],
  idField: 'companyId' | 'vehicleId' | 'partnerId',
): RecordTotals<Entity>[] {
  const tripsByRecordId = groupBy(trips, idField);
  const recordTotals = records.flatMap((record) => {
    const recordTrips = tripsByRecordId[record.id];
    return recordTrips ? { record, totals: sumTrips(recordTrips), categories: sumTripsByCategory(recordTrips) } : [];
  });
  return orderBy(recordTotals, ({ totals }) => totals.kmTenths, 'desc');
}

function createGraph(range: DateRange, trips: ReportTrip[]): Overview['graph'] {
  const { unit, ranges } = splitIntoGraphBars(range);
  const bars = ranges.map((barRange) => ({
    ...barRange,
    categories: sumTripsByCategory(trips.filter(({ localDate }) => isDateInRange(localDate, barRange))),
  }));
  return { unit, bars };
}

function isClassified({ category }: ReportTrip): boolean {
  return category !== 'unclassified';
}

/** `companyId` null selects all companies. */
export function getOverview(logbook: Logbook, range: DateRange, companyId: string | null): Overview {
  const allTrips = listReportTrips(logbook, range);
  const companyTrips = allTrips.filter((trip) => companyId === null || trip.companyId === companyId);
  const trips = companyTrips.filter(isClassified);
  const businessTrips = trips.filter(({ category }) => category === 'business');
  const deductibleTrips = trips.filter(({ category }) => category !== 'private');
  const vehicles = listPlainRecords(logbook, 'vehicles');
  return {
    totals: sumTrips(trips),
    categories: sumTripsByCategory(companyTrips),
    graph: createGraph(range, trips),
    companies: sumTripsByRecord(listPlainRecords(logbook, 'companies'), trips, 'companyId'),
    vehicles: sumTripsByRecord(vehicles, allTrips.filter(isClassified), 'vehicleId'),
    partners: sumTripsByRecord(listPlainRecords(logbook, 'partners'), businessTrips, 'partnerId'),
    commutes: summariseCommutes(logbook, trips),
    businessAssets: vehicles.filter((vehicle) =>
      deductibleTrips.some((trip) => trip.vehicleId === vehicle.id && isBusinessAssetOnDate(vehicle, trip.localDate)),
    ),
  };
}
