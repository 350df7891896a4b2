/** In the order in which the app asks for them. */
const PERMISSION_NAMES = ['preciseLocation', 'backgroundLocation', 'batteryExemption', 'notifications'] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** The system shows a dialog for an `undetermined` permission. A `denied` one changes only in the system settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied' | 'notApplicable';

export interface PermissionStates extends Record<PermissionName, PermissionState> {
  /** The phone's own location switch. */
  isLocationEnabled: boolean;
}

export type RecordingBlocker = 'locationDisabled' | 'preciseLocation' | 'backgroundLocation';

/** Returns the first thing that prevents recording, or null. */
export function findRecordingBlocker(states: PermissionStates): RecordingBlocker | null {
  if (!states.isLocationEnabled) return 'locationDisabled';
  if (states.preciseLocation !== 'granted') return 'preciseLocation';
  return states.backgroundLocation === 'granted' ? null : 'backgroundLocation';
}

/** Precise location does not count while the phone's location is switched off. */
export function isPermissionGranted(states: PermissionStates, name: PermissionName): boolean {
  return states[name] === 'granted' && (name !== 'preciseLocation' || states.isLocationEnabled);
}

export function listApplicablePermissions(states: PermissionStates): PermissionName[] {
  return PERMISSION_NAMES.filter((name) => states[name] !== 'notApplicable');
}
