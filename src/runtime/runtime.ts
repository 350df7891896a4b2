import type { i18n } from 'i18next';
import memoize from 'lodash/memoize';
import type { StoreApi } from 'zustand/vanilla';
import { createAccountService, type AccountService } from '../account/accountService';
import { openDeviceStorage, type DeviceStorage } from '../account/deviceStorage';
import { getPreferredLanguageCode } from '../account/languagePreference';
import { createSessionStore, type SessionState } from '../account/sessionStore';
import { createTokenStore } from '../account/tokenStore';
import type { Account } from '../api/apiClient';
import { createI18n } from '../i18n/createI18n';
import { storeAccount } from '../logbook/sync/pulledRecords';
import type { Services } from '../services/services';
import { createMountCounter, type MountCounter } from './mountCounter';
import { closeWorkspace, deleteWorkspaceData, openWorkspace, type Workspace } from './workspace';

/** The app without React. The screens and the background tasks share one instance. */
export interface Runtime {
  services: Services;
  deviceStorage: DeviceStorage;
  i18n: i18n;
  sessionStore: StoreApi<SessionState>;
  account: AccountService;
  /** Returns the signed-in user's workspace, which it opens on first use, or null if nobody is signed in. */
  getWorkspace(): Workspace | null;
  getMountCounter(userId: string): MountCounter;
}

const runtimesByServices = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const deviceStorage = openDeviceStorage(services);
  const sessionStore = createSessionStore(deviceStorage);
  const i18n = createI18n(getPreferredLanguageCode(deviceStorage, services.device));
  const getMountCounter = memoize((_userId: string) => createMountCounter());
  let workspace: Workspace | null = null;

  sessionStore.subscribe(({ user }) => {
    if (workspace?.user.id !== user?.id) workspace = null;
  });

  function getWorkspace(): Workspace | null {
    const { user } = sessionStore.getState();
    if (!user) return null;
    const { deviceId } = deviceStorage;
    workspace ??= openWorkspace({ services, deviceId, i18n, sessionApi: account.getSessionApi(user.id) }, user);
    return workspace;
  }

  function onSignedIn(serverAccount: Account): void {
    const newWorkspace = getWorkspace();
    if (!newWorkspace) return;
    storeAccount(newWorkspace.logbook, serverAccount);
    if (serverAccount.revision === 0) newWorkspace.syncEngine.skipRestore();
  }

  async function stopUserActivity(): Promise<void> {
    const currentWorkspace = getWorkspace();
    if (currentWorkspace) await closeWorkspace(services, currentWorkspace);
  }

  async function deleteUserData(userId: string): Promise<void> {
    await getMountCounter(userId).waitUntilUnmounted();
    await deleteWorkspaceData(services, userId);
  }

  const account = createAccountService({
    services,
    deviceStorage,
    sessionStore,
    tokenStore: createTokenStore(services.secureStore),
    onSignedIn,
    stopUserActivity,
    deleteUserData,
  });

  return { services, deviceStorage, i18n, sessionStore, account, getWorkspace, getMountCounter };
}

/** Returns the runtime of `services`, which it creates on first use. Throws if the device database fails to open. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
