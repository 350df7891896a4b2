import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import type { BulkResult, SkipReason } from '../../logbook/review/reviewCommands';
import { TripCaption } from './TripCaption';
import type { ReviewOutcome } from './useReviewActions';

const LISTED_TRIPS_PER_REASON = 10;

interface SkippedTripsDialogProps {
  outcome: ReviewOutcome;
  result: BulkResult;
  onUndo(): void;
  onClose(): void;
}

/** Says which trips a bulk command skipped, and why. */
export function SkippedTripsDialog({ outcome, result, onUndo, onClose }: SkippedTripsDialogProps) {
  const { t } = useTranslation();
  const changedCount = result.changes.length;
  const canUndo = outcome === 'reviewed' && changedCount > 0;

  return (
    <Dialog
      visible
      icon="information"
      title={t('review.result.skipped', { count: result.skippedTrips.length })}
      message={changedCount > 0 ? t(`review.result.${outcome}`, { count: changedCount }) : undefined}
      alternative={canUndo ? { label: t('common.actions.undo'), onPress: onUndo } : undefined}
      onClose={onClose}
    >
      {Object.entries(groupBy(result.skippedTrips, 'reason')).map(([reason, trips]) => (
        <View key={reason} className="gap-1 rounded-inset border border-border p-3">
          <AppText variant="captionStrong">{t(`review.skipReason.${reason as SkipReason}`)}</AppText>
          {trips.slice(0, LISTED_TRIPS_PER_REASON).map(({ tripId }) => (
            <TripCaption key={tripId} tripId={tripId} />
          ))}
          {trips.length > LISTED_TRIPS_PER_REASON && (
            <AppText variant="caption" color="muted">
              {t('review.result.more', { count: trips.length - LISTED_TRIPS_PER_REASON })}
            </AppText>
          )}
        </View>
      ))}
    </Dialog>
  );
}
