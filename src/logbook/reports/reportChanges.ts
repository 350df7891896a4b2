import groupBy from 'lodash/groupBy';
import { selectJsonArray } from '../../db/table';
import type { ChangeLogEntry, ChangeLogField } from '../../domain/changeLog';
import type { DateRange } from '../../domain/periods';
import type { Logbook } from '../logbook';

export type ReportChange = Omit<ChangeLogEntry, 'id' | 'deviceId'>;

/**
 * Returns the change log of each trip in `range`, oldest first, keyed by trip ID. An entry of a trip that was split or
 * merged is listed under each trip derived from it.
 */
export function getReportChanges(
  logbook: Logbook,
  range: DateRange,
  onlyField?: ChangeLogField,
): Record<string, ReportChange[]> {
  const changes = selectJsonArray<ReportChange>(
    logbook.database,
    `SELECT json_group_array(json_object(
              'tripId', trips.id, 'field', field, 'oldValue', old_value, 'newValue', new_value,
              'applied', json(iif(applied, 'true', 'false')), 'at', at, 'deviceName', device_name
            ) ORDER BY at, entries.rowid) AS json
     FROM trips
     CROSS JOIN json_each(json_insert(source_trip_ids, '$[#]', trips.id)) AS logged_trips
     CROSS JOIN change_log_entries AS entries ON entries.trip_id = logged_trips.value
     WHERE local_date BETWEEN ?1 AND ?2 AND (?3 IS NULL OR field = ?3)`,
    [range.from, range.to, onlyField ?? null],
  );
  return groupBy(changes, 'tripId');
}
