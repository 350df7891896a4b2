import { millisecondsInHour } from 'date-fns/constants';
import { calculateOdometer } from './odometer';

function createTrip(hour, gpsKm, odoStart = null, odoEnd = null) {
  return {
    id: `trip-${hour}`,
    startAt: hour * millisecondsInHour,
    endAt: (hour + 0.5) * millisecondsInHour,
    gpsKm,
    odoStart,
    odoEnd,
  };
}

function createReading(hour, odometerKm) {
  return {
    id: `reading-${hour}`,
    vehicleId: 'v',
    odometerKm,
    readAt: hour * millisecondsInHour,
    deleted: false,
    updatedAt: 0,
  };
}

test('a trip starts where the previous one ended', () => {
  const { valuesByTripId } = calculateOdometer([createTrip(1, 23.8), createTrip(2, 10)], [createReading(0, 1000)], 0);

  expect(valuesByTripId.get('trip-2')).toEqual({
    startKm: 1024,
    endKm: 1034,
    isStartComputed: true,
    isEndComputed: true,
  });
});

test('accepting every proposal accumulates no rounding error', () => {
  const readings = [createReading(0, 1000)];
  const trips = [];
  for (let hour = 1; hour <= 50; hour += 1) {
    const trip = createTrip(hour, 18.6);
    const proposal = calculateOdometer([...trips, trip], readings, 0).valuesByTripId.get(trip.id);
    trips.push({ ...trip, odoStart: proposal.startKm, odoEnd: proposal.endKm });
  }

  expect(calculateOdometer(trips, readings, 0)).toMatchObject({ currentKm: 1930, gaps: [] });
});

test('a trip before the first reading counts back from it', () => {
  const { valuesByTripId } = calculateOdometer([createTrip(1, 30)], [createReading(2, 1000)], 0);

  expect(valuesByTripId.get('trip-1')).toMatchObject({ startKm: 970, endKm: 1000 });
});

test('the first trip starts at fallbackKm if no value is known', () => {
  expect(calculateOdometer([createTrip(1, 30)], [], 500).currentKm).toBe(530);
});

test('a reading above the running value is a gap', () => {
  const { gaps } = calculateOdometer([createTrip(1, 100)], [createReading(0, 1000), createReading(5, 1112)], 0);

  expect(gaps).toEqual([
    {
      expectedKm: 1100,
      actualKm: 1112,
      differenceKm: 12,
      exceedsTolerance: true,
      fromTime: 1.5 * millisecondsInHour,
      toTime: 5 * millisecondsInHour,
      source: { type: 'reading', id: 'reading-5' },
    },
  ]);
});

test('a difference of at most 3 % is within the tolerance', () => {
  const { gaps } = calculateOdometer([createTrip(1, 970)], [createReading(0, 1000), createReading(5, 2000)], 0);

  expect(gaps).toMatchObject([{ differenceKm: 30, exceedsTolerance: false }]);
});

test('an odoStart below the previous odoEnd is a negative gap', () => {
  const { gaps } = calculateOdometer([createTrip(1, 20, 1000, 1020), createTrip(2, 10, 1015, 1025)], [], 0);

  expect(gaps).toMatchObject([{ differenceKm: -5, source: { type: 'trip', id: 'trip-2' } }]);
});

test('odometer values of a trip replace its GPS km without a gap', () => {
  expect(calculateOdometer([createTrip(1, 20, 1000, 1030)], [], 0)).toMatchObject({ currentKm: 1030, gaps: [] });
});
