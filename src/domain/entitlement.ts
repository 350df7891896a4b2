export const FREE_TRIP_LIMIT = 20;
/** The warnings begin when this many free trips are left. */
export const FREE_TRIP_WARNING_COUNT = 5;

export interface Entitlement {
  isPremium: boolean;
  /** In the past if Premium has expired; null if the user never had it. */
  premiumUntil: number | null;
  freeTripsLeft: number;
  canAddTrip: boolean;
}

export function calculateEntitlement(freeTripsUsed: number, premiumUntil: number | null, now: number): Entitlement {
  const isPremium = premiumUntil !== null && premiumUntil > now;
  const freeTripsLeft = Math.max(0, FREE_TRIP_LIMIT - freeTripsUsed);
  return { isPremium, premiumUntil, freeTripsLeft, canAddTrip: isPremium || freeTripsLeft > 0 };
}
