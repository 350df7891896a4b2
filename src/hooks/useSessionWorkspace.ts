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
  const userWorkspace = runtime.getWorkspace();
  const workspace = isExpired ? null : userWorkspace;

  // Recording goes on while an expired session waits for the user to sign in again.
  useEffect(() => {
    if (!userWorkspace) return undefined;
    return startForegroundRecording(runtime.services, userWorkspace.logbook, userWorkspace.recorder, runtime.i18n);
  }, [runtime, userWorkspace]);

  useEffect(() => {
    if (!workspace) return undefined;
    const unregisterMount = runtime.getMountCounter(workspace.user.id).registerMount();
    workspace.syncEngine.start();
    return () => {
      void workspace.syncEngine.stop();
      unregisterMount();
    };
  }, [runtime, workspace]);

  return workspace;
}
