import { hasApiErrorCode } from '../api/apiError';
import { commitChange } from '../logbook/logbook';
import {
  acknowledgeReplacement,
  getReplacementRequest,
  isWaitingForEarlierReplacement,
  listPendingReplacements,
  rebaseReplacement,
  type PendingReplacement,
} from '../logbook/sync/pendingReplacements';
import { revertReplacement } from '../logbook/sync/revertReplacement';
import { tolerateRecordError, type PushContext } from './pushContext';
import { receiveConflict } from './pushTrips';

async function pushReplacement(context: PushContext, replacement: PendingReplacement): Promise<void> {
  const { api, logbook } = context;
  try {
    const storedCopies = await api.replaceTrips(getReplacementRequest(logbook, replacement));
    commitChange(logbook, () => acknowledgeReplacement(logbook, replacement, storedCopies));
  } catch (error) {
    const serverCopies = await receiveConflict(context, error);
    const resolveConflict = hasApiErrorCode(error, 'revision_conflict') ? rebaseReplacement : revertReplacement;
    commitChange(logbook, () => resolveConflict(logbook, replacement, serverCopies));
  }
}

/** Sends splits and merges one at a time, in the order in which they were made. */
export async function pushTripReplacements(context: PushContext): Promise<void> {
  const { logbook } = context;
  let lastSequence = 0;
  // The list is read again each time, because a rejection also removes the replacements that build on it.
  const findNext = () => listPendingReplacements(logbook).find(({ sequence }) => sequence > lastSequence);
  for (let replacement = findNext(); replacement; replacement = findNext()) {
    lastSequence = replacement.sequence;
    if (isWaitingForEarlierReplacement(logbook, replacement)) continue;
    await pushReplacement(context, replacement).catch((error) => tolerateRecordError(context, error));
  }
}
