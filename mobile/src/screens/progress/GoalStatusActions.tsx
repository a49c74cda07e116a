import type { Goal, GoalStatus, TrackedGoal } from "@inchstones/core";
import type { ReactNode } from "react";
import type { ActionButtonProps } from "../../components/ActionButton";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { useSaveGoal } from "../../features/goals/useSaveGoal";
import { describeRecentAtTarget } from "../../format/progress";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePermission } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useAppNavigation } from "../../navigation/routes";

const BUTTONS_BY_STATUS: Record<GoalStatus, Pick<ActionButtonProps, "label" | "icon" | "tone">> = {
  active: { label: "Make active again", icon: "refresh-outline", tone: "accent" },
  achieved: { label: "Mark as achieved", icon: "ribbon-outline", tone: "success" },
  archived: { label: "Archive goal", icon: "archive-outline", tone: "neutral" },
};

const ARCHIVE_CONFIRMATION: ConfirmOptions = {
  title: "Archive this goal?",
  message: "It leaves Progress and the session form. Its entries are kept, and you can make it active again.",
  confirmLabel: "Archive",
};

const DELETE_CONFIRMATION: ConfirmOptions = {
  title: "Delete this goal?",
  message:
    "It has no entries yet. It goes for the whole circle and from every review pack. This can't be undone.",
  confirmLabel: "Delete",
  isDestructive: true,
};

interface StatusButtonProps {
  goal: Goal;
  status: GoalStatus;
  variant?: ActionButtonProps["variant"];
}

function StatusButton({ goal, status, variant = "tinted" }: StatusButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const saveGoal = useSaveGoal(goal.childId);
  const submission = useAsyncAction(async () => {
    if (status === "archived" && !(await requestConfirmation(ARCHIVE_CONFIRMATION))) return;
    await saveGoal(goal, { status });
  });
  return <SubmitButton {...BUTTONS_BY_STATUS[status]} variant={variant} submission={submission} />;
}

function DeleteButton({ goal }: { goal: Goal }): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const deleteGoal = useEndpointMutation(goal.childId, "deleteGoal");
  const submission = useAsyncAction(async () => {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    await deleteGoal.mutateAsync({ params: { id: goal.id } });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <SubmitButton
      label="Delete goal"
      icon="trash-outline"
      variant="tinted"
      tone="danger"
      submission={submission}
    />
  );
}

export function AchievementSuggestion({ goal, progress }: TrackedGoal): ReactNode {
  const canManageGoals = usePermission("manageGoals");
  const recentResultsText = describeRecentAtTarget(progress);
  return (
    <Notice
      tone="success"
      icon="sparkles-outline"
      title="Target reached. Does it hold?"
      message={
        canManageGoals
          ? recentResultsText
          : `${recentResultsText} Someone with full access can mark it as achieved.`
      }
    >
      {canManageGoals && <StatusButton goal={goal} status="achieved" variant="solid" />}
    </Notice>
  );
}

interface GoalStatusActionsProps {
  goal: Goal;
  /** AchievementSuggestion already offers "Mark as achieved". */
  isSuggestionShown: boolean;
  hasUnsentEntries: boolean;
}

export function GoalStatusActions({
  goal,
  isSuggestionShown,
  hasUnsentEntries,
}: GoalStatusActionsProps): ReactNode {
  return (
    <Column gap="sm">
      {goal.status === "active" && !isSuggestionShown && <StatusButton goal={goal} status="achieved" />}
      {goal.status !== "active" && <StatusButton goal={goal} status="active" />}
      {goal.status !== "archived" && <StatusButton goal={goal} status="archived" />}
      {!goal.hasEntries && !hasUnsentEntries && <DeleteButton goal={goal} />}
    </Column>
  );
}
