import type { OpenSocket } from "../types/socket";

/** React Native's WebSocket takes request headers as a third argument, which the DOM types lack. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket: OpenSocket = (url, token, handlers, language) => {
  const socket = new (WebSocket as unknown as NativeWebSocket)(url, null, {
    headers: { Authorization: `Bearer ${token}`, "Accept-Language": language },
  });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return socket;
};
