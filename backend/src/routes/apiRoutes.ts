import {
  createDateField,
  endpoints,
  idField,
  LIMITS,
  MINUTE_MS,
  type Endpoint,
  type EndpointName,
  type Language,
} from "@inchstones/core";
import express, { Router, type Request, type Response } from "express";
import { controllers } from "../controllers";
import { createRepeatedDeletionResponder } from "../controllers/accountDeletionRetry";
import type { Download } from "../controllers/types";
import { readBearerToken } from "../middleware/bearerToken";
import { getRequestLanguage } from "../middleware/requestLanguage";
import { getAddressKey } from "../middleware/requestLimit";
import { authenticateToken } from "../services/accounts/tokenService";
import { authorize, createForbiddenError, type Caller } from "../services/authorization";
import { bindLanguage, type ServiceContext } from "../services/context";
import { stringifyInLanguage } from "../services/placeholderText";
import { parseInput, parseQuery } from "../services/serviceError";
import { createDownloadLimiter, EXPORT_LIMITS, FILE_LIMITS, streamDownload } from "./downloads";
import { listRequestedChildIds } from "./requestedChildren";
import { createUploadQueue, runWithUpload, validateUploadHeaders } from "./uploads";

/** A queued upload is not read, so it can be silent for longer than the server's inactivity timeout. */
const UPLOAD_QUEUE_TIMEOUT_MS = 5 * MINUTE_MS;

const dateField = createDateField("schedule.fields.date");

/** Everything in a request but its body. */
interface RequestHead {
  caller: Caller | undefined;
  params: Record<string, string>;
  query: unknown;
  ipAddress: string;
}

/** A malformed id gets the same answer as an unknown one. */
function parseParams(params: Request["params"]): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      const result = (name === "date" ? dateField : idField).safeParse(value);
      if (!result.success) throw createForbiddenError();
      return [name, result.data];
    }),
  );
}

async function parseRequestHead(
  context: ServiceContext,
  endpoint: Endpoint,
  request: Request,
): Promise<RequestHead> {
  return {
    caller: endpoint.isPublic
      ? undefined
      : await authenticateToken(context, readBearerToken(request), listRequestedChildIds(endpoint, request)),
    params: parseParams(request.params),
    query: endpoint.query && parseQuery(endpoint.query, request.query),
    ipAddress: getAddressKey(request),
  };
}

function parseBody(endpoint: Endpoint, request: Request): unknown {
  return endpoint.body && parseInput(endpoint.body, request.body ?? {});
}

function sendResult(endpoint: Endpoint, result: unknown, language: Language, response: Response): void {
  if (result === undefined) {
    response.status(endpoint.emptyStatus ?? 204).end();
  } else {
    // `json()` would parse this header again and copy the body to a Buffer.
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.status(endpoint.status ?? 200).end(stringifyInLanguage(result, language));
  }
}

/** Routes each endpoint of the core package to the controller of the same name. */
export function createApiRoutes(serverContext: ServiceContext): Router {
  const router = Router();
  const limitExports = createDownloadLimiter(EXPORT_LIMITS);
  const limitFiles = createDownloadLimiter(FILE_LIMITS);
  const queueUpload = createUploadQueue();
  const readJson = express.json({ limit: LIMITS.requestBodyBytes });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    // The Controller type has already matched each handler to its endpoint's schemas.
    const handleRequest = controllers[name as EndpointName] as (
      context: ServiceContext,
      request: object,
    ) => Promise<unknown>;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    const { upload } = endpoint;

    if (upload) {
      router[method](endpoint.path, async (request, response) => {
        // Closing the connection on a client that is still sending would hide an early refusal from it.
        response.setHeader("Connection", "keep-alive");
        const context = bindLanguage(serverContext, getRequestLanguage(request));
        const { caller, params } = await parseRequestHead(context, endpoint, request);
        const { userId } = authorize(context, caller!, params.id!, upload.permission);
        validateUploadHeaders(upload, request);
        request.socket.setTimeout(UPLOAD_QUEUE_TIMEOUT_MS);
        await queueUpload(userId, () =>
          runWithUpload(upload, request, params.id!, async (rawBody) => {
            // The body can take minutes, in which the token or the membership may have ended.
            const head = await parseRequestHead(context, endpoint, request);
            const result = await handleRequest(context, {
              ...head,
              rawBody,
              body: parseBody(endpoint, request),
            });
            sendResult(endpoint, result, context.language, response);
          }),
        );
      });
      continue;
    }

    router[method](endpoint.path, readJson, async (request, response) => {
      const context = bindLanguage(serverContext, getRequestLanguage(request));
      const head = await parseRequestHead(context, endpoint, request);
      const parsed = { body: parseBody(endpoint, request), ...head };
      const mediaType = endpoint.download;
      if (!mediaType)
        return sendResult(endpoint, await handleRequest(context, parsed), context.language, response);
      const limitDownloads = endpoint === endpoints.getFile ? limitFiles : limitExports;
      await limitDownloads(parsed.caller?.userId, async () => {
        const download = (await handleRequest(context, parsed)) as Download;
        await streamDownload(download, download.mediaType ?? mediaType, response, context.logger);
      });
    });
  }
  router.use(createRepeatedDeletionResponder(serverContext));
  return router;
}
