import type { i18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import { openDeviceStorage, type DeviceStorage } from '../account/deviceStorage';
import { createSessionStore, type SessionState } from '../account/sessionStore';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../services/services';
import { openWorkspace, type Workspace } from './workspace';

/** The app without React. The screens and the background tasks share one instance. */
export interface Runtime {
  services: Services;
  deviceStorage: DeviceStorage;
  i18n: i18n;
  sessionStore: StoreApi<SessionState>;
  /** Returns the signed-in user's workspace, which it opens on first use, or null if nobody is signed in. */
  getWorkspace(): Workspace | null;
}

const runtimesByServices = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const deviceStorage = openDeviceStorage(services);
  const sessionStore = createSessionStore(deviceStorage);
  let workspace: Workspace | null = null;

  function getWorkspace(): Workspace | null {
    const { user } = sessionStore.getState();
    if (workspace?.user.id !== user?.id) workspace = user && openWorkspace(services, deviceStorage.deviceId, user);
    return workspace;
  }

  return { services, deviceStorage, i18n: createI18n(services.device.languageCode), sessionStore, getWorkspace };
}

/** Returns the runtime of `services`, which it creates on first use. Throws if the device database fails to open. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
