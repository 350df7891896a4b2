import { z } from 'zod';
import type { Collection } from '../../api/wireFormat';
import { readValue, writeValue, type StoredValue } from '../../db/keyValue';
import type { Logbook } from '../logbook';

const IS_RESTORED: StoredValue<boolean> = { key: 'isRestored', schema: z.boolean(), defaultValue: false };
const cursorSchema = z.number();

function describeCursor(collection: Collection): StoredValue<number> {
  return { key: `cursor.${collection}`, schema: cursorSchema, defaultValue: 0 };
}

/** Returns the server revision up to which `collection` has been pulled. */
export function getCursor(logbook: Logbook, collection: Collection): number {
  return readValue(logbook.database, describeCursor(collection));
}

/** Runs inside the `commitChange` that stores the page. */
export function setCursor(logbook: Logbook, collection: Collection, revision: number): void {
  writeValue(logbook.database, describeCursor(collection), revision);
}

/** True once the first pull has completed on this device. */
export function isRestored(logbook: Logbook): boolean {
  return readValue(logbook.database, IS_RESTORED);
}

export function markRestored(logbook: Logbook): void {
  writeValue(logbook.database, IS_RESTORED, true);
}
