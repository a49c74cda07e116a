import type { IncomingMessage } from "node:http";
import { TLSSocket } from "node:tls";
import type { RequestHandler } from "express";
import { isLoopbackHost } from "../security/addresses";
import { ServiceError } from "../services/serviceError";

/** The signature of Express's "trust proxy" setting. `hopIndex` 0 is the peer of the socket. */
export type ProxyMatcher = (address: string, hopIndex: number) => boolean;

export interface TransportPolicy {
  isTrustedProxy?: ProxyMatcher;
  allowPlainHttp?: boolean;
}

/** A chain of proxies lists one protocol per hop, the client's first. Some report a WebSocket upgrade as "wss". */
const SECURE_FORWARDED_PROTOCOL = /^(https|wss)\s*(,|$)/i;

export function isTransportAllowed(
  { headers, socket }: IncomingMessage,
  { isTrustedProxy, allowPlainHttp }: TransportPolicy,
): boolean {
  if (allowPlainHttp) return true;

  const forwardedProtocol = headers["x-forwarded-proto"]?.toString();
  // Any peer may report an insecure hop, but only a trusted proxy may report a secure one.
  if (forwardedProtocol && !SECURE_FORWARDED_PROTOCOL.test(forwardedProtocol)) return false;
  if (socket instanceof TLSSocket) return true;

  const peerAddress = socket.remoteAddress ?? "";
  if (isTrustedProxy?.(peerAddress, 0)) {
    if (forwardedProtocol) return true;
    if (headers["x-forwarded-for"]) return false;
  }
  return isLoopbackHost(peerAddress);
}

/** Refuses instead of redirecting, so that a misconfigured client fails visibly. */
export function requireAllowedTransport(request: IncomingMessage, policy: TransportPolicy): void {
  if (!isTransportAllowed(request, policy)) throw new ServiceError("https-required", "errors.httpsRequired");
}

export function createHttpsOnly(policy: TransportPolicy): RequestHandler {
  return (request, _response, next) => {
    requireAllowedTransport(request, policy);
    next();
  };
}
