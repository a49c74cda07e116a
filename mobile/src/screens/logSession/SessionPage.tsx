import type { Goal } from "@inchstones/core";
import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback, useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { PageRouteContext } from "../../components/PageHeader";
import { StatusTag } from "../../components/StatusTag";
import { useDevice } from "../../device/DeviceContext";
import { SafetyAlerts } from "../../features/aboutMe/SafetyAlerts";
import type { StoredSession } from "../../features/sessionDraft/credit";
import { describeSetting } from "../../features/sessionDraft/describeDraft";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { willLockOnSave } from "../../features/sessionDraft/startTime";
import { syncSummary } from "../../features/sessionDraft/summary";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { RADII, SIZES } from "../../theme";
import { GoalsSection, MAX_EXPANDED_GOALS } from "./GoalsSection";
import { OutcomeSection } from "./OutcomeSection";
import { SessionTimer } from "./SessionTimer";
import { SettingSection } from "./SettingSection";
import { SummaryCard } from "./SummaryCard";
import type { SessionSubmission } from "./useSessionSubmission";

/**
 * "live" shows only the goals until Finish. "quick" also has the write-up under them, which saves that tap.
 * "correction" is the same for a session that is over, without the timer.
 */
export type SessionLayout = "live" | "quick" | "correction";

export interface SessionPageProps {
  title: string;
  layout: SessionLayout;
  draft: SessionDraft;
  startText: string;
  goals: Goal[];
  storedSession?: StoredSession;
  updateDraft: UpdateDraft;
  submission: SessionSubmission;
  submitLabel: string;
  /** True from Finish until the author goes back to the goals. */
  isFinishing: boolean;
  onFinish(): void;
  onResume(): void;
  /** A group's children, docked within reach of a thumb. */
  tabs?: ReactNode;
  /** Beside the time and place. */
  groupAction?: ReactNode;
  /** Under the write-up. */
  photoField?: ReactNode;
  /** Notices about the draft, above the goals. */
  children?: ReactNode;
}

/** What will be saved as the time and place, whose fields are out of view when Save is tapped. */
function SettingLine({
  draft,
  startText,
  isFinishing,
  tabs,
  groupAction,
}: Omit<SessionPageProps, "updateDraft">): ReactNode {
  const getServerTime = useServerClock();
  return (
    <Row>
      <Column fill gap="xs">
        <AppText variant="small" tone="neutral">
          {describeSetting(draft, startText)}
        </AppText>
        {willLockOnSave(draft.startedAt, getServerTime()) && (
          <StatusTag label={t("logSession.start.lockTag")} tone="warning" icon="lock-closed-outline" />
        )}
      </Column>
      {(!isFinishing || Boolean(tabs)) && groupAction}
    </Row>
  );
}

/** Leaves the write-up for later. Going back would resume the timer. */
function LaterButton(): ReactNode {
  return (
    <ActionButton
      label={t("logSession.later")}
      accessibilityLabel={t("logSession.laterHint")}
      variant="plain"
      onPress={useAppNavigation().goBack}
    />
  );
}

function WriteUpFields(props: SessionPageProps): ReactNode {
  const { draft, goals, updateDraft, isFinishing } = props;
  const { getError } = props.submission;
  const isOnline = useIsOnline();
  return (
    <>
      <OutcomeSection
        rating={draft.rating}
        whatHappened={draft.whatHappened}
        nextSteps={draft.nextSteps}
        ratingError={getError("rating")}
        whatHappenedError={getError("whatHappened")}
        nextStepsError={getError("nextSteps")}
        summary={isFinishing && <SummaryCard draft={draft} goals={goals} updateDraft={updateDraft} />}
        updateDraft={updateDraft}
      />
      {props.photoField}
      <SettingSection
        startedAt={draft.startedAt}
        durationMin={draft.durationMin}
        locationType={draft.locationType}
        orgId={draft.orgId}
        timer={draft.timer}
        isOrgChosen={draft.isOrgChosen}
        isShared={Boolean(props.tabs)}
        startsFolded={props.layout === "quick" && !draft.isStartChosen}
        storedSession={props.storedSession}
        startError={getError("startedAt")}
        durationError={getError("durationMin")}
        orgError={getError("orgId")}
        updateDraft={updateDraft}
      />
      {!isOnline && <Notice icon="cloud-offline-outline" message={t("logSession.offline")} />}
    </>
  );
}

/** One child's session: the goals, and then the write-up. */
export function SessionPage({ updateDraft: applyUpdate, ...props }: SessionPageProps): ReactNode {
  const { layout, draft, goals, submission, isFinishing, onFinish, onResume } = props;
  const pageRoute = use(PageRouteContext);
  const { keepScreenAwake, interceptBackButton } = useDevice();
  const updateDraft = useCallback<UpdateDraft>(
    (update) => applyUpdate((current) => syncSummary(current, update(current), goals)),
    [applyUpdate, goals],
  );

  const isScoring = layout !== "correction" && !isFinishing;
  useEffect(() => (isScoring ? keepScreenAwake() : undefined), [isScoring, keepScreenAwake]);
  useFocusEffect(
    useCallback(
      () => (isFinishing ? interceptBackButton(onResume) : undefined),
      [isFinishing, interceptBackButton, onResume],
    ),
  );

  const isWriteUpPending = draft.entries.length > MAX_EXPANDED_GOALS && draft.rating === null;
  const offersFinish = isScoring && (layout === "live" || isWriteUpPending);

  // The connection banner is replaced, because its appearance would move the tally buttons.
  return (
    <PageRouteContext value={isFinishing ? { ...pageRoute, goBack: onResume } : pageRoute}>
      <Page
        // Each step starts at its top.
        key={String(isFinishing)}
        title={isFinishing ? t("logSession.finishTitle") : props.title}
        titleAction={
          isScoring ? (
            <SessionTimer timer={draft.timer} updateDraft={updateDraft} />
          ) : (
            isFinishing && <LaterButton />
          )
        }
        banner={<SafetyAlerts isBanner />}
        footer={
          <>
            {props.tabs}
            <SubmitButton
              label={offersFinish ? t("logSession.finish") : props.submitLabel}
              submission={offersFinish ? { ...submission, submit: onFinish } : submission}
              style={styles.mainButton}
            />
          </>
        }
      >
        <Column gap="sm">
          <SettingLine {...props} />
          {!isFinishing && (
            <>
              {props.children}
              <GoalsSection
                goals={goals}
                entries={draft.entries}
                getError={submission.getError}
                updateDraft={updateDraft}
              />
            </>
          )}
        </Column>
        {(isFinishing || layout !== "live") && <WriteUpFields {...props} updateDraft={updateDraft} />}
      </Page>
    </PageRouteContext>
  );
}

const styles = StyleSheet.create({
  mainButton: { minHeight: SIZES.largeControl, borderRadius: RADII.card },
});
