import { addTrip, createTestDevice } from '../../../test/fixtures';
import { classifyTrips } from './reviewCommands';
import { REVIEW_REMINDER_ID } from './reviewReminder';

async function createDevice() {
  const device = await createTestDevice();
  return {
    ...device,
    addDraft: (startTime: string) => addTrip(device.logbook, { startAt: Date.parse(startTime) }),
    getReminder: () => device.services.notifications.scheduled.get(REVIEW_REMINDER_ID),
  };
}

test('the reminder is due at 18:00 on the day before the oldest draft is due', async () => {
  const { addDraft, getReminder } = await createDevice();
  addDraft('2027-01-11T08:00+01:00');
  addDraft('2027-01-08T08:00+01:00');

  expect(getReminder()).toMatchObject({ dueAt: Date.parse('2027-01-14T18:00+01:00'), target: { type: 'reviewQueue' } });
});

test('the reminder stays at 18:00 across the change to summer time', async () => {
  const { services, addDraft, getReminder } = await createDevice();
  services.clock.setTime(Date.parse('2027-03-25T12:00+01:00'));
  addDraft('2027-03-25T08:00+01:00');

  expect(getReminder()?.dueAt).toBe(Date.parse('2027-03-31T18:00+02:00'));
});

test('a draft whose reminder time has passed gets no second reminder', async () => {
  const { addDraft, getReminder } = await createDevice();
  addDraft('2027-01-04T08:00+01:00');

  expect(getReminder()).toBeUndefined();
});

test('reviewing the last draft cancels the reminder', async () => {
  const { logbook, addDraft, getReminder } = await createDevice();
  classifyTrips(logbook, [addDraft('2027-01-11T08:00+01:00').id], { category: 'private' });

  expect(getReminder()).toBeUndefined();
});

test('the reminder follows a change of language', async () => {
  const { runtime, addDraft, getReminder } = await createDevice();
  addDraft('2027-01-11T08:00+01:00');
  await runtime.i18n.changeLanguage('de');

  expect(getReminder()?.title).toBe('Fahrten sind morgen fällig');
});

test('signing out cancels the reminder', async () => {
  const { runtime, addDraft, getReminder } = await createDevice();
  addDraft('2027-01-11T08:00+01:00');
  await runtime.account.signOut();

  expect(getReminder()).toBeUndefined();
});
