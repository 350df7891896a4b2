import { z } from 'zod';
import { ApiError } from '../api/apiError';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
/** Applies if a 429 has no `Retry-After` header, as from a proxy. */
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The server has the exact rules. This catches a missing `@` or domain, and admits umlauts. */
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ }).max(MAX_EMAIL_LENGTH);

export type SignInError =
  | { code: 'emailRequired' | 'invalidEmail' | 'incompleteCode' | 'wrongCode' | 'offline' | 'failed' }
  | { code: 'tooManyAttempts'; retryAfterSeconds: number };

export function normaliseEmail(input: string): string {
  return input.trim().toLowerCase();
}

export function findEmailError(email: string): SignInError | null {
  if (email === '') return { code: 'emailRequired' };
  return emailSchema.safeParse(email).success ? null : { code: 'invalidEmail' };
}

/** Returns the code in typed or pasted text, such as `481 907` or a sentence of the mail. */
export function extractSignInCode(input: string): string {
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(input)?.[0];
  return (completeCode ?? input).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function classifySignInError(error: unknown): SignInError {
  if (!(error instanceof ApiError)) return { code: 'failed' };
  if (error.status === 429) {
    return { code: 'tooManyAttempts', retryAfterSeconds: error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS };
  }
  if (error.code === 'invalid_code') return { code: 'wrongCode' };
  if (error.field === 'email') return { code: 'invalidEmail' };
  return { code: error.kind === 'offline' ? 'offline' : 'failed' };
}
