import {
  applyQueuedRevisions,
  getStartOfDate,
  getZonedDate,
  type Goal,
  type Progress,
  type ProgressWindow,
  type QueuedWork,
} from "@inchstones/core";
import { useMemo } from "react";
import type { ChartData } from "../components/charts/chartAxes";
import { getQueryStatus, type QueryState } from "../components/QueryContent";
import { advanceProgress } from "../offline/cache/advanceProgress";
import { useCurrentChild } from "./useChildren";
import { useEndpointQuery } from "./useEndpoint";
import { useGoals } from "./useGoals";
import { useQueuedWork } from "./useQueuedWork";
import { useServerClock } from "./useServerClock";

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
  const { id, timeZone } = useCurrentChild();
  const goalsQuery = useGoals(id);
  const progressQuery = useEndpointQuery(id, "getProgress", { params: { id }, query: { window } });
  const work = useQueuedWork();
  const getServerTime = useServerClock();
  const today = getZonedDate(getServerTime(), timeZone);

  const goals = goalsQuery.data?.goals;
  const progress = progressQuery.data;
  const data = useMemo(() => {
    if (!goals || !progress) return undefined;
    // Offline, the response may be from an earlier day.
    const now = getStartOfDate(today, timeZone);
    const advanced = advanceProgress(progress, { window, goals, timeZone, now });
    return buildChartData(goals, advanced ?? progress, work);
  }, [goals, progress, work, window, timeZone, today]);
  return {
    data,
    ...getQueryStatus(goals ? progressQuery : goalsQuery, data),
    refetch: () => Promise.all([goalsQuery.refetch(), progressQuery.refetch()]),
  };
}
