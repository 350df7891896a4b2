import times from 'lodash/times';
import { addTrip, createTestDevice } from '../../test/fixtures';
import { getLocalDate } from '../domain/localTime';
import { listChangeLogEntries } from './changeLog';
import { getEntitlement } from './entitlement';
import { addManualTrip } from './manualTrips';

async function createDevice(now = '2027-01-11T12:00+01:00') {
  const { logbook, vehicle, company } = await createTestDevice({ startTime: Date.parse(now) });
  const fields = {
    vehicleId: vehicle.id,
    companyId: company.id,
    startAt: Date.parse('2027-01-11T08:00+01:00'),
    endAt: Date.parse('2027-01-11T08:30+01:00'),
    gpsKm: 18.6,
  };
  return { logbook, fields };
}

test('a manual trip is a draft that uses one free trip', async () => {
  const { logbook, fields } = await createDevice();

  expect(addManualTrip(logbook, fields)).toMatchObject({ status: 'draft', origin: 'manual', gpsKm: 18.6 });
  expect(getEntitlement(logbook).freeTripsLeft).toBe(19);
});

test('the creation of a manual trip is logged', async () => {
  const { logbook, fields } = await createDevice();
  const trip = addManualTrip(logbook, fields);

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ field: 'status', oldValue: '', newValue: 'draft' }]);
});

test.each([
  ['ends in the future', { endAt: Date.parse('2027-01-11T12:01+01:00') }, 'endAt'],
  ['ends before it starts', { endAt: Date.parse('2027-01-11T07:59+01:00') }, 'endAt'],
  ['has no distance', { gpsKm: 0 }, 'gpsKm is 0'],
])('a manual trip that %s is refused', async (_description, invalidFields, expectedMessage) => {
  const { logbook, fields } = await createDevice();

  expect(() => addManualTrip(logbook, { ...fields, ...invalidFields })).toThrow(expectedMessage);
});

test('a manual trip is refused at the free limit', async () => {
  const { logbook, fields } = await createDevice();
  times(20, () => addTrip(logbook));

  expect(() => addManualTrip(logbook, fields)).toThrow(expect.objectContaining({ code: 'freeLimitReached' }));
});

test('a manual trip across New Year belongs to the old year', async () => {
  const { logbook, fields } = await createDevice();
  const startAt = Date.parse('2026-12-31T23:40+01:00');
  const trip = addManualTrip(logbook, { ...fields, startAt, endAt: Date.parse('2027-01-01T00:20+01:00') });

  expect(getLocalDate(trip.startAt, trip.startUtcOffsetMinutes)).toBe('2026-12-31');
});

test('a manual trip across the start of summer time stores both UTC offsets', async () => {
  const { logbook, fields } = await createDevice('2027-03-29T12:00+02:00');
  const startAt = Date.parse('2027-03-28T01:50+01:00');
  const trip = addManualTrip(logbook, { ...fields, startAt, endAt: Date.parse('2027-03-28T03:10+02:00') });

  expect(trip).toMatchObject({ startUtcOffsetMinutes: 60, endUtcOffsetMinutes: 120 });
});
