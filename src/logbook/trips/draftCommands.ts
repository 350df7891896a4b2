import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import type { ChangeLogField } from '../../domain/changeLog';
import { LIMITS } from '../../domain/limits';
import { normaliseText } from '../../domain/text';
import { findTripViolations, type Trip, type TripEdit } from '../../domain/trip';
import {
  convertViolationsToErrors,
  findReviewErrors,
  parseDraft,
  type Draft,
  type TripFormErrors,
  type TripFormValues,
} from '../../domain/tripForm';
import { readDraft, writeDraft } from './draftStore';
import { LogbookError } from '../errors';
import { commitChange, type Logbook } from '../logbook';
import { logNotApplied } from './notAppliedEntries';
import { findOrCreatePartner, findPartnerByName } from '../records/partners';
import { findPlainRecord } from '../records/records';
import { appendTripNote, editTrip } from './tripCommands';
import { getTrip } from './tripStore';

/** `draft` holds the fields that were not committed; `errors` says why. */
export interface DraftCommitResult {
  draft: Draft;
  errors: TripFormErrors;
}

/** The validity of a field depends only on the fields of its group. */
const FIELD_GROUPS: (keyof TripEdit)[][] = [
  ['category', 'purpose', 'partnerId'],
  ['odoStart', 'odoEnd'],
  ['startAddress', 'endAddress', 'vehicleId', 'companyId', 'notes'],
];

const TYPED_FIELD_LOG_NAMES = {
  startAddress: 'startAddress',
  endAddress: 'endAddress',
  purpose: 'purpose',
  partnerName: 'partner',
  odoStart: 'odoStart',
  odoEnd: 'odoEnd',
  notes: 'notes',
} satisfies Partial<Record<keyof Draft, ChangeLogField>>;

export function getPartnerName(
  logbook: Logbook,
  trip: Pick<Trip, 'status' | 'partnerId' | 'finalisedPartnerName'>,
): string {
  if (trip.status === 'finalised') return trip.finalisedPartnerName;
  return findPlainRecord(logbook, 'partners', trip.partnerId ?? '')?.name ?? '';
}

/** Returns the committed values of `trip`, which the form overlays with its Draft. */
export function getTripFormValues(logbook: Logbook, trip: Trip): TripFormValues {
  return {
    ...pick(trip, 'startAddress', 'endAddress', 'category', 'purpose', 'vehicleId', 'companyId', 'notes'),
    partnerName: getPartnerName(logbook, trip),
    odoStart: String(trip.odoStart ?? ''),
    odoEnd: String(trip.odoEnd ?? ''),
    appendedNote: '',
  };
}

/** Returns the edit that `draft` describes, without the fields that cannot be converted, and all of its errors. */
function resolveDraft(logbook: Logbook, trip: Trip, draft: Draft): { edit: TripEdit; errors: TripFormErrors } {
  const { values, errors } = parseDraft(draft);
  const edit: TripEdit = omit(values, 'partnerName', 'appendedNote');

  if (values.partnerName === '') {
    edit.partnerId = null;
  } else if (values.partnerName === getPartnerName(logbook, trip)) {
    edit.partnerId = trip.partnerId;
  } else if (values.partnerName !== undefined) {
    const partner = findPartnerByName(logbook, values.partnerName);
    if (partner) edit.partnerId = partner.id;
    else errors.partnerName = 'unknownPartner';
    if (partner?.defaultPurpose && (draft.purpose ?? trip.purpose).trim() === '') edit.purpose = partner.defaultPurpose;
  }
  return { edit, errors: { ...convertViolationsToErrors(findTripViolations({ ...trip, ...edit })), ...errors } };
}

export function findDraftErrors(logbook: Logbook, trip: Trip, draft: Draft): TripFormErrors {
  return resolveDraft(logbook, trip, draft).errors;
}

