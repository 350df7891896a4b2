import { selectJsonArray } from '../../db/table';
import type { DateRange } from '../../domain/periods';
import { commitChange, type Logbook } from '../logbook';

// DATEV books a trip again each time it is imported. This history is kept per device and does not sync.

/** Returns the IDs of the trips in `range` that were in a shared DATEV file. */
export function getDatevExportedTripIds(logbook: Logbook, range: DateRange): Set<string> {
  const tripIds = selectJsonArray<string>(
    logbook.database,
    `SELECT json_group_array(id) AS json FROM trips CROSS JOIN datev_exported_trips ON trip_id = id
     WHERE local_date BETWEEN ? AND ?`,
    [range.from, range.to],
  );
  return new Set(tripIds);
}

export function markTripsDatevExported(logbook: Logbook, tripIds: string[]): void {
  commitChange(logbook, () =>
    logbook.database.runStatement('INSERT OR IGNORE INTO datev_exported_trips SELECT value FROM json_each(?)', [
      JSON.stringify(tripIds),
    ]),
  );
}
