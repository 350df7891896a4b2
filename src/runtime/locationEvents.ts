import type { LocationEvent } from '../services/location';
import type { Services } from '../services/services';
import { getRuntime } from './runtime';

/** The handler of the background tasks. It needs no user interface, no network and no session token. */
export async function handleLocationEvent(services: Services, event: LocationEvent): Promise<void> {
  const workspace = getRuntime(services).getWorkspace();
  if (workspace) await workspace.recorder.handleEvent(event);
  else await services.location.stopUpdates();
}
