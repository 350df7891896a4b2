import type { PermissionName, PermissionStates } from '../domain/permissions';

export interface PermissionService {
  getStates(): Promise<PermissionStates>;
  /** Shows the system's dialog. The caller reads the states again afterwards. */
  request(name: PermissionName): Promise<void>;
  /** Opens the page of the system settings that is closest to `setting`. */
  openSettings(setting: PermissionName | 'locationSwitch'): Promise<void>;
}
