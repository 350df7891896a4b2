import { millisecondsInHour } from 'date-fns/constants';
import round from 'lodash/round';
import type { Logbook } from '../logbook/logbook';
import { fillMissingAddress, listMissingAddresses, type MissingAddress } from '../logbook/trips/missingAddresses';
import type { Services } from '../services/services';

export const LOOKUP_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 30_000;
/** About 10 m. The platform's geocoder is a network service. */
const LOOKUP_DECIMALS = 4;

export interface AddressQueue {
  /** Looks up the missing addresses that are due, one at a time. It never rejects. */
  resolveAddresses(): Promise<void>;
  /** Makes failed lookups due again. */
  resetBackoff(): void;
  /** Discards the result of a running lookup, and starts no more. */
  close(): void;
}

function getLookupKey({ tripId, tripEnd }: MissingAddress): string {
  return `${tripId}/${tripEnd}`;
}

export function createAddressQueue({ appState, clock, geocoder }: Services, logbook: Logbook): AddressQueue {
  const failuresByKey = new Map<string, { count: number; retryAt: number }>();
  let activeRun: Promise<void> | null = null;
  let isClosed = false;

  /** Resolves to null on failure and on timeout. */
  async function lookUpAddress({ lat, lon }: MissingAddress): Promise<string | null> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), LOOKUP_TIMEOUT_MS)));
    const lookup = geocoder.findAddress({ lat: round(lat, LOOKUP_DECIMALS), lon: round(lon, LOOKUP_DECIMALS) });
    const address = await Promise.race([lookup.catch(() => null), timeout]);
    clearTimeout(timer);
    return address;
  }

  function recordFailure(missing: MissingAddress): void {
    const count = (failuresByKey.get(getLookupKey(missing))?.count ?? 0) + 1;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (count - 1), millisecondsInHour);
    failuresByKey.set(getLookupKey(missing), { count, retryAt: clock.getTime() + delayMs });
  }

  function findDueAddress(): MissingAddress | undefined {
    // Android rejects lookups in the background.
    if (isClosed || !appState.isForeground()) return undefined;
    return listMissingAddresses(logbook).find(
      (missing) => (failuresByKey.get(getLookupKey(missing))?.retryAt ?? 0) <= clock.getTime(),
    );
  }

  async function resolveDueAddresses(): Promise<void> {
    for (let missing = findDueAddress(); missing; missing = findDueAddress()) {
      const address = await lookUpAddress(missing);
      if (!address) recordFailure(missing);
      else if (!isClosed) fillMissingAddress(logbook, missing, address);
    }
  }

  return {
    resolveAddresses() {
      activeRun ??= resolveDueAddresses()
        .catch((error) => console.warn('Storing a geocoded address failed', error))
        .finally(() => (activeRun = null));
      return activeRun;
    },
    resetBackoff: () => failuresByKey.clear(),
    close() {
      isClosed = true;
    },
  };
}
