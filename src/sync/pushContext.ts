import pLimit from 'p-limit';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { commitChange, type Logbook } from '../logbook/logbook';
import { listOutboxRows, type OutboxCollection, type OutboxRow } from '../logbook/outbox';

const PARALLEL_REQUEST_COUNT = 6;
/** The responses of this many rows share one transaction, and thus one update of the screens. */
const ROWS_PER_COMMIT = 60;
/** More 500 answers than this in one sync indicate an outage rather than faulty records. */
const MAX_SERVER_ERROR_COUNT = 3;

/** Statuses that concern one request's content. Any other status would also meet the next request. */
const RECORD_ERROR_STATUSES = [400, 409, 413, 422, 500];

export interface PushContext {
  api: ApiClient;
  logbook: Logbook;
  /** The errors of records that stay in the outbox while the push goes on. */
  recordErrors: ApiError[];
}

/** Applies a response to the logbook. Runs inside a `commitChange`. */
export type ApplyResponse = () => void;

/** Notes `error` if it concerns only one record, and otherwise throws it, which ends the sync. */
export function tolerateRecordError({ recordErrors }: PushContext, error: unknown): void {
  if (!(error instanceof ApiError) || !RECORD_ERROR_STATUSES.includes(error.status ?? 0)) throw error;
  recordErrors.push(error);
  if (recordErrors.filter(({ kind }) => kind === 'server').length > MAX_SERVER_ERROR_COUNT) throw error;
}

/** Sends one row, or returns undefined if the row has to wait. */
type SendRow = (row: OutboxRow) => Promise<ApplyResponse | undefined>;

async function sendRows(context: PushContext, rows: OutboxRow[], sendRow: SendRow): Promise<void> {
  const limitConcurrency = pLimit(PARALLEL_REQUEST_COUNT);
  const responses: ApplyResponse[] = [];
  const fatalErrors: unknown[] = [];

  async function sendUnlessFailed(row: OutboxRow): Promise<void> {
    if (fatalErrors.length > 0) return;
    try {
      const applyResponse = await sendRow(row).catch((error) => tolerateRecordError(context, error));
      if (applyResponse) responses.push(applyResponse);
    } catch (error) {
      fatalErrors.push(error);
    }
  }

  await Promise.all(rows.map((row) => limitConcurrency(sendUnlessFailed, row)));
  if (responses.length > 0) commitChange(context.logbook, () => responses.forEach((applyResponse) => applyResponse()));
  if (fatalErrors.length > 0) throw fatalErrors[0];
}

/** Calls `sendRow` for each outbox row of `collection`, several at a time, and commits the responses in groups. */
export async function pushOutboxRows(context: PushContext, collection: OutboxCollection, sendRow: SendRow) {
  let rows = listOutboxRows(context.logbook, collection, 0, ROWS_PER_COMMIT);
  while (rows.length > 0) {
    await sendRows(context, rows, sendRow);
    rows = listOutboxRows(context.logbook, collection, rows.at(-1)?.sequence ?? 0, ROWS_PER_COMMIT);
  }
}
