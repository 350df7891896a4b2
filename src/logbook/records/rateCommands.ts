import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';
import { calculateTripAmount, type TripAmountInput } from '../../domain/amounts';
import { createRateSchedule, getRatesOnDate, type Rates, type RateSchedule } from '../../domain/rates';
import { INITIAL_RATE_PERIOD_ID, type LocalDate, type RatePeriod } from '../../domain/records';
import { getToday, type Logbook } from '../logbook';
import { listPlainRecords, savePlainRecord } from './records';

/** The new state of one rate period; `deleted` removes it. */
export type RatePeriodEdit = Omit<RatePeriod, 'updatedAt'>;

export interface RateHistoryEntry extends Rates {
  id: string;
  /** Null for the initial period. */
  validFrom: LocalDate | null;
  /** The start of the following period; null for the last one. */
  nextValidFrom: LocalDate | null;
  isCurrent: boolean;
}

/** The finalised trips whose amount an edit changes, with their total before and after it. */
export interface RateEffect {
  tripCount: number;
  amountBeforeCents: number;
  amountAfterCents: number;
}

export function getRateSchedule(logbook: Logbook): RateSchedule {
  return createRateSchedule(listPlainRecords(logbook, 'ratePeriods'));
}

export function getCurrentRates(logbook: Logbook): Rates {
  return getRatesOnDate(getRateSchedule(logbook), getToday(logbook));
}

/** Lists the periods newest first. The initial period is always present, and exactly one period is current. */
export function listRateHistory(logbook: Logbook): RateHistoryEntry[] {
  const { initialRates, changes } = getRateSchedule(logbook);
  const today = getToday(logbook);
  const periods = [{ ...initialRates, validFrom: null }, ...changes];
  const currentIndex = periods.findLastIndex(({ validFrom }) => validFrom === null || validFrom <= today);
  return periods
    .map((period, index) => ({
      ...period,
      id: period.validFrom ?? INITIAL_RATE_PERIOD_ID,
      nextValidFrom: periods[index + 1]?.validFrom ?? null,
      isCurrent: index === currentIndex,
    }))
    .reverse();
}

/**
 * Returns the stored period `periodId`. Without one, returns the current rates from 1 January of this year, because a
 * rate usually applies to a whole tax year.
 */
export function proposeRatePeriod(logbook: Logbook, periodId?: string): RatePeriodEdit {
  const { rateBusinessCentPerKm, rateCommuteCentPerKm } =
    listRateHistory(logbook).find(({ id }) => id === periodId) ?? getCurrentRates(logbook);
  const id = periodId ?? `${getToday(logbook).slice(0, 4)}-01-01`;
  return { id, rateBusinessCentPerKm, rateCommuteCentPerKm, deleted: false };
}

export function calculateRateEffect(logbook: Logbook, edit: RatePeriodEdit): RateEffect {
  const periods = listPlainRecords(logbook, 'ratePeriods');
  const scheduleBefore = createRateSchedule(periods);
  const scheduleAfter = createRateSchedule(unionBy([edit], periods, 'id'));
  const vehiclesById = keyBy(listPlainRecords(logbook, 'vehicles'), 'id');
  const trips = logbook.database.queryRows<TripAmountInput & { vehicleId: string }>(
    `SELECT category, local_date AS localDate, legal_km_tenths AS legalKmTenths, vehicle_id AS vehicleId
     FROM trips WHERE status = 'finalised' AND category IN ('business', 'commute') AND local_date >= ?`,
    [edit.id === INITIAL_RATE_PERIOD_ID ? '' : edit.id],
  );

  const effect: RateEffect = { tripCount: 0, amountBeforeCents: 0, amountAfterCents: 0 };
  for (const trip of trips) {
    const vehicle = vehiclesById[trip.vehicleId];
    const beforeCents = calculateTripAmount(trip, vehicle, scheduleBefore)?.amountCents ?? 0;
    const afterCents = calculateTripAmount(trip, vehicle, scheduleAfter)?.amountCents ?? 0;
    if (beforeCents === afterCents) continue;
    effect.tripCount += 1;
    effect.amountBeforeCents += beforeCents;
    effect.amountAfterCents += afterCents;
  }
  return effect;
}

export function saveRatePeriod(logbook: Logbook, edit: RatePeriodEdit): void {
  savePlainRecord(logbook, 'ratePeriods', edit);
}
