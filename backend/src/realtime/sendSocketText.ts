import type { WebSocket } from "ws";

const MAX_BUFFERED_BYTES = 256 * 1024;

/** Disconnects a client that has stopped reading. It fetches what it missed when it reconnects. */
export function sendSocketText(socket: WebSocket, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(message);
}
