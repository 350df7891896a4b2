import type { DeviceInfo } from '../../src/services/device';
import type { Runtime } from '../../src/runtime/runtime';
import type { DRIVES } from '../drives/drives';
import type { FakeServices } from '../fakes/createFakeServices';

/** Set by an end-to-end test before the page loads. The dev panel is then hidden. */
export interface PreviewTestOptions {
  apiUrl: string;
  /** Added to the system time. */
  clockOffsetMs: number;
  device?: Partial<DeviceInfo>;
}

/** What end-to-end tests and the browser console can control. */
export interface PreviewControls {
  services: FakeServices;
  runtime: Runtime;
  replayDrive(name: keyof typeof DRIVES): Promise<void>;
  /** Also skips the Permissions step. */
  signIn(email: string): Promise<void>;
}

declare global {
  interface Window {
    wegbuchTestOptions?: PreviewTestOptions;
    wegbuch: PreviewControls;
  }
}
