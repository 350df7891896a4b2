import { calculateCommuteAllowance, type CommuteAllowance } from '../../domain/commuteAllowance';
import { LIMITS } from '../../domain/limits';
import type { Company } from '../../domain/records';
import { sumTrips } from '../../domain/totals';
import type { Logbook } from '../logbook';
import { proposeCompanyCommuteKm } from '../records/recordQueries';
import { listPlainRecords, savePlainRecord } from '../records/records';
import type { ReportTrip } from './reportTrips';

export interface CompanyCommutes {
  company: Company;
  /** The commute part of the calculated expenses: km driven times the user's rate. */
  calculatedCents: number;
  /** The confirmed one-way distance, or else the proposal that the company form also makes. */
  oneWayKm: number;
  /** Null until the user has confirmed the one-way distance. */
  allowance: CommuteAllowance | null;
}

/** Summarises the commutes among `trips` per company. Trips of a business asset earn no allowance. */
export function summariseCommutes(logbook: Logbook, trips: ReportTrip[]): CompanyCommutes[] {
  const allCommutes = trips.filter(({ category, amount }) => category === 'commute' && amount !== null);
  return listPlainRecords(logbook, 'companies').flatMap((company) => {
    const commutes = allCommutes.filter(({ companyId }) => companyId === company.id);
    if (commutes.length === 0) return [];
    const confirmedKm = company.commuteDistanceKm;
    return {
      company,
      calculatedCents: sumTrips(commutes).amountCents,
      oneWayKm: confirmedKm ?? Math.min(proposeCompanyCommuteKm(logbook, company.id), LIMITS.commuteDistanceKm),
      allowance: confirmedKm === null ? null : calculateCommuteAllowance(commutes, confirmedKm),
    };
  });
}

export function confirmCommuteDistance(logbook: Logbook, { company, oneWayKm }: CompanyCommutes): void {
  savePlainRecord(logbook, 'companies', { ...company, commuteDistanceKm: oneWayKm });
}
