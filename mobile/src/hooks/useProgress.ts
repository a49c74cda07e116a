import {
  applyQueuedRevisions,
  getStartOfDate,
  type Goal,
  type Progress,
  type ProgressWindow,
  type QueuedWork,
} from "@inchstones/core";
import { useMemo } from "react";
import type { ChartData } from "../components/charts/chartAxes";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { useCurrentChild } from "./useChildren";
import { useEndpointQuery } from "./useEndpoint";
import { useGoals } from "./useGoals";
import { useQueuedWork } from "./useQueuedWork";

function buildChartData(goals: Goal[], { period, goals: results }: Progress, work: QueuedWork): ChartData[] {
  const { timeZone } = work;
  const periodStart = period.from ? getStartOfDate(period.from, timeZone) : null;
  return goals.flatMap((goal) => {
    const stored = results.find(({ goalId }) => goalId === goal.id);
    if (!stored) return [];
    return {
      goal,
      progress: applyQueuedRevisions(goal, stored, work, periodStart),
      period,
      timeZone,
    };
  });
}

/** Each goal of the current child with its progress over `window`, unsent sessions included. */
export function useProgress(window: ProgressWindow): QueryState<ChartData[]> {
  const { id } = useCurrentChild();
  const goalsQuery = useGoals(id);
  const progressQuery = useEndpointQuery(id, "getProgress", { params: { id }, query: { window } });
  const work = useQueuedWork();

  const goals = goalsQuery.data?.goals;
  const progress = progressQuery.data;
  const data = useMemo(
    () => goals && progress && buildChartData(goals, progress, work),
    [goals, progress, work],
  );
  return {
    data,
    ...getQueryStatus(goals ? progressQuery : goalsQuery, data),
    refetch: () => Promise.all([goalsQuery.refetch(), progressQuery.refetch()]),
  };
}
