import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { findReviewViolations } from '../../domain/trip';
import type { TripListEntry } from '../../logbook/trips/tripList';
import { SuggestionRow } from './SuggestionRow';
import type { ReviewActions } from './useReviewActions';

interface DraftActionProps {
  entry: TripListEntry;
  actions: ReviewActions;
  onDismissSuggestion?(): void;
  /** Shown if the user has to choose a category. */
  fallback?: ReactNode;
}

/** The one tap that advances a draft: continue its unsaved text, confirm its values, or accept its suggestion. */
export function DraftAction({ entry, actions, onDismissSuggestion, fallback }: DraftActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, suggestion } = entry;

  if (entry.hasUncommittedFields) {
    const openTrip = () => navigation.navigate('TripDetail', { tripId: trip.id });
    return <Button small variant="quiet" icon="create-outline" label={t('trips.row.uncommitted')} onPress={openTrip} />;
  }
  if (findReviewViolations(trip).length === 0) {
    const markReviewed = () => actions.markReviewed(trip.id);
    return <Button small variant="navy" icon="checkmark" label={t('review.markReviewed')} onPress={markReviewed} />;
  }
  if (!suggestion) return fallback;
  return (
    <SuggestionRow
      suggestion={suggestion}
      onAccept={() => actions.accept([{ trip, suggestion }])}
      onDismiss={onDismissSuggestion}
    />
  );
}
