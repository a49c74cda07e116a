import { memo, type ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { hasNewerVersion } from "../../features/sessionDraft/baseVersion";
import type { SessionDraft } from "../../features/sessionDraft/draftSchema";
import type { VisitPreset } from "../../features/sessionDraft/sessionSetup";
import { isVisitDraft } from "../../features/sessionDraft/visitDrafts";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { GroupButton } from "./group/GroupButton";
import { LeftOutNotice } from "./group/LeftOutNotice";
import { RestoredDraftNotice, type DraftNoticeContent } from "./RestoredDraftNotice";
import { SessionPage } from "./SessionPage";
import { SessionPhotos } from "./SessionPhotos";
import { useFinishStep } from "./useFinishStep";
import { useSessionDraft, type SessionDraftOptions } from "./useSessionDraft";
import { useSessionSubmission, type SubmissionOptions } from "./useSessionSubmission";

export interface SessionFormProps extends SessionDraftOptions, SubmissionOptions {
  draftNotice?: DraftNoticeContent;
  visit?: VisitPreset;
  /** Those of the session that is being edited. */
  fileIds?: string[];
  onDiscarded(): void;
  /** Makes `draft` the first of a group with `childIds`. Absent for a session that is being edited or moved. */
  startGroup?(draft: SessionDraft, childIds: string[]): void;
}

function SessionFormContent(props: SessionFormProps): ReactNode {
  const { goals, baseDraft, restoredDraft, sessionId, storedSession, onDiscarded, startGroup } = props;
  const { role } = useCurrentChild().membership;
  const draftState = useSessionDraft(props);
  const { draft, startText, updateDraft, getLatestDraft, closeDraft } = draftState;
  const finishStep = useFinishStep([draft], updateDraft);
  const submission = useSessionSubmission(draftState, props, () => finishStep.setIsFinishing(false));
  const newSessionLayout = role === "therapist" && goals.length > 0 ? "live" : "quick";

  return (
    <SessionPage
      title={sessionId ? t("logSession.edit.title") : t("common.logSession")}
      layout={sessionId || draft.moveSource ? "correction" : newSessionLayout}
      draft={draft}
      startText={startText}
      goals={goals}
      storedSession={storedSession}
      updateDraft={updateDraft}
      submission={submission}
      submitLabel={t("logSession.save")}
      isFinishing={finishStep.isFinishing}
      onFinish={finishStep.finishSession}
      onResume={finishStep.returnToGoals}
      photoField={
        <SessionPhotos
          draft={draft}
          sessionId={sessionId}
          fileIds={props.fileIds}
          updateDraft={updateDraft}
        />
      }
      groupAction={
        startGroup && (
          <GroupButton
            memberIds={[draft.childId]}
            addChildren={(childIds) => startGroup(getLatestDraft(), childIds)}
          />
        )
      }
    >
      {props.visit && <LeftOutNotice visit={props.visit} childId={draft.childId} />}
      {restoredDraft && (
        <RestoredDraftNotice
          content={props.draftNotice}
          newSessionStart={sessionId || isVisitDraft(draft, props.visit) ? undefined : draft.startedAt}
          discardDraft={() => closeDraft().then(onDiscarded)}
        />
      )}
      {hasNewerVersion(draft, baseDraft) && !submission.isSubmitting && (
        <Notice
          tone="warning"
          icon="git-compare-outline"
          title={t("logSession.edit.newerTitle")}
          message={t("logSession.edit.newerMessage")}
        />
      )}
    </SessionPage>
  );
}

/**
 * Memoized, because its parent renders again whenever the session list or the queue changes. The hooks are in a
 * child, because React 19.2 never updates a `useEffectEvent` callback of a `memo` component.
 */
export const SessionForm = memo(function SessionForm(props: SessionFormProps): ReactNode {
  return <SessionFormContent {...props} />;
});
