import times from 'lodash/times';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { getLocalDate } from '../../domain/localTime';
import { createDefaultSchedule, createManualTripSchema } from '../../domain/manualTripForm';
import { listChangeLogEntries } from './changeLog';
import { getEntitlement } from '../entitlement';
import { addManualTrip, addManualTripsFromForm } from './manualTrips';
import { savePlainRecord } from '../records/records';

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

describe('the form', () => {
  async function createForm(now?: string) {
    const { logbook, fields } = await createDevice(now);
    const values = {
      ...createDefaultSchedule(logbook.clock),
      vehicleId: fields.vehicleId,
      companyId: fields.companyId,
      startAddress: 'Telgte',
      endAddress: 'Münster',
      km: '18,6 km',
      category: 'business',
      purpose: 'Workshop',
      partnerName: 'Kranich GmbH',
    };
    return { logbook, values };
  }

  test('the return trip swaps the addresses and keeps the rest', async () => {
    const { logbook, values } = await createForm();
    const [outbound, returnTrip] = addManualTripsFromForm(logbook, { ...values, hasReturnTrip: true });

    expect(returnTrip).toMatchObject({
      startAddress: 'Münster',
      endAddress: 'Telgte',
      gpsKm: 18.6,
      partnerId: outbound.partnerId,
    });
  });

  test('neither trip is stored if only one free trip is left', async () => {
    const { logbook, values } = await createForm();
    times(19, () => addTrip(logbook));

    expect(() => addManualTripsFromForm(logbook, { ...values, hasReturnTrip: true })).toThrow('no trips left');
    expect(getEntitlement(logbook).freeTripsLeft).toBe(1);
  });

  test('the name of a saved location gives its address and position', async () => {
    const { logbook, values } = await createForm();
    const home = { name: 'Home', kind: 'home', address: 'Lindenstraße 4', lat: 51.98, lon: 7.78, radiusMeters: 150 };
    savePlainRecord(logbook, 'savedLocations', { ...home, id: logbook.createId(), deleted: false });
    const [trip] = addManualTripsFromForm(logbook, { ...values, startAddress: 'home' });

    expect(trip).toMatchObject({ startAddress: 'Lindenstraße 4', startLat: 51.98, endLat: null });
  });

  test('a trip across New Year belongs to the old year', async () => {
    const { logbook, values } = await createForm();
    const [trip] = addManualTripsFromForm(logbook, {
      ...values,
      date: '2026-12-31',
      startTime: '23:40',
      endTime: '00:20',
    });

    expect(getLocalDate(trip.startAt, trip.startUtcOffsetMinutes)).toBe('2026-12-31');
    expect(trip.endAt - trip.startAt).toBe(40 * 60_000);
  });

  test('a trip from 01:50 CET to 03:10 CEST takes 20 minutes', async () => {
    const { logbook, values } = await createForm('2027-03-29T12:00+02:00');
    const [trip] = addManualTripsFromForm(logbook, {
      ...values,
      date: '2027-03-28',
      startTime: '01:50',
      endTime: '03:10',
    });

    expect(trip.endAt - trip.startAt).toBe(20 * 60_000);
    expect(trip).toMatchObject({ startUtcOffsetMinutes: 60, endUtcOffsetMinutes: 120 });
  });

  test.each([
    [{ km: '' }, ['km: required']],
    [{ km: '0' }, ['km: tooShort']],
    [{ km: '1.234' }, ['km: ambiguous']],
    [{ endAddress: ' ' }, ['endAddress: required']],
    [{ km: 'far', endTime: '12:01' }, ['km: notANumber', 'endTime: inFuture']],
    [{ date: '2026-03-29', startTime: '02:30' }, ['startTime: skippedTime']],
    [{ hasReturnTrip: true, returnTime: '10:15' }, ['returnTime: beforeArrival']],
    [{ hasReturnTrip: true, returnTime: '11:45' }, ['returnTime: inFuture']],
  ])('%j gives %j', async (invalidValues, expectedIssues) => {
    const { logbook, values } = await createForm();
    const { issues } = createManualTripSchema(logbook.clock).safeParse({ ...values, ...invalidValues }).error;

    expect(issues.map(({ path, message }) => `${path[0]}: ${message}`)).toEqual(expectedIssues);
  });
});
