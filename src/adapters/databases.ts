import { Directory, Paths } from 'expo-file-system';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Database, DatabaseLocation, DatabaseService } from '../services/database';

const connectionsByName = new Map<string, SQLite.SQLiteDatabase>();

/** iOS backs up the default directory but not the cache. The Android manifest disables backups altogether. */
function getDirectory(location: DatabaseLocation): string | undefined {
  return location === 'noBackup' && Platform.OS === 'ios' ? new Directory(Paths.cache, 'SQLite').uri : undefined;
}

function getConnection(name: string, location: DatabaseLocation): SQLite.SQLiteDatabase {
  let connection = connectionsByName.get(name);
  if (!connection) {
    connection = SQLite.openDatabaseSync(`${name}.db`, {}, getDirectory(location));
    connection.execSync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = ON');
    connectionsByName.set(name, connection);
  }
  return connection;
}

export const databases: DatabaseService = {
  openDatabase(name, location): Database {
    const connection = getConnection(name, location);
    return {
      executeScript: (sql) => connection.execSync(sql),
      runStatement(sql, parameters = []) {
        connection.runSync(sql, parameters);
      },
      queryRows: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    };
  },
  deleteDatabase(name, location) {
    // Opening first creates a missing file, for which deleteDatabaseSync would throw. Closing removes the WAL file.
    getConnection(name, location).closeSync();
    connectionsByName.delete(name);
    SQLite.deleteDatabaseSync(`${name}.db`, getDirectory(location));
  },
};
