import type { Goal } from "@inchstones/core";
import { useMemo, useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { createDraftFromSession } from "../../features/sessionDraft/createDraft";
import { sessionDraftSchema } from "../../features/sessionDraft/draftSchema";
import { findGoalThatHidText } from "../../features/sessionDraft/textSharing";
import { canEditLocalSession, findEarlierLockTime } from "../../features/sessions/sessionAccess";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { SessionStatus } from "../../features/sessions/SessionStatus";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDraftStore } from "../../hooks/useDrafts";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionPolling } from "../../hooks/useSessionPolling";
import { useSessionQueue, type SessionContent } from "../../hooks/useSessionQueue";
import { useSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SessionForm } from "./SessionForm";

interface EditSessionFormProps {
  sessionId: string;
  goals: Goal[];
  onDiscarded(): void;
}

export function EditSessionForm({ sessionId, goals, onDiscarded }: EditSessionFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership, timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  const { readDraft } = useDraftStore();
  const { saveSession } = useSessionQueue();
  const requestConfirmation = useConfirm();
  const query = useSession(childId, sessionId);
  const session = query.data;
  useSessionPolling(childId, sessionId, session !== undefined && !session.isNew);
  const baseDraft = useMemo(() => session && createDraftFromSession(session, goals), [session, goals]);
  const [restoredDraft] = useState(
    () => sessionDraftSchema.safeParse(readDraft(childId, sessionId)?.form).data,
  );

  async function confirmEarlierLock({ startedAt }: SessionContent): Promise<boolean> {
    const now = getServerTime();
    const lockTime = session && findEarlierLockTime(session, startedAt, now);
    if (!lockTime) return true;
    return requestConfirmation({
      title: t("logSession.edit.lockTitle"),
      message: t(lockTime <= now ? "logSession.edit.locksOnSave" : "logSession.edit.locksSooner", {
        newTime: formatDateAndTime(lockTime.toISOString(), timeZone),
        currentTime: formatDateAndTime(session.lockedAt, timeZone),
      }),
      confirmLabel: t("logSession.edit.lockConfirm"),
      cancelLabel: t("logSession.edit.lockCancel"),
    });
  }

  async function confirmWiderSharing(content: SessionContent): Promise<boolean> {
    const goal = session && findGoalThatHidText(session, content, goals);
    if (!goal) return true;
    return requestConfirmation({
      title: t("sessions.widerSharing.title"),
      message: t("sessions.widerSharing.message", { goal: goal.title }),
      confirmLabel: t("sessions.widerSharing.confirm"),
      cancelLabel: t("logSession.edit.lockCancel"),
    });
  }

  if (!session || !baseDraft) {
    return (
      <Page title={t("logSession.edit.title")}>
        <SessionStatus query={query} />
      </Page>
    );
  }

  if (!canEditLocalSession(membership, session, getServerTime())) {
    return (
      <Page>
        <StatusMessage
          icon="lock-closed-outline"
          tone="neutral"
          title={t("logSession.edit.blockedTitle")}
          message={
            session.syncError ?? t(session.unreadable ? "logSession.edit.damaged" : "logSession.edit.locked")
          }
        >
          <ActionButton
            label={t("unsent.open")}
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
      storedSession={session.isNew ? undefined : session}
      fileIds={session.fileIds}
      confirmSave={async (content) => (await confirmWiderSharing(content)) && confirmEarlierLock(content)}
      saveSession={saveSession}
      onSaved={() => navigation.popTo("SessionDetail", { childId, sessionId })}
      onDiscarded={onDiscarded}
    />
  );
}
