import type { Logbook } from '../logbook/logbook';
import type { Database } from '../services/database';
import type { RecorderState } from './recorderState';
import type { RecordingNotice } from './recordingNotifications';

/** One synchronous update of the recorder. Its functions change `state` and collect `notices` for the user. */
export interface RecordingStep {
  logbook: Logbook;
  /** The recording database. */
  database: Database;
  now: number;
  state: RecorderState;
  notices: RecordingNotice[];
}
