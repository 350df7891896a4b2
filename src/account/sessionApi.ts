import type { StoreApi } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { Services } from '../services/services';
import type { SessionState } from './sessionStore';
import type { TokenStore } from './tokenStore';

interface SessionApiDependencies {
  services: Services;
  sessionStore: StoreApi<SessionState>;
  tokenStore: TokenStore;
  onAccountDeleted(userId: string): void;
}

/** Access to the API as one user. */
export interface SessionApi {
  /** Rejects with the code `unauthorized` if the user has no token, and with another error if it is unreadable. */
  getToken(): Promise<string>;
  createClient(signal?: AbortSignal): ApiClient;
}

/** Binds API access to `userId`. A missing token or a 401 marks that user's session as expired. */
export function createSessionApi(dependencies: SessionApiDependencies, userId: string): SessionApi {
  const { services, sessionStore, tokenStore, onAccountDeleted } = dependencies;

  function expireSession(): void {
    if (sessionStore.getState().user?.id === userId) sessionStore.setState({ isExpired: true });
  }

  async function getToken(): Promise<string> {
    const token = await tokenStore.findToken(userId);
    if (token !== null) return token;
    expireSession();
    throw new ApiError('rejected', `User ${userId} has no session token`, { status: 401, code: 'unauthorized' });
  }

  async function handleUnauthorized({ code }: ApiError, rejectedToken: string): Promise<void> {
    if (code === 'account_deleted') onAccountDeleted(userId);
    // The user may have signed in again while the request was in flight.
    else if (rejectedToken === (await tokenStore.findToken(userId))) expireSession();
  }

  return {
    getToken,
    createClient: (signal) =>
      createApiClient({
        baseUrl: services.apiUrl,
        httpAdapter: services.network.httpAdapter,
        getToken,
        onUnauthorized: (error, token) => void handleUnauthorized(error, token).catch(console.error),
        signal,
      }),
  };
}
