import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Sessions } from './sessions';

const SUBPROTOCOL = 'wegbuch.v1';
const SESSION_ENDED_CLOSE_CODE = 1008;

function readToken(request: IncomingMessage): string {
  const protocols = request.headers['sec-websocket-protocol']?.split(/,\s*/);
  return protocols?.find((protocol) => protocol !== SUBPROTOCOL) ?? '';
}

/** Serves `/events` on `server`. */
export function createRevisionSockets(server: Server, sessions: Sessions) {
  const findSession = (token: string) => attempt(() => sessions.authenticate(token));
  const subscriptions = new Map<WebSocket, { token: string; announcedRevision?: number }>();
  const socketServer = new WebSocketServer({
    server,
    path: '/events',
    handleProtocols: () => SUBPROTOCOL,
    verifyClient: ({ req }: { req: IncomingMessage }) => !isError(findSession(readToken(req))),
  });

  /** Sends each socket its user's revision if that has changed, and closes the sockets of ended sessions. */
  function announceRevisions(): void {
    for (const [socket, subscription] of subscriptions) {
      const session = findSession(subscription.token);
      if (isError(session)) {
        socket.close(SESSION_ENDED_CLOSE_CODE);
      } else if (session.user.revision !== subscription.announcedRevision) {
        subscription.announcedRevision = session.user.revision;
        socket.send(JSON.stringify({ revision: session.user.revision }));
      }
    }
  }

  socketServer.on('connection', (socket, request) => {
    subscriptions.set(socket, { token: readToken(request) });
    socket.on('close', () => subscriptions.delete(socket));
    announceRevisions();
  });

  return { announceRevisions, closeAll: () => socketServer.clients.forEach((socket) => socket.terminate()) };
}
