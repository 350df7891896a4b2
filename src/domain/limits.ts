/** Input limits. `server/api/openapi.yaml` states the same values. */
export const LIMITS = {
  shortTextLength: 200,
  postalAddressLength: 400,
  notesLength: 4000,
  odometerKm: 9_999_999,
  tripKm: 99_999.9,
  commuteDistanceKm: 999.9,
  rateCentPerKm: 999,
} as const;
