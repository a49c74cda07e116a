import type { Goal, GoalStatus, TrackedGoal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useSaveGoal } from "../../features/goals/useSaveGoal";
import { GOAL_STATUS_STYLES } from "../../features/progress/goalSummary";
import { findCelebration } from "../../features/progress/reading/readingText";
import { describeRecentAtTarget } from "../../format/progress";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE } from "../../theme";

interface StatusButtonProps {
  goal: Goal;
  status: GoalStatus;
  variant?: ActionButtonProps["variant"];
}

function StatusButton({ goal, status, variant = "inline" }: StatusButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const saveGoal = useSaveGoal(goal.childId);
  const archiveConfirmation = {
    title: t("progress.actions.archiveTitle"),
    message: t("progress.actions.archiveMessage"),
    confirmLabel: t("progress.actions.archiveConfirm"),
  };
  const submission = useAsyncAction(async () => {
    if (status === "archived" && !(await requestConfirmation(archiveConfirmation))) return;
    await saveGoal(goal, { status });
  });
  return (
    <SubmitButton
      icon={GOAL_STATUS_STYLES[status].icon}
      label={t(`progress.actions.${status}`)}
      variant={variant}
      tone={variant === "solid" ? "success" : "accent"}
      submission={submission}
    />
  );
}

function DeleteButton({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const deleteGoal = useEndpointMutation(goal.childId, "deleteGoal");
  const confirmation = {
    title: t("progress.actions.deleteTitle"),
    message: t("progress.actions.deleteMessage"),
    confirmLabel: t("common.delete"),
    isDestructive: true,
  };
  const submission = useAsyncAction(async () => {
    if (!(await requestConfirmation(confirmation))) return;
    await deleteGoal.mutateAsync({ params: { id: goal.id } });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <SubmitButton
      label={t("progress.actions.delete")}
      icon="trash-outline"
      variant="inline"
      tone="danger"
      submission={submission}
    />
  );
}

/** Quiet for a result at target, which may be one good day. */
export function AchievementSuggestion({ goal, progress }: TrackedGoal): ReactNode {
  const canManageGoals = usePermission("manageGoals");
  const { firstName } = useCurrentChild();
  const celebration = findCelebration(goal, progress);
  const message = celebration
    ? t("goals.success.celebration", { name: firstName })
    : describeRecentAtTarget(goal, progress);
  return (
    <Notice
      tone={celebration ? "success" : "neutral"}
      icon={celebration ? "sparkles-outline" : "flag-outline"}
      title={celebration ?? t("progress.atTarget.title")}
      message={canManageGoals ? message : `${message} ${t("progress.atTarget.needsFullAccess")}`}
    >
      {canManageGoals && (
        <StatusButton goal={goal} status="achieved" variant={celebration ? "solid" : "plain"} />
      )}
    </Notice>
  );
}

interface GoalStatusActionsProps {
  goal: Goal;
  /** AchievementSuggestion already offers to mark the goal as achieved. */
  isSuggestionShown: boolean;
  hasUnsentEntries: boolean;
}

export function GoalStatusActions({
  goal,
  isSuggestionShown,
  hasUnsentEntries,
}: GoalStatusActionsProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const offersAchievement = goal.status === "active" && !isSuggestionShown;
  const canDelete = !goal.hasEntries && !goal.hasOthersRecords && !hasUnsentEntries;

  if (offersAchievement && !isOpen)
    return (
      <ActionButton
        label={t(canDelete ? "progress.actions.unfoldWithDelete" : "progress.actions.unfold")}
        icon="chevron-down"
        variant="inline"
        onPress={() => setIsOpen(true)}
      />
    );
  return (
    <Row wrap gap="none" style={styles.actions}>
      {offersAchievement && <StatusButton goal={goal} status="achieved" />}
      {goal.status !== "active" && <StatusButton goal={goal} status="active" />}
      {goal.status !== "archived" && <StatusButton goal={goal} status="archived" />}
      {canDelete && <DeleteButton goal={goal} />}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: SPACE.xl } });
