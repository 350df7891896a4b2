import omit from 'lodash/omit';
import { defineTable, selectRecords } from '../../db/table';
import { tripsTable } from '../../db/tables';
import type { Trip } from '../../domain/trip';
import type { SqlValue } from '../../services/database';
import type { Logbook } from '../logbook';

/** A trip without its two long fields. */
export type TripSummary = Omit<Trip, 'simplifiedRoute' | 'notes'>;

const summariesTable = defineTable<TripSummary>('trips', omit(tripsTable.fields, ['simplifiedRoute', 'notes']));

/** `clauses` is the SQL after `FROM trips`. */
export function selectTripSummaries(logbook: Logbook, clauses: string, parameters: SqlValue[] = []): TripSummary[] {
  return selectRecords(logbook.database, summariesTable, clauses, parameters);
}

export function findTripSummary(logbook: Logbook, tripId: string): TripSummary | undefined {
  return selectTripSummaries(logbook, 'WHERE id = ?', [tripId])[0];
}

/** True if the trip's form holds typed text that is not committed to the trip. */
export function hasUncommittedFields(logbook: Logbook, tripId: string): boolean {
  return logbook.database.queryRows('SELECT 1 FROM drafts WHERE trip_id = ?', [tripId]).length > 0;
}
