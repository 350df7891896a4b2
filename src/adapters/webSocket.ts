import type { SocketListener } from '../services/network';

/** Forwards the events of `socket` to `listener`. Returns the function that detaches `listener` and closes `socket`. */
export function attachSocketListener(socket: WebSocket, listener: SocketListener): () => void {
  socket.onmessage = (event) => listener.onMessage(String(event.data));
  socket.onclose = () => listener.onClose();
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
