import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';
import type { NetworkService } from '../services/network';
import { attachSocketListener } from './webSocket';

export function createNetwork(): NetworkService {
  // By default NetInfo polls a Google URL on iOS. Without that check, only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));
  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
    httpAdapter: getAdapter('xhr'),
    openSocket: (url, protocols, listener) => attachSocketListener(new WebSocket(url, protocols), listener),
  };
}
