import { AppState } from 'react-native';
import type { AppStateService } from '../services/appState';

export const appState: AppStateService = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS passes through `inactive` on its way to `background`, which is one transition for the listener.
      const isForeground = status === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
