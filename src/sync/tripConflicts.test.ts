import { startFakeApi, type FakeApi } from '../../dev/fakeApi/startFakeApi';
import { addTrip } from '../../test/fixtures';
import { dropResponse, interceptNextRequest, recordRequests, runDuringRequest } from '../../test/networkFaults';
import { createDevicePair, listNotAppliedValues, syncInOrder } from '../../test/signedInDevice';
import type { Trip } from '../domain/trip';
import { readDraft, writeDraft } from '../logbook/trips/draftStore';
import { commitChange, type Logbook } from '../logbook/logbook';
import { countUnsentChanges } from '../logbook/outbox';
import { findOrCreatePartner } from '../logbook/records/partners';
import { appendTripNote, deleteTrip, editTrip, finaliseTrip, markTripReviewed } from '../logbook/trips/tripCommands';
import { findTrip, getTrip, writeTrip } from '../logbook/trips/tripStore';
import { listChangeLogEntries } from '../logbook/trips/changeLog';

const REVIEWED = { status: 'reviewed', category: 'private' } as const;

let api: FakeApi;
beforeAll(async () => {
  api = await startFakeApi();
});
afterAll(() => api.stop());

/** Writes as the recorder does, without the rules for a user's edit. */
function overwriteTrip(logbook: Logbook, tripId: string, fields: Partial<Trip>): void {
  commitChange(logbook, () => writeTrip(logbook, { ...getTrip(logbook, tripId), ...fields }));
}

describe.each(['earlier', 'later'])('two edits, of which the %s one syncs first', (firstToSync) => {
  async function syncConflictingEdits(earlierEdit: Partial<Trip>, laterEdit: Partial<Trip>) {
    const { first, second, trip } = await createDevicePair(api.url);
    editTrip(first.logbook, trip.id, earlierEdit);
    second.services.clock.advanceTime(60_000);
    editTrip(second.logbook, trip.id, laterEdit);
    await (firstToSync === 'earlier' ? syncInOrder(first, second, first) : syncInOrder(second, first, second));
    return { logbooks: [first.logbook, second.logbook], trip };
  }

  test('the later edit wins, and the other text is logged as not applied', async () => {
    const { logbooks, trip } = await syncConflictingEdits({ purpose: 'Earlier' }, { purpose: 'Later' });
    for (const logbook of logbooks) {
      expect(getTrip(logbook, trip.id).purpose).toBe('Later');
      expect(listNotAppliedValues(logbook, trip)).toEqual(['purpose: Earlier']);
    }
  });

  test('only what the loser changed and the winner lacks is logged', async () => {
    const sharedEdit = { category: 'business' } as const;
    const edits = [
      { ...sharedEdit, notes: 'Toll' },
      { ...sharedEdit, endAddress: 'Markt 3' },
    ] as const;
    const { logbooks, trip } = await syncConflictingEdits(...edits);
    for (const logbook of logbooks) expect(listNotAppliedValues(logbook, trip)).toEqual(['notes: Toll']);
  });
});

describe.each(['winner', 'loser'])('when the %s syncs first', (firstToSync) => {
  async function createPair(tripFields?: Partial<Trip>) {
    const { first: winner, second: loser, trip } = await createDevicePair(api.url, tripFields);
    loser.services.clock.advanceTime(600_000);
    const devices = firstToSync === 'winner' ? [winner, loser, winner] : [loser, winner, loser];
    return { winner, loser, trip, syncBoth: () => syncInOrder(...devices) };
  }

  test('finalising beats a later edit', async () => {
    const { winner, loser, trip, syncBoth } = await createPair(REVIEWED);
    finaliseTrip(winner.logbook, trip.id);
    editTrip(loser.logbook, trip.id, { notes: 'Too late' });
    await syncBoth();
    expect(getTrip(loser.logbook, trip.id)).toMatchObject({ status: 'finalised', notes: '' });
    expect(listNotAppliedValues(winner.logbook, trip)).toEqual(['notes: Too late']);
  });

  test('finalising beats a later deletion', async () => {
    const { winner, loser, trip, syncBoth } = await createPair({ category: 'private' });
    markTripReviewed(winner.logbook, trip.id);
    finaliseTrip(winner.logbook, trip.id);
    deleteTrip(loser.logbook, trip.id);
    await syncBoth();
    expect(getTrip(loser.logbook, trip.id).status).toBe('finalised');
  });

  test('a deletion beats a later edit', async () => {
    const { winner, loser, trip, syncBoth } = await createPair();
    deleteTrip(winner.logbook, trip.id);
    editTrip(loser.logbook, trip.id, { purpose: 'Workshop' });
    await syncBoth();
    expect(findTrip(loser.logbook, trip.id)).toBeUndefined();
    expect(listNotAppliedValues(winner.logbook, trip)).toEqual(['purpose: Workshop']);
  });
});

