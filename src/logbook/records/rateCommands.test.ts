import { addTrip, addVehicle, createTestDevice } from '../../../test/fixtures';
import type { Trip } from '../../domain/trip';
import type { Logbook } from '../logbook';
import { countUnsentChanges } from '../outbox';
import {
  calculateRateEffect,
  listRateHistory,
  proposeRatePeriod,
  saveRatePeriod,
  type RatePeriodEdit,
} from './rateCommands';

function buildEdit(id: string, rateBusinessCentPerKm: number, fields: Partial<RatePeriodEdit> = {}): RatePeriodEdit {
  return { id, rateBusinessCentPerKm, rateCommuteCentPerKm: 30, deleted: false, ...fields };
}

/** Adds a finalised business trip of 10 km. */
function addBusinessTrip(logbook: Logbook, localDate: string, fields: Partial<Trip> = {}) {
  return addTrip(logbook, {
    startAt: Date.parse(`${localDate}T09:00:00Z`),
    status: 'finalised',
    category: 'business',
    purpose: 'Workshop',
    partnerId: logbook.createId(),
    ...fields,
  });
}

describe('listRateHistory', () => {
  test('starts with one current period at 30 ct/km', async () => {
    const { logbook } = await createTestDevice();

    expect(listRateHistory(logbook)).toMatchObject([
      { validFrom: null, rateBusinessCentPerKm: 30, rateCommuteCentPerKm: 30, isCurrent: true },
    ]);
  });

  test('lists the newest period first and does not treat a future one as current', async () => {
    const { logbook } = await createTestDevice();
    saveRatePeriod(logbook, buildEdit('2027-07-01', 40));
    saveRatePeriod(logbook, buildEdit('2027-01-01', 35));

    expect(listRateHistory(logbook)).toMatchObject([
      { id: '2027-07-01', nextValidFrom: null, isCurrent: false },
      { id: '2027-01-01', nextValidFrom: '2027-07-01', isCurrent: true },
      { id: 'initial', nextValidFrom: '2027-01-01', isCurrent: false },
    ]);
  });

  test('omits a removed period', async () => {
    const { logbook } = await createTestDevice();
    saveRatePeriod(logbook, buildEdit('2027-01-01', 35));

    saveRatePeriod(logbook, buildEdit('2027-01-01', 35, { deleted: true }));

    expect(listRateHistory(logbook)).toMatchObject([{ id: 'initial', isCurrent: true }]);
  });
});

describe('calculateRateEffect', () => {
  test('totals the finalised trips from the start of the period to the start of the next', async () => {
    const { logbook } = await createTestDevice();
    saveRatePeriod(logbook, buildEdit('2027-01-08', 50));
    ['2026-12-31', '2027-01-01', '2027-01-07', '2027-01-08'].forEach((date) => addBusinessTrip(logbook, date));

    const effect = calculateRateEffect(logbook, buildEdit('2027-01-01', 35));

    expect(effect).toEqual({ tripCount: 2, amountBeforeCents: 600, amountAfterCents: 700 });
  });

  test('covers all earlier trips when the initial period changes', async () => {
    const { logbook } = await createTestDevice();
    addBusinessTrip(logbook, '2019-03-04');

    expect(calculateRateEffect(logbook, buildEdit('initial', 25)).amountAfterCents).toBe(250);
  });

  test('applies the earlier rates when a period is removed', async () => {
    const { logbook } = await createTestDevice();
    saveRatePeriod(logbook, buildEdit('2027-01-01', 35));
    addBusinessTrip(logbook, '2027-01-05');

    const effect = calculateRateEffect(logbook, buildEdit('2027-01-01', 35, { deleted: true }));

    expect(effect).toEqual({ tripCount: 1, amountBeforeCents: 350, amountAfterCents: 300 });
  });

  test('ignores reviewed trips, commutes at an unchanged rate and business assets', async () => {
    const { logbook } = await createTestDevice();
    addBusinessTrip(logbook, '2027-01-05', { status: 'reviewed' });
    addBusinessTrip(logbook, '2027-01-06', { category: 'commute' });
    addBusinessTrip(logbook, '2027-01-07', { vehicleId: addVehicle(logbook, { businessAssetSince: '2026-01-01' }).id });

    expect(calculateRateEffect(logbook, buildEdit('2027-01-01', 35)).tripCount).toBe(0);
  });
});

test('a saved period is queued for sync', async () => {
  const { logbook } = await createTestDevice();
  const unsentCountBefore = countUnsentChanges(logbook);

  saveRatePeriod(logbook, buildEdit('2027-01-01', 35));

  expect(countUnsentChanges(logbook)).toBe(unsentCountBefore + 1);
});

test('the default start is 1 January of the local year', async () => {
  const { logbook } = await createTestDevice({ startTime: Date.parse('2026-12-31T23:30:00Z') });

  expect(proposeRatePeriod(logbook).id).toBe('2027-01-01');
});
