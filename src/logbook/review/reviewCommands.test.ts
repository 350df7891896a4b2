import { addTrip, createTestDevice } from '../../../test/fixtures';
import { buildRoute, CLIENT, HOME } from '../../../test/routeFixtures';
import { listChangeLogEntries } from '../trips/changeLog';
import { writeDraft } from '../trips/draftStore';
import { searchPartners } from '../records/partners';
import { acceptSuggestions, classifyTrips, finaliseTrips, undoTripChanges } from './reviewCommands';
import { listSuggestedTrips } from './reviewQueue';
import { editTrip } from '../trips/tripCommands';
import { getTrip } from '../trips/tripStore';

const WORKSHOP = { category: 'business', purpose: 'Workshop', partnerName: 'Kranich GmbH' } as const;

/** Creates a reviewed visit to the client, and drafts of a second visit and its way back. */
async function createDrafts() {
  const { logbook } = await createTestDevice();
  classifyTrips(logbook, [addTrip(logbook, buildRoute(HOME, CLIENT, '01-04T09:00')).id], WORKSHOP);
  const outbound = addTrip(logbook, buildRoute(HOME, CLIENT, '01-11T08:00'));
  const wayBack = addTrip(logbook, buildRoute(CLIENT, HOME, '01-11T10:00'));
  return { logbook, outbound, wayBack };
}

test('accepting suggestions marks a trip and its way back reviewed', async () => {
  const { logbook, outbound, wayBack } = await createDrafts();
  acceptSuggestions(logbook, listSuggestedTrips(logbook));

  const expected = { status: 'reviewed', category: 'business', purpose: 'Workshop' };
  expect([getTrip(logbook, outbound.id), getTrip(logbook, wayBack.id)]).toMatchObject([expected, expected]);
});

test('a draft that arrives after the user has seen the list is not accepted', async () => {
  const { logbook } = await createDrafts();
  const seenTrips = listSuggestedTrips(logbook);
  const laterDraft = addTrip(logbook, buildRoute(HOME, CLIENT, '01-11T11:00'));
  acceptSuggestions(logbook, seenTrips);

  expect(getTrip(logbook, laterDraft.id).status).toBe('draft');
});

test('a purpose that arrives after the user has seen the suggestion is not overwritten', async () => {
  const { logbook, outbound } = await createDrafts();
  const seenTrips = listSuggestedTrips(logbook);
  editTrip(logbook, outbound.id, { purpose: 'Photo shoot' });

  expect(acceptSuggestions(logbook, seenTrips).skippedTrips).toContainEqual({
    tripId: outbound.id,
    reason: 'tripChanged',
  });
  expect(getTrip(logbook, outbound.id).purpose).toBe('Photo shoot');
});

test('undo restores the unclassified draft', async () => {
  const { logbook, outbound } = await createDrafts();
  undoTripChanges(logbook, acceptSuggestions(logbook, listSuggestedTrips(logbook)).changes);

  expect(getTrip(logbook, outbound.id)).toEqual({ ...outbound, updatedAt: expect.any(Number) });
});

test('undo is recorded in the change log', async () => {
  const { logbook, outbound } = await createDrafts();
  undoTripChanges(logbook, classifyTrips(logbook, [outbound.id], { category: 'private' }).changes);

  const newValues = listChangeLogEntries(logbook, outbound).map(({ newValue }) => newValue);
  expect(newValues).toEqual(['unclassified', 'draft', 'reviewed']);
});

test('undo leaves a trip that was edited in the meantime', async () => {
  const { logbook, outbound } = await createDrafts();
  const { changes } = classifyTrips(logbook, [outbound.id], WORKSHOP);
  editTrip(logbook, outbound.id, { purpose: 'Handover' });
  undoTripChanges(logbook, changes);

  expect(getTrip(logbook, outbound.id)).toMatchObject({ status: 'reviewed', purpose: 'Handover' });
});

test('classifying skips a finalised trip and one with uncommitted text', async () => {
  const { logbook, outbound, wayBack } = await createDrafts();
  const finalised = addTrip(logbook, { category: 'private', status: 'finalised' });
  writeDraft(logbook, wayBack.id, { purpose: 'Pho' });

  expect(classifyTrips(logbook, [finalised.id, wayBack.id, outbound.id], WORKSHOP)).toMatchObject({
    changes: [{ tripId: outbound.id }],
    skippedTrips: [
      { tripId: finalised.id, reason: 'tripFinalised' },
      { tripId: wayBack.id, reason: 'unsavedDraft' },
    ],
  });
});

test('a refused classification creates no partner', async () => {
  const { logbook, outbound } = await createDrafts();
  classifyTrips(logbook, [outbound.id], { ...WORKSHOP, purpose: ' ', partnerName: 'Nordlicht' });

  expect(searchPartners(logbook, 'Nordlicht')).toEqual([]);
});

test('finalising skips drafts', async () => {
  const { logbook, outbound, wayBack } = await createDrafts();
  classifyTrips(logbook, [outbound.id], WORKSHOP);

  expect(finaliseTrips(logbook, [outbound.id, wayBack.id])).toMatchObject({
    changes: [{ tripId: outbound.id, after: { status: 'finalised' } }],
    skippedTrips: [{ tripId: wayBack.id, reason: 'wrongStatus' }],
  });
});

test('a storage failure rolls back the whole bulk command', async () => {
  const { logbook, outbound, wayBack } = await createDrafts();
  logbook.database.executeScript(`CREATE TRIGGER fail_update BEFORE UPDATE ON trips WHEN NEW.id = '${wayBack.id}'
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

  expect(() => classifyTrips(logbook, [outbound.id, wayBack.id], WORKSHOP)).toThrow('disk full');
  expect(getTrip(logbook, outbound.id).status).toBe('draft');
});
