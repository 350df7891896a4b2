import partition from 'lodash/partition';
import { selectRecords } from '../db/table';
import { plainTables } from '../db/tables';
import type { BusinessPartner, Vehicle } from '../domain/records';
import { createSearchableText, createSearchTerm } from '../domain/text';
import type { Logbook } from './logbook';
import { getVehicleOdometer } from './odometer';
import { listPlainRecords } from './records';

const COMMUTE_SAMPLE_SIZE = 40;

export interface VehicleWithOdometer extends Vehicle {
  /** The last reading plus the trips since. */
  currentKm: number;
}

export function listVehiclesWithOdometer(logbook: Logbook): VehicleWithOdometer[] {
  const range = { fromTime: logbook.clock.getTime(), toTime: Number.MAX_SAFE_INTEGER };
  return listPlainRecords(logbook, 'vehicles').map((vehicle) => ({
    ...vehicle,
    currentKm: getVehicleOdometer(logbook, vehicle.id, range).currentKm,
  }));
}

/** Lists the partners whose name or default purpose contains `searchText`, by name. */
export function listPartnersByState(
  logbook: Logbook,
  searchText: string,
): Record<'active' | 'archived', BusinessPartner[]> {
  const searchTerm = createSearchTerm(searchText);
  const matches = selectRecords(logbook.database, plainTables.partners, 'ORDER BY search_key').filter(
    ({ name, defaultPurpose }) =>
      searchTerm === '' || createSearchableText(`${name}\n${defaultPurpose ?? ''}`).includes(searchTerm),
  );
  const [archived, active] = partition(matches, 'archived');
  return { active, archived };
}

/** Returns the median length of the company's latest commutes, which ignores detours; undefined if it has none. */
export function proposeCommuteKmTenths(logbook: Logbook, companyId: string): number | undefined {
  const rows = logbook.database.queryRows<{ kmTenths: number }>(
    `SELECT kmTenths FROM (
       SELECT legal_km_tenths AS kmTenths FROM trips WHERE company_id = ? AND category = 'commute'
       ORDER BY local_date DESC, start_at DESC LIMIT ?
     ) ORDER BY kmTenths`,
    [companyId, COMMUTE_SAMPLE_SIZE],
  );
  return rows[Math.floor((rows.length - 1) / 2)]?.kmTenths;
}
