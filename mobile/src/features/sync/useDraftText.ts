import { describeDraft } from "../sessionDraft/describeDraft";
import { sessionDraftSchema } from "../sessionDraft/draftSchema";
import { formatDateAndTime } from "../sessions/sessionLabels";
import { useOfflineStore } from "../../hooks/useOfflineStore";
import { findCachedChild, getCachedGoals } from "../../offline/cache/cachedQueries";
import type { Draft } from "../../offline/drafts";

/** The draft's text in the current language, or as it was stored if its child or a goal is no longer cached. */
export function useDraftText({ kind, childId, form, text }: Draft): string {
  const { queryClient } = useOfflineStore();
  const child = findCachedChild(queryClient, childId);
  const draft = kind === "session" && sessionDraftSchema.safeParse(form).data;
  if (!child || !draft) return text;

  const goals = getCachedGoals(queryClient, childId);
  const hasEveryGoal = draft.entries.every(({ goalId }) => goals.some(({ id }) => id === goalId));
  return hasEveryGoal
    ? describeDraft(draft, goals, formatDateAndTime(draft.startedAt, child.timeZone))
    : text;
}
