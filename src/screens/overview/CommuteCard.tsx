import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Metric } from '../../components/Metric';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useLogbook, useServices } from '../../hooks/useRuntime';
import { confirmCommuteDistance, type CompanyCommutes } from '../../logbook/reports/commutes';

function AmountTile({ label, amountCents, isKey }: { label: string; amountCents: number; isKey?: boolean }) {
  const { formatCents } = useFormat();
  return (
    <View accessible className={`grow basis-32 rounded-inset p-3 ${isKey ? 'bg-commute-tint' : 'bg-inset'}`}>
      <Metric value={formatCents(amountCents)} color={isKey ? 'commute' : 'text'} />
      <AppText variant="caption" color={isKey ? 'commute' : 'muted'}>
        {label}
      </AppText>
    </View>
  );
}

/** Compares the statutory allowance with the calculated amount, once the one-way distance is confirmed. */
export function CommuteCard({ commutes }: { commutes: CompanyCommutes }) {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const { haptics } = useServices();
  const showError = useErrorToast();
  const { company, allowance, calculatedCents, oneWayKm } = commutes;
  const distance = formatKm(oneWayKm * 10);

  function confirmDistance() {
    try {
      confirmCommuteDistance(logbook, commutes);
      haptics.playFeedback('success');
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card className="gap-3">
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {company.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {allowance
            ? t('overview.commute.basis', { count: allowance.dayCount, distance })
            : t('overview.commute.proposal', { distance })}
        </AppText>
      </View>
      {allowance && (
        <>
          <View className="flex-row flex-wrap gap-2">
            <AmountTile isKey label={t('overview.commute.allowance')} amountCents={allowance.amountCents} />
            <AmountTile label={t('overview.commute.calculated')} amountCents={calculatedCents} />
          </View>
          <AppText variant="caption" color="muted">
            {t('overview.commute.advice')}
          </AppText>
        </>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!allowance && (
          <Button small variant="navy" label={t('overview.commute.confirm', { distance })} onPress={confirmDistance} />
        )}
        <Button
          small
          variant="outline"
          label={t('overview.commute.change')}
          onPress={() => navigation.navigate('CompanyForm', { companyId: company.id })}
        />
      </View>
    </Card>
  );
}
