import { deleteRecord, findRecord, selectRecords } from '../../db/table';
import { tripsTable, tripTombstonesTable } from '../../db/tables';
import type { Position } from '../../domain/geo';
import { NEW_TRIP_DEFAULTS, type Trip } from '../../domain/trip';
import { appendChangeLogEntry } from './changeLog';
import { commitChange, type Logbook } from '../logbook';
import { findTripDefaults } from '../preferences';
import { findTrip, writeTrip } from './tripStore';
import { hasUncommittedFields } from './tripSummaries';

/** What GPS contributes to a trip. */
export interface TripRecording extends Pick<Trip, 'id' | 'startAt' | 'endAt' | 'gpsKm' | 'simplifiedRoute'> {
  start: Position;
  end: Position;
}

/** The geocoder raises `updatedAt` by one for each of the two addresses. */
const ADDRESS_WRITE_COUNT = 2;

function buildRecordedTrip(logbook: Logbook, { start, end, ...fields }: TripRecording): Trip {
  const defaults = findTripDefaults(logbook);
  if (!defaults) throw new Error(`Cannot store trip ${fields.id}: the logbook has no vehicle or no company`);
  return {
    ...NEW_TRIP_DEFAULTS,
    ...defaults,
    ...findTrip(logbook, fields.id),
    ...fields,
    origin: 'recorded',
    startUtcOffsetMinutes: logbook.clock.getUtcOffsetMinutes(fields.startAt),
    endUtcOffsetMinutes: logbook.clock.getUtcOffsetMinutes(fields.endAt),
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    endAddress: '',
  };
}

/** True if the trip has reached `draft`, even if it was deleted, split or merged since. */
export function hasBeenSaved(logbook: Logbook, tripId: string): boolean {
  const status = findTrip(logbook, tripId)?.status;
  return status ? status !== 'recording' : findRecord(logbook.database, tripTombstonesTable, tripId) !== undefined;
}

/** Stores an open trip with the status `recording`, which neither syncs nor counts towards the free limit. */
export function writeCheckpoint(logbook: Logbook, recording: TripRecording): void {
  commitChange(logbook, () => writeTrip(logbook, { ...buildRecordedTrip(logbook, recording), status: 'recording' }));
}

export function listCheckpoints(logbook: Logbook): Trip[] {
  return selectRecords(logbook.database, tripsTable, `WHERE status = 'recording'`);
}

export function deleteCheckpoint(logbook: Logbook, tripId: string): void {
  if (findTrip(logbook, tripId)?.status !== 'recording') return;
  commitChange(logbook, () => deleteRecord(logbook.database, tripsTable, tripId));
}

function writeAsDraft(logbook: Logbook, trip: Trip): Trip {
  return commitChange(logbook, () => {
    const draft = writeTrip(logbook, { ...trip, status: 'draft' });
    appendChangeLogEntry(logbook, { tripId: trip.id, field: 'status', oldValue: 'recording', newValue: 'draft' });
    return draft;
  });
}

export function saveRecordedTrip(logbook: Logbook, recording: TripRecording): Trip {
  return writeAsDraft(logbook, buildRecordedTrip(logbook, recording));
}

/** Turns the checkpoint of a trip whose waypoints are lost into a draft. */
export function saveCheckpoint(logbook: Logbook, checkpoint: Trip): Trip {
  return writeAsDraft(logbook, checkpoint);
}

/** True if only the geocoder has written to the draft since it was saved with `savedUpdatedAt`. */
export function isUneditedDraft(logbook: Logbook, tripId: string, savedUpdatedAt: number): boolean {
  const trip = findTrip(logbook, tripId);
  return (
    trip?.status === 'draft' &&
    trip.updatedAt <= savedUpdatedAt + ADDRESS_WRITE_COUNT &&
    !hasUncommittedFields(logbook, tripId)
  );
}

/** Replaces the recorded fields of a draft whose drive went on. */
export function extendRecordedTrip(logbook: Logbook, recording: TripRecording): Trip {
  return commitChange(logbook, () => writeTrip(logbook, buildRecordedTrip(logbook, recording)));
}

/** Lists the IDs under which Split may still look for waypoints. */
export function listSplittableTripIds({ database }: Logbook): string[] {
  return database
    .queryRows<{ id: string; sourceTripIds: string }>(
      `SELECT id, source_trip_ids AS sourceTripIds FROM trips WHERE status IN ('draft', 'reviewed')`,
    )
    .flatMap(({ id, sourceTripIds }) => [id, ...(JSON.parse(sourceTripIds) as string[])]);
}
