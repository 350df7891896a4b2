import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getDateInZone } from '../../domain/localTime';
import type { OdometerGap, TripOdometer } from '../../domain/odometer';
import { isDateInRange } from '../../domain/periods';
import type { Vehicle } from '../../domain/records';
import { getVehicleOdometer } from '../../logbook/records/odometer';
import { listPlainRecords } from '../../logbook/records/records';
import type { DetailedReportTrip } from '../../logbook/reports/reportTrips';
import type { DocumentContext } from '../documentContext';

export interface NumberedTrip {
  /** Counts all trips of the vehicle in the period from 1, so that omitted trips leave their numbers out. */
  number: number;
  trip: DetailedReportTrip;
  odometer: TripOdometer;
}

/** Consecutive trips that the export leaves out. */
export interface OmittedTrips {
  type: 'omitted';
  first: NumberedTrip;
  last: NumberedTrip;
  trips: DetailedReportTrip[];
}

export type LogbookEntry = ({ type: 'trip' } & NumberedTrip) | OmittedTrips | { type: 'gap'; gap: OdometerGap };

/** The continuous record of one vehicle in the export's period. */
export interface VehicleRecord {
  vehicle: Vehicle;
  /** Included and omitted trips, oldest first. */
  trips: DetailedReportTrip[];
  entries: LogbookEntry[];
  gaps: OdometerGap[];
  /** From the start of the first trip to the end of the last. */
  odometer: TripOdometer;
}

/** A local day begins at most this long before or after the UTC day of the same date. */
const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

function createVehicleRecord(context: DocumentContext, vehicle: Vehicle, trips: DetailedReportTrip[]): VehicleRecord {
  const { logbook, options, selector } = context;
  const odometer = getVehicleOdometer(logbook, vehicle.id, {
    fromTime: Date.parse(options.range.from) - MAX_UTC_OFFSET_MS,
    toTime: Date.parse(options.range.to) + millisecondsInDay + MAX_UTC_OFFSET_MS,
  });
  const tripIds = new Set(trips.map(({ id }) => id));
  const gaps = odometer.gaps.filter(({ source, toTime }) =>
    source.type === 'trip'
      ? tripIds.has(source.id)
      : isDateInRange(getDateInZone(logbook.clock, toTime), options.range),
  );

  function getTripOdometer(trip: DetailedReportTrip | undefined): TripOdometer {
    const values = odometer.valuesByTripId.get(trip?.id ?? '');
    if (!values) throw new Error(`The odometer of vehicle ${vehicle.id} has no values for trip ${trip?.id}`);
    return values;
  }

  const entries: LogbookEntry[] = [];
  let tripCount = 0;
  // The sort is stable, so a gap precedes the trip whose start revealed it.
  for (const event of sortBy([...gaps, ...trips], (event) => ('toTime' in event ? event.toTime : event.startAt))) {
    if ('toTime' in event) {
      entries.push({ type: 'gap', gap: event });
      continue;
    }
    tripCount += 1;
    const numberedTrip = { number: tripCount, trip: event, odometer: getTripOdometer(event) };
    const previousEntry = entries.at(-1);
    if (selector.isIncluded(event)) {
      entries.push({ type: 'trip', ...numberedTrip });
    } else if (previousEntry?.type === 'omitted') {
      previousEntry.last = numberedTrip;
      previousEntry.trips.push(event);
    } else {
      entries.push({ type: 'omitted', first: numberedTrip, last: numberedTrip, trips: [event] });
    }
  }
  const { startKm, isStartComputed } = getTripOdometer(trips[0]);
  return { vehicle, trips, entries, gaps, odometer: { ...getTripOdometer(trips.at(-1)), startKm, isStartComputed } };
}

/** Returns a record for each vehicle that has an included trip. */
export function listVehicleRecords(context: DocumentContext): VehicleRecord[] {
  const tripsByVehicleId = groupBy(context.periodTrips, 'vehicleId');
  return listPlainRecords(context.logbook, 'vehicles').flatMap((vehicle) => {
    const trips = tripsByVehicleId[vehicle.id];
    return trips?.some(context.selector.isIncluded) ? createVehicleRecord(context, vehicle, trips) : [];
  });
}
