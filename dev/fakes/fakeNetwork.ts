import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { attachSocketListener } from '../../src/adapters/webSocket';
import type { NetworkService } from '../../src/services/network';

/** Stands between the app and the server. `send` performs the request. */
export type RequestInterceptor = (
  config: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface FakeNetwork extends NetworkService {
  /** Flight mode: while offline, requests fail, responses in transit are lost and sockets close. */
  setOnline(isOnline: boolean): void;
  setInterceptor(interceptor: RequestInterceptor | undefined): void;
}

/** Real HTTP and WebSocket connections behind a switch. Starts online. */
export function createFakeNetwork(WebSocketClass: typeof WebSocket): FakeNetwork {
  const onlineStore = createStore(() => true);
  const sendRequest = getAdapter(['xhr', 'http']);
  let interceptor: RequestInterceptor | undefined;

  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!onlineStore.getState()) throw new AxiosError('The fake network is offline', AxiosError.ERR_NETWORK, config);
  }

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => onlineStore.setState(isOnline),
    setInterceptor(newInterceptor) {
      interceptor = newInterceptor;
    },
    async httpAdapter(config) {
      assertOnline(config);
      const send = () => sendRequest(config).finally(() => assertOnline(config));
      return interceptor ? interceptor(config, send) : send();
    },
    openSocket(url, protocols, listener) {
      if (!onlineStore.getState()) {
        const failureTimer = setTimeout(listener.onClose);
        return () => clearTimeout(failureTimer);
      }
      const socket = new WebSocketClass(url, protocols);
      // The `ws` package throws an error event that has no handler. A close event follows each error.
      socket.onerror = noop;
      const unsubscribe = onlineStore.subscribe(() => socket.close());
      socket.addEventListener('close', unsubscribe);
      return attachSocketListener(socket, listener);
    },
  };
}
