import type { ApiErrorKind } from '../api/apiError';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed, or null. `device` is a failure of the local database or the keychain. */
  failure: ApiErrorKind | 'device' | null;
  /** The end of the last complete sync since launch. */
  lastSyncedAt: number | null;
  /** True once this device has completed the user's first pull. Persisted. */
  isRestored: boolean;
  /** Records of the first pull; null before their number is known and after the restore. */
  restoreProgress: PullProgress | null;
}

export type TripSyncState = 'local' | 'synced' | 'error';

export function getTripSyncState(
  hasUnsentChange: boolean,
  { isOnline, failure }: Pick<SyncStatus, 'isOnline' | 'failure'>,
): TripSyncState {
  if (!hasUnsentChange) return 'synced';
  return isOnline && failure === null ? 'local' : 'error';
}
