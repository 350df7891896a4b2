import { z } from 'zod';
import type { SecureStoreService } from '../services/secureStore';

const STORAGE_KEY = 'session';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

type Credentials = z.infer<typeof credentialsSchema>;

/** Holds one session token with its user's ID, so that no user's records are ever sent with another's token. */
export interface TokenStore {
  /** Resolves to null if `userId` has no token. Rejects while the keychain is locked. */
  findToken(userId: string): Promise<string | null>;
  saveToken(userId: string, token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export function createTokenStore(secureStore: SecureStoreService): TokenStore {
  let cachedCredentials: Credentials | undefined;
  return {
    async findToken(userId) {
      if (!cachedCredentials) {
        const storedJson = await secureStore.getItem(STORAGE_KEY);
        cachedCredentials ??= storedJson === null ? undefined : credentialsSchema.parse(JSON.parse(storedJson));
      }
      return cachedCredentials?.userId === userId ? cachedCredentials.token : null;
    },
    async saveToken(userId, token) {
      await secureStore.setItem(STORAGE_KEY, JSON.stringify({ userId, token }));
      cachedCredentials = { userId, token };
    },
    async deleteToken() {
      await secureStore.deleteItem(STORAGE_KEY);
      cachedCredentials = undefined;
    },
  };
}
