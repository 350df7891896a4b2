import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { StackScreen } from '../../../components/StackScreen';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { getEntitlement } from '../../../logbook/entitlement';
import { Paywall } from './Paywall';
import { PremiumBenefits } from './PremiumBenefits';
import { PremiumHero } from './PremiumHero';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const entitlement = useLogbookQuery(getEntitlement);
  if (!entitlement.isPremium) return <Paywall entitlement={entitlement} />;
  return (
    <StackScreen title={t('subscription.title')}>
      <PremiumHero entitlement={entitlement} />
      <PremiumBenefits />
      <Notice tone="neutral" message={t('subscription.manageHint')} />
    </StackScreen>
  );
}
