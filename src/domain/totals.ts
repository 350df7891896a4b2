import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import type { TripAmount } from './amounts';
import type { TripCategory } from './trip';

export const CLASSIFIED_CATEGORIES = ['business', 'commute', 'private'] as const;

export type ClassifiedCategory = (typeof CLASSIFIED_CATEGORIES)[number];

interface SummableTrip {
  category: TripCategory;
  legalKmTenths: number;
  amount: TripAmount | null;
}

export interface Totals {
  tripCount: number;
  kmTenths: number;
  amountCents: number;
}

export type CategoryTotals = Record<TripCategory, Totals>;

export function sumTrips(trips: SummableTrip[]): Totals {
  let kmTenths = 0;
  let amountCents = 0;
  for (const trip of trips) {
    kmTenths += trip.legalKmTenths;
    amountCents += trip.amount?.amountCents ?? 0;
  }
  return { tripCount: trips.length, kmTenths, amountCents };
}

export function sumTripsByCategory(trips: SummableTrip[]): CategoryTotals {
  const sumCategory = (category: TripCategory) => sumTrips(trips.filter((trip) => trip.category === category));
  return {
    business: sumCategory('business'),
    commute: sumCategory('commute'),
    private: sumCategory('private'),
    unclassified: sumCategory('unclassified'),
  };
}

/** Divides the integer `whole` in proportion to `weights`, by largest remainder, so that the shares add up to it. */
export function calculateShares(weights: number[], whole: number): number[] {
  const totalWeight = sum(weights);
  if (totalWeight === 0) return weights.map(() => 0);
  const shares = weights.map((weight) => ({
    value: Math.floor((weight * whole) / totalWeight),
    remainder: (weight * whole) % totalWeight,
  }));
  const missingCount = whole - sum(shares.map(({ value }) => value));
  const roundedUpShares = sortBy(shares, ({ remainder }) => -remainder).slice(0, missingCount);
  return shares.map((share) => share.value + (roundedUpShares.includes(share) ? 1 : 0));
}

/** Returns each category's share of the classified km, in whole percent. */
export function calculateCategoryPercentages(totals: CategoryTotals): Record<ClassifiedCategory, number> {
  const weights = CLASSIFIED_CATEGORIES.map((category) => totals[category].kmTenths);
  const [business = 0, commute = 0, privateShare = 0] = calculateShares(weights, 100);
  return { business, commute, private: privateShare };
}
