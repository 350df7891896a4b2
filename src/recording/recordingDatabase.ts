import { CREATE_KEY_VALUES_TABLE } from '../db/keyValue';
import { migrateDatabase } from '../db/migrate';
import { normaliseFix, type LocationFix, type Waypoint } from '../domain/detection/locationFix';
import type { Database, DatabaseService } from '../services/database';

// Raw positions are stored only here, in a database that neither syncs nor enters a backup.

const INITIAL_SCHEMA = `
CREATE TABLE waypoints (
  trip_id TEXT NOT NULL,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  speed REAL,
  accuracy REAL,
  PRIMARY KEY (trip_id, t)
) STRICT, WITHOUT ROWID;

-- Fixes that the detector has not seen yet.
CREATE TABLE pending_fixes (
  t INTEGER PRIMARY KEY,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  speed REAL,
  accuracy REAL
) STRICT;

${CREATE_KEY_VALUES_TABLE}`;

function getDatabaseName(userId: string): string {
  return `recording-${userId}`;
}

export function openRecordingDatabase(databases: DatabaseService, userId: string): Database {
  const database = databases.openDatabase(getDatabaseName(userId), 'noBackup');
  migrateDatabase(database, [INITIAL_SCHEMA]);
  return database;
}

export function deleteRecordingDatabase(databases: DatabaseService, userId: string): void {
  databases.deleteDatabase(getDatabaseName(userId), 'noBackup');
}

export function insertPendingFixes(database: Database, fixes: LocationFix[]): void {
  for (const { t, lat, lon, speed, accuracy } of fixes.flatMap((fix) => normaliseFix(fix) ?? [])) {
    database.runStatement('INSERT OR IGNORE INTO pending_fixes VALUES (?, ?, ?, ?, ?)', [t, lat, lon, speed, accuracy]);
  }
}

export function listPendingFixes(database: Database): LocationFix[] {
  return database.queryRows('SELECT t, lat, lon, speed, accuracy FROM pending_fixes ORDER BY t');
}

/** Returns the pending fixes and deletes them. */
export function takePendingFixes(database: Database): LocationFix[] {
  return database.queryRows('DELETE FROM pending_fixes RETURNING t, lat, lon, speed, accuracy');
}

export function insertWaypoint(database: Database, tripId: string, { t, lat, lon, speed, accuracy }: Waypoint): void {
  database.runStatement('INSERT OR REPLACE INTO waypoints VALUES (?, ?, ?, ?, ?, ?)', [
    tripId,
    t,
    lat,
    lon,
    speed,
    accuracy,
  ]);
}

/** Lists the waypoints of the trips in time order, from `fromTime` on. */
export function listWaypoints(database: Database, tripIds: string[], fromTime = 0): Waypoint[] {
  return database.queryRows(
    `SELECT t, lat, lon, speed, accuracy FROM waypoints
     WHERE trip_id IN (SELECT value FROM json_each(?)) AND t >= ? ORDER BY t`,
    [JSON.stringify(tripIds), fromTime],
  );
}

export function copyWaypoints(database: Database, sourceTripId: string, targetTripId: string, fromTime: number): void {
  database.runStatement(
    'INSERT OR REPLACE INTO waypoints SELECT ?, t, lat, lon, speed, accuracy FROM waypoints WHERE trip_id = ? AND t >= ?',
    [targetTripId, sourceTripId, fromTime],
  );
}

export function deleteOtherWaypoints(database: Database, keptTripIds: string[]): void {
  database.runStatement('DELETE FROM waypoints WHERE trip_id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keptTripIds),
  ]);
}
