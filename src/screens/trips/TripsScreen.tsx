import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { TabScreen } from '../../components/TabScreen';
import { FREE_TRIP_LIMIT } from '../../domain/entitlement';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { getEntitlement } from '../../logbook/entitlement';
import { hasFinishedTrips } from '../../logbook/trips/tripList';
import { LiveTripCard } from '../recording/LiveTripCard';
import { RecordButton } from '../recording/RecordButton';
import { RecordingBanner } from '../recording/RecordingBanner';
import { RecordingStatusPill } from '../recording/RecordingStatusPill';
import { ReviewPrompts } from '../review/ReviewPrompts';
import { useReviewActions } from '../review/useReviewActions';
import { FreeLimitNotice } from '../settings/subscription/FreeLimitNotice';
import { FilterBar } from './FilterBar';
import { ReviewHeroCard } from './ReviewHeroCard';
import { SelectionBar } from './SelectionBar';
import { SyncNotice } from './SyncNotice';
import { TripList } from './TripList';
import { TripsMenu } from './TripsMenu';
import { usePullToRefresh } from './usePullToRefresh';
import { useTripFilter } from './useTripFilter';
import { useTripSelection } from './useTripSelection';

export function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium, freeTripsLeft, canAddTrip } = useLogbookQuery(getEntitlement);
  const hasTrips = useLogbookQuery(hasFinishedTrips);
  const refreshProps = usePullToRefresh();
  const filterControls = useTripFilter();
  const selection = useTripSelection(filterControls.filterKey);
  const actions = useReviewActions(selection.endSelection);

  const isSearching = filterControls.searchText !== null;
  // The results of a search or a preset need the room of the summary card, most of all above the keyboard.
  const isLookingUp = isSearching || filterControls.preset !== undefined;
  const addTrip = () => navigation.navigate(canAddTrip ? 'AddTrip' : 'Subscription');
  const notices = (
    <>
      <RecordingBanner />
      <LiveTripCard />
      <FreeLimitNotice />
      <SyncNotice />
    </>
  );

  return (
    <TabScreen
      title={t('common.tabs.Trips')}
      subtitle={
        isPremium
          ? t('trips.premium')
          : t('subscription.freeTripsLeft', { left: freeTripsLeft, limit: FREE_TRIP_LIMIT })
      }
      accessory={
        <View className="shrink flex-row items-center">
          <RecordingStatusPill />
          {hasTrips && <TripsMenu onAddTrip={addTrip} onStartSelection={() => selection.selectTrips([])} />}
        </View>
      }
      floatingAction={selection.isActive || isSearching ? undefined : <RecordButton />}
      scrollable={!hasTrips}
      {...refreshProps}
    >
      {hasTrips ? (
        <TripList
          header={
            <View className="gap-2.5 pb-2 pt-1">
              {notices}
              {!isLookingUp && <ReviewHeroCard actions={actions} />}
              <FilterBar controls={filterControls} />
            </View>
          }
          filterControls={filterControls}
          actions={actions}
          selection={selection}
          refreshProps={refreshProps}
        />
      ) : (
        <>
          {notices}
          <View className="grow pb-16">
            <EmptyState
              title={t('trips.empty')}
              action={{ label: t('trips.addTrip'), icon: 'add', onPress: addTrip }}
            />
          </View>
        </>
      )}
      {selection.isActive && <SelectionBar filter={filterControls.filter} selection={selection} actions={actions} />}
      <ReviewPrompts actions={actions} />
    </TabScreen>
  );
}
