import {
  BUNDLED_CARE_AREAS,
  endpoints,
  getCachePolicy,
  LIMITS,
  mergeCareAreas,
  type CachePolicy,
  type Child,
  type EndpointName,
  type Goal,
} from "@inchstones/core";
import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import type { ApiResponse, ServerClient } from "../../api/client";
import { buildQueryKey, buildScopeKey, type EndpointQuery } from "../../api/queries";

export const CHILDREN_KEY = buildQueryKey(null, "listChildren", {});
export const CARE_AREAS_QUERY_NAME = "careAreas";
export const RECENT_SESSIONS_QUERY_NAME = "recentSessions";

/** How many sessions are kept for offline use, shared between all the children, so that they fit the cache. */
const RECENT_SESSION_TOTAL = 400;
const MIN_RECENT_SESSIONS_PER_CHILD = 10;

/** The inverse of `buildQueryKey`. A key without a scope is named by its first element. */
export function parseQueryKey(queryKey: QueryKey): { childId?: string; name?: string } {
  const [first, second, third] = queryKey as string[];
  if (first === "child") return { childId: second, name: third };
  return { name: first === "account" ? second : first };
}

/** Undefined if the query is not named after an endpoint. */
export function findEndpointName(queryKey: QueryKey): EndpointName | undefined {
  const { name = "" } = parseQueryKey(queryKey);
  if (name === CARE_AREAS_QUERY_NAME) return "listCareAreas";
  if (name === RECENT_SESSIONS_QUERY_NAME) return "listSessionDetails";
  return name in endpoints ? (name as EndpointName) : undefined;
}

export function getQueryCachePolicy(queryKey: QueryKey): CachePolicy {
  const name = findEndpointName(queryKey);
  return name ? getCachePolicy(name) : { mode: "stored" };
}

/** True for an account-level query that the prefetcher refreshes when a child's revision changes. */
export function followsRevisions(queryKey: QueryKey): boolean {
  const name = findEndpointName(queryKey);
  const policy = getQueryCachePolicy(queryKey);
  if (!name || policy.mode !== "prefetched") return false;
  return hashKey(queryKey) === hashKey([...buildScopeKey(null), name, { query: policy.query }]);
}

export function hasData({ state }: Query): boolean {
  return typeof state.data === "object" && state.data !== null;
}

export function buildGoalsKey(childId: string): QueryKey {
  return buildQueryKey(childId, "listGoals", { params: { id: childId } });
}

export function getCachedChildren(queryClient: QueryClient): Child[] {
  return queryClient.getQueryData<ApiResponse<"listChildren">>(CHILDREN_KEY)?.children ?? [];
}

export function findCachedChild(queryClient: QueryClient, childId: string): Child | undefined {
  return getCachedChildren(queryClient).find(({ id }) => id === childId);
}

export function getCachedGoals(queryClient: QueryClient, childId: string): Goal[] {
  return queryClient.getQueryData<ApiResponse<"listGoals">>(buildGoalsKey(childId))?.goals ?? [];
}

export function buildCareAreasQuery(
  client: ServerClient,
  queryClient: QueryClient,
): EndpointQuery<ApiResponse<"listCareAreas">> {
  const queryKey = [CARE_AREAS_QUERY_NAME];
  return {
    queryKey,
    async queryFn() {
      const cached = queryClient.getQueryData<ApiResponse<"listCareAreas">>(queryKey);
      const delta = await client.callEndpoint("listCareAreas", { query: { since: cached?.version ?? 0 } });
      return { ...delta, areas: mergeCareAreas(cached?.areas ?? BUNDLED_CARE_AREAS, delta.areas) };
    },
  };
}

/** The child's newest sessions in full. Offline, every session screen falls back to them. */
export function buildRecentSessionsQuery(
  client: ServerClient,
  queryClient: QueryClient,
  childId: string,
): EndpointQuery<ApiResponse<"listSessionDetails">> {
  return {
    queryKey: [...buildScopeKey(childId), RECENT_SESSIONS_QUERY_NAME],
    queryFn() {
      const share = Math.floor(RECENT_SESSION_TOTAL / getCachedChildren(queryClient).length);
      const limit = Math.min(Math.max(share, MIN_RECENT_SESSIONS_PER_CHILD), LIMITS.defaultPageSize);
      return client.callEndpoint("listSessionDetails", { params: { id: childId }, query: { limit } });
    },
  };
}
