import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import * as OpenApiValidator from 'express-openapi-validator';
import { load as parseYaml } from 'js-yaml';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { createFieldError, HttpError } from './httpError';
import { createRevisionSockets } from './revisionSockets';
import { createRoutes } from './routes';
import { createSessions } from './sessions';

const OPENAPI_FILE_PATH = path.resolve(__dirname, '../../server/api/openapi.yaml');

interface FakeApiOptions {
  host?: string;
  /** By default, a free one. */
  port?: number;
  onSignInCode?(email: string, code: string): void;
}

export interface FakeApi {
  url: string;
  /** Makes every token answer 401, as after 90 days without use. */
  expireSessions(): void;
  stop(): Promise<void>;
}

/** The errors of the body parser and the validator, whose paths look like `/body/trips/0/endAt`. */
interface MiddlewareError {
  status?: number;
  message: string;
  errors?: { path: string; message: string }[];
}

/** The validator can read the file itself, but with a dynamic import, which Jest does not support. */
function readOpenApiFile() {
  return parseYaml(readFileSync(OPENAPI_FILE_PATH, 'utf8')) as Parameters<
    typeof OpenApiValidator.middleware
  >[0]['apiSpec'];
}

function convertMiddlewareError({ status, message, errors }: MiddlewareError): HttpError {
  const [violation] = errors ?? [];
  const field = violation?.path.split('/').slice(2).join('.');
  if (status === 400 || status === 415) return createFieldError(field || 'body', violation?.message ?? message);
  if (status === 401) return new HttpError(401, { code: 'unauthorized', message });
  if (status === 404 || status === 405) return new HttpError(status, { code: 'not_found', message });
  if (status === 413) return new HttpError(413, { code: 'payload_too_large', message });
  return new HttpError(500, { code: 'internal', message });
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, body, retryAfterSeconds } = error instanceof HttpError ? error : convertMiddlewareError(error);
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response.status(status).json(body);
};

/** Starts the in-memory API. It validates each request and each response against the OpenAPI file. */
export async function startFakeApi(options: FakeApiOptions = {}): Promise<FakeApi> {
  const { host = '127.0.0.1', port = 0 } = options;
  const sessions = createSessions(options.onSignInCode);
  const app = express();
  const server = createServer(app);
  const sockets = createRevisionSockets(server, sessions);

  app.set('etag', false);
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 }));
  app.get('/dev/sign-in-code', (request, response) => {
    response.json({ code: sessions.getCode(String(request.query.email)) });
  });
  app.use((_request, response, next) => {
    response.on('close', sockets.announceRevisions);
    next();
  });
  app.use(express.json({ limit: '1mb' }));
  // An empty `serDes` leaves timestamps as strings.
  app.use(OpenApiValidator.middleware({ apiSpec: readOpenApiFile(), validateResponses: true, serDes: [] }));
  app.use(createRoutes(sessions));
  app.use(sendError);

  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    expireSessions() {
      sessions.revokeAllSessions();
      sockets.announceRevisions();
    },
    async stop() {
      const closing = promisify(server.close).call(server);
      sockets.closeAll();
      server.closeAllConnections();
      await closing;
    },
  };
}
