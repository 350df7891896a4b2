import chunk from 'lodash/chunk';
import snakeCase from 'lodash/snakeCase';
import type { Database, SqlValue } from '../services/database';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

type FieldType = 'text' | 'number' | 'timestamp' | 'boolean' | 'json';

/** Maps a record type to a table whose columns are the snake-case field names. */
export interface Table<Entity> {
  name: string;
  fields: Record<keyof Entity, FieldType>;
  selectSql: string;
  buildUpsertSql(rowCount: number): string;
  encodeRow(entity: Entity): SqlValue[];
  decodeRow(row: Record<string, SqlValue>): Entity;
}

function encodeValue(type: FieldType, value: unknown): SqlValue {
  if (type === 'boolean') return value ? 1 : 0;
  if (type === 'json') return JSON.stringify(value);
  return value as SqlValue;
}

function decodeValue(type: FieldType, value: SqlValue | undefined): unknown {
  if (type === 'boolean') return value === 1;
  if (type === 'json') return JSON.parse(String(value));
  return value;
}

/** `computedColumns` are written with each record for use in queries, and are not read back into it. */
export function defineTable<Entity extends { id: string }>(
  name: string,
  fields: Record<keyof Entity, FieldType>,
  computedColumns: Record<string, (entity: Entity) => SqlValue> = {},
): Table<Entity> {
  const fieldEntries = Object.entries(fields) as [keyof Entity & string, FieldType][];
  const columns = [...Object.keys(fields).map(snakeCase), ...Object.keys(computedColumns)];
  const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`);
  const insertClause = `INSERT INTO ${name} (${columns.join(', ')})`;
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  return {
    name,
    fields,
    selectSql: `SELECT ${fieldEntries.map(([field]) => `${snakeCase(field)} AS ${field}`).join(', ')} FROM ${name}`,
    buildUpsertSql: (rowCount) =>
      `${insertClause} VALUES ${Array(rowCount).fill(rowPlaceholder).join(',')} ${conflictClause}`,
    encodeRow: (entity) => [
      ...fieldEntries.map(([field, type]) => encodeValue(type, entity[field])),
      ...Object.values(computedColumns).map((computeValue) => computeValue(entity)),
    ],
    decodeRow: (row) =>
      Object.fromEntries(fieldEntries.map(([field, type]) => [field, decodeValue(type, row[field])])) as Entity,
  };
}

/** `clauses` is the SQL after `FROM table`, such as `WHERE vehicle_id = ? ORDER BY read_at`. */
export function selectRecords<Entity>(
  database: Database,
  table: Table<Entity>,
  clauses = '',
  parameters: SqlValue[] = [],
): Entity[] {
  return database.queryRows<Record<string, SqlValue>>(`${table.selectSql} ${clauses}`, parameters).map(table.decodeRow);
}

/**
 * Runs `sql`, which selects one JSON array as the column `json`, and parses it. One value crosses from SQLite to
 * JavaScript several times faster than thousands of rows.
 */
export function selectJsonArray<Item>(database: Database, sql: string, parameters: SqlValue[]): Item[] {
  const [row] = database.queryRows<{ json: string }>(sql, parameters);
  return JSON.parse(row?.json ?? '[]');
}

export function findRecord<Entity>(database: Database, table: Table<Entity>, id: string): Entity | undefined {
  return selectRecords(database, table, 'WHERE id = ?', [id])[0];
}

export function upsertRecord<Entity>(database: Database, table: Table<Entity>, entity: Entity): void {
  database.runStatement(table.buildUpsertSql(1), table.encodeRow(entity));
}

/** Faster than `upsertRecord` in a loop, which spends most of its time preparing statements. */
export function upsertRecords<Entity>(database: Database, table: Table<Entity>, entities: Entity[]): void {
  for (const batch of chunk(entities, MAX_ROWS_PER_STATEMENT)) {
    database.runStatement(table.buildUpsertSql(batch.length), batch.flatMap(table.encodeRow));
  }
}

export function deleteRecord<Entity>(database: Database, table: Table<Entity>, id: string): void {
  database.runStatement(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
