import { z } from 'zod';
import { readValue, writeValue, type StoredValue } from '../db/keyValue';
import type { Logbook } from '../logbook/logbook';
import { PRODUCT_IDS, type Purchase } from '../services/billing';

const PENDING_PURCHASE: StoredValue<Purchase | null> = {
  key: 'pendingPurchase',
  schema: z.object({ productId: z.enum(PRODUCT_IDS), receipt: z.string(), expiresAt: z.number() }).nullable(),
  defaultValue: null,
};

/** Returns the purchase that the user has paid for and the server has neither accepted nor rejected. */
export function findPendingPurchase({ database }: Logbook): Purchase | null {
  return readValue(database, PENDING_PURCHASE);
}

export function storePendingPurchase({ database }: Logbook, purchase: Purchase | null): void {
  writeValue(database, PENDING_PURCHASE, purchase);
}
