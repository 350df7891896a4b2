import { useStore } from 'zustand';
import type { SyncStatus } from '../sync/syncStatus';
import { useWorkspace } from './useRuntime';

export function useSyncStatus(): SyncStatus {
  return useStore(useWorkspace().syncEngine.statusStore);
}

/** True once this device has completed the user's first pull. Unlike `useSyncStatus`, it re-renders only then. */
export function useIsRestored(): boolean {
  return useStore(useWorkspace().syncEngine.statusStore, (status) => status.isRestored);
}
