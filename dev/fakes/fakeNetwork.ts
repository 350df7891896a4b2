import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { attachSocketListener } from '../../src/adapters/webSocket';
import type { NetworkService } from '../../src/services/network';

export interface FakeNetwork extends NetworkService {
  /** Flight mode: while offline, requests fail, responses in transit are lost and sockets close. */
  setOnline(isOnline: boolean): void;
}

/** Real HTTP and WebSocket connections behind a switch. Starts online. */
export function createFakeNetwork(WebSocketClass: typeof WebSocket): FakeNetwork {
  const onlineStore = createStore(() => true);
  const sendRequest = axios.getAdapter(['xhr', 'http']);

  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!onlineStore.getState()) throw new AxiosError('The fake network is offline', AxiosError.ERR_NETWORK, config);
  }

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => onlineStore.setState(isOnline),
    async httpAdapter(config) {
      assertOnline(config);
      return sendRequest(config).finally(() => assertOnline(config));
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
