import { LIMITS } from './limits';
import type { SyncedRecord } from './records';

export type TripCategory = 'unclassified' | 'business' | 'private' | 'commute';
export type TripStatus = 'recording' | 'draft' | 'reviewed' | 'finalised';
/** `manual` is entered by hand, without GPS; `derived` results from a split or merge. */
export type TripOrigin = 'recorded' | 'manual' | 'derived';

export interface Trip extends SyncedRecord {
  vehicleId: string;
  companyId: string;
  startAt: number;
  endAt: number;
  startUtcOffsetMinutes: number;
  endUtcOffsetMinutes: number;
  /** Empty until it is geocoded or typed. */
  startAddress: string;
  endAddress: string;
  startLat: number | null;
  startLon: number | null;
  endLat: number | null;
  endLon: number | null;
  /** Rounded to one decimal. Calculate with `convertKmToTenths`. */
  gpsKm: number;
  odoStart: number | null;
  odoEnd: number | null;
  category: TripCategory;
  purpose: string;
  partnerId: string | null;
  notes: string;
  status: TripStatus;
  origin: TripOrigin;
  /** All trips that this one was split or merged from, transitively. Their change log belongs to this trip. */
  sourceTripIds: string[];
  /** Encoded polyline without time or speed. */
  simplifiedRoute: string;
  /** Copies made when finalising, so that a later rename changes no finalised record. */
  finalisedPartnerName: string;
  finalisedVehiclePlate: string;
  /** The server revision that this copy is based on; 0 before the first sync. */
  revision: number;
}

export interface TripTombstone {
  id: string;
  origin: TripOrigin;
  revision: number;
}

export type TripEdit = Partial<
  Pick<
    Trip,
    | 'category'
    | 'purpose'
    | 'partnerId'
    | 'notes'
    | 'vehicleId'
    | 'companyId'
    | 'odoStart'
    | 'odoEnd'
    | 'startAddress'
    | 'endAddress'
  >
>;

/** The values of a new trip that neither the recording nor the user has supplied. */
export const NEW_TRIP_DEFAULTS = {
  startAddress: '',
  endAddress: '',
  startLat: null,
  startLon: null,
  endLat: null,
  endLon: null,
  odoStart: null,
  odoEnd: null,
  category: 'unclassified',
  purpose: '',
  partnerId: null,
  notes: '',
  status: 'draft',
  sourceTripIds: [],
  simplifiedRoute: '',
  finalisedPartnerName: '',
  finalisedVehiclePlate: '',
  revision: 0,
  updatedAt: 0,
} satisfies Partial<Trip>;

export function convertKmToTenths(km: number): number {
  return Math.round(km * 10);
}

/** Returns `odoEnd − odoStart` if both are present, otherwise `gpsKm`, in tenths of a km. */
export function getLegalKmTenths({ gpsKm, odoStart, odoEnd }: Pick<Trip, 'gpsKm' | 'odoStart' | 'odoEnd'>): number {
  return convertKmToTenths(odoStart !== null && odoEnd !== null ? odoEnd - odoStart : gpsKm);
}

/** True for a trip that was entered by hand, and for one that was split or merged from such trips. */
export function isManualTrip({ origin, simplifiedRoute }: Pick<Trip, 'origin' | 'simplifiedRoute'>): boolean {
  return origin === 'manual' || (origin === 'derived' && simplifiedRoute === '');
}

/** True if the odometer km differ from the GPS km by more than 20 %, and by at least the odometer's resolution. */
export function hasOdometerDeviation(trip: Pick<Trip, 'gpsKm' | 'odoStart' | 'odoEnd'>): boolean {
  const gpsKmTenths = convertKmToTenths(trip.gpsKm);
  const differenceTenths = Math.abs(getLegalKmTenths(trip) - gpsKmTenths);
  return differenceTenths >= 10 && differenceTenths * 5 > gpsKmTenths;
}

export interface TripViolation {
  field: keyof TripEdit;
  code: 'required' | 'tooLong' | 'outOfRange' | 'belowOdoStart';
}

/** Lists what is missing before `trip` can be marked reviewed. */
export function findReviewViolations(trip: Pick<Trip, 'category' | 'purpose' | 'partnerId'>): TripViolation[] {
  if (trip.category === 'unclassified') return [{ field: 'category', code: 'required' }];
  if (trip.category !== 'business') return [];
  const violations: TripViolation[] = [];
  if (trip.purpose.trim() === '') violations.push({ field: 'purpose', code: 'required' });
  if (trip.partnerId === null) violations.push({ field: 'partnerId', code: 'required' });
  return violations;
}

/** Lists every rule that `trip` violates in its current status. */
export function findTripViolations(trip: Trip): TripViolation[] {
  const violations = trip.status === 'reviewed' || trip.status === 'finalised' ? findReviewViolations(trip) : [];
  for (const field of ['purpose', 'startAddress', 'endAddress'] as const) {
    if (trip[field].length > LIMITS.shortTextLength) violations.push({ field, code: 'tooLong' });
  }
  if (trip.notes.length > LIMITS.notesLength) violations.push({ field: 'notes', code: 'tooLong' });
  for (const field of ['odoStart', 'odoEnd'] as const) {
    const km = trip[field] ?? 0;
    if (!Number.isInteger(km) || km < 0 || km > LIMITS.odometerKm) violations.push({ field, code: 'outOfRange' });
  }
  if (trip.odoStart !== null && trip.odoEnd !== null && trip.odoEnd < trip.odoStart) {
    violations.push({ field: 'odoEnd', code: 'belowOdoStart' });
  }
  return violations;
}
