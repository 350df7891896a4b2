import type { PermissionStates } from '../../src/domain/permissions';
import type { DeviceInfo } from '../../src/services/device';
import type { PermissionService } from '../../src/services/permissions';

export interface FakePermissions extends PermissionService {
  states: PermissionStates;
  /** What the simulated user does in a system dialog or in the system settings. */
  userAllows: boolean;
  /** The app notices the change at its next `recorder.refresh()`, as it does on a phone. */
  setStates(states: Partial<PermissionStates>): void;
  /** Returns to the states of a new installation. */
  reset(): void;
}

/** Starts with everything granted. */
export function createFakePermissions(platform: DeviceInfo['platform']): FakePermissions {
  const isAndroid = platform === 'android';
  const permissions: FakePermissions = {
    states: {
      isLocationEnabled: true,
      preciseLocation: 'granted',
      backgroundLocation: 'granted',
      batteryExemption: isAndroid ? 'granted' : 'notApplicable',
      notifications: 'granted',
    },
    userAllows: true,
    setStates(states) {
      permissions.states = { ...permissions.states, ...states };
    },
    reset: () =>
      permissions.setStates({
        preciseLocation: 'undetermined',
        backgroundLocation: 'undetermined',
        batteryExemption: isAndroid ? 'denied' : 'notApplicable',
        notifications: 'undetermined',
      }),
    getStates: async () => permissions.states,
    async request(name) {
      if (permissions.states[name] !== 'undetermined') return;
      permissions.setStates({ [name]: permissions.userAllows ? 'granted' : 'denied' });
    },
    async openSettings(setting) {
      if (!permissions.userAllows) return;
      permissions.setStates(setting === 'locationSwitch' ? { isLocationEnabled: true } : { [setting]: 'granted' });
    },
  };
  return permissions;
}
