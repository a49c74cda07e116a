import type { Endpoint, EndpointOutput, EndpointParams, EndpointResponse } from "@inchstones/core";
import type { Caller } from "../services/authorization";
import type { ServiceContext } from "../services/context";
import type { Spool } from "../services/spool";

/** A request after authentication and validation. */
export interface EndpointRequest<E extends Endpoint> {
  caller: E extends { isPublic: true } ? undefined : Caller;
  params: EndpointParams<E>;
  query: EndpointOutput<E, "query">;
  body: EndpointOutput<E, "body">;
  ipAddress: string;
}

export interface Download {
  /** Must hold nothing about a child. */
  fileName: string;
  /** Replaces the endpoint's `download`. */
  mediaType?: string;
  chunks: AsyncIterable<string | Uint8Array>;
}

type UploadedBody<E extends Endpoint> = E extends { upload: object } ? { rawBody: Spool } : unknown;

type EndpointResult<E extends Endpoint> = E extends { download: string } ? Download : EndpointResponse<E>;

/** One handler for each of `Endpoints`, under the same name. */
export type Controller<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: (
    context: ServiceContext,
    request: EndpointRequest<Endpoints[Name]> & UploadedBody<Endpoints[Name]>,
  ) => Promise<EndpointResult<Endpoints[Name]>>;
};
