import type { ApiClient } from '../api/apiClient';
import type { ApiError } from '../api/apiError';
import { COLLECTIONS, PLAIN_COLLECTIONS } from '../api/wireFormat';
import type { Logbook } from '../logbook/logbook';
import { removeSupersededParts } from '../logbook/sync/supersededParts';
import { pullCollections } from './pull';
import { pushChangeLogEntries } from './pushChangeLog';
import type { PushContext } from './pushContext';
import { pushPlainRecords } from './pushPlainRecords';
import { pushTripReplacements } from './pushReplacements';
import { pushTrips } from './pushTrips';
import type { PullProgress } from './syncStatus';

interface SyncResult {
  /** The account's revision that the pull has reached. */
  revision: number;
  /** The first error that concerned a single record. Such records stay in the outbox. */
  recordError: ApiError | undefined;
}

/** Pushes the outbox, referenced records first, and then pulls. It may be interrupted at any point. */
export async function syncLogbook(
  api: ApiClient,
  logbook: Logbook,
  onPullProgress?: (progress: PullProgress) => void,
): Promise<SyncResult> {
  const context: PushContext = { api, logbook, recordErrors: [] };
  for (const collection of PLAIN_COLLECTIONS) await pushPlainRecords(context, collection);
  await pushTripReplacements(context);
  await pushTrips(context);
  await pushChangeLogEntries(context);
  const revision = await pullCollections(api, logbook, COLLECTIONS, onPullProgress);
  removeSupersededParts(logbook);
  return { revision, recordError: context.recordErrors[0] };
}
