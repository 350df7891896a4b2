import { parseRateInput } from './rateInput';

test.each([
  ['30', { value: 30 }],
  [' 38 ct', { value: 38 }],
  ['30,0', { value: 30 }],
  ['0', { value: 0 }],
  ['', { error: 'required' }],
  ['0,30', { error: 'wholeCents' }],
  ['1000', { error: 'tooLarge' }],
  ['-5', { error: 'negative' }],
])('parseRateInput reads %j as %j', (input, expectedResult) => {
  expect(parseRateInput(input)).toEqual(expectedResult);
});
