import type { Goal } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useServerClock } from "../../hooks/useServerClock";
import { useSession } from "../../hooks/useSessions";
import { useAppNavigation } from "../../navigation/routes";
import { canEditLocalSession } from "../sessions/sessionAccess";
import { createDraftFromSession } from "./draft/createDraft";
import { sessionDraftSchema } from "./draft/draftSchema";
import { SessionForm } from "./SessionForm";

interface EditSessionFormProps {
  sessionId: string;
  goals: Goal[];
  onDiscarded(): void;
}

export function EditSessionForm({ sessionId, goals, onDiscarded }: EditSessionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership } = useCurrentChild();
  const getServerTime = useServerClock();
  const { readDraft } = useDraftStore();
  const query = useSession(childId, sessionId);
  const session = query.data;
  const baseDraft = useMemo(() => session && createDraftFromSession(session, goals), [session, goals]);
  const [restoredDraft] = useState(
    () => sessionDraftSchema.safeParse(readDraft(childId, sessionId)?.form).data,
  );

  if (!session || !baseDraft) {
    return (
      <Page title="Edit session">
        <QueryStatus query={query} />
      </Page>
    );
  }

  if (!canEditLocalSession(membership, session, getServerTime())) {
    return (
      <Page>
        <StatusMessage
          icon="lock-closed-outline"
          tone="neutral"
          title="This session can't be edited"
          message={
            session.syncError ??
            "A session locks after 7 days. Any changes you hadn't sent are kept in Unsent work."
          }
        >
          <ActionButton
            label="Open Unsent work"
            variant="tinted"
            onPress={() => navigation.popTo("Unsent")}
          />
        </StatusMessage>
      </Page>
    );
  }

  return (
    <SessionForm
      sessionId={sessionId}
      goals={goals}
      baseDraft={baseDraft}
      restoredDraft={restoredDraft}
      canChooseOrg={session.isNew ?? false}
      onSaved={() => navigation.popTo("SessionDetail", { childId, sessionId })}
      onDiscarded={onDiscarded}
    />
  );
}
