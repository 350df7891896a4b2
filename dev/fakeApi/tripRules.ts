import partition from 'lodash/partition';
import round from 'lodash/round';
import { decodeRecord, type Schemas } from '../../src/api/wireFormat';
import { findReviewViolations } from '../../src/domain/trip';
import { createFieldError, HttpError } from './httpError';
import { capToNow, checkReferences, hasSameContent, saveRecord, type UserStore, type WireTripCopy } from './userStore';

/** A session. Its own writes never make its `revision` stale. */
export interface Writer {
  user: UserStore;
  token: string;
}

function isTrip(copy: WireTripCopy | undefined): copy is Schemas['Trip'] {
  return copy !== undefined && 'status' in copy;
}

export function groupCopies(copies: WireTripCopy[]): Schemas['TripSet'] {
  const [trips, tombstones] = partition(copies, isTrip);
  return { trips, tombstones };
}

function findCopy({ user }: Writer, { id }: WireTripCopy): WireTripCopy | undefined {
  return user.rows.trips.get(id)?.record;
}

function listStoredCopies(writer: Writer, requests: WireTripCopy[]): Schemas['TripSet'] {
  return groupCopies(requests.flatMap((request) => findCopy(writer, request) ?? []));
}

function isFinalised(copy: WireTripCopy | undefined): boolean {
  return isTrip(copy) && copy.status === 'finalised';
}

function isStale({ user, token }: Writer, { id, revision = Infinity }: WireTripCopy): boolean {
  const row = user.rows.trips.get(id);
  return row !== undefined && isTrip(row.record) && revision < row.revision && row.writerToken !== token;
}

function createConflict(writer: Writer, code: Schemas['TripConflictError']['code'], requests: WireTripCopy[]) {
  return new HttpError(409, { code, message: `The write is rejected: ${code}`, ...listStoredCopies(writer, requests) });
}

function saveCopy<Copy extends WireTripCopy>(writer: Writer, request: Copy): Copy {
  const origin = findCopy(writer, request)?.origin ?? request.origin;
  const copy = { ...request, origin, revision: writer.user.revision + 1 };
  saveRecord(writer.user, 'trips', copy, writer.token);
  return copy;
}

/** Checks the rules that the schema cannot express, and returns `trip` as it would be stored. */
function parseTrip(writer: Writer, trip: Schemas['Trip'], fieldPrefix = ''): Schemas['Trip'] {
  const { startAt, endAt, odoStart, odoEnd } = decodeRecord('trips', trip);
  const [violation] = trip.status === 'draft' ? [] : findReviewViolations(trip);
  if (endAt < startAt) throw createFieldError(`${fieldPrefix}endAt`, 'must not be less than startAt');
  if ((odoEnd ?? Infinity) < (odoStart ?? 0))
    throw createFieldError(`${fieldPrefix}odoEnd`, 'must not be less than odoStart');
  if (violation) throw createFieldError(fieldPrefix + violation.field, `is required on a ${trip.status} trip`);
  checkReferences(writer.user, trip, fieldPrefix);
  const origin = findCopy(writer, trip)?.origin ?? trip.origin;
  return { ...trip, origin, gpsKm: round(trip.gpsKm, 1), updatedAt: capToNow(trip.updatedAt) };
}

export function putTrip(writer: Writer, body: Schemas['Trip']): Schemas['Trip'] {
  const trip = parseTrip(writer, body);
  const storedCopy = findCopy(writer, trip);
  if (isFinalised(storedCopy)) throw createConflict(writer, 'trip_finalised', [trip]);
  if (isTrip(storedCopy)) {
    if (hasSameContent(trip, storedCopy)) return storedCopy;
    if (isStale(writer, trip)) throw createConflict(writer, 'revision_conflict', [trip]);
    if (!isFinalised(trip) && trip.updatedAt < storedCopy.updatedAt) return storedCopy;
  } else if (storedCopy && !isFinalised(trip)) {
    throw createConflict(writer, 'trip_deleted', [trip]);
  }
  return saveCopy(writer, trip);
}

export function deleteTrip(writer: Writer, tombstone: Schemas['TripTombstone']): Schemas['TripTombstone'] {
  const storedCopy = findCopy(writer, tombstone);
  if (isFinalised(storedCopy)) throw createConflict(writer, 'trip_finalised', [tombstone]);
  if (isStale(writer, tombstone)) throw createConflict(writer, 'revision_conflict', [tombstone]);
  return storedCopy && !isTrip(storedCopy) ? storedCopy : saveCopy(writer, tombstone);
}

export function replaceTrips(writer: Writer, body: Schemas['TripSet']): Schemas['TripSet'] {
  const sources = body.tombstones;
  const trips = body.trips.map((trip, index) => parseTrip(writer, trip, `trips.${index}.`));
  const requests = [...sources, ...trips];
  if (trips.length === 0) throw createFieldError('trips', 'must not be empty');
  if (sources.length === 0) throw createFieldError('tombstones', 'must not be empty');
  if (new Set(requests.map(({ id }) => id)).size < requests.length)
    throw createFieldError('trips', 'must not repeat an ID');

  const isRetry = trips.every((trip) => findCopy(writer, trip));
  if (!isRetry) {
    const storedSources = listStoredCopies(writer, sources);
    if (storedSources.trips.some(isFinalised)) throw createConflict(writer, 'trip_finalised', sources);
    if (storedSources.tombstones.length > 0) throw createConflict(writer, 'trip_deleted', sources);
    if (sources.some((source) => isStale(writer, source))) throw createConflict(writer, 'revision_conflict', sources);
    if (trips.some((trip) => findCopy(writer, trip)))
      throw createFieldError('trips', 'must all be new or all be stored');
    requests.forEach((request) => saveCopy(writer, request));
  }
  return listStoredCopies(writer, requests);
}
