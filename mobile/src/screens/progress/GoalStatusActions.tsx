import type { Goal, GoalStatus, TrackedGoal } from "@inchstones/core";
import type { ReactNode } from "react";
import type { ActionButtonProps } from "../../components/ActionButton";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { describeRecentAtTarget } from "../../format/progress";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePermission } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";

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

interface StatusButtonProps {
  goal: Goal;
  status: GoalStatus;
  variant?: ActionButtonProps["variant"];
}

function StatusButton({ goal, status, variant = "tinted" }: StatusButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const updateGoal = useEndpointMutation(goal.childId, "updateGoal");
  const submission = useAsyncAction(async () => {
    if (status === "archived" && !(await requestConfirmation(ARCHIVE_CONFIRMATION))) return;
    await updateGoal.mutateAsync({ params: { id: goal.id }, body: { status } });
  });
  return <SubmitButton {...BUTTONS_BY_STATUS[status]} variant={variant} submission={submission} />;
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
}

export function GoalStatusActions({ goal, isSuggestionShown }: GoalStatusActionsProps): ReactNode {
  return (
    <Column gap="sm">
      {goal.status === "active" && !isSuggestionShown && <StatusButton goal={goal} status="achieved" />}
      {goal.status !== "active" && <StatusButton goal={goal} status="active" />}
      {goal.status !== "archived" && <StatusButton goal={goal} status="archived" />}
    </Column>
  );
}
