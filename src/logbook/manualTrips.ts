import { LIMITS } from '../domain/limits';
import { normaliseText } from '../domain/text';
import { convertKmToTenths, NEW_TRIP_DEFAULTS, type Trip } from '../domain/trip';
import { appendChangeLogEntry } from './changeLog';
import { getEntitlement } from './entitlement';
import { LogbookError } from './errors';
import { commitChange, type Logbook } from './logbook';
import { writeTrip } from './tripStore';

type RequiredField = 'vehicleId' | 'companyId' | 'startAt' | 'endAt' | 'gpsKm';
type OptionalField =
  | 'startAddress'
  | 'endAddress'
  | 'startLat'
  | 'startLon'
  | 'endLat'
  | 'endLon'
  | 'odoStart'
  | 'odoEnd'
  | 'category'
  | 'purpose'
  | 'partnerId';

/** `gpsKm` is the distance that the user entered. */
export type ManualTrip = Pick<Trip, RequiredField> & Partial<Pick<Trip, OptionalField>>;

function assertValidManualTrip({ startAt, endAt, gpsKm }: ManualTrip, now: number): void {
  if (!(startAt <= endAt && endAt <= now)) {
    throw new LogbookError('invalidTrip', `Expected startAt (${startAt}) <= endAt (${endAt}) <= now (${now})`);
  }
  if (!(gpsKm >= 0.1 && gpsKm <= LIMITS.tripKm)) {
    throw new LogbookError('invalidTrip', `gpsKm is ${gpsKm}; expected 0.1 to ${LIMITS.tripKm}`);
  }
}

/** Stores a past trip as a draft and logs its creation. Throws `freeLimitReached` if the plan allows no more trips. */
export function addManualTrip(logbook: Logbook, fields: ManualTrip): Trip {
  const { clock } = logbook;
  assertValidManualTrip(fields, clock.getTime());
  return commitChange(logbook, () => {
    if (!getEntitlement(logbook).canAddTrip) {
      throw new LogbookError('freeLimitReached', 'The free plan has no trips left');
    }
    const trip = writeTrip(logbook, {
      ...NEW_TRIP_DEFAULTS,
      ...fields,
      id: logbook.createId(),
      origin: 'manual',
      startUtcOffsetMinutes: clock.getUtcOffsetMinutes(fields.startAt),
      endUtcOffsetMinutes: clock.getUtcOffsetMinutes(fields.endAt),
      gpsKm: convertKmToTenths(fields.gpsKm) / 10,
      startAddress: normaliseText(fields.startAddress ?? ''),
      endAddress: normaliseText(fields.endAddress ?? ''),
      purpose: normaliseText(fields.purpose ?? ''),
    });
    appendChangeLogEntry(logbook, { tripId: trip.id, field: 'status', oldValue: '', newValue: 'draft' });
    return trip;
  });
}
