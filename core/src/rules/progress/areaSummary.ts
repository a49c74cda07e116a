import type { AreaSummary, GoalTrend } from "../../validators/progress";

type GoalState = Pick<GoalTrend, "status" | "achievedAt">;
type SummarizedGoal = GoalState & Pick<GoalTrend, "areaKey" | "latestPercent">;

export type GoalTotals = Omit<AreaSummary, "areaKey">;

/** Archiving a goal does not undo its achievement. */
export function isGoalAchieved({ status, achievedAt }: GoalState): boolean {
  return status === "achieved" || (status === "archived" && Boolean(achievedAt));
}

export function isGoalSummarized(goal: GoalState): boolean {
  return goal.status === "active" || isGoalAchieved(goal);
}

/** The average covers the active and achieved goals that have entries. */
export function calculateGoalTotals(goals: SummarizedGoal[]): GoalTotals {
  const percents = goals.filter(isGoalSummarized).flatMap(({ latestPercent }) => latestPercent ?? []);
  return {
    active: goals.filter(({ status }) => status === "active").length,
    achieved: goals.filter(isGoalAchieved).length,
    averagePercent:
      percents.length > 0 ? percents.reduce((sum, percent) => sum + percent) / percents.length : null,
  };
}

/** One summary for each area that has an active or achieved goal. */
export function summarizeAreas(goals: SummarizedGoal[]): AreaSummary[] {
  const areaKeys = new Set(goals.filter(isGoalSummarized).map(({ areaKey }) => areaKey));
  return [...areaKeys].map((areaKey) => ({
    areaKey,
    ...calculateGoalTotals(goals.filter((goal) => goal.areaKey === areaKey)),
  }));
}
