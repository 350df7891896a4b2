import type { ChangeLogField } from '../../domain/changeLog';
import type { Trip } from '../../domain/trip';
import { listChangeLogEntries, listFieldChanges } from '../trips/changeLog';
import { commitChange, type Logbook } from '../logbook';
import { logNotApplied } from '../trips/notAppliedEntries';
import { discardDraft } from './tripCopies';
import { findTrip, getTrip, removeTrip } from '../trips/tripStore';

/** The other fields of a part differ from its source as a result of the split itself. */
const USER_FIELDS: ChangeLogField[] = ['category', 'purpose', 'partner', 'notes'];

function removePart(logbook: Logbook, part: Trip, source: Trip): void {
  const lostEntries = listChangeLogEntries(logbook, { id: part.id, sourceTripIds: [] })
    .filter(({ field, applied }) => field === 'split' || !applied)
    .map(({ field, oldValue, newValue }) => ({ field, oldValue, newValue }));
  const lostValues = listFieldChanges(logbook, source, part).filter(({ field }) => USER_FIELDS.includes(field));
  logNotApplied(logbook, source.id, [...lostEntries, ...lostValues]);
  discardDraft(logbook, part.id, source.id);
  removeTrip(logbook, part);
}

/**
 * Finalising restores a trip that another device has already split, and the parts would then count its km twice.
 * This deletes those parts. A part that is itself finalised, or merged with another trip, stays as an overlap.
 */
export function removeSupersededParts(logbook: Logbook): void {
  const rows = logbook.database.queryRows<{ partId: string; sourceId: string }>(
    `SELECT part.id AS partId, source.id AS sourceId
     FROM trips AS part
     CROSS JOIN json_each(part.source_trip_ids) AS source_id
     CROSS JOIN trips AS source ON source.id = source_id.value
     WHERE part.status IN ('draft', 'reviewed') AND part.origin = 'derived' AND source.status = 'finalised'
       AND part.start_at >= source.start_at AND part.end_at <= source.end_at`,
  );
  if (rows.length === 0) return;
  commitChange(logbook, () => {
    for (const { partId, sourceId } of rows) {
      const part = findTrip(logbook, partId);
      if (part) removePart(logbook, part, getTrip(logbook, sourceId));
    }
  });
}
