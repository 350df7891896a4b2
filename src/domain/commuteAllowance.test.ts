import { calculateCommuteAllowance, proposeCommuteDistanceKm } from './commuteAllowance';

function buildCommutes(localDate, distancesKm) {
  return distancesKm.map((km) => ({ localDate, legalKmTenths: Math.round(km * 10) }));
}

test.each([
  ['2025-12-31', 20 * 30 + 5 * 38],
  ['2026-01-01', 25 * 38],
])('on %s uses that year’s statutory rates for 25.9 km', (date, expectedCents) => {
  expect(calculateCommuteAllowance(buildCommutes(date, [25.9, 25.9]), 25.9).amountCents).toBe(expectedCents);
});

test.each([
  [14.9, 190],
  [15, 380],
])('counts %d km on a day with a one-way distance of 10 km as %d cents', (drivenKm, expectedCents) => {
  expect(calculateCommuteAllowance(buildCommutes('2026-03-02', [drivenKm]), 10).amountCents).toBe(expectedCents);
});

test('counts each day once', () => {
  const commutes = [...buildCommutes('2026-03-02', [10, 10]), ...buildCommutes('2026-03-03', [10, 10, 10])];

  expect(calculateCommuteAllowance(commutes, 10)).toEqual({ dayCount: 2, amountCents: 760 });
});

test('proposes a distance that a detour does not raise', () => {
  expect(proposeCommuteDistanceKm(buildCommutes('2026-03-02', [31, 18.6, 18.4, 18.7]))).toBe(18.6);
});
