import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionName, PermissionState } from '../domain/permissions';
import type { PermissionService } from '../services/permissions';

const ANDROID_SETTINGS_ACTIONS: Partial<Record<PermissionName | 'locationSwitch', ActivityAction>> = {
  locationSwitch: ActivityAction.LOCATION_SOURCE_SETTINGS,
  // Google Play reserves the direct exemption dialog for other kinds of app.
  batteryExemption: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

/** Tests `status`, because `granted` ignores Android's app-wide notification switch. */
function convertResponse({ status }: { status: string }): PermissionState {
  return status === 'granted' || status === 'undetermined' ? status : 'denied';
}

async function getPreciseLocationState(): Promise<PermissionState> {
  const response = await Location.getForegroundPermissionsAsync();
  const isPrecise = response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full';
  // Approximate location also counts as granted for the system.
  return response.granted && !isPrecise ? 'denied' : convertResponse(response);
}

async function getNotificationState(): Promise<PermissionState> {
  const response = await Notifications.getPermissionsAsync();
  // From Android 13, the status is `denied` even before the first request.
  return !response.granted && response.canAskAgain ? 'undetermined' : convertResponse(response);
}

async function getBatteryExemptionState(): Promise<PermissionState> {
  if (Platform.OS !== 'android') return 'notApplicable';
  return (await isBatteryOptimizationEnabledAsync()) ? 'denied' : 'granted';
}

async function openSettings(setting: PermissionName | 'locationSwitch'): Promise<void> {
  const action = Platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[setting] : undefined;
  if (!action) return Linking.openSettings();
  // Some manufacturers remove the page.
  await startActivityAsync(action).catch(() => Linking.openSettings());
}

export const permissions: PermissionService = {
  getStates: async () => ({
    isLocationEnabled: await Location.hasServicesEnabledAsync(),
    preciseLocation: await getPreciseLocationState(),
    backgroundLocation: convertResponse(await Location.getBackgroundPermissionsAsync()),
    batteryExemption: await getBatteryExemptionState(),
    notifications: await getNotificationState(),
  }),
  async request(name) {
    if (name === 'batteryExemption') return openSettings(name);
    if (name === 'notifications') {
      await Notifications.requestPermissionsAsync();
      return;
    }
    // Both systems offer background location only after foreground location.
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted && name === 'backgroundLocation') await Location.requestBackgroundPermissionsAsync();
  },
  openSettings,
};
