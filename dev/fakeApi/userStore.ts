import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { randomUUID } from 'node:crypto';
import { COLLECTIONS, type Collection, type Schemas, type WireRecords } from '../../src/api/wireFormat';
import type { PlainCollection } from '../../src/db/tables';
import { getLocalDate } from '../../src/domain/localTime';
import { createRateSchedule, getRatesOnDate } from '../../src/domain/rates';
import { getBerlinUtcOffsetMinutes } from '../fakes/fakeClock';
import { createFieldError } from './httpError';

export type WireTripCopy = Schemas['Trip'] | Schemas['TripTombstone'];

type StoredRecords = Omit<WireRecords, 'trips'> & { trips: WireTripCopy };

export interface Row<Entity> {
  record: Entity;
  revision: number;
  writerToken?: string;
}

/** Everything that the fake holds about one user. */
export interface UserStore {
  id: string;
  email: string;
  createdAt: string;
  premiumUntil: string | null;
  revision: number;
  isDeleted: boolean;
  rows: { [Name in Collection]: Map<string, Row<StoredRecords[Name]>> };
}

export function createUserStore(email: string): UserStore {
  const rows = Object.fromEntries(COLLECTIONS.map((collection) => [collection, new Map()])) as UserStore['rows'];
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), email, createdAt, premiumUntil: null, revision: 0, isDeleted: false, rows };
}

export function listRecords<Name extends Collection>(user: UserStore, collection: Name): StoredRecords[Name][] {
  return [...user.rows[collection].values()].map(({ record }) => record);
}

export function saveRecord<Name extends Collection>(
  user: UserStore,
  collection: Name,
  record: StoredRecords[Name],
  writerToken?: string,
): void {
  user.revision += 1;
  user.rows[collection].set(record.id, { record, revision: user.revision, writerToken });
}

export function capToNow(timestamp: string): string {
  return new Date(Math.min(Date.parse(timestamp), Date.now())).toISOString();
}

export function hasSameContent(first: object, second: object): boolean {
  return isEqual(omit(first, 'updatedAt', 'revision'), omit(second, 'updatedAt', 'revision'));
}

export function checkReferences(user: UserStore, record: object, fieldPrefix = ''): void {
  const collectionsByField = { vehicleId: 'vehicles', companyId: 'companies', partnerId: 'partners' } as const;
  for (const [field, collection] of Object.entries(collectionsByField)) {
    const id: string | null | undefined = record[field as keyof typeof record];
    if (id && !user.rows[collection].has(id)) {
      throw createFieldError(fieldPrefix + field, 'refers to no record of the user', 'unknown_reference');
    }
  }
}

export function putPlainRecord<Name extends PlainCollection>(
  user: UserStore,
  collection: Name,
  body: StoredRecords[Name],
): StoredRecords[Name] {
  checkReferences(user, body);
  const record = { ...body, updatedAt: capToNow(body.updatedAt) };
  const storedRecord = user.rows[collection].get(record.id)?.record;
  if (storedRecord && (record.updatedAt < storedRecord.updatedAt || hasSameContent(record, storedRecord))) {
    return storedRecord;
  }
  saveRecord(user, collection, record);
  return record;
}

export function appendEntries(user: UserStore, entries: Schemas['ChangeLogEntry'][]): Schemas['ChangeLogBatchResult'] {
  const rejectedIds: string[] = [];
  for (const entry of entries) {
    if (user.rows.changeLogEntries.has(entry.id)) continue;
    if (user.rows.trips.has(entry.tripId)) saveRecord(user, 'changeLogEntries', entry);
    else rejectedIds.push(entry.id);
  }
  return { rejectedIds };
}

export function getPage<Name extends Collection>(user: UserStore, collection: Name, since: number, limit: number) {
  const changedRows = [...user.rows[collection].values()].filter(({ revision }) => revision > since);
  const pageRows = sortBy(changedRows, 'revision').slice(0, limit);
  return {
    records: pageRows.map(({ record }) => record),
    nextSince: pageRows.at(-1)?.revision ?? since,
    remainingCount: changedRows.length - pageRows.length,
  };
}

export function getAccount(user: UserStore): Schemas['Account'] {
  const { id, email, createdAt, premiumUntil, revision } = user;
  const ratePeriods = listRecords(user, 'ratePeriods').map((period) => ({ ...period, updatedAt: 0 }));
  const today = getLocalDate(Date.now(), getBerlinUtcOffsetMinutes(Date.now()));
  const { rateBusinessCentPerKm, rateCommuteCentPerKm } = getRatesOnDate(createRateSchedule(ratePeriods), today);
  return {
    id,
    email,
    createdAt,
    premiumUntil,
    revision,
    rateBusinessCentPerKm,
    rateCommuteCentPerKm,
    freeTripsUsed: listRecords(user, 'trips').filter(({ origin }) => origin !== 'derived').length,
    collectionRevisions: mapValues(user.rows, (rows) =>
      [...rows.values()].reduce((maxRevision, row) => Math.max(maxRevision, row.revision), 0),
    ),
  };
}
