import { millisecondsInDay } from 'date-fns/constants';
import { createFakePurchase } from '../../dev/fakes/fakeBilling';
import { createTestDevice } from '../../test/fixtures';
import type { Account } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { getEntitlement, storeAccountPlan } from '../logbook/entitlement';
import { createSubscriptionManager, STORE_TIMEOUT_MS } from './subscriptionManager';

const OFFLINE_ERROR = new ApiError('offline', 'POST /me/subscription failed');
const INVALID_RECEIPT_ERROR = new ApiError('rejected', 'POST returned 400', { status: 400, code: 'invalid_receipt' });

/** Creates a user at the free limit. The API is a stub, since these tests run on fake timers; e2e/ uses the server. */
async function createSubscriber() {
  const { services, logbook } = await createTestDevice();
  jest.useFakeTimers();
  storeAccountPlan(logbook, { freeTripsUsed: 20, premiumUntil: null });
  const redeemReceipt = jest.fn(
    async ({ receipt }: { receipt: string }) =>
      ({ freeTripsUsed: 20, premiumUntil: receipt.replace('fake:', '') }) as Account,
  );
  const createManager = () => createSubscriptionManager(services.billing, { redeemReceipt }, logbook);
  const manager = createManager();
  const getStatus = () => manager.stateStore.getState().purchaseStatus;
  return { ...services, logbook, manager, createManager, redeemReceipt, getStatus };
}

afterEach(() => jest.useRealTimers());

describe('loadProducts', () => {
  test('lists monthly and yearly Premium', async () => {
    const { manager } = await createSubscriber();

    await manager.loadProducts();

    expect(manager.stateStore.getState().products).toMatchObject([{ id: 'premium_monthly' }, { id: 'premium_yearly' }]);
  });

  test.each(['fails', 'hangs'] as const)('reports a store that %s', async (outcome) => {
    const { manager, billing } = await createSubscriber();
    billing.productsOutcome = outcome;

    void manager.loadProducts();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(manager.stateStore.getState().products).toBe('failed');
  });
});

describe('purchaseProduct', () => {
  test('lifts the free limit until the date that the server reports', async () => {
    const { manager, logbook, redeemReceipt } = await createSubscriber();
    redeemReceipt.mockResolvedValue({ freeTripsUsed: 20, premiumUntil: '2027-03-01T00:00:00.000Z' } as Account);

    await manager.purchaseProduct('premium_yearly');

    expect(getEntitlement(logbook)).toMatchObject({ canAddTrip: true, premiumUntil: Date.parse('2027-03-01') });
  });

  test.each([
    ['cancels', 'cancelled'],
    ['fails', 'storeFailed'],
    ['hangs', 'storeTimedOut'],
  ] as const)('keeps the free limit if the store %s', async (outcome, expectedStatus) => {
    const { manager, billing, logbook, getStatus } = await createSubscriber();
    billing.outcome = outcome;

    void manager.purchaseProduct('premium_monthly');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(getStatus()).toBe(expectedStatus);
    expect(getEntitlement(logbook).canAddTrip).toBe(false);
  });

  test('can be retried after a timeout', async () => {
    const { manager, billing, logbook } = await createSubscriber();
    billing.outcome = 'hangs';
    void manager.purchaseProduct('premium_monthly');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    billing.outcome = 'succeeds';

    await manager.purchaseProduct('premium_monthly');

    expect(getEntitlement(logbook).isPremium).toBe(true);
  });

  test('activates a purchase that completes after the timeout', async () => {
    const { manager, billing, clock, logbook } = await createSubscriber();
    const purchase = createFakePurchase('premium_monthly', clock.getTime() + millisecondsInDay);
    billing.purchase = () =>
      new Promise((resolve) => setTimeout(() => resolve({ status: 'purchased', purchase }), 2 * STORE_TIMEOUT_MS));

    void manager.purchaseProduct('premium_monthly');
    await jest.advanceTimersByTimeAsync(2 * STORE_TIMEOUT_MS);

    expect(getEntitlement(logbook).isPremium).toBe(true);
  });

  test('ignores a second press while the first is in progress', async () => {
    const { manager, billing } = await createSubscriber();
    const purchase = jest.spyOn(billing, 'purchase');

    await Promise.all([manager.purchaseProduct('premium_monthly'), manager.purchaseProduct('premium_monthly')]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    [OFFLINE_ERROR, 'activationFailed'],
    [INVALID_RECEIPT_ERROR, 'receiptRejected'],
  ])('keeps the free limit after %s', async (error, expectedStatus) => {
    const { manager, logbook, redeemReceipt, getStatus } = await createSubscriber();
    redeemReceipt.mockRejectedValue(error);

    await manager.purchaseProduct('premium_monthly');

    expect(getStatus()).toBe(expectedStatus);
    expect(getEntitlement(logbook).canAddTrip).toBe(false);
  });
});

describe('restorePurchase', () => {
  test("activates the store's subscription", async () => {
    const { manager, billing, clock, logbook } = await createSubscriber();
    billing.storedPurchase = createFakePurchase('premium_yearly', clock.getTime() + millisecondsInDay);

    await manager.restorePurchase();

    expect(getEntitlement(logbook).isPremium).toBe(true);
  });

  test('reports that there is nothing to restore', async () => {
    const { manager, getStatus } = await createSubscriber();

    await manager.restorePurchase();

    expect(getStatus()).toBe('nothingToRestore');
  });
});

describe('redeemOutstandingPurchase', () => {
  test('activates a paid purchase after a restart, without the store', async () => {
    const { manager, createManager, billing, logbook, redeemReceipt } = await createSubscriber();
    redeemReceipt.mockRejectedValueOnce(OFFLINE_ERROR);
    await manager.purchaseProduct('premium_monthly');
    billing.storedPurchase = null;

    await createManager().redeemOutstandingPurchase();

    expect(getEntitlement(logbook).isPremium).toBe(true);
  });

  test('extends Premium after the store has renewed it', async () => {
    const { manager, billing, clock, logbook } = await createSubscriber();
    await manager.purchaseProduct('premium_monthly');
    billing.storedPurchase = createFakePurchase('premium_monthly', clock.getTime() + 60 * millisecondsInDay);

    await manager.redeemOutstandingPurchase();

    expect(getEntitlement(logbook).premiumUntil).toBe(billing.storedPurchase.expiresAt);
  });

  test('does not send a rejected receipt again', async () => {
    const { manager, redeemReceipt } = await createSubscriber();
    redeemReceipt.mockRejectedValue(INVALID_RECEIPT_ERROR);
    await manager.purchaseProduct('premium_monthly');

    await manager.redeemOutstandingPurchase();

    expect(redeemReceipt).toHaveBeenCalledTimes(1);
  });
});
