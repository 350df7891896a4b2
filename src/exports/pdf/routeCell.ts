import { getTripEndLabel } from '../../domain/tripEnds';
import type { DetailedReportTrip } from '../../logbook/reports/reportTrips';
import type { Paragraph } from './blocks';

/** Prints addresses, not the names of saved locations, since the reader does not know where "Home" is. */
export function createRouteCell(trip: DetailedReportTrip): Paragraph[] {
  const start = getTripEndLabel(trip, 'start', []) || '–';
  const destination = getTripEndLabel(trip, 'end', []) || '–';
  return [[start, 'muted'], `→\u00A0${destination}`];
}
