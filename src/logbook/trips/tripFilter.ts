import uniq from 'lodash/uniq';
import { LIMITS } from '../../domain/limits';
import type { LocalDate, SavedLocation } from '../../domain/records';
import { createSearchableText, createSearchTerm } from '../../domain/text';
import type { TripCategory, TripStatus } from '../../domain/trip';
import type { SqlValue } from '../../services/database';
import type { Logbook } from '../logbook';
import { buildProximityCondition } from './positionSql';
import { listPlainRecords } from '../records/records';

/** A trip matches if it meets every given field. `from` and `to` are inclusive. */
export interface TripFilter {
  statuses?: TripStatus[];
  category?: TripCategory;
  vehicleId?: string;
  companyId?: string;
  from?: LocalDate;
  to?: LocalDate;
  /** Each word must occur in an address, a saved location's name, the partner's name or the purpose. */
  searchText?: string;
}

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function joinConditions(conditions: SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function buildInCondition(column: string, values: string[]): SqlCondition {
  return { sql: `${column} IN (SELECT value FROM json_each(?))`, parameters: [JSON.stringify(values)] };
}

function buildTermCondition(term: string): SqlCondition {
  return { sql: 'instr(search_key, ?) > 0', parameters: [term] };
}

/** A trip that was entered by hand may have the location's address but no coordinates. */
function buildLocationConditions(location: SavedLocation): SqlCondition[] {
  const addressTerm = createSearchTerm(location.address);
  return [
    { sql: buildProximityCondition('start', location, location.radiusMeters), parameters: [] },
    { sql: buildProximityCondition('end', location, location.radiusMeters), parameters: [] },
    ...(addressTerm === '' ? [] : [buildTermCondition(addressTerm)]),
  ];
}

function buildSearchConditions(logbook: Logbook, searchText: string): SqlCondition[] {
  const terms = createSearchTerm(searchText.slice(0, LIMITS.shortTextLength)).match(/[^\s,]+/g);
  if (!terms) return [];
  const partners = listPlainRecords(logbook, 'partners');
  const locations = listPlainRecords(logbook, 'savedLocations').filter(({ deleted }) => !deleted);

  return uniq(terms).map((term) => {
    const hasMatchingName = ({ name }: { name: string }) => createSearchableText(name).includes(term);
    const conditions: SqlCondition[] = [buildTermCondition(term)];
    const partnerIds = partners.filter(hasMatchingName).map(({ id }) => id);
    if (partnerIds.length > 0) conditions.push(buildInCondition('partner_id', partnerIds));
    conditions.push(...locations.filter(hasMatchingName).flatMap(buildLocationConditions));
    return joinConditions(conditions, 'OR');
  });
}

/** Returns the condition on `trips` for `filter`. A trip that is still being recorded never matches. */
export function buildFilterCondition(logbook: Logbook, filter: TripFilter): SqlCondition {
  const comparisons: [sql: string, value: string | undefined][] = [
    ['category = ?', filter.category],
    ['vehicle_id = ?', filter.vehicleId],
    ['company_id = ?', filter.companyId],
    ['local_date >= ?', filter.from],
    ['local_date <= ?', filter.to],
  ];
  return joinConditions(
    [
      { sql: "status <> 'recording'", parameters: [] },
      ...(filter.statuses ? [buildInCondition('status', filter.statuses)] : []),
      ...comparisons.flatMap(([sql, value]) => (value === undefined ? [] : [{ sql, parameters: [value] }])),
      ...buildSearchConditions(logbook, filter.searchText ?? ''),
    ],
    'AND',
  );
}
