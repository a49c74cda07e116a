import {
  endpoints,
  getCachePolicy,
  LIMITS,
  type batchEndpoints,
  type BatchRead,
  type BatchResult,
  type Endpoint,
  type EndpointName,
  type Endpoints,
} from "@inchstones/core";
import { mapValues } from "es-toolkit";
import type { Caller } from "../services/authorization";
import { buildFailedResult } from "../services/batchResults";
import type { ServiceContext } from "../services/context";
import { parseQuery, ServiceError } from "../services/serviceError";
import type { Controller } from "./types";

type ReadHandler = (context: ServiceContext, request: object) => Promise<unknown>;

function isBatchable(name: EndpointName): boolean {
  const { method, path, response }: Endpoint = endpoints[name];
  if (method !== "GET" || !response) return false;
  const policy = getCachePolicy(name);
  return !path.includes(":") || policy.mode === "prefetched" || "isRefreshed" in policy;
}

const ENDPOINT_NAMES_BY_ROUTE = new Map<string, EndpointName>(
  (Object.keys(endpoints) as EndpointName[]).filter(isBatchable).map((name) => [endpoints[name].path, name]),
);

/** Each read goes through its own endpoint's validation, controller and access check. */
export function createBatchController(
  getControllers: () => Controller<Endpoints>,
): Controller<typeof batchEndpoints> {
  async function runRead(context: ServiceContext, caller: Caller, read: BatchRead): Promise<BatchResult> {
    const name = ENDPOINT_NAMES_BY_ROUTE.get(read.route);
    if (!name || (read.route.includes(":") && !read.params))
      throw new ServiceError("not-found", "errors.notFound");
    const endpoint: Endpoint = endpoints[name];
    const query = endpoint.query && parseQuery(endpoint.query, mapValues(read.query ?? {}, String));
    const handleRead = getControllers()[name] as ReadHandler;
    return { body: await handleRead(context, { caller, params: read.params ?? {}, query }) };
  }

  return {
    async readBatch(requestContext, { caller, body }) {
      const context = { ...requestContext, readRecorder: requestContext.downloadRecorder };
      const results: BatchResult[] = [];
      let byteCount = 0;
      // One read at a time, so that a batch holds no more connections or memory than a single request.
      for (const read of body.reads) {
        const result = await runRead(context, caller, read).catch((error: unknown) =>
          buildFailedResult(context, error),
        );
        results.push(result);
        byteCount += Buffer.byteLength(JSON.stringify(result));
        if (byteCount >= LIMITS.pageBytes) break;
      }
      return { results };
    },
  };
}
