import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { RoutePreview } from '../../components/RoutePreview';
import { StatusBadge } from '../../components/StatusBadge';
import { Touchable } from '../../components/Touchable';
import { getEndTime, getStartTime } from '../../domain/localTime';
import { getLegalKmTenths, isManualTrip, type Trip } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';
import { TripTimeline } from './TripTimeline';

interface TripSummaryCardProps {
  trip: Trip;
  hasAddressError: boolean;
  onPressAddresses(): void;
}

function getDistanceSource(trip: Trip) {
  if (trip.odoStart !== null && trip.odoEnd !== null) return 'odometer';
  return isManualTrip(trip) ? 'manual' : 'gps';
}

export function TripSummaryCard({ trip, hasAddressError, onPressAddresses }: TripSummaryCardProps) {
  const { t } = useTranslation();
  const { formatKmValue, formatDuration } = useFormat();
  const addressesLabel = t('tripDetail.addresses.accessibilityLabel', {
    start: trip.startAddress || t('tripDetail.addresses.missing'),
    end: trip.endAddress || t('tripDetail.addresses.missing'),
    startTime: getStartTime(trip),
    endTime: getEndTime(trip),
  });

  return (
    <Card padded={false}>
      {!isManualTrip(trip) && <RoutePreview route={trip.simplifiedRoute} height={150} />}
      <View className="flex-row items-center justify-between gap-2 px-4 pt-3">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Metric size="large" value={formatKmValue(getLegalKmTenths(trip))} unit="km" />
          <AppText variant="caption" color="muted">
            {t(`tripDetail.distanceSource.${getDistanceSource(trip)}`)} · {formatDuration(trip.endAt - trip.startAt)}
          </AppText>
        </View>
        <StatusBadge status={trip.status} />
      </View>
      <Touchable
        label={addressesLabel}
        onPress={onPressAddresses}
        className="flex-row items-center gap-2 pb-4 pl-4 pr-3 pt-2"
      >
        <View className="flex-1 gap-2">
          <TripTimeline trip={trip} />
          {hasAddressError && (
            <AppText role="alert" variant="caption" color="danger">
              {t('tripDetail.addresses.invalid')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}
