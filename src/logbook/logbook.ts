import { createStore, type StoreApi } from 'zustand/vanilla';
import { LOGBOOK_MIGRATIONS } from '../db/logbookMigrations';
import { migrateDatabase } from '../db/migrate';
import { runInTransaction } from '../db/transaction';
import { getDateInZone } from '../domain/localTime';
import type { LocalDate } from '../domain/records';
import type { Clock } from '../services/clock';
import type { Database } from '../services/database';

interface LogbookDependencies {
  database: Database;
  clock: Clock;
  createId(): string;
  device: { id: string; name: string };
}

/** One user's records. It is the first parameter of every command and query. */
export interface Logbook extends LogbookDependencies {
  /** `version` rises after each committed change. */
  changes: StoreApi<{ version: number }>;
  transactionDepth: number;
  /** Rises with each write to the outbox, so that sync can ignore all other commits. */
  enqueueCount: number;
}

export function openLogbook(dependencies: LogbookDependencies): Logbook {
  migrateDatabase(dependencies.database, LOGBOOK_MIGRATIONS);
  return { ...dependencies, changes: createStore(() => ({ version: 0 })), transactionDepth: 0, enqueueCount: 0 };
}

/** Runs `change` in a transaction. Calls may nest; subscribers are notified after the outermost commit. */
export function commitChange<Result>(logbook: Logbook, change: () => Result): Result {
  logbook.transactionDepth += 1;
  let result: Result;
  try {
    result = runInTransaction(logbook.database, change);
  } finally {
    logbook.transactionDepth -= 1;
  }
  if (logbook.transactionDepth === 0) logbook.changes.setState(({ version }) => ({ version: version + 1 }));
  return result;
}

/** Returns an `updatedAt` later than `previousUpdatedAt`, even if this device's clock is behind. */
export function getNextUpdatedAt(logbook: Logbook, previousUpdatedAt = 0): number {
  return Math.max(logbook.clock.getTime(), previousUpdatedAt + 1);
}

export function getToday({ clock }: Logbook): LocalDate {
  return getDateInZone(clock, clock.getTime());
}
