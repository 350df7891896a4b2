import { z } from 'zod';
import { LIMITS } from './limits';
import { createNumberSchema, type NumberInputError, type NumberInputRule } from './numberInput';
import { normaliseText } from './text';
import { findReviewViolations, type Trip, type TripViolation } from './trip';

/** The form's fields as the user typed them. */
export const tripFormValuesSchema = z.object({
  startAddress: z.string(),
  endAddress: z.string(),
  category: z.enum(['unclassified', 'business', 'private', 'commute']),
  purpose: z.string(),
  partnerName: z.string(),
  odoStart: z.string(),
  odoEnd: z.string(),
  vehicleId: z.string(),
  companyId: z.string(),
  notes: z.string(),
  appendedNote: z.string(),
});

export type TripFormValues = z.infer<typeof tripFormValuesSchema>;
export type TripFormField = keyof TripFormValues;

/** The edited fields that are not committed to the trip yet. */
export type Draft = Partial<TripFormValues>;

export type TripFormError = TripViolation['code'] | NumberInputError | 'unknownPartner';
export type TripFormErrors = Partial<Record<TripFormField, TripFormError>>;

function createTextSchema(maxLength: number) {
  return z.string().transform(normaliseText).pipe(z.string().max(maxLength, 'tooLong'));
}

export const shortTextSchema = createTextSchema(LIMITS.shortTextLength);
export const requiredTextSchema = shortTextSchema.pipe(z.string().min(1, 'required'));
const notesSchema = createTextSchema(LIMITS.notesLength);

export const ODOMETER_RULE: NumberInputRule = { maxDecimals: 0, maxValue: LIMITS.odometerKm };

const odometerSchema = createNumberSchema(ODOMETER_RULE);

/** Converts typed values into trip values. The message of each issue is a `TripFormError`. */
const tripFormSchema = tripFormValuesSchema.extend({
  startAddress: shortTextSchema,
  endAddress: shortTextSchema,
  purpose: shortTextSchema,
  partnerName: shortTextSchema,
  odoStart: odometerSchema,
  odoEnd: odometerSchema,
  notes: notesSchema,
  appendedNote: notesSchema,
});

export function convertViolationsToErrors(violations: TripViolation[]): TripFormErrors {
  return Object.fromEntries(violations.map(({ field, code }) => [field === 'partnerId' ? 'partnerName' : field, code]));
}

export function findReviewErrors(trip: Trip): TripFormErrors {
  return convertViolationsToErrors(findReviewViolations(trip));
}

/** Splits `draft` into the converted values of its valid fields and the errors of the others. */
export function parseDraft(draft: Draft) {
  const values: Partial<z.output<typeof tripFormSchema>> = {};
  const errors: TripFormErrors = {};
  for (const field of Object.keys(draft) as TripFormField[]) {
    const result = tripFormSchema.shape[field].safeParse(draft[field]);
    if (result.success) Object.assign(values, { [field]: result.data });
    else errors[field] = result.error.issues[0]?.message as TripFormError;
  }
  return { values, errors };
}
