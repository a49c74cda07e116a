import { BOARD_SOCKET } from "@inchstones/core";
import type { OpenSocket } from "../../../mobile/src/device/types/socket";

/** A browser cannot set headers on a WebSocket, so the token travels as a subprotocol. */
export const openSocket: OpenSocket = (url, token, handlers) => {
  const socket = new WebSocket(url, [BOARD_SOCKET.subprotocol, token]);
  socket.addEventListener("open", () => handlers.onOpen());
  socket.addEventListener("message", (event) => handlers.onMessage(String(event.data)));
  socket.addEventListener("close", () => handlers.onClose());
  return socket;
};
