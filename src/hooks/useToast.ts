import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  /** Selects the icon and the haptic feedback. Default: `success`. */
  tone?: 'success' | 'error' | 'info';
  /** Pressing it, for example Undo, also hides the toast. */
  action?: { label: string; onPress(): void };
}

export type ShowToast = (options: ToastOptions) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
