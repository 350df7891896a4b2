import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { OdometerGap } from '../../domain/odometer';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useLogbook } from '../../hooks/useRuntime';
import { getEntitlement } from '../../logbook/entitlement';
import { fillOdometerGap } from '../../logbook/records/odometerGaps';
import { useLocalDateFormat } from './useLocalDateFormat';

export function GapCard({ vehicleId, gap }: { vehicleId: string; gap: OdometerGap }) {
  const { t } = useTranslation();
  const { formatWholeKm } = useFormat();
  const formatLocalDate = useLocalDateFormat();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const showError = useErrorToast();
  const hasMissingKm = gap.differenceKm > 0;
  const distance = formatWholeKm(Math.abs(gap.differenceKm));

  function addTrip(): void {
    if (!getEntitlement(logbook).canAddTrip) return navigation.navigate('Subscription');
    try {
      navigation.navigate('TripDetail', { tripId: fillOdometerGap(logbook, vehicleId, gap).id });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="figure">{t(hasMissingKm ? 'odometer.missing' : 'odometer.surplus', { distance })}</AppText>
          <Badge
            tone={gap.exceedsTolerance ? 'warning' : 'neutral'}
            label={t(gap.exceedsTolerance ? 'odometer.aboveTolerance' : 'odometer.withinTolerance')}
          />
        </View>
        <AppText variant="captionStrong">{uniq([gap.fromTime, gap.toTime].map(formatLocalDate)).join(' – ')}</AppText>
        <AppText variant="caption" color="muted">
          {t('odometer.gapValues', { expected: formatWholeKm(gap.expectedKm), actual: formatWholeKm(gap.actualKm) })}
        </AppText>
        {!hasMissingKm && gap.exceedsTolerance && (
          <AppText variant="caption" color="muted">
            {t('odometer.surplusHint')}
          </AppText>
        )}
      </View>
      {hasMissingKm && (
        <Button
          small
          variant="navy"
          icon="add"
          className="self-start"
          label={t('odometer.addAsTrip')}
          onPress={addTrip}
        />
      )}
      {gap.source.type === 'trip' && (
        <Button
          small
          variant="outline"
          className="self-start"
          label={t('odometer.openTrip')}
          onPress={() => navigation.navigate('TripDetail', { tripId: gap.source.id })}
        />
      )}
    </Card>
  );
}
