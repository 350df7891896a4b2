import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';
import type { RequestInterceptor } from '../dev/fakes/fakeNetwork';
import { convertKmToTenths, type Trip } from '../src/domain/trip';
import { LogbookError } from '../src/logbook/errors';
import type { Logbook } from '../src/logbook/logbook';
import { hasUnsentTripChange } from '../src/logbook/outbox';
import { findOrCreatePartner } from '../src/logbook/records/partners';
import {
  appendTripNote,
  deleteTrip,
  editTrip,
  finaliseTrip,
  markTripReviewed,
} from '../src/logbook/trips/tripCommands';
import { listMergeOptions, mergeTrips, splitTrip } from '../src/logbook/trips/tripReplacements';
import { addTrip } from './fixtures';
import { answerWithError, dropRequest, dropResponse, runDuringRequest } from './networkFaults';
import { TEST_ROUTE, type SyncTestDevice } from './signedInDevice';
import { readSyncedState } from './syncedState';

const FIRST_START_TIME = Date.parse('2026-03-02T07:00:00Z');

/** What the users did and saw, against which the final state is checked. */
export interface History {
  addedKmTenths: number;
  deletedKmTenths: number;
  addedTripCount: number;
  textCount: number;
  /** Typed purposes that no user has overwritten or deleted while seeing them. */
  expectedTexts: Set<string>;
  seenEntryIds: Set<string>;
  /** Trips that the server had confirmed as finalised, as they were then. */
  finalisedTrips: Map<string, Trip>;
  /** Recorded trips that a user finalised. A part of a rejected split is not among them. */
  finalisedRecordedIds: Set<string>;
}

export function createHistory(): History {
  return {
    addedKmTenths: 0,
    deletedKmTenths: 0,
    addedTripCount: 0,
    textCount: 0,
    expectedTexts: new Set(),
    seenEntryIds: new Set(),
    finalisedTrips: new Map(),
    finalisedRecordedIds: new Set(),
  };
}

export function addSimulatedTrip(logbook: Logbook, history: History): void {
  const startAt = FIRST_START_TIME + history.addedTripCount * millisecondsInHour;
  const { gpsKm } = addTrip(logbook, { startAt, gpsKm: 16, category: 'private', simplifiedRoute: TEST_ROUTE });
  history.addedTripCount += 1;
  history.addedKmTenths += convertKmToTenths(gpsKm);
}

function createText(history: History): string {
  history.textCount += 1;
  return `[text ${history.textCount}]`;
}

function forgetTexts(history: History, { purpose }: Trip): void {
  [...history.expectedTexts]
    .filter((text) => purpose.includes(text))
    .forEach((text) => history.expectedTexts.delete(text));
}

const COMMANDS = {
  add: (logbook, _trip, history) => addSimulatedTrip(logbook, history),
  typePurpose(logbook, trip, history) {
    const purpose = createText(history);
    editTrip(logbook, trip.id, { purpose });
    forgetTexts(history, trip);
    history.expectedTexts.add(purpose);
  },
  chooseNewPartner(logbook, trip, history) {
    editTrip(logbook, trip.id, { partnerId: findOrCreatePartner(logbook, createText(history)).id });
  },
  review(logbook, trip) {
    markTripReviewed(logbook, trip.id);
  },
  finalise(logbook, trip, history) {
    if (trip.status === 'draft') markTripReviewed(logbook, trip.id);
    finaliseTrip(logbook, trip.id);
    if (trip.origin === 'recorded') history.finalisedRecordedIds.add(trip.id);
  },
  appendNote: (logbook, trip, history) => appendTripNote(logbook, trip.id, createText(history)),
  delete(logbook, trip, history) {
    deleteTrip(logbook, trip.id);
    forgetTexts(history, trip);
    history.deletedKmTenths += convertKmToTenths(trip.gpsKm);
  },
  split(logbook, trip) {
    splitTrip(logbook, trip.id, Math.floor(convertKmToTenths(trip.gpsKm) / 2), []);
  },
  merge(logbook, trip) {
    const option = listMergeOptions(logbook, trip.id).find(({ blocker }) => !blocker);
    if (option) mergeTrips(logbook, trip.id, option.adjacentTrip.id);
  },
} satisfies Record<string, (logbook: Logbook, trip: Trip, history: History) => void>;

const FAULTS = { dropRequest, dropResponse, internalError: answerWithError(500), unavailable: answerWithError(503) };

const commandArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(COMMANDS) as (keyof typeof COMMANDS)[]), 'typePurpose', 'typePurpose', 'split'),
  tripIndex: fc.nat(11),
});

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Element n says what happens to the nth request of a sync: nothing, a fault, or a command while it is in flight. */
const requestEventsArbitrary = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[]), 'dropResponse') },
    { weight: 1, arbitrary: commandArbitrary },
  ),
  { maxLength: 6 },
);

export const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 14, arbitrary: fc.record({ command: commandArbitrary }) },
    { weight: 6, arbitrary: fc.record({ sync: requestEventsArbitrary }) },
    { weight: 1, arbitrary: fc.record({ isOnline: fc.boolean() }) },
    {
      weight: 1,
      arbitrary: fc.record({ clockShiftMs: fc.integer({ min: -3 * millisecondsInHour, max: 3 * millisecondsInHour }) }),
    },
  ),
});

type Action = (typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never)['action'];

function runCommand(logbook: Logbook, history: History, { name, tripIndex }: Command): void {
  const { trips } = readSyncedState(logbook);
  const trip = trips[tripIndex % trips.length];
  try {
    if (trip) COMMANDS[name](logbook, trip, history);
    else addSimulatedTrip(logbook, history);
  } catch (error) {
    // A random command may not suit the trip's status.
    if (!(error instanceof LogbookError)) throw error;
  }
}

function observeDevice(logbook: Logbook, history: History): void {
  const { trips, entries } = readSyncedState(logbook);
  entries.forEach(({ id }) => history.seenEntryIds.add(id));
  trips
    .filter(
      ({ id, status }) =>
        status === 'finalised' && !hasUnsentTripChange(logbook, id) && !history.finalisedTrips.has(id),
    )
    .forEach((trip) => history.finalisedTrips.set(trip.id, trip));
}

export async function runAction({ logbook, services, syncEngine }: SyncTestDevice, history: History, action: Action) {
  if ('command' in action) runCommand(logbook, history, action.command);
  if ('isOnline' in action) services.network.setOnline(action.isOnline);
  if ('clockShiftMs' in action) services.clock.advanceTime(action.clockShiftMs);
  if ('sync' in action) {
    const interceptors = action.sync.map((event): RequestInterceptor | null =>
      typeof event === 'string' ? FAULTS[event] : event && runDuringRequest(() => runCommand(logbook, history, event)),
    );
    services.network.setInterceptor((config, send) => interceptors.shift()?.(config, send) ?? send());
    await syncEngine.requestSync();
    services.network.setInterceptor(undefined);
    expect(syncEngine.statusStore.getState().failure).not.toBe('device');
  }
  services.clock.advanceTime(1000);
  observeDevice(logbook, history);
}
