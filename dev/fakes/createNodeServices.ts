import once from 'lodash/once';
import initSqlJs from 'sql.js';
import NodeWebSocket from 'ws';
import type { DeviceInfo } from '../../src/services/device';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createSqlJsDatabases } from './sqlJsDatabases';

/** Monday, 11 January 2027, 12:00 in Berlin. */
export const DEFAULT_START_TIME = Date.parse('2027-01-11T11:00:00Z');

const loadSqlJs = once(() => initSqlJs());

interface NodeServicesOptions {
  apiUrl?: string;
  startTime?: number;
  device?: Partial<DeviceInfo>;
}

export type NodeServices = FakeServices<FakeClock>;

/** Builds fake services with empty databases and a fake clock, for tests, scripts and benchmarks. */
export async function createNodeServices(options: NodeServicesOptions = {}): Promise<NodeServices> {
  return createFakeServices({
    // No server can listen on port 0, so requests fail at once unless the caller names a server.
    apiUrl: options.apiUrl ?? 'http://127.0.0.1:0',
    clock: createFakeClock(options.startTime ?? DEFAULT_START_TIME),
    databases: createSqlJsDatabases(await loadSqlJs()),
    device: options.device,
    WebSocketClass: NodeWebSocket as unknown as typeof WebSocket,
  });
}
