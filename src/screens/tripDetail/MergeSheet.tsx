import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { getStartDate } from '../../domain/localTime';
import { getLegalKmTenths } from '../../domain/trip';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listMergeOptions, type MergeOption } from '../../logbook/trips/tripReplacements';
import { TripPreviewCard } from './TripPreviewCard';
import { TripTimeline } from './TripTimeline';

interface MergeSheetProps {
  tripId: string;
  onMerge(adjacentTripId: string): void;
  onClose(): void;
}

export function MergeSheet({ tripId, onMerge, onClose }: MergeSheetProps) {
  const { t } = useTranslation();
  const options = useLogbookQuery(listMergeOptions, tripId);
  return (
    <Sheet visible title={t('tripDetail.merge.title')} onClose={onClose}>
      {options.map((option) => (
        <MergeOptionCard key={option.direction} option={option} onMerge={() => onMerge(option.adjacentTrip.id)} />
      ))}
      {options.length === 0 && (
        <EmptyState
          icon="git-merge-outline"
          title={t('tripDetail.merge.emptyTitle')}
          message={t('tripDetail.merge.emptyMessage')}
        />
      )}
    </Sheet>
  );
}

function MergeOptionCard({ option, onMerge }: { option: MergeOption; onMerge(): void }) {
  const { t } = useTranslation();
  const { formatShortDay, formatDuration, formatKm } = useFormat();
  const { direction, adjacentTrip, mergedTrip, blocker } = option;
  const day = formatShortDay(getStartDate(adjacentTrip));
  return (
    <TripPreviewCard title={t(`tripDetail.merge.${direction}`, { day })} trip={adjacentTrip}>
      <TripTimeline trip={adjacentTrip} />
      {blocker ? (
        <Notice tone="neutral" message={t(`tripDetail.merge.blockers.${blocker}`)} className="mt-1" />
      ) : (
        <>
          <AppText variant="caption" color="muted" className="my-1">
            {t('tripDetail.merge.result', {
              km: formatKm(getLegalKmTenths(mergedTrip)),
              duration: formatDuration(mergedTrip.endAt - mergedTrip.startAt),
            })}
          </AppText>
          <Button variant="navy" label={t(`tripDetail.merge.confirm.${direction}`)} onPress={onMerge} />
        </>
      )}
    </TripPreviewCard>
  );
}
