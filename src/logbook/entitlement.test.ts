import { millisecondsInDay } from 'date-fns/constants';
import times from 'lodash/times';
import { addTrip, createTestDevice } from '../../test/fixtures';
import { getEntitlement, storeAccountPlan } from './entitlement';
import { deleteTrip } from './trips/tripCommands';

test('the twentieth trip uses up the free limit', async () => {
  const { logbook } = await createTestDevice();
  times(19, () => addTrip(logbook));
  expect(getEntitlement(logbook)).toMatchObject({ freeTripsLeft: 1, canAddTrip: true });

  addTrip(logbook);

  expect(getEntitlement(logbook)).toMatchObject({ freeTripsLeft: 0, canAddTrip: false });
});

test('a deleted trip still counts', async () => {
  const { logbook } = await createTestDevice();

  deleteTrip(logbook, addTrip(logbook).id);

  expect(getEntitlement(logbook).freeTripsLeft).toBe(19);
});

test("the server's count applies while the local database is empty, as after a reinstall", async () => {
  const { logbook } = await createTestDevice();

  storeAccountPlan(logbook, { freeTripsUsed: 20, premiumUntil: null });

  expect(getEntitlement(logbook).canAddTrip).toBe(false);
});

test('Premium holds without a server until the moment that it expires', async () => {
  const { logbook, services } = await createTestDevice();
  const premiumUntil = services.clock.getTime() + 30 * millisecondsInDay;
  storeAccountPlan(logbook, { freeTripsUsed: 25, premiumUntil });

  services.clock.setTime(premiumUntil - 1);
  expect(getEntitlement(logbook)).toMatchObject({ isPremium: true, canAddTrip: true });

  services.clock.setTime(premiumUntil);
  expect(getEntitlement(logbook)).toMatchObject({ isPremium: false, canAddTrip: false });
});
