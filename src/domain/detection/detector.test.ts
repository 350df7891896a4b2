import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';
import range from 'lodash/range';
import { movePosition } from '../../../dev/drives/drives';
import { Scenario } from '../../../dev/drives/scenario';
import { detectTrips, parkAtHome, START_TIME } from '../../../test/detectTrips';
import { getDistanceMeters } from '../geo';
import { addFixes, advanceTime } from './detector';
import type { LocationFix } from './locationFix';
import { INITIAL_DETECTOR_STATE } from './state';

function expectTripKm(fixes: LocationFix[], expectedKm: number[]): void {
  expect(detectTrips(fixes).map(({ km }) => km)).toEqual(expectedKm.map((km) => expect.closeTo(km, 1)));
}

/** Displaces each fix by a repeatable amount within `radiusMeters`; every 40th fix and the next report a speed. */
function addNoise(fixes: LocationFix[], radiusMeters: number): LocationFix[] {
  const offsets = fc.sample(fc.noBias(fc.tuple(fc.nat(radiusMeters), fc.nat(359))), { seed: 1, numRuns: fixes.length });
  return fixes.map((fix, index) => {
    const [meters = 0, angle = 0] = offsets[index] ?? [];
    const position = movePosition(fix, meters * Math.cos(angle), meters * Math.sin(angle));
    return { ...fix, ...position, speed: index % 40 < 2 ? 9 : null, accuracy: 20 };
  });
}

describe('start', () => {
  test('3 km at 50 km/h is one trip of 3.0 km', () => {
    expectTripKm(parkAtHome().move(3, 50).fixes, [3]);
  });

  test('the trip is backdated to the departure', () => {
    expect(detectTrips(parkAtHome().move(3, 50).fixes)[0]?.startAt).toBe(START_TIME + millisecondsInMinute);
  });

  test('55 s above 15 km/h start no trip', () => {
    expectTripKm(parkAtHome().move(0.55, 36).rest(1).fixes, []);
  });

  test('movement at 14 km/h starts no trip', () => {
    expectTripKm(parkAtHome().move(3, 14).fixes, []);
  });

  test('traffic lights do not reset the 60 s', () => {
    const scenario = parkAtHome();
    range(10).forEach(() => scenario.move(0.5, 40).rest(0.5));
    expectTripKm(scenario.fixes, [5]);
  });

  test('a stop of five minutes resets the 60 s', () => {
    expectTripKm(parkAtHome().move(0.4, 36).rest(6).move(0.4, 36).rest(1).fixes, []);
  });

  test('the walk to the car is left out', () => {
    expectTripKm(parkAtHome().move(0.5, 5).rest(0.5).move(3, 50).fixes, [3]);
  });

  test('a first fix 1.5 km from a long rest starts the trip at the rest position, dated by the speed', () => {
    const scenario = new Scenario(START_TIME).rest(10).skip(60, 1.5);
    const expectedStartAt = scenario.time - 108_000;
    const [trip] = detectTrips(scenario.move(3, 50).fixes);
    expect(trip?.km).toBeCloseTo(4.5, 1);
    expect(Math.abs((trip?.startAt ?? 0) - expectedStartAt)).toBeLessThan(1000);
  });

  test('a rest position more than 3 km away is not the start', () => {
    expectTripKm(new Scenario(START_TIME).rest(10).skip(60, 4).move(3, 50, { intervalMs: 1000 }).fixes, [3]);
  });

  test('the jump across a parking gap belongs to no trip if the phone was not seen at rest', () => {
    expectTripKm(parkAtHome().move(3, 50).skip(20, 1.2).move(2, 50, { intervalMs: 1000 }).fixes, [3, 2]);
  });
});

