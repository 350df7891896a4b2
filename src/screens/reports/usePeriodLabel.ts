import { useTranslation } from 'react-i18next';
import type { DateRange, Period } from '../../domain/periods';
import { useFormat } from '../../hooks/useFormat';

/** Returns a function that names a period, such as `December 2026` or `Q4 2026`. A plain range gives its dates. */
export function usePeriodLabel(): (period: Period | DateRange) => string {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatWithPattern } = useFormat();

  return (period) => {
    const { from, to } = period;
    switch ('kind' in period ? period.kind : 'custom') {
      case 'month':
        return formatMonth(from);
      case 'quarter':
        return t('overview.period.quarterName', { quarter: formatWithPattern(from, 'Q'), year: from.slice(0, 4) });
      case 'year':
        return from.slice(0, 4);
      case 'custom':
        return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
    }
  };
}
