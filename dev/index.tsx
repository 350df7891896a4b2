import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { defineLocationTasks } from '../src/adapters/locationTasks';
import { App } from '../src/App';
import { handleLocationEvent } from '../src/runtime/locationEvents';
import type { DevServices } from './devServices';
import { createFakeBilling } from './fakes/fakeBilling';
import { DevFrame } from './panel/DevFrame';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

// Dynamic imports keep native modules out of the browser, and sql.js off the phone.
async function createDevServices(): Promise<DevServices> {
  if (Platform.OS === 'web') return (await import('./preview/createPreviewServices')).createPreviewServices(apiUrl);
  const nativeServices = (await import('../src/adapters/createNativeServices')).createNativeServices(apiUrl);
  return { ...nativeServices, billing: createFakeBilling(nativeServices.clock) };
}

const servicesPromise = createDevServices();

defineLocationTasks(async (event) => handleLocationEvent(await servicesPromise, event));

function DevApp() {
  const services = use(servicesPromise);
  const app = <App services={services} />;
  return window.wegbuchTestOptions ? app : <DevFrame services={services}>{app}</DevFrame>;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
