import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { LocalDate } from './records';
import { convertKmToTenths } from './trip';

// The statutory commuting allowance (Entfernungspauschale, § 9 Abs. 1 Satz 3 Nr. 4 EStG).

const NEAR_DISTANCE_KM = 20;

/** A day with fewer commute km than this multiple of the one-way distance counts as one direction. */
const ROUND_TRIP_MIN_RATIO = 1.5;

interface Commute {
  localDate: LocalDate;
  legalKmTenths: number;
}

export interface CommuteAllowance {
  dayCount: number;
  amountCents: number;
}

/** Returns the cents per km for the first `NEAR_DISTANCE_KM` and for those beyond. */
function getStatutoryRates(date: LocalDate): { nearCentPerKm: number; farCentPerKm: number } {
  if (date >= '2026-01-01') return { nearCentPerKm: 38, farCentPerKm: 38 };
  if (date >= '2022-01-01') return { nearCentPerKm: 30, farCentPerKm: 38 };
  if (date >= '2021-01-01') return { nearCentPerKm: 30, farCentPerKm: 35 };
  return { nearCentPerKm: 30, farCentPerKm: 30 };
}

function calculateDayCents(date: LocalDate, drivenKmTenths: number, oneWayKm: number): number {
  const { nearCentPerKm, farCentPerKm } = getStatutoryRates(date);
  const nearKm = Math.min(Math.floor(oneWayKm), NEAR_DISTANCE_KM);
  const fullDayCents = nearKm * nearCentPerKm + (Math.floor(oneWayKm) - nearKm) * farCentPerKm;
  const isRoundTrip = drivenKmTenths >= convertKmToTenths(oneWayKm) * ROUND_TRIP_MIN_RATIO;
  return isRoundTrip ? fullDayCents : Math.round(fullDayCents / 2);
}

/** Counts the whole km of `oneWayKm` once per day. `commutes` all lead to the same workplace. */
export function calculateCommuteAllowance(commutes: Commute[], oneWayKm: number): CommuteAllowance {
  const days = Object.entries(groupBy(commutes, 'localDate'));
  return {
    dayCount: days.length,
    amountCents: sumBy(days, ([date, trips]) => calculateDayCents(date, sumBy(trips, 'legalKmTenths'), oneWayKm)),
  };
}

/** Returns the lower median of the commutes' km, which a few detours do not raise. */
export function proposeCommuteDistanceKm(commutes: Commute[]): number {
  const medianCommute = sortBy(commutes, 'legalKmTenths')[Math.floor((commutes.length - 1) / 2)];
  return (medianCommute?.legalKmTenths ?? 0) / 10;
}
