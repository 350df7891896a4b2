import { millisecondsInMinute } from 'date-fns/constants';
import { selectRecords } from '../../src/db/table';
import { tripsTable } from '../../src/db/tables';
import type { LocationFix } from '../../src/domain/detection/locationFix';
import type { Trip } from '../../src/domain/trip';
import { storeAccountPlan } from '../../src/logbook/entitlement';
import type { Logbook } from '../../src/logbook/logbook';
import { createTestDevice } from '../../test/fixtures';
import type { NodeServices } from '../fakes/createNodeServices';

/** Lists all trips, oldest first. */
export function listAllTrips(logbook: Logbook): Trip[] {
  return selectRecords(logbook.database, tripsTable, 'ORDER BY start_at');
}

/** Delivers one fix at a time, in the given order. The clock follows them, but not a single one from the future. */
export async function deliverFixes({ clock, location }: NodeServices, fixes: LocationFix[]): Promise<void> {
  for (const [index, fix] of fixes.entries()) {
    clock.setTime(Math.max(clock.getTime(), Math.min(fix.t, fixes[index + 1]?.t ?? Infinity)));
    await location.emitFixes([fix]);
  }
}

/** Records `fixes` in the background of a new device without the free limit, waits 10 minutes and returns the trips. */
export async function recordFixes(fixes: LocationFix[]): Promise<Trip[]> {
  const { services, logbook, workspace } = await createTestDevice({ startTime: 0 });
  storeAccountPlan(logbook, { freeTripsUsed: 0, premiumUntil: Number.MAX_SAFE_INTEGER });
  services.appState.setForeground(false);
  await deliverFixes(services, fixes);
  services.clock.advanceTime(10 * millisecondsInMinute);
  await workspace.recorder.refresh();
  return listAllTrips(logbook);
}
