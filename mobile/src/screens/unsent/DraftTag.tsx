import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import { useHasDraft } from "../../hooks/useHasDraft";

/** Renders only while the child has a draft of a new session or, given `sessionId`, of an edit. */
export function DraftTag({ childId, sessionId }: { childId: string; sessionId?: string }): ReactNode {
  const hasDraft = useHasDraft(childId, sessionId);
  if (!hasDraft) return null;
  const label = sessionId ? "Unfinished edit" : "Unfinished session";
  return <StatusTag label={label} tone="warning" icon="create-outline" />;
}
