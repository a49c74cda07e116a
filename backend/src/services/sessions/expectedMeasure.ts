import {
  getEntryTrials,
  hasMovedStep,
  hasScoringChanged,
  isGoalVisible,
  type SessionUpsert,
} from "@inchstones/core";
import type { ServiceContext } from "../context";
import { createFieldError } from "../serviceError";
import type { RevisionTarget } from "./sessionRevisions";

export function hasExpectedMeasure({ entries }: SessionUpsert): boolean {
  return entries.some(({ steps, scoring }) => steps !== undefined || scoring !== undefined);
}

/** Throws if a new entry of `revision` was entered against `steps` or `scoring` that its goal has since changed. */
export async function requireExpectedMeasure(
  { store }: ServiceContext,
  revision: SessionUpsert,
  { reader, stored }: RevisionTarget,
): Promise<void> {
  if (!hasExpectedMeasure(revision)) return;
  const goals = await store.goals.listGoals(revision.childId);
  for (const [index, entry] of revision.entries.entries()) {
    const { goalId, steps = [], scoring } = entry;
    const goal = goals.find(({ id }) => id === goalId && isGoalVisible(reader, id));
    if (!goal || stored?.entries.some((storedEntry) => storedEntry.goalId === goalId)) continue;
    if (hasMovedStep(steps, goal.steps))
      throw createFieldError(`entries.${index}.stepResults`, "validation.stepsChanged");
    if (scoring && hasScoringChanged(scoring, goal, getEntryTrials(entry) !== null))
      throw createFieldError(`entries.${index}.value`, "errors.measureChanged", "measure-type-changed");
  }
}
