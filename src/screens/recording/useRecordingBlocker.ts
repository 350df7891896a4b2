import { findRecordingBlocker, type RecordingBlocker } from '../../domain/permissions';
import { useRecordingStatus } from '../../hooks/useRecordingStatus';

/** Returns what prevents recording; null if nothing does, or before the first check. */
export function useRecordingBlocker(): RecordingBlocker | null {
  return useRecordingStatus(({ permissions }) => permissions && findRecordingBlocker(permissions));
}
