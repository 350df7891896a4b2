import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/StackScreen';
import { LIST_CONTENT_STYLE } from '../../constants/theme';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listChangeLogEntries } from '../../logbook/trips/changeLog';
import type { Logbook } from '../../logbook/logbook';
import { findTrip } from '../../logbook/trips/tripStore';
import type { StackScreenProps } from '../../navigation/routes';
import { ChangeLogRow } from './ChangeLogRow';

/** The entries of a deleted trip stay readable. */
function listEntriesByTripId(logbook: Logbook, tripId: string) {
  return listChangeLogEntries(logbook, findTrip(logbook, tripId) ?? { id: tripId, sourceTripIds: [] });
}

export function ChangeLogScreen({ route }: StackScreenProps<'ChangeLog'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const entries = useLogbookQuery(listEntriesByTripId, tripId);

  return (
    <StackScreen title={t('tripDetail.changeLog.title')} scrollable={entries.length === 0}>
      {entries.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('tripDetail.changeLog.emptyTitle')}
          message={t('tripDetail.changeLog.emptyMessage')}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ChangeLogRow
              entry={item}
              isFromSourceTrip={item.tripId !== tripId}
              isLast={index === entries.length - 1}
            />
          )}
          ListHeaderComponent={
            <Notice
              tone="neutral"
              icon="shield-checkmark"
              message={t('tripDetail.changeLog.explanation')}
              className="mb-4 mt-1"
            />
          }
          contentContainerStyle={LIST_CONTENT_STYLE}
          maintainVisibleContentPosition={{ disabled: true }}
          tabIndex={0}
        />
      )}
    </StackScreen>
  );
}
