import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useLogbookQuery } from '../../../hooks/useLogbookQuery';
import { calculateRateEffect, type RatePeriodEdit } from '../../../logbook/records/rateCommands';

/** Says how `edit` would change the amounts of finalised trips. */
export function RateEffectNotice({ edit }: { edit: RatePeriodEdit }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const { tripCount, amountBeforeCents, amountAfterCents } = useLogbookQuery(calculateRateEffect, edit);

  if (tripCount === 0) return <Notice tone="neutral" icon="lock-closed" message={t('settings.rates.effect.none')} />;
  return (
    <Notice
      tone="warning"
      title={t('settings.rates.effect.title', { count: tripCount })}
      message={t('settings.rates.effect.body', {
        before: formatCents(amountBeforeCents),
        after: formatCents(amountAfterCents),
      })}
    />
  );
}
