export interface SecureStoreService {
  /** Rejects while the keychain is locked; that is distinct from a missing item. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
