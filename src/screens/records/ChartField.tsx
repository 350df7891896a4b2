import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/FieldFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Chart } from '../../domain/records';

const CHART_OPTIONS = [
  { value: 'SKR03', label: 'SKR03' },
  { value: 'SKR04', label: 'SKR04' },
] as const;

interface ChartFieldProps {
  value: Chart;
  onChange(chart: Chart): void;
  hint?: string;
}

export function ChartField({ value, onChange, hint }: ChartFieldProps) {
  const { t } = useTranslation();
  const label = t('records.companies.chart');
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl label={label} options={CHART_OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
