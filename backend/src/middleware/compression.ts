import { endpoints, type BatchRead, type Endpoint } from "@inchstones/core";
import compression from "compression";
import { memoize } from "es-toolkit";
import type { Request, RequestHandler } from "express";
import { z } from "zod";

/** A property of a JSON Schema, such as `token`, `linkCode` or `recoveryCodes`. A URI can embed one of the others. */
const SECRET_PROPERTY_PATTERN = /"\w*(token|secret|code|password|uri|url)s?":/i;

const ENDPOINTS_BY_ROUTE = new Map(
  Object.values<Endpoint>(endpoints).map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

/** Evaluated at an endpoint's first response, because converting every schema would delay the server's start. */
const declaresSecret = memoize(({ response }: Endpoint): boolean => {
  const schema = response && z.toJSONSchema(response, { unrepresentable: "any" });
  return SECRET_PROPERTY_PATTERN.test(JSON.stringify(schema));
});

function isCompressible(route: string): boolean {
  const endpoint = ENDPOINTS_BY_ROUTE.get(route);
  return endpoint !== undefined && !declaresSecret(endpoint);
}

/** The routes whose responses make up the response to `request`, such as "GET /children". */
function listAnsweredRoutes({ method, route, body }: Request): string[] {
  if (route?.path !== endpoints.readBatch.path) return [`${method} ${route?.path}`];
  return (body.reads as BatchRead[]).map((read) => `GET ${read.route}`);
}

/**
 * Compresses successful API responses, except those whose declared schema has a secret: the compressed length
 * would reveal it to someone who can put guesses into the same response.
 */
export function createCompression(): RequestHandler {
  const compressResponse = compression({
    filter: (request, response) =>
      response.statusCode < 300 &&
      listAnsweredRoutes(request).every(isCompressible) &&
      compression.filter(request, response),
  });
  // A sync result has an error `code`, so it is never compressed, and saving need not pay for the middleware.
  return (request, response, next) =>
    request.path === endpoints.syncSessions.path ? next() : compressResponse(request, response, next);
}