/** Returns the part of `edit` that keeps `trip` valid: each group as a whole, or else field by field. */
function selectValidEdit(trip: Trip, edit: TripEdit): TripEdit {
  let validEdit: TripEdit = {};
  for (const fields of FIELD_GROUPS.flatMap((group) => [group, ...group.map((field) => [field])])) {
    const extendedEdit = { ...validEdit, ...pick(edit, fields) };
    if (findTripViolations({ ...trip, ...extendedEdit }).length === 0) validEdit = extendedEdit;
  }
  return validEdit;
}

/** Logs the typed text of `draft` as not applied, because another device has finalised or deleted `trip`. */
export function logUnappliedText(logbook: Logbook, trip: Trip, draft: Draft): void {
  const storedValues = getTripFormValues(logbook, trip);
  for (const formField of Object.keys(TYPED_FIELD_LOG_NAMES) as (keyof typeof TYPED_FIELD_LOG_NAMES)[]) {
    const oldValue = storedValues[formField];
    const typedText = normaliseText(draft[formField] ?? '');
    if (typedText === oldValue) continue;
    const field = TYPED_FIELD_LOG_NAMES[formField];
    // A Draft may exceed the length limit of an entry.
    const newValues = chunk([...typedText], LIMITS.notesLength).map((characters) => characters.join(''));
    logNotApplied(
      logbook,
      trip.id,
      newValues.map((newValue) => ({ field, oldValue, newValue })),
    );
  }
}

function applyDraft(logbook: Logbook, trip: Trip, draft: Draft): DraftCommitResult {
  if (trip.status === 'finalised') {
    logUnappliedText(logbook, trip, draft);
    const noteDraft = pick(draft, 'appendedNote');
    return { draft: noteDraft, errors: parseDraft(noteDraft).errors };
  }
  const { edit, errors } = resolveDraft(logbook, trip, draft);
  const validEdit = selectValidEdit(trip, edit);
  editTrip(logbook, trip.id, validEdit);
  return {
    draft: pickBy(draft, (_value, field) => !((field === 'partnerName' ? 'partnerId' : field) in validEdit)),
    errors,
  };
}

/**
 * Commits the valid fields of `draft` to the trip and stores the others as its Draft. The name of an unknown partner
 * is one of those, so that half-typed names create no partners.
 */
export function commitDraft(logbook: Logbook, tripId: string, draft = readDraft(logbook, tripId)): DraftCommitResult {
  if (isEmpty(draft)) return { draft, errors: {} };
  return commitChange(logbook, () => {
    const result = applyDraft(logbook, getTrip(logbook, tripId), draft);
    writeDraft(logbook, tripId, result.draft);
    return result;
  });
}

/** Like `commitDraft`, for reviewing or finalising: an unknown partner is created if nothing else prevents that step. */
export function confirmDraft(logbook: Logbook, tripId: string, draft: Draft): DraftCommitResult {
  return commitChange(logbook, () => {
    const result = commitDraft(logbook, tripId, draft);
    const errors = { ...findReviewErrors(getTrip(logbook, tripId)), ...result.errors };
    if (!isEqual(errors, { partnerName: 'unknownPartner' })) return result;
    findOrCreatePartner(logbook, result.draft.partnerName ?? '');
    return commitDraft(logbook, tripId, result.draft);
  });
}

/** Commits the stored Draft and returns the trip. Throws `unsavedDraft` if a field cannot be committed. */
export function commitWholeDraft(logbook: Logbook, tripId: string): Trip {
  const fields = Object.keys(commitDraft(logbook, tripId).draft);
  if (fields.length > 0) {
    throw new LogbookError('unsavedDraft', `Trip ${tripId} has uncommitted form fields: ${fields.join(', ')}`);
  }
  return getTrip(logbook, tripId);
}

/** Appends the `appendedNote` of `draft` to a finalised trip, and commits the rest of `draft`. */
export function commitAppendedNote(logbook: Logbook, tripId: string, draft: Draft): DraftCommitResult {
  return commitChange(logbook, () => {
    appendTripNote(logbook, tripId, draft.appendedNote ?? '');
    writeDraft(logbook, tripId, {});
    return commitDraft(logbook, tripId, omit(draft, 'appendedNote'));
  });
}
