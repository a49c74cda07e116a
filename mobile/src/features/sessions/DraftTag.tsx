import type { ReactNode } from "react";
import { StatusTag } from "../../components/StatusTag";
import { useHasDraft } from "../../hooks/useHasDraft";
import type { DraftKind } from "../../offline/drafts";
import { getDraftLabel } from "../sync/draftLabels";

interface DraftTagProps {
  childId: string;
  sessionId?: string;
  kind?: DraftKind;
}

/** Renders only while that draft exists. */
export function DraftTag({ childId, sessionId, kind = "session" }: DraftTagProps): ReactNode {
  const hasDraft = useHasDraft(childId, sessionId, kind);
  if (!hasDraft) return null;
  return <StatusTag label={getDraftLabel({ kind, sessionId })} tone="warning" icon="create-outline" />;
}
