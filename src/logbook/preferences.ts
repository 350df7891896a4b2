import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { Company, Vehicle } from '../domain/records';
import { commitChange, type Logbook } from './logbook';
import { listPlainRecords } from './records/records';

const preferencesSchema = z.object({
  autoDetect: z.boolean().default(true),
  minimumTripKm: z.number().default(0.5),
  defaultVehicleId: z.string().nullable().default(null),
  defaultCompanyId: z.string().nullable().default(null),
  hasSeenPermissions: z.boolean().default(false),
});

/** The user's settings on this device. They do not sync. */
export type Preferences = z.infer<typeof preferencesSchema>;

const PREFERENCES: StoredValue<Preferences> = {
  key: 'preferences',
  schema: preferencesSchema,
  defaultValue: preferencesSchema.parse({}),
};

export function getPreferences(logbook: Logbook): Preferences {
  return readValue(logbook.database, PREFERENCES);
}

export function updatePreferences(logbook: Logbook, update: Partial<Preferences>): void {
  commitChange(logbook, () => writeValue(logbook.database, PREFERENCES, { ...getPreferences(logbook), ...update }));
}

const RECENT_TRIP_COUNT = 10;

function findUsualRecordId({ database }: Logbook, column: 'vehicle_id' | 'company_id'): string | null {
  const [row] = database.queryRows<{ id: string }>(
    `SELECT id FROM (SELECT ${column} AS id, start_at FROM trips ORDER BY start_at DESC LIMIT ?)
     GROUP BY id ORDER BY COUNT(*) DESC, MAX(start_at) DESC LIMIT 1`,
    [RECENT_TRIP_COUNT],
  );
  return row?.id ?? null;
}

/** The defaults do not sync, so a restored device takes the vehicle and company that most recent trips have. */
export function restoreTripDefaults(logbook: Logbook): void {
  updatePreferences(logbook, {
    defaultVehicleId: findUsualRecordId(logbook, 'vehicle_id'),
    defaultCompanyId: findUsualRecordId(logbook, 'company_id'),
  });
}

function chooseDefault<Entity extends Vehicle | Company>(records: Entity[], preferredId: string | null) {
  const activeRecords = records.filter(({ archived }) => !archived);
  // Two devices can each archive one of the last two records; trips then still need one.
  return activeRecords.find(({ id }) => id === preferredId) ?? activeRecords[0] ?? records[0];
}

/** Returns the vehicle and company of a new trip, or undefined before Setup is complete. */
export function findTripDefaults(logbook: Logbook): { vehicleId: string; companyId: string } | undefined {
  const { defaultVehicleId, defaultCompanyId } = getPreferences(logbook);
  const vehicle = chooseDefault(listPlainRecords(logbook, 'vehicles'), defaultVehicleId);
  const company = chooseDefault(listPlainRecords(logbook, 'companies'), defaultCompanyId);
  return vehicle && company && { vehicleId: vehicle.id, companyId: company.id };
}
