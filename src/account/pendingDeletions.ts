import union from 'lodash/union';
import without from 'lodash/without';
import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { DeviceStorage } from './deviceStorage';

const PENDING_DELETIONS: StoredValue<string[]> = {
  key: 'pendingDeletions',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Lists the IDs of deleted accounts whose local data may still exist, because the app ended while deleting it. */
export function listPendingDeletions({ database }: DeviceStorage): string[] {
  return readValue(database, PENDING_DELETIONS);
}

export function addPendingDeletion(deviceStorage: DeviceStorage, userId: string): void {
  writeValue(deviceStorage.database, PENDING_DELETIONS, union(listPendingDeletions(deviceStorage), [userId]));
}

export function removePendingDeletion(deviceStorage: DeviceStorage, userId: string): void {
  writeValue(deviceStorage.database, PENDING_DELETIONS, without(listPendingDeletions(deviceStorage), userId));
}
