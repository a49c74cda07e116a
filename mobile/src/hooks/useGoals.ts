import type { Goal } from "@inchstones/core";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { unionBy } from "es-toolkit";
import { selectKnownGoals } from "../api/knownMeasures";
import { buildGoalsKey } from "../offline/cache/cachedQueries";
import { useEndpointQuery } from "./useEndpoint";

/** The child's goals of every status, within the user's areas, whose measure this app knows. */
export function useGoals(childId: string): UseQueryResult<{ goals: Goal[] }> {
  return useEndpointQuery(childId, "listGoals", { params: { id: childId } }, { select: selectKnownGoals });
}

/** Returns a function that adds a created goal to the cached list, if the list's refetch is pending or has failed. */
export function useAddToGoalList(): (goal: Goal) => void {
  const queryClient = useQueryClient();
  return (goal) => {
    const queryKey = buildGoalsKey(goal.childId);
    const state = queryClient.getQueryState<{ goals: Goal[] }>(queryKey);
    if (!state?.data || !state.isInvalidated) return;
    const goals = unionBy(state.data.goals, [goal], ({ id }) => id);
    queryClient.setQueryData(queryKey, { goals }, { updatedAt: state.dataUpdatedAt });
  };
}
