import { createStore } from 'zustand/vanilla';
import type { ToastOptions } from '../hooks/useToast';

interface ToastState {
  toast: ToastOptions | null;
  /** The mounted outlets, oldest first. Only the last one shows the toast. */
  outletIds: string[];
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, outletIds: [] }));

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
