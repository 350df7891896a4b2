import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '../../components/DateField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { changePeriodBound, changePeriodKind, PERIOD_KINDS, type Period } from '../../domain/periods';
import { useToday } from '../../hooks/useToday';

export interface PeriodProps {
  period: Period;
  onChange(period: Period): void;
}

const PERIOD_BOUNDS = ['from', 'to'] as const;

/** Chooses month, quarter, year or custom, and the two dates of a custom period. */
export function PeriodKindPicker({ period, onChange }: PeriodProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SegmentedControl
        label={t('overview.period.label')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`overview.period.kinds.${kind}`) }))}
        value={period.kind}
        onChange={(kind) => onChange(changePeriodKind(period, kind, today))}
      />
      {period.kind === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          {PERIOD_BOUNDS.map((bound) => (
            <View key={bound} className="grow basis-40">
              <DateField
                label={t(`overview.period.${bound}`)}
                value={period[bound]}
                onChange={(date) => onChange(changePeriodBound(period, bound, date))}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
