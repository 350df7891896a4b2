import type { SyncedRecords } from '../api/wireFormat';
import { upsertRecord } from '../db/table';
import { plainTables, type PlainCollection, type PlainRecords } from '../db/tables';
import { hasChangedSince, removeOutboxRow } from '../logbook/outbox';
import { findPlainRecord } from '../logbook/records/records';
import { pushOutboxRows, type PushContext } from './pushContext';

/** The server decides by `updatedAt` and returns the winner, which replaces the local record. */
export async function pushPlainRecords<Name extends PlainCollection>(context: PushContext, collection: Name) {
  const { api, logbook } = context;
  await pushOutboxRows(context, collection, async (row) => {
    const record = findPlainRecord(logbook, collection, row.recordId);
    if (!record) throw new Error(`The outbox refers to the missing record ${collection}/${row.recordId}`);
    const storedRecord = await api.putRecord(collection, record as SyncedRecords[Name]);
    return () => {
      if (hasChangedSince(logbook, row)) return;
      upsertRecord(logbook.database, plainTables[collection], storedRecord as PlainRecords[Name]);
      removeOutboxRow(logbook, collection, row.recordId);
    };
  });
}
