import type { DeliveryPage, LinkedChild, Org, OrgMember } from "@inchstones/core";
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import type { QueryState } from "../components/QueryContent";
import { useRequiredContext } from "../useRequiredContext";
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

export const CurrentOrgContext = createContext<Org | null>(null);

/** The organisation that the Organisation tab shows. */
export function useCurrentOrg(): Org {
  return useRequiredContext(CurrentOrgContext, "OrgStack");
}

export interface Caseload {
  members: OrgMember[];
  children: LinkedChild[];
}

/** The roster and the linked children, which have data only together. */
export function useCaseload(orgId: string): QueryState<Caseload> {
  const members = useEndpointQuery(null, "listOrgMembers", { params: { id: orgId } });
  const children = useEndpointQuery(null, "listLinkedChildren", { params: { id: orgId } });
  const { error, fetchStatus } = members.data ? children : members;
  return {
    data: members.data && children.data && { ...members.data, ...children.data },
    error,
    fetchStatus,
    refetch: () => Promise.all([members.refetch(), children.refetch()]),
  };
}

export function useDeliveries(
  orgId: string,
  filter: { month: string; therapistId?: string },
): UseInfiniteQueryResult<InfiniteData<DeliveryPage>> {
  return useEndpointPages(null, "listDeliveries", { params: { id: orgId }, query: filter });
}
