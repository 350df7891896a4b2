import mapValues from 'lodash/mapValues';
import { LIMITS } from '../../domain/limits';
import { normaliseText } from '../../domain/text';
import type { Trip, TripEdit } from '../../domain/trip';
import { appendChangeLogEntry, listChangeLogEntries, listFieldChanges } from './changeLog';
import { LogbookError } from '../errors';
import { commitChange, type Logbook } from '../logbook';
import { findPlainRecord } from '../records/records';
import { getTripInStatus, removeTrip, writeTrip } from './tripStore';
import { hasUncommittedFields } from './tripSummaries';

/** True from the first review on: reopening a trip must not open a way to change it without a log entry. */
function hasBeenReviewed(logbook: Logbook, trip: Trip): boolean {
  return (
    trip.status !== 'draft' ||
    listChangeLogEntries(logbook, trip).some(
      ({ field, oldValue, newValue }) => field === 'status' && [oldValue, newValue].includes('reviewed'),
    )
  );
}

/** Stores `newTrip`, and logs every status change and every edit of a trip that has been reviewed. */
function updateTrip(logbook: Logbook, oldTrip: Trip, newTrip: Trip): Trip {
  const changes = listFieldChanges(logbook, oldTrip, newTrip);
  if (changes.length === 0) return oldTrip;
  const logsEdits = hasBeenReviewed(logbook, oldTrip);
  const storedTrip = writeTrip(logbook, newTrip);
  changes
    .filter(({ field }) => logsEdits || field === 'status')
    .forEach((change) => appendChangeLogEntry(logbook, { tripId: oldTrip.id, ...change }));
  return storedTrip;
}

export function editTrip(logbook: Logbook, tripId: string, edit: TripEdit): Trip {
  const normalisedEdit = mapValues(edit, (value) => (typeof value === 'string' ? normaliseText(value) : value));
  return commitChange(logbook, () => {
    const trip = getTripInStatus(logbook, tripId, ['draft', 'reviewed']);
    return updateTrip(logbook, trip, { ...trip, ...(normalisedEdit as TripEdit) });
  });
}

export function markTripReviewed(logbook: Logbook, tripId: string): Trip {
  return commitChange(logbook, () => {
    const trip = getTripInStatus(logbook, tripId, ['draft']);
    return updateTrip(logbook, trip, { ...trip, status: 'reviewed' });
  });
}

/** Returns a reviewed trip to `draft`. */
export function reopenTrip(logbook: Logbook, tripId: string): Trip {
  return commitChange(logbook, () => {
    const trip = getTripInStatus(logbook, tripId, ['reviewed']);
    return updateTrip(logbook, trip, { ...trip, status: 'draft' });
  });
}

export function finaliseTrip(logbook: Logbook, tripId: string): Trip {
  return commitChange(logbook, () => {
    const trip = getTripInStatus(logbook, tripId, ['reviewed']);
    if (hasUncommittedFields(logbook, tripId)) {
      throw new LogbookError('unsavedDraft', `Trip ${tripId} has form fields that are not committed`);
    }
    return updateTrip(logbook, trip, {
      ...trip,
      status: 'finalised',
      finalisedPartnerName: findPlainRecord(logbook, 'partners', trip.partnerId ?? '')?.name ?? '',
      finalisedVehiclePlate: findPlainRecord(logbook, 'vehicles', trip.vehicleId)?.plate ?? '',
    });
  });
}

/** Appends a note to a finalised trip. It is stored as a change log entry, since the trip itself is immutable. */
export function appendTripNote(logbook: Logbook, tripId: string, text: string): void {
  const note = normaliseText(text);
  if (note === '' || note.length > LIMITS.notesLength) {
    const message = `Note has ${note.length} characters; expected 1 to ${LIMITS.notesLength}`;
    throw new LogbookError('invalidTrip', message, [{ field: 'notes', code: note === '' ? 'required' : 'tooLong' }]);
  }
  commitChange(logbook, () => {
    getTripInStatus(logbook, tripId, ['finalised']);
    appendChangeLogEntry(logbook, { tripId, field: 'appendedNote', oldValue: '', newValue: note });
  });
}

export function deleteTrip(logbook: Logbook, tripId: string): void {
  commitChange(logbook, () => removeTrip(logbook, getTripInStatus(logbook, tripId, ['draft'])));
}
