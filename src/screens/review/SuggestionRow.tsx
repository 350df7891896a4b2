import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Suggestion } from '../../logbook/suggestions';
import { formatSuggestion } from './formatSuggestion';

interface SuggestionRowProps {
  suggestion: Suggestion;
  onAccept(): void;
  /** Adds a button for choosing another category. */
  onDismiss?(): void;
}

export function SuggestionRow({ suggestion, onAccept, onDismiss }: SuggestionRowProps) {
  const { t } = useTranslation();
  const { summary, details } = formatSuggestion(t, suggestion);

  return (
    <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2 rounded-inset bg-inset py-2 pl-3 pr-2">
      <View className="shrink grow basis-36">
        <AppText variant="captionStrong" numberOfLines={3}>
          {summary}
        </AppText>
        {details ? (
          <AppText variant="small" numberOfLines={3}>
            {details}
          </AppText>
        ) : null}
        <AppText variant="small" color="muted">
          {t(`review.suggestion.reason.${suggestion.reason}`)}
        </AppText>
      </View>
      <View className="ml-auto flex-row items-center gap-2">
        {onDismiss && (
          <Touchable
            label={t('review.suggestion.dismiss')}
            onPress={() => onDismiss()}
            hitSlop={{ top: 4, bottom: 4, left: 16, right: 4 }}
            className="h-10 w-7 items-center justify-center"
          >
            <Icon name="close" color="muted" />
          </Touchable>
        )}
        <Button
          small
          variant="navy"
          icon="checkmark"
          label={t('review.suggestion.accept')}
          accessibilityLabel={t('review.suggestion.acceptLabel', { summary: compact([summary, details]).join(' · ') })}
          onPress={onAccept}
        />
      </View>
    </View>
  );
}
