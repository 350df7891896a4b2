import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import compact from 'lodash/compact';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { RouteTimeline } from '../../components/RouteTimeline';
import { Touchable } from '../../components/Touchable';
import { getReviewDaysLeft } from '../../domain/reviewDeadline';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useWorkspace } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { findTripListEntry, type TripListEntry } from '../../logbook/trips/tripList';
import type { TripSummary } from '../../logbook/trips/tripSummaries';
import { getTripSyncState } from '../../sync/syncStatus';
import { CategoryButtons } from '../review/CategoryButtons';
import { DraftAction } from '../review/DraftAction';
import { formatDeadline } from '../review/formatDeadline';
import { SelectionMark } from '../review/SelectionMark';
import { listTripFlags, TripBadges } from '../review/TripBadges';
import type { ReviewActions } from '../review/useReviewActions';
import type { TripTexts } from '../review/useTripTexts';
import { SwipeToClassify } from './SwipeToClassify';
import type { TripSelection } from './useTripSelection';

interface TripRowProps {
  tripId: string;
  actions: ReviewActions;
  selection: TripSelection;
  getTripTexts(trip: TripSummary): TripTexts;
}

/** Loads its own trip, so that only the rows on screen are ever read. */
export function TripRow({ tripId, actions, selection, getTripTexts }: TripRowProps) {
  const navigation = useNavigation();
  const entry = useLogbookQuery(findTripListEntry, tripId);
  const [isSuggestionDismissed, setIsSuggestionDismissed] = useRecyclingState(false, [tripId]);
  // Releasing a drag made with a mouse or trackpad also reports a press.
  const isDragging = useRef(false);
  if (!entry) return null;

  const isDraft = entry.trip.status === 'draft';
  const isSelected = selection.isActive ? selection.tripIds.includes(tripId) : undefined;

  function handlePress() {
    if (isDragging.current) return;
    if (selection.isActive) selection.toggleTrip(tripId);
    else navigation.navigate('TripDetail', { tripId });
  }

  function handleLongPress() {
    if (!isDragging.current) selection.toggleTrip(tripId);
  }

  return (
    <View testID="trip-row" className="pb-3">
      <SwipeToClassify
        enabled={isDraft && !selection.isActive}
        onSwipe={(category) => actions.chooseCategory([tripId], category)}
        onDraggingChange={(value) => (isDragging.current = value)}
      >
        <Card padded={false} highlighted={isSelected}>
          <TripRowButton
            entry={entry}
            texts={getTripTexts(entry.trip)}
            isSelected={isSelected}
            onPress={handlePress}
            onLongPress={handleLongPress}
          />
          {isDraft && !selection.isActive && (
            <View className="-mt-1 px-3 pb-3" style={actions.buttonStyle}>
              <DraftAction
                entry={isSuggestionDismissed ? { ...entry, suggestion: undefined } : entry}
                actions={actions}
                onDismissSuggestion={() => setIsSuggestionDismissed(true)}
                fallback={<CategoryButtons onChoose={(category) => actions.chooseCategory([tripId], category)} />}
              />
            </View>
          )}
        </Card>
      </SwipeToClassify>
    </View>
  );
}

interface TripRowButtonProps {
  entry: TripListEntry;
  texts: TripTexts;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
  onLongPress(): void;
}

function TripRowButton({ entry, texts, isSelected, ...pressHandlers }: TripRowButtonProps) {
  const { t } = useTranslation();
  const { trip } = entry;
  const syncState = useStore(useWorkspace().syncEngine.statusStore, (status) =>
    getTripSyncState(entry.hasUnsentChange, status),
  );
  const flags = listTripFlags(t, entry, syncState);
  const daysLeft = getReviewDaysLeft(entry.date, useToday());
  const timeText = `${texts.startTime} – ${texts.endTime} · ${texts.duration}`;
  const purposeText = compact([trip.purpose, entry.partnerName]).join(' · ');
  const label = compact([
    timeText,
    t('trips.row.route', { ...texts }),
    `${texts.kmValue} km`,
    t(`common.category.${trip.category}`),
    purposeText,
    t(`common.status.${trip.status}`),
    trip.status === 'draft' && formatDeadline(t, 'deadline', daysLeft),
    ...flags.map((flag) => flag.label),
    syncState === 'local' && t('trips.row.syncPending'),
  ]).join(', ');

  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      // The highlighted card's border is 1 dp wider.
      className={`gap-2.5 ${isSelected ? 'px-[15px] pb-[15px] pt-[11px]' : 'px-4 pb-4 pt-3'}`}
      {...pressHandlers}
    >
      <View className="-mb-1.5 flex-row items-center gap-2">
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        <AppText variant="caption" color="muted" className="shrink">
          {timeText}
        </AppText>
        {syncState === 'local' && <Icon name="cloud-upload-outline" size={16} color="muted" />}
        <Metric value={texts.kmValue} unit="km" className="ml-auto shrink-0" />
      </View>
      <RouteTimeline start={texts.start} end={texts.end} />
      {purposeText ? (
        <AppText variant="caption" color="muted" numberOfLines={1} className="-mt-2 pl-[22px]">
          {purposeText}
        </AppText>
      ) : null}
      <TripBadges trip={trip} flags={flags} daysLeft={daysLeft} />
    </Touchable>
  );
}
