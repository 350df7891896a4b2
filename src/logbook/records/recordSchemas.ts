import type { TFunction } from 'i18next';
import { z } from 'zod';
import { findDatevViolations } from '../../domain/datevAccounts';
import { LIMITS } from '../../domain/limits';
import { createNumberSchema, type NumberInputRule } from '../../domain/numberInput';
import { createSearchKey, normaliseText } from '../../domain/text';
import { ODOMETER_RULE } from '../../domain/tripForm';
import { translateNumberInputError } from '../../i18n/inputErrors';
import type { Logbook } from '../logbook';
import { findPartnerByName } from './partners';

// Each schema turns the text of a form into the fields of a record. Its messages are shown beside the fields.

const COMMUTE_DISTANCE_RULE: NumberInputRule = { maxDecimals: 1, maxValue: LIMITS.commuteDistanceKm };

function createTextSchema(t: TFunction, limit: number = LIMITS.shortTextLength) {
  return z.string().overwrite(normaliseText).max(limit, t('common.input.tooLong', { limit }));
}

function createNameSchema(t: TFunction) {
  return createTextSchema(t).min(1, t('common.input.required'));
}

/** Yields null for empty text. */
function createTranslatedNumberSchema(t: TFunction, rule: NumberInputRule) {
  return createNumberSchema(rule, (error) => translateNumberInputError(t, error, rule));
}

export function createVehicleSchema(t: TFunction) {
  return z.object({
    name: createNameSchema(t),
    plate: z
      .string()
      .overwrite((text) => text.toUpperCase().replace(/\s+/g, ' '))
      .pipe(createNameSchema(t)),
    odometerKm: createTranslatedNumberSchema(t, ODOMETER_RULE).pipe(z.number(t('common.input.required'))),
    businessAssetSince: z.string().nullable(),
  });
}

const chartSchema = z.enum(['SKR03', 'SKR04']);

export function createCompanySchema(t: TFunction) {
  const digitsSchema = z.string().overwrite((text) => text.replace(/\s/g, ''));
  return z
    .object({
      name: createNameSchema(t),
      postalAddress: createTextSchema(t, LIMITS.postalAddressLength),
      commuteDistanceKm: createTranslatedNumberSchema(t, COMMUTE_DISTANCE_RULE),
      chart: chartSchema,
      expenseAccount: digitsSchema,
      contraAccount: digitsSchema,
      consultantNo: digitsSchema,
      clientNo: digitsSchema,
      fiscalYearStart: z.string().refine((date) => !date.endsWith('-02-29'), t('records.errors.leapDay')),
    })
    .superRefine(
      (company, context) => {
        for (const { field, code } of findDatevViolations(company)) {
          if (code === 'missing') continue;
          const message = code === 'invalid' ? t(`records.errors.${field}`) : t(`records.errors.${code}`);
          context.addIssue({ code: 'custom', path: [field], message });
        }
      },
      // Runs beside the errors of other fields, so that the user sees all of them at once.
      { when: () => true },
    );
}

export function createSetupSchema(t: TFunction) {
  return createVehicleSchema(t)
    .omit({ businessAssetSince: true })
    .extend({ companyName: createNameSchema(t), chart: chartSchema });
}

/** `currentName` stays valid, even if another device has added a partner of the same name. */
export function createPartnerSchema(t: TFunction, logbook: Logbook, currentName = '') {
  return z.object({
    name: createNameSchema(t).superRefine((name, context) => {
      const duplicate = createSearchKey(name) !== createSearchKey(currentName) && findPartnerByName(logbook, name);
      if (!duplicate) return;
      context.addIssue(t(duplicate.archived ? 'records.errors.archivedPartner' : 'records.errors.duplicatePartner'));
    }),
    defaultPurpose: createTextSchema(t).transform((purpose) => purpose || null),
  });
}

export const LOCATION_KINDS = ['home', 'office', 'client', 'other'] as const;

export function createSavedLocationSchema(t: TFunction) {
  return z.object({
    name: createNameSchema(t),
    kind: z.enum(LOCATION_KINDS),
    address: createTextSchema(t),
    radiusMeters: z.number(),
  });
}

export type VehicleFields = z.output<ReturnType<typeof createVehicleSchema>>;
export type CompanyFields = z.output<ReturnType<typeof createCompanySchema>>;
export type SetupFields = z.output<ReturnType<typeof createSetupSchema>>;
export type PartnerFields = z.output<ReturnType<typeof createPartnerSchema>>;
export type SavedLocationFields = z.output<ReturnType<typeof createSavedLocationSchema>>;
