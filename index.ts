import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';
import { createNativeServices } from './src/adapters/createNativeServices';
import { defineLocationTasks } from './src/adapters/locationTasks';
import { App } from './src/App';
import { handleLocationEvent } from './src/runtime/locationEvents';

const apiUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https URL' })
  .parse(process.env.EXPO_PUBLIC_API_URL);
const services = createNativeServices(apiUrl);

defineLocationTasks((event) => handleLocationEvent(services, event));
registerRootComponent(() => createElement(App, { services }));
