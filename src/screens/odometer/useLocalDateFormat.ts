import { getDateInZone } from '../../domain/localTime';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';

/** Returns a function that formats the day of a timestamp in the device's time zone. */
export function useLocalDateFormat(): (timestampMs: number) => string {
  const { clock } = useServices();
  const { formatDate } = useFormat();
  return (timestampMs) => formatDate(getDateInZone(clock, timestampMs));
}
