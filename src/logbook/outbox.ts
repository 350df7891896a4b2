import type { PlainCollection } from '../db/tables';
import type { Trip } from '../domain/trip';
import type { Logbook } from './logbook';

export type OutboxCollection = PlainCollection | 'trips' | 'tripReplacements' | 'changeLogEntries';

interface OutboxChange {
  collection: OutboxCollection;
  recordId: string;
  /** The trip whose sync badge reflects this change. */
  tripId?: string;
  /** For `trips`, the copy before the first unsent change; for `tripReplacements`, a `TripReplacement`. */
  payload?: unknown;
}

export interface OutboxRow {
  sequence: number;
  collection: OutboxCollection;
  recordId: string;
  changeCount: number;
  /** JSON. */
  payload: string | null;
}

const SELECT_ROWS =
  'SELECT sequence, collection, record_id AS recordId, change_count AS changeCount, payload FROM outbox';

/** Marks a record as unsent. A further change keeps the first `payload` and raises `change_count`. */
export function enqueueChange(logbook: Logbook, { collection, recordId, tripId, payload }: OutboxChange): void {
  logbook.database.runStatement(
    `INSERT INTO outbox (collection, record_id, trip_id, payload) VALUES (?, ?, ?, ?)
     ON CONFLICT (collection, record_id) DO UPDATE SET change_count = change_count + 1`,
    [collection, recordId, tripId ?? null, payload === undefined ? null : JSON.stringify(payload)],
  );
  logbook.enqueueCount += 1;
}

/** Marks a trip as unsent, and replaces the copy to which its changes are relative. */
export function requeueTrip(logbook: Logbook, tripId: string, base: Trip | undefined): void {
  enqueueChange(logbook, { collection: 'trips', recordId: tripId, tripId });
  logbook.database.runStatement("UPDATE outbox SET payload = ? WHERE collection = 'trips' AND record_id = ?", [
    base ? JSON.stringify(base) : null,
    tripId,
  ]);
}

/** Lists rows in the order of their first change. A negative `limit` means all. */
export function listOutboxRows(
  logbook: Logbook,
  collection: OutboxCollection,
  afterSequence = 0,
  limit = -1,
): OutboxRow[] {
  const sql = `${SELECT_ROWS} WHERE collection = ? AND sequence > ? ORDER BY sequence LIMIT ?`;
  return logbook.database.queryRows(sql, [collection, afterSequence, limit]);
}

export function findOutboxRow(logbook: Logbook, collection: OutboxCollection, recordId: string): OutboxRow | undefined {
  const sql = `${SELECT_ROWS} WHERE collection = ? AND record_id = ?`;
  return logbook.database.queryRows<OutboxRow>(sql, [collection, recordId])[0];
}

/** Returns the copy of a trip before its first unsent change; undefined if this device created it. */
export function findTripBase(logbook: Logbook, tripId: string): Trip | undefined {
  const payload = findOutboxRow(logbook, 'trips', tripId)?.payload;
  return payload ? JSON.parse(payload) : undefined;
}

/** Returns those of `recordIds` that have an unsent change. */
export function findUnsentIds(logbook: Logbook, collection: OutboxCollection, recordIds: string[]): string[] {
  const sql =
    'SELECT record_id AS id FROM outbox WHERE collection = ? AND record_id IN (SELECT value FROM json_each(?))';
  return logbook.database.queryRows<{ id: string }>(sql, [collection, JSON.stringify(recordIds)]).map(({ id }) => id);
}

/** True if the record has changed again since `row` was read, for example while its request was in flight. */
export function hasChangedSince(logbook: Logbook, row: OutboxRow): boolean {
  return findOutboxRow(logbook, row.collection, row.recordId)?.changeCount !== row.changeCount;
}

export function removeOutboxRow(logbook: Logbook, collection: OutboxCollection, recordId: string): void {
  logbook.database.runStatement('DELETE FROM outbox WHERE collection = ? AND record_id = ?', [collection, recordId]);
}

export function countUnsentChanges(logbook: Logbook): number {
  return logbook.database.queryRows<{ rowCount: number }>('SELECT COUNT(*) AS rowCount FROM outbox')[0]?.rowCount ?? 0;
}

export function hasUnsentTripChange(logbook: Logbook, tripId: string): boolean {
  return logbook.database.queryRows('SELECT 1 FROM outbox WHERE trip_id = ? LIMIT 1', [tripId]).length > 0;
}
