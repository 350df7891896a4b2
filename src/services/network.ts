import type { AxiosAdapter } from 'axios';

export interface SocketListener {
  onMessage(text: string): void;
  /** Also called if the connection attempt fails. */
  onClose(): void;
}

/** The device's connection, and the transports that use it. */
export interface NetworkService {
  /** False only if the device is known to have no connection. */
  isOnline(): boolean;
  /** Reports each transition between online and offline. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  httpAdapter: AxiosAdapter;
  /** Opens a WebSocket. Returns the function that closes it, after which `listener` is not called. */
  openSocket(url: string, protocols: string[], listener: SocketListener): () => void;
}