test('a lost partner is logged by name, although the winning device had not pulled it yet', async () => {
  const { first, second, trip } = await createDevicePair(api.url);
  editTrip(first.logbook, trip.id, { partnerId: findOrCreatePartner(first.logbook, 'Nordwerk GmbH').id });
  second.services.clock.advanceTime(60_000);
  editTrip(second.logbook, trip.id, { purpose: 'Workshop' });
  await syncInOrder(first, second);
  expect(listNotAppliedValues(second.logbook, trip)).toEqual(['partner: Nordwerk GmbH']);
});

test('a finalisation whose response was lost logs no conflict', async () => {
  const { first, trip } = await createDevicePair(api.url, REVIEWED);
  finaliseTrip(first.logbook, trip.id);
  interceptNextRequest(first, 'PUT /trips', dropResponse);
  await expect(first.sync()).rejects.toMatchObject({ kind: 'timeout' });
  await first.sync();
  expect(countUnsentChanges(first.logbook)).toBe(0);
  expect(listNotAppliedValues(first.logbook, trip)).toEqual([]);
});

test('a note appended to a finalised trip reaches the other device', async () => {
  const { first, second, trip } = await createDevicePair(api.url, { ...REVIEWED, status: 'finalised' });
  appendTripNote(first.logbook, trip.id, 'Detour');
  await syncInOrder(first, second);
  expect(listChangeLogEntries(second.logbook, trip)).toMatchObject([{ field: 'appendedNote', newValue: 'Detour' }]);
});

describe('an uncommitted Draft', () => {
  test('is logged as not applied if another device finalises the trip', async () => {
    const { first, second, trip } = await createDevicePair(api.url, REVIEWED);
    writeDraft(second.logbook, trip.id, { notes: 'Half typed' });
    finaliseTrip(first.logbook, trip.id);
    await syncInOrder(first, second, first);
    expect(readDraft(second.logbook, trip.id)).toEqual({});
    expect(listNotAppliedValues(first.logbook, trip)).toEqual(['notes: Half typed']);
  });

  test('is logged as not applied if another device deletes the trip', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    writeDraft(second.logbook, trip.id, { partnerName: 'Nordw' });
    deleteTrip(first.logbook, trip.id);
    await syncInOrder(first, second, first);
    expect(listNotAppliedValues(first.logbook, trip)).toEqual(['partner: Nordw']);
  });

  test('stays if another device edits the trip', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    writeDraft(second.logbook, trip.id, { notes: 'Half typed' });
    editTrip(first.logbook, trip.id, { purpose: 'Workshop' });
    await syncInOrder(first, second);
    expect(readDraft(second.logbook, trip.id)).toEqual({ notes: 'Half typed' });
  });
});

describe('while the PUT of a trip is in flight', () => {
  test('a further edit is not overwritten by the response', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    editTrip(first.logbook, trip.id, { purpose: 'Work' });
    interceptNextRequest(
      first,
      'PUT /trips',
      runDuringRequest(() => editTrip(first.logbook, trip.id, { purpose: 'Workshop' })),
    );
    await syncInOrder(first, second);
    expect(getTrip(second.logbook, trip.id).purpose).toBe('Workshop');
  });

  test('a deletion is not undone by the response', async () => {
    const { first, second } = await createDevicePair(api.url);
    const trip = addTrip(first.logbook);
    interceptNextRequest(
      first,
      'PUT /trips',
      runDuringRequest(() => deleteTrip(first.logbook, trip.id)),
    );
    await syncInOrder(first, second);
    expect([findTrip(first.logbook, trip.id), findTrip(second.logbook, trip.id)]).toEqual([undefined, undefined]);
  });

  test('a continued recording is not overwritten by the response', async () => {
    const { first } = await createDevicePair(api.url);
    const trip = addTrip(first.logbook);
    const continueRecording = () => overwriteTrip(first.logbook, trip.id, { status: 'recording', gpsKm: 14 });
    interceptNextRequest(first, 'PUT /trips', runDuringRequest(continueRecording));
    await first.sync();
    expect(getTrip(first.logbook, trip.id)).toMatchObject({ status: 'recording', gpsKm: 14 });
  });
});

describe('a draft that the recorder continues', () => {
  test('is not sent while it is being recorded', async () => {
    const { first } = await createDevicePair(api.url);
    overwriteTrip(first.logbook, addTrip(first.logbook).id, { status: 'recording' });
    const requests = recordRequests(first);
    await first.sync();
    expect(requests).toEqual(['GET /me']);
  });

  test('is not overwritten by a pull, and meets that copy as a conflict when it ends', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    overwriteTrip(first.logbook, trip.id, { status: 'recording', gpsKm: 14 });
    editTrip(second.logbook, trip.id, { purpose: 'Workshop' });
    await syncInOrder(second, first);
    first.services.clock.advanceTime(600_000);
    overwriteTrip(first.logbook, trip.id, { status: 'draft' });
    await syncInOrder(first, second);
    expect(getTrip(second.logbook, trip.id).gpsKm).toBe(14);
    expect(listNotAppliedValues(second.logbook, trip)).toEqual(['purpose: Workshop']);
  });
});
