import { parseNumberInput } from './numberInput';

const INTEGER_RULE = { maxDecimals: 0, maxValue: 9_999_999 } as const;
const DECIMAL_RULE = { maxDecimals: 1, maxValue: 99_999.9 } as const;

test.each(['48809', '48.809', '48,809', '48 809', ' 48809 ', "48'809", '48.809 KM', '48809,0', '48.809,0'])(
  'parses %j as the integer 48809',
  (input) => {
    expect(parseNumberInput(input, INTEGER_RULE)).toEqual({ value: 48_809 });
  },
);

test.each([
  ['0,5', 0.5],
  ['0.5', 0.5],
  [',5', 0.5],
  ['12,', 12],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
])('parses %j as the decimal %d', (input, expected) => {
  expect(parseNumberInput(input, DECIMAL_RULE)).toEqual({ value: expected });
});

test('parses blank input as null', () => {
  expect(parseNumberInput('  ', INTEGER_RULE)).toEqual({ value: null });
});

test.each([
  ['1.234', DECIMAL_RULE, 'ambiguous'],
  ['48.8', INTEGER_RULE, 'tooManyDecimals'],
  ['-3', INTEGER_RULE, 'negative'],
  ['1.2.3', DECIMAL_RULE, 'notANumber'],
  ['1e3', INTEGER_RULE, 'notANumber'],
  ['km', INTEGER_RULE, 'notANumber'],
  ['10.000.000', INTEGER_RULE, 'tooLarge'],
])('rejects %j and names the cause', (input, rule, expectedError) => {
  expect(parseNumberInput(input, rule)).toEqual({ error: expectedError });
});
