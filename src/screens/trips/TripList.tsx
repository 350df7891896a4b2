import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { SectionLabel } from '../../components/SectionLabel';
import { LIST_CONTENT_STYLE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useToday } from '../../hooks/useToday';
import { DAYS_PER_PAGE, listTripDays, type TripDay } from '../../logbook/trips/tripList';
import type { ReviewActions } from '../review/useReviewActions';
import { useTripTexts } from '../review/useTripTexts';
import { TripRow } from './TripRow';
import type { PullToRefresh } from './usePullToRefresh';
import type { TripFilterControls } from './useTripFilter';
import type { TripSelection } from './useTripSelection';

/** The bottom padding clears the floating record button. */
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingBottom: 88 };

type ListItem = { type: 'day'; key: string; day: TripDay } | { type: 'trip'; key: string };

function flattenDays(days: TripDay[]): ListItem[] {
  return days.flatMap((day): ListItem[] => [
    { type: 'day', key: day.date, day },
    ...day.tripIds.map((tripId): ListItem => ({ type: 'trip', key: tripId })),
  ]);
}

interface TripListProps {
  header: ReactElement;
  filterControls: TripFilterControls;
  actions: ReviewActions;
  selection: TripSelection;
  refreshProps: PullToRefresh;
}

export function TripList({ header, filterControls, actions, selection, refreshProps }: TripListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const getTripTexts = useTripTexts();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const { filter, filterKey, preset } = filterControls;
  const [paging, setPaging] = useState({ filterKey, dayCount: DAYS_PER_PAGE });
  const dayCount = paging.filterKey === filterKey ? paging.dayCount : DAYS_PER_PAGE;
  const days = useLogbookQuery(listTripDays, filter, dayCount);
  const items = useMemo(() => flattenDays(days), [days]);

  // Another screen sets the preset while this list may be scrolled anywhere.
  useEffect(() => {
    if (preset) listRef.current?.scrollToTop();
  }, [preset]);

  function loadNextPage() {
    if (days.length === dayCount) setPaging({ filterKey, dayCount: dayCount + DAYS_PER_PAGE });
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'trip') {
      return <TripRow tripId={item.key} actions={actions} selection={selection} getTripTexts={getTripTexts} />;
    }
    const { date, legalKmTenths } = item.day;
    return (
      <SectionLabel
        title={format.formatDayHeading(date, today)}
        value={format.formatKm(legalKmTenths)}
        className="pb-2.5 pt-1.5"
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="trip-list"
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('trips.noMatch.title')}
          message={t('trips.noMatch.message')}
          action={{ label: t('trips.noMatch.action'), onPress: filterControls.clearFilters }}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Otherwise a new trip would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      {...refreshProps}
    />
  );
}
