import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Metric } from '../../components/Metric';
import { BUSINESS_ASSET_SHARE_PERCENT } from '../../domain/amounts';
import type { Vehicle } from '../../domain/records';
import { calculateCategoryPercentages, CLASSIFIED_CATEGORIES } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import type { RecordTotals } from '../../logbook/reports/overview';
import { CATEGORY_CLASS_NAMES } from './categoryColors';

export function VehicleShareRow({ record: vehicle, totals, categories }: RecordTotals<Vehicle>) {
  const { t } = useTranslation();
  const { formatKm, formatPercent } = useFormat();
  const percentages = calculateCategoryPercentages(categories);
  const usedCategories = CLASSIFIED_CATEGORIES.filter((category) => percentages[category] > 0);
  const otherShares = usedCategories
    .filter((category) => category !== 'business')
    .map((category) => `${t(`common.category.${category}`)}\u00A0${formatPercent(percentages[category] / 100)}`);

  return (
    <View accessible className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {vehicle.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {[vehicle.plate, formatKm(totals.kmTenths)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <Metric value={formatPercent(percentages.business / 100)} color="business" />
      </View>
      <View className="h-2 flex-row gap-0.5">
        {usedCategories.map((category) => (
          <View
            key={category}
            className={`rounded-full ${CATEGORY_CLASS_NAMES[category]}`}
            style={{ flex: percentages[category] }}
          />
        ))}
      </View>
      {otherShares.length > 0 && (
        <AppText variant="small" color="muted">
          {otherShares.join(' · ')}
        </AppText>
      )}
      {vehicle.businessAssetSince === null && percentages.business > BUSINESS_ASSET_SHARE_PERCENT && (
        <AppText variant="small" color="warning">
          {t('overview.highBusinessShare', { share: formatPercent(BUSINESS_ASSET_SHARE_PERCENT / 100) })}
        </AppText>
      )}
    </View>
  );
}
