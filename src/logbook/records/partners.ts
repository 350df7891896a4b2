import { selectRecords } from '../../db/table';
import { plainTables } from '../../db/tables';
import { LIMITS } from '../../domain/limits';
import type { BusinessPartner } from '../../domain/records';
import { createSearchKey, normaliseText } from '../../domain/text';
import { LogbookError } from '../errors';
import type { Logbook } from '../logbook';
import { savePlainRecord } from './records';

/** Lists the active partners whose name contains `searchText`; earlier matches come first, then by name. */
export function searchPartners(logbook: Logbook, searchText: string): BusinessPartner[] {
  return selectRecords(
    logbook.database,
    plainTables.partners,
    'WHERE NOT archived AND instr(search_key, ?1) > 0 ORDER BY instr(search_key, ?1), search_key',
    [createSearchKey(searchText)],
  );
}

/** Finds the partner called `name`, regardless of letter case; an active one is preferred to an archived one. */
export function findPartnerByName(logbook: Logbook, name: string): BusinessPartner | undefined {
  const clauses = 'WHERE search_key = ? ORDER BY archived LIMIT 1';
  return selectRecords(logbook.database, plainTables.partners, clauses, [createSearchKey(name)])[0];
}

export function findOrCreatePartner(logbook: Logbook, typedName: string): BusinessPartner {
  const name = normaliseText(typedName);
  if (name === '' || name.length > LIMITS.shortTextLength) {
    const message = `Partner name has ${name.length} characters; expected 1 to ${LIMITS.shortTextLength}`;
    throw new LogbookError('invalidTrip', message, [
      { field: 'partnerId', code: name === '' ? 'required' : 'tooLong' },
    ]);
  }
  return (
    findPartnerByName(logbook, name) ??
    savePlainRecord(logbook, 'partners', { id: logbook.createId(), name, defaultPurpose: null, archived: false })
  );
}
