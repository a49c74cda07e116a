import type { DeliveryPage, LinkedChild, Org, Roster } from "@inchstones/core";
import {
  useQueryClient,
  type InfiniteData,
  type MutationCacheNotifyEvent,
  type QueryCacheNotifyEvent,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { createContext, use, useEffect } from "react";
import { buildScopeKey } from "../api/queries";
import { hasErrorCode } from "../api/requestError";
import { isQueryCurrent, type QueryState } from "../components/QueryContent";
import { useRequiredContext } from "../utils/useRequiredContext";
import { buildNamesakeNames } from "../format/childNames";
import { useEndpointPages, useEndpointQuery } from "./useEndpoint";

export function useOrgs(): UseQueryResult<{ orgs: Org[] }> {
  return useEndpointQuery(null, "listOrgs", {});
}

export function useAdminOrgs(): Org[] {
  return useOrgs().data?.orgs.filter((org) => org.role === "admin") ?? [];
}

export function useIsOrgAdmin(): boolean {
  return useAdminOrgs().length > 0;
}

/** Reloads the user's organisations and linked children after any 403, so that a lost one leaves the screen. */
export function useOrgRefetchOnForbidden(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    function handleCacheEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent): void {
      const error = event.type === "updated" && event.action.type === "error" && event.action.error;
      if (!hasErrorCode(error, "forbidden", "second-factor-required")) return;
      // Refetching the refused query itself would never end.
      const refusedQuery = "query" in event ? event.query : undefined;
      for (const name of ["listOrgs", "listLinkedChildren"])
        void queryClient.invalidateQueries(
          { queryKey: [...buildScopeKey(null), name], predicate: (query) => query !== refusedQuery },
          { cancelRefetch: false },
        );
    }
    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(handleCacheEvent);
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleCacheEvent);
    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [queryClient]);
}

export const CurrentOrgContext = createContext<Org | null>(null);

/** The organisation that the Organisation tab shows. */
export function useCurrentOrg(): Org {
  return useRequiredContext(CurrentOrgContext, "OrgStack");
}

export interface Caseload extends Roster {
  children: LinkedChild[];
}

/** The roster and the linked children, which have data only together. */
export function useCaseload(orgId: string): QueryState<Caseload> {
  const members = useEndpointQuery(null, "listOrgMembers", { params: { id: orgId } });
  const children = useEndpointQuery(null, "listLinkedChildren", { params: { id: orgId } });
  const { error, fetchStatus } = isQueryCurrent(members) ? children : members;
  return {
    data: members.data && children.data && { ...members.data, ...children.data },
    error,
    fetchStatus,
    refetch: () => Promise.all([members.refetch(), children.refetch()]),
  };
}

function selectNamesakeNames({ children }: { children: LinkedChild[] }): Record<string, string> {
  return buildNamesakeNames(children);
}

/** The distinct names of the linked children who share a first name. Empty outside the Organisation tab. */
export function useLinkedNamesakeNames(): Record<string, string> {
  const org = use(CurrentOrgContext);
  // It only reads the cache, which the tab's first screen fills. Otherwise each timeline would fetch the caseload.
  const options = { enabled: false, select: selectNamesakeNames };
  return useEndpointQuery(null, "listLinkedChildren", { params: { id: org?.id ?? "" } }, options).data ?? {};
}

export function useDeliveries(
  orgId: string,
  filter: { month: string; therapistId?: string },
): UseInfiniteQueryResult<InfiniteData<DeliveryPage>> {
  return useEndpointPages(null, "listDeliveries", {
    params: { id: orgId },
    query: { ...filter, totals: "first-page" },
  });
}
