import type { Trip } from '../src/domain/trip';
import type { Logbook } from '../src/logbook/logbook';
import { findOrCreatePartner } from '../src/logbook/records/partners';
import { savePlainRecord } from '../src/logbook/records/records';
import { addTrip } from './fixtures';
import { buildRoute, CLIENT, HOME } from './routeFixtures';

export function saveHome(logbook: Logbook): void {
  const location = { ...HOME, name: 'Home', kind: 'home', radiusMeters: 150, deleted: false } as const;
  savePlainRecord(logbook, 'savedLocations', { ...location, id: logbook.createId() });
}

/** Adds a finalised business trip from home to the client on 4 January, the source of later suggestions. */
export function addClientVisit(logbook: Logbook, fields: Partial<Trip> = {}): Trip {
  const partner = findOrCreatePartner(logbook, 'Kranich GmbH');
  return addTrip(logbook, {
    ...buildRoute(HOME, CLIENT, '01-04T09:00'),
    category: 'business',
    purpose: 'Kickoff workshop',
    partnerId: partner.id,
    status: 'finalised',
    finalisedPartnerName: partner.name,
    ...fields,
  });
}
