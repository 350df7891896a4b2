import differenceBy from 'lodash/differenceBy';
import type { Account, Page } from '../../api/apiClient';
import type { Collection, SyncedRecords, TripSet } from '../../api/wireFormat';
import { upsertRecords, type Table } from '../../db/table';
import { changeLogTable, plainTables } from '../../db/tables';
import type { Trip } from '../../domain/trip';
import { storeAccountPlan } from '../entitlement';
import { commitChange, type Logbook } from '../logbook';
import { findUnsentIds } from '../outbox';
import { listPendingReplacements } from './pendingReplacements';
import { setCursor } from './pullState';
import { adoptServerCopies, listTripCopies } from './tripCopies';

/** Stores the plan that the server reports in `account`. */
export function storeAccount(logbook: Logbook, { freeTripsUsed, premiumUntil }: Account): void {
  storeAccountPlan(logbook, { freeTripsUsed, premiumUntil: premiumUntil === null ? null : Date.parse(premiumUntil) });
}

function omitUnsent<Entity extends { id: string }>(logbook: Logbook, collection: Collection, records: Entity[]) {
  const ids = records.map(({ id }) => id);
  const unsentIds = new Set(findUnsentIds(logbook, collection, ids));
  return records.filter(({ id }) => !unsentIds.has(id));
}

function storeTrips(logbook: Logbook, tripSet: TripSet): void {
  const copies = omitUnsent(logbook, 'trips', listTripCopies(tripSet));
  // These trips have a local change, but not necessarily an outbox row of their own.
  const replacedTrips = listPendingReplacements(logbook).flatMap(({ sources }) => sources);
  const recordingTrips = logbook.database.queryRows<Pick<Trip, 'id'>>(
    "SELECT id FROM trips WHERE status = 'recording'",
  );
  adoptServerCopies(logbook, differenceBy(copies, [...replacedTrips, ...recordingTrips], 'id'));
}

function storeRecords(logbook: Logbook, collection: Exclude<Collection, 'trips'>, records: { id: string }[]): void {
  const table: Table<{ id: string }> = collection === 'changeLogEntries' ? changeLogTable : plainTables[collection];
  upsertRecords(logbook.database, table, omitUnsent(logbook, collection, records));
}

/**
 * Stores a pulled page and its cursor in one transaction. A record with a local change is skipped: the response to
 * sending that change carries the server's copy.
 */
export function storePage(logbook: Logbook, collection: Collection, page: Page<SyncedRecords[Collection]>): void {
  commitChange(logbook, () => {
    if (collection === 'trips') storeTrips(logbook, { trips: page.records as Trip[], tombstones: page.tombstones });
    else storeRecords(logbook, collection, page.records);
    setCursor(logbook, collection, page.nextSince);
  });
}
