import { pipeline } from "node:stream/promises";
import { endpoints, idField, type Endpoint, type EndpointName } from "@inchstones/core";
import { Router, type Request, type Response } from "express";
import { controllers } from "../controllers";
import type { Download } from "../controllers/types";
import { readBearerToken } from "../middleware/bearerToken";
import { getAddressKey } from "../middleware/requestLimit";
import { createForbiddenError } from "../services/authorization";
import type { ServiceContext } from "../services/context";
import { parseInput } from "../services/serviceError";
import { authenticateToken } from "../services/tokenService";
import { listRequestedChildIds } from "./requestedChildren";

/** A malformed id gets the same answer as an unknown one. */
function parseParams(params: Request["params"]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const result = idField.safeParse(value);
      if (!result.success) throw createForbiddenError();
      return [name, result.data];
    }),
  );
}

/** A parameter without a value, as in `?goalId=`, is the same as an absent one. */
function omitEmptyValues(query: Request["query"]): Request["query"] {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

async function parseRequest(context: ServiceContext, endpoint: Endpoint, request: Request): Promise<object> {
  return {
    caller: endpoint.isPublic
      ? undefined
      : await authenticateToken(context, readBearerToken(request), listRequestedChildIds(endpoint, request)),
    params: parseParams(request.params),
    query: endpoint.query && parseInput(endpoint.query, omitEmptyValues(request.query)),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
    ipAddress: getAddressKey(request),
  };
}

async function sendResult(endpoint: Endpoint, result: unknown, response: Response): Promise<void> {
  if (endpoint.download) {
    const { fileName, chunks } = result as Download;
    await pipeline(chunks, response.attachment(fileName).type(endpoint.download));
  } else if (result === undefined) {
    response.status(endpoint.emptyStatus ?? 204).end();
  } else {
    // `json()` would parse this header again and copy the body to a Buffer.
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.status(endpoint.status ?? 200).end(JSON.stringify(result));
  }
}

/** Routes each endpoint of the core package to the controller of the same name. */
export function createApiRoutes(context: ServiceContext): Router {
  const router = Router();
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    // The Controller type has already matched each handler to its endpoint's schemas.
    const handleRequest = controllers[name as EndpointName] as (
      context: ServiceContext,
      request: object,
    ) => Promise<unknown>;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    router[method](endpoint.path, async (request, response) => {
      const result = await handleRequest(context, await parseRequest(context, endpoint, request));
      await sendResult(endpoint, result, response);
    });
  }
  return router;
}
