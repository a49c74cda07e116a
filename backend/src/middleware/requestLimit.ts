import { MINUTE_MS } from "@inchstones/core";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { ServiceError } from "../services/serviceError";

/** Enough for 30 therapists behind one router who each fill the offline cache for 35 children in the same minute. */
const REQUESTS_PER_MINUTE = 12_000;

/** A coarse limit per IP address and server process. Password and code attempts have their own limits. */
export function createRequestLimit(scale: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: Math.ceil(REQUESTS_PER_MINUTE * scale),
    legacyHeaders: false,
    // Without TRUST_PROXY, forwarding headers are ignored on purpose.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new ServiceError("rate-limited", "Too many requests. Please wait a minute.")),
  });
}
