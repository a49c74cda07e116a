import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useUnknownGoals } from "../../hooks/useAllGoals";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useLastSessionAt } from "../../hooks/useLastSessionAt";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { GoalAccessRequest } from "../accessRequests/GoalAccessRequest";
import { ImportButton } from "../imports/ImportButton";

/** Leads a new circle to its first goal and its first session. */
export function GettingStarted({ goals }: { goals: Goal[] }): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const { id: childId, firstName } = child;
  const lastSessionAt = useLastSessionAt(child);
  const canManageGoals = usePermission("manageGoals");
  const canInvite = usePermission("manageCircle");
  const unknownGoals = useUnknownGoals(childId);

  if (unknownGoals.length > 0) return null;
  if (!canManageGoals) return goals.length === 0 && <GoalAccessRequest />;
  if (goals.length === 0) {
    return (
      <Notice
        tone="accent"
        icon="flag-outline"
        title={t("goals.firstGoal.title")}
        message={t(canInvite ? "goals.firstGoal.message" : "goals.firstGoal.memberMessage", {
          name: firstName,
        })}
      >
        <ActionButton
          label={t("goals.firstGoal.action")}
          onPress={() => navigation.navigate("GoalEditor", { childId })}
        />
        <ImportButton />
      </Notice>
    );
  }
  const hasStarted = lastSessionAt || goals.some(({ hasEntries }) => hasEntries);
  if (hasStarted || child.membership.role === "therapist") return null;
  return (
    <Notice
      tone="accent"
      icon="create-outline"
      title={t("goals.firstSession.title")}
      message={t("goals.firstSession.message")}
    >
      <ActionButton
        label={t("goals.firstSession.action")}
        variant="plain"
        onPress={() => navigation.navigate("LogSession", { childId })}
      />
    </Notice>
  );
}
