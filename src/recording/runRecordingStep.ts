import { readValue, writeValue } from '../db/keyValue';
import { runInTransaction } from '../db/transaction';
import type { Logbook } from '../logbook/logbook';
import type { Database } from '../services/database';
import { applyFixes } from './detectionEvents';
import { RECORDER_STATE } from './recorderState';
import { takePendingFixes } from './recordingDatabase';
import type { RecordingStep } from './recordingStep';
import { checkpointOpenTrip, deleteUnusedWaypoints, isCheckpointDue, saveEndedTrips } from './tripSaving';

/**
 * Applies the pending fixes and `update` to the stored state, then writes its consequences to the logbook. All of it
 * is synchronous, so steps never interleave. The state is committed first: if the logbook write fails, the next step
 * repeats it.
 */
export function runRecordingStep(
  logbook: Logbook,
  database: Database,
  update: (step: RecordingStep) => void,
): RecordingStep {
  const state = { ...readValue(database, RECORDER_STATE) };
  const step: RecordingStep = { logbook, database, now: logbook.clock.getTime(), state, notices: [] };

  function commitUpdate(change: (step: RecordingStep) => void): void {
    runInTransaction(database, () => {
      change(step);
      writeValue(database, RECORDER_STATE, state);
    });
  }

  commitUpdate(() => {
    applyFixes(step, takePendingFixes(database));
    update(step);
  });
  if (state.endedTrips.length > 0) {
    commitUpdate(saveEndedTrips);
    deleteUnusedWaypoints(step);
  }
  if (isCheckpointDue(state)) commitUpdate(checkpointOpenTrip);
  return step;
}
