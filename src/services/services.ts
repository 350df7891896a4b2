import type { BillingService } from './billing';
import type { AppStateService } from './appState';
import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { DateTimePickerService } from './dateTimePicker';
import type { DeviceInfo } from './device';
import type { HapticsService } from './haptics';
import type { NotificationService } from './notifications';
import type { FileService } from './files';
import type { GeocoderService } from './geocoder';
import type { LocationService } from './location';
import type { RouteMap } from './map';
import type { NetworkService } from './network';
import type { PermissionService } from './permissions';
import type { PrintService } from './print';
import type { SecureStoreService } from './secureStore';

/** Everything that the app needs from the platform. An entry point builds it and passes it in. */
export interface Services {
  apiUrl: string;
  billing: BillingService;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
  databases: DatabaseService;
  dateTimePicker: DateTimePickerService;
  device: DeviceInfo;
  haptics: HapticsService;
  appState: AppStateService;
  notifications: NotificationService;
  files: FileService;
  print: PrintService;
  network: NetworkService;
  geocoder: GeocoderService;
  location: LocationService;
  permissions: PermissionService;
  /** Null if this build cannot show the platform's map. */
  routeMap: RouteMap | null;
  secureStore: SecureStoreService;
}
