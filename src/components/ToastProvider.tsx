import { useCallback, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useRuntime';
import { ShowToastContext, type ShowToast } from '../hooks/useToast';
import { ToastOutlet } from './ToastOutlet';
import { hideToast, setToast, toastStore } from './toastStore';

const SHORT_TIMEOUT_MS = 3500;
/** For a toast with an action or an error. */
const LONG_TIMEOUT_MS = 7000;

/** Provides `useToast`, and hides each toast after its timeout. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { haptics } = useServices();
  const toast = useStore(toastStore, (state) => state.toast);

  const showToast = useCallback<ShowToast>(
    (options) => {
      if (options.tone !== 'info') haptics.playFeedback(options.tone ?? 'success');
      AccessibilityInfo.announceForAccessibility(options.message);
      setToast(options);
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      <ToastOutlet />
    </ShowToastContext>
  );
}
