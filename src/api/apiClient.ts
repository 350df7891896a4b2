import { Axios, isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { ChangeLogEntry } from '../domain/changeLog';
import type { TripTombstone } from '../domain/trip';
import { ApiError, convertAxiosError } from './apiError';
import type { paths } from './schema.gen';
import {
  decodeRecord,
  decodeTombstone,
  decodeTripSet,
  encodeRecord,
  type Collection,
  type Schemas,
  type SyncedRecords,
  type TripSet,
  type WireRecords,
} from './wireFormat';

const REQUEST_TIMEOUT_MS = 15_000;
/** The timeout covers the whole transfer, and an account export can have many megabytes. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

export const COLLECTION_PATHS = {
  vehicles: '/vehicles',
  companies: '/companies',
  partners: '/partners',
  ratePeriods: '/rates',
  savedLocations: '/locations',
  odometerReadings: '/odometer-readings',
  trips: '/trips',
  changeLogEntries: '/changelog',
} as const satisfies Record<Collection, keyof paths>;

export type Account = Schemas['Account'];

export interface Page<Entity> {
  records: Entity[];
  /** Empty except in pages of trips. */
  tombstones: TripTombstone[];
  nextSince: number;
  remainingCount: number;
}

type WirePage<Name extends Collection> = Omit<Page<WireRecords[Name]>, 'tombstones'> & Partial<Schemas['TripSet']>;

export interface ApiClientOptions {
  baseUrl: string;
  httpAdapter: AxiosAdapter;
  /** Omitted by a client that only signs in. */
  getToken?(): Promise<string>;
  /** Called with the 401 that `token` caused, before the request rejects with it. */
  onUnauthorized?(error: ApiError, token: string): void;
  /** Aborts all requests of this client. */
  signal?: AbortSignal;
}

/** Every method takes and returns the app's record types, and rejects with an `ApiError` if its request fails. */
export function createApiClient({ baseUrl, httpAdapter, getToken, onUnauthorized, signal }: ApiClientOptions) {
  // Unlike `axios.create`, the constructor installs no JSON transforms, which would hide a malformed body.
  const http = new Axios({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: (status) => status >= 200 && status < 300,
    signal,
  });

  async function sendRequest<Content>(config: AxiosRequestConfig): Promise<Content> {
    const token = await getToken?.();
    const data = JSON.stringify(config.data);
    const headers = { Authorization: token && `Bearer ${token}`, 'Content-Type': data && 'application/json' };
    try {
      return (await http.request<Content>({ ...config, data, headers })).data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      if (token && apiError.status === 401) onUnauthorized?.(apiError, token);
      throw apiError;
    }
  }

  async function requestJson<Body>(config: AxiosRequestConfig): Promise<Body> {
    const text = await sendRequest<string>(config);
    try {
      return JSON.parse(text);
    } catch {
      throw new ApiError('server', `${config.method} ${config.url} returned a body that is not JSON`);
    }
  }

  return {
    async requestSignInCode(data: Schemas['SignInCodeRequest']): Promise<void> {
      await sendRequest({ method: 'POST', url: '/auth/code', data });
    },
    verifySignInCode(data: Schemas['SignInVerification']): Promise<Schemas['Session']> {
      return requestJson({ method: 'POST', url: '/auth/verify', data });
    },
    async revokeSession(): Promise<void> {
      await sendRequest({ method: 'DELETE', url: '/auth/session' });
    },
    getAccount(): Promise<Account> {
      return requestJson({ method: 'GET', url: '/me' });
    },
    async deleteAccount(): Promise<void> {
      await sendRequest({ method: 'DELETE', url: '/me' });
    },
    /** Returns the bytes of a ZIP archive. */
    async exportAccount(): Promise<Uint8Array> {
      const download = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
      return new Uint8Array(await sendRequest<ArrayBuffer>({ method: 'GET', url: '/me/export', ...download }));
    },
    redeemReceipt(data: Schemas['PurchaseReceipt']): Promise<Account> {
      return requestJson({ method: 'POST', url: '/me/subscription', data });
    },
    async listRecords<Name extends Collection>(
      collection: Name,
      params: { since: number; limit?: number },
    ): Promise<Page<SyncedRecords[Name]>> {
      const page = await requestJson<WirePage<Name>>({ method: 'GET', url: COLLECTION_PATHS[collection], params });
      const records = page.records.map((record) => decodeRecord(collection, record));
      return { ...page, records, tombstones: page.tombstones?.map(decodeTombstone) ?? [] };
    },
    /** Returns the record that the server holds afterwards. */
    async putRecord<Name extends Exclude<Collection, 'changeLogEntries'>>(
      collection: Name,
      record: SyncedRecords[Name],
    ): Promise<SyncedRecords[Name]> {
      const url = `${COLLECTION_PATHS[collection]}/${record.id}`;
      const data = encodeRecord(collection, record);
      return decodeRecord(collection, await requestJson<WireRecords[Name]>({ method: 'PUT', url, data }));
    },
    async deleteTrip({ id, origin, revision }: TripTombstone): Promise<TripTombstone> {
      return decodeTombstone(
        await requestJson({ method: 'DELETE', url: `/trips/${id}`, params: { origin, revision } }),
      );
    },
    /** Replaces the trips named by `tombstones` with `trips`. Returns the stored state of both. */
    async replaceTrips({ trips, tombstones }: TripSet): Promise<TripSet> {
      const data: Schemas['TripSet'] = { trips: trips.map((trip) => encodeRecord('trips', trip)), tombstones };
      return decodeTripSet(await requestJson({ method: 'POST', url: '/trip-replacements', data }));
    },
    appendChangeLogEntries(entries: ChangeLogEntry[]): Promise<Schemas['ChangeLogBatchResult']> {
      const data = { entries: entries.map((entry) => encodeRecord('changeLogEntries', entry)) };
      return requestJson({ method: 'POST', url: '/changelog', data });
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
