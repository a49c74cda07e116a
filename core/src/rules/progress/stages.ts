import type { Goal } from "../../validators/goals";
import { isGoalAchieved } from "./areaSummary";

/**
 * The ladder of `goal` among `goals`, first stage first. Of several goals that follow one, it takes
 * the first that was not archived unachieved.
 */
export function listStages<Stage extends Pick<Goal, "id" | "previousGoalId" | "status" | "achievedAt">>(
  goals: Stage[],
  goal: Stage,
): Stage[] {
  const findPrevious = (stage: Stage): Stage | undefined =>
    goals.find(({ id }) => id === stage.previousGoalId);
  const findNext = (stage: Stage): Stage | undefined =>
    goals.find(
      (next) => next.previousGoalId === stage.id && (next.status !== "archived" || isGoalAchieved(next)),
    );

  // A link is only made to an older goal, so there is no cycle.
  const stages = [goal];
  for (let stage = findPrevious(goal); stage; stage = findPrevious(stage)) stages.unshift(stage);
  for (let stage = findNext(goal); stage; stage = findNext(stage)) stages.push(stage);
  return stages;
}
