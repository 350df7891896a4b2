import { millisecondsInDay } from 'date-fns/constants';
import type { LocationFix } from '../../src/domain/detection/locationFix';
import type {
  LocationEvent,
  LocationEventHandler,
  LocationRequest,
  LocationService,
} from '../../src/services/location';

export interface FakeLocation extends LocationService {
  /** Null while updates are stopped. */
  request: LocationRequest | null;
  uptimeMs: number;
  /** While true, `startUpdates` rejects. */
  rejectsStart: boolean;
  /** Runs the background task with one batch. */
  emitFixes(fixes: LocationFix[]): Promise<void>;
  emitEvent(event: LocationEvent): Promise<void>;
}

export function createFakeLocation(handleEvent: LocationEventHandler): FakeLocation {
  const location: FakeLocation = {
    request: null,
    uptimeMs: millisecondsInDay,
    rejectsStart: false,
    async startUpdates(request) {
      if (location.rejectsStart) throw new Error(`Cannot start location updates in mode ${request.mode}`);
      location.request = request;
    },
    async stopUpdates() {
      location.request = null;
    },
    getUptimeMs: async () => location.uptimeMs,
    emitFixes: (fixes) => handleEvent({ type: 'fixes', fixes }),
    emitEvent: handleEvent,
  };
  return location;
}
