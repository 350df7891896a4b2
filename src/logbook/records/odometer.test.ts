import { millisecondsInHour } from 'date-fns/constants';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { addOdometerReading, deleteOdometerReading, getVehicleOdometer, proposeOdometer } from './odometer';
import { fillOdometerGap } from './odometerGaps';
import { findPlainRecord } from './records';

/** Creates a reading of 1,000 km, a trip of 23.8 km an hour later, and advances the clock past it. */
async function createDeviceWithTrip() {
  const device = await createTestDevice();
  const { logbook, services, vehicle } = device;
  addOdometerReading(logbook, vehicle.id, 1000);
  const trip = addTrip(logbook, { startAt: services.clock.getTime() + millisecondsInHour, gpsKm: 23.8 });
  services.clock.advanceTime(5 * millisecondsInHour);
  return { ...device, trip };
}

test('the proposal continues from the last reading before the trip', async () => {
  const { logbook, vehicle, trip } = await createDeviceWithTrip();
  addOdometerReading(logbook, vehicle.id, 2000);

  expect(proposeOdometer(logbook, trip).values).toMatchObject({ startKm: 1000, endKm: 1024 });
});

test('filling a gap adds a manual draft with the missing km', async () => {
  const { logbook, vehicle } = await createDeviceWithTrip();
  addOdometerReading(logbook, vehicle.id, 1036);

  const trip = fillOdometerGap(logbook, vehicle.id, getVehicleOdometer(logbook, vehicle.id).gaps[0]);

  expect(trip).toMatchObject({ origin: 'manual', status: 'draft', odoStart: 1024, odoEnd: 1036 });
  expect(getVehicleOdometer(logbook, vehicle.id).gaps).toEqual([]);
});

test('deleting a mistyped reading restores the odometer of the vehicle', async () => {
  const { logbook, vehicle } = await createDeviceWithTrip();
  deleteOdometerReading(logbook, addOdometerReading(logbook, vehicle.id, 10_240));

  expect(findPlainRecord(logbook, 'vehicles', vehicle.id).odometerKm).toBe(1000);
});

test('a reading taken on arrival counts the trip that is still being recorded', async () => {
  const { logbook, services, vehicle } = await createDeviceWithTrip();
  addTrip(logbook, { startAt: services.clock.getTime() - millisecondsInHour, gpsKm: 12, status: 'recording' });

  addOdometerReading(logbook, vehicle.id, 1036);

  expect(getVehicleOdometer(logbook, vehicle.id).gaps).toEqual([]);
});

test('mistyped odometer values of a trip are a gap before that trip', async () => {
  const { logbook, services } = await createDeviceWithTrip();

  const trip = addTrip(logbook, {
    startAt: services.clock.getTime() - millisecondsInHour,
    odoStart: 1204,
    odoEnd: 1214,
  });

  expect(proposeOdometer(logbook, trip).gap).toMatchObject({ expectedKm: 1024, differenceKm: 180 });
});
