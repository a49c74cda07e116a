import { endpoints, getCachePolicy, type Child, type EndpointName } from "@inchstones/core";
import { hashKey, type QueryClient } from "@tanstack/react-query";
import type { ApiInput, ServerClient } from "../../api/client";
import { buildEndpointQuery, type EndpointQuery } from "../../api/queries";
import { buildCareAreasQuery, buildRecentSessionsQuery } from "./cachedQueries";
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
  endpoint: PrefetchedEndpoint;
  scopeId: string;
  options: EndpointQuery<unknown>;
  queryHash: string;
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
    return { endpoint, scopeId: childId ?? ACCOUNT_SCOPE_ID, options, queryHash: hashKey(options.queryKey) };
  }

  const accountEndpoints = PREFETCHED_ENDPOINTS.filter(({ isPerChild }) => !isPerChild);
  const childEndpoints = PREFETCHED_ENDPOINTS.filter(({ isPerChild }) => isPerChild);
  const childTasks = children.flatMap(({ id }) => childEndpoints.map((endpoint) => buildTask(endpoint, id)));
  return [
    ...accountEndpoints.map((endpoint) => buildTask(endpoint, null)),
    ...childTasks.filter(({ endpoint }) => endpoint.isNeededToLog),
    ...childTasks.filter(({ endpoint }) => !endpoint.isNeededToLog),
  ];
}
