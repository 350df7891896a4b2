import maxBy from 'lodash/maxBy';
import { addFixes } from '../domain/detection/detector';
import { getAccuracyMeters, UNUSABLE_ACCURACY_METERS, type LocationFix } from '../domain/detection/locationFix';
import { updatePowerState } from '../domain/detection/powerMode';
import type { Detection, DetectionEvent, OpenTrip } from '../domain/detection/state';
import { MAX_GAP_MS } from '../domain/detection/thresholds';
import { isConfirmed } from '../domain/detection/tripStart';
import { getEntitlement } from '../logbook/entitlement';
import type { CurrentTrip } from './recorderState';
import { insertWaypoint } from './recordingDatabase';
import type { RecordingStep } from './recordingStep';

function hasTripAllowance({ logbook, state }: RecordingStep): boolean {
  const { isPremium, freeTripsLeft } = getEntitlement(logbook);
  return isPremium || freeTripsLeft > state.endedTrips.length;
}

function raiseWarning(step: RecordingStep, warning: 'interrupted' | 'imprecise'): void {
  step.state.warning = warning;
  step.notices.push({ type: warning });
}

/** True if the fixes ceased while the vehicle was moving, for longer than any tunnel. */
function wasInterrupted({ state: { lastFixAt }, now }: RecordingStep, trip: OpenTrip): boolean {
  if (lastFixAt === null || !trip.isRolling) return false;
  return trip.lastDrivingAt <= lastFixAt && now - lastFixAt > MAX_GAP_MS;
}

function handleTripEnded(step: RecordingStep, currentTrip: CurrentTrip, trip: OpenTrip): void {
  const { state } = step;
  // A user who went Premium during the drive keeps it.
  if (!isConfirmed(trip) || (currentTrip.isOverLimit && !hasTripAllowance(step))) return;
  const { id, savedPart } = currentTrip;
  const endAt = trip.lastWaypoint?.t ?? trip.startAt;
  state.endedTrips = [...state.endedTrips, { id, startAt: trip.startAt, endAt, savedPart }];
  if (wasInterrupted(step, trip)) raiseWarning(step, 'interrupted');
}

function applyEvent(step: RecordingStep, event: DetectionEvent): void {
  const { state, logbook } = step;
  if (event.type === 'tripOpened') {
    state.currentTrip = { id: logbook.createId(), isOverLimit: false, savedPart: null, checkpointedUntil: 0 };
    return;
  }
  const { currentTrip } = state;
  if (!currentTrip) throw new Error(`Detector event ${event.type} has no preceding tripOpened`);
  switch (event.type) {
    case 'waypointAdded':
      insertWaypoint(step.database, currentTrip.id, event.waypoint);
      break;
    case 'tripConfirmed':
      currentTrip.isOverLimit = !hasTripAllowance(step);
      if (currentTrip.isOverLimit) step.notices.push({ type: 'freeLimitReached' });
      break;
    case 'tripResumed':
      state.endedTrips = state.endedTrips.filter(({ id }) => id !== currentTrip.id);
      currentTrip.checkpointedUntil = 0;
      break;
    case 'tripEnded':
      handleTripEnded(step, currentTrip, event.trip);
      break;
  }
}

export function applyDetection(step: RecordingStep, { state, events }: Detection): void {
  step.state.detector = state;
  events.forEach((event) => applyEvent(step, event));
}

export function applyFixes(step: RecordingStep, fixes: LocationFix[]): void {
  const { state, now } = step;
  const newestFix = maxBy(fixes, ({ t }) => t);
  if (!newestFix) return;
  const endedTripCount = state.endedTrips.length;
  applyDetection(step, addFixes(state.detector, fixes, now));
  state.power = fixes.reduce((power, fix) => updatePowerState(power, fix, now), state.power);
  state.lastFixAt = Math.min(newestFix.t, now);

  const isImprecise = getAccuracyMeters(newestFix) >= UNUSABLE_ACCURACY_METERS;
  const wasStillDriving = state.detector.interruptedTrip?.isRolling ?? false;
  if (isImprecise && wasStillDriving && state.endedTrips.length > endedTripCount) raiseWarning(step, 'imprecise');
  if (!isImprecise && state.warning === 'imprecise') state.warning = null;
}
