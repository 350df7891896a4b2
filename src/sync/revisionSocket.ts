import { z } from 'zod';
import type { NetworkService } from '../services/network';
import { getBackoffDelayMs } from './backoff';

const SUBPROTOCOL = 'wegbuch.v1';

const messageSchema = z.object({ revision: z.number() });

interface RevisionSocketOptions {
  apiUrl: string;
  network: NetworkService;
  getToken(): Promise<string>;
  onRevision(revision: number): void;
  /** Called if an established connection closes, which is how the server announces the end of a session. */
  onDisconnect(): void;
}

/** Keeps a WebSocket to `/events` open, reconnecting with backoff. Returns the function that closes it for good. */
export function subscribeToRevisions(options: RevisionSocketOptions): () => void {
  const url = `${options.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  let isSubscribed = true;
  let isConnected = false;
  let failureCount = 0;
  let closeSocket: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function onMessage(text: string): void {
    isConnected = true;
    failureCount = 0;
    const message = messageSchema.safeParse(JSON.parse(text));
    if (message.success) options.onRevision(message.data.revision);
  }

  function onClose(): void {
    if (!isSubscribed) return;
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    if (isConnected) options.onDisconnect();
    isConnected = false;
  }

  async function connect(): Promise<void> {
    try {
      const token = await options.getToken();
      if (isSubscribed) closeSocket = options.network.openSocket(url, [SUBPROTOCOL, token], { onMessage, onClose });
    } catch {
      // Sync needs the same token and reports the cause.
      onClose();
    }
  }

  void connect();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    closeSocket?.();
  };
}
