import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';
import { createNativeServices } from './src/adapters/createNativeServices';
import { defineLocationTasks } from './src/adapters/locationTasks';
import { handleLocationEvent } from './src/runtime/locationEvents';

const apiUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' })
  .parse(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices(apiUrl);

/** Android evaluates this file again for location events without a screen, so the screens load on first render. */
function Root() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would render an empty frame first.
  const { App }: typeof import('./src/App') = require('./src/App');
  return createElement(App, { services });
}

defineLocationTasks((event) => handleLocationEvent(services, event));
registerRootComponent(Root);
