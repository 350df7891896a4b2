import { deleteRecord, findRecord, upsertRecord } from '../../db/table';
import { tripsTable, tripTombstonesTable } from '../../db/tables';
import { findTripViolations, type Trip } from '../../domain/trip';
import { LogbookError } from '../errors';
import { getNextUpdatedAt, type Logbook } from '../logbook';
import { enqueueChange } from '../outbox';

// The building blocks of trip commands. The writing functions run inside the caller's `commitChange`.

/** A split or merge as it was made. The sources are kept whole, so that a rejection can restore them. */
export interface TripReplacement {
  sources: Trip[];
  derivedTrips: Trip[];
}

export function findTrip(logbook: Logbook, tripId: string): Trip | undefined {
  return findRecord(logbook.database, tripsTable, tripId);
}

export function getTrip(logbook: Logbook, tripId: string): Trip {
  const trip = findTrip(logbook, tripId);
  if (!trip) throw new LogbookError('tripNotFound', `Trip ${tripId} does not exist`);
  return trip;
}

export function getTripInStatus(logbook: Logbook, tripId: string, expectedStatuses: Trip['status'][]): Trip {
  const trip = getTrip(logbook, tripId);
  if (!expectedStatuses.includes(trip.status)) {
    const message = `Trip ${tripId} has status ${trip.status}; expected ${expectedStatuses.join(' or ')}`;
    throw new LogbookError(trip.status === 'finalised' ? 'tripFinalised' : 'wrongStatus', message);
  }
  return trip;
}

/** Validates and stores `trip`. It is queued for sync unless it is still being recorded. */
export function writeTrip(logbook: Logbook, trip: Trip, updatedAt = getNextUpdatedAt(logbook, trip.updatedAt)): Trip {
  const violations = findTripViolations(trip);
  if (violations.length > 0) {
    const summary = violations.map(({ field, code }) => `${field}: ${code}`).join(', ');
    throw new LogbookError('invalidTrip', `Trip ${trip.id} is invalid (${summary})`, violations);
  }
  if (trip.status !== 'recording') {
    enqueueChange(logbook, {
      collection: 'trips',
      recordId: trip.id,
      tripId: trip.id,
      payload: findTrip(logbook, trip.id),
    });
  }
  const storedTrip = { ...trip, updatedAt };
  upsertRecord(logbook.database, tripsTable, storedTrip);
  return storedTrip;
}

function storeTombstone(logbook: Logbook, { id, origin, revision }: Trip): void {
  deleteRecord(logbook.database, tripsTable, id);
  logbook.database.runStatement('DELETE FROM drafts WHERE trip_id = ?', [id]);
  upsertRecord(logbook.database, tripTombstonesTable, { id, origin, revision });
}

export function removeTrip(logbook: Logbook, trip: Trip): void {
  storeTombstone(logbook, trip);
  enqueueChange(logbook, { collection: 'trips', recordId: trip.id, payload: trip });
}

/** Stores a split or merge, which syncs as one atomic request. Returns the stored derived trips. */
export function replaceTrips(logbook: Logbook, { sources, derivedTrips }: TripReplacement): Trip[] {
  sources.forEach((source) => storeTombstone(logbook, source));
  const replacement: TripReplacement = { sources, derivedTrips: derivedTrips.map((trip) => writeTrip(logbook, trip)) };
  enqueueChange(logbook, { collection: 'tripReplacements', recordId: logbook.createId(), payload: replacement });
  return replacement.derivedTrips;
}
