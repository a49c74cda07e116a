import { hasMovedStep, isGoalVisible, type SessionUpsert } from "@inchstones/core";
import type { ServiceContext } from "../context";
import { createFieldError } from "../serviceError";
import type { RevisionTarget } from "./sessionRevisions";

export function hasNamedSteps({ entries }: SessionUpsert): boolean {
  return entries.some(({ steps }) => steps !== undefined);
}

/** Throws if a new entry of `revision` was marked against `steps` that its goal has since reordered. */
export async function requireSameStepOrder(
  { store }: ServiceContext,
  revision: SessionUpsert,
  { reader, stored }: RevisionTarget,
): Promise<void> {
  if (!hasNamedSteps(revision)) return;
  const goals = await store.goals.listGoals(revision.childId);
  for (const [index, { goalId, steps = [] }] of revision.entries.entries()) {
    const goal = goals.find(({ id }) => id === goalId && isGoalVisible(reader, id));
    const isStored = stored?.entries.some((entry) => entry.goalId === goalId);
    if (goal && !isStored && hasMovedStep(steps, goal.steps))
      throw createFieldError(`entries.${index}.stepResults`, "validation.stepsChanged");
  }
}
