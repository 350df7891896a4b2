import partition from 'lodash/partition';
import type { TripSet } from '../../api/wireFormat';
import { findRecord, upsertRecords } from '../../db/table';
import { tripsTable, tripTombstonesTable } from '../../db/tables';
import type { Trip, TripTombstone } from '../../domain/trip';
import { commitDraft, logUnappliedText } from '../trips/draftCommands';
import { readDraft, writeDraft } from '../trips/draftStore';
import type { Logbook } from '../logbook';
import { findTrip } from '../trips/tripStore';

// The writing functions run inside the caller's `commitChange`, and add nothing to the outbox for the trip itself.

/** What a device or the server holds for one trip ID. */
export type TripCopy = Trip | TripTombstone;

export function isTrip(copy: TripCopy): copy is Trip {
  return 'status' in copy;
}

export function listTripCopies({ trips, tombstones }: TripSet): TripCopy[] {
  return [...trips, ...tombstones];
}

export function findTripCopy(logbook: Logbook, tripId: string): TripCopy | undefined {
  return findTrip(logbook, tripId) ?? findRecord(logbook.database, tripTombstonesTable, tripId);
}

function encodeIds(copies: TripCopy[]): [string] {
  return [JSON.stringify(copies.map(({ id }) => id))];
}

/** Replaces whatever is stored under the IDs of `copies`. */
export function storeTripCopies({ database }: Logbook, copies: TripCopy[]): void {
  const [trips, tombstones] = partition(copies, isTrip);
  database.runStatement('DELETE FROM trip_tombstones WHERE id IN (SELECT value FROM json_each(?))', encodeIds(trips));
  database.runStatement('DELETE FROM trips WHERE id IN (SELECT value FROM json_each(?))', encodeIds(tombstones));
  upsertRecords(database, tripsTable, trips);
  upsertRecords(database, tripTombstonesTable, tombstones);
}

/** Deletes the Draft of `tripId`, which is about to be removed, and logs its text under `targetTripId`. */
export function discardDraft(logbook: Logbook, tripId: string, targetTripId: string): void {
  const trip = findTrip(logbook, tripId);
  if (trip) logUnappliedText(logbook, { ...trip, id: targetTripId }, readDraft(logbook, tripId));
  writeDraft(logbook, tripId, {});
}

function listIdsWithDraft({ database }: Logbook, copies: TripCopy[]): string[] {
  const sql = 'SELECT trip_id AS id FROM drafts WHERE trip_id IN (SELECT value FROM json_each(?))';
  return database.queryRows<{ id: string }>(sql, encodeIds(copies)).map(({ id }) => id);
}

/** Stores the server's `copies`. The Draft of a trip that is now deleted or finalised is logged as not applied. */
export function adoptServerCopies(logbook: Logbook, copies: TripCopy[]): void {
  const [trips, tombstones] = partition(copies, isTrip);
  const finalisedTrips = trips.filter(({ status }) => status === 'finalised');
  listIdsWithDraft(logbook, tombstones).forEach((tripId) => discardDraft(logbook, tripId, tripId));
  storeTripCopies(logbook, copies);
  listIdsWithDraft(logbook, finalisedTrips).forEach((tripId) => commitDraft(logbook, tripId));
}
