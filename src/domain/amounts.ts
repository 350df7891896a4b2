import { getRatesOnDate, type RateSchedule } from './rates';
import type { LocalDate, Vehicle } from './records';
import type { TripCategory } from './trip';

export interface TripAmountInput {
  category: TripCategory;
  localDate: LocalDate;
  legalKmTenths: number;
}

export interface TripAmount {
  rateCentPerKm: number;
  amountCents: number;
}

/** A business asset is deducted by its actual costs, so a flat rate on top would deduct twice. */
export function isBusinessAssetOnDate(vehicle: Pick<Vehicle, 'businessAssetSince'> | undefined, date: LocalDate) {
  const since = vehicle?.businessAssetSince;
  return typeof since === 'string' && since <= date;
}

/**
 * The only function that rounds a trip's amount (half a cent up); every total is a sum of its results.
 * Returns null for private and unclassified trips, and for trips of a business asset.
 */
export function calculateTripAmount(
  trip: TripAmountInput,
  vehicle: Pick<Vehicle, 'businessAssetSince'> | undefined,
  rateSchedule: RateSchedule,
): TripAmount | null {
  if (trip.category !== 'business' && trip.category !== 'commute') return null;
  if (isBusinessAssetOnDate(vehicle, trip.localDate)) return null;
  const rates = getRatesOnDate(rateSchedule, trip.localDate);
  const rateCentPerKm = trip.category === 'business' ? rates.rateBusinessCentPerKm : rates.rateCommuteCentPerKm;
  return { rateCentPerKm, amountCents: Math.round((trip.legalKmTenths * rateCentPerKm) / 10) };
}

/** Above this share of a year's km, a vehicle is a business asset by law. */
export const BUSINESS_ASSET_SHARE_PERCENT = 50;
