import type { TFunction } from 'i18next';
import type { IconName } from '../../constants/icons';
import { isPermissionGranted, type PermissionName, type PermissionStates } from '../../domain/permissions';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  preciseLocation: 'locate',
  backgroundLocation: 'navigate',
  batteryExemption: 'battery-charging',
  notifications: 'notifications',
};

export function needsLocationSwitch(states: PermissionStates, name: PermissionName): boolean {
  return name === 'preciseLocation' && !states.isLocationEnabled;
}

export function translatePermissionState(t: TFunction, states: PermissionStates, name: PermissionName): string {
  if (needsLocationSwitch(states, name)) return t('recording.permissions.locationDisabled');
  return t(isPermissionGranted(states, name) ? 'recording.permissions.granted' : 'recording.permissions.notGranted');
}
