import { hasOdometerDeviation } from './trip';

test.each([
  [10, 12, false],
  [10, 13, true],
  [10, 7, true],
  [1.4, 2, false],
  [1, 2, true],
])('%d GPS km against %d odometer km: the deviation warning is %s', (gpsKm, odometerKm, expected) => {
  expect(hasOdometerDeviation({ gpsKm, odoStart: 100, odoEnd: 100 + odometerKm })).toBe(expected);
});
