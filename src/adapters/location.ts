import { getUptimeAsync } from 'expo-device';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { COLORS } from '../constants/theme';
import { DEPARTURE_RADIUS_METERS } from '../domain/detection/powerMode';
import type { LocationRequest, LocationService } from '../services/location';
import { appState } from './appState';
import { IDLE_LOCATION_TASK, PARKED_AREA_TASK, TRIP_LOCATION_TASK } from './locationTasks';

const IDLE_INTERVAL_MS = 30_000;
const TRACKING_INTERVAL_MS = 5000;

/** Stopping a task that is not registered throws. */
async function stopLocationTask(taskName: string): Promise<void> {
  if (await isTaskRegisteredAsync(taskName)) await Location.stopLocationUpdatesAsync(taskName);
}

async function stopParkedAreaTask(): Promise<void> {
  if (await isTaskRegisteredAsync(PARKED_AREA_TASK)) await Location.stopGeofencingAsync(PARKED_AREA_TASK);
}

/**
 * The idle task owns the foreground service, which lifts Android's throttling for the whole app. Android rejects its
 * start from the background, so high accuracy is a second task without a service.
 */
async function startAndroidUpdates({ mode, serviceNotification }: LocationRequest): Promise<void> {
  if (appState.isForeground()) {
    await Location.startLocationUpdatesAsync(IDLE_LOCATION_TASK, {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: IDLE_INTERVAL_MS,
      // Without it, the accuracy preset filters out all fixes of a parked phone.
      distanceInterval: 0,
      foregroundService: {
        notificationTitle: serviceNotification.title,
        notificationBody: serviceNotification.body,
        notificationColor: COLORS.light.hero,
        killServiceOnDestroy: false,
      },
    });
  }
  if (mode === 'idle') return stopLocationTask(TRIP_LOCATION_TASK);
  await Location.startLocationUpdatesAsync(TRIP_LOCATION_TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: TRACKING_INTERVAL_MS,
    distanceInterval: 0,
  });
}

/** One task whose options are replaced in place. A distance filter would let iOS suspend the app. */
async function startIosUpdates({ mode, parkedPosition }: LocationRequest): Promise<void> {
  await Location.startLocationUpdatesAsync(IDLE_LOCATION_TASK, {
    accuracy: mode === 'idle' ? Location.Accuracy.Balanced : Location.Accuracy.Highest,
    deferredUpdatesInterval: mode === 'idle' ? 0 : TRACKING_INTERVAL_MS,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
  });
  if (!parkedPosition) return stopParkedAreaTask();
  // Leaving this area relaunches an app that iOS has terminated.
  await Location.startGeofencingAsync(PARKED_AREA_TASK, [
    {
      identifier: 'parkedArea',
      latitude: parkedPosition.lat,
      longitude: parkedPosition.lon,
      radius: DEPARTURE_RADIUS_METERS,
      notifyOnEnter: false,
      notifyOnExit: true,
    },
  ]);
}

export const location: LocationService = {
  startUpdates: (request) => (Platform.OS === 'ios' ? startIosUpdates(request) : startAndroidUpdates(request)),
  async stopUpdates() {
    await stopLocationTask(TRIP_LOCATION_TASK);
    await stopLocationTask(IDLE_LOCATION_TASK);
    await stopParkedAreaTask();
  },
  getUptimeMs: getUptimeAsync,
};
