import type { SessionUser } from '../account/sessionStore';
import { openLogbook, type Logbook } from '../logbook/logbook';
import type { Services } from '../services/services';

/** Everything that belongs to the signed-in user. */
export interface Workspace {
  user: SessionUser;
  logbook: Logbook;
}

export function openWorkspace(services: Services, deviceId: string, user: SessionUser): Workspace {
  const logbook = openLogbook({
    database: services.databases.openDatabase(`logbook-${user.id}`, 'default'),
    clock: services.clock,
    createId: services.createId,
    device: { id: deviceId, name: services.device.name },
  });
  return { user, logbook };
}
