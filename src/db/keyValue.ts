import type { ZodType } from 'zod';
import type { Database } from '../services/database';

export const CREATE_KEY_VALUES_TABLE = 'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT';

/** Describes one JSON value in the `key_values` table. */
export interface StoredValue<Value> {
  key: string;
  schema: ZodType<Value>;
  defaultValue: Value;
}

export function readValue<Value>(database: Database, { key, schema, defaultValue }: StoredValue<Value>): Value {
  const [row] = database.queryRows<{ value: string }>('SELECT value FROM key_values WHERE key = ?', [key]);
  return row ? schema.parse(JSON.parse(row.value)) : defaultValue;
}

export function writeValue<Value>(database: Database, { key }: StoredValue<Value>, value: Value): void {
  database.runStatement('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
}
