import type { EndpointName } from "@inchstones/core";
import type { QueryKey } from "@tanstack/react-query";
import type { ApiInput, ApiResponse, ServerClient } from "./client";

/** The child whom a response is about, or null for account-level data. A child's cache is dropped by this prefix. */
export function buildScopeKey(childId: string | null): QueryKey {
  return childId ? ["child", childId] : ["account"];
}

export function buildQueryKey<Name extends EndpointName>(
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): QueryKey {
  return [...buildScopeKey(childId), name, input];
}

export interface EndpointQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

export function buildEndpointQuery<Name extends EndpointName>(
  client: ServerClient,
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): EndpointQuery<ApiResponse<Name>> {
  return { queryKey: buildQueryKey(childId, name, input), queryFn: () => client.callEndpoint(name, input) };
}
