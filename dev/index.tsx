import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { defineLocationTasks } from '../src/adapters/locationTasks';
import { App } from '../src/App';
import { handleLocationEvent } from '../src/runtime/locationEvents';
import type { Services } from '../src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';

// Dynamic imports keep native modules out of the browser, and sql.js off the phone.
const servicesPromise: Promise<Services> =
  Platform.OS === 'web'
    ? import('./preview/createPreviewServices').then((module) => module.createPreviewServices(apiUrl))
    : import('../src/adapters/createNativeServices').then((module) => module.createNativeServices(apiUrl));

defineLocationTasks(async (event) => handleLocationEvent(await servicesPromise, event));

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
