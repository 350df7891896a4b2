import { calculateTripAmount } from './amounts';
import { createRateSchedule } from './rates';

const PRIVATE_CAR = { businessAssetSince: null };
const DEFAULT_SCHEDULE = createRateSchedule([]);
const TRIP = { category: 'business', localDate: '2027-01-08', legalKmTenths: 100 };

function buildPeriod(id, rateBusinessCentPerKm, deleted = false) {
  return { id, rateBusinessCentPerKm, rateCommuteCentPerKm: 20, deleted };
}

test('uses 30 ct per km until the user sets a rate', () => {
  expect(calculateTripAmount(TRIP, PRIVATE_CAR, DEFAULT_SCHEDULE)).toEqual({ rateCentPerKm: 30, amountCents: 300 });
});

test('rounds half a cent up', () => {
  const schedule = createRateSchedule([buildPeriod('initial', 35)]);

  expect(calculateTripAmount({ ...TRIP, legalKmTenths: 101 }, PRIVATE_CAR, schedule).amountCents).toBe(354);
});

test('uses the commute rate for a commute', () => {
  const schedule = createRateSchedule([buildPeriod('initial', 35)]);

  expect(calculateTripAmount({ ...TRIP, category: 'commute' }, PRIVATE_CAR, schedule).amountCents).toBe(200);
});

test.each(['private', 'unclassified'])('gives no amount for the category %s', (category) => {
  expect(calculateTripAmount({ ...TRIP, category }, PRIVATE_CAR, DEFAULT_SCHEDULE)).toBeNull();
});

test.each([
  ['2025-12-31', 25],
  ['2026-01-01', 35],
  ['2026-07-01', 35],
  ['2027-01-01', 40],
])('on %s uses the rate of the latest period that is not deleted', (localDate, expectedRate) => {
  const schedule = createRateSchedule([
    buildPeriod('2027-01-01', 40),
    buildPeriod('initial', 25),
    buildPeriod('2026-07-01', 99, true),
    buildPeriod('2026-01-01', 35),
  ]);

  expect(calculateTripAmount({ ...TRIP, localDate }, PRIVATE_CAR, schedule).rateCentPerKm).toBe(expectedRate);
});

test('gives no amount from the day on which the vehicle became a business asset', () => {
  expect(calculateTripAmount(TRIP, { businessAssetSince: '2027-01-08' }, DEFAULT_SCHEDULE)).toBeNull();
  expect(calculateTripAmount(TRIP, { businessAssetSince: '2027-01-09' }, DEFAULT_SCHEDULE)).not.toBeNull();
});
