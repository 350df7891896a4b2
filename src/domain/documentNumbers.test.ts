import * as fc from 'fast-check';
import { getReceiptNumber, getTripDocumentNumber } from './documentNumbers';

const TRIP_IDS = ['3f9a1c07-b2d4-4e6f-8a1b-9c0d2e3f4a5b', '00000000-0000-4000-8000-000000000001'];

test('keeps the number that earlier exports printed for a trip', () => {
  expect(getTripDocumentNumber(TRIP_IDS[0])).toBe('FB-XJXZHK8G8');
});

test('gives 20,000 trips distinct numbers of 12 characters that DATEV allows', () => {
  const tripIds = new Set(fc.sample(fc.noBias(fc.uuid({ version: 4 })), { numRuns: 20_000, seed: 6 }));

  const numbers = [...tripIds].map(getTripDocumentNumber);

  expect(new Set(numbers).size).toBe(20_000);
  expect(numbers.filter((number) => !/^FB-[A-Z0-9]{9}$/.test(number))).toEqual([]);
});

test('changes the receipt number when the trips or the total change', () => {
  const numbers = [
    getReceiptNumber(TRIP_IDS, 900),
    getReceiptNumber(TRIP_IDS, 901),
    getReceiptNumber([TRIP_IDS[0]], 900),
  ];

  expect(new Set(numbers).size).toBe(3);
});
