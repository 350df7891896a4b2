import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconCircle } from '../../components/IconCircle';
import type { Entitlement } from '../../domain/entitlement';
import { useWorkspace } from '../../hooks/useRuntime';
import { PlanAllowance } from './subscription/PlanAllowance';

export function PlanCard({ entitlement, onUpgrade }: { entitlement: Entitlement; onUpgrade(): void }) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const { isPremium } = entitlement;
  return (
    <HeroCard className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3">
        <View className="shrink grow basis-44">
          <AppText variant="label" color={isPremium ? 'brand' : 'onHeroMuted'}>
            {t(isPremium ? 'subscription.premiumPlan' : 'subscription.freePlan')}
          </AppText>
          <AppText variant="bodyStrong" color="onHero" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </View>
        {isPremium ? (
          <IconCircle name="star" size={40} color="onBrand" background="brand" />
        ) : (
          <Button small label={t('subscription.goPremium')} onPress={onUpgrade} />
        )}
      </View>
      <PlanAllowance entitlement={entitlement} />
    </HeroCard>
  );
}
