import { NEW_TRIP_DEFAULTS, type Trip } from '../../domain/trip';
import { appendChangeLogEntry, listChangeLogEntries, listFieldChanges, type FieldChange } from './changeLog';
import type { Logbook } from '../logbook';

// These functions keep values that lose a conflict. They run inside the caller's `commitChange`.

/** Skips a change that is already logged as not applied. */
export function logNotApplied(logbook: Logbook, tripId: string, changes: FieldChange[]): void {
  if (changes.length === 0) return;
  const loggedChanges = listChangeLogEntries(logbook, { id: tripId, sourceTripIds: [] }).filter(
    ({ applied }) => !applied,
  );
  changes
    .filter(
      ({ field, newValue }) => !loggedChanges.some((entry) => entry.field === field && entry.newValue === newValue),
    )
    .forEach((change) => appendChangeLogEntry(logbook, { ...change, tripId, applied: false }));
}

interface LostChanges {
  /** The copy from which both sides started; undefined if this device created the trip. */
  base: Trip | undefined;
  loser: Trip;
  /** Undefined if a deletion won. */
  winner: Trip | undefined;
}

/** Logs, under `tripId`, each field that `loser` changed relative to `base` and that `winner` does not share. */
export function logLostChanges(logbook: Logbook, tripId: string, { base, loser, winner }: LostChanges): void {
  const oldTrip = base ?? { ...loser, ...NEW_TRIP_DEFAULTS };
  // The end of a recording is not a user's change.
  const changes = listFieldChanges(
    logbook,
    oldTrip.status === 'recording' ? { ...oldTrip, status: 'draft' } : oldTrip,
    loser,
  );
  const differences = winner ? listFieldChanges(logbook, winner, loser) : changes;
  logNotApplied(
    logbook,
    tripId,
    changes.filter(({ field }) => differences.some((difference) => difference.field === field)),
  );
}
