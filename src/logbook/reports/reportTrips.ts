import keyBy from 'lodash/keyBy';
import snakeCase from 'lodash/snakeCase';
import { selectJsonArray } from '../../db/table';
import { calculateTripAmount, type TripAmount } from '../../domain/amounts';
import type { DateRange } from '../../domain/periods';
import type { LocalDate } from '../../domain/records';
import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { getRateSchedule } from '../records/rateCommands';
import { listPlainRecords } from '../records/records';

const SUMMARY_FIELDS = ['id', 'vehicleId', 'companyId', 'partnerId', 'category', 'status'] as const;
const COMPUTED_FIELDS = ['localDate', 'legalKmTenths'] as const;
const DETAIL_FIELDS = [
  'startAt',
  'endAt',
  'startUtcOffsetMinutes',
  'endUtcOffsetMinutes',
  'startAddress',
  'endAddress',
  'startLat',
  'startLon',
  'endLat',
  'endLon',
  'gpsKm',
  'odoStart',
  'odoEnd',
  'purpose',
  'notes',
  'origin',
  'finalisedPartnerName',
  'finalisedVehiclePlate',
] as const;

const FIELD_EXPRESSIONS: Record<string, string> = {
  // The rule of isManualTrip: the parts of a split or merged manual trip are marked as manual too.
  origin: "iif(origin = 'derived' AND simplified_route = '', 'manual', origin)",
};

/** What totals need to know about a trip. */
export interface ReportTrip extends Pick<Trip, (typeof SUMMARY_FIELDS)[number]> {
  localDate: LocalDate;
  legalKmTenths: number;
  amount: TripAmount | null;
}

/** What a document prints about a trip. Partner name and plate of a finalised trip are those at finalising. */
export interface DetailedReportTrip extends ReportTrip, Pick<Trip, (typeof DETAIL_FIELDS)[number]> {
  partnerName: string;
  vehicleName: string;
  vehiclePlate: string;
  companyName: string;
}

function selectTrips<Row extends ReportTrip>(logbook: Logbook, range: DateRange, fields: (keyof Row & string)[]) {
  const jsonMembers = fields.map((field) => `'${field}', ${FIELD_EXPRESSIONS[field] ?? snakeCase(field)}`).join(', ');
  // The subquery takes its order from an index, whereas an ORDER BY inside the aggregate would sort.
  const trips = selectJsonArray<Row>(
    logbook.database,
    `SELECT '[' || coalesce(group_concat(trip), '') || ']' AS json FROM (
       SELECT json_object(${jsonMembers}) AS trip FROM trips
       WHERE local_date BETWEEN ? AND ? AND status <> 'recording' ORDER BY local_date, start_at, rowid)`,
    [range.from, range.to],
  );

  const vehiclesById = keyBy(listPlainRecords(logbook, 'vehicles'), 'id');
  const rateSchedule = getRateSchedule(logbook);
  for (const trip of trips) trip.amount = calculateTripAmount(trip, vehiclesById[trip.vehicleId], rateSchedule);
  return trips;
}

/** Lists the completed trips of all companies that started on a local day in `range`, oldest first. */
export function listReportTrips(logbook: Logbook, range: DateRange): ReportTrip[] {
  return selectTrips<ReportTrip>(logbook, range, [...SUMMARY_FIELDS, ...COMPUTED_FIELDS]);
}

/** Lists the same trips as `listReportTrips`. It loads no routes either. */
export function listDetailedReportTrips(logbook: Logbook, range: DateRange): DetailedReportTrip[] {
  const vehiclesById = keyBy(listPlainRecords(logbook, 'vehicles'), 'id');
  const companiesById = keyBy(listPlainRecords(logbook, 'companies'), 'id');
  const partnersById = keyBy(listPlainRecords(logbook, 'partners'), 'id');
  const fields = [...SUMMARY_FIELDS, ...COMPUTED_FIELDS, ...DETAIL_FIELDS];
  const trips = selectTrips<DetailedReportTrip>(logbook, range, fields);
  for (const trip of trips) {
    trip.partnerName = trip.finalisedPartnerName || (partnersById[trip.partnerId ?? '']?.name ?? '');
    trip.vehicleName = vehiclesById[trip.vehicleId]?.name ?? '';
    trip.vehiclePlate = trip.finalisedVehiclePlate || (vehiclesById[trip.vehicleId]?.plate ?? '');
    trip.companyName = companiesById[trip.companyId]?.name ?? '';
  }
  return trips;
}
