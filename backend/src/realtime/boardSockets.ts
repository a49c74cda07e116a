import type { IncomingMessage, Server } from "node:http";
import type { ClusterEventSource } from "../ports/clusterEvents";
import type { ServiceContext } from "../services/context";

export interface BoardSocketOptions {
  eventSource: ClusterEventSource;
  /** Upgrade requests bypass Express, so the HTTPS rule is applied here as well. */
  isTransportAllowed(request: IncomingMessage): boolean;
}

export interface BoardSockets {
  close(): Promise<void>;
}

export async function attachBoardSockets(
  _server: Server,
  _context: ServiceContext,
  _options: BoardSocketOptions,
): Promise<BoardSockets> {
  return { close: async () => {} };
}
