import { millisecondsInHour } from 'date-fns/constants';
import { addTrip, createTestDevice } from '../../../test/fixtures';
import { listChangeLogEntries } from './changeLog';
import { getEntitlement } from '../entitlement';
import { findOrCreatePartner } from '../records/partners';
import { savePlainRecord } from '../records/records';
import { appendTripNote, deleteTrip, editTrip, finaliseTrip, markTripReviewed, reopenTrip } from './tripCommands';
import { findTrip, getTrip } from './tripStore';

async function createBusinessTrip(status) {
  const device = await createTestDevice();
  const partner = findOrCreatePartner(device.logbook, 'Kranich GmbH');
  const trip = addTrip(device.logbook, { category: 'business', purpose: 'Workshop', partnerId: partner.id, status });
  return { ...device, partner, trip };
}

test('a business trip without a purpose stays a draft', async () => {
  const { logbook, trip } = await createBusinessTrip('draft');
  editTrip(logbook, trip.id, { purpose: '  ' });

  expect(() => markTripReviewed(logbook, trip.id)).toThrow('purpose: required');
  expect(getTrip(logbook, trip.id).status).toBe('draft');
});

test('an edit of a draft is not logged', async () => {
  const { logbook, trip } = await createBusinessTrip('draft');
  editTrip(logbook, trip.id, { purpose: 'Kickoff' });

  expect(listChangeLogEntries(logbook, trip)).toEqual([]);
});

test('an edit of a reviewed trip is logged with both values, time and device', async () => {
  const { logbook, trip } = await createBusinessTrip('reviewed');
  editTrip(logbook, trip.id, { purpose: 'Kickoff' });

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([
    { field: 'purpose', oldValue: 'Workshop', newValue: 'Kickoff', at: logbook.clock.getTime(), deviceName: 'Pixel 9' },
  ]);
});

test('an edit of a reopened trip is logged', async () => {
  const { logbook, trip } = await createBusinessTrip('draft');
  markTripReviewed(logbook, trip.id);
  reopenTrip(logbook, trip.id);
  editTrip(logbook, trip.id, { purpose: 'Kickoff' });

  expect(listChangeLogEntries(logbook, trip)[0]).toMatchObject({ field: 'purpose', newValue: 'Kickoff' });
});

test('a partner change is logged by name', async () => {
  const { logbook, trip } = await createBusinessTrip('reviewed');
  editTrip(logbook, trip.id, { partnerId: findOrCreatePartner(logbook, 'Nordlicht').id });

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ oldValue: 'Kranich GmbH', newValue: 'Nordlicht' }]);
});

test('odoEnd below odoStart is refused', async () => {
  const { logbook, trip } = await createBusinessTrip('draft');

  expect(() => editTrip(logbook, trip.id, { odoStart: 100, odoEnd: 99 })).toThrow('odoEnd: belowOdoStart');
});

test('updatedAt rises although the clock is set back', async () => {
  const { logbook, trip, services } = await createBusinessTrip('draft');
  services.clock.advanceTime(-millisecondsInHour);

  expect(editTrip(logbook, trip.id, { notes: 'Detour' }).updatedAt).toBe(trip.updatedAt + 1);
});

test('renaming a partner does not change a finalised trip', async () => {
  const { logbook, trip, partner } = await createBusinessTrip('reviewed');
  finaliseTrip(logbook, trip.id);
  savePlainRecord(logbook, 'partners', { ...partner, name: 'Renamed' });

  expect(getTrip(logbook, trip.id).finalisedPartnerName).toBe('Kranich GmbH');
});

test.each([
  ['editTrip', (logbook, tripId) => editTrip(logbook, tripId, { purpose: 'Other' })],
  ['reopenTrip', reopenTrip],
  ['deleteTrip', deleteTrip],
])('%s refuses a finalised trip', async (_name, runCommand) => {
  const { logbook, trip } = await createBusinessTrip('finalised');

  expect(() => runCommand(logbook, trip.id)).toThrow('has status finalised');
  expect(getTrip(logbook, trip.id)).toEqual(trip);
});

test('a note appended to a finalised trip is a log entry', async () => {
  const { logbook, trip } = await createBusinessTrip('finalised');
  appendTripNote(logbook, trip.id, 'Parking fee paid');

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ field: 'appendedNote', newValue: 'Parking fee paid' }]);
});

test('a deleted draft still counts towards the free limit', async () => {
  const { logbook, trip } = await createBusinessTrip('draft');
  deleteTrip(logbook, trip.id);

  expect(findTrip(logbook, trip.id)).toBeUndefined();
  expect(getEntitlement(logbook).freeTripsLeft).toBe(19);
});
