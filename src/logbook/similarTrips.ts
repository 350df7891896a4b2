import { millisecondsInDay } from 'date-fns/constants';
import { getDistanceMeters, type Position } from '../domain/geo';
import { getLocalDate } from '../domain/localTime';
import { findSavedLocation } from '../domain/savedLocation';
import { getTripPosition } from '../domain/tripEnds';
import type { Logbook } from './logbook';
import { buildProximityCondition } from './positionSql';
import { listPlainRecords } from './records';
import { selectTripSummaries, type TripSummary } from './tripSummaries';

/** Two positions within this distance count as one destination: the parking space differs from visit to visit. */
const MATCH_RADIUS_METERS = 200;
/** Long enough to include a yearly appointment. */
const HISTORY_DURATION_MS = 400 * millisecondsInDay;
const CANDIDATE_COUNT = 4;

export type SimilarityReason = 'sameRoute' | 'sameDestination';

function isNear(first: Position | null, second: Position | null): boolean {
  return first !== null && second !== null && getDistanceMeters(first, second) <= MATCH_RADIUS_METERS;
}

function buildRouteCondition(start: Position, end: Position): string {
  return `${buildProximityCondition('start', start, MATCH_RADIUS_METERS)}
    AND ${buildProximityCondition('end', end, MATCH_RADIUS_METERS)}`;
}

/** Lists the newest reviewed or finalised trips that meet the SQL `condition`. */
function listReviewedTrips(logbook: Logbook, trip: TripSummary, condition: string): TripSummary[] {
  return selectTripSummaries(
    logbook,
    `INDEXED BY reviewed_trips_by_time
     WHERE status IN ('reviewed', 'finalised') AND start_at >= ? AND (${condition})
     ORDER BY start_at DESC LIMIT ${CANDIDATE_COUNT}`,
    [trip.startAt - HISTORY_DURATION_MS],
  );
}

/** Finds the vehicle's preceding trip of the same day, if `trip` is its reverse. */
export function findOutboundTrip(logbook: Logbook, trip: TripSummary): TripSummary | undefined {
  const [previousTrip] = selectTripSummaries(
    logbook,
    'WHERE vehicle_id = ? AND start_at < ? ORDER BY start_at DESC LIMIT 1',
    [trip.vehicleId, trip.startAt],
  );
  const isReverse =
    previousTrip !== undefined &&
    getLocalDate(previousTrip.startAt, previousTrip.startUtcOffsetMinutes) ===
      getLocalDate(trip.startAt, trip.startUtcOffsetMinutes) &&
    isNear(getTripPosition(previousTrip, 'end'), getTripPosition(trip, 'start')) &&
    isNear(getTripPosition(previousTrip, 'start'), getTripPosition(trip, 'end'));
  return isReverse ? previousTrip : undefined;
}

/** True if `position` is saved as home or office, or if a day's first trip started there. */
function isHomeOrOffice(logbook: Logbook, trip: TripSummary, position: Position): boolean {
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

function findTripOnSameRoute(logbook: Logbook, trip: TripSummary, start: Position, end: Position) {
  const condition = `(${buildRouteCondition(start, end)}) OR (${buildRouteCondition(end, start)})`;
  const candidates = listReviewedTrips(logbook, trip, condition);
  const [newestTrip] = candidates;
  // Two clients can be neighbours. If an older trip has this trip's addresses and another partner, it fits better.
  const addresses = [trip.startAddress, trip.endAddress];
  const tripWithSameAddresses = candidates.find(({ startAddress, endAddress }) =>
    [startAddress, endAddress].every((address) => address !== '' && addresses.includes(address)),
  );
  return tripWithSameAddresses && tripWithSameAddresses.partnerId !== newestTrip?.partnerId
    ? tripWithSameAddresses
    : newestTrip;
}

/** A trip home or to the office says nothing about the next one from elsewhere, so those destinations never match. */
function findTripToSameDestination(logbook: Logbook, trip: TripSummary, end: Position) {
  const visits = listReviewedTrips(logbook, trip, buildProximityCondition('end', end, MATCH_RADIUS_METERS));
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
  trip: TripSummary,
): { source: TripSummary; reason: SimilarityReason } | undefined {
  const start = getTripPosition(trip, 'start');
  const end = getTripPosition(trip, 'end');
  // A circular trip has no recorded destination.
  if (!start || !end || isNear(start, end)) return undefined;
  const tripOnSameRoute = findTripOnSameRoute(logbook, trip, start, end);
  if (tripOnSameRoute) return { source: tripOnSameRoute, reason: 'sameRoute' };
  const tripToSameDestination = findTripToSameDestination(logbook, trip, end);
  return tripToSameDestination && { source: tripToSameDestination, reason: 'sameDestination' };
}
