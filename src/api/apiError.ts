import { AxiosError } from 'axios';
import type { components } from './schema.gen';

type Schemas = components['schemas'];
type ErrorBody = Schemas['ApiError'] | Schemas['TripConflictError'];

/** `offline`: the server was not reached. `server`: a 5xx or unreadable answer. `rejected`: a 4xx answer. */
export type ApiErrorKind = 'offline' | 'timeout' | 'server' | 'rejected';
export type ApiErrorCode = ErrorBody['code'];

interface ApiErrorDetails {
  status?: number;
  code?: ApiErrorCode;
  field?: string;
  retryAfterSeconds?: number;
  serverCopies?: Schemas['TripSet'];
}

/** A failed request. After `offline`, `timeout` and `server`, the server may still have applied it. */
export class ApiError extends Error {
  readonly status?: number;
  readonly code?: ApiErrorCode;
  /** The invalid parameter or body field. */
  readonly field?: string;
  readonly retryAfterSeconds?: number;
  /** The stored trips and tombstones that caused a 409. */
  readonly serverCopies?: Schemas['TripSet'];

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.serverCopies = details.serverCopies;
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A proxy may answer with HTML, and a download receives its error body as bytes. */
function parseErrorBody(data: unknown): ErrorBody | undefined {
  try {
    const body = JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data as ArrayBuffer));
    return typeof body.code === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

export function convertAxiosError({ code, config, message, response }: AxiosError): ApiError {
  const request = `${config?.method?.toUpperCase()} ${config?.url}`;
  if (!response) {
    const isTimeout = code === AxiosError.ETIMEDOUT || code === AxiosError.ECONNABORTED;
    return new ApiError(isTimeout ? 'timeout' : 'offline', `${request} failed: ${message}`);
  }
  const { status } = response;
  const body = parseErrorBody(response.data);
  const kind = status >= 400 && status < 500 ? 'rejected' : 'server';
  return new ApiError(kind, `${request} returned ${status}: ${body?.message ?? message}`, {
    status,
    code: body?.code,
    field: body && 'field' in body ? body.field : undefined,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    serverCopies: body && 'trips' in body ? { trips: body.trips, tombstones: body.tombstones } : undefined,
  });
}
