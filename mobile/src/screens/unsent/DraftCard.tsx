import { hasPermission, type Permission } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { StatusTag } from "../../components/StatusTag";
import { isLocalSessionLocked } from "../../features/sessions/sessionAccess";
import { getDraftLabel } from "../../features/sync/draftLabels";
import { UnsentCard, type CardAction } from "../../features/sync/UnsentCard";
import { useMembership } from "../../features/sync/useMembership";
import { formatDayAndTime } from "../../format/dates";
import { useDraftStore, type Draft } from "../../hooks/useDrafts";
import { useServerClock } from "../../hooks/useServerClock";
import { SESSION_UNAVAILABLE_ERROR, useSession } from "../../hooks/useSessions";
import { useAppNavigation } from "../../navigation/routes";
import type { DraftKind } from "../../offline/drafts";

interface DraftEditor {
  permission: Permission;
  /** Shown to a user who lacks `permission`. */
  forbiddenMessage: string;
  openEditor(navigation: ReturnType<typeof useAppNavigation>, draft: Draft): void;
}

const DRAFT_EDITORS: Record<DraftKind, DraftEditor> = {
  session: {
    permission: "logSession",
    forbiddenMessage: "You can't log sessions for this child at the moment, but your text is still here.",
    openEditor: (navigation, { childId, sessionId }) =>
      navigation.navigate("LogSession", { childId, sessionId }),
  },
  addendum: {
    permission: "logSession",
    forbiddenMessage: "You can't add notes for this child at the moment, but your text is still here.",
    openEditor: (navigation, { childId, sessionId }) =>
      sessionId && navigation.navigate("Addendum", { childId, sessionId }),
  },
  post: {
    permission: "writeBoard",
    forbiddenMessage: "You can't post on this child's board at the moment, but your text is still here.",
    openEditor: (navigation, { childId }) => navigation.navigate("Board", { childId }),
  },
};

interface DraftCardViewProps {
  draft: Draft;
  /** Why the draft cannot be continued. */
  blockedMessage?: string;
}

function DraftCardView({ draft, blockedMessage }: DraftCardViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { removeDraft } = useDraftStore(draft.kind);
  const continueAction: CardAction = {
    label: "Continue",
    icon: "create-outline",
    run: () => DRAFT_EDITORS[draft.kind].openEditor(navigation, draft),
  };

  return (
    <UnsentCard
      title={draft.childName ?? "Draft"}
      subtitle={`${getDraftLabel(draft)} · ${formatDayAndTime(draft.savedAt)}`}
      tag={<StatusTag label="Draft" icon="document-text-outline" />}
      reason={
        <AppText variant="small" tone="neutral">
          {blockedMessage ?? "Only on this phone until you finish and save it."}
        </AppText>
      }
      text={draft.text}
      actions={blockedMessage ? [] : [continueAction]}
      discardMessage="This draft will be removed from this phone."
      onDiscard={() => removeDraft(draft.childId, draft.sessionId)}
    />
  );
}

/** The card of a draft that belongs to a saved session, which may have locked or gone since. */
function SessionDraftCard({ draft, sessionId }: { draft: Draft; sessionId: string }): ReactNode {
  const getServerTime = useServerClock();
  const { data: session, error } = useSession(draft.childId, sessionId);

  function findBlockedMessage(): string | undefined {
    if (error === SESSION_UNAVAILABLE_ERROR) return `${error.message} Your text is still here.`;
    if (!session || draft.kind !== "session") return undefined;
    if (isLocalSessionLocked(session, getServerTime()))
      return "This session has locked, so the edit can't be saved. You can copy your text and add it to the session as a note.";
    if (session.needsResolution)
      return "First choose what happens to your unsent change to this session. Your text is still here.";
    return undefined;
  }

  return <DraftCardView draft={draft} blockedMessage={findBlockedMessage()} />;
}

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const membership = useMembership(draft.childId);
  const { permission, forbiddenMessage } = DRAFT_EDITORS[draft.kind];

  if (!hasPermission(membership, permission))
    return <DraftCardView draft={draft} blockedMessage={forbiddenMessage} />;
  if (draft.sessionId) return <SessionDraftCard draft={draft} sessionId={draft.sessionId} />;
  return <DraftCardView draft={draft} />;
}
