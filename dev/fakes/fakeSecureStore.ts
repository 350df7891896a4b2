import type { SecureStoreService } from '../../src/services/secureStore';

export interface FakeSecureStore extends SecureStoreService {
  items: Map<string, string>;
  /** While true, reads reject like those of a locked iOS keychain. */
  isLocked: boolean;
}

export function createFakeSecureStore(): FakeSecureStore {
  const store: FakeSecureStore = {
    items: new Map(),
    isLocked: false,
    async getItem(key) {
      if (store.isLocked) throw new Error(`Cannot read ${key}: the keychain is locked`);
      return store.items.get(key) ?? null;
    },
    async setItem(key, value) {
      store.items.set(key, value);
    },
    async deleteItem(key) {
      store.items.delete(key);
    },
  };
  return store;
}
