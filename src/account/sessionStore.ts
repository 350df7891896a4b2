import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { DeviceStorage } from './deviceStorage';

const sessionStateSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }).nullable(),
  /** True after a 401: the user must sign in again, while the local data stays and recording goes on. */
  isExpired: z.boolean(),
});

export type SessionState = z.infer<typeof sessionStateSchema>;
export type SessionUser = NonNullable<SessionState['user']>;

const SESSION_STATE: StoredValue<SessionState> = {
  key: 'session',
  schema: sessionStateSchema,
  defaultValue: { user: null, isExpired: false },
};

/** Creates the store of who is signed in, which persists each change. The token is kept in the secure store. */
export function createSessionStore({ database }: DeviceStorage): StoreApi<SessionState> {
  const store = createStore(() => readValue(database, SESSION_STATE));
  store.subscribe((state) => writeValue(database, SESSION_STATE, state));
  return store;
}
