import type { PermissionStates } from '../../src/domain/permissions';
import type { DeviceInfo } from '../../src/services/device';
import type { PermissionService } from '../../src/services/permissions';

export interface FakePermissions extends PermissionService {
  states: PermissionStates;
  /** The app notices the change at its next `recorder.refresh()`, as it does on a phone. */
  setStates(states: Partial<PermissionStates>): void;
  /** Returns to the states of a new installation. */
  reset(): void;
}

/** Starts with everything granted. The simulated user allows each request. */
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
      permissions.setStates({ [name]: 'granted' });
    },
    async openSettings(setting) {
      permissions.setStates(setting === 'locationSwitch' ? { isLocationEnabled: true } : { [setting]: 'granted' });
    },
  };
  return permissions;
}
