import type { Goal, Session } from "@inchstones/core";

interface SessionText {
  entries: { goalId: string }[];
  whatHappened: string | null;
  nextSteps: string | null;
}

/** A goal whose entry the edit removes, and without which members outside its area can read the session's text. */
export function findGoalThatHidText(
  saved: SessionText & Partial<Pick<Session, "addenda" | "fileIds">>,
  edited: SessionText,
  goals: Goal[],
): Goal | undefined {
  const listGoals = ({ entries }: SessionText): Goal[] =>
    goals.filter(({ id }) => entries.some(({ goalId }) => goalId === id));
  const remainingAreaKeys = listGoals(edited).map(({ areaKey }) => areaKey);
  // Added notes and photos have the same readers as the text.
  const hasContent =
    edited.whatHappened || edited.nextSteps || saved.addenda?.length || saved.fileIds?.length;
  if (remainingAreaKeys.length === 0 || !hasContent) return undefined;
  return listGoals(saved).find(({ areaKey }) => !remainingAreaKeys.includes(areaKey));
}
