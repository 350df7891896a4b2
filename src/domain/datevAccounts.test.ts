import { findDatevViolations, USUAL_ACCOUNTS } from './datevAccounts';

const VALID_SETTINGS = { ...USUAL_ACCOUNTS.SKR04, consultantNo: '29098', clientNo: '55003' };

test.each([
  USUAL_ACCOUNTS.SKR03,
  { contraAccount: '70001' },
  { expenseAccount: '65900000', contraAccount: '21800000' },
  { consultantNo: '1001', clientNo: '1' },
])('accepts %j', (settings) => {
  expect(findDatevViolations({ ...VALID_SETTINGS, ...settings })).toEqual([]);
});

test.each([
  ['expenseAccount', '659', 'invalid'],
  ['expenseAccount', '0000', 'invalid'],
  ['contraAccount', '21 80', 'invalid'],
  ['contraAccount', '6590', 'sameAsExpenseAccount'],
  ['contraAccount', '218000', 'lengthMismatch'],
  ['consultantNo', '1000', 'invalid'],
  ['clientNo', '0', 'invalid'],
  ['clientNo', '100000', 'invalid'],
])('rejects %s "%s" as %s', (field, value, code) => {
  expect(findDatevViolations({ ...VALID_SETTINGS, [field]: value })).toEqual([{ field, code }]);
});

test('lists every missing field', () => {
  const violations = findDatevViolations({ ...VALID_SETTINGS, contraAccount: '', clientNo: '' });

  expect(violations).toEqual([
    { field: 'contraAccount', code: 'missing' },
    { field: 'clientNo', code: 'missing' },
  ]);
});
