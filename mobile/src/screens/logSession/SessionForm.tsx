import { memo, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { hasNewerVersion } from "../../features/sessionDraft/baseVersion";
import { describeSetting } from "../../features/sessionDraft/describeDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { t } from "../../i18n";
import { GoalsSection } from "./GoalsSection";
import { OutcomeSection } from "./OutcomeSection";
import { RestoredDraftNotice, type DraftNoticeContent } from "./RestoredDraftNotice";
import { SettingSection } from "./SettingSection";
import { TimerCard } from "./TimerCard";
import { useSessionDraft, type SessionDraftOptions } from "./useSessionDraft";
import { useSessionSubmission, type SubmissionOptions } from "./useSessionSubmission";

export interface SessionFormProps extends SessionDraftOptions, SubmissionOptions {
  draftNotice?: DraftNoticeContent;
  onDiscarded(): void;
}

/** Memoized, because its parent renders again whenever the session list or the queue changes. */
export const SessionForm = memo(function SessionForm(props: SessionFormProps): ReactNode {
  const { goals, baseDraft, restoredDraft, sessionId, storedSession, onDiscarded } = props;
  const isOnline = useIsOnline();
  const draftState = useSessionDraft(props);
  const { draft, startText, updateDraft, closeDraft } = draftState;
  const { getError, ...submission } = useSessionSubmission(draftState, props);

  // The connection banner is omitted, because its appearance would move the tally buttons.
  return (
    <Page
      title={sessionId ? t("logSession.edit.title") : t("common.logSession")}
      subtitle={describeSetting(draft, startText)}
      banner={null}
      footer={<SubmitButton label={t("logSession.save")} submission={submission} />}
    >
      <Column>
        {restoredDraft && (
          <RestoredDraftNotice
            content={props.draftNotice}
            newSessionStart={sessionId ? undefined : draft.startedAt}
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
        {!sessionId && !draft.moveSource && <TimerCard timer={draft.timer} updateDraft={updateDraft} />}
        <GoalsSection
          goals={goals}
          entries={draft.entries}

          getError={getError}
          updateDraft={updateDraft}
        />
        <OutcomeSection
          rating={draft.rating}
          whatHappened={draft.whatHappened}
          nextSteps={draft.nextSteps}
          ratingError={getError("rating")}
          whatHappenedError={getError("whatHappened")}
          nextStepsError={getError("nextSteps")}
          updateDraft={updateDraft}
        />
        <SettingSection
          startedAt={draft.startedAt}
          durationMin={draft.durationMin}
          locationType={draft.locationType}
          orgId={draft.orgId}
          isTimerRunning={draft.timer.status === "running"}
          isOrgChosen={draft.isOrgChosen}
          storedSession={storedSession}
          startError={getError("startedAt")}
          durationError={getError("durationMin")}
          orgError={getError("orgId")}
          updateDraft={updateDraft}
        />
        {!isOnline && <Notice icon="cloud-offline-outline" message={t("logSession.offline")} />}
      </Column>
    </Page>
  );
});
