import { useTranslation } from 'react-i18next';
import { RouteTimeline } from '../../components/RouteTimeline';
import { getEndDate, getEndTime, getStartDate, getStartTime } from '../../domain/localTime';
import type { Trip } from '../../domain/trip';
import { getTripEndLabel } from '../../domain/tripEnds';
import { useFormat } from '../../hooks/useFormat';

interface TripTimelineProps {
  trip: Trip;
  /** Replaces the address of that end. */
  start?: string;
  end?: string;
}

/** Both addresses of a trip with their times. An end on a later day also shows its weekday. */
export function TripTimeline({ trip, start, end }: TripTimelineProps) {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormat();
  const endDate = getEndDate(trip);
  const endTime = getEndTime(trip);
  const endsOnStartDate = endDate === getStartDate(trip);
  return (
    <RouteTimeline
      start={start ?? (getTripEndLabel(trip, 'start', []) || t('tripDetail.addresses.missing'))}
      end={end ?? (getTripEndLabel(trip, 'end', []) || t('tripDetail.addresses.missing'))}
      startTime={getStartTime(trip)}
      endTime={endsOnStartDate ? endTime : `${formatWithPattern(endDate, 'EEE')} ${endTime}`}
      numberOfLines={3}
    />
  );
}
