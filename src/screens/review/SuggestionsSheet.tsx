import compact from 'lodash/compact';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_ICONS } from '../../constants/icons';
import type { SuggestedTrip } from '../../logbook/review/reviewQueue';
import { formatSuggestion } from './formatSuggestion';
import { SelectionMark } from './SelectionMark';
import { useTripTexts, type TripTexts } from './useTripTexts';

interface SuggestionsSheetProps {
  /** Fixed when the sheet opens, so that only what the user has seen can be accepted. */
  suggestedTrips: SuggestedTrip[];
  onAccept(suggestedTrips: SuggestedTrip[]): void;
  onClose(): void;
}

export function SuggestionsSheet({ suggestedTrips, onAccept, onClose }: SuggestionsSheetProps) {
  const { t } = useTranslation();
  const getTripTexts = useTripTexts();
  const [excludedTripIds, setExcludedTripIds] = useState<string[]>([]);
  const includedTrips = suggestedTrips.filter(({ trip }) => !excludedTripIds.includes(trip.id));
  const count = includedTrips.length;

  return (
    <Sheet
      visible
      title={t('review.suggestion.title')}
      onClose={onClose}
      footer={
        <Button
          icon="checkmark-done"
          label={t(excludedTripIds.length === 0 ? 'review.suggestion.acceptAll' : 'review.suggestion.acceptSelected', {
            count,
          })}
          disabled={count === 0}
          onPress={() => onAccept(includedTrips)}
        />
      }
    >
      <AppText variant="caption" color="muted" className="px-2">
        {t('review.suggestion.explanation')}
      </AppText>
      <ListGroup>
        {suggestedTrips.map(({ trip, suggestion }) => (
          <SuggestedTripRow
            key={trip.id}
            suggestion={suggestion}
            texts={getTripTexts(trip)}
            isIncluded={!excludedTripIds.includes(trip.id)}
            onToggle={() => setExcludedTripIds(xor(excludedTripIds, [trip.id]))}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface SuggestedTripRowProps extends Pick<SuggestedTrip, 'suggestion'> {
  texts: TripTexts;
  isIncluded: boolean;
  onToggle(): void;
}

function SuggestedTripRow({ suggestion, texts, isIncluded, onToggle }: SuggestedTripRowProps) {
  const { t } = useTranslation();
  const { category } = suggestion;
  const { summary, details } = formatSuggestion(t, suggestion);
  const timeText = `${texts.day}, ${texts.startTime} · ${texts.kmValue}\u00a0km`;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isIncluded}
      label={compact([timeText, t('trips.row.route', { ...texts }), summary, details]).join(', ')}
      onPress={onToggle}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <IconCircle name={CATEGORY_ICONS[category]} color={category} background={`${category}Tint`} />
      <View className="flex-1">
        <AppText variant="small" color="muted">
          {timeText}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>{`${texts.start} → ${texts.end}`}</AppText>
        <AppText variant="captionStrong" color={category} numberOfLines={3}>
          {compact([summary, details]).join(' · ')}
        </AppText>
      </View>
      <SelectionMark isSelected={isIncluded} />
    </Touchable>
  );
}
