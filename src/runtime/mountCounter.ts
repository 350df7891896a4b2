import { createStore } from 'zustand/vanilla';

/** Counts the mounted React trees that may query a user's database. */
export interface MountCounter {
  /** Returns the function to call on unmount. */
  registerMount(): () => void;
  waitUntilUnmounted(): Promise<void>;
}

export function createMountCounter(): MountCounter {
  const countStore = createStore(() => 0);
  return {
    registerMount() {
      countStore.setState((count) => count + 1);
      return () => countStore.setState((count) => count - 1);
    },
    async waitUntilUnmounted() {
      if (countStore.getState() === 0) return;
      await new Promise<void>((resolve) => {
        const unsubscribe = countStore.subscribe((count) => {
          if (count > 0) return;
          unsubscribe();
          resolve();
        });
      });
    },
  };
}
