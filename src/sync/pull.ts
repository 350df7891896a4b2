import sumBy from 'lodash/sumBy';
import type { ApiClient, Page } from '../api/apiClient';
import type { Collection, SyncedRecords } from '../api/wireFormat';
import type { Logbook } from '../logbook/logbook';
import { storeAccount, storePage } from '../logbook/sync/pulledRecords';
import { getCursor } from '../logbook/sync/pullState';
import type { PullProgress } from './syncStatus';

/** Storing a page blocks the JavaScript thread, and a trip costs about four times as much as another record. */
function getPageSize(collection: Collection): number {
  return collection === 'trips' ? 125 : 500;
}

function countPageItems({ records, tombstones }: Page<SyncedRecords[Collection]>): number {
  return records.length + tombstones.length;
}

/** Pulls those of `collections` that have changed, in the given order. Returns the account revision reached. */
export async function pullCollections(
  api: ApiClient,
  logbook: Logbook,
  collections: Collection[],
  onProgress?: (progress: PullProgress) => void,
): Promise<number> {
  const account = await api.getAccount();
  storeAccount(logbook, account);

  const fetchPage = (collection: Collection, since: number) =>
    api.listRecords(collection, { since, limit: getPageSize(collection) });
  // The first pages tell the total.
  const firstPages = await Promise.all(
    collections
      .filter((collection) => account.collectionRevisions[collection] > getCursor(logbook, collection))
      .map(async (collection) => ({ collection, page: await fetchPage(collection, getCursor(logbook, collection)) })),
  );
  const totalCount = sumBy(firstPages, ({ page }) => countPageItems(page) + page.remainingCount);

  let receivedCount = 0;
  for (const { collection, page: firstPage } of firstPages) {
    let page: typeof firstPage | undefined = firstPage;
    while (page) {
      storePage(logbook, collection, page);
      receivedCount += countPageItems(page);
      onProgress?.({ receivedCount, totalCount: Math.max(totalCount, receivedCount) });
      page = page.remainingCount > 0 ? await fetchPage(collection, page.nextSince) : undefined;
    }
  }
  return account.revision;
}
