import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { FREE_TRIP_LIMIT, type Entitlement } from '../../../domain/entitlement';
import { getDateInZone } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../hooks/useRuntime';

/** For a HeroCard: until when Premium lasts, or how many free trips are left. */
export function PlanAllowance({ entitlement }: { entitlement: Entitlement }) {
  const { isPremium, premiumUntil, freeTripsLeft } = entitlement;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { clock } = useServices();
  const date = premiumUntil && formatDate(getDateInZone(clock, premiumUntil));
  const freeTripsText = t('subscription.freeTripsLeft', { left: freeTripsLeft, limit: FREE_TRIP_LIMIT });

  if (isPremium) {
    return (
      <AppText variant="caption" color="onHeroMuted">
        {t('subscription.activeUntil', { date })}
      </AppText>
    );
  }
  return (
    <View className="gap-2">
      <ProgressBar onHero progress={freeTripsLeft / FREE_TRIP_LIMIT} label={freeTripsText} />
      <AppText variant="caption" color="onHeroMuted">
        {date ? `${freeTripsText}\n${t('subscription.expiredOn', { date })}` : freeTripsText}
      </AppText>
    </View>
  );
}
