import type { Database } from '../services/database';
import { runInTransaction } from './transaction';

/** Applies the scripts in `migrations` that `PRAGMA user_version` does not count yet. Released scripts never change. */
export function migrateDatabase(database: Database, migrations: readonly string[]): void {
  const version = database.queryRows<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`);
  }
  migrations.slice(version).forEach((script, index) => {
    runInTransaction(database, () => database.executeScript(`${script}; PRAGMA user_version = ${version + index + 1}`));
  });
}
