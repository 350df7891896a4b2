import { createStore } from 'zustand/vanilla';
import type { ToastOptions } from '../hooks/useToast';

interface ToastState {
  toast: ToastOptions | null;
  /** The mounted outlets, oldest first. */
  outletIds: string[];
  /** The outlets that were mounted when the toast appeared. A sheet that opens later lies over the toast. */
  toastOutletIds: string[];
  /** The measured height of the latest toast. */
  height: number;
}

export const toastStore = createStore<ToastState>(() => ({
  toast: null,
  outletIds: [],
  toastOutletIds: [],
  height: 0,
}));

export function setToast(toast: ToastOptions): void {
  toastStore.setState(({ outletIds }) => ({ toast, toastOutletIds: outletIds }));
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}

/** Returns the toast if `outletId` is the topmost of its outlets that is still mounted. */
export function findOutletToast({ toast, outletIds, toastOutletIds }: ToastState, outletId: string) {
  return toastOutletIds.findLast((id) => outletIds.includes(id)) === outletId ? toast : null;
}
