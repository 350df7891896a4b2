import { AppText } from '../../components/AppText';
import { useLogbookQuery } from '../../hooks/useLogbookQuery';
import { findTripSummary } from '../../logbook/trips/tripSummaries';
import { useTripTexts } from './useTripTexts';

/** Identifies a trip by its start time and destination. It is empty for a deleted trip. */
export function TripCaption({ tripId, className }: { tripId: string; className?: string }) {
  const trip = useLogbookQuery(findTripSummary, tripId);
  const getTripTexts = useTripTexts();
  if (!trip) return null;
  const { day, startTime, end } = getTripTexts(trip);
  return (
    <AppText variant="caption" color="muted" numberOfLines={2} className={className}>
      {`${day}, ${startTime} · ${end}`}
    </AppText>
  );
}
