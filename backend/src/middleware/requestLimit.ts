import type { IncomingMessage } from "node:http";
import { MINUTE_MS, SECOND_MS } from "@inchstones/core";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from "express-rate-limit";
import proxyAddr from "proxy-addr";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { ServiceError } from "../services/serviceError";
import type { ProxyMatcher } from "./httpsOnly";

/** Enough for 30 therapists behind one router who each fill the offline cache for 35 children in the same minute. */
const REQUESTS_PER_MINUTE = 12_000;

function createRequestLimitError(): ServiceError {
  return new ServiceError("rate-limited", "errors.tooManyRequests");
}

/** A coarse limit per IP address and server process. Password and code attempts have their own limits. */
export function createRequestLimit(scale: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: Math.ceil(REQUESTS_PER_MINUTE * scale),
    legacyHeaders: false,
    // Without TRUST_PROXY, forwarding headers are ignored on purpose.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) => next(createRequestLimitError()),
  });
}

/** The address that the request limit counted. An IPv6 address is its subnet, since one client can hold many. */
export function getAddressKey(request: Request): string {
  return (request as AugmentedRequest).rateLimit!.key;
}

/** The same limit for WebSocket handshakes. The returned function counts one, or throws 429. */
export function createHandshakeLimit(
  scale: number,
  isTrustedProxy?: ProxyMatcher,
): (request: IncomingMessage) => Promise<void> {
  const limiter = new RateLimiterMemory({
    duration: MINUTE_MS / SECOND_MS,
    points: Math.ceil(REQUESTS_PER_MINUTE * scale),
  });
  return async (request) => {
    await limiter.consume(ipKeyGenerator(proxyAddr(request, isTrustedProxy ?? []))).catch(() => {
      throw createRequestLimitError();
    });
  };
}
