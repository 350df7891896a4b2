import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/HeroCard';
import type { Entitlement } from '../../../domain/entitlement';
import { PlanAllowance } from './PlanAllowance';

function getPlanState({ isPremium, premiumUntil, canAddTrip }: Entitlement) {
  if (isPremium) return 'active';
  if (premiumUntil !== null) return 'expired';
  return canAddTrip ? 'free' : 'limitReached';
}

export function PremiumHero({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation();
  return (
    <HeroCard className="gap-3">
      <Badge tone="brand" icon="star" label={t('subscription.premiumPlan')} className="self-start" />
      <AppText variant="title" color="onHero" role="heading">
        {t(`subscription.headline.${getPlanState(entitlement)}`)}
      </AppText>
      {!entitlement.canAddTrip && <AppText color="onHero">{t('subscription.limitReachedBody')}</AppText>}
      <PlanAllowance entitlement={entitlement} />
    </HeroCard>
  );
}