describe('end', () => {
  test('the trip ends where the car was parked, without the walk and the indoor noise', () => {
    const scenario = parkAtHome().move(10, 50);
    const parkedPosition = scenario.position;
    const outdoorFixes = scenario.rest(0.5).move(1, 5, { heading: 'north' }).takeFixes();
    const trips = detectTrips([...outdoorFixes, ...addNoise(scenario.rest(30).fixes, 40)]);
    expect(trips.map(({ km }) => km)).toEqual([expect.closeTo(10, 1)]);
    expect(getDistanceMeters(trips[0]?.end ?? scenario.position, parkedPosition)).toBeLessThan(10);
  });

  test('one jump of the position after parking does not extend the trip', () => {
    const scenario = parkAtHome().move(3, 50).rest(2, { accuracy: 50 });
    expectTripKm(scenario.move(0.12, 12, { accuracy: 50, intervalMs: 40_000 }).rest(6, { accuracy: 50 }).fixes, [3]);
  });

  test('a standstill of six minutes separates two trips', () => {
    expectTripKm(parkAtHome().move(10, 50).rest(6).move(10, 50).fixes, [10, 10]);
  });

  test('a standstill of just under five minutes does not', () => {
    expectTripKm(parkAtHome().move(10, 50).rest(4.9).move(10, 50).fixes, [20]);
  });

  test('twenty minutes of creeping traffic stay in the trip', () => {
    const scenario = parkAtHome().move(5, 50);
    range(10).forEach(() => scenario.rest(1).move(0.08, 5));
    expectTripKm(scenario.move(5, 50).fixes, [10.8]);
  });

  test('a long walk that returns to the car separates two trips', () => {
    const scenario = parkAtHome().move(5, 50).rest(0.5);
    scenario.move(0.4, 5, { heading: 'north' }).move(0.4, 5, { heading: 'south' }).rest(0.5);
    expectTripKm(scenario.move(5, 50).fixes, [5, 5]);
  });

  test('position noise during a stop adds no distance', () => {
    const scenario = parkAtHome().move(5, 50).rest(0.25);
    const fixes = [...scenario.takeFixes(), ...addNoise(scenario.rest(4).takeFixes(), 25)];
    expectTripKm([...fixes, ...scenario.move(5, 50).fixes], [10]);
  });

  test('a gap of six minutes that resumes 8 km further on is part of the trip', () => {
    expectTripKm(parkAtHome().move(3, 80).skip(6, 8).move(3, 80).fixes, [14]);
  });

  test('a gap of more than 30 minutes ends the trip, whatever the distance', () => {
    expectTripKm(parkAtHome().move(3, 50).skip(31, 40).move(3, 50, { intervalMs: 1000 }).fixes, [3, 3]);
  });
});

