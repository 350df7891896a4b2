import isEmpty from 'lodash/isEmpty';
import uniq from 'lodash/uniq';
import { selectRecords } from '../../db/table';
import { tripsTable } from '../../db/tables';
import { convertKmToTenths, getLegalKmTenths, type Trip } from '../../domain/trip';
import { calculateMergedTrip, findMergeBlocker, type MergeBlocker } from '../../domain/tripMerge';
import { calculateSplitParts, canSplitTrip, type TimedPosition } from '../../domain/tripSplit';
import { appendChangeLogEntry, listFieldChanges } from './changeLog';
import { commitWholeDraft, findDraftErrors, getPartnerName } from './draftCommands';
import { readDraft } from './draftStore';
import { LogbookError } from '../errors';
import { commitChange, type Logbook } from '../logbook';
import { findTrip, getTripInStatus, replaceTrips } from './tripStore';

export type MergeDirection = 'previous' | 'next';

export interface MergeOption {
  direction: MergeDirection;
  adjacentTrip: Trip;
  /** The trips in chronological order. */
  sources: [Trip, Trip];
  mergedTrip: Trip;
  blocker: MergeBlocker | 'unsavedDraft' | undefined;
}

const ADJACENT_TRIP_CLAUSES: Record<MergeDirection, string> = {
  previous: '(start_at, end_at, id) < (?, ?, ?) ORDER BY start_at DESC, end_at DESC, id DESC',
  next: '(start_at, end_at, id) > (?, ?, ?) ORDER BY start_at, end_at, id',
};

function createDerivedTrip(logbook: Logbook, fields: Trip, sources: Trip[]): Trip {
  const sourceTripIds = uniq(sources.flatMap((source) => [...source.sourceTripIds, source.id]));
  return { ...fields, id: logbook.createId(), origin: 'derived', sourceTripIds, revision: 0 };
}

function formatLoggedKm(trips: Trip[]): string {
  return trips.map((trip) => (getLegalKmTenths(trip) / 10).toFixed(1)).join(' + ');
}

/** Replaces a draft or reviewed trip with two parts, of which the first has `firstKmTenths` of GPS km. */
export function splitTrip(logbook: Logbook, tripId: string, firstKmTenths: number, waypoints: TimedPosition[]): Trip[] {
  return commitChange(logbook, () => {
    getTripInStatus(logbook, tripId, ['draft', 'reviewed']);
    const source = commitWholeDraft(logbook, tripId);
    const maxKmTenths = convertKmToTenths(source.gpsKm) - 1;
    if (!canSplitTrip(source) || !Number.isInteger(firstKmTenths) || firstKmTenths < 1 || firstKmTenths > maxKmTenths) {
      throw new LogbookError('invalidTrip', `firstKmTenths is ${firstKmTenths}; expected 1 to ${maxKmTenths}`);
    }
    const { getUtcOffsetMinutes } = logbook.clock;
    const parts = calculateSplitParts(source, { firstKmTenths, waypoints, getUtcOffsetMinutes });
    const derivedTrips = parts.map((part) => createDerivedTrip(logbook, part, [source]));
    const storedTrips = replaceTrips(logbook, { sources: [source], derivedTrips });
    const change = { field: 'split', oldValue: formatLoggedKm([source]), newValue: formatLoggedKm(parts) } as const;
    storedTrips.forEach(({ id }) => appendChangeLogEntry(logbook, { tripId: id, ...change }));
    return storedTrips;
  });
}

function findMergeOption(logbook: Logbook, trip: Trip, direction: MergeDirection): MergeOption | undefined {
  const [adjacentTrip] = selectRecords(
    logbook.database,
    tripsTable,
    `WHERE vehicle_id = ? AND ${ADJACENT_TRIP_CLAUSES[direction]} LIMIT 1`,
    [trip.vehicleId, trip.startAt, trip.endAt, trip.id],
  );
  if (!adjacentTrip) return undefined;
  const sources: [Trip, Trip] = direction === 'previous' ? [adjacentTrip, trip] : [trip, adjacentTrip];
  const mergedTrip = calculateMergedTrip(...sources, getPartnerName(logbook, sources[1]));
  const isDraftValid = isEmpty(findDraftErrors(logbook, adjacentTrip, readDraft(logbook, adjacentTrip.id)));
  const blocker = findMergeBlocker(...sources, mergedTrip) ?? (isDraftValid ? undefined : 'unsavedDraft');
  return { direction, adjacentTrip, sources, mergedTrip, blocker };
}

/** Lists the previous and the next trip of the same vehicle, each with the result of merging it. */
export function listMergeOptions(logbook: Logbook, tripId: string): MergeOption[] {
  const trip = findTrip(logbook, tripId);
  if (!trip) return [];
  return (['previous', 'next'] as const).flatMap((direction) => findMergeOption(logbook, trip, direction) ?? []);
}

/** Logs each value of `source` that `mergedTrip` does not contain, such as the address of the stop. */
function logReplacedValues(logbook: Logbook, source: Trip, mergedTrip: Trip): void {
  listFieldChanges(logbook, source, mergedTrip)
    .filter(({ field }) => field !== 'purpose' && field !== 'notes')
    .filter(({ field, oldValue }) => oldValue !== '' && !(field === 'category' && oldValue === 'unclassified'))
    .forEach((change) => appendChangeLogEntry(logbook, { tripId: mergedTrip.id, ...change }));
}

/** Replaces two consecutive drafts of one vehicle with one draft, and returns it. */
export function mergeTrips(logbook: Logbook, tripId: string, adjacentTripId: string): Trip {
  return commitChange(logbook, () => {
    for (const id of [tripId, adjacentTripId]) {
      getTripInStatus(logbook, id, ['draft']);
      commitWholeDraft(logbook, id);
    }
    const option = listMergeOptions(logbook, tripId).find(({ adjacentTrip }) => adjacentTrip.id === adjacentTripId);
    if (!option || option.blocker) {
      const reason = option?.blocker ?? 'notAdjacent';
      throw new LogbookError('invalidTrip', `Trips ${tripId} and ${adjacentTripId} cannot be merged (${reason})`);
    }
    const { sources } = option;
    const mergedTrip = createDerivedTrip(logbook, option.mergedTrip, sources);
    replaceTrips(logbook, { sources, derivedTrips: [mergedTrip] });
    sources.forEach((source) => logReplacedValues(logbook, source, mergedTrip));
    appendChangeLogEntry(logbook, {
      tripId: mergedTrip.id,
      field: 'merge',
      oldValue: formatLoggedKm(sources),
      newValue: formatLoggedKm([mergedTrip]),
    });
    return getTripInStatus(logbook, mergedTrip.id, ['draft']);
  });
}
