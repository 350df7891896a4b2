import { millisecondsInDay } from 'date-fns/constants';
import pick from 'lodash/pick';
import { defineTable, selectRecords } from '../../db/table';
import { tripsTable } from '../../db/tables';
import { getDistanceMeters, type Position } from '../../domain/geo';
import { getLocalDate, getStartDate } from '../../domain/localTime';
import { findSavedLocation } from '../../domain/savedLocation';
import type { Trip } from '../../domain/trip';
import { getTripPosition } from '../../domain/tripEnds';
import type { SqlValue } from '../../services/database';
import type { Logbook } from '../logbook';
import { buildProximityCondition } from '../trips/positionSql';
import { listPlainRecords } from '../records/records';

/** Two positions within this distance count as one destination: the parking space differs from visit to visit. */
const MATCH_RADIUS_METERS = 200;
/** Long enough to include a yearly appointment. */
const HISTORY_DURATION_MS = 400 * millisecondsInDay;
/** A destination is suggested from a new start only if this many recent visits agree. */
const COMPARED_VISIT_COUNT = 3;

const COMPARED_FIELDS = [
  'id',
  'vehicleId',
  'companyId',
  'startAt',
  'startUtcOffsetMinutes',
  'startAddress',
  'endAddress',
  'startLat',
  'startLon',
  'endLat',
  'endLon',
  'category',
  'purpose',
  'partnerId',
] as const;

export type ComparedTrip = Pick<Trip, (typeof COMPARED_FIELDS)[number]>;
export type SimilarityReason = 'sameRoute' | 'sameDestination';

const comparedTripsTable = defineTable<ComparedTrip>('trips', pick(tripsTable.fields, COMPARED_FIELDS));

function isNear(first: Position | null, second: Position | null): boolean {
  return first !== null && second !== null && getDistanceMeters(first, second) <= MATCH_RADIUS_METERS;
}

function buildRouteCondition(start: Position, end: Position): string {
  return `${buildProximityCondition('start', start, MATCH_RADIUS_METERS)}
    AND ${buildProximityCondition('end', end, MATCH_RADIUS_METERS)}`;
}

/** Lists the newest `limit` reviewed or finalised trips that meet the SQL `condition`. */
function listReviewedTrips(
  logbook: Logbook,
  trip: ComparedTrip,
  { condition, parameters = [], limit = 1 }: { condition: string; parameters?: SqlValue[]; limit?: number },
): ComparedTrip[] {
  return selectRecords(
    logbook.database,
    comparedTripsTable,
    `INDEXED BY reviewed_trips_by_time WHERE status IN ('reviewed', 'finalised') AND start_at >= ? AND ${condition}
     ORDER BY start_at DESC LIMIT ?`,
    [trip.startAt - HISTORY_DURATION_MS, ...parameters, limit],
  );
}

/** Finds the vehicle's preceding trip of the same day, if `trip` is its reverse. */
export function findOutboundTrip(logbook: Logbook, trip: ComparedTrip): ComparedTrip | undefined {
  const [previousTrip] = selectRecords(
    logbook.database,
    comparedTripsTable,
    'INDEXED BY trips_by_date WHERE local_date = ? AND vehicle_id = ? AND start_at < ? ORDER BY start_at DESC LIMIT 1',
    [getStartDate(trip), trip.vehicleId, trip.startAt],
  );
  const isReverse =
    previousTrip !== undefined &&
    isNear(getTripPosition(previousTrip, 'end'), getTripPosition(trip, 'start')) &&
    isNear(getTripPosition(previousTrip, 'start'), getTripPosition(trip, 'end'));
  return isReverse ? previousTrip : undefined;
}

/** True if `position` is saved as home or office, or if a day's first trip started there. */
function isHomeOrOffice(logbook: Logbook, trip: ComparedTrip, position: Position): boolean {
  const location = findSavedLocation(listPlainRecords(logbook, 'savedLocations'), position);
  if (location) return location.kind === 'home' || location.kind === 'office';
  const firstDepartures = logbook.database.queryRows(
    `SELECT 1 FROM trips AS departure
     WHERE local_date >= ? AND ${buildProximityCondition('start', position, MATCH_RADIUS_METERS)}
       AND NOT EXISTS (SELECT 1 FROM trips WHERE local_date = departure.local_date AND start_at < departure.start_at)
     LIMIT 1`,
    [getLocalDate(trip.startAt - HISTORY_DURATION_MS, 0)],
  );
  return firstDepartures.length > 0;
}

function findTripOnSameRoute(logbook: Logbook, trip: ComparedTrip, start: Position, end: Position) {
  const condition = `(${buildRouteCondition(start, end)} OR ${buildRouteCondition(end, start)})`;
  const [newestTrip] = listReviewedTrips(logbook, trip, { condition });
  const addresses = [trip.startAddress, trip.endAddress];
  if (!newestTrip || addresses.includes('')) return newestTrip;
  if (addresses.includes(newestTrip.startAddress) && addresses.includes(newestTrip.endAddress)) return newestTrip;

  // Two clients can be neighbours: an older trip with this trip's addresses and another partner fits better.
  const [tripWithSameAddresses] = listReviewedTrips(logbook, trip, {
    condition: `${condition} AND start_address IN (?, ?) AND end_address IN (?, ?)`,
    parameters: [...addresses, ...addresses],
  });
  const hasOtherPartner = tripWithSameAddresses && tripWithSameAddresses.partnerId !== newestTrip.partnerId;
  return hasOtherPartner ? tripWithSameAddresses : newestTrip;
}

/** A trip home or to the office says nothing about the next one from elsewhere, so those destinations never match. */
function findTripToSameDestination(logbook: Logbook, trip: ComparedTrip, end: Position) {
  const condition = buildProximityCondition('end', end, MATCH_RADIUS_METERS);
  const visits = listReviewedTrips(logbook, trip, { condition, limit: COMPARED_VISIT_COUNT });
  const [lastVisit] = visits;
  const isUnambiguous =
    lastVisit !== undefined &&
    visits.every(({ category, partnerId }) => category === lastVisit.category && partnerId === lastVisit.partnerId) &&
    !findOutboundTrip(logbook, lastVisit) &&
    !isHomeOrOffice(logbook, trip, end);
  return isUnambiguous ? lastVisit : undefined;
}

/** Finds the reviewed or finalised trip that the draft `trip` most probably repeats. */
export function findSimilarTrip(
  logbook: Logbook,
  trip: ComparedTrip,
): { source: ComparedTrip; reason: SimilarityReason } | undefined {
  const start = getTripPosition(trip, 'start');
  const end = getTripPosition(trip, 'end');
  // A circular trip has no recorded destination.
  if (!start || !end || isNear(start, end)) return undefined;
  const tripOnSameRoute = findTripOnSameRoute(logbook, trip, start, end);
  if (tripOnSameRoute) return { source: tripOnSameRoute, reason: 'sameRoute' };
  const tripToSameDestination = findTripToSameDestination(logbook, trip, end);
  return tripToSameDestination && { source: tripToSameDestination, reason: 'sameDestination' };
}
