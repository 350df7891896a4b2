import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { getFinalisePreview } from '../../logbook/trips/finaliseWarnings';

interface FinaliseTripsDialogProps {
  tripIds: string[];
  onConfirm(): void;
  onClose(): void;
}

export function FinaliseTripsDialog({ tripIds, onConfirm, onClose }: FinaliseTripsDialogProps) {
  const { t } = useTranslation();
  const { reviewedCount, warningCounts } = useLogbookQuery(getFinalisePreview, tripIds);
  const skippedCount = tripIds.length - reviewedCount;

  return (
    <Dialog
      visible
      icon="lock-closed"
      title={t('review.finalise.title', { count: reviewedCount })}
      message={t('review.finalise.message')}
      confirm={{ label: t('review.finalise.confirm', { count: reviewedCount }), onPress: onConfirm }}
      onClose={onClose}
    >
      {(['missingAddress', 'overlap', 'odometerDeviation'] as const).map((warning) => {
        const count = warningCounts[warning];
        return count ? (
          <Notice key={warning} tone="warning" message={t(`review.finalise.${warning}`, { count })} />
        ) : null;
      })}
      {skippedCount > 0 && (
        <Notice tone="neutral" message={t('review.finalise.notReviewed', { count: skippedCount })} />
      )}
    </Dialog>
  );
}
