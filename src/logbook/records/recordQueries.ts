import partition from 'lodash/partition';
import { selectRecords } from '../../db/table';
import { plainTables } from '../../db/tables';
import { proposeCommuteDistanceKm } from '../../domain/commuteAllowance';
import type { BusinessPartner, LocalDate, Vehicle } from '../../domain/records';
import { createSearchableText, createSearchTerm } from '../../domain/text';
import type { Logbook } from '../logbook';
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

/** Proposes the one-way distance from the company's latest commutes; 0 if it has none. */
export function proposeCompanyCommuteKm(logbook: Logbook, companyId: string): number {
  return proposeCommuteDistanceKm(
    logbook.database.queryRows<{ localDate: LocalDate; legalKmTenths: number }>(
      `SELECT local_date AS localDate, legal_km_tenths AS legalKmTenths FROM trips
       WHERE company_id = ? AND category = 'commute' ORDER BY local_date DESC, start_at DESC LIMIT ?`,
      [companyId, COMMUTE_SAMPLE_SIZE],
    ),
  );
}
