import { ApiError } from '../api/apiError';
import { decodeTripSet, PLAIN_COLLECTIONS, type TripSet } from '../api/wireFormat';
import type { OutboxRow } from '../logbook/outbox';
import { findTripCopy, isTrip, listTripCopies } from '../logbook/sync/tripCopies';
import { acknowledgeTrip, isOnHold, resolveTripConflict } from '../logbook/sync/tripConflicts';
import { pullCollections } from './pull';
import { pushOutboxRows, type ApplyResponse, type PushContext } from './pushContext';

/**
 * Returns the server's copies if `error` is a conflict, and otherwise throws it. The copies may refer to records that
 * this device lacks, whose names the change log needs, so those are pulled first.
 */
export async function receiveConflict({ api, logbook }: PushContext, error: unknown): Promise<TripSet> {
  if (!(error instanceof ApiError) || !error.serverCopies) throw error;
  await pullCollections(api, logbook, PLAIN_COLLECTIONS);
  return decodeTripSet(error.serverCopies);
}

async function sendTrip(context: PushContext, row: OutboxRow): Promise<ApplyResponse | undefined> {
  const { api, logbook } = context;
  const sentCopy = findTripCopy(logbook, row.recordId);
  if (!sentCopy) throw new Error(`The outbox refers to the missing trip ${row.recordId}`);
  if (isOnHold(logbook, sentCopy)) return;
  try {
    const storedCopy = isTrip(sentCopy) ? await api.putRecord('trips', sentCopy) : await api.deleteTrip(sentCopy);
    return () => acknowledgeTrip(logbook, row, storedCopy);
  } catch (error) {
    const serverCopies = listTripCopies(await receiveConflict(context, error));
    return () => serverCopies.forEach((serverCopy) => resolveTripConflict(logbook, serverCopy));
  }
}

/** Sends changed trips and tombstones, except those of a pending split or merge and those still being recorded. */
export function pushTrips(context: PushContext): Promise<void> {
  return pushOutboxRows(context, 'trips', (row) => sendTrip(context, row));
}
