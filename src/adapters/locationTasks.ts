import type { LocationGeofencingEventType, LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { LocationFix } from '../domain/detection/locationFix';
import type { LocationEventHandler } from '../services/location';

// The system stores these names. An event for a name that is no longer defined unregisters the task.
export const IDLE_LOCATION_TASK = 'idleLocationTask';
export const TRIP_LOCATION_TASK = 'tripLocationTask';
export const PARKED_AREA_TASK = 'parkedAreaTask';

const GEOFENCE_EXIT: LocationGeofencingEventType.Exit = 2;

function convertLocation({ timestamp, coords }: LocationObject): LocationFix {
  return { t: timestamp, lat: coords.latitude, lon: coords.longitude, speed: coords.speed, accuracy: coords.accuracy };
}

/** Call this while the entry file loads: the system may have started the app only to run a task. */
export function defineLocationTasks(handleEvent: LocationEventHandler): void {
  for (const taskName of [IDLE_LOCATION_TASK, TRIP_LOCATION_TASK]) {
    defineTask<{ locations: LocationObject[] }>(taskName, ({ data, error }) =>
      handleEvent(error ? { type: 'error' } : { type: 'fixes', fixes: data.locations.map(convertLocation) }),
    );
  }
  defineTask<{ eventType: LocationGeofencingEventType }>(PARKED_AREA_TASK, async ({ data, error }) => {
    if (!error && data.eventType === GEOFENCE_EXIT) await handleEvent({ type: 'parkedAreaLeft' });
  });
}
