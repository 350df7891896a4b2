import { startFakeApi, type FakeApi } from '../../dev/fakeApi/startFakeApi';
import { addTrip } from '../../test/fixtures';
import { dropResponse, interceptNextRequest, recordRequests, runDuringRequest } from '../../test/networkFaults';
import { createDevicePair, listNotAppliedValues, syncInOrder, type SyncTestDevice } from '../../test/signedInDevice';
import { readSyncedState } from '../../test/syncedState';
import type { Trip } from '../domain/trip';
import { writeDraft } from '../logbook/trips/draftStore';
import { countUnsentChanges } from '../logbook/outbox';
import { deleteTrip, editTrip, finaliseTrip, markTripReviewed } from '../logbook/trips/tripCommands';
import { mergeTrips, splitTrip } from '../logbook/trips/tripReplacements';
import { getTrip } from '../logbook/trips/tripStore';

const REVIEWED = { status: 'reviewed', category: 'private' } as const;

let api: FakeApi;
beforeAll(async () => {
  api = await startFakeApi();
});
afterAll(() => api.stop());

function split({ logbook }: SyncTestDevice, trip: Trip, firstKm: number) {
  return splitTrip(logbook, trip.id, firstKm * 10, []) as [Trip, Trip];
}

function addNextTrip({ logbook }: SyncTestDevice, previousTrip: Trip): Trip {
  const { category, simplifiedRoute, endAt } = previousTrip;
  return addTrip(logbook, { startAt: endAt + 360_000, gpsKm: 5, category, simplifiedRoute });
}

/** Asserts that both devices have sent everything and hold the same records, and returns the km of their trips. */
function listConvergedKm(first: SyncTestDevice, second: SyncTestDevice): number[] {
  expect([countUnsentChanges(first.logbook), countUnsentChanges(second.logbook)]).toEqual([0, 0]);
  expect(readSyncedState(second.logbook)).toEqual(readSyncedState(first.logbook));
  return readSyncedState(first.logbook).trips.map(({ gpsKm }) => gpsKm);
}

describe('an accepted replacement', () => {
  test('is one request, without a request for its never-synced source', async () => {
    const { first, trip } = await createDevicePair(api.url);
    split(first, addNextTrip(first, trip), 2);
    const requests = recordRequests(first);
    await first.sync();
    expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([
      'POST /trip-replacements',
      'POST /changelog',
    ]);
  });

  test('may build on earlier ones and be edited before it is sent', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    const [head, tail] = split(first, trip, 4);
    const mergedTrip = mergeTrips(first.logbook, head.id, split(first, tail, 1)[0].id);
    editTrip(first.logbook, mergedTrip.id, { purpose: 'Workshop' });
    await syncInOrder(first, second);
    expect(listConvergedKm(first, second)).toEqual([5, 5]);
    expect(getTrip(second.logbook, mergedTrip.id).purpose).toBe('Workshop');
  });

  test('is not repeated after a lost response, and adopts later edits of its parts', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    const [head] = split(first, trip, 4);
    interceptNextRequest(first, 'POST /trip-replacements', dropResponse);
    await first.syncEngine.requestSync();
    await second.sync();
    editTrip(second.logbook, head.id, { purpose: 'Workshop' });
    await syncInOrder(second, first, second);
    expect(listConvergedKm(first, second)).toEqual([4, 6]);
    expect(getTrip(first.logbook, head.id).purpose).toBe('Workshop');
  });

  test('may be made while the PUT of its source is in flight', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    editTrip(first.logbook, trip.id, { purpose: 'Workshop' });
    interceptNextRequest(
      first,
      'PUT /trips',
      runDuringRequest(() => split(first, trip, 4)),
    );
    await syncInOrder(first, second);
    expect(listConvergedKm(first, second)).toEqual([4, 6]);
  });

  test.each(['before', 'after'])('beats an edit of its source that syncs %s it', async (order) => {
    const { first, second, trip } = await createDevicePair(api.url);
    const [head] = split(first, trip, 4);
    editTrip(second.logbook, trip.id, { purpose: 'Workshop' });
    await (order === 'before' ? syncInOrder(second, first, second) : syncInOrder(first, second, first));
    expect(listConvergedKm(first, second)).toEqual([4, 6]);
    expect(listNotAppliedValues(second.logbook, head)).toEqual(['purpose: Workshop']);
  });

  test('gives way to a finalisation of its source that syncs after it', async () => {
    const { first, second, trip } = await createDevicePair(api.url, REVIEWED);
    editTrip(first.logbook, split(first, trip, 4)[0].id, { notes: 'Bakery' });
    finaliseTrip(second.logbook, trip.id);
    await syncInOrder(first, second, first);
    expect(listConvergedKm(first, second)).toEqual([10]);
    expect(listNotAppliedValues(first.logbook, trip).sort()).toEqual(['notes: Bakery', 'split: 4.0 + 6.0']);
  });
});

describe('a rejected replacement', () => {
  test('restores the finalised source, and keeps the text and log entries of the parts', async () => {
    const { first, second, trip } = await createDevicePair(api.url, REVIEWED);
    finaliseTrip(second.logbook, trip.id);
    const [head, tail] = split(first, trip, 4);
    editTrip(first.logbook, head.id, { purpose: 'Bakery' });
    writeDraft(first.logbook, tail.id, { notes: 'Half typed' });
    await syncInOrder(second, first, second);
    expect(listConvergedKm(first, second)).toEqual([10]);
    expect(new Set(listNotAppliedValues(second.logbook, trip))).toEqual(
      new Set(['split: 4.0 + 6.0', 'purpose: Bakery', 'notes: Half typed']),
    );
  });

  test('restores a never-synced source of a merge', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    deleteTrip(second.logbook, trip.id);
    const unsyncedTrip = addNextTrip(first, trip);
    editTrip(first.logbook, mergeTrips(first.logbook, trip.id, unsyncedTrip.id).id, { purpose: 'Workshop' });
    await syncInOrder(second, first, second);
    expect(listConvergedKm(first, second)).toEqual([5]);
    expect(listNotAppliedValues(second.logbook, unsyncedTrip)).toContain('purpose: Workshop');
  });

  test('takes the replacements that build on it along, and restores their other sources', async () => {
    const { first, second, trip } = await createDevicePair(api.url, { category: 'private' });
    const nextTrip = addNextTrip(first, trip);
    await syncInOrder(first, second);
    markTripReviewed(second.logbook, trip.id);
    finaliseTrip(second.logbook, trip.id);
    editTrip(second.logbook, nextTrip.id, { notes: 'From the second phone' });
    const [, tail] = split(first, trip, 4);
    editTrip(first.logbook, tail.id, { purpose: 'Before the merge' });
    mergeTrips(first.logbook, tail.id, nextTrip.id);
    await syncInOrder(second, first, second);
    expect(listConvergedKm(first, second)).toEqual([10, 5]);
    expect(getTrip(first.logbook, nextTrip.id).notes).toBe('From the second phone');
    expect(listNotAppliedValues(second.logbook, trip)).toContain('purpose: Before the merge');
  });

  test('leaves its text reachable from the parts of the split that synced first', async () => {
    const { first, second, trip } = await createDevicePair(api.url);
    const [winningHead] = split(second, trip, 3);
    editTrip(first.logbook, split(first, trip, 4)[0].id, { purpose: 'Bakery' });
    await syncInOrder(second, first, second);
    expect(listConvergedKm(first, second)).toEqual([3, 7]);
    expect(listNotAppliedValues(second.logbook, winningHead)).toContain('purpose: Bakery');
  });
});
