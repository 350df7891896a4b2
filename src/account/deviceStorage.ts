import { z } from 'zod';
import { CREATE_KEY_VALUES_TABLE, readValue, writeValue, type StoredValue } from '../db/keyValue';
import { migrateDatabase } from '../db/migrate';
import type { Database } from '../services/database';
import type { Services } from '../services/services';

const DEVICE_ID: StoredValue<string | null> = { key: 'deviceId', schema: z.string(), defaultValue: null };

/** Values that belong to this installation, not to a user. They are readable while the keychain is locked. */
export interface DeviceStorage {
  database: Database;
  deviceId: string;
}

export function openDeviceStorage({ databases, createId }: Services): DeviceStorage {
  const database = databases.openDatabase('device', 'default');
  migrateDatabase(database, [CREATE_KEY_VALUES_TABLE]);
  const storedDeviceId = readValue(database, DEVICE_ID);
  const deviceId = storedDeviceId ?? createId();
  if (storedDeviceId === null) writeValue(database, DEVICE_ID, deviceId);
  return { database, deviceId };
}
