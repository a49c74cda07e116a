import { BOARD_SOCKET, boardEventSchema, SECOND_MS, type BoardEvent } from "@inchstones/core";
import type { Device } from "../device/types";
import type { SocketConnection, SocketHandlers } from "../device/types/socket";
import { getLanguage } from "../i18n";
import type { SubscribeToRequests } from "./client";
import { isOutage } from "./requestError";

export const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 20 * SECOND_MS;
export const HANDSHAKE_TIMEOUT_MS = 10 * SECOND_MS;
/** With the pong timeout, this detects a dead socket in under 10 seconds. */
export const PING_INTERVAL_MS = 4 * SECOND_MS;
export const PONG_TIMEOUT_MS = 5 * SECOND_MS;
export const PROBE_INTERVAL_MS = SECOND_MS;
/** Probes overlap, since a request sent during an outage may hang. This keeps them from using every connection. */
const PROBE_TIMEOUT_MS = 2 * SECOND_MS;

interface BoardConnectionOptions extends Pick<Device, "apiUrl" | "openSocket"> {
  childId: string;
  token: string;
  subscribeToRequests: SubscribeToRequests;
  /** Starts a cheap request, whose outcome arrives through `subscribeToRequests`. */
  sendProbe(timeoutMs: number): void;
  /** The server does not replay events, so the caller must fetch what it missed. */
  onConnect(): void;
  /** Also called after each failed attempt, except an early one. */
  onDisconnect(): void;
  onEvent(event: BoardEvent): void;
  /** Called for an event that this version of the app cannot read. */
  onUnknownEvent(): void;
}

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
function computeRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a message that is not JSON, such as a pong. */
function parseEvent(message: string): BoardEvent | "unknown" | undefined {
  try {
    return boardEventSchema.safeParse(JSON.parse(message)).data ?? "unknown";
  } catch {
    return undefined;
  }
}

/**
 * Keeps a child's socket open. After a failure it retries with backoff, and early when any request succeeds.
 * Returns a function that closes the socket and stops reconnecting.
 */
export function connectToBoard(options: BoardConnectionOptions): () => void {
  const { apiUrl, openSocket, childId, token, sendProbe, onConnect, onDisconnect, onEvent } = options;
  const url = `${apiUrl.replace(/^http/, "ws")}${BOARD_SOCKET.path}?childId=${childId}`;
  let currentSocket: SocketConnection | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let phase: "waiting" | "connecting" | "connectingEarly" | "open" = "waiting";
  let failureCount = 0;
  let canRetryEarly = false;
  let isServerUnreachable = false;

  /** One timer is pending at a time: the next attempt, the next ping, or a response timeout. */
  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(timer);
    clearInterval(probeTimer);
    socket?.close();
  }

  function handleFailure(): void {
    const failedPhase = phase;
    // Each connection causes requests, so a server that drops sockets at once would otherwise get no backoff.
    canRetryEarly = failedPhase !== "open" || failureCount === 0;
    phase = "waiting";
    closeSocket();
    setTimer(() => startAttempt("connecting"), computeRetryDelay(failureCount));
    failureCount += 1;
    // The success of the requests below would start another early attempt, without end.
    if (failedPhase === "connectingEarly") return;
    probeTimer = setInterval(() => sendProbe(PROBE_TIMEOUT_MS), PROBE_INTERVAL_MS);
    onDisconnect();
  }

  function sendPing(): void {
    setTimer(handleFailure, PONG_TIMEOUT_MS);
    currentSocket?.send(BOARD_SOCKET.pingMessage);
  }

  function startAttempt(attemptPhase: "connecting" | "connectingEarly"): void {
    phase = attemptPhase;
    setTimer(handleFailure, HANDSHAKE_TIMEOUT_MS);
    const handlers: SocketHandlers = {
      onOpen() {
        // Android ignores a close during the handshake, and the socket then opens after all.
        if (socket !== currentSocket) return socket.close();
        phase = "open";
        clearInterval(probeTimer);
        setTimer(sendPing, PING_INTERVAL_MS);
        onConnect();
      },
      onMessage(message) {
        if (socket !== currentSocket) return;
        // Not reset on open, so that a server that accepts sockets and drops them at once still gets backoff.
        failureCount = 0;
        setTimer(sendPing, PING_INTERVAL_MS);
        const event = parseEvent(message);
        if (event === "unknown") options.onUnknownEvent();
        else if (event) onEvent(event);
      },
      onClose() {
        if (socket === currentSocket) handleFailure();
      },
    };
    const socket = openSocket(url, token, handlers, getLanguage());
    currentSocket = socket;
  }

  function handleRequestSuccess(): void {
    const hasOutageEnded = isServerUnreachable;
    isServerUnreachable = false;
    clearInterval(probeTimer);
    if (phase === "open" || !(hasOutageEnded || canRetryEarly)) return;

    if (hasOutageEnded) failureCount = 0;
    canRetryEarly = false;
    // A handshake that began during the outage may hang.
    closeSocket();
    startAttempt("connectingEarly");
  }

  const unsubscribe = options.subscribeToRequests((error) => {
    if (!error) handleRequestSuccess();
    else if (isOutage(error)) isServerUnreachable = true;
  });
  startAttempt("connecting");
  return () => {
    unsubscribe();
    closeSocket();
  };
}
