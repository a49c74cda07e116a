import { SERVER_TIME_HEADER } from "@inchstones/core";
import type { RequestHandler } from "express";
import type { Clock } from "../ports/clock";

/** Forbids HTTP caching, and sends the time by which phones correct their clocks. */
export function createResponseHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    response.setHeader(SERVER_TIME_HEADER, clock.now().toISOString());
    next();
  };
}
