import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { StatusTag } from "../../components/StatusTag";
import { useReview } from "../../features/reviews/useReview";
import { isLocalSessionLocked } from "../../features/sessions/sessionAccess";
import { getDraftLabel } from "../../features/sync/draftLabels";
import { UnsentCard, type CardAction } from "../../features/sync/UnsentCard";
import { useDraftText } from "../../features/sync/useDraftText";
import { formatDayAndTime } from "../../format/dates";
import { CurrentChildContext, useChildren } from "../../hooks/useChildren";
import { useDraftStore, type Draft } from "../../hooks/useDrafts";
import { useServerClock } from "../../hooks/useServerClock";
import { SessionUnavailableError, useSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { DRAFT_EDITORS } from "./draftEditors";

interface DraftCardViewProps {
  draft: Draft;
  /** Why the draft cannot be continued. */
  blockedMessage?: string;
}

function DraftCardView({ draft, blockedMessage }: DraftCardViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { hasPhotos, removeDraft } = useDraftStore(draft.kind);
  const text = useDraftText(draft);
  const details = [
    getDraftLabel(draft),
    formatDayAndTime(draft.savedAt),
    ...(hasPhotos(draft.childId, draft.sessionId) ? [t("files.hasPhotos")] : []),
  ];
  const continueAction: CardAction = {
    label: t("common.continue"),
    icon: "create-outline",
    run: () => DRAFT_EDITORS[draft.kind].openEditor(navigation, draft),
  };

  return (
    <UnsentCard
      title={draft.childName ?? t("unsent.draft.tag")}
      subtitle={details.join(" · ")}
      tag={<StatusTag label={t("unsent.draft.tag")} icon="document-text-outline" />}
      reason={
        <AppText variant="small" tone="neutral">
          {blockedMessage ?? t("unsent.draft.hint")}
        </AppText>
      }
      text={text}
      actions={blockedMessage ? [] : [continueAction]}
      discardMessage={t("unsent.draft.discard")}
      onDiscard={() => removeDraft(draft.childId, draft.sessionId)}
    />
  );
}

/** The card of a draft that belongs to a saved session, which may have locked or gone since. */
function SessionDraftCard({ draft, sessionId }: { draft: Draft; sessionId: string }): ReactNode {
  const getServerTime = useServerClock();
  const { data: session, error } = useSession(draft.childId, sessionId);

  function findBlockedMessage(): string | undefined {
    if (error instanceof SessionUnavailableError) return t("unsent.draft.sessionUnavailable");
    if (!session || draft.kind !== "session") return undefined;
    if (isLocalSessionLocked(session, getServerTime())) return t("unsent.draft.sessionLocked");
    if (session.needsResolution) return t("unsent.draft.needsResolution");
    return undefined;
  }

  return <DraftCardView draft={draft} blockedMessage={findBlockedMessage()} />;
}

/** The card of comments for a review, which may have been issued or withdrawn since. */
function ReviewDraftCard({ draft, reviewId }: { draft: Draft; reviewId: string }): ReactNode {
  const { data: review, isUnavailable } = useReview(draft.childId, reviewId);
  const isClosed = isUnavailable || (review && review.status !== "draft");
  return <DraftCardView draft={draft} blockedMessage={isClosed ? t("reviews.draft.closed") : undefined} />;
}

interface RecordDraftCardProps {
  draft: Draft;
  recordId: string;
  useIsRecordMissing(recordId: string): boolean;
}

/** The card of a draft that belongs to any other record, which may have gone since. */
function RecordDraftCard({ draft, recordId, useIsRecordMissing }: RecordDraftCardProps): ReactNode {
  const blockedMessage = useIsRecordMissing(recordId) ? t("unsent.draft.recordUnavailable") : undefined;
  return <DraftCardView draft={draft} blockedMessage={blockedMessage} />;
}

export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const child = useChildren().data?.children.find(({ id }) => id === draft.childId);
  const {
    isAllowed,
    useIsRecordMissing,
    forbiddenMessage = "unsent.draft.forbidden.form",
  } = DRAFT_EDITORS[draft.kind];

  if (!isAllowed(child?.membership))
    return <DraftCardView draft={draft} blockedMessage={t(forbiddenMessage)} />;
  if (draft.sessionId && draft.kind === "review")
    return <ReviewDraftCard draft={draft} reviewId={draft.sessionId} />;
  if (draft.sessionId && (draft.kind === "session" || draft.kind === "addendum"))
    return <SessionDraftCard draft={draft} sessionId={draft.sessionId} />;
  if (child && draft.sessionId && useIsRecordMissing)
    return (
      <CurrentChildContext value={child}>
        <RecordDraftCard draft={draft} recordId={draft.sessionId} useIsRecordMissing={useIsRecordMissing} />
      </CurrentChildContext>
    );
  return <DraftCardView draft={draft} />;
}
