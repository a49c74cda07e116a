import type { Goal } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { selectKnownGoals } from "../api/knownMeasures";
import { useEndpointQuery } from "./useEndpoint";

/** The child's goals of every status, within the user's areas, whose measure this app knows. */
export function useGoals(childId: string): UseQueryResult<{ goals: Goal[] }> {
  return useEndpointQuery(childId, "listGoals", { params: { id: childId } }, { select: selectKnownGoals });
}
