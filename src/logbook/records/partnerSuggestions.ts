import sortBy from 'lodash/sortBy';
import type { BusinessPartner } from '../../domain/records';
import { createSearchKey } from '../../domain/text';
import type { Logbook } from '../logbook';
import { findPartnerByName, searchPartners } from './partners';

const MAX_SUGGESTION_COUNT = 3;
const RECENT_TRIP_COUNT = 200;

export interface PartnerSuggestions {
  partners: BusinessPartner[];
  isKnownName: boolean;
}

/** Lists the partners that complete `typedName`, those of the most recent trips first. */
export function getPartnerSuggestions(logbook: Logbook, typedName: string): PartnerSuggestions {
  const recentPartnerIds = logbook.database
    .queryRows<{ partnerId: string | null }>(
      'SELECT partner_id AS partnerId FROM trips ORDER BY local_date DESC, start_at DESC LIMIT ?',
      [RECENT_TRIP_COUNT],
    )
    .map(({ partnerId }) => partnerId);
  const searchKey = createSearchKey(typedName);
  const matches = searchPartners(logbook, typedName).filter(({ name }) => createSearchKey(name) !== searchKey);
  const getRecencyIndex = ({ id }: BusinessPartner) =>
    recentPartnerIds.includes(id) ? recentPartnerIds.indexOf(id) : Infinity;
  return {
    partners: sortBy(matches, getRecencyIndex).slice(0, MAX_SUGGESTION_COUNT),
    isKnownName: findPartnerByName(logbook, typedName) !== undefined,
  };
}
