import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { Database, DatabaseService, SqlValue } from '../../src/services/database';

export interface SqlJsDatabases extends DatabaseService {
  /** Returns the file content of every database, keyed by name. */
  exportFiles(): Map<string, Uint8Array>;
}

function wrapConnection(connection: SqlJsDatabase): Database {
  return {
    executeScript(sql) {
      connection.exec(sql);
    },
    runStatement(sql, parameters = []) {
      connection.run(sql, parameters);
    },
    queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => (row[columnNames[index] as string] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** Real SQLite in memory, for the browser preview, tests and scripts. `files` is the initial content by name. */
export function createSqlJsDatabases(sqlJs: SqlJsStatic, files = new Map<string, Uint8Array>()): SqlJsDatabases {
  const connectionsByName = new Map([...files].map(([name, bytes]) => [name, new sqlJs.Database(bytes)]));
  return {
    openDatabase(name) {
      const connection = connectionsByName.get(name) ?? new sqlJs.Database();
      connectionsByName.set(name, connection);
      connection.exec('PRAGMA foreign_keys = ON');
      return wrapConnection(connection);
    },
    deleteDatabase(name) {
      connectionsByName.get(name)?.close();
      connectionsByName.delete(name);
    },
    exportFiles() {
      const exportedFiles = new Map<string, Uint8Array>();
      for (const [name, connection] of connectionsByName) {
        exportedFiles.set(name, connection.export());
        // export() reopens the connection, which resets its pragmas.
        connection.exec('PRAGMA foreign_keys = ON');
      }
      return exportedFiles;
    },
  };
}
