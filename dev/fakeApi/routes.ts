import { stringify } from 'csv-stringify/sync';
import { Router, type Request, type RequestHandler } from 'express';
import { strToU8, zipSync } from 'fflate';
import snakeCase from 'lodash/snakeCase';
import { z } from 'zod';
import { COLLECTION_PATHS } from '../../src/api/apiClient';
import { COLLECTIONS, PLAIN_COLLECTIONS, type Collection, type Schemas } from '../../src/api/wireFormat';
import { createFieldError } from './httpError';
import type { Sessions } from './sessions';
import { deleteTrip, groupCopies, putTrip, replaceTrips, type Writer } from './tripRules';
import { appendEntries, getAccount, getPage, listRecords, putPlainRecord, type UserStore } from './userStore';

const pageQuerySchema = z.object({ since: z.coerce.number().default(0), limit: z.coerce.number().default(500) });

function readBearerToken(request: Pick<Request, 'headers'>): string {
  return request.headers.authorization?.replace(/^Bearer /, '') ?? '';
}

function readRecord(request: Request) {
  if (request.body.id !== request.params.id) throw createFieldError('id', 'must equal the ID in the path');
  return request.body;
}

function readPage(user: UserStore, collection: Collection, request: Request) {
  const { since, limit } = pageQuerySchema.parse(request.query);
  if (collection !== 'trips') return getPage(user, collection, since, limit);
  const page = getPage(user, 'trips', since, limit);
  const { trips, tombstones } = groupCopies(page.records);
  return { ...page, records: trips, tombstones } satisfies Schemas['TripPage'];
}

function redeemReceipt(user: UserStore, { receipt }: Schemas['PurchaseReceipt']): Schemas['Account'] {
  const expiry = z.iso.datetime({ offset: true }).safeParse(/^fake:(.*)$/.exec(receipt)?.[1]);
  if (!expiry.success) throw createFieldError('receipt', 'not confirmed by the store', 'invalid_receipt');
  user.premiumUntil = new Date(expiry.data).toISOString();
  user.revision += 1;
  return getAccount(user);
}

function createArchive(user: UserStore): Buffer {
  const encodeCsv = (records: object[]) => strToU8(stringify(records, { header: records.length > 0 }));
  const { trips, tombstones } = groupCopies(listRecords(user, 'trips'));
  const files = COLLECTIONS.map((collection) => [
    `${snakeCase(collection)}.csv`,
    encodeCsv(collection === 'trips' ? trips : listRecords(user, collection)),
  ]);
  const extraFiles = { 'account.csv': encodeCsv([getAccount(user)]), 'trip_tombstones.csv': encodeCsv(tombstones) };
  return Buffer.from(zipSync({ ...Object.fromEntries(files), ...extraFiles }));
}

/** The operations of the contract. Requests reach them after validation against the OpenAPI file. */
export function createRoutes(sessions: Sessions): Router {
  /** Answers with the JSON that `handle` returns, or with 204 if it returns nothing. */
  function respond(handle: (request: Request) => object | void): RequestHandler {
    return (request, response) => {
      const body = handle(request);
      if (body) response.json(body);
      else response.status(204).end();
    };
  }

  function respondToUser(handle: (writer: Writer, request: Request) => object | void): RequestHandler {
    return respond((request) => handle(sessions.authenticate(readBearerToken(request)), request));
  }

  function verifyCode({ email, code }: Schemas['SignInVerification']): Schemas['Session'] {
    const { token, user } = sessions.verifyCode(email, code);
    return { token, account: getAccount(user) };
  }

  function readTombstone({ params, query }: Request): Schemas['TripTombstone'] {
    const revision = query.revision === undefined ? undefined : Number(query.revision);
    return { id: String(params.id), origin: query.origin as Schemas['TripOrigin'], revision };
  }

  const router = Router();
  router.get(['/health', '/ready'], (_request, response) => response.status(204).end());
  router.get('/me/export', (request, response) => {
    response.type('application/zip').end(createArchive(sessions.authenticate(readBearerToken(request)).user));
  });

  const handlers: [method: 'get' | 'put' | 'post' | 'delete', path: string, RequestHandler][] = [
    ['post', '/auth/code', respond(({ body }) => sessions.requestCode(body.email))],
    ['post', '/auth/verify', respond(({ body }) => verifyCode(body))],
    ['delete', '/auth/session', respondToUser(({ token }) => sessions.revokeSession(token))],
    ['get', '/me', respondToUser(({ user }) => getAccount(user))],
    ['delete', '/me', respondToUser(({ user }) => sessions.deleteUser(user))],
    ['post', '/me/subscription', respondToUser(({ user }, { body }) => redeemReceipt(user, body))],
    ['put', '/trips/:id', respondToUser((writer, request) => putTrip(writer, readRecord(request)))],
    ['delete', '/trips/:id', respondToUser((writer, request) => deleteTrip(writer, readTombstone(request)))],
    ['post', '/trip-replacements', respondToUser((writer, { body }) => replaceTrips(writer, body))],
    ['post', '/changelog', respondToUser(({ user }, { body }) => appendEntries(user, body.entries))],
  ];
  handlers.forEach(([method, path, handler]) => router[method](path, handler));
  for (const collection of COLLECTIONS) {
    const listPage = respondToUser(({ user }, request) => readPage(user, collection, request));
    router.get(COLLECTION_PATHS[collection], listPage);
  }
  for (const collection of PLAIN_COLLECTIONS) {
    const putRecord = respondToUser(({ user }, request) => putPlainRecord(user, collection, readRecord(request)));
    router.put(`${COLLECTION_PATHS[collection]}/:id`, putRecord);
  }
  return router;
}
