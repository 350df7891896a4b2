import noop from 'lodash/noop';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { createApiClient, type Account } from '../api/apiClient';
import { ApiError, hasApiErrorCode } from '../api/apiError';
import type { Schemas } from '../api/wireFormat';
import type { Services } from '../services/services';
import type { DeviceStorage } from './deviceStorage';
import { addPendingDeletion, listPendingDeletions, removePendingDeletion } from './pendingDeletions';
import { createSessionApi, type SessionApi } from './sessionApi';
import type { SessionState } from './sessionStore';
import type { TokenStore } from './tokenStore';

interface AccountDependencies {
  services: Services;
  deviceStorage: DeviceStorage;
  sessionStore: StoreApi<SessionState>;
  tokenStore: TokenStore;
  /** Called in the same tick in which the session store receives the user. */
  onSignedIn(account: Account): void;
  /** Stops sync and recording of the signed-in user. */
  stopUserActivity(): Promise<void>;
  /** Deletes all local data of a user who is not signed in. */
  deleteUserData(userId: string): Promise<void>;
}

/** The session's life cycle. A method whose request fails rejects with an `ApiError` and changes nothing locally. */
export interface AccountService {
  requestSignInCode(email: string, language?: Schemas['SignInCodeRequest']['language']): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<void>;
  /** Works offline, and keeps the user's database for the next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the server's records, then all local data. */
  deleteAccount(): Promise<void>;
  /** Returns the bytes of the server's ZIP archive. */
  downloadAccountExport(): Promise<Uint8Array>;
  getSessionApi(userId: string): SessionApi;
}

export function createAccountService(dependencies: AccountDependencies): AccountService {
  const { services, deviceStorage, sessionStore, tokenStore } = dependencies;
  const connection = { baseUrl: services.apiUrl, httpAdapter: services.network.httpAdapter };
  const anonymousApi = createApiClient(connection);
  /** Runs changes of the session one at a time, since a 401 can arrive during any of them. */
  const runTransition = pLimit(1);

  function getUserId(): string {
    const { user } = sessionStore.getState();
    if (!user) throw new Error('The operation requires a signed-in user');
    return user.id;
  }

  function getSessionApi(userId: string): SessionApi {
    const onAccountDeleted = () => void wipeUser(userId).catch(console.error);
    return createSessionApi({ services, sessionStore, tokenStore, onAccountDeleted }, userId);
  }

  async function endSession(): Promise<void> {
    await dependencies.stopUserActivity();
    sessionStore.setState({ user: null, isExpired: false });
    // If this fails, the next launch deletes the token.
    await tokenStore.deleteToken().catch(console.warn);
  }

  function wipeUser(userId: string): Promise<void> {
    addPendingDeletion(deviceStorage, userId);
    return runTransition(async () => {
      if (sessionStore.getState().user?.id === userId) await endSession();
      await dependencies.deleteUserData(userId);
      removePendingDeletion(deviceStorage, userId);
    });
  }

  async function verifySignInCode(email: string, code: string): Promise<void> {
    const { token, account } = await anonymousApi.verifySignInCode({ email, code });
    await runTransition(async () => {
      const previousUser = sessionStore.getState().user;
      if (previousUser && previousUser.id !== account.id) await endSession();
      await tokenStore.saveToken(account.id, token);
      sessionStore.setState({ user: { id: account.id, email: account.email }, isExpired: false });
      dependencies.onSignedIn(account);
    });
  }

  async function signOut(): Promise<void> {
    const token = await tokenStore.findToken(getUserId()).catch(noop);
    await runTransition(endSession);
    if (!token) return;
    // A session that cannot be revoked now expires on the server; no copy of its token remains.
    await createApiClient({ ...connection, getToken: async () => token })
      .revokeSession()
      .catch(noop);
  }

  async function deleteAccount(): Promise<void> {
    const userId = getUserId();
    const api = getSessionApi(userId).createClient();
    try {
      await api.deleteAccount();
    } catch (error) {
      // Unless the server refused, only the response may have been lost. A second request tells.
      const isRefusal = error instanceof ApiError && error.kind === 'rejected';
      const outcome = isRefusal ? error : await api.getAccount().catch((probeError: unknown) => probeError);
      if (!hasApiErrorCode(outcome, 'account_deleted')) throw error;
    }
    await wipeUser(userId);
  }

  // The iOS keychain outlives an uninstall, and the device database does not.
  if (!sessionStore.getState().user) runTransition(tokenStore.deleteToken).catch(console.warn);
  listPendingDeletions(deviceStorage).forEach((userId) => wipeUser(userId).catch(console.error));

  return {
    requestSignInCode: (email, language) => anonymousApi.requestSignInCode({ email, language }),
    verifySignInCode,
    signOut,
    deleteAccount,
    downloadAccountExport: async () => getSessionApi(getUserId()).createClient().exportAccount(),
    getSessionApi,
  };
}
