import { addFixes, flushQueue } from '../domain/detection/detector';
import type { LocationFix } from '../domain/detection/locationFix';
import { isConfirmed } from '../domain/detection/tripStart';
import type { PermissionStates } from '../domain/permissions';
import { getEntitlement } from '../logbook/entitlement';
import type { Logbook } from '../logbook/logbook';
import type { RecorderState } from './recorderState';

export interface LiveTrip {
  startAt: number;
  distanceMeters: number;
  isManual: boolean;
  /** False while a manual trip waits for its first accurate fix. */
  hasPosition: boolean;
}

/** What the screens show about recording. It is kept current while the app is in the foreground. */
export interface RecordingStatus {
  /** Null until the first check. */
  permissions: PermissionStates | null;
  liveTrip: LiveTrip | null;
  lastFixAt: number | null;
  warning: RecorderState['warning'];
  /** True if the system refused to start location updates although the permissions are granted. */
  hasStartFailed: boolean;
}

/** Returns the open trip as it will be once the pending and queued fixes are processed, unless it will not be saved. */
export function getLiveTrip(logbook: Logbook, state: RecorderState, pendingFixes: LocationFix[]): LiveTrip | null {
  const { detector, currentTrip } = state;
  const { trip } = flushQueue(addFixes(detector, pendingFixes, logbook.clock.getTime()).state).state;
  if (!trip || !isConfirmed(trip)) return null;
  const hasPassedLimitCheck = detector.trip && isConfirmed(detector.trip) && !currentTrip?.isOverLimit;
  if (!hasPassedLimitCheck && !getEntitlement(logbook).canAddTrip) return null;
  const { startAt, distanceMeters, isManual, lastWaypoint } = trip;
  return { startAt, distanceMeters, isManual, hasPosition: lastWaypoint !== null };
}
