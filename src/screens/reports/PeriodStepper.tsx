import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { getCalendarPeriod, type CalendarPeriodKind } from '../../domain/periods';
import { useServices } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import type { PeriodProps } from './PeriodKindPicker';
import { usePeriodLabel } from './usePeriodLabel';

/** Names the period inside a HeroCard, between buttons for the previous and the next one. */
export function PeriodStepper({ period, onChange }: PeriodProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useToday();
  const getPeriodLabel = usePeriodLabel();
  const { kind } = period;

  function stepPeriod(calendarKind: CalendarPeriodKind, offset: number) {
    haptics.playFeedback('selection');
    onChange(getCalendarPeriod(calendarKind, period.from, offset));
  }

  return (
    <View className="-mx-3 -my-3 min-h-11 flex-row items-center">
      {kind !== 'custom' && (
        <IconButton
          variant="onHero"
          icon="chevron-back"
          label={t(`overview.period.previous.${kind}`)}
          onPress={() => stepPeriod(kind, -1)}
        />
      )}
      <AppText variant="label" color="onHero" role="heading" aria-live="polite" className="flex-1 text-center">
        {getPeriodLabel(period)}
      </AppText>
      {kind !== 'custom' && (
        <IconButton
          variant="onHero"
          icon="chevron-forward"
          label={t(`overview.period.next.${kind}`)}
          disabled={period.to >= today}
          onPress={() => stepPeriod(kind, 1)}
        />
      )}
    </View>
  );
}
