import { addMonths } from 'date-fns/addMonths';
import type { BillingService, Product, ProductId, Purchase } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';

export const BILLING_OUTCOMES = ['succeeds', 'cancels', 'fails', 'hangs'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends BillingService {
  /** How `purchase` ends. `restore` fails and hangs likewise. */
  outcome: BillingOutcome;
  /** How `getProducts` ends. */
  productsOutcome: Exclude<BillingOutcome, 'cancels'>;
  products: Product[];
  /** The store account's newest subscription. */
  storedPurchase: Purchase | null;
}

const MONTH_COUNT_BY_PRODUCT: Record<ProductId, number> = { premium_monthly: 1, premium_yearly: 12 };

/** The dev servers accept a receipt of the form `fake:<expiry as RFC 3339>`. */
export function createFakePurchase(productId: ProductId, expiresAt: number): Purchase {
  return { productId, expiresAt, receipt: `fake:${new Date(expiresAt).toISOString()}` };
}

async function simulateStoreCall(outcome: BillingOutcome): Promise<void> {
  if (outcome === 'fails') throw new Error('The fake store is set to fail');
  if (outcome === 'hangs') await new Promise(() => {});
}

export function createFakeBilling(clock: Clock): FakeBilling {
  function findActivePurchase(): Purchase | null {
    const { storedPurchase } = billing;
    return storedPurchase && storedPurchase.expiresAt > clock.getTime() ? storedPurchase : null;
  }

  const billing: FakeBilling = {
    outcome: 'succeeds',
    productsOutcome: 'succeeds',
    products: [
      { id: 'premium_monthly', price: 4.99, currencyCode: 'EUR' },
      { id: 'premium_yearly', price: 44.99, currencyCode: 'EUR' },
    ],
    storedPurchase: null,
    async getProducts() {
      await simulateStoreCall(billing.productsOutcome);
      return billing.products;
    },
    async purchase(productId) {
      await simulateStoreCall(billing.outcome);
      if (billing.outcome === 'cancels') return { status: 'cancelled' };
      const expiresAt = addMonths(clock.getTime(), MONTH_COUNT_BY_PRODUCT[productId]).getTime();
      billing.storedPurchase = createFakePurchase(productId, expiresAt);
      return { status: 'purchased', purchase: billing.storedPurchase };
    },
    async restore() {
      await simulateStoreCall(billing.outcome);
      return findActivePurchase();
    },
    getEntitlement: async () => findActivePurchase(),
  };
  return billing;
}
