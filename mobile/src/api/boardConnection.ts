import { BOARD_SOCKET, boardEventSchema, SECOND_MS, type BoardEvent } from "@inchstones/core";
import type { Device } from "../device/types";
import type { SocketConnection } from "../device/types/socket";

export const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 20 * SECOND_MS;
export const PING_INTERVAL_MS = 20 * SECOND_MS;
/** Applies to the handshake and to the answer to a ping. */
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

interface BoardConnectionOptions extends Pick<Device, "apiUrl" | "openSocket"> {
  childId: string;
  token: string;
  /** The server does not replay events, so the caller must fetch what it missed. */
  onConnect(): void;
  /** Also called after each failed attempt. */
  onDisconnect(): void;
  onEvent(event: BoardEvent): void;
}

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
function computeRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a pong, and for a message that this version of the app does not know. */
function parseEvent(message: string): BoardEvent | undefined {
  try {
    return boardEventSchema.parse(JSON.parse(message));
  } catch {
    return undefined;
  }
}

/** Keeps a socket to a child's board open. Returns a function that closes it and stops reconnecting. */
export function connectToBoard(options: BoardConnectionOptions): () => void {
  const { apiUrl, openSocket, childId, token, onConnect, onDisconnect, onEvent } = options;
  const url = `${apiUrl.replace(/^http/, "ws")}${BOARD_SOCKET.path}?childId=${childId}`;
  let currentSocket: SocketConnection | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  /** One timer is pending at a time: the next attempt, the next ping, or a response timeout. */
  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure(): void {
    closeSocket();
    setTimer(startAttempt, computeRetryDelay(failureCount));
    failureCount += 1;
    onDisconnect();
  }

  function sendPing(): void {
    setTimer(handleFailure, RESPONSE_TIMEOUT_MS);
    currentSocket?.send(BOARD_SOCKET.pingMessage);
  }

  function startAttempt(): void {
    setTimer(handleFailure, RESPONSE_TIMEOUT_MS);
    const socket = openSocket(url, token, {
      onOpen() {
        if (socket !== currentSocket) return;
        setTimer(sendPing, PING_INTERVAL_MS);
        onConnect();
      },
      onMessage(message) {
        if (socket !== currentSocket) return;
        // Not reset on open, so that a server that accepts sockets and drops them at once still gets backoff.
        failureCount = 0;
        setTimer(sendPing, PING_INTERVAL_MS);
        const event = parseEvent(message);
        if (event) onEvent(event);
      },
      onClose() {
        if (socket === currentSocket) handleFailure();
      },
    });
    currentSocket = socket;
  }

  // In a later task, so that the board's first frame does not wait for the socket to be created.
  setTimer(startAttempt, 0);
  return closeSocket;
}
