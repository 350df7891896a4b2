import { createStore } from 'zustand/vanilla';
import type { AppStateService } from '../../src/services/appState';

export interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

/** Starts in the foreground. */
export function createFakeAppState(): FakeAppState {
  const store = createStore(() => true);
  return {
    isForeground: store.getState,
    subscribe: (listener) => store.subscribe((isForeground) => listener(isForeground)),
    setForeground: (isForeground) => store.setState(isForeground),
  };
}
