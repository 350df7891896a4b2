import { z } from 'zod';
import { INITIAL_POWER_STATE, powerStateSchema } from '../domain/detection/powerMode';
import { detectorStateSchema, INITIAL_DETECTOR_STATE } from '../domain/detection/state';

/** The part of a trip that was saved as a draft during a gap, before the drive turned out to continue. */
const savedPartSchema = z.object({
  endAt: z.number(),
  updatedAt: z.number(),
  /** The ID for the rest of the drive, if the user has changed the draft by then. */
  remainderId: z.string(),
});

const currentTripSchema = z.object({
  id: z.string(),
  /** True if the free limit was reached when the trip started. */
  isOverLimit: z.boolean(),
  savedPart: savedPartSchema.nullable(),
  checkpointedUntil: z.number(),
});

const endedTripSchema = z.object({
  id: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  savedPart: savedPartSchema.nullable(),
});

const recorderStateSchema = z.object({
  detector: detectorStateSchema,
  power: powerStateSchema,
  /** The detector's open trip, or its last one. */
  currentTrip: currentTripSchema.nullable(),
  /** Trips that have ended and are not in the logbook yet. One leaves the list only after it is saved. */
  endedTrips: z.array(endedTripSchema),
  lastFixAt: z.number().nullable(),
  /** The result of the last permission check; null before the first. */
  isPermitted: z.boolean().nullable(),
  /** Stays until the user dismisses it or, for `imprecise`, a usable fix arrives. */
  warning: z.enum(['interrupted', 'imprecise']).nullable(),
  /** The lowest number of free trips left that the user has been warned about. */
  warnedFreeTripsLeft: z.number().nullable(),
});

export type RecorderState = z.infer<typeof recorderStateSchema>;
export type CurrentTrip = z.infer<typeof currentTripSchema>;
export type EndedTrip = z.infer<typeof endedTripSchema>;

const INITIAL_RECORDER_STATE: RecorderState = {
  detector: INITIAL_DETECTOR_STATE,
  power: INITIAL_POWER_STATE,
  currentTrip: null,
  endedTrips: [],
  lastFixAt: null,
  isPermitted: null,
  warning: null,
  warnedFreeTripsLeft: null,
};

/** A state that an update cannot read starts afresh; the open trip is then recovered from its checkpoint. */
export const RECORDER_STATE = {
  key: 'recorder',
  schema: recorderStateSchema.catch(INITIAL_RECORDER_STATE),
  defaultValue: INITIAL_RECORDER_STATE,
};
