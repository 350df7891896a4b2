import type { Database } from '../services/database';

/** Runs the synchronous `operation` atomically. Calls may nest: an inner failure rolls back only the inner call. */
export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
  database.executeScript('SAVEPOINT operation');
  try {
    const result = operation();
    database.executeScript('RELEASE operation');
    return result;
  } catch (error) {
    database.executeScript('ROLLBACK TO operation; RELEASE operation');
    throw error;
  }
}
