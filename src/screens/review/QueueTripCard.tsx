import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Metric } from '../../components/Metric';
import { RoutePreview } from '../../components/RoutePreview';
import { RouteTimeline } from '../../components/RouteTimeline';
import { getReviewDaysLeft } from '../../domain/reviewDeadline';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToday } from '../../hooks/useToday';
import { findTripListEntry } from '../../logbook/trips/tripList';
import { findTrip } from '../../logbook/trips/tripStore';
import { DraftAction } from './DraftAction';
import { listTripFlags, TripBadges } from './TripBadges';
import type { ReviewActions } from './useReviewActions';
import { useTripTexts } from './useTripTexts';

/** What the screen needs beside the map, so that the suggestion stays above the footer and the undo toast. */
const RESERVED_HEIGHT = 640;

/** The draft that the queue asks about, with its route. */
export function QueueTripCard({ tripId, actions }: { tripId: string; actions: ReviewActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const getTripTexts = useTripTexts();
  const entry = useLogbookQuery(findTripListEntry, tripId);
  const route = useLogbookQuery(findTrip, tripId)?.simplifiedRoute;
  const mapHeight = clamp(useWindowDimensions().height - RESERVED_HEIGHT, 96, 280);
  if (!entry) return null;

  const { trip } = entry;
  const { day, duration, kmValue, ...timelineTexts } = getTripTexts(trip);
  const purposeText = compact([trip.purpose, entry.partnerName]).join(' · ');

  return (
    <Card padded={false}>
      {route ? <RoutePreview route={route} height={mapHeight} /> : null}
      <View className="gap-3 p-4" style={actions.buttonStyle}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Metric size="large" value={kmValue} unit="km" />
            <AppText variant="caption" color="muted">{`${day} · ${duration}`}</AppText>
          </View>
          <IconButton
            icon="create-outline"
            label={t('review.queue.openDetails')}
            onPress={() => navigation.navigate('TripDetail', { tripId })}
          />
        </View>
        <RouteTimeline {...timelineTexts} numberOfLines={2} />
        {purposeText ? (
          <AppText variant="caption" color="muted">
            {purposeText}
          </AppText>
        ) : null}
        <DraftAction entry={entry} actions={actions} />
        <TripBadges trip={trip} flags={listTripFlags(t, entry)} daysLeft={getReviewDaysLeft(entry.date, today)} />
      </View>
    </Card>
  );
}
