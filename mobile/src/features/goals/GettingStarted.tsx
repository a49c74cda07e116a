import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useLastSessionAt } from "../../hooks/useLastSessionAt";
import { useAppNavigation } from "../../navigation/routes";

/** Leads a new circle to its first goal and its first session. */
export function GettingStarted({ goals }: { goals: Goal[] }): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const { id: childId, firstName } = child;
  const lastSessionAt = useLastSessionAt(child);
  const canManageGoals = usePermission("manageGoals");

  if (!canManageGoals) return null;
  if (goals.length === 0) {
    return (
      <Notice
        tone="accent"
        icon="flag-outline"
        title="Start with one goal"
        message={`Choose one small step that ${firstName} is working on. You can invite others from Circle at any time.`}
      >
        <ActionButton
          label="Add the first goal"
          onPress={() => navigation.navigate("GoalEditor", { childId })}
        />
      </Notice>
    );
  }
  if (lastSessionAt) return null;
  return (
    <Notice
      tone="accent"
      icon="create-outline"
      title="Next, log a session"
      message="Five minutes of practice at home counts. After three entries for a goal, you'll see its trend."
    >
      <ActionButton
        label="Log the first session"
        onPress={() => navigation.navigate("LogSession", { childId })}
      />
    </Notice>
  );
}
