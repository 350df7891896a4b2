import { useSyncExternalStore } from 'react';
import type { LocalDate } from '../domain/records';
import { getToday } from '../logbook/logbook';
import { useLogbook, useServices } from './useRuntime';

/** Returns the local date, and renders again if it has changed when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { appState } = useServices();
  const logbook = useLogbook();
  return useSyncExternalStore(appState.subscribe, () => getToday(logbook));
}
