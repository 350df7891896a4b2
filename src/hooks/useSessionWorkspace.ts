import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Runtime } from '../runtime/runtime';
import type { Workspace } from '../runtime/workspace';

/**
 * Returns the signed-in user's workspace to the component that provides it to the screens. Sync runs while that
 * component is mounted and the session is valid, and the user's database is not deleted before the screens unmount.
 */
export function useSessionWorkspace(runtime: Runtime): Workspace | null {
  const { isExpired } = useStore(runtime.sessionStore);
  const workspace = runtime.getWorkspace();

  useEffect(
    () => (workspace ? runtime.getMountCounter(workspace.user.id).registerMount() : undefined),
    [runtime, workspace],
  );

  useEffect(() => {
    if (!workspace || isExpired) return undefined;
    workspace.syncEngine.start();
    return () => void workspace.syncEngine.stop();
  }, [workspace, isExpired]);

  return workspace;
}
