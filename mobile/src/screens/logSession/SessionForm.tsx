import { memo, startTransition, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../api/requestError";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useRenderLimit } from "../../components/useVisibleItemCount";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServerClock } from "../../hooks/useServerClock";
import { useSessionQueue } from "../../hooks/useSessionQueue";
import { SPACE } from "../../theme";
import { describeSetting } from "./draft/describeDraft";
import type { SessionDraft } from "./draft/draftSchema";
import { listOrgChoices, validateDraft } from "./draft/validateDraft";
import { FieldAnchorsContext, useFieldScroll } from "./FieldAnchor";
import { GoalsSection } from "./GoalsSection";
import { OutcomeSection } from "./OutcomeSection";
import { RestoredDraftNotice } from "./RestoredDraftNotice";
import { SettingSection } from "./SettingSection";
import { TimerCard } from "./TimerCard";
import { useSessionDraft, type SessionDraftOptions } from "./useSessionDraft";

const DRAFT_FAILURE_MESSAGE =
  "This phone may be full, so your draft isn't being kept. Free up some space, then save.";

/** For the goals' cards and the two sections after them. A card with a tally is taller than one with a rating. */
const RATING_SECTION_LAYOUT = { minItemHeight: 200, reservedHeight: 330 };
const TALLY_SECTION_LAYOUT = { ...RATING_SECTION_LAYOUT, minItemHeight: 290 };

interface SessionFormProps extends SessionDraftOptions {
  /** False once the server has the session, since its organisation is then fixed. */
  canChooseOrg: boolean;
  onSaved(sessionId: string): void;
  onDiscarded(): void;
}

/** Memoized, because its parent renders again whenever the session list or the queue changes. */
export const SessionForm = memo(function SessionForm({
  canChooseOrg,
  onSaved,
  onDiscarded,
  ...draftOptions
}: SessionFormProps): ReactNode {
  const { goals, restoredDraft, sessionId } = draftOptions;
  const { assignedOrgs } = useCurrentChild();
  const isOnline = useIsOnline();
  const getServerTime = useServerClock();
  const { saveSession } = useSessionQueue();
  const { draft, startText, updateDraft, getLatestDraft, hasWriteFailed, closeDraft } =
    useSessionDraft(draftOptions);
  const disableGuard = useDiscardGuard(hasWriteFailed);
  const { anchors, scrollRef, contentRef, scrollToField } = useFieldScroll();
  const hasRatingCard = draft.entries.some(({ measureType }) => measureType === "rating");
  const renderLimit = useRenderLimit(hasRatingCard ? RATING_SECTION_LAYOUT : TALLY_SECTION_LAYOUT);
  const [attempt, setAttempt] = useState<{ isSaving: boolean; errorMessage?: string }>();
  // A second tap can arrive before the render that disables the button.
  const isSaveStarted = useRef(false);

  const orgChoices = useMemo(
    () => (canChooseOrg ? listOrgChoices(assignedOrgs, draft.orgId) : []),
    [canChooseOrg, assignedOrgs, draft.orgId],
  );

  function validateForm(form: SessionDraft): ReturnType<typeof validateDraft> {
    return validateDraft(form, { goals, orgChoices, serverTime: getServerTime(), deviceTimeMs: Date.now() });
  }

  async function submitForm(): Promise<void> {
    if (isSaveStarted.current) return;
    const {
      content,
      errors: [firstError],
    } = validateForm(getLatestDraft());
    if (!content) {
      setAttempt({ isSaving: false });
      if (firstError) scrollToField(firstError.field);
      return;
    }

    isSaveStarted.current = true;
    // A transition, so that the write does not wait for the form to render its busy state.
    startTransition(() => setAttempt({ isSaving: true }));
    try {
      await saveSession(content);
      await closeDraft();
      disableGuard();
      onSaved(content.id);
    } catch (error) {
      isSaveStarted.current = false;
      setAttempt({ isSaving: false, errorMessage: getErrorMessage(error) });
    }
  }

  const errors = attempt && !attempt.isSaving ? validateForm(draft).errors : [];
  const getError = (field: string): string | undefined =>
    errors.find((error) => error.field === field)?.message;
  const submission = {
    submit: submitForm,
    isSubmitting: attempt?.isSaving ?? false,
    errorMessage:
      errors[0]?.message ?? attempt?.errorMessage ?? (hasWriteFailed ? DRAFT_FAILURE_MESSAGE : undefined),
  };

  // The connection banner is omitted, because its appearance would move the tally buttons.
  return (
    <Page
      title={sessionId ? "Edit session" : "Log session"}
      subtitle={describeSetting(draft, startText)}
      banner={null}
      scrollRef={scrollRef}
      footer={<SubmitButton label="Save session" submission={submission} />}
    >
      <FieldAnchorsContext value={anchors}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {restoredDraft && (
            <RestoredDraftNotice
              newSessionStart={sessionId ? undefined : restoredDraft.startedAt}
              discardDraft={() => closeDraft().then(onDiscarded)}
            />
          )}
          {!sessionId && <TimerCard timer={draft.timer} updateDraft={updateDraft} />}
          <GoalsSection
            goals={goals}
            entries={draft.entries}
            renderLimit={renderLimit}
            getError={getError}
            updateDraft={updateDraft}
          />
          {renderLimit > draft.entries.length && (
            <OutcomeSection
              rating={draft.rating}
              whatHappened={draft.whatHappened}
              nextSteps={draft.nextSteps}
              ratingError={getError("rating")}
              whatHappenedError={getError("whatHappened")}
              nextStepsError={getError("nextSteps")}
              updateDraft={updateDraft}
            />
          )}
          {renderLimit > draft.entries.length + 1 && (
            <SettingSection
              startedAt={draft.startedAt}
              durationMin={draft.durationMin}
              locationType={draft.locationType}
              orgId={draft.orgId}
              isTimerRunning={draft.timer.status === "running"}
              orgChoices={orgChoices}
              startError={getError("startedAt")}
              durationError={getError("durationMin")}
              orgError={getError("orgId")}
              updateDraft={updateDraft}
            />
          )}
          {!isOnline && (
            <Notice
              icon="cloud-offline-outline"
              message="You're offline. You can still save, and the session will be sent once you're connected."
            />
          )}
        </View>
      </FieldAnchorsContext>
    </Page>
  );
});

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
