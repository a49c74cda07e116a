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

export interface PagedQuery<Page> {
  queryKey: QueryKey;
  queryFn(context: { pageParam: string | null }): Promise<Page>;
  initialPageParam: string | null;
  getNextPageParam(page: Page): string | null;
}

/** For endpoints that take `cursor` and return `nextCursor`. */
export function buildPagedQuery<Name extends EndpointName>(
  client: ServerClient,
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): PagedQuery<ApiResponse<Name>> {
  return {
    queryKey: [...buildQueryKey(childId, name, input), "pages"],
    queryFn: ({ pageParam }) =>
      client.callEndpoint(name, {
        ...input,
        query: { ...(input.query as object), cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  };
}

export function buildEndpointQuery<Name extends EndpointName>(
  client: ServerClient,
  childId: string | null,
  name: Name,
  input: ApiInput<Name>,
): EndpointQuery<ApiResponse<Name>> {
  return { queryKey: buildQueryKey(childId, name, input), queryFn: () => client.callEndpoint(name, input) };
}
