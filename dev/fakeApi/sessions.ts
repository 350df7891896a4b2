import { randomInt, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createFieldError, HttpError } from './httpError';
import type { Writer } from './tripRules';
import { createUserStore, type UserStore } from './userStore';

const CODE_LIFETIME_MS = 600_000;
const MAX_FAILURE_COUNT = 5;
const BLOCK_DURATION_MS = 900_000;

interface Challenge {
  code?: string;
  expiresAt: number;
  failureCount: number;
  blockedUntil: number;
}

function normaliseEmail(input: string): string {
  const result = z.email({ pattern: z.regexes.unicodeEmail }).safeParse(input.trim().toLowerCase());
  if (!result.success) throw createFieldError('email', 'must be an e-mail address');
  return result.data;
}

/** Sign-in codes, users and session tokens. Like the Go dev server, it does not limit code requests. */
export function createSessions(onCode?: (email: string, code: string) => void) {
  const challengesByEmail = new Map<string, Challenge>();
  const usersByEmail = new Map<string, UserStore>();
  const usersByToken = new Map<string, UserStore>();

  function getChallenge(email: string): Challenge {
    const challenge = challengesByEmail.get(email) ?? { expiresAt: 0, failureCount: 0, blockedUntil: 0 };
    challengesByEmail.set(email, challenge);
    return challenge;
  }

  function consumeCode(challenge: Challenge, code: string): void {
    const now = Date.now();
    if (challenge.blockedUntil > now) {
      const retryAfterSeconds = Math.ceil((challenge.blockedUntil - now) / 1000);
      throw new HttpError(429, { code: 'too_many_attempts', message: 'The address is blocked' }, retryAfterSeconds);
    }
    if (challenge.code !== code || challenge.expiresAt <= now) {
      challenge.failureCount += 1;
      if (challenge.failureCount % MAX_FAILURE_COUNT === 0) challenge.blockedUntil = now + BLOCK_DURATION_MS;
      throw createFieldError('code', 'wrong, expired or already used', 'invalid_code');
    }
    challenge.code = undefined;
    challenge.failureCount = 0;
  }

  return {
    requestCode(emailInput: string): void {
      const email = normaliseEmail(emailInput);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      Object.assign(getChallenge(email), { code, expiresAt: Date.now() + CODE_LIFETIME_MS });
      onCode?.(email, code);
    },
    getCode(emailInput: string): string {
      const { code } = getChallenge(normaliseEmail(emailInput));
      if (!code) throw new HttpError(404, { code: 'not_found', message: 'The address has no unused code' });
      return code;
    },
    verifyCode(emailInput: string, code: string): Writer {
      const email = normaliseEmail(emailInput);
      consumeCode(getChallenge(email), code);
      const user = usersByEmail.get(email) ?? createUserStore(email);
      const token = randomUUID();
      usersByEmail.set(email, user);
      usersByToken.set(token, user);
      return { user, token };
    },
    authenticate(token: string): Writer {
      const user = usersByToken.get(token);
      if (!user) throw new HttpError(401, { code: 'unauthorized', message: 'The session token is not valid' });
      if (user.isDeleted) throw new HttpError(401, { code: 'account_deleted', message: 'The account is deleted' });
      return { user, token };
    },
    revokeSession(token: string): void {
      usersByToken.delete(token);
    },
    revokeAllSessions: (): void => usersByToken.clear(),
    deleteUser(user: UserStore): void {
      usersByEmail.delete(user.email);
      Object.values(user.rows).forEach((rows) => rows.clear());
      user.isDeleted = true;
    },
  };
}

export type Sessions = ReturnType<typeof createSessions>;
