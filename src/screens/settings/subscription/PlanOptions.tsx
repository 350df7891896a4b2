import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Metric } from '../../../components/Metric';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useRuntime';
import type { Product, ProductId } from '../../../services/billing';

interface PlanOptionsProps {
  products: Product[];
  selectedId: ProductId;
  disabled: boolean;
  onSelect(productId: ProductId): void;
}

/** Returns the whole percent that `product` saves over twelve monthly payments, rounded down. */
function calculateSavingPercent(product: Product, products: Product[]): number {
  const monthlyProduct = products.find(({ id }) => id === 'premium_monthly');
  if (product.id !== 'premium_yearly' || !monthlyProduct) return 0;
  return Math.floor(100 - (100 * product.price) / (12 * monthlyProduct.price));
}

export function PlanOptions({ products, selectedId, disabled, onSelect }: PlanOptionsProps) {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormat();
  const { haptics } = useServices();

  function selectProduct(productId: ProductId) {
    haptics.playFeedback('selection');
    onSelect(productId);
  }

  return (
    <View role="radiogroup" aria-label={t('subscription.choosePlan')} className="flex-row gap-3">
      {products.map((product) => {
        const isSelected = product.id === selectedId;
        const name = t(`subscription.product.${product.id}`);
        const price = formatPrice(product.price, product.currencyCode);
        const period = t(`subscription.billingPeriod.${product.id}`);
        const savingPercent = calculateSavingPercent(product, products);
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            label={`${name}, ${price} ${period}`}
            disabled={disabled}
            onPress={() => selectProduct(product.id)}
            className="flex-1"
          >
            {/* The margin makes up for the thinner border, so that nothing moves on selection. */}
            <Card highlighted={isSelected} className={`grow ${isSelected ? '' : 'm-px'}`}>
              <View className="mb-2 flex-row items-center justify-between">
                <AppText variant="bodyStrong" className="shrink">
                  {name}
                </AppText>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={isSelected ? 'selected' : 'outline'}
                />
              </View>
              <Metric value={price} />
              <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
                <AppText variant="caption" color="muted">
                  {period}
                </AppText>
                {savingPercent > 0 && <Badge tone="brand" label={`−${formatPercent(savingPercent / 100)}`} />}
              </View>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}
