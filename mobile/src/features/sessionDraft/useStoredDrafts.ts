import { useDraftStore } from "../../hooks/useDrafts";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { useLoggableChildren } from "../sessions/useLoggableChildren";
import { sessionDraftSchema, type SessionDraft } from "./draftSchema";

/** Returns a function that reads the drafts of new sessions, of the children for whom the user may log. */
export function useStoredDrafts(): () => SessionDraft[] {
  const children = useLoggableChildren();
  const { readDraft } = useDraftStore();
  const { hasSession } = useSessionQueue();
  // A draft outlives its session if the app is killed just after saving.
  return () =>
    children
      .flatMap(({ id }) => sessionDraftSchema.safeParse(readDraft(id)?.form).data ?? [])
      .filter((draft) => !hasSession(draft));
}
