export type ChangeLogField =
  | 'status'
  | 'category'
  | 'purpose'
  | 'partner'
  | 'vehicle'
  | 'company'
  | 'notes'
  | 'appendedNote'
  | 'odoStart'
  | 'odoEnd'
  | 'startAddress'
  | 'endAddress'
  | 'split'
  | 'merge';

/**
 * An immutable entry. Values of `partner`, `vehicle` and `company` are names at the time of the change; values of
 * `status` and `category` are enum members. Values of `split` and `merge` are km joined by " + ", as in "10.2 + 4.0".
 */
export interface ChangeLogEntry {
  id: string;
  tripId: string;
  field: ChangeLogField;
  oldValue: string;
  newValue: string;
  /** False if `newValue` lost a conflict with another device. */
  applied: boolean;
  at: number;
  deviceId: string;
  deviceName: string;
}
