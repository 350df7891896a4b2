import type { TripViolation } from '../domain/trip';

export type LogbookErrorCode =
  | 'tripNotFound'
  | 'tripFinalised'
  | 'wrongStatus'
  | 'invalidTrip'
  | 'unsavedDraft'
  | 'freeLimitReached'
  | 'lastActiveRecord';

/** A command was refused by a logbook rule and changed nothing. Screens translate `code` and `violations`. */
export class LogbookError extends Error {
  constructor(
    readonly code: LogbookErrorCode,
    message: string,
    readonly violations: TripViolation[] = [],
  ) {
    super(message);
    this.name = 'LogbookError';
  }
}
