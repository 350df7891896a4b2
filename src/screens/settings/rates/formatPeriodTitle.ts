import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import type { RateHistoryEntry } from '../../../logbook/records/rateCommands';

export function formatPeriodTitle(t: TFunction, { formatDate }: Formatter, period: RateHistoryEntry): string {
  if (period.validFrom) return t('settings.rates.from', { date: formatDate(period.validFrom) });
  if (period.nextValidFrom) return t('settings.rates.before', { date: formatDate(period.nextValidFrom) });
  return t('settings.rates.allTrips');
}
