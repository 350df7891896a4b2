import type { Schemas } from '../../src/api/wireFormat';

/** An error response of the contract. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ApiError'] | Schemas['TripConflictError'],
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
  }
}

export function createFieldError(field: string, reason: string, code: Schemas['ApiError']['code'] = 'invalid_request') {
  return new HttpError(400, { code, field, message: `${field}: ${reason}` });
}
