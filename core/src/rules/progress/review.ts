import type { Goal, GoalStatus } from "../../validators/goals";

/** The status that `goal` had just before `instant`. `updatedAt` approximates the time of archiving. */
export function getGoalStatusAt(
  { status, achievedAt, updatedAt }: Pick<Goal, "status" | "achievedAt" | "updatedAt">,
  instant: Date,
): GoalStatus {
  if (status === "archived" && new Date(updatedAt) < instant) return "archived";
  return achievedAt && new Date(achievedAt) < instant ? "achieved" : "active";
}
