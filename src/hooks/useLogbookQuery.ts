import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';
import type { Logbook } from '../logbook/logbook';
import { useLogbook } from './useRuntime';

/** Follows the logbook's version while the screen has focus, so that hidden screens run no queries. */
function useLogbookVersion(logbook: Logbook): number {
  const navigation = useContext(NavigationContext);
  const [version, setVersion] = useState(logbook.changes.getState().version);

  useEffect(() => {
    function updateVersion() {
      if (navigation?.isFocused() ?? true) setVersion(logbook.changes.getState().version);
    }
    updateVersion();
    const unsubscribeFromChanges = logbook.changes.subscribe(updateVersion);
    const unsubscribeFromFocus = navigation?.addListener('focus', updateVersion);
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [logbook, navigation]);

  return version;
}

/**
 * Returns `query(logbook, ...parameters)` and runs it again after each change to the logbook.
 * `query` is a module-level function; `parameters` are JSON values and are compared by value.
 */
export function useLogbookQuery<Parameters extends unknown[], Result>(
  query: (logbook: Logbook, ...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const logbook = useLogbook();
  const version = useLogbookVersion(logbook);
  const parametersKey = JSON.stringify(parameters);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- version and parametersKey represent the query's inputs.
  return useMemo(() => query(logbook, ...parameters), [query, logbook, version, parametersKey]);
}
