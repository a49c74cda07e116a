import type { Goal } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "./useEndpoint";

/** The child's goals of every status, within the user's areas. */
export function useGoals(childId: string): UseQueryResult<{ goals: Goal[] }> {
  return useEndpointQuery(childId, "listGoals", { params: { id: childId } });
}
