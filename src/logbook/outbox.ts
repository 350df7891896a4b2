import type { PlainCollection } from '../db/tables';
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

/** Marks a record as unsent. A further change keeps the first `payload` and raises `change_count`. */
export function enqueueChange(logbook: Logbook, { collection, recordId, tripId, payload }: OutboxChange): void {
  logbook.database.runStatement(
    `INSERT INTO outbox (collection, record_id, trip_id, payload) VALUES (?, ?, ?, ?)
     ON CONFLICT (collection, record_id) DO UPDATE SET change_count = change_count + 1`,
    [collection, recordId, tripId ?? null, payload === undefined ? null : JSON.stringify(payload)],
  );
}

export function countUnsentChanges(logbook: Logbook): number {
  return logbook.database.queryRows<{ rowCount: number }>('SELECT COUNT(*) AS rowCount FROM outbox')[0]?.rowCount ?? 0;
}

export function hasUnsentTripChange(logbook: Logbook, tripId: string): boolean {
  return logbook.database.queryRows('SELECT 1 FROM outbox WHERE trip_id = ? LIMIT 1', [tripId]).length > 0;
}
