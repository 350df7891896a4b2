import { selectRecords, upsertRecord } from '../../db/table';
import { changeLogTable } from '../../db/tables';
import type { ChangeLogEntry, ChangeLogField } from '../../domain/changeLog';
import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { enqueueChange } from '../outbox';
import { findPlainRecord } from '../records/records';

export type FieldChange = Pick<ChangeLogEntry, 'field' | 'oldValue' | 'newValue'>;

/** Runs inside the caller's `commitChange`. */
export function appendChangeLogEntry(
  logbook: Logbook,
  change: FieldChange & { tripId: string; applied?: boolean },
): void {
  const entry: ChangeLogEntry = {
    applied: true,
    ...change,
    id: logbook.createId(),
    at: logbook.clock.getTime(),
    deviceId: logbook.device.id,
    deviceName: logbook.device.name,
  };
  upsertRecord(logbook.database, changeLogTable, entry);
  enqueueChange(logbook, { collection: 'changeLogEntries', recordId: entry.id, tripId: entry.tripId });
}

interface LoggedField {
  tripField: keyof Trip;
  field: ChangeLogField;
  /** Set if `tripField` is an ID; the log then stores the name of that record. */
  collection?: 'partners' | 'vehicles' | 'companies';
}

const LOGGED_FIELDS: LoggedField[] = [
  { tripField: 'category', field: 'category' },
  { tripField: 'purpose', field: 'purpose' },
  { tripField: 'partnerId', field: 'partner', collection: 'partners' },
  { tripField: 'vehicleId', field: 'vehicle', collection: 'vehicles' },
  { tripField: 'companyId', field: 'company', collection: 'companies' },
  { tripField: 'odoStart', field: 'odoStart' },
  { tripField: 'odoEnd', field: 'odoEnd' },
  { tripField: 'startAddress', field: 'startAddress' },
  { tripField: 'endAddress', field: 'endAddress' },
  { tripField: 'notes', field: 'notes' },
  { tripField: 'status', field: 'status' },
];

function formatLoggedValue(logbook: Logbook, trip: Trip, { tripField, collection }: LoggedField): string {
  const value = String(trip[tripField] ?? '');
  return collection ? (findPlainRecord(logbook, collection, value)?.name ?? '') : value;
}

/** Lists the logged fields in which `newTrip` differs from `oldTrip`. */
export function listFieldChanges(logbook: Logbook, oldTrip: Trip, newTrip: Trip): FieldChange[] {
  return LOGGED_FIELDS.filter(({ tripField }) => oldTrip[tripField] !== newTrip[tripField]).map((loggedField) => ({
    field: loggedField.field,
    oldValue: formatLoggedValue(logbook, oldTrip, loggedField),
    newValue: formatLoggedValue(logbook, newTrip, loggedField),
  }));
}

/** Lists the entries of `trip` and of the trips that it was split or merged from, newest first. */
export function listChangeLogEntries(logbook: Logbook, trip: Pick<Trip, 'id' | 'sourceTripIds'>): ChangeLogEntry[] {
  return selectRecords(
    logbook.database,
    changeLogTable,
    'WHERE trip_id IN (SELECT value FROM json_each(?)) ORDER BY at DESC, rowid DESC',
    [JSON.stringify([trip.id, ...trip.sourceTripIds])],
  );
}
