import { CREATE_KEY_VALUES_TABLE } from './keyValue';

// Synced tables have no foreign keys, because a pull may deliver a trip before a record that it refers to.
const INITIAL_SCHEMA = `
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  plate TEXT NOT NULL,
  odometer_km INTEGER NOT NULL,
  business_asset_since TEXT,
  archived INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE companies (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  chart TEXT NOT NULL,
  expense_account TEXT NOT NULL,
  contra_account TEXT NOT NULL,
  consultant_no TEXT NOT NULL,
  client_no TEXT NOT NULL,
  fiscal_year_start TEXT NOT NULL,
  postal_address TEXT NOT NULL,
  commute_distance_km REAL,
  archived INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE partners (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  search_key TEXT NOT NULL,
  default_purpose TEXT,
  archived INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE rate_periods (
  id TEXT PRIMARY KEY,
  rate_business_cent_per_km INTEGER NOT NULL,
  rate_commute_cent_per_km INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE saved_locations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  address TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  radius_meters INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE odometer_readings (
  id TEXT PRIMARY KEY,
  vehicle_id TEXT NOT NULL,
  odometer_km INTEGER NOT NULL,
  read_at INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

-- simplified_route is the last column, so that reading the others never loads its overflow pages.
CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  vehicle_id TEXT NOT NULL,
  company_id TEXT NOT NULL,
  status TEXT NOT NULL,
  category TEXT NOT NULL,
  origin TEXT NOT NULL,
  local_date TEXT NOT NULL,
  legal_km_tenths INTEGER NOT NULL,
  search_key TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  start_utc_offset_minutes INTEGER NOT NULL,
  end_utc_offset_minutes INTEGER NOT NULL,
  start_address TEXT NOT NULL,
  end_address TEXT NOT NULL,
  start_lat REAL,
  start_lon REAL,
  end_lat REAL,
  end_lon REAL,
  gps_km REAL NOT NULL,
  odo_start INTEGER,
  odo_end INTEGER,
  purpose TEXT NOT NULL,
  partner_id TEXT,
  finalised_partner_name TEXT NOT NULL,
  finalised_vehicle_plate TEXT NOT NULL,
  source_trip_ids TEXT NOT NULL,
  revision INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  notes TEXT NOT NULL,
  simplified_route TEXT NOT NULL
) STRICT;
CREATE INDEX trips_by_date ON trips (local_date, start_at);
CREATE INDEX trips_by_vehicle ON trips (vehicle_id, start_at, end_at, gps_km, odo_start, odo_end, id);
CREATE INDEX trips_by_status ON trips (status, origin);
-- Holds every column that the list filters by, so that a search without a match reads no table row.
CREATE INDEX trips_for_filters ON trips (
  local_date, status, category, vehicle_id, company_id, partner_id, start_lat, start_lon, end_lat, end_lon, search_key
);
CREATE INDEX trips_without_address ON trips (status) WHERE start_address = '' OR end_address = '';
CREATE INDEX trips_by_duration ON trips (end_at - start_at);
CREATE INDEX reviewed_trips_by_time ON trips (start_at, start_lat, start_lon, end_lat, end_lon, status)
  WHERE status IN ('reviewed', 'finalised');

CREATE TABLE trip_tombstones (
  id TEXT PRIMARY KEY,
  origin TEXT NOT NULL,
  revision INTEGER NOT NULL
) STRICT;

CREATE TABLE change_log_entries (
  id TEXT PRIMARY KEY,
  trip_id TEXT NOT NULL,
  field TEXT NOT NULL,
  old_value TEXT NOT NULL,
  new_value TEXT NOT NULL,
  applied INTEGER NOT NULL,
  at INTEGER NOT NULL,
  device_id TEXT NOT NULL,
  device_name TEXT NOT NULL
) STRICT;
CREATE INDEX change_log_entries_by_trip ON change_log_entries (trip_id, at);

-- Form fields that are not committed to the trip yet, as JSON. A row exists only while there are such fields.
CREATE TABLE drafts (
  trip_id TEXT PRIMARY KEY,
  fields TEXT NOT NULL,
  saved_at INTEGER NOT NULL
) STRICT;

-- The trips that were in a DATEV file shared from this device.
CREATE TABLE datev_exported_trips (trip_id TEXT PRIMARY KEY) STRICT;

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  collection TEXT NOT NULL,
  record_id TEXT NOT NULL,
  trip_id TEXT,
  change_count INTEGER NOT NULL DEFAULT 1,
  payload TEXT,
  UNIQUE (collection, record_id)
) STRICT;
CREATE INDEX outbox_by_collection ON outbox (collection, sequence);
CREATE INDEX outbox_by_trip ON outbox (trip_id);

${CREATE_KEY_VALUES_TABLE}`;

export const LOGBOOK_MIGRATIONS = [INITIAL_SCHEMA];
