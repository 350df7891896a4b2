import isEqual from 'lodash/isEqual';
import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import { calculateEntitlement, type Entitlement } from '../domain/entitlement';
import { commitChange, type Logbook } from './logbook';

const accountPlanSchema = z.object({ freeTripsUsed: z.number(), premiumUntil: z.number().nullable() });

/** The values that the server last reported. */
export type AccountPlan = z.infer<typeof accountPlanSchema>;

const ACCOUNT_PLAN: StoredValue<AccountPlan> = {
  key: 'accountPlan',
  schema: accountPlanSchema,
  defaultValue: { freeTripsUsed: 0, premiumUntil: null },
};

export function storeAccountPlan(logbook: Logbook, plan: AccountPlan): void {
  if (isEqual(plan, readValue(logbook.database, ACCOUNT_PLAN))) return;
  commitChange(logbook, () => writeValue(logbook.database, ACCOUNT_PLAN, plan));
}

/**
 * The local count includes unsent trips and all tombstones. The server's count is higher only until a pull completes,
 * for example after a reinstall.
 */
export function getEntitlement(logbook: Logbook): Entitlement {
  const plan = readValue(logbook.database, ACCOUNT_PLAN);
  const [row] = logbook.database.queryRows<{ tripCount: number }>(
    `SELECT (SELECT COUNT(*) FROM trips WHERE status <> 'recording' AND origin <> 'derived')
          + (SELECT COUNT(*) FROM trip_tombstones WHERE origin <> 'derived') AS tripCount`,
  );
  const freeTripsUsed = Math.max(plan.freeTripsUsed, row?.tripCount ?? 0);
  return calculateEntitlement(freeTripsUsed, plan.premiumUntil, logbook.clock.getTime());
}
