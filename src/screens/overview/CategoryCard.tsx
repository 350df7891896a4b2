import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { calculateCategoryPercentages, CLASSIFIED_CATEGORIES } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import type { Overview } from '../../logbook/reports/overview';
import { CATEGORY_CLASS_NAMES } from './categoryColors';
import { KilometreGraph } from './KilometreGraph';
import { TotalKm } from './TotalKm';

export function CategoryCard({ graph, categories }: Pick<Overview, 'graph' | 'categories'>) {
  const { t } = useTranslation();
  const { formatCents, formatPercent } = useFormat();
  const percentages = calculateCategoryPercentages(categories);
  return (
    <Card className="gap-3">
      <AppText variant="label" color="muted" role="heading">
        {t('overview.byCategory')}
      </AppText>
      <KilometreGraph {...graph} />
      <Divider />
      {CLASSIFIED_CATEGORIES.map((category) => {
        const { kmTenths, amountCents } = categories[category];
        const details = [formatPercent(percentages[category] / 100), amountCents > 0 && formatCents(amountCents)];
        return (
          <View key={category} accessible testID={`overview-${category}`} className="flex-row items-center gap-3">
            <View className={`h-2.5 w-2.5 rounded-[3px] ${CATEGORY_CLASS_NAMES[category]}`} />
            <View className="flex-1">
              <AppText variant="bodyStrong">{t(`common.category.${category}`)}</AppText>
              <AppText variant="caption" color="muted">
                {details.filter(Boolean).join(' · ')}
              </AppText>
            </View>
            <TotalKm size="small" kmTenths={kmTenths} />
          </View>
        );
      })}
    </Card>
  );
}
