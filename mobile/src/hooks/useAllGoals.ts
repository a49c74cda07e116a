import type { Goal } from "@inchstones/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { hasKnownMeasure } from "../api/knownMeasures";
import { useEndpointQuery } from "./useEndpoint";

export { hasKnownMeasure };

/** As `useGoals`, with the goals whose measure is unknown. Check `hasKnownMeasure` before using a measure. */
export function useAllGoals(childId: string): UseQueryResult<{ goals: Goal[] }> {
  return useEndpointQuery(childId, "listGoals", { params: { id: childId } });
}

/** The goals that `useGoals` leaves out. */
export function useUnknownGoals(childId: string): Goal[] {
  return useAllGoals(childId).data?.goals.filter((goal) => !hasKnownMeasure(goal)) ?? [];
}
