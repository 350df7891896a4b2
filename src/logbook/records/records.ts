import { findRecord, selectRecords, upsertRecord } from '../../db/table';
import { plainTables, type PlainCollection, type PlainRecords } from '../../db/tables';
import { commitChange, getNextUpdatedAt, type Logbook } from '../logbook';
import { enqueueChange } from '../outbox';

export function findPlainRecord<Collection extends PlainCollection>(
  logbook: Logbook,
  collection: Collection,
  id: string,
): PlainRecords[Collection] | undefined {
  return findRecord(logbook.database, plainTables[collection], id);
}

/** Lists all records of `collection` in insertion order, including archived and deleted ones. */
export function listPlainRecords<Collection extends PlainCollection>(
  logbook: Logbook,
  collection: Collection,
): PlainRecords[Collection][] {
  return selectRecords(logbook.database, plainTables[collection], 'ORDER BY rowid');
}

/** Creates or updates a record that the caller has validated, and queues it for sync. */
export function savePlainRecord<Collection extends PlainCollection>(
  logbook: Logbook,
  collection: Collection,
  fields: Omit<PlainRecords[Collection], 'updatedAt'> & { id: string },
): PlainRecords[Collection] {
  return commitChange(logbook, () => {
    const updatedAt = getNextUpdatedAt(logbook, findPlainRecord(logbook, collection, fields.id)?.updatedAt);
    const record = { ...fields, updatedAt } as PlainRecords[Collection];
    upsertRecord(logbook.database, plainTables[collection], record);
    enqueueChange(logbook, { collection, recordId: record.id });
    return record;
  });
}
