import { selectJsonArray, selectRecords } from '../../db/table';
import { plainTables } from '../../db/tables';
import {
  calculateOdometer,
  type OdometerGap,
  type OdometerTrip,
  type TripOdometer,
  type VehicleOdometer,
} from '../../domain/odometer';
import type { OdometerReading } from '../../domain/records';
import type { Trip } from '../../domain/trip';
import { commitChange, type Logbook } from '../logbook';
import { findPlainRecord, savePlainRecord } from './records';

/** Inclusive bounds of `startAt`. */
export interface TimeRange {
  fromTime: number;
  toTime: number;
}

const ALL_TIME: TimeRange = { fromTime: Number.MIN_SAFE_INTEGER, toTime: Number.MAX_SAFE_INTEGER };

/** Lists the vehicle's readings, oldest first. */
export function listOdometerReadings(logbook: Logbook, vehicleId: string): OdometerReading[] {
  const clauses = 'WHERE vehicle_id = ? AND NOT deleted ORDER BY read_at, rowid';
  return selectRecords(logbook.database, plainTables.odometerReadings, clauses, [vehicleId]);
}

/** Includes the open trip: a reading taken on arrival precedes the detection of that trip's end by five minutes. */
function listOdometerTrips(logbook: Logbook, vehicleId: string, { fromTime, toTime }: TimeRange): OdometerTrip[] {
  // Trips with the same start take the order that the reports give them.
  return selectJsonArray(
    logbook.database,
    `SELECT json_group_array(json_object('id', id, 'startAt', start_at, 'endAt', end_at,
              'gpsKm', gps_km, 'odoStart', odo_start, 'odoEnd', odo_end)) AS json
     FROM (SELECT id, start_at, end_at, gps_km, odo_start, odo_end FROM trips
           WHERE vehicle_id = ? AND start_at BETWEEN ? AND ? ORDER BY start_at, rowid)`,
    [vehicleId, fromTime, toTime],
  );
}

/**
 * Returns the running odometer for at least the trips in `range`. It reads only from the last reading before the
 * range to the first one after it, so `gaps` may reach beyond the range and `currentKm` is the value at its end.
 */
export function getVehicleOdometer(logbook: Logbook, vehicleId: string, range = ALL_TIME): VehicleOdometer {
  const readings = listOdometerReadings(logbook, vehicleId);
  const fromTime = readings.findLast(({ readAt }) => readAt < range.fromTime)?.readAt ?? ALL_TIME.fromTime;
  const toTime = readings.find(({ readAt }) => readAt > range.toTime)?.readAt ?? ALL_TIME.toTime;
  return calculateOdometer(
    listOdometerTrips(logbook, vehicleId, { fromTime, toTime }),
    readings.filter(({ readAt }) => readAt >= fromTime && readAt <= toTime),
    findPlainRecord(logbook, 'vehicles', vehicleId)?.odometerKm ?? 0,
  );
}

export interface OdometerProposal {
  /** The values that continue from the vehicle's previous trip. */
  values: TripOdometer | undefined;
  /** Set if the trip's own values cause a gap that exceeds the tolerance. */
  gap: OdometerGap | undefined;
}

export function proposeOdometer(logbook: Logbook, trip: Pick<Trip, 'id' | 'vehicleId' | 'startAt'>): OdometerProposal {
  const range = { fromTime: trip.startAt, toTime: trip.startAt };
  const { valuesByTripId, gaps } = getVehicleOdometer(logbook, trip.vehicleId, range);
  return {
    values: valuesByTripId.get(trip.id),
    gap: gaps.find(({ source, exceedsTolerance }) => source.id === trip.id && exceedsTolerance),
  };
}

/** Keeps `Vehicle.odometerKm` equal to the newest reading. */
function updateVehicleOdometer(logbook: Logbook, vehicleId: string): void {
  const vehicle = findPlainRecord(logbook, 'vehicles', vehicleId);
  const odometerKm = listOdometerReadings(logbook, vehicleId).at(-1)?.odometerKm;
  if (vehicle && odometerKm !== undefined && odometerKm !== vehicle.odometerKm) {
    savePlainRecord(logbook, 'vehicles', { ...vehicle, odometerKm });
  }
}

/** Stores the dashboard value that the user reads now. */
export function addOdometerReading(logbook: Logbook, vehicleId: string, odometerKm: number): OdometerReading {
  return commitChange(logbook, () => {
    const reading = { id: logbook.createId(), vehicleId, odometerKm, readAt: logbook.clock.getTime(), deleted: false };
    const storedReading = savePlainRecord(logbook, 'odometerReadings', reading);
    updateVehicleOdometer(logbook, vehicleId);
    return storedReading;
  });
}

export function deleteOdometerReading(logbook: Logbook, reading: OdometerReading): void {
  commitChange(logbook, () => {
    savePlainRecord(logbook, 'odometerReadings', { ...reading, deleted: true });
    updateVehicleOdometer(logbook, reading.vehicleId);
  });
}
