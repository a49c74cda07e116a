import {
  applyQueuedRevisions,
  getStartOfDate,
  type Goal,
  type Progress,
  type ProgressWindow,
  type SessionRevision,
} from "@inchstones/core";
import { useMemo } from "react";
import type { ChartData } from "../components/charts/chartAxes";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { useCurrentChild } from "./useChildren";
import { useEndpointQuery } from "./useEndpoint";
import { useGoals } from "./useGoals";
import { useQueuedRevisions } from "./useSessionQueue";

function buildChartData(
  goals: Goal[],
  { period, goals: results }: Progress,
  revisions: SessionRevision[],
  timeZone: string,
): ChartData[] {
  const periodStart = period.from ? getStartOfDate(period.from, timeZone) : null;
  return goals.flatMap((goal) => {
    const stored = results.find(({ goalId }) => goalId === goal.id);
    if (!stored) return [];
    return { goal, progress: applyQueuedRevisions(goal, stored, revisions, periodStart), period, timeZone };
  });
}

/** Each goal of the current child, or only `goalId`, with its progress over `window`, unsent sessions included. */
export function useProgress(window: ProgressWindow, goalId?: string): QueryState<ChartData[]> {
  const { id, timeZone } = useCurrentChild();
  const goalsQuery = useGoals(id);
  const progressQuery = useEndpointQuery(id, "getProgress", { params: { id }, query: { window } });
  const revisions = useQueuedRevisions(id);

  const goals = goalsQuery.data?.goals;
  const progress = progressQuery.data;
  const data = useMemo(() => {
    const selectedGoals = goals?.filter((goal) => !goalId || goal.id === goalId);
    return selectedGoals && progress && buildChartData(selectedGoals, progress, revisions, timeZone);
  }, [goals, goalId, progress, revisions, timeZone]);
  return {
    data,
    ...getQueryStatus(goals ? progressQuery : goalsQuery, data),
    refetch: () => Promise.all([goalsQuery.refetch(), progressQuery.refetch()]),
  };
}
