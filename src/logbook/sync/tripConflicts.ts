import type { Logbook } from '../logbook';
import { logLostChanges } from '../trips/notAppliedEntries';
import { findTripBase, hasChangedSince, removeOutboxRow, requeueTrip, type OutboxRow } from '../outbox';
import { isInPendingReplacement } from './pendingReplacements';
import { adoptServerCopies, findTripCopy, isTrip, storeTripCopies, type TripCopy } from './tripCopies';

// How a response to a trip's PUT or DELETE changes the logbook. The functions run inside the caller's `commitChange`,
// and read the local copy again, because the user or the recorder may have changed it while the request was in flight.

function getLocalCopy(logbook: Logbook, tripId: string): TripCopy {
  const localCopy = findTripCopy(logbook, tripId);
  if (!localCopy) throw new Error(`Trip ${tripId} has neither a record nor a tombstone`);
  return localCopy;
}

/** True while the trip cannot be sent on its own. The request that sends it later meets the server's copy again. */
export function isOnHold(logbook: Logbook, localCopy: TripCopy): boolean {
  return (isTrip(localCopy) && localCopy.status === 'recording') || isInPendingReplacement(logbook, localCopy.id);
}

/** Finalised beats deleted, and deleted beats edited. The first finalisation stands; of two edits, the later wins. */
function isLocalCopyWinner(localCopy: TripCopy, serverCopy: TripCopy): boolean {
  if (isTrip(serverCopy) && serverCopy.status === 'finalised') return false;
  if (isTrip(localCopy) && localCopy.status === 'finalised') return true;
  if (!isTrip(serverCopy)) return false;
  return !isTrip(localCopy) || localCopy.updatedAt >= serverCopy.updatedAt;
}

function logLoser(logbook: Logbook, loser: TripCopy, winner: TripCopy): void {
  if (!isTrip(loser)) return;
  const base = findTripBase(logbook, loser.id);
  logLostChanges(logbook, loser.id, { base, loser, winner: isTrip(winner) ? winner : undefined });
}

function acceptServerCopy(logbook: Logbook, localCopy: TripCopy, serverCopy: TripCopy): void {
  logLoser(logbook, localCopy, serverCopy);
  adoptServerCopies(logbook, [serverCopy]);
  removeOutboxRow(logbook, 'trips', serverCopy.id);
}

/** Makes `localCopy` a change on top of `serverCopy`, which the server then accepts. */
function rebaseLocalCopy(logbook: Logbook, localCopy: TripCopy, serverCopy: TripCopy): void {
  storeTripCopies(logbook, [{ ...localCopy, revision: serverCopy.revision }]);
  requeueTrip(logbook, serverCopy.id, isTrip(serverCopy) ? serverCopy : undefined);
}

/** Handles the 200 response to the request that sent `row`. */
export function acknowledgeTrip(logbook: Logbook, row: OutboxRow, storedCopy: TripCopy): void {
  const localCopy = getLocalCopy(logbook, storedCopy.id);
  if (hasChangedSince(logbook, row) || isOnHold(logbook, localCopy)) rebaseLocalCopy(logbook, localCopy, storedCopy);
  else acceptServerCopy(logbook, localCopy, storedCopy);
}

/** Picks the winner between an unsent change and `serverCopy`, and logs what the loser had changed. */
export function resolveTripConflict(logbook: Logbook, serverCopy: TripCopy): void {
  const localCopy = getLocalCopy(logbook, serverCopy.id);
  if (isOnHold(logbook, localCopy)) return;
  if (isLocalCopyWinner(localCopy, serverCopy)) {
    logLoser(logbook, serverCopy, localCopy);
    rebaseLocalCopy(logbook, localCopy, serverCopy);
  } else {
    acceptServerCopy(logbook, localCopy, serverCopy);
  }
}
