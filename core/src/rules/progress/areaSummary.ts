import type { AreaSummary, GoalTrend } from "../../validators/progress";

type SummarizedGoal = Pick<GoalTrend, "areaKey" | "status" | "latestPercent">;

export type GoalTotals = Omit<AreaSummary, "areaKey">;

/** The average skips archived goals and goals without entries. */
export function calculateGoalTotals(goals: SummarizedGoal[]): GoalTotals {
  const percents = goals.flatMap(({ status, latestPercent }) =>
    status === "archived" || latestPercent === null ? [] : [latestPercent],
  );
  return {
    active: goals.filter(({ status }) => status === "active").length,
    achieved: goals.filter(({ status }) => status === "achieved").length,
    averagePercent:
      percents.length > 0 ? percents.reduce((sum, percent) => sum + percent) / percents.length : null,
  };
}

/** One summary for each area that has an active or achieved goal. */
export function summarizeAreas(goals: SummarizedGoal[]): AreaSummary[] {
  const areaKeys = new Set(goals.filter(({ status }) => status !== "archived").map(({ areaKey }) => areaKey));
  return [...areaKeys].map((areaKey) => ({
    areaKey,
    ...calculateGoalTotals(goals.filter((goal) => goal.areaKey === areaKey)),
  }));
}
