import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { HeroCard } from '../../components/HeroCard';
import { Metric } from '../../components/Metric';
import type { Totals } from '../../domain/totals';
import { useFormat } from '../../hooks/useFormat';
import type { PeriodProps } from '../reports/PeriodKindPicker';
import { PeriodStepper } from '../reports/PeriodStepper';
import { TotalKm } from './TotalKm';

export function ExpensesCard({ totals, ...periodProps }: PeriodProps & { totals: Totals }) {
  const { t } = useTranslation();
  const { formatCents, formatInteger } = useFormat();
  return (
    <HeroCard testID="overview-summary">
      <PeriodStepper {...periodProps} />
      <View accessible className="mt-4">
        <AppText variant="label" color="onHeroMuted">
          {t('overview.expenses')}
        </AppText>
        <Metric size="hero" color="brand" value={formatCents(totals.amountCents)} />
        <AppText variant="caption" color="onHeroMuted">
          {t('overview.disclaimer')}
        </AppText>
      </View>
      <Divider onHero className="my-3" />
      <View className="flex-row justify-between gap-4">
        <View accessible className="shrink">
          <AppText variant="label" color="onHeroMuted">
            {t('overview.distance')}
          </AppText>
          <TotalKm color="onHero" kmTenths={totals.kmTenths} />
        </View>
        <View accessible className="items-end">
          <AppText variant="label" color="onHeroMuted">
            {t('overview.trips')}
          </AppText>
          <Metric color="onHero" value={formatInteger(totals.tripCount)} />
        </View>
      </View>
    </HeroCard>
  );
}
