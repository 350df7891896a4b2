import { addTrip, createTestDevice } from '../../../test/fixtures';
import { listChangeLogEntries } from './changeLog';
import { commitAppendedNote, commitDraft, confirmDraft } from './draftCommands';
import { readDraft, writeDraft } from './draftStore';
import { findOrCreatePartner, searchPartners } from '../records/partners';
import { savePlainRecord } from '../records/records';
import { editTrip, finaliseTrip } from './tripCommands';
import { getTrip } from './tripStore';

async function createTrip(fields = {}) {
  const { logbook } = await createTestDevice();
  const partner = findOrCreatePartner(logbook, 'Kranich GmbH');
  savePlainRecord(logbook, 'partners', { ...partner, defaultPurpose: 'Jour fixe' });
  return { logbook, partner, trip: addTrip(logbook, fields) };
}

async function createReviewedTrip() {
  const { logbook, partner } = await createTrip();
  const fields = { status: 'reviewed', category: 'business', purpose: 'Workshop', partnerId: partner.id };
  return { logbook, trip: addTrip(logbook, fields) };
}

function storeRawDraft(logbook, tripId, json) {
  logbook.database.runStatement('INSERT INTO drafts VALUES (?, ?, 0)', [tripId, json]);
}

test('many autosaves of one field give one log entry', async () => {
  const { logbook, trip } = await createReviewedTrip();
  ['K', 'Kick', 'Kickoff'].forEach((purpose) => writeDraft(logbook, trip.id, { purpose }));
  commitDraft(logbook, trip.id);

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([{ oldValue: 'Workshop', newValue: 'Kickoff' }]);
  expect(readDraft(logbook, trip.id)).toEqual({});
});

test('a commit keeps a concurrent change of another field', async () => {
  const { logbook, trip } = await createTrip();
  writeDraft(logbook, trip.id, { purpose: 'Kickoff' });
  editTrip(logbook, trip.id, { notes: 'From the tablet' });
  commitDraft(logbook, trip.id);

  expect(getTrip(logbook, trip.id)).toMatchObject({ purpose: 'Kickoff', notes: 'From the tablet' });
});

test.each([
  [{ odoStart: '12a' }, { odoStart: 'notANumber' }],
  [{ odoEnd: '48809,5' }, { odoEnd: 'tooManyDecimals' }],
  [{ purpose: 'x'.repeat(201) }, { purpose: 'tooLong' }],
  [{ purpose: ' ' }, { purpose: 'required' }],
  [{ partnerName: '' }, { partnerName: 'required' }],
  [{ partnerName: 'Nordl' }, { partnerName: 'unknownPartner' }],
])('an invalid value stays in the Draft while a valid one is committed (%#)', async (invalidFields, expectedErrors) => {
  const { logbook, trip } = await createReviewedTrip();
  const { errors } = commitDraft(logbook, trip.id, { ...invalidFields, notes: 'Detour' });

  expect(errors).toEqual(expectedErrors);
  expect(readDraft(logbook, trip.id)).toEqual(invalidFields);
  expect(getTrip(logbook, trip.id)).toMatchObject({ notes: 'Detour', purpose: 'Workshop' });
});

test('odometer values that are valid only together are committed together', async () => {
  const { logbook, trip } = await createTrip({ odoStart: 100, odoEnd: 110 });
  commitDraft(logbook, trip.id, { odoStart: '48.809', odoEnd: '48 833' });

  expect(getTrip(logbook, trip.id)).toMatchObject({ odoStart: 48_809, odoEnd: 48_833 });
});

test('an end value below the start value stays in the Draft', async () => {
  const { logbook, trip } = await createTrip();

  expect(commitDraft(logbook, trip.id, { odoStart: '100', odoEnd: '99' })).toEqual({
    draft: { odoEnd: '99' },
    errors: { odoEnd: 'belowOdoStart' },
  });
});

