import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import { getEntitlement } from '../logbook/entitlement';
import type { Logbook } from '../logbook/logbook';
import { storeAccount } from '../logbook/sync/pulledRecords';
import type { BillingService, Product, ProductId, Purchase } from '../services/billing';
import { findPendingPurchase, storePendingPurchase } from './pendingPurchase';

export const STORE_TIMEOUT_MS = 15_000;

export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'restoring'
  | 'activating'
  | 'cancelled'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'storeTimedOut'
  | 'activationFailed'
  | 'receiptRejected';

export interface SubscriptionState {
  products: Product[] | 'loading' | 'failed';
  purchaseStatus: PurchaseStatus;
}

/**
 * Takes a purchase from the store to the server, which alone grants Premium. No method rejects; outcomes go to
 * `stateStore`. A store call that exceeds its timeout is reported as such, and its late result is still applied.
 */
export interface SubscriptionManager {
  stateStore: StoreApi<SubscriptionState>;
  loadProducts(): Promise<void>;
  purchaseProduct(productId: ProductId): Promise<void>;
  restorePurchase(): Promise<void>;
  /** Redeems the pending purchase, or else a renewal that the store knows and the server does not. */
  redeemOutstandingPurchase(): Promise<void>;
  /** Clears the message of a finished attempt. That of a pending purchase stays. */
  dismissOutcome(): void;
}

export function isPurchaseInProgress(status: PurchaseStatus): boolean {
  return status === 'purchasing' || status === 'restoring' || status === 'activating';
}

export function createSubscriptionManager(
  billing: BillingService,
  api: Pick<ApiClient, 'redeemReceipt'>,
  logbook: Logbook,
): SubscriptionManager {
  const stateStore = createStore<SubscriptionState>(() => ({
    products: 'loading',
    purchaseStatus: findPendingPurchase(logbook) ? 'activationFailed' : 'idle',
  }));
  /** Receipts that the server has accepted or rejected since launch. They are not sent again unasked. */
  const answeredReceipts = new Set<string>();

  function getStatus(): PurchaseStatus {
    return stateStore.getState().purchaseStatus;
  }

  function setStatus(purchaseStatus: PurchaseStatus): void {
    stateStore.setState({ purchaseStatus });
  }

  async function loadProducts(): Promise<void> {
    stateStore.setState({ products: 'loading' });
    function reportFailure() {
      if (stateStore.getState().products === 'loading') stateStore.setState({ products: 'failed' });
    }
    const timer = setTimeout(reportFailure, STORE_TIMEOUT_MS);
    await billing.getProducts().then((products) => stateStore.setState({ products }), reportFailure);
    clearTimeout(timer);
  }

  /** Returns false if the server rejects the receipt. Rejects if it gives no verdict. */
  async function redeemReceipt({ productId, receipt }: Purchase): Promise<boolean> {
    try {
      storeAccount(logbook, await api.redeemReceipt({ productId, receipt }));
      answeredReceipts.add(receipt);
      return true;
    } catch (error) {
      if (!hasApiErrorCode(error, 'invalid_receipt')) throw error;
      answeredReceipts.add(receipt);
      return false;
    }
  }

  async function activatePurchase(purchase: Purchase): Promise<void> {
    setStatus('activating');
    try {
      storePendingPurchase(logbook, purchase);
      const isAccepted = await redeemReceipt(purchase);
      storePendingPurchase(logbook, null);
      setStatus(isAccepted ? 'idle' : 'receiptRejected');
    } catch {
      setStatus('activationFailed');
    }
  }

  async function runStoreCall(
    status: 'purchasing' | 'restoring',
    callStore: () => Promise<Purchase | 'cancelled' | 'nothingToRestore'>,
  ): Promise<void> {
    if (isPurchaseInProgress(getStatus())) return;
    setStatus(status);
    const timer = setTimeout(() => {
      if (getStatus() === status) setStatus('storeTimedOut');
    }, STORE_TIMEOUT_MS);
    const outcome = await callStore().catch(() => 'storeFailed' as const);
    clearTimeout(timer);
    if (typeof outcome === 'object') await activatePurchase(outcome);
    else if (getStatus() === status || getStatus() === 'storeTimedOut') setStatus(outcome);
  }

  async function redeemRenewal(): Promise<void> {
    const purchase = await billing.getEntitlement();
    if (!purchase || answeredReceipts.has(purchase.receipt) || isPurchaseInProgress(getStatus())) return;
    if (purchase.expiresAt > (getEntitlement(logbook).premiumUntil ?? 0)) await redeemReceipt(purchase);
  }

  async function redeemOutstandingPurchase(): Promise<void> {
    if (isPurchaseInProgress(getStatus())) return;
    const pendingPurchase = findPendingPurchase(logbook);
    if (pendingPurchase) await activatePurchase(pendingPurchase);
    else await redeemRenewal().catch((error: unknown) => console.warn('Redeeming a renewal failed', error));
  }

  return {
    stateStore,
    loadProducts,
    purchaseProduct: (productId) =>
      runStoreCall('purchasing', async () => {
        const result = await billing.purchase(productId);
        return result.status === 'purchased' ? result.purchase : 'cancelled';
      }),
    restorePurchase: () => runStoreCall('restoring', async () => (await billing.restore()) ?? 'nothingToRestore'),
    redeemOutstandingPurchase,
    dismissOutcome() {
      if (!isPurchaseInProgress(getStatus()) && getStatus() !== 'activationFailed') setStatus('idle');
    },
  };
}
