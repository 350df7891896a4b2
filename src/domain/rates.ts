import sortBy from 'lodash/sortBy';
import { INITIAL_RATE_PERIOD_ID, type LocalDate, type RatePeriod } from './records';

export type Rates = Pick<RatePeriod, 'rateBusinessCentPerKm' | 'rateCommuteCentPerKm'>;

const DEFAULT_RATES: Rates = { rateBusinessCentPerKm: 30, rateCommuteCentPerKm: 30 };

export interface RateChange extends Rates {
  validFrom: LocalDate;
}

/** The user's rates over time. `changes` are in ascending order of `validFrom`. */
export interface RateSchedule {
  initialRates: Rates;
  changes: RateChange[];
}

type StoredRatePeriod = Omit<RatePeriod, 'updatedAt'>;

function pickRates({ rateBusinessCentPerKm, rateCommuteCentPerKm }: Rates): Rates {
  return { rateBusinessCentPerKm, rateCommuteCentPerKm };
}

/** Ignores deleted periods. `DEFAULT_RATES` apply if there is no initial period. */
export function createRateSchedule(ratePeriods: StoredRatePeriod[]): RateSchedule {
  const activePeriods = ratePeriods.filter(({ deleted }) => !deleted);
  const changes = activePeriods
    .filter(({ id }) => id !== INITIAL_RATE_PERIOD_ID)
    .map((period) => ({ validFrom: period.id, ...pickRates(period) }));
  return {
    initialRates: pickRates(activePeriods.find(({ id }) => id === INITIAL_RATE_PERIOD_ID) ?? DEFAULT_RATES),
    changes: sortBy(changes, 'validFrom'),
  };
}

export function getRatesOnDate({ initialRates, changes }: RateSchedule, date: LocalDate): Rates {
  return changes.findLast(({ validFrom }) => validFrom <= date) ?? initialRates;
}
