import {
  buildEndpointPath,
  endpoints,
  MINUTE_MS,
  SECOND_MS,
  SERVER_TIME_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointParams,
  type EndpointRawBody,
  type EndpointResponse,
  type Endpoints,
  type RawBody,
} from "@inchstones/core";
import axios from "axios";
import { runWithStallTimeout } from "../device/stallTimeout";
import type { Device, Unsubscribe } from "../device/types";
import { resolveTimeZone } from "../format/timeZones";
import { createObservable } from "../utils/observable";
import { convertToRequestError, createNetworkError, type RequestError } from "./requestError";
import { buildRequestHeaders } from "./requestHeaders";
import type { ServerClock } from "./serverClock";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Not a deadline, because a large file takes minutes on a weak signal. It also covers the server's work on the file. */
const UPLOAD_STALL_TIMEOUT_MS = 2 * MINUTE_MS;
/** Dates are shown in the time zones of these responses, which may have been chosen on another phone. */
const TIME_ZONE_ENDPOINTS: EndpointName[] = ["listChildren", "listOrgs"];

export type ApiInput<Name extends EndpointName> = {
  query?: EndpointInput<Endpoints[Name], "query">;
} & (keyof EndpointParams<Endpoints[Name]> extends never
  ? unknown
  : { params: EndpointParams<Endpoints[Name]> }) &
  ("body" extends keyof Endpoints[Name] ? { body: EndpointInput<Endpoints[Name], "body"> } : unknown) &
  EndpointRawBody<Endpoints[Name]>;

export type ApiResponse<Name extends EndpointName> = EndpointResponse<Endpoints[Name]>;

export interface ServerClient {
  /** Rejects with a RequestError. */
  callEndpoint<Name extends EndpointName>(
    name: Name,
    input: ApiInput<Name>,
    options?: { timeoutMs?: number },
  ): Promise<ApiResponse<Name>>;
}

type RequestListener = (error: RequestError | null) => void;

/** Calls `listener` as each request settles: with its error, or with null after a success. */
export type SubscribeToRequests = (listener: RequestListener) => Unsubscribe;

interface ClientOptions extends Pick<Device, "apiUrl" | "httpAdapter"> {
  token?: string;
  /** Called when the server says that `token` is no longer valid. */
  onTokenRejected?(error: RequestError): void;
  /** Corrected by each successful response. */
  clock?: ServerClock;
}

function reviveTimeZone(key: string, value: unknown): unknown {
  return key === "timeZone" ? resolveTimeZone(String(value)) : value;
}

export function resolveTimeZones<Response>(name: EndpointName, response: Response): Response {
  return TIME_ZONE_ENDPOINTS.includes(name) ? JSON.parse(JSON.stringify(response), reviveTimeZone) : response;
}

/** A client is bound to one token, so a request can never go out under a later account. */
export function createServerClient({
  apiUrl,
  httpAdapter,
  token,
  onTokenRejected,
  clock,
}: ClientOptions): ServerClient {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async callEndpoint(name, input, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      const endpoint: Endpoint = endpoints[name];
      const { params, query, body, rawBody } = input as {
        params?: Record<string, string>;
        query?: unknown;
        body?: unknown;
        rawBody?: RawBody;
      };
      const recordServerTime = clock?.startMeasurement();
      const request = {
        method: endpoint.method,
        url: buildEndpointPath(endpoint, params),
        headers: { ...buildRequestHeaders(token), ...(rawBody && { "Content-Type": rawBody.mediaType }) },
        params: query,
        // axios sends the whole buffer behind a view, so the bytes get one of their own.
        data: rawBody ? new Uint8Array(rawBody.bytes).buffer : body,
      };
      const pendingResponse = endpoint.upload
        ? runWithStallTimeout(
            ({ signal, onProgress }) => http.request({ ...request, signal, onUploadProgress: onProgress }),
            UPLOAD_STALL_TIMEOUT_MS,
          )
        : http.request({ ...request, timeout: timeoutMs });
      const response = await pendingResponse.catch((cause: unknown) => {
        const error = convertToRequestError(cause);
        if (error.code === "unauthenticated") onTokenRejected?.(error);
        throw error;
      });
      // A Wi-Fi sign-in page answers 200 with HTML.
      if (response.status === 200 && typeof response.data !== "object") throw createNetworkError();

      const serverTimeMs = Date.parse(response.headers[SERVER_TIME_HEADER]);
      if (!Number.isNaN(serverTimeMs)) recordServerTime?.(serverTimeMs);
      return response.data ? resolveTimeZones(name, response.data) : undefined;
    },
  };
}

/** Wraps `source` in a client that reports the outcome of each call. */
export function observeRequests(source: ServerClient): {
  client: ServerClient;
  subscribeToRequests: SubscribeToRequests;
} {
  const lastError = createObservable<RequestError | null>(null);
  return {
    subscribeToRequests: (listener) => lastError.subscribe(() => listener(lastError.getValue())),
    client: {
      callEndpoint(name, input, options) {
        const response = source.callEndpoint(name, input, options);
        response.then(() => lastError.setValue(null), lastError.setValue);
        return response;
      },
    },
  };
}
