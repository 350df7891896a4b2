import attempt from 'lodash/attempt';
import isEmpty from 'lodash/isEmpty';
import isPlainObject from 'lodash/isPlainObject';
import partition from 'lodash/partition';
import { tripFormValuesSchema, type Draft } from '../../domain/tripForm';
import type { Logbook } from '../logbook';
import { findTrip } from './tripStore';

const draftSchema = tripFormValuesSchema.partial().strict();

function parseStoredFields(json: string): { draft: Draft; unreadableTexts: string[] } {
  const fields: unknown = attempt(() => JSON.parse(json));
  if (!isPlainObject(fields)) return { draft: {}, unreadableTexts: [json] };
  const [validEntries, invalidEntries] = partition(
    Object.entries(fields as object),
    ([field, value]) => draftSchema.safeParse({ [field]: value }).success,
  );
  return {
    draft: Object.fromEntries(validEntries),
    unreadableTexts: invalidEntries.map(([, value]) => (typeof value === 'string' ? value : JSON.stringify(value))),
  };
}

/** Returns the stored Draft, or an empty one. Content that cannot be parsed is appended to `notes`. */
export function readDraft(logbook: Logbook, tripId: string): Draft {
  const [row] = logbook.database.queryRows<{ fields: string }>('SELECT fields FROM drafts WHERE trip_id = ?', [tripId]);
  if (!row) return {};
  const { draft, unreadableTexts } = parseStoredFields(row.fields);
  if (unreadableTexts.length === 0) return draft;
  const notes = draft.notes ?? findTrip(logbook, tripId)?.notes;
  return { ...draft, notes: [notes, ...unreadableTexts].filter(Boolean).join('\n') };
}

/** Replaces the stored Draft. It runs on each keystroke and therefore notifies no subscriber. */
export function writeDraft({ database, clock }: Logbook, tripId: string, draft: Draft): void {
  if (isEmpty(draft)) {
    database.runStatement('DELETE FROM drafts WHERE trip_id = ?', [tripId]);
    return;
  }
  database.runStatement('INSERT OR REPLACE INTO drafts (trip_id, fields, saved_at) VALUES (?, ?, ?)', [
    tripId,
    JSON.stringify(draft),
    clock.getTime(),
  ]);
}
