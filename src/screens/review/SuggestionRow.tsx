import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import type { Suggestion } from '../../logbook/review/suggestions';
import { formatSuggestion } from './formatSuggestion';

const TEXT_CLASS_NAME = 'min-h-12 shrink grow basis-28 justify-center';

interface SuggestionRowProps {
  suggestion: Suggestion;
  onAccept(): void;
  /** Makes the text a button for choosing another category. */
  onDismiss?(): void;
}

export function SuggestionRow({ suggestion, onAccept, onDismiss }: SuggestionRowProps) {
  const { t } = useTranslation();
  const { summary, details } = formatSuggestion(t, suggestion);
  const labelValues = { summary: compact([summary, details]).join(' · ') };
  const texts = (
    <>
      <AppText variant="captionStrong" numberOfLines={3}>
        {summary}
      </AppText>
      {details ? (
        <AppText variant="small" numberOfLines={3}>
          {details}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap gap-x-1.5">
        <AppText variant="small" color="muted" className="shrink">
          {t(`review.suggestion.reason.${suggestion.reason}`)}
        </AppText>
        {onDismiss && (
          <AppText variant="smallStrong" color="muted" className="underline">
            {t('review.suggestion.change')}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-inset bg-inset py-2 pl-3 pr-2">
      {onDismiss ? (
        <Touchable
          label={t('review.suggestion.changeLabel', labelValues)}
          onPress={() => onDismiss()}
          className={TEXT_CLASS_NAME}
        >
          {texts}
        </Touchable>
      ) : (
        <View className={TEXT_CLASS_NAME}>{texts}</View>
      )}
      <Button
        small
        variant="navy"
        icon="checkmark"
        label={t('review.suggestion.accept')}
        accessibilityLabel={t('review.suggestion.acceptLabel', labelValues)}
        onPress={onAccept}
      />
    </View>
  );
}
