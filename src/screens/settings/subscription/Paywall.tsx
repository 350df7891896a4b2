import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isPurchaseInProgress } from '../../../account/subscriptionManager';
import { AppText } from '../../../components/AppText';
import { Button, type ButtonProps } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Shimmer } from '../../../components/Shimmer';
import { StackScreen } from '../../../components/StackScreen';
import type { Entitlement } from '../../../domain/entitlement';
import { useFormat } from '../../../hooks/useFormat';
import { useLogbook, useServices, useWorkspace } from '../../../hooks/useRuntime';
import { getEntitlement } from '../../../logbook/entitlement';
import type { ProductId } from '../../../services/billing';
import { PlanOptions } from './PlanOptions';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';
import { PurchaseNotice } from './PurchaseNotice';

export function Paywall({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const { haptics } = useServices();
  const logbook = useLogbook();
  const { subscription } = useWorkspace();
  const { products, purchaseStatus } = useStore(subscription.stateStore);
  const [selectedId, setSelectedId] = useState<ProductId>('premium_yearly');
  const loadedProducts = Array.isArray(products) ? products : [];
  const product = loadedProducts.find(({ id }) => id === selectedId) ?? loadedProducts[0];
  const isBusy = isPurchaseInProgress(purchaseStatus);

  useEffect(() => {
    void subscription.loadProducts();
    return subscription.dismissOutcome;
  }, [subscription]);

  async function confirmWithHaptics(attempt: Promise<void>) {
    await attempt;
    if (getEntitlement(logbook).isPremium) haptics.playFeedback('success');
  }

  function getMainAction(): ButtonProps | undefined {
    const retryLabel = t('common.actions.retry');
    if (purchaseStatus === 'activationFailed') {
      return { label: retryLabel, onPress: () => confirmWithHaptics(subscription.redeemOutstandingPurchase()) };
    }
    if (products === 'failed') return { label: retryLabel, onPress: subscription.loadProducts };
    if (!product) return undefined;
    return {
      label: t(`subscription.subscribe.${product.id}`, { price: formatPrice(product.price, product.currencyCode) }),
      onPress: () => confirmWithHaptics(subscription.purchaseProduct(product.id)),
    };
  }

  const mainAction = getMainAction();
  const footer = (mainAction || purchaseStatus !== 'idle') && (
    <>
      {purchaseStatus !== 'idle' && <PurchaseNotice status={purchaseStatus} />}
      {mainAction && <Button {...mainAction} loading={isBusy} />}
    </>
  );
  return (
    <StackScreen title={t('subscription.title')} footer={footer}>
      <PremiumHero entitlement={entitlement} />
      {products === 'loading' && (
        <View accessible role="progressbar" aria-label={t('subscription.loadingProducts')} className="flex-row gap-3">
          <Shimmer className="h-28 flex-1 rounded-card" />
          <Shimmer className="h-28 flex-1 rounded-card" />
        </View>
      )}
      {products === 'failed' && (
        <Notice
          tone="danger"
          title={t('subscription.productsFailedTitle')}
          message={t('subscription.productsFailedBody')}
        />
      )}
      {Array.isArray(products) && !product && (
        <Notice title={t('subscription.unavailableTitle')} message={t('subscription.unavailableBody')} />
      )}
      {product && (
        <PlanOptions products={loadedProducts} selectedId={product.id} disabled={isBusy} onSelect={setSelectedId} />
      )}
      <PremiumBenefits />
      {product && (
        <>
          <AppText variant="caption" color="muted" className="px-2 text-center">
            {t('subscription.terms')}
          </AppText>
          <Button
            variant="plain"
            label={t('subscription.restore')}
            disabled={isBusy}
            onPress={() => confirmWithHaptics(subscription.restorePurchase())}
          />
        </>
      )}
    </StackScreen>
  );
}
