import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/services';
import { billing } from './billing';
import { appState } from './appState';
import { databases } from './databases';
import { dateTimePicker } from './dateTimePicker';
import { getDeviceInfo } from './device';
import { haptics } from './haptics';
import { createNotificationService } from './notifications';
import { files } from './files';
import { geocoder } from './geocoder';
import { location } from './location';
import { findRouteMap } from './map';
import { print } from './print';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { secureStore } from './secureStore';
import { systemClock } from './systemClock';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing,
    clock: systemClock,
    createId: randomUUID,
    databases,
    dateTimePicker,
    device: getDeviceInfo(),
    haptics,
    appState,
    notifications: createNotificationService(),
    files,
    print,
    network: createNetwork(),
    geocoder,
    location,
    permissions,
    routeMap: findRouteMap(),
    secureStore,
  };
}