describe('faulty fixes', () => {
  test('eight hours of alternating between two points 2 km apart are no trip', () => {
    const { fixes } = new Scenario(START_TIME).rest(480, { intervalMs: millisecondsInMinute, accuracy: 30 });
    expectTripKm(
      fixes.map((fix, index) => ({ ...fix, ...movePosition(fix, (index % 2) * 2000) })),
      [],
    );
  });

  test('twelve hours of noise within 40 m with speed spikes are no trip', () => {
    expectTripKm(addNoise(new Scenario(START_TIME).rest(720).fixes, 40), []);
  });

  test.each([
    ['one fix 30 km away', 30_000, 1],
    ['one fix 400 m away', 400, 1],
    ['three fixes 2 km away', 2000, 3],
  ])('a drive ignores %s', (_name, offsetMeters, fixCount) => {
    const fixes = parkAtHome()
      .move(5, 50)
      .fixes.map((fix, index) =>
        index >= 40 && index < 40 + fixCount ? { ...fix, ...movePosition(fix, offsetMeters) } : fix,
      );
    expectTripKm(fixes, [5]);
  });

  test.each([35_000, 2000])('a first fix that is %i m off is not the start', (offsetMeters) => {
    const { fixes } = new Scenario(START_TIME).move(5, 50, { intervalMs: 1000 });
    expectTripKm(
      fixes.map((fix, index) => (index === 0 ? { ...fix, ...movePosition(fix, offsetMeters) } : fix)),
      [5],
    );
  });

  test.each([-1, null, 0])('speed %p throughout is derived from the positions', (speed) => {
    const { fixes } = parkAtHome().move(3, 50).rest(1);
    expectTripKm(
      fixes.map((fix) => ({ ...fix, speed })),
      [3],
    );
  });

  test('a turn into the opposite direction is no outlier', () => {
    const { fixes } = parkAtHome().move(2, 50).move(2, 50, { heading: 'west' });
    expectTripKm(
      fixes.map((fix) => ({ ...fix, speed: null })),
      [4],
    );
  });

  test('one fix per 55 s at 125 km/h is one complete trip', () => {
    expectTripKm(parkAtHome().move(40, 125, { intervalMs: 55_000 }).fixes, [40]);
  });

  test('fixes dated 1,024 weeks ago and 24 hours ahead change neither distance nor date', () => {
    const { fixes } = parkAtHome().move(5, 50);
    const offsetsMs: Record<number, number> = {
      30: -1024 * 7 * 1440 * millisecondsInMinute,
      50: 1440 * millisecondsInMinute,
    };
    const misdatedFixes = fixes.map((fix, index) => ({ ...fix, t: fix.t + (offsetsMs[index] ?? 0) }));
    let state = INITIAL_DETECTOR_STATE;
    misdatedFixes.forEach((fix, index) => (state = addFixes(state, [fix], fixes[index]?.t ?? 0).state));
    expect(advanceTime(state, START_TIME + 20 * millisecondsInMinute).events.at(-1)).toMatchObject({
      type: 'tripEnded',
      trip: { startAt: START_TIME + millisecondsInMinute, distanceMeters: expect.closeTo(5000, -1) },
    });
  });

  test.each([{ lat: NaN }, { lon: 181 }, { t: NaN }, { accuracy: -1 }])('a fix with %p is discarded', (fields) => {
    const fix = { t: START_TIME, lat: 52, lon: 7.8, speed: 0, accuracy: 5, ...fields };
    expect(addFixes(INITIAL_DETECTOR_STATE, [fix], START_TIME).state).toEqual(INITIAL_DETECTOR_STATE);
  });

  test('detection goes on after the clock was set back', () => {
    const { state } = addFixes(
      INITIAL_DETECTOR_STATE,
      new Scenario(START_TIME + 120 * millisecondsInMinute).rest(5).fixes,
      START_TIME,
    );
    const { fixes } = parkAtHome().move(3, 50);
    const finalState = fixes.reduce((previousState, fix) => addFixes(previousState, [fix], fix.t).state, state);
    expect(finalState.trip?.startAt).toBe(START_TIME + millisecondsInMinute);
  });
});

describe('poor reception', () => {
  test('fixes worse than 50 m add no distance', () => {
    const { fixes } = parkAtHome().move(5, 50).rest(1);
    expectTripKm(
      fixes.map((fix, index) => (index % 2 === 0 ? { ...fix, ...movePosition(fix, 300), accuracy: 51 } : fix)),
      [5],
    );
  });

  test('inaccurate fixes that keep moving hold the trip open', () => {
    expectTripKm(parkAtHome().move(2, 50).move(8, 50, { accuracy: 120 }).move(2, 50).fixes, [12]);
  });

  test('inaccurate fixes that stray after parking do not extend the trip', () => {
    const scenario = parkAtHome().move(3, 50);
    const arrivalTime = scenario.time;
    scenario.rest(2).move(0.5, 80, { accuracy: 200 }).move(0.45, 80, { accuracy: 200, heading: 'west' });
    const [trip] = detectTrips(scenario.move(0.03, 20, { accuracy: 50, heading: 'west' }).rest(6).fixes);
    expect(trip?.end?.t).toBe(arrivalTime + 5000);
  });

  test('a trip whose last part has only inaccurate fixes ends at the next accurate one', () => {
    expectTripKm(parkAtHome().move(2, 50).move(1, 50, { accuracy: 120 }).rest(3, { accuracy: 120 }).rest(9).fixes, [3]);
  });

  test('a corner that only inaccurate fixes saw counts as far as their accuracy proves it', () => {
    const scenario = parkAtHome().move(1, 50).move(2, 50, { accuracy: 100 });
    const [trip] = detectTrips(scenario.move(2, 50, { accuracy: 100, heading: 'north' }).move(1, 50).fixes);
    expect(trip?.km).toBeGreaterThan(5.6);
    expect(trip?.km).toBeLessThan(6);
  });
});
