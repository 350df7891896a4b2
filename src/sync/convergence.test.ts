import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { GO_SERVER_START_TIMEOUT_MS, startGoServer, type GoServer } from '../../test/goServer';
import { createOnboardedDevice, signInTestDevice, syncInOrder } from '../../test/signedInDevice';
import { readSyncedState } from '../../test/syncedState';
import { addSimulatedTrip, createHistory, runAction, stepArbitrary, type History } from '../../test/syncSimulation';
import { convertKmToTenths, type Trip } from '../domain/trip';
import { countUnsentChanges } from '../logbook/outbox';

const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 20_270_111);
const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 20);
const TIMEOUT_PER_RUN_MS = 15_000;

type SyncedState = ReturnType<typeof readSyncedState>;

let server: GoServer;
beforeAll(async () => {
  server = await startGoServer();
}, GO_SERVER_START_TIMEOUT_MS);
afterAll(() => server?.stop());

function sumKmTenths(trips: Trip[]): number {
  return sumBy(trips, ({ gpsKm }) => convertKmToTenths(gpsKm));
}

/** Only a user's deletion removes km. Only finalising a trip that was split or merged elsewhere duplicates some. */
function expectKmConserved({ trips }: SyncedState, history: History): void {
  const sourceIds = trips.flatMap(({ sourceTripIds }) => sourceTripIds);
  const restoredSources = trips.filter(({ id, status }) => status === 'finalised' && sourceIds.includes(id));
  expect(sumKmTenths(trips)).toBeGreaterThanOrEqual(history.addedKmTenths - history.deletedKmTenths);
  expect(sumKmTenths(trips)).toBeLessThanOrEqual(history.addedKmTenths + sumKmTenths(restoredSources));
}

function expectNothingLost({ trips, entries }: SyncedState, history: History): void {
  const storedText = JSON.stringify([trips, entries]);
  expect([...history.expectedTexts].filter((text) => !storedText.includes(text))).toEqual([]);
  expect(entries.map(({ id }) => id)).toEqual(expect.arrayContaining([...history.seenEntryIds]));
}

/** Each appended note has a unique text. */
function expectNoDuplicateNotes({ entries }: SyncedState): void {
  const notes = entries
    .filter(({ field, applied }) => field === 'appendedNote' && applied)
    .map(({ newValue }) => newValue);
  expect(notes).toEqual([...new Set(notes)]);
}

function expectFinalisedTripsUnchanged({ trips }: SyncedState, history: History): void {
  const finalisedIds = trips.filter(({ status }) => status === 'finalised').map(({ id }) => id);
  expect(trips).toEqual(expect.arrayContaining([...history.finalisedTrips.values()]));
  expect(finalisedIds).toEqual(expect.arrayContaining([...history.finalisedRecordedIds]));
}

const property = fc.asyncProperty(
  fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' }),
  async (steps) => {
    const history = createHistory();
    const first = await createOnboardedDevice(server.url);
    const second = await signInTestDevice(server.url, first.email);
    times(3, () => addSimulatedTrip(first.logbook, history));
    await syncInOrder(first, second);

    for (const { deviceIndex, action } of steps) await runAction(deviceIndex === 0 ? first : second, history, action);
    [first, second].forEach(({ services }) => services.network.setOnline(true));
    await syncInOrder(first, second, first, second);

    const state = readSyncedState(first.logbook);
    const account = await first.workspace.api.getAccount();
    const serverEntries = await first.workspace.api.listRecords('changeLogEntries', { since: 0 });
    expect([countUnsentChanges(first.logbook), countUnsentChanges(second.logbook)]).toEqual([0, 0]);
    expect(readSyncedState(second.logbook)).toEqual(state);
    expect([account.freeTripsUsed, serverEntries.records.length]).toEqual([
      history.addedTripCount,
      state.entries.length,
    ]);
    expectKmConserved(state, history);
    expectNothingLost(state, history);
    expectNoDuplicateNotes(state);
    expectFinalisedTripsUnchanged(state, history);
  },
);

test(
  'two devices converge and lose nothing under random edits, outages, lost responses, 5xx answers and skewed clocks',
  () => fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
