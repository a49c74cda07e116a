import type { IncomingMessage, Server } from "node:http";
import type { Duplex } from "node:stream";
import { BOARD_SOCKET, SECOND_MS } from "@inchstones/core";
import { WebSocketServer, type WebSocket } from "ws";
import { requireAllowedTransport, type TransportPolicy } from "../middleware/httpsOnly";
import { createHandshakeLimit } from "../middleware/requestLimit";
import type { ClusterEventSource } from "../ports/clusterEvents";
import type { ServiceContext } from "../services/context";
import { requireBelowLimit } from "../services/growthLimits";
import { ServiceError } from "../services/serviceError";
import { createBoardHub } from "./boardHub";
import { authorizeHandshake, refuseHandshake } from "./handshake";
import { sendSocketText } from "./sendSocketText";

export interface BoardSocketOptions {
  eventSource: ClusterEventSource;
  rateLimitScale: number;
  transportPolicy?: TransportPolicy;
}

export interface BoardSockets {
  close(): Promise<void>;
}

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const GOING_AWAY_CLOSE_CODE = 1001;

const SOCKET_SERVER_OPTIONS = {
  noServer: true,
  /** Clients send only the ping message. */
  maxPayload: 1024,
  closeTimeout: 2 * SECOND_MS,
  /** By default ws echoes the first subprotocol offered, which could be a token. */
  handleProtocols: (offered: Set<string>) =>
    offered.has(BOARD_SOCKET.subprotocol) && BOARD_SOCKET.subprotocol,
};

/** Terminates `socket` if it misses a ping frame, and answers the client's own ping messages. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on("pong", () => (isAwaitingPong = false));
  socket.on("message", (data) => {
    if (String(data) === BOARD_SOCKET.pingMessage) sendSocketText(socket, BOARD_SOCKET.pongMessage);
  });
  socket.once("close", () => clearInterval(timer));
}

/** Serves the live board. A socket stays open only while it is certain to receive every event of its child. */
export async function attachBoardSockets(
  server: Server,
  context: ServiceContext,
  { eventSource, rateLimitScale, transportPolicy = {} }: BoardSocketOptions,
): Promise<BoardSockets> {
  const { logger } = context;
  const socketServer = new WebSocketServer(SOCKET_SERVER_OPTIONS);
  const hub = createBoardHub(context);
  const countHandshake = createHandshakeLimit(rateLimitScale, transportPolicy.isTrustedProxy);
  let isReceivingEvents = false;

  function closeAllSockets(code: number): void {
    for (const socket of socketServer.clients) socket.close(code);
  }

  /** An "error" event without a listener would end the process. */
  function logSocketError(error: Error): void {
    logger.debug({ error }, "WebSocket error");
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    // Upgrade requests bypass the Express middleware.
    await countHandshake(request);
    requireAllowedTransport(request, transportPolicy);
    const subscription = await authorizeHandshake(context, request);
    if (!isReceivingEvents) throw new ServiceError("unavailable", "errors.boardUnavailable");
    requireBelowLimit("socketsPerAccount", hub.countUserSockets(subscription.userId));

    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on("error", logSocketError);
      startHeartbeat(socket);
      hub.addSubscriber({ ...subscription, socket });
    });
  }

  const unsubscribe = await eventSource.subscribe({
    onEvent: hub.handleEvent,
    onConnectionChange(isConnected) {
      isReceivingEvents = isConnected;
      if (!isConnected) closeAllSockets(BOARD_SOCKET.closeCodes.tryAgainLater);
    },
  });

  server.on("upgrade", (request, stream, head) => {
    stream.on("error", logSocketError);
    handleUpgrade(request, stream, head).catch((error: unknown) =>
      refuseHandshake(request, stream, error, logger),
    );
  });

  return {
    async close() {
      const allSocketsClosed = new Promise((resolve) => socketServer.close(resolve));
      closeAllSockets(GOING_AWAY_CLOSE_CODE);
      await Promise.all([allSocketsClosed, unsubscribe()]);
    },
  };
}
