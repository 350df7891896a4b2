import { updatePreferences } from '../../src/logbook/preferences';
import { getRuntime } from '../../src/runtime/runtime';
import { DRIVES } from '../drives/drives';
import { replayDrive } from '../drives/replayDrive';
import type { FakeServices } from '../fakes/createFakeServices';
import { signIn } from '../signIn';
import type { PreviewControls } from './previewWindow';

export function exposeControls(services: FakeServices): void {
  const runtime = getRuntime(services);
  window.wegbuch = {
    services,
    runtime,
    replayDrive: (name) => replayDrive(services, runtime, DRIVES[name]),
    async signIn(email) {
      await signIn(runtime, email);
      const workspace = runtime.getWorkspace();
      if (workspace) updatePreferences(workspace.logbook, { hasSeenPermissions: true });
    },
  } satisfies PreviewControls;
}
