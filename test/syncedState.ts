import { selectRecords, type Table } from '../src/db/table';
import { changeLogTable, plainTables, tripsTable, tripTombstonesTable } from '../src/db/tables';
import type { Logbook } from '../src/logbook/logbook';

/** Returns the records that must be equal on all devices of an account once each has synced. */
export function readSyncedState({ database }: Logbook) {
  const selectAll = <Entity>(table: Table<Entity>) => selectRecords(database, table, 'ORDER BY id');
  return {
    trips: selectRecords(database, tripsTable, 'ORDER BY start_at, id'),
    tombstones: selectAll(tripTombstonesTable),
    entries: selectAll(changeLogTable),
    plainRecords: Object.values(plainTables).flatMap((table: Table<{ id: string }>) => selectAll(table)),
  };
}
