import { useStore } from 'zustand';
import type { RecordingStatus } from '../recording/recordingStatus';
import { useWorkspace } from './useRuntime';

/** Returns one part of the recorder's status. `selector` must not build a new object. */
export function useRecordingStatus<Selection>(selector: (status: RecordingStatus) => Selection): Selection {
  return useStore(useWorkspace().recorder.status, selector);
}
