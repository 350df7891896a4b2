import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CategoryChip } from '../../components/CategoryChip';
import { StatusBadge } from '../../components/StatusBadge';
import type { TripListEntry } from '../../logbook/trips/tripList';
import type { TripSummary } from '../../logbook/trips/tripSummaries';
import type { TripSyncState } from '../../sync/syncStatus';
import { formatDeadline } from './formatDeadline';

type TripFlag = ComponentProps<typeof Badge>;

const URGENT_DAYS_LEFT = 1;

/** Lists the badges that a trip has beside its category and status. */
export function listTripFlags(t: TFunction, entry: TripListEntry, syncState?: TripSyncState): TripFlag[] {
  return compact<TripFlag>([
    entry.isManual && { label: t('trips.row.manual'), icon: 'pencil' },
    entry.hasOverlap && { label: t('trips.row.overlap'), icon: 'copy-outline', tone: 'warning' },
    syncState === 'error' && { label: t('trips.row.syncError'), icon: 'cloud-offline-outline', tone: 'danger' },
  ]);
}

interface TripBadgesProps {
  trip: TripSummary;
  flags: TripFlag[];
  /** Of the review period; shown only on a draft. */
  daysLeft: number;
}

export function TripBadges({ trip, flags, daysLeft }: TripBadgesProps) {
  const { t } = useTranslation();
  const isUrgent = daysLeft <= URGENT_DAYS_LEFT;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <CategoryChip category={trip.category} />
        <View className="ml-auto flex-row items-center gap-2">
          {trip.status === 'draft' && (
            <AppText variant={isUrgent ? 'smallStrong' : 'small'} color={isUrgent ? 'danger' : 'muted'}>
              {formatDeadline(t, 'deadline', daysLeft)}
            </AppText>
          )}
          <StatusBadge status={trip.status} />
        </View>
      </View>
      {flags.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {flags.map((flag) => (
            <Badge key={flag.label} {...flag} />
          ))}
        </View>
      )}
    </View>
  );
}
