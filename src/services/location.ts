import type { LocationFix } from '../domain/detection/locationFix';
import type { Position } from '../domain/geo';

/** `idle` is low power and enough to notice a departure; `tracking` is high accuracy. */
export type LocationMode = 'idle' | 'tracking';

export interface LocationRequest {
  mode: LocationMode;
  /** Where an idle phone is, if known. Leaving that area may relaunch the app. */
  parkedPosition: Position | null;
  /** The notification that Android shows for as long as updates run. */
  serviceNotification: { title: string; body: string };
}

/** What the background tasks report. They run with or without a user interface. */
export type LocationEvent = { type: 'fixes'; fixes: LocationFix[] } | { type: 'parkedAreaLeft' | 'error' };

export type LocationEventHandler = (event: LocationEvent) => Promise<void>;

/** Controls background location updates. The entry point connects their events to `handleLocationEvent`. */
export interface LocationService {
  /** Starts updates or changes their options. */
  startUpdates(request: LocationRequest): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Returns the time since the phone started; a value below an earlier one reveals a reboot. */
  getUptimeMs(): Promise<number>;
}
