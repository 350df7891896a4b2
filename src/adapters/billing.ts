import type { BillingService } from '../services/billing';

/** No billing vendor is integrated. Without products, the paywall says that purchases are unavailable. */
export const billing: BillingService = {
  getProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`Cannot purchase ${productId}: no billing vendor is integrated`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
