import { handleLocationEvent } from '../../src/runtime/locationEvents';
import type { Clock } from '../../src/services/clock';
import type { DeviceInfo } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from './fakeBilling';
import { createFakeAppState } from './fakeAppState';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLocation } from './fakeLocation';
import { createFakePrint } from './fakePrint';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermissions } from './fakePermissions';
import { createFakeSecureStore } from './fakeSecureStore';
import type { SqlJsDatabases } from './sqlJsDatabases';

interface FakeServicesOptions<TimeSource extends Clock> {
  apiUrl: string;
  clock: TimeSource;
  databases: SqlJsDatabases;
  device?: Partial<DeviceInfo>;
  /** Required under Node 20, which has no global `WebSocket`. */
  WebSocketClass?: typeof WebSocket;
}

/** Builds services that need neither a phone nor React Native. Each fake exposes its own controls. */
export function createFakeServices<TimeSource extends Clock>(options: FakeServicesOptions<TimeSource>) {
  const { apiUrl, clock, databases } = options;
  const device: DeviceInfo = { name: 'Pixel 9', platform: 'android', appVersion: '0.1.0', languageCode: 'en' };
  const files = createFakeFiles();
  const services = {
    apiUrl,
    billing: createFakeBilling(clock),
    clock,
    createId: (): string => crypto.randomUUID(),
    databases,
    dateTimePicker: createFakeDateTimePicker(),
    device: { ...device, ...options.device },
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    files,
    haptics: createFakeHaptics(),
    print: createFakePrint(files),
    network: createFakeNetwork(options.WebSocketClass ?? WebSocket),
    geocoder: createFakeGeocoder(),
    location: createFakeLocation((event): Promise<void> => handleLocationEvent(services, event)),
    permissions: createFakePermissions(options.device?.platform ?? device.platform),
    routeMap: null,
    secureStore: createFakeSecureStore(),
  } satisfies Services;
  return services;
}

export type FakeServices<TimeSource extends Clock = Clock> = ReturnType<typeof createFakeServices<TimeSource>>;
