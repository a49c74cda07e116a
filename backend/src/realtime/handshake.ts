import { STATUS_CODES, type IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { BOARD_SOCKET, ERROR_STATUSES, idField } from "@inchstones/core";
import type { Logger } from "pino";
import { readBearerToken } from "../middleware/bearerToken";
import { describeError } from "../middleware/errorResponder";
import { getRequestLanguage } from "../middleware/requestLanguage";
import { authenticateToken } from "../services/accounts/tokenService";
import { authorize, createForbiddenError } from "../services/authorization";
import type { ServiceContext } from "../services/context";
import { ServiceError } from "../services/serviceError";
import type { BoardSubscription } from "./boardHub";

function readSubprotocolToken(request: IncomingMessage): string | undefined {
  const [subprotocol, token] = request.headers["sec-websocket-protocol"]?.split(",") ?? [];
  return subprotocol?.trim() === BOARD_SOCKET.subprotocol ? token?.trim() : undefined;
}

/** Checks the path, token and membership of an upgrade request. Throws a ServiceError to refuse it. */
export async function authorizeHandshake(
  context: ServiceContext,
  request: IncomingMessage,
): Promise<BoardSubscription> {
  const [path, queryString] = (request.url ?? "").split("?");
  if (path !== BOARD_SOCKET.path) throw new ServiceError("not-found", "errors.socketNotFound");

  const caller = await authenticateToken(context, readBearerToken(request) ?? readSubprotocolToken(request));
  const childId = idField.safeParse(new URLSearchParams(queryString).get("childId")).data;
  if (!childId) throw createForbiddenError();
  const grant = authorize(context, caller, childId, "read");
  return {
    childId,
    userId: caller.userId,
    tokenHash: caller.token.tokenHash,
    grant,
    language: getRequestLanguage(request),
  };
}

/** Answers an upgrade request with the status and body that `error` would get on any other route. */
export function refuseHandshake(
  request: IncomingMessage,
  socket: Duplex,
  error: unknown,
  logger: Logger,
): void {
  const errorBody = describeError(error, request);
  const status = ERROR_STATUSES[errorBody.code];
  if (status >= 500) logger.error({ error }, "WebSocket handshake failed");

  const body = JSON.stringify({ error: errorBody });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    "Connection: close",
    "Cache-Control: no-store",
    "Content-Type: application/json; charset=utf-8",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => socket.destroy());
}
