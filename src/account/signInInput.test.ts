import { ApiError } from '../api/apiError';
import { classifySignInError, extractSignInCode, findEmailError, normaliseEmail } from './signInInput';

test.each([
  ['481', '481'],
  ['481907', '481907'],
  [' 481 907\n', '481907'],
  ['4 8 1 9 0 7', '481907'],
  ['481-907', '481907'],
  ['4819075', '481907'],
  ['Valid for 10 minutes: 481907', '481907'],
  ['code', ''],
])('extractSignInCode reads %j as %j', (input, expectedCode) => {
  expect(extractSignInCode(input)).toBe(expectedCode);
});

test.each([' Lena@Example.com ', 'lena+fahrten@example.co.uk', 'jörg@müller.example'])(
  '%j is a valid address',
  (input) => {
    expect(findEmailError(normaliseEmail(input))).toBeNull();
  },
);

test.each([
  ['  ', 'emailRequired'],
  ['lena', 'invalidEmail'],
  ['lena@example', 'invalidEmail'],
  ['lena brandt@example.com', 'invalidEmail'],
  [`${'a'.repeat(250)}@example.com`, 'invalidEmail'],
])('the address %j gives %s', (input, expectedCode) => {
  expect(findEmailError(normaliseEmail(input))).toEqual({ code: expectedCode });
});

test.each([
  [new ApiError('rejected', '', { status: 400, code: 'invalid_code', field: 'code' }), { code: 'wrongCode' }],
  [new ApiError('rejected', '', { status: 400, code: 'invalid_request', field: 'email' }), { code: 'invalidEmail' }],
  [
    new ApiError('rejected', '', { status: 429, retryAfterSeconds: 900 }),
    { code: 'tooManyAttempts', retryAfterSeconds: 900 },
  ],
  [new ApiError('rejected', '', { status: 429 }), { code: 'tooManyAttempts', retryAfterSeconds: 60 }],
  [new ApiError('offline', ''), { code: 'offline' }],
  [new ApiError('timeout', ''), { code: 'failed' }],
  [new Error('The keychain is locked'), { code: 'failed' }],
])('classifySignInError maps %j to %j', (error, expectedError) => {
  expect(classifySignInError(error)).toEqual(expectedError);
});
