import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import type { TripSet } from '../../api/wireFormat';
import { deleteRecord } from '../../db/table';
import { tripsTable, tripTombstonesTable } from '../../db/tables';
import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { logLostChanges } from '../trips/notAppliedEntries';
import { enqueueChange, removeOutboxRow } from '../outbox';
import { listPendingReplacements, type PendingReplacement } from './pendingReplacements';
import { resolveTripConflict } from './tripConflicts';
import { discardDraft, listTripCopies, storeTripCopies } from './tripCopies';
import { findTrip } from '../trips/tripStore';

/** Lists `rejected` and every later replacement that builds on its derived trips, directly or not. */
function listDependentReplacements(logbook: Logbook, rejected: PendingReplacement): PendingReplacement[] {
  const chain = [rejected];
  for (const replacement of listPendingReplacements(logbook)) {
    const derivedTrips = chain.flatMap((link) => link.derivedTrips);
    if (intersectionBy(replacement.sources, derivedTrips, 'id').length > 0) chain.push(replacement);
  }
  return chain;
}

/** Pulls have skipped the source while it was replaced. Sending it again brings a newer copy back as a conflict. */
function restoreSource(logbook: Logbook, source: Trip): void {
  storeTripCopies(logbook, [source]);
  enqueueChange(logbook, { collection: 'trips', recordId: source.id, tripId: source.id, payload: source });
}

/** Removes `derivedTrip`, which the server never had, and moves all that the user entered on it to `targetTripId`. */
function discardDerivedTrip(logbook: Logbook, derivedTrip: Trip, lastState: Trip | undefined, targetTripId: string) {
  const { database } = logbook;
  const { id } = derivedTrip;
  removeOutboxRow(logbook, 'trips', id);
  database.runStatement('UPDATE change_log_entries SET trip_id = ?, applied = 0 WHERE trip_id = ?', [targetTripId, id]);
  database.runStatement('UPDATE outbox SET trip_id = ? WHERE trip_id = ?', [targetTripId, id]);
  if (lastState) logLostChanges(logbook, targetTripId, { base: derivedTrip, loser: lastState, winner: undefined });
  discardDraft(logbook, id, targetTripId);
  deleteRecord(database, tripsTable, id);
  deleteRecord(database, tripTombstonesTable, id);
}

/**
 * Undoes a split or merge of which a source is finalised or deleted on the server, and the replacements that build on
 * it. Runs inside the caller's `commitChange`.
 */
export function revertReplacement(logbook: Logbook, rejected: PendingReplacement, serverCopies: TripSet): void {
  const chain = listDependentReplacements(logbook, rejected);
  const derivedTrips = chain.flatMap((replacement) => replacement.derivedTrips);
  const allSources = chain.flatMap((replacement) => replacement.sources);
  const originalSources = differenceBy(allSources, derivedTrips, 'id');

  chain.forEach(({ id }) => removeOutboxRow(logbook, 'tripReplacements', id));
  originalSources.forEach((source) => restoreSource(logbook, source));
  listTripCopies(serverCopies).forEach((serverCopy) => resolveTripConflict(logbook, serverCopy));

  for (const derivedTrip of derivedTrips) {
    const ancestorIds = originalSources.map(({ id }) => id).filter((id) => derivedTrip.sourceTripIds.includes(id));
    const targetTripId = ancestorIds.find((id) => findTrip(logbook, id)) ?? ancestorIds[0];
    if (!targetTripId) throw new Error(`sourceTripIds of trip ${derivedTrip.id} names none of its sources`);
    const lastState = findTrip(logbook, derivedTrip.id) ?? allSources.find(({ id }) => id === derivedTrip.id);
    discardDerivedTrip(logbook, derivedTrip, lastState, targetTripId);
  }
}
