import type { MemberList } from "@inchstones/core";
import type { QueryState } from "../components/QueryContent";
import { useEndpointQuery } from "./useEndpoint";

export function useMembers(childId: string): QueryState<MemberList> {
  return useEndpointQuery(childId, "listMembers", { params: { id: childId } });
}
