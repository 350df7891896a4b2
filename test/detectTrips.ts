import { millisecondsInMinute } from 'date-fns/constants';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import { Scenario } from '../dev/drives/scenario';
import { addFixes, advanceTime } from '../src/domain/detection/detector';
import type { LocationFix } from '../src/domain/detection/locationFix';
import { INITIAL_DETECTOR_STATE, type DetectionEvent } from '../src/domain/detection/state';
import { isConfirmed } from '../src/domain/detection/tripStart';

export const START_TIME = Date.parse('2027-01-11T08:00:00Z');

/** Returns the confirmed trips after all batches and ten further minutes. */
export function detectTripsInBatches(batches: LocationFix[][]) {
  const now = sortBy(batches.flat(), 't').at(-1)?.t ?? START_TIME;
  const events: DetectionEvent[] = [];
  let state = INITIAL_DETECTOR_STATE;
  for (const batch of batches) {
    const detection = addFixes(state, batch, now);
    state = detection.state;
    events.push(...detection.events);
  }
  events.push(...advanceTime(state, now + 10 * millisecondsInMinute).events);
  return events
    .flatMap((event) => (event.type === 'tripEnded' && isConfirmed(event.trip) ? [event.trip] : []))
    .map(({ startAt, lastWaypoint, distanceMeters }) => ({ startAt, end: lastWaypoint, km: distanceMeters / 1000 }));
}

export function detectTrips(fixes: LocationFix[]) {
  return detectTripsInBatches(chunk(fixes, 1));
}

export function parkAtHome(): Scenario {
  return new Scenario(START_TIME).rest(1);
}
