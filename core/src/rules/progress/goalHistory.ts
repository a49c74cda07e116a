import { isEqual, omit } from "es-toolkit";
import type { Goal, StatusChange, TargetChange } from "../../validators/goals";
import { resolveStaysAtOrBelow } from "../percentOfTarget";

type GoalScale = Pick<Goal, "baseline" | "target" | "staysAtOrBelow" | "countBasis" | "successRule">;

/** The state after `statusHistory`. Archiving keeps `achievedAt`, and making the goal active again clears it. */
export function replayStatusHistory(statusHistory: StatusChange[]): Pick<Goal, "status" | "achievedAt"> {
  let achievedAt: string | null = null;
  for (const { status, changedAt } of statusHistory) {
    if (status === "achieved") achievedAt ??= changedAt;
    if (status === "active") achievedAt = null;
  }
  return { status: statusHistory.at(-1)?.status ?? "active", achievedAt };
}

/** Returns null if `previous` and `current` are the same. */
export function buildTargetChange(
  previous: GoalScale,
  current: GoalScale,
  changedAt: string,
): TargetChange | null {
  const { baseline, target, staysAtOrBelow, countBasis } = current;
  const isSameBasis = countBasis === previous.countBasis;
  const isSameRule = isEqual(current.successRule, previous.successRule);
  if (
    baseline === previous.baseline &&
    target === previous.target &&
    staysAtOrBelow === previous.staysAtOrBelow &&
    isSameBasis &&
    isSameRule
  )
    return null;
  return {
    changedAt,
    previousBaseline: previous.baseline,
    previousTarget: previous.target,
    baseline,
    target,
    ...(previous.staysAtOrBelow && { previousStaysAtOrBelow: true }),
    ...(!isSameBasis && { previousCountBasis: previous.countBasis, countBasis }),
    ...(!isSameRule && { previousSuccessRule: previous.successRule }),
  };
}

/** `goal` with the status, baseline, target, basis, success rule and histories that it had just before `instant`. */
export function getGoalAt(goal: Goal, instant: Date): Goal {
  const isEarlier = ({ changedAt }: { changedAt: string }): boolean => new Date(changedAt) < instant;
  const statusHistory = goal.statusHistory.filter(isEarlier);
  const laterChanges = goal.history.filter((change) => !isEarlier(change));
  const basisChange = laterChanges.find((change) => change.previousCountBasis);
  const ruleChange = laterChanges.find((change) => change.previousSuccessRule !== undefined);
  const pastGoal = {
    ...omit(goal, ["openSpan", "countedItems", "hasOthersRecords"]),
    countBasis: basisChange?.previousCountBasis ?? goal.countBasis,
    successRule: ruleChange ? (ruleChange.previousSuccessRule ?? null) : goal.successRule,
    ...replayStatusHistory(statusHistory),
    statusHistory,
    history: goal.history.filter(isEarlier),
  };

  const [nextChange] = laterChanges;
  if (!nextChange) return pastGoal;
  const scale = {
    measureType: goal.measureType,
    baseline: nextChange.previousBaseline,
    target: nextChange.previousTarget,
    staysAtOrBelow: nextChange.previousStaysAtOrBelow,
  };
  return { ...pastGoal, ...scale, staysAtOrBelow: resolveStaysAtOrBelow(scale) };
}
