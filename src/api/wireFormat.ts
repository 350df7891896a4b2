import { changeLogTable, plainTables, tripsTable, type PlainCollection, type PlainRecords } from '../db/tables';
import type { ChangeLogEntry } from '../domain/changeLog';
import type { Trip, TripTombstone } from '../domain/trip';
import type { components } from './schema.gen';

export type Schemas = components['schemas'];

/** The record types that sync, keyed by collection name. */
export interface SyncedRecords extends PlainRecords {
  trips: Trip;
  changeLogEntries: ChangeLogEntry;
}

export type Collection = keyof SyncedRecords;

/** The same records as the API represents them. */
export interface WireRecords {
  vehicles: Schemas['Vehicle'];
  companies: Schemas['Company'];
  partners: Schemas['BusinessPartner'];
  ratePeriods: Schemas['RatePeriod'];
  savedLocations: Schemas['SavedLocation'];
  odometerReadings: Schemas['OdometerReading'];
  trips: Schemas['Trip'];
  changeLogEntries: Schemas['ChangeLogEntry'];
}

export interface TripSet {
  trips: Trip[];
  tombstones: TripTombstone[];
}

/** A collection refers only to those before it. */
export const PLAIN_COLLECTIONS = Object.keys(plainTables) as PlainCollection[];
export const COLLECTIONS: Collection[] = [...PLAIN_COLLECTIONS, 'trips', 'changeLogEntries'];

const TABLES = { ...plainTables, trips: tripsTable, changeLogEntries: changeLogTable };

/** Copies only the table's fields, so that no other property of `record` can reach the server. */
function convertFields(collection: Collection, record: object, convertTimestamp: (value: never) => unknown): unknown {
  const fields: Record<string, string> = TABLES[collection].fields;
  const convertedRecord: Record<string, unknown> = {};
  for (const field in fields) {
    const value = record[field as keyof typeof record];
    convertedRecord[field] = fields[field] === 'timestamp' ? convertTimestamp(value) : value;
  }
  return convertedRecord;
}

export function encodeRecord<Name extends Collection>(
  collection: Name,
  record: SyncedRecords[Name],
): WireRecords[Name] {
  return convertFields(collection, record, (time: number) => new Date(time).toISOString()) as WireRecords[Name];
}

export function decodeRecord<Name extends Collection>(
  collection: Name,
  record: WireRecords[Name],
): SyncedRecords[Name] {
  return convertFields(collection, record, Date.parse) as SyncedRecords[Name];
}

export function decodeTombstone({ id, origin, revision = 0 }: Schemas['TripTombstone']): TripTombstone {
  return { id, origin, revision };
}

export function decodeTripSet({ trips, tombstones }: Schemas['TripSet']): TripSet {
  return { trips: trips.map((trip) => decodeRecord('trips', trip)), tombstones: tombstones.map(decodeTombstone) };
}
