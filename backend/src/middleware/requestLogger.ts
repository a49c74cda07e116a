import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route pattern, never the URL, headers or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs });
    });
    next();
  };
}
