import { useTranslation } from 'react-i18next';
import { getEndTime, getStartDate, getStartTime } from '../../domain/localTime';
import { getLegalKmTenths } from '../../domain/trip';
import { getTripEndLabel } from '../../domain/tripEnds';
import { useFormat } from '../../hooks/useFormat';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { listPlainRecords } from '../../logbook/records/records';
import type { TripSummary } from '../../logbook/trips/tripSummaries';

export interface TripTexts {
  start: string;
  end: string;
  day: string;
  startTime: string;
  endTime: string;
  duration: string;
  /** The legal km, without the unit. */
  kmValue: string;
}

/** Returns the function that formats a trip for a list. A parent calls it once, so that its rows share one query. */
export function useTripTexts(): (trip: TripSummary) => TripTexts {
  const { t } = useTranslation();
  const format = useFormat();
  const locations = useLogbookQuery(listPlainRecords<'savedLocations'>, 'savedLocations');

  return (trip) => ({
    start: getTripEndLabel(trip, 'start', locations) || t('trips.row.noAddress'),
    end: getTripEndLabel(trip, 'end', locations) || t('trips.row.noAddress'),
    day: format.formatShortDay(getStartDate(trip)),
    startTime: getStartTime(trip),
    endTime: getEndTime(trip),
    duration: format.formatDuration(trip.endAt - trip.startAt),
    kmValue: format.formatKmValue(getLegalKmTenths(trip)),
  });
}
