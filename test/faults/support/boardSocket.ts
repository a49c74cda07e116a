import { once } from "node:events";
import { WebSocket } from "ws";

/** Rejects if the server refuses the handshake. */
export async function openBoardSocket(server: { url: string }, token: string, childId: string, headers = {}) {
  const socket = new WebSocket(`${server.url}/ws?childId=${childId}`, {
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  await once(socket, "open");
  return socket;
}
