export const PRODUCT_IDS = ['premium_monthly', 'premium_yearly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Per billing period and including tax, in major units of `currencyCode`. */
  price: number;
  /** ISO 4217 code. */
  currencyCode: string;
}

/** A subscription as the store reports it. It grants nothing until the server has verified `receipt`. */
export interface Purchase {
  productId: ProductId;
  receipt: string;
  expiresAt: number;
}

export type PurchaseResult = { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' };

/** The phone's store. Any call may reject or stay pending, so callers apply their own timeout. */
export interface BillingService {
  /** Returns no products if purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Asks the store for an active subscription; the store may prompt the user to sign in. */
  restore(): Promise<Purchase | null>;
  /** Returns the active subscription that the store has cached on the phone, without any prompt. */
  getEntitlement(): Promise<Purchase | null>;
}
