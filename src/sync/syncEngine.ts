import debounce from 'lodash/debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionApi } from '../account/sessionApi';
import { ApiError } from '../api/apiError';
import type { Logbook } from '../logbook/logbook';
import { countUnsentChanges } from '../logbook/outbox';
import { restoreTripDefaults } from '../logbook/preferences';
import { isRestored, markRestored } from '../logbook/sync/pullState';
import type { Services } from '../services/services';
import { getBackoffDelayMs } from './backoff';
import { subscribeToRevisions } from './revisionSocket';
import { syncLogbook } from './syncLogbook';
import type { PullProgress, SyncStatus } from './syncStatus';

/** Lets a series of edits travel together. */
const CHANGE_DEBOUNCE_MS = 300;
const CHANGE_MAX_WAIT_MS = 3000;

/** Decides when to sync, and runs one sync at a time. */
export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Syncs now, and from then on after a change, on foreground, on reconnect, on a server message and with backoff. */
  start(): void;
  /** Aborts the running sync, and releases every timer, subscription and socket. */
  stop(): Promise<void>;
  /** Syncs now, or after the running sync. Resolves when that has ended; a failure goes to `statusStore`. */
  requestSync(): Promise<void>;
  /** Like `requestSync`, but rejects with the cause of a failure. Without `start`, neither leaves a timer behind. */
  syncNow(): Promise<void>;
  /** Opens the restore gate without a pull, for an account that has no records. */
  skipRestore(): void;
}

export function createSyncEngine(services: Services, sessionApi: SessionApi, logbook: Logbook): SyncEngine {
  const { appState, network } = services;
  const statusStore = createStore<SyncStatus>(() => ({
    isOnline: network.isOnline(),
    isSyncing: false,
    failure: null,
    lastSyncedAt: null,
    isRestored: isRestored(logbook),
    restoreProgress: null,
  }));
  const requestSyncSoon = debounce(requestSync, CHANGE_DEBOUNCE_MS, { maxWait: CHANGE_MAX_WAIT_MS });

  let isStarted = false;
  let unsubscribeFunctions: (() => void)[] = [];
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let abortController: AbortController | undefined;
  let runningSync: Promise<void> | undefined;
  let isSyncRequested = false;
  let failureCount = 0;
  let lastError: unknown;
  let seenEnqueueCount = logbook.enqueueCount;
  let pulledRevision = 0;
  let announcedRevision = 0;

  function reportProgress(restoreProgress: PullProgress): void {
    if (!statusStore.getState().isRestored) statusStore.setState({ restoreProgress });
  }

  function completeRestore(): void {
    if (statusStore.getState().isRestored) return;
    restoreTripDefaults(logbook);
    markRestored(logbook);
    statusStore.setState({ isRestored: true, restoreProgress: null });
  }

  function reportSuccess(): void {
    failureCount = 0;
    statusStore.setState({ failure: null, lastSyncedAt: services.clock.getTime() });
  }

  function reportFailure(error: unknown): void {
    const apiError = error instanceof ApiError ? error : undefined;
    if (!apiError) console.warn('Sync failed on this device', error);
    failureCount += 1;
    lastError = error;
    statusStore.setState({ failure: apiError?.kind ?? 'device' });
    if (!isStarted || !network.isOnline()) return;
    const delayMs = Math.max(getBackoffDelayMs(failureCount), (apiError?.retryAfterSeconds ?? 0) * 1000);
    retryTimer = setTimeout(requestSync, delayMs);
  }

  async function runAttempt(signal: AbortSignal): Promise<void> {
    requestSyncSoon.cancel();
    clearTimeout(retryTimer);
    seenEnqueueCount = logbook.enqueueCount;
    announcedRevision = 0;
    try {
      const { revision, recordError } = await syncLogbook(sessionApi.createClient(signal), logbook, reportProgress);
      if (signal.aborted) return;
      pulledRevision = revision;
      completeRestore();
      // A resolved conflict and an edit during the attempt both leave something to send.
      isSyncRequested ||= logbook.enqueueCount !== seenEnqueueCount || announcedRevision > revision;
      if (!recordError) reportSuccess();
      else if (!isSyncRequested) reportFailure(recordError);
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
    }
  }

  async function runRequestedAttempts(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    while (isSyncRequested) {
      isSyncRequested = false;
      abortController = new AbortController();
      await runAttempt(abortController.signal);
    }
    runningSync = undefined;
    statusStore.setState({ isSyncing: false });
  }

  function requestSync(): Promise<void> {
    isSyncRequested = true;
    runningSync ??= Promise.resolve().then(runRequestedAttempts);
    return runningSync;
  }

  async function syncNow(): Promise<void> {
    await requestSync();
    if (failureCount > 0) throw lastError;
  }

  /** Only a commit that adds to the outbox needs a sync; pulls, drafts and recording checkpoints do not. */
  function handleCommit(): void {
    if (logbook.enqueueCount === seenEnqueueCount || !network.isOnline()) return;
    void requestSyncSoon();
  }

  function handleRevision(revision: number): void {
    if (runningSync) announcedRevision = revision;
    else if (revision > pulledRevision || failureCount > 0) void requestSync();
  }

  function handleConnectivityChange(): void {
    const isOnline = network.isOnline();
    statusStore.setState({ isOnline });
    closeSocket?.();
    closeSocket = undefined;
    if (!isOnline) {
      clearTimeout(retryTimer);
      statusStore.setState({ failure: 'offline' });
    } else if (appState.isForeground()) {
      const handlers = { onRevision: handleRevision, onDisconnect: requestSync };
      closeSocket = subscribeToRevisions({
        apiUrl: services.apiUrl,
        network,
        getToken: sessionApi.getToken,
        ...handlers,
      });
      void requestSync();
    } else if (countUnsentChanges(logbook) > 0) {
      // The operating system may suspend the app before the debounce timer fires.
      void requestSync();
    }
  }

  function start(): void {
    if (isStarted) return;
    isStarted = true;
    unsubscribeFunctions = [
      logbook.changes.subscribe(handleCommit),
      network.subscribe(handleConnectivityChange),
      appState.subscribe(handleConnectivityChange),
    ];
    handleConnectivityChange();
  }

  async function stop(): Promise<void> {
    isStarted = false;
    isSyncRequested = false;
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
    closeSocket = undefined;
    requestSyncSoon.cancel();
    clearTimeout(retryTimer);
    abortController?.abort();
    await runningSync;
  }

  return { statusStore, start, stop, requestSync, syncNow, skipRestore: completeRestore };
}