test('a reviewed private trip becomes a business trip only with purpose and partner', async () => {
  const { logbook, trip } = await createTrip({ status: 'reviewed', category: 'private' });
  const { draft } = commitDraft(logbook, trip.id, { category: 'business', purpose: 'Kickoff' });
  expect(getTrip(logbook, trip.id).category).toBe('private');

  commitDraft(logbook, trip.id, { ...draft, partnerName: 'Kranich GmbH' });
  expect(getTrip(logbook, trip.id).category).toBe('business');
});

test('a known partner is matched regardless of letter case', async () => {
  const { logbook, trip, partner } = await createTrip();
  commitDraft(logbook, trip.id, { partnerName: ' kranich gmbh' });

  expect(getTrip(logbook, trip.id).partnerId).toBe(partner.id);
});

test.each([
  ['', 'Jour fixe'],
  ['Kickoff', 'Kickoff'],
])('choosing a partner with a default purpose turns the purpose "%s" into "%s"', async (purpose, expected) => {
  const { logbook, trip } = await createTrip({ purpose });
  commitDraft(logbook, trip.id, { partnerName: 'Kranich GmbH' });

  expect(getTrip(logbook, trip.id).purpose).toBe(expected);
});

test('commitDraft creates no partner', async () => {
  const { logbook, trip } = await createTrip();
  commitDraft(logbook, trip.id, { partnerName: 'Nordl' });

  expect(searchPartners(logbook, 'Nordl')).toEqual([]);
});

test('confirmDraft creates no partner while the purpose is missing', async () => {
  const { logbook, trip } = await createTrip({ category: 'business' });
  confirmDraft(logbook, trip.id, { partnerName: 'Nordl' });

  expect(searchPartners(logbook, 'Nordl')).toEqual([]);
});

test('confirmDraft creates an unknown partner if nothing else is missing', async () => {
  const { logbook, trip } = await createTrip({ category: 'business', purpose: 'Kickoff' });
  confirmDraft(logbook, trip.id, { partnerName: 'Nordlicht' });

  expect(searchPartners(logbook, 'Nordlicht')).toMatchObject([{ id: getTrip(logbook, trip.id).partnerId }]);
});

test('a trip with an uncommitted Draft cannot be finalised', async () => {
  const { logbook, trip } = await createReviewedTrip();
  commitDraft(logbook, trip.id, { partnerName: 'Nordl' });

  expect(() => finaliseTrip(logbook, trip.id)).toThrow(expect.objectContaining({ code: 'unsavedDraft' }));
});

test('text typed into a trip that another device has finalised is logged as not applied', async () => {
  const { logbook, trip } = await createTrip({ status: 'finalised', category: 'private' });
  commitDraft(logbook, trip.id, { purpose: 'Kickoff', appendedNote: 'Parking' });

  expect(listChangeLogEntries(logbook, trip)).toMatchObject([
    { field: 'purpose', newValue: 'Kickoff', applied: false },
  ]);
  expect(readDraft(logbook, trip.id)).toEqual({ appendedNote: 'Parking' });
});

test('an appended note leaves the Draft', async () => {
  const { logbook, trip } = await createTrip({ status: 'finalised', category: 'private' });
  writeDraft(logbook, trip.id, { appendedNote: 'Parking' });
  commitAppendedNote(logbook, trip.id, { appendedNote: 'Parking' });

  expect(readDraft(logbook, trip.id)).toEqual({});
});

test('a Draft with broken JSON is recovered into the notes', async () => {
  const { logbook, trip } = await createTrip({ notes: 'Detour' });
  storeRawDraft(logbook, trip.id, '{"purpose":"Kick');

  expect(readDraft(logbook, trip.id)).toEqual({ notes: 'Detour\n{"purpose":"Kick' });
});

test('an unknown Draft field is recovered into the notes and the others are kept', async () => {
  const { logbook, trip } = await createTrip();
  storeRawDraft(logbook, trip.id, JSON.stringify({ purpose: 'Kickoff', client: 'Nordlicht' }));

  expect(readDraft(logbook, trip.id)).toEqual({ purpose: 'Kickoff', notes: 'Nordlicht' });
});
