import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { StackScreen } from '../../components/StackScreen';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import {
  getQueuePosition,
  getReviewSummary,
  hasSeveralSuggestions,
  listReviewedTripIds,
} from '../../logbook/review/reviewQueue';
import type { StackScreenProps } from '../../navigation/routes';
import { CategoryButtons } from './CategoryButtons';
import { QueueTripCard } from './QueueTripCard';
import { ReviewPrompts } from './ReviewPrompts';
import { useReviewActions } from './useReviewActions';

/** Steps through the drafts, oldest first, and then offers to finalise the reviewed trips. */
export function ReviewQueueScreen({ navigation }: StackScreenProps<'ReviewQueue'>) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const actions = useReviewActions();
  const [skippedTripIds, setSkippedTripIds] = useState<string[]>([]);
  const { draftCount, reviewedCount } = useLogbookQuery(getReviewSummary);
  const { tripId, remainingCount } = useLogbookQuery(getQueuePosition, skippedTripIds);
  const offersSuggestions = useLogbookQuery(hasSeveralSuggestions);
  const [initialDraftCount] = useState(draftCount);

  if (tripId === undefined) {
    const finaliseLabel = t('review.finalise.confirm', { count: reviewedCount });
    return (
      <StackScreen
        title={t('review.queue.title')}
        footer={
          reviewedCount > 0 ? (
            <Button
              icon="lock-closed"
              label={finaliseLabel}
              onPress={() => actions.requestFinalise(listReviewedTripIds(logbook))}
            />
          ) : (
            <Button label={t('common.actions.done')} onPress={navigation.goBack} />
          )
        }
      >
        {draftCount > 0 ? (
          <EmptyState
            icon="time-outline"
            title={t('review.queue.skipped', { count: draftCount })}
            message={t('review.queue.skippedMessage')}
            action={{ label: t('review.queue.restart'), onPress: () => setSkippedTripIds([]) }}
          />
        ) : (
          <EmptyState
            icon="checkmark-done"
            title={t('review.queue.done')}
            message={t(reviewedCount > 0 ? 'review.queue.finaliseMessage' : 'review.queue.doneMessage')}
          />
        )}
        <ReviewPrompts actions={actions} />
      </StackScreen>
    );
  }

  const tripCount = Math.max(initialDraftCount, draftCount);
  const passedCount = tripCount - remainingCount;
  const progressText = t('review.queue.progress', { tripNumber: passedCount + 1, tripCount });

  return (
    <StackScreen
      title={t('review.queue.title')}
      footer={
        <View style={actions.buttonStyle}>
          <CategoryButtons large onChoose={(category) => actions.chooseCategory([tripId], category)} />
        </View>
      }
    >
      <View className="flex-row items-center gap-4 pl-1">
        <View className="flex-1 gap-1.5">
          <AppText variant="captionStrong" aria-live="polite">
            {progressText}
          </AppText>
          <ProgressBar progress={passedCount / tripCount} label={progressText} />
        </View>
        <Button
          small
          variant="outline"
          label={t('review.queue.skip')}
          onPress={() => setSkippedTripIds([...skippedTripIds, tripId])}
        />
      </View>
      <QueueTripCard tripId={tripId} actions={actions} />
      {offersSuggestions && (
        <Button
          small
          variant="plain"
          icon="sparkles"
          label={t('review.suggestion.showAll')}
          onPress={actions.showSuggestions}
        />
      )}
      <ReviewPrompts actions={actions} />
    </StackScreen>
  );
}
