import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { buildTrip } from '../../test/fixtures';
import { createApiClient } from './apiClient';

function createClient(httpAdapter: AxiosAdapter) {
  return createApiClient({ baseUrl: 'https://api.example.com', httpAdapter, getToken: async () => 'token' });
}

function failWithCode(code: string): AxiosAdapter {
  return (config) => Promise.reject(new AxiosError('failed', code, config));
}

function failWithResponse(status: number, data: string, headers = {}): AxiosAdapter {
  return (config) => {
    const response = { status, statusText: '', data, headers, config };
    return Promise.reject(new AxiosError('failed', AxiosError.ERR_BAD_RESPONSE, config, undefined, response));
  };
}

async function captureTripRequest(trip = buildTrip()): Promise<InternalAxiosRequestConfig> {
  const httpAdapter = jest.fn(async (config) => ({
    status: 200,
    statusText: '',
    data: config.data,
    headers: {},
    config,
  }));
  await createClient(httpAdapter).putRecord('trips', trip);
  return httpAdapter.mock.calls[0]?.[0];
}

test('a request times out after 15 seconds', async () => {
  expect((await captureTripRequest()).timeout).toBe(15_000);
});

test('a property that is not a field of the record is not sent', async () => {
  const tripWithWaypoints = { ...buildTrip(), waypoints: [{ t: 1, speed: 14 }] };
  expect(JSON.parse((await captureTripRequest(tripWithWaypoints)).data)).not.toHaveProperty('waypoints');
});

test.each([
  ['no connection', failWithCode(AxiosError.ERR_NETWORK), { kind: 'offline' }],
  ['a timeout', failWithCode(AxiosError.ECONNABORTED), { kind: 'timeout' }],
  ['the error page of a proxy', failWithResponse(502, '<html>'), { kind: 'server', status: 502, code: undefined }],
  [
    'an invalid field',
    failWithResponse(400, '{"code": "invalid_request", "message": "", "field": "purpose"}'),
    { kind: 'rejected', code: 'invalid_request', field: 'purpose' },
  ],
  [
    'a rate limit',
    failWithResponse(429, '{"code": "rate_limited", "message": ""}', { 'retry-after': '90' }),
    { kind: 'rejected', code: 'rate_limited', retryAfterSeconds: 90 },
  ],
])('%s becomes an ApiError', async (_failure, httpAdapter, expectedError) => {
  await expect(createClient(httpAdapter).getAccount()).rejects.toMatchObject({ name: 'ApiError', ...expectedError });
});
