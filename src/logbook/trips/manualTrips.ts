import { LIMITS } from '../../domain/limits';
import {
  calculateManualTripTimes,
  createManualTripSchema,
  type ManualTripFormValues,
} from '../../domain/manualTripForm';
import { createSearchKey, normaliseText } from '../../domain/text';
import { convertKmToTenths, NEW_TRIP_DEFAULTS, type Trip } from '../../domain/trip';
import { appendChangeLogEntry } from './changeLog';
import { getEntitlement } from '../entitlement';
import { LogbookError } from '../errors';
import { commitChange, type Logbook } from '../logbook';
import { findOrCreatePartner } from '../records/partners';
import { listPlainRecords } from '../records/records';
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

/** Returns the address and position of the saved location that `text` names, or else `text` without a position. */
function resolveAddress(logbook: Logbook, text: string) {
  const location = listPlainRecords(logbook, 'savedLocations').find(
    ({ name, address, deleted }) => !deleted && [name, address].map(createSearchKey).includes(createSearchKey(text)),
  );
  return { address: location?.address || text, lat: location?.lat ?? null, lon: location?.lon ?? null };
}

function resolveTripEnds(logbook: Logbook, startText: string, endText: string) {
  const { address: startAddress, lat: startLat, lon: startLon } = resolveAddress(logbook, startText);
  const { address: endAddress, lat: endLat, lon: endLon } = resolveAddress(logbook, endText);
  return { startAddress, startLat, startLon, endAddress, endLat, endLon };
}

/** Stores the trip of the form and, if requested, its return trip: both or neither. */
export function addManualTripsFromForm(logbook: Logbook, formValues: ManualTripFormValues): Trip[] {
  const values = createManualTripSchema(logbook.clock).parse(formValues);
  const { startAt, endAt, returnStartAt, returnEndAt } = calculateManualTripTimes(logbook.clock, values);
  const { vehicleId, companyId, category, purpose, partnerName, startAddress, endAddress } = values;
  return commitChange(logbook, () => {
    const partnerId = partnerName === '' ? null : findOrCreatePartner(logbook, partnerName).id;
    const sharedFields = { vehicleId, companyId, category, purpose, partnerId, gpsKm: values.km };
    const legs = [{ startAt, endAt, ...resolveTripEnds(logbook, startAddress, endAddress) }];
    if (values.hasReturnTrip) {
      legs.push({ startAt: returnStartAt, endAt: returnEndAt, ...resolveTripEnds(logbook, endAddress, startAddress) });
    }
    return legs.map((leg) => addManualTrip(logbook, { ...sharedFields, ...leg }));
  });
}
