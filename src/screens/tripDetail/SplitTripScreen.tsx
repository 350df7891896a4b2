import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { RoutePreview } from '../../components/RoutePreview';
import { StackScreen } from '../../components/StackScreen';
import { convertKmToTenths, type Trip } from '../../domain/trip';
import { getTripPosition } from '../../domain/tripEnds';
import { calculateSplitParts, canSplitTrip } from '../../domain/tripSplit';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useWorkspace } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { splitTrip } from '../../logbook/trips/tripReplacements';
import { findTrip } from '../../logbook/trips/tripStore';
import type { StackScreenProps } from '../../navigation/routes';
import { MissingTripScreen } from './MissingTripScreen';
import { SplitSlider } from './SplitSlider';
import { TripPreviewCard } from './TripPreviewCard';
import { TripTimeline } from './TripTimeline';

export function SplitTripScreen({ route }: StackScreenProps<'SplitTrip'>) {
  const { t } = useTranslation();
  const trip = useLogbookQuery(findTrip, route.params.tripId);
  if (!trip) return <MissingTripScreen />;
  if (canSplitTrip(trip)) return <SplitTrip trip={trip} />;
  return (
    <StackScreen title={t('tripDetail.split.title')}>
      <EmptyState
        icon="lock-closed"
        title={t('tripDetail.split.unavailable')}
        message={t('common.errors.wrongStatus')}
      />
    </StackScreen>
  );
}

function SplitTrip({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logbook, recorder } = useWorkspace();
  const showToast = useToast();
  const showError = useErrorToast();
  const totalKmTenths = convertKmToTenths(trip.gpsKm);
  const [firstKmTenths, setFirstKmTenths] = useState(Math.floor(totalKmTenths / 2));
  // The waypoints of a derived trip stay stored under the IDs of the recorded trips.
  const [waypoints] = useState(() => recorder.listWaypoints([trip.id, ...trip.sourceTripIds]));
  const { getUtcOffsetMinutes } = logbook.clock;
  const [first, second] = calculateSplitParts(trip, { firstKmTenths, waypoints, getUtcOffsetMinutes });
  const splitPosition = getTripPosition(first, 'end');

  function confirmSplit() {
    try {
      splitTrip(logbook, trip.id, firstKmTenths, waypoints);
      showToast({ message: t('tripDetail.done.split') });
      // Also leaves the detail screen of the replaced trip.
      navigation.dispatch(StackActions.pop(2));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <StackScreen
      title={t('tripDetail.split.title')}
      footer={<Button icon="cut" label={t('tripDetail.split.confirm')} onPress={confirmSplit} />}
    >
      <Card padded={false}>
        {splitPosition && <RoutePreview route={trip.simplifiedRoute} marker={splitPosition} height={200} />}
        <View className="gap-1 p-4">
          <AppText variant="caption" color="muted" className="text-center">
            {t(splitPosition ? 'tripDetail.split.routeInstruction' : 'tripDetail.split.distanceInstruction')}
          </AppText>
          <SplitSlider kmTenths={firstKmTenths} totalKmTenths={totalKmTenths} onChange={setFirstKmTenths} />
        </View>
      </Card>
      <TripPreviewCard title={t('tripDetail.split.first')} trip={first}>
        <TripTimeline trip={first} end={t('tripDetail.split.point')} />
      </TripPreviewCard>
      <TripPreviewCard title={t('tripDetail.split.second')} trip={second}>
        <TripTimeline trip={second} start={t('tripDetail.split.point')} />
      </TripPreviewCard>
      <AppText variant="caption" color="muted" className="px-1">
        {t(splitPosition ? 'tripDetail.split.routeNote' : 'tripDetail.split.distanceNote')}
      </AppText>
    </StackScreen>
  );
}
