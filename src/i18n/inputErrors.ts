import type { TFunction } from 'i18next';
import { LIMITS } from '../domain/limits';
import type { NumberInputError, NumberInputRule } from '../domain/numberInput';
import type { TripViolation } from '../domain/trip';

/** Explains why `parseNumberInput` rejected a text under `rule`. */
export function translateNumberInputError(t: TFunction, error: NumberInputError, rule: NumberInputRule): string {
  if (error === 'tooLarge') return t('common.input.tooLarge', { limit: rule.maxValue });
  if (error !== 'tooManyDecimals') return t(`common.input.${error}`);
  if (rule.maxDecimals === 0) return t('common.input.wholeNumber');
  return t('common.input.tooManyDecimals', { count: rule.maxDecimals });
}

/** Returns a sentence that names the field, so that it suits both a toast and the field's error text. */
export function translateTripViolation(t: TFunction, { field, code }: TripViolation): string {
  const fieldName = t(`common.tripField.${field}`);
  switch (code) {
    case 'required':
      return field === 'category' || field === 'purpose' || field === 'partnerId'
        ? t(`common.violation.missing.${field}`)
        : t('common.violation.required', { fieldName });
    case 'tooLong':
      return t('common.violation.tooLong', {
        fieldName,
        limit: field === 'notes' ? LIMITS.notesLength : LIMITS.shortTextLength,
      });
    case 'outOfRange':
      return t('common.violation.outOfRange', { fieldName, limit: LIMITS.odometerKm });
    case 'belowOdoStart':
      return t('common.violation.belowOdoStart');
  }
}
