import { ApiError } from '../api/apiError';
import { selectRecords } from '../db/table';
import { changeLogTable } from '../db/tables';
import type { ChangeLogEntry } from '../domain/changeLog';
import { commitChange, type Logbook } from '../logbook/logbook';
import { listOutboxRows, removeOutboxRow, type OutboxRow } from '../logbook/outbox';
import { tolerateRecordError, type PushContext } from './pushContext';

const MAX_BATCH_COUNT = 500;
/** The server accepts 1 MiB; the rest is for the envelope and the longer timestamps of the wire format. */
const MAX_BATCH_BYTES = 1_000_000;

/**
 * An entry waits while its trip has an unsent change: the server may not know that trip yet, and a rejected split or
 * merge moves the entry to another trip.
 */
function listSendableEntries(logbook: Logbook, rows: OutboxRow[]): ChangeLogEntry[] {
  return selectRecords(
    logbook.database,
    changeLogTable,
    `WHERE id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE collection = 'trips' AND record_id = change_log_entries.trip_id)
     ORDER BY rowid`,
    [JSON.stringify(rows.map(({ recordId }) => recordId))],
  );
}

function splitByByteLength(entries: ChangeLogEntry[]): ChangeLogEntry[][] {
  const encoder = new TextEncoder();
  const batches: ChangeLogEntry[][] = [];
  let batchByteLength = Infinity;
  for (const entry of entries) {
    const byteLength = encoder.encode(JSON.stringify(entry)).length;
    if (batchByteLength + byteLength > MAX_BATCH_BYTES) {
      batches.push([]);
      batchByteLength = 0;
    }
    batches.at(-1)?.push(entry);
    batchByteLength += byteLength;
  }
  return batches;
}

async function pushBatch(context: PushContext, entries: ChangeLogEntry[]): Promise<void> {
  const { api, logbook } = context;
  try {
    const { rejectedIds } = await api.appendChangeLogEntries(entries);
    const storedEntries = entries.filter(({ id }) => !rejectedIds.includes(id));
    commitChange(logbook, () => storedEntries.forEach(({ id }) => removeOutboxRow(logbook, 'changeLogEntries', id)));
    if (rejectedIds.length > 0) {
      const message = `The server knows no trip for the change log entries ${rejectedIds.join(', ')}`;
      context.recordErrors.push(new ApiError('rejected', message, { code: 'unknown_reference' }));
    }
  } catch (error) {
    const isInvalidBatch = error instanceof ApiError && (error.status === 400 || error.status === 413);
    if (!isInvalidBatch || entries.length === 1) return tolerateRecordError(context, error);
    // One invalid entry fails its whole batch. Bisection lets the others through.
    const middleIndex = Math.floor(entries.length / 2);
    await pushBatch(context, entries.slice(0, middleIndex));
    await pushBatch(context, entries.slice(middleIndex));
  }
}

export async function pushChangeLogEntries(context: PushContext): Promise<void> {
  const { logbook } = context;
  let rows = listOutboxRows(logbook, 'changeLogEntries', 0, MAX_BATCH_COUNT);
  while (rows.length > 0) {
    for (const batch of splitByByteLength(listSendableEntries(logbook, rows))) await pushBatch(context, batch);
    rows = listOutboxRows(logbook, 'changeLogEntries', rows.at(-1)?.sequence ?? 0, MAX_BATCH_COUNT);
  }
}
