import { useEffect } from 'react';
import { useStore } from 'zustand';
import { startForegroundRecording } from '../recording/foregroundRecording';
import type { Runtime } from '../runtime/runtime';
import type { Workspace } from '../runtime/workspace';

/**
 * Returns the workspace of a valid session, for the component that provides it to the screens. Sync runs for as long
 * as it is provided, and its database is not deleted before those screens have unmounted.
 */
export function useSessionWorkspace(runtime: Runtime): Workspace | null {
  const { isExpired } = useStore(runtime.sessionStore);
  const workspace = isExpired ? null : runtime.getWorkspace();

  useEffect(() => {
    if (!workspace) return undefined;
    const unregisterMount = runtime.getMountCounter(workspace.user.id).registerMount();
    workspace.syncEngine.start();
    const { services, i18n } = runtime;
    const stopForegroundRecording = startForegroundRecording(services, workspace.logbook, workspace.recorder, i18n);
    return () => {
      stopForegroundRecording();
      void workspace.syncEngine.stop();
      unregisterMount();
    };
  }, [runtime, workspace]);

  return workspace;
}
