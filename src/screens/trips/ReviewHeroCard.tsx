import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Touchable } from '../../components/Touchable';
import { NARROW_WINDOW_WIDTH } from '../../constants/theme';
import { getReviewDaysLeft } from '../../domain/reviewDeadline';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { useLogbook } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { getReviewSummary, hasSeveralSuggestions, listReviewedTripIds } from '../../logbook/review/reviewQueue';
import { formatDeadline } from '../review/formatDeadline';
import type { ReviewActions } from '../review/useReviewActions';

/** Leads to the next step: reviewing the drafts, or else finalising the reviewed trips. */
export function ReviewHeroCard({ actions }: { actions: ReviewActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logbook = useLogbook();
  const isNarrow = useWindowDimensions().width <= NARROW_WINDOW_WIDTH;
  const today = useToday();
  const { draftCount, reviewedCount, oldestDraftDate } = useLogbookQuery(getReviewSummary);
  const offersSuggestions = useLogbookQuery(hasSeveralSuggestions);
  if (draftCount + reviewedCount === 0) return null;

  const step = oldestDraftDate
    ? {
        label: t('review.hero.toReview'),
        count: draftCount,
        caption: formatDeadline(t, 'hero', getReviewDaysLeft(oldestDraftDate, today)),
        button: {
          label: t('review.hero.review'),
          trailingIcon: isNarrow ? undefined : ('arrow-forward' as const),
          onPress: () => navigation.navigate('ReviewQueue'),
        },
      }
    : {
        label: t('review.hero.toFinalise'),
        count: reviewedCount,
        caption: t('review.hero.allReviewed'),
        button: {
          label: t('review.finalise.action'),
          onPress: () => actions.requestFinalise(listReviewedTripIds(logbook)),
        },
      };

  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <AppText variant="label" color="onHeroMuted">
            {step.label}
          </AppText>
          <Metric
            size={isNarrow ? 'medium' : 'large'}
            color="onHero"
            value={t('review.tripCount', { count: step.count })}
          />
          <AppText variant="caption" color="onHeroMuted">
            {step.caption}
          </AppText>
        </View>
        <Button small={isNarrow} {...step.button} />
      </View>
      {offersSuggestions && (
        <Touchable
          label={t('review.suggestion.showAll')}
          onPress={actions.showSuggestions}
          className="-mb-5 mt-3 min-h-12 flex-row items-center gap-2 border-t border-white/10"
        >
          <Icon name="sparkles" size={16} color="brand" />
          <AppText variant="captionStrong" color="onHero" className="flex-1">
            {t('review.suggestion.showAll')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onHeroMuted" />
        </Touchable>
      )}
    </HeroCard>
  );
}
