// The thresholds that several stages of the detector share. Speeds are in metres per second.

const KM_PER_HOUR = 1 / 3.6;

/** `START_DURATION_MS` above this speed start a trip. */
export const START_SPEED = 15 * KM_PER_HOUR;
export const START_DURATION_MS = 60_000;

/** `STOP_DURATION_MS` below this speed end a trip. */
export const STOP_SPEED = 3 * KM_PER_HOUR;
export const STOP_DURATION_MS = 5 * 60_000;

/** Above this speed the phone is in a vehicle. Below it, walking and creeping traffic look alike. */
export const DRIVING_SPEED = 10 * KM_PER_HOUR;
export const MAX_PLAUSIBLE_SPEED = 320 * KM_PER_HOUR;

/** The longest time without accurate fixes, as in a tunnel, that one trip can span. */
export const MAX_GAP_MS = 30 * 60_000;

/** A phone that stays within this radius has not moved. */
export const REST_RADIUS_METERS = 50;
