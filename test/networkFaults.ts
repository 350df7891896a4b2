import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import noop from 'lodash/noop';
import type { FakeNetwork, RequestInterceptor } from '../dev/fakes/fakeNetwork';

type Device = { services: { network: FakeNetwork } };

/** Returns, for example, `PUT /trips/ID`. */
function describeRequest({ method, url }: InternalAxiosRequestConfig): string {
  return `${method?.toUpperCase()} ${url}`;
}

/** The request never reaches the server. */
export const dropRequest: RequestInterceptor = async (config) => {
  throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
};

/** The server handles the request, and the device sees a timeout. */
export const dropResponse: RequestInterceptor = async (config, send) => {
  await send().catch(noop);
  return dropRequest(config, send);
};

/** The request is answered in the server's place. */
export function answerWithError(status: number, body: object = {}, headers = {}): RequestInterceptor {
  return async (config) => {
    const response: AxiosResponse = { status, statusText: '', data: JSON.stringify(body), headers, config };
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };
}

/** `action` runs after the server has handled the request and before the device sees the response. */
export function runDuringRequest(action: () => unknown): RequestInterceptor {
  return (_config, send) => send().finally(action);
}

/** Applies `interceptor` to each request whose description starts with `requestPrefix`. */
export function interceptRequests({ services }: Device, requestPrefix: string, interceptor: RequestInterceptor): void {
  services.network.setInterceptor((config, send) =>
    describeRequest(config).startsWith(requestPrefix) ? interceptor(config, send) : send(),
  );
}

/** Like `interceptRequests`, for the first matching request only. */
export function interceptNextRequest(device: Device, requestPrefix: string, interceptor: RequestInterceptor): void {
  interceptRequests(device, requestPrefix, (config, send) => {
    device.services.network.setInterceptor(undefined);
    return interceptor(config, send);
  });
}

/** Returns a list that receives the description of each further request. */
export function recordRequests(device: Device): string[] {
  const requests: string[] = [];
  interceptRequests(device, '', (config, send) => {
    requests.push(describeRequest(config));
    return send();
  });
  return requests;
}
