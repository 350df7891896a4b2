import { z } from 'zod';
import { locationFixSchema, type Waypoint } from './locationFix';

const sampleSchema = locationFixSchema.extend({
  /** The reported speed, or one derived from the previous sample; in metres per second. */
  estimatedSpeed: z.number(),
});

/** An accurate fix that passed the cleaning stage. */
export type Sample = z.infer<typeof sampleSchema>;

const openTripSchema = z.object({
  /** A manual trip ends only on request. */
  isManual: z.boolean(),
  startAt: z.number(),
  /** The time above the start speed. Until it reaches the start duration, the trip is a candidate. */
  fastDurationMs: z.number(),
  distanceMeters: z.number(),
  /** Null only while a manual trip waits for its first fix. */
  lastWaypoint: locationFixSchema.nullable(),
  lastDrivingAt: z.number(),
  /** True from driving until the vehicle has come to a halt. */
  isRolling: z.boolean(),
  /** Slow movement since `lastWaypoint`. It joins the trip if driving resumes; otherwise it was a walk. */
  slowPath: z.array(locationFixSchema),
  /** The inaccurate fixes that showed driving since the last accurate one. */
  inaccuratePath: z.array(locationFixSchema),
  /** The newest fix that showed movement. It may be an inaccurate one. */
  lastMovement: locationFixSchema.nullable(),
});

export type OpenTrip = z.infer<typeof openTripSchema>;

export const detectorStateSchema = z.object({
  /** Fixes that wait for late predecessors, sorted by time. */
  queue: z.array(locationFixSchema),
  /** The time of the newest fix that has left the queue. */
  processedUntil: z.number(),
  recentSamples: z.array(sampleSchema),
  /** The first sample at the phone's current position. */
  restAnchor: locationFixSchema.nullable(),
  /** The last sample of the newest long rest. */
  lastRest: locationFixSchema.nullable(),
  trip: openTripSchema.nullable(),
  /** A trip that timed out without accurate fixes. The next accurate fix decides whether it continues. */
  interruptedTrip: openTripSchema.nullable(),
});

export type DetectorState = z.infer<typeof detectorStateSchema>;

export const INITIAL_DETECTOR_STATE: DetectorState = {
  queue: [],
  processedUntil: 0,
  recentSamples: [],
  restAnchor: null,
  lastRest: null,
  trip: null,
  interruptedTrip: null,
};

/** A trip is opened, receives waypoints, is confirmed and ends. A candidate can end without being confirmed. */
export type DetectionEvent =
  | { type: 'tripOpened' | 'tripConfirmed' | 'tripResumed' }
  | { type: 'waypointAdded'; waypoint: Waypoint }
  | { type: 'tripEnded'; trip: OpenTrip };

/** The result of a detector call. The stages update their own copy of it, never the caller's state. */
export interface Detection {
  state: DetectorState;
  events: DetectionEvent[];
}
