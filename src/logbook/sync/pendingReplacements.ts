import type { TripSet } from '../../api/wireFormat';
import type { Logbook } from '../logbook';
import { logLostChanges } from '../trips/notAppliedEntries';
import { findOutboxRow, findTripBase, listOutboxRows, removeOutboxRow, requeueTrip } from '../outbox';
import { adoptServerCopies, findTripCopy, listTripCopies, storeTripCopies } from './tripCopies';
import { findTrip, type TripReplacement } from '../trips/tripStore';

// The writing functions run inside the caller's `commitChange`.

/** A split or merge that the server has not confirmed. */
export interface PendingReplacement extends TripReplacement {
  id: string;
  sequence: number;
}

/** Lists them in the order in which they were made. */
export function listPendingReplacements(logbook: Logbook): PendingReplacement[] {
  return listOutboxRows(logbook, 'tripReplacements').map(({ recordId, sequence, payload }) => ({
    ...(JSON.parse(String(payload)) as TripReplacement),
    id: recordId,
    sequence,
  }));
}

/** True if `tripId` is a source or a derived trip of a pending replacement. */
export function isInPendingReplacement(logbook: Logbook, tripId: string): boolean {
  return listPendingReplacements(logbook).some(({ sources, derivedTrips }) =>
    [...sources, ...derivedTrips].some(({ id }) => id === tripId),
  );
}

/** True if a source of `replacement` was derived by a replacement that is still pending. */
export function isWaitingForEarlierReplacement(logbook: Logbook, { sources }: PendingReplacement): boolean {
  return listPendingReplacements(logbook)
    .flatMap(({ derivedTrips }) => derivedTrips)
    .some((derivedTrip) => sources.some(({ id }) => id === derivedTrip.id));
}

/** The derived trips are sent as they were made, so that a retry is the same request; later edits follow as PUTs. */
export function getReplacementRequest(logbook: Logbook, { sources, derivedTrips }: PendingReplacement): TripSet {
  const tombstones = sources.map(({ id, origin }) => ({
    id,
    origin,
    revision: findTripCopy(logbook, id)?.revision ?? 0,
  }));
  return { trips: derivedTrips, tombstones };
}

/** Handles the 200 response, whose `storedCopies` cover the sources and the derived trips. */
export function acknowledgeReplacement(logbook: Logbook, replacement: PendingReplacement, storedCopies: TripSet): void {
  removeOutboxRow(logbook, 'tripReplacements', replacement.id);
  for (const storedCopy of listTripCopies(storedCopies)) {
    const { id } = storedCopy;
    const derivedTrip = replacement.derivedTrips.find((trip) => trip.id === id);
    const isChanged = findOutboxRow(logbook, 'trips', id)?.changeCount !== 1 || !findTrip(logbook, id);
    if (derivedTrip && isChanged) {
      // Its revision stays 0: after a lost response, `storedCopy` may hold another device's edit, which is a conflict.
      requeueTrip(logbook, id, derivedTrip);
    } else {
      adoptServerCopies(logbook, [storedCopy]);
      removeOutboxRow(logbook, 'trips', id);
    }
  }
}

/** Handles sources that another device has edited. The replacement wins as a deletion does, and is sent again. */
export function rebaseReplacement(logbook: Logbook, { sources }: PendingReplacement, serverCopies: TripSet): void {
  for (const source of sources) {
    const serverTrip = serverCopies.trips.find(({ id }) => id === source.id);
    if (!serverTrip) continue;
    const base = findOutboxRow(logbook, 'trips', source.id) ? findTripBase(logbook, source.id) : source;
    logLostChanges(logbook, source.id, { base, loser: serverTrip, winner: source });
    storeTripCopies(logbook, [{ id: source.id, origin: source.origin, revision: serverTrip.revision }]);
    requeueTrip(logbook, source.id, base);
  }
}
