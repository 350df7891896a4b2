import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { CategoryChip } from '../../components/CategoryChip';
import { StatusBadge } from '../../components/StatusBadge';
import type { LocalDate } from '../../domain/records';
import { getReviewDaysLeft } from '../../domain/reviewDeadline';
import type { TripListEntry } from '../../logbook/tripList';
import type { TripSummary } from '../../logbook/tripSummaries';
import type { TripSyncState } from '../../sync/syncStatus';

export type TripFlag = ComponentProps<typeof Badge>;

const URGENT_DAYS_LEFT = 1;

/** `section` selects the wording: that of the summary card, or that of a single trip. */
export function formatDeadline(t: TFunction, section: 'hero' | 'deadline', daysLeft: number): string {
  if (daysLeft > 0) return t(`review.${section}.dueIn`, { count: daysLeft });
  return t(`review.${section}.${daysLeft === 0 ? 'dueToday' : 'overdue'}`);
}

/** Lists the badges that a trip has beside its category and status. */
export function listTripFlags(
  t: TFunction,
  entry: TripListEntry,
  today: LocalDate,
  syncState?: TripSyncState,
): TripFlag[] {
  const daysLeft = getReviewDaysLeft(entry.date, today);
  return compact<TripFlag>([
    entry.trip.status === 'draft' && {
      label: formatDeadline(t, 'deadline', daysLeft),
      icon: 'time-outline',
      tone: daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'neutral',
    },
    entry.isManual && { label: t('trips.row.manual'), icon: 'pencil' },
    entry.hasOverlap && { label: t('trips.row.overlap'), icon: 'copy-outline', tone: 'warning' },
    syncState === 'error' && { label: t('trips.row.syncError'), icon: 'cloud-offline-outline', tone: 'danger' },
  ]);
}

export function TripBadges({ trip, flags }: { trip: TripSummary; flags: TripFlag[] }) {
  return (
    <View className="flex-row items-start gap-1.5">
      <View className="flex-1 flex-row flex-wrap gap-1.5">
        <CategoryChip category={trip.category} />
        {flags.map((flag) => (
          <Badge key={flag.label} {...flag} />
        ))}
      </View>
      <StatusBadge status={trip.status} />
    </View>
  );
}
