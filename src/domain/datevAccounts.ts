import type { Chart, Company } from './records';

export const DATEV_FIELDS = ['expenseAccount', 'contraAccount', 'consultantNo', 'clientNo'] as const;

export type DatevField = (typeof DATEV_FIELDS)[number];
export type DatevSettings = Pick<Company, DatevField>;

/** Business use of a privately owned vehicle, credited to private contributions (Privateinlagen). */
export const USUAL_ACCOUNTS: Record<Chart, Pick<Company, 'expenseAccount' | 'contraAccount'>> = {
  SKR03: { expenseAccount: '4590', contraAccount: '1890' },
  SKR04: { expenseAccount: '6590', contraAccount: '2180' },
};

export function hasUsualAccounts(company: Pick<Company, 'chart' | 'expenseAccount' | 'contraAccount'>): boolean {
  const { expenseAccount, contraAccount } = USUAL_ACCOUNTS[company.chart];
  return company.expenseAccount === expenseAccount && company.contraAccount === contraAccount;
}

export interface DatevViolation {
  field: DatevField;
  /** `lengthMismatch` and `sameAsExpenseAccount` occur for `contraAccount` only. */
  code: 'missing' | 'invalid' | 'lengthMismatch' | 'sameAsExpenseAccount';
}

const FIELD_RULES: Record<DatevField, { pattern: RegExp; minValue: number }> = {
  expenseAccount: { pattern: /^\d{4,8}$/, minValue: 1 },
  contraAccount: { pattern: /^\d{4,9}$/, minValue: 1 },
  consultantNo: { pattern: /^\d{4,7}$/, minValue: 1001 },
  clientNo: { pattern: /^\d{1,5}$/, minValue: 1 },
};

function isValidField(settings: DatevSettings, field: DatevField): boolean {
  const { pattern, minValue } = FIELD_RULES[field];
  return pattern.test(settings[field]) && Number(settings[field]) >= minValue;
}

function findViolationCode(settings: DatevSettings, field: DatevField): DatevViolation['code'] | undefined {
  if (settings[field] === '') return 'missing';
  if (!isValidField(settings, field)) return 'invalid';
  if (field !== 'contraAccount' || !isValidField(settings, 'expenseAccount')) return undefined;

  const { expenseAccount, contraAccount } = settings;
  if (Number(contraAccount) === Number(expenseAccount)) return 'sameAsExpenseAccount';
  // The expense account sets the ledger's account length. A supplier account has one more digit.
  const extraDigitCount = contraAccount.length - expenseAccount.length;
  return extraDigitCount === 0 || extraDigitCount === 1 ? undefined : 'lengthMismatch';
}

/** Lists at most one violation per field. A company may be saved with `missing` fields, but not exported to DATEV. */
export function findDatevViolations(settings: DatevSettings): DatevViolation[] {
  return DATEV_FIELDS.flatMap((field) => {
    const code = findViolationCode(settings, field);
    return code ? [{ field, code }] : [];
  });
}
