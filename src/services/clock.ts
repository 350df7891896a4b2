export interface Clock {
  /** Returns UTC epoch milliseconds. */
  getTime(): number;
  /** Returns the offset of the device's time zone at `timestampMs`; positive east of Greenwich. */
  getUtcOffsetMinutes(timestampMs: number): number;
}
