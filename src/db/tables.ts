import type { ChangeLogEntry } from '../domain/changeLog';
import { getStartDate } from '../domain/localTime';
import type { BusinessPartner, Company, OdometerReading, RatePeriod, SavedLocation, Vehicle } from '../domain/records';
import { createSearchableText, createSearchKey } from '../domain/text';
import { getLegalKmTenths, type Trip, type TripTombstone } from '../domain/trip';
import { defineTable, type Table } from './table';

/** The record types that sync by last write wins alone, keyed by collection name. */
export interface PlainRecords {
  vehicles: Vehicle;
  companies: Company;
  partners: BusinessPartner;
  ratePeriods: RatePeriod;
  savedLocations: SavedLocation;
  odometerReadings: OdometerReading;
}

export type PlainCollection = keyof PlainRecords;

const SYNCED_FIELDS = { id: 'text', updatedAt: 'timestamp' } as const;

export const plainTables: { [Collection in PlainCollection]: Table<PlainRecords[Collection]> } = {
  vehicles: defineTable<Vehicle>('vehicles', {
    ...SYNCED_FIELDS,
    name: 'text',
    plate: 'text',
    odometerKm: 'number',
    businessAssetSince: 'text',
    archived: 'boolean',
  }),
  companies: defineTable<Company>('companies', {
    ...SYNCED_FIELDS,
    name: 'text',
    chart: 'text',
    expenseAccount: 'text',
    contraAccount: 'text',
    consultantNo: 'text',
    clientNo: 'text',
    fiscalYearStart: 'text',
    postalAddress: 'text',
    commuteDistanceKm: 'number',
    archived: 'boolean',
  }),
  partners: defineTable<BusinessPartner>(
    'partners',
    { ...SYNCED_FIELDS, name: 'text', defaultPurpose: 'text', archived: 'boolean' },
    { search_key: (partner) => createSearchKey(partner.name) },
  ),
  ratePeriods: defineTable<RatePeriod>('rate_periods', {
    ...SYNCED_FIELDS,
    rateBusinessCentPerKm: 'number',
    rateCommuteCentPerKm: 'number',
    deleted: 'boolean',
  }),
  savedLocations: defineTable<SavedLocation>('saved_locations', {
    ...SYNCED_FIELDS,
    name: 'text',
    kind: 'text',
    address: 'text',
    lat: 'number',
    lon: 'number',
    radiusMeters: 'number',
    deleted: 'boolean',
  }),
  odometerReadings: defineTable<OdometerReading>('odometer_readings', {
    ...SYNCED_FIELDS,
    vehicleId: 'text',
    odometerKm: 'number',
    readAt: 'timestamp',
    deleted: 'boolean',
  }),
};

export const tripsTable = defineTable<Trip>(
  'trips',
  {
    ...SYNCED_FIELDS,
    vehicleId: 'text',
    companyId: 'text',
    startAt: 'timestamp',
    endAt: 'timestamp',
    startUtcOffsetMinutes: 'number',
    endUtcOffsetMinutes: 'number',
    startAddress: 'text',
    endAddress: 'text',
    startLat: 'number',
    startLon: 'number',
    endLat: 'number',
    endLon: 'number',
    gpsKm: 'number',
    odoStart: 'number',
    odoEnd: 'number',
    category: 'text',
    purpose: 'text',
    partnerId: 'text',
    notes: 'text',
    status: 'text',
    origin: 'text',
    sourceTripIds: 'json',
    simplifiedRoute: 'text',
    finalisedPartnerName: 'text',
    finalisedVehiclePlate: 'text',
    revision: 'number',
  },
  {
    local_date: getStartDate,
    legal_km_tenths: getLegalKmTenths,
    search_key: (trip) =>
      createSearchableText([trip.startAddress, trip.endAddress, trip.purpose, trip.finalisedPartnerName].join('\n')),
  },
);

export const tripTombstonesTable = defineTable<TripTombstone>('trip_tombstones', {
  id: 'text',
  origin: 'text',
  revision: 'number',
});

export const changeLogTable = defineTable<ChangeLogEntry>('change_log_entries', {
  id: 'text',
  tripId: 'text',
  field: 'text',
  oldValue: 'text',
  newValue: 'text',
  applied: 'boolean',
  at: 'timestamp',
  deviceId: 'text',
  deviceName: 'text',
});
