import type { z } from "zod";
import type { Permission } from "../rules/access";

/** How the phone keeps the response of a GET. When its storage is short, it keeps higher priorities; the default is 0. */
export type CachePolicy =
  | { mode: "notStored"; priority?: never }
  | {
      mode: "stored";
      priority?: number;
      /** Once stored, it is fetched in the background when the child's revision changes, so that withdrawn records go. */
      isRefreshed?: true;
    }
  | {
      /** Stored, and fetched in the background: for each child if the path starts with `/children/:id`, else once. */
      mode: "prefetched";
      priority: number;
      query?: object;
      /** Fetched before everything else. */
      isNeededToLog?: true;
      /** An account-level response is fetched again when a revision changes and, unless this is set, after a week. */
      isDateIndependent?: true;
    };

/** A body with a limit of its own, on a path under `/children/:id`. It is read only once the caller is authorized. */
export interface Upload {
  maxBytes: number;
  permission: Permission;
  /** If set, the body is a `RawBody` of one of these types. Otherwise it is JSON. */
  mediaTypes?: readonly string[];
}

export function convertToMegabytes(byteCount: number): number {
  return byteCount / 1024 ** 2;
}

export interface RawBody {
  bytes: Uint8Array;
  mediaType: string;
}

/** One HTTP route. The server's router, the app's client and the API reference are all derived from these. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Express path. Every parameter is a UUID, except `:date`. */
  path: string;
  summary: string;
  /** Set on routes that need no bearer token. */
  isPublic?: true;
  /** Every GET declares it. */
  cache?: CachePolicy;
  query?: z.ZodType;
  body?: z.ZodType;
  upload?: Upload;
  response?: z.ZodType;
  /** Success status of a response with a body. Defaults to 200. */
  status?: number;
  /** Success status of a response without a body. Defaults to 204. */
  emptyStatus?: number;
  /** Media type of a streamed download. "application/octet-stream" stands for that of a stored file. */
  download?: "text/csv" | "application/json" | "application/zip" | "application/octet-stream";
}

type PathParameterName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type EndpointParams<E extends Endpoint> = Record<PathParameterName<E["path"]>, string>;

type SchemaKey = "query" | "body" | "response";

/** The `rawBody` field of a request to an endpoint that takes bytes. */
export type EndpointRawBody<E extends Endpoint> = E extends { upload: { mediaTypes: readonly string[] } }
  ? { rawBody: RawBody }
  : unknown;

/** What a client sends for `Key`. */
export type EndpointInput<E extends Endpoint, Key extends SchemaKey> =
  E extends Record<Key, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** The value of `Key` after validation. */
export type EndpointOutput<E extends Endpoint, Key extends SchemaKey> =
  E extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type EndpointResponse<E extends Endpoint> = E extends { response: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;

export function buildEndpointPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`Missing path parameter "${name}" for ${endpoint.path}`);
    return encodeURIComponent(value);
  });
}

/** Response header with the server's clock as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = "server-time";
