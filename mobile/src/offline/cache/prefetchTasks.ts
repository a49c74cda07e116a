import { endpoints, getCachePolicy, type Child, type EndpointName, type Progress } from "@inchstones/core";
import { hashKey, type Query, type QueryClient } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import type { ApiInput, ServerClient } from "../../api/client";
import { buildEndpointQuery, buildPagedQuery, type EndpointQuery } from "../../api/queries";
import {
  buildCareAreasQuery,
  buildRecentSessionsQuery,
  findEndpointName,
  hasData,
  parseQueryKey,
} from "./cachedQueries";
import { isPagedData } from "./pages";
import { ACCOUNT_SCOPE_ID } from "./revisionMarks";

/** Highest priority first. */
const PREFETCHED_ENDPOINTS = (Object.keys(endpoints) as EndpointName[])
  .flatMap((name) => {
    const policy = getCachePolicy(name);
    const isPerChild = endpoints[name].path.startsWith("/children/:id");
    return policy.mode === "prefetched" ? { ...policy, name, isPerChild } : [];
  })
  .sort((a, b) => b.priority - a.priority);

type PrefetchedEndpoint = (typeof PREFETCHED_ENDPOINTS)[number];

/** One response that the phone keeps for offline use. */
export interface PrefetchTask {
  endpoint: Omit<PrefetchedEndpoint, "mode" | "priority">;
  scopeId: string;
  queryHash: string;
  fetchResponse(): Promise<unknown>;
}

/** True if `query` holds records that someone may delete, or whose audience may narrow. */
function isRefreshed(name: EndpointName, { state }: Query): boolean {
  if (name === "getProgress") return (state.data as Progress).changes.length > 0;
  return "isRefreshed" in getCachePolicy(name);
}

/** For the stored responses that are on no screen. A screen follows changes by itself. */
function listRefreshTasks(queryClient: QueryClient, client: ServerClient): PrefetchTask[] {
  return queryClient
    .getQueryCache()
    .findAll({ type: "inactive", predicate: hasData })
    .flatMap((query) => {
      const { queryKey, queryHash, state } = query;
      const { childId } = parseQueryKey(queryKey);
      const name = findEndpointName(queryKey);
      if (!childId || !name || !isRefreshed(name, query)) return [];
      const input = queryKey.find((part) => typeof part === "object") as ApiInput<EndpointName>;
      return {
        endpoint: { name, isPerChild: true },
        scopeId: childId,
        queryHash,
        fetchResponse: () =>
          isPagedData(state.data)
            ? queryClient.infiniteQuery(buildPagedQuery(client, childId, name, input))
            : queryClient.query(buildEndpointQuery(client, childId, name, input)),
      };
    });
}

/** In the order of fetching: the account's responses, what logging needs for every child, then each child's others. */
export function listPrefetchTasks(
  queryClient: QueryClient,
  client: ServerClient,
  children: Child[],
): PrefetchTask[] {
  function buildOptions({ name, query }: PrefetchedEndpoint, childId: string | null): EndpointQuery<unknown> {
    if (name === "listCareAreas") return buildCareAreasQuery(client, queryClient);
    if (name === "listSessionDetails" && childId)
      return buildRecentSessionsQuery(client, queryClient, childId);
    const input = { params: childId ? { id: childId } : undefined, query } as ApiInput<EndpointName>;
    return buildEndpointQuery(client, childId, name, input);
  }

  function buildTask(endpoint: PrefetchedEndpoint, childId: string | null): PrefetchTask {
    const options = buildOptions(endpoint, childId);
    return {
      endpoint,
      scopeId: childId ?? ACCOUNT_SCOPE_ID,
      queryHash: hashKey(options.queryKey),
      fetchResponse: () => queryClient.query(options),
    };
  }

  const accountEndpoints = PREFETCHED_ENDPOINTS.filter(({ isPerChild }) => !isPerChild);
  const childEndpoints = PREFETCHED_ENDPOINTS.filter(({ isPerChild }) => isPerChild);
  const childTasks = children.flatMap(({ id }) => childEndpoints.map((endpoint) => buildTask(endpoint, id)));
  const tasks = [
    ...accountEndpoints.map((endpoint) => buildTask(endpoint, null)),
    ...childTasks.filter(({ endpoint }) => endpoint.isNeededToLog),
    ...childTasks.filter(({ endpoint }) => !endpoint.isNeededToLog),
    ...listRefreshTasks(queryClient, client),
  ];
  return uniqBy(tasks, ({ queryHash }) => queryHash);
}
