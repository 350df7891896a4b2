import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { StackScreen } from '../../../components/StackScreen';
import { useFormat } from '../../../hooks/useFormat';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { getCurrentRates, listRateHistory } from '../../../logbook/records/rateCommands';
import type { StackScreenProps } from '../../../navigation/routes';
import { formatPeriodTitle } from './formatPeriodTitle';

function CurrentRate({ category, centsPerKm }: { category: 'business' | 'commute'; centsPerKm: number }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1">
      <Metric size="hero" color={category === 'business' ? 'brand' : 'onHero'} value={String(centsPerKm)} unit="ct" />
      <AppText color="onHeroMuted">{t(`common.category.${category}`)}</AppText>
    </View>
  );
}

export function RatesScreen({ navigation }: StackScreenProps<'Rates'>) {
  const { t } = useTranslation();
  const formatter = useFormat();
  const rates = useLogbookQuery(getCurrentRates);
  const history = useLogbookQuery(listRateHistory);

  return (
    <StackScreen
      title={t('settings.rates.title')}
      footer={<Button label={t('settings.rates.change')} onPress={() => navigation.navigate('RateForm', {})} />}
    >
      <HeroCard className="gap-2">
        <AppText variant="label" color="onHeroMuted">
          {t('settings.rates.current')}
        </AppText>
        <View className="flex-row gap-3">
          <CurrentRate category="business" centsPerKm={rates.rateBusinessCentPerKm} />
          <CurrentRate category="commute" centsPerKm={rates.rateCommuteCentPerKm} />
        </View>
      </HeroCard>
      <SectionLabel title={t('settings.rates.history')} />
      <ListGroup>
        {history.map((period) => (
          <ListRow
            key={period.id}
            title={formatPeriodTitle(t, formatter, period)}
            value={period.isCurrent ? t('settings.rates.currentBadge') : undefined}
            subtitle={t('settings.rates.periodRates', {
              business: period.rateBusinessCentPerKm,
              commute: period.rateCommuteCentPerKm,
            })}
            onPress={() => navigation.navigate('RateForm', { periodId: period.id })}
          />
        ))}
      </ListGroup>
      <Notice tone="neutral" message={t('settings.rates.note')} />
    </StackScreen>
  );
}
