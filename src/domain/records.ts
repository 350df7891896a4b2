/** A calendar day as `YYYY-MM-DD`, which sorts chronologically as text. */
export type LocalDate = string;

/** A record that syncs. All timestamps are UTC epoch milliseconds. */
export interface SyncedRecord {
  id: string;
  updatedAt: number;
}

export interface Vehicle extends SyncedRecord {
  name: string;
  plate: string;
  /** The newest value that the user entered; each entry is also an `OdometerReading`. */
  odometerKm: number;
  businessAssetSince: LocalDate | null;
  archived: boolean;
}

export type Chart = 'SKR03' | 'SKR04';

export interface Company extends SyncedRecord {
  name: string;
  chart: Chart;
  expenseAccount: string;
  contraAccount: string;
  consultantNo: string;
  clientNo: string;
  /** Only month and day are used. */
  fiscalYearStart: LocalDate;
  postalAddress: string;
  /** One way. */
  commuteDistanceKm: number | null;
  archived: boolean;
}

export interface BusinessPartner extends SyncedRecord {
  name: string;
  defaultPurpose: string | null;
  archived: boolean;
}

export const INITIAL_RATE_PERIOD_ID = 'initial';

export interface RatePeriod extends SyncedRecord {
  /** The `validFrom` date, or `INITIAL_RATE_PERIOD_ID` for the first period, which has no start. */
  id: string;
  rateBusinessCentPerKm: number;
  rateCommuteCentPerKm: number;
  deleted: boolean;
}

export interface SavedLocation extends SyncedRecord {
  name: string;
  kind: 'home' | 'office' | 'client' | 'other';
  address: string;
  lat: number;
  lon: number;
  radiusMeters: number;
  deleted: boolean;
}

export interface OdometerReading extends SyncedRecord {
  vehicleId: string;
  odometerKm: number;
  readAt: number;
  deleted: boolean;
}
