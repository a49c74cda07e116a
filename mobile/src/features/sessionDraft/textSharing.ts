import type { Goal } from "@inchstones/core";

interface SessionText {
  entries: { goalId: string }[];
  whatHappened: string | null;
  nextSteps: string | null;
}

/** A goal whose entry the edit removes, and without which members outside its area can read the session's text. */
export function findGoalThatHidText(
  saved: SessionText,
  edited: SessionText,
  goals: Goal[],
): Goal | undefined {
  const listGoals = ({ entries }: SessionText): Goal[] =>
    goals.filter(({ id }) => entries.some(({ goalId }) => goalId === id));
  const remainingAreaKeys = listGoals(edited).map(({ areaKey }) => areaKey);
  if (remainingAreaKeys.length === 0 || !(edited.whatHappened || edited.nextSteps)) return undefined;
  return listGoals(saved).find(({ areaKey }) => !remainingAreaKeys.includes(areaKey));
}
