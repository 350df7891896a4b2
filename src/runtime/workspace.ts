import type { i18n } from 'i18next';
import type { SessionApi } from '../account/sessionApi';
import type { SessionUser } from '../account/sessionStore';
import { createSubscriptionManager, type SubscriptionManager } from '../account/subscriptionManager';
import type { ApiClient } from '../api/apiClient';
import { openLogbook, type Logbook } from '../logbook/logbook';
import { startReviewReminder } from '../logbook/review/reviewReminder';
import { createRecorder, type Recorder } from '../recording/recorder';
import { deleteRecordingDatabase } from '../recording/recordingDatabase';
import type { Services } from '../services/services';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** Everything that belongs to the signed-in user. */
export interface Workspace {
  user: SessionUser;
  logbook: Logbook;
  /** Sends requests with this user's token only. */
  api: ApiClient;
  recorder: Recorder;
  syncEngine: SyncEngine;
  subscription: SubscriptionManager;
  stopReviewReminder(): void;
}

interface WorkspaceDependencies {
  services: Services;
  deviceId: string;
  i18n: i18n;
  sessionApi: SessionApi;
}

function getLogbookDatabaseName(userId: string): string {
  return `logbook-${userId}`;
}

export function openWorkspace(dependencies: WorkspaceDependencies, user: SessionUser): Workspace {
  const { services, deviceId, i18n, sessionApi } = dependencies;
  const logbook = openLogbook({
    database: services.databases.openDatabase(getLogbookDatabaseName(user.id), 'default'),
    clock: services.clock,
    createId: services.createId,
    device: { id: deviceId, name: services.device.name },
  });
  const api = sessionApi.createClient();
  const syncEngine = createSyncEngine(services, sessionApi, logbook);
  const subscription = createSubscriptionManager(services.billing, api, logbook);
  // A completed sync shows that the server is reachable and that the stored plan is current.
  syncEngine.statusStore.subscribe((status, previousStatus) => {
    if (status.lastSyncedAt !== previousStatus.lastSyncedAt) void subscription.redeemOutstandingPurchase();
  });
  const recorder = createRecorder(services, logbook, i18n, user.id);
  const stopReviewReminder = startReviewReminder(logbook, services.notifications, i18n);
  return { user, logbook, api, recorder, syncEngine, subscription, stopReviewReminder };
}

/** Stops everything that runs for the user. The data stays. */
export async function closeWorkspace(services: Services, workspace: Workspace): Promise<void> {
  workspace.stopReviewReminder();
  await workspace.recorder.close();
  await workspace.syncEngine.stop();
  await services.notifications.cancelAll().catch(console.warn);
}

/** Deletes all local data of a user whose workspace is closed. May be repeated. */
export async function deleteWorkspaceData(services: Services, userId: string): Promise<void> {
  services.databases.deleteDatabase(getLogbookDatabaseName(userId), 'default');
  deleteRecordingDatabase(services.databases, userId);
  services.files.deleteExportFiles();
}
