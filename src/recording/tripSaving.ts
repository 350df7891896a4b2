import round from 'lodash/round';
import type { Waypoint } from '../domain/detection/locationFix';
import { isConfirmed } from '../domain/detection/tripStart';
import { FREE_TRIP_WARNING_COUNT } from '../domain/entitlement';
import { encodeRoute, extendEncodedRoute, getRouteLengthMeters, simplifyRoute } from '../domain/route';
import type { Trip } from '../domain/trip';
import { getTripPosition } from '../domain/tripEnds';
import { getEntitlement } from '../logbook/entitlement';
import { getPreferences } from '../logbook/preferences';
import {
  deleteCheckpoint,
  extendRecordedTrip,
  hasBeenSaved,
  isUneditedDraft,
  listCheckpoints,
  listSplittableTripIds,
  saveCheckpoint,
  saveRecordedTrip,
  writeCheckpoint,
  type TripRecording,
} from '../logbook/trips/recordedTrips';
import { findTrip } from '../logbook/trips/tripStore';
import type { EndedTrip } from './recorderState';
import { copyWaypoints, deleteOtherWaypoints, listWaypoints } from './recordingDatabase';
import type { RecordingStep } from './recordingStep';

const CHECKPOINT_INTERVAL_MS = 30_000;
const FREE_TRIP_WARNING_COUNTS = [0, 1, FREE_TRIP_WARNING_COUNT];

function convertMetersToKm(distanceMeters: number): number {
  return round(distanceMeters / 1000, 1);
}

function isLongEnough({ logbook }: RecordingStep, gpsKm: number): boolean {
  return gpsKm > 0 && gpsKm >= getPreferences(logbook).minimumTripKm;
}

function buildRecording({ id, startAt, endAt }: EndedTrip, waypoints: Waypoint[]): TripRecording | undefined {
  const [start] = waypoints;
  const end = waypoints.at(-1);
  if (!start || !end) return undefined;
  return {
    id,
    startAt: Math.min(startAt, start.t),
    endAt: Math.max(endAt, end.t),
    start,
    end,
    gpsKm: convertMetersToKm(getRouteLengthMeters(waypoints)),
    simplifiedRoute: encodeRoute(simplifyRoute(waypoints)),
  };
}

function announceSavedTrip(step: RecordingStep, trip: Trip): void {
  step.notices.push({ type: 'tripSaved', trip });
  const { isPremium, freeTripsLeft } = getEntitlement(step.logbook);
  const warningCount = FREE_TRIP_WARNING_COUNTS.find((count) => freeTripsLeft <= count);
  if (isPremium || warningCount === undefined || warningCount === step.state.warnedFreeTripsLeft) return;
  step.state.warnedFreeTripsLeft = warningCount;
  step.notices.push({ type: 'freeTripsLow', freeTripsLeft });
}

/** Returns the trip that this call wrote. Repeating it after a crash writes nothing. */
function saveEndedTrip(step: RecordingStep, endedTrip: EndedTrip): Trip | undefined {
  const { logbook, database } = step;
  const { id, savedPart } = endedTrip;
  if (savedPart && findTrip(logbook, id)?.endAt === endedTrip.endAt) return undefined;
  if (savedPart && !isUneditedDraft(logbook, id, savedPart.updatedAt)) {
    copyWaypoints(database, id, savedPart.remainderId, savedPart.endAt);
    return saveEndedTrip(step, { ...endedTrip, id: savedPart.remainderId, startAt: savedPart.endAt, savedPart: null });
  }
  if (!savedPart && hasBeenSaved(logbook, id)) return undefined;
  const recording = buildRecording(endedTrip, listWaypoints(database, [id]));
  if (!recording || !isLongEnough(step, recording.gpsKm)) {
    deleteCheckpoint(logbook, id);
    return undefined;
  }
  return savedPart ? extendRecordedTrip(logbook, recording) : saveRecordedTrip(logbook, recording);
}

/** Moves the ended trips into the logbook. Those under the minimum length are dropped. */
export function saveEndedTrips(step: RecordingStep): void {
  const { state } = step;
  for (const endedTrip of state.endedTrips) {
    const trip = saveEndedTrip(step, endedTrip);
    if (!trip) continue;
    announceSavedTrip(step, trip);
    if (state.currentTrip?.id !== endedTrip.id) continue;
    const savedPart = { endAt: trip.endAt, updatedAt: trip.updatedAt, remainderId: step.logbook.createId() };
    state.currentTrip = { ...state.currentTrip, id: trip.id, savedPart };
  }
  state.endedTrips = [];
}

export function isCheckpointDue({ detector: { trip }, currentTrip }: RecordingStep['state']): boolean {
  if (!trip?.lastWaypoint || !currentTrip || currentTrip.isOverLimit || currentTrip.savedPart) return false;
  return isConfirmed(trip) && trip.lastWaypoint.t - currentTrip.checkpointedUntil >= CHECKPOINT_INTERVAL_MS;
}

/** Copies the open trip's km and route to the logbook. It reads only the waypoints since the previous checkpoint. */
export function checkpointOpenTrip({ logbook, database, state: { detector, currentTrip } }: RecordingStep): void {
  if (!detector.trip || !currentTrip) return;
  const previous = findTrip(logbook, currentTrip.id);
  const waypoints = simplifyRoute(listWaypoints(database, [currentTrip.id], previous?.endAt));
  const [first] = waypoints;
  const end = waypoints.at(-1);
  if (!first || !end) return;
  writeCheckpoint(logbook, {
    id: currentTrip.id,
    startAt: previous?.startAt ?? first.t,
    endAt: end.t,
    start: (previous && getTripPosition(previous, 'start')) ?? first,
    end,
    gpsKm: convertMetersToKm(detector.trip.distanceMeters),
    simplifiedRoute: previous ? extendEncodedRoute(previous.simplifiedRoute, waypoints) : encodeRoute(waypoints),
  });
  currentTrip.checkpointedUntil = end.t;
}

function listPendingTripIds({ state }: RecordingStep): string[] {
  return [...state.endedTrips, ...(state.currentTrip ? [state.currentTrip] : [])].map(({ id }) => id);
}

/** Saves the checkpoints of trips that the recorder no longer knows, because the system purged its database. */
export function recoverCheckpoints(step: RecordingStep): void {
  const pendingTripIds = listPendingTripIds(step);
  for (const checkpoint of listCheckpoints(step.logbook).filter(({ id }) => !pendingTripIds.includes(id))) {
    if (isLongEnough(step, checkpoint.gpsKm)) announceSavedTrip(step, saveCheckpoint(step.logbook, checkpoint));
    else deleteCheckpoint(step.logbook, checkpoint.id);
  }
}

/** Deletes the waypoints of trips that were dropped, deleted or finalised. */
export function deleteUnusedWaypoints(step: RecordingStep): void {
  const { detector, endedTrips } = step.state;
  const pendingTripIds =
    detector.trip || detector.interruptedTrip ? listPendingTripIds(step) : endedTrips.map(({ id }) => id);
  deleteOtherWaypoints(step.database, [...pendingTripIds, ...listSplittableTripIds(step.logbook)]);
}
