import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import { detectTrips, detectTripsInBatches, parkAtHome } from '../../../test/detectTrips';
import { addFixes } from './detector';
import { INITIAL_DETECTOR_STATE } from './state';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 30 };
const fixesArbitrary = fc
  .array(
    fc.record({
      distanceKm: fc.integer({ min: 1, max: 3 }),
      speedKmh: fc.integer({ min: 20, max: 120 }),
      heading: fc.constantFrom('north', 'east'),
      intervalMs: fc.constantFrom(1000, 5000, 20_000),
      restMinutes: fc.integer({ min: 0, max: 8 }),
    }),
    { minLength: 1, maxLength: 3 },
  )
  .map((legs) => {
    const scenario = parkAtHome().move(2, 50);
    legs.forEach((leg) => scenario.move(leg.distanceKm, leg.speedKmh, leg).rest(leg.restMinutes));
    return scenario.fixes;
  });
const batchSizeArbitrary = fc.integer({ min: 1, max: 200 });

test('batching does not change the result', () => {
  fc.assert(
    fc.property(fixesArbitrary, batchSizeArbitrary, (fixes, batchSize) => {
      expect(detectTripsInBatches(chunk(fixes, batchSize))).toEqual(detectTrips(fixes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('delivering every batch twice does not change the result', () => {
  fc.assert(
    fc.property(fixesArbitrary, batchSizeArbitrary, (fixes, batchSize) => {
      const batches = chunk(fixes, batchSize).flatMap((batch) => [batch, batch]);
      expect(detectTripsInBatches(batches)).toEqual(detectTrips(fixes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('fixes that are up to 60 s out of order give the result of sorted ones', () => {
  const delaysArbitrary = fc.array(fc.nat(60_000), { minLength: 7, maxLength: 23 });
  fc.assert(
    fc.property(fixesArbitrary, delaysArbitrary, fc.integer({ min: 1, max: 9 }), (fixes, delaysMs, batchSize) => {
      const arrivals = fixes.map((fix, index) => ({ fix, at: fix.t + (delaysMs[index % delaysMs.length] ?? 0) }));
      const delayedFixes = sortBy(arrivals, 'at').map(({ fix }) => fix);
      expect(detectTripsInBatches(chunk(delayedFixes, batchSize))).toEqual(detectTrips(fixes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a call leaves the state that it was given unchanged', () => {
  const scenario = parkAtHome().move(3, 50);
  const { state } = addFixes(INITIAL_DETECTOR_STATE, scenario.takeFixes(), scenario.time);
  const stateBefore = structuredClone(state);
  addFixes(state, scenario.move(0.3, 5).rest(10).fixes, scenario.time);
  expect(state).toEqual(stateBefore);
});
