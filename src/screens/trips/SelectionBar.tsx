import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLogbook } from '../../hooks/useRuntime';
import type { TripFilter } from '../../logbook/trips/tripFilter';
import { listOpenTripIds } from '../../logbook/trips/tripList';
import { CategoryButtons } from '../review/CategoryButtons';
import type { ReviewActions } from '../review/useReviewActions';
import type { TripSelection } from './useTripSelection';

interface SelectionBarProps {
  filter: TripFilter;
  selection: TripSelection;
  actions: ReviewActions;
}

export function SelectionBar({ filter, selection, actions }: SelectionBarProps) {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { tripIds } = selection;
  const count = tripIds.length;

  return (
    <View className="gap-2 rounded-t-card border border-b-0 border-border bg-card px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-2">
        <IconButton
          small
          variant="plain"
          icon="close"
          label={t('trips.selection.end')}
          onPress={selection.endSelection}
        />
        <AppText variant="bodyStrong" aria-live="polite" className="flex-1">
          {count === 0 ? t('trips.selection.none') : t('trips.selection.count', { count })}
        </AppText>
        <Button
          small
          variant="plain"
          label={t('trips.selection.selectAll')}
          onPress={() => selection.selectTrips(listOpenTripIds(logbook, filter))}
        />
      </View>
      <CategoryButtons disabled={count === 0} onChoose={(category) => actions.chooseCategory(tripIds, category)} />
      <Button
        small
        icon="lock-closed"
        label={t('review.finalise.action')}
        disabled={count === 0}
        onPress={() => actions.requestFinalise(tripIds)}
      />
    </View>
  );
}
