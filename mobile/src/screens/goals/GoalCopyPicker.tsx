import type { Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { ModalSheet } from "../../components/ModalSheet";
import { RowGroup } from "../../components/Panel";
import { buildCopiedValues, type GoalForm } from "../../features/goals/goalForm";
import { describeGoalRange } from "../../format/progress";
import { useCurrentChild } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";

/** Offers a therapist the chosen area's active goals, but only while there is no text that a copy would replace. */
export function GoalCopyPicker({ form }: { form: GoalForm }): ReactNode {
  const { id: childId, membership } = useCurrentChild();
  const [areaKey, title, description] = useWatch({
    control: form.control,
    name: ["areaKey", "title", "description"],
  });
  const [isOpen, setIsOpen] = useState(false);
  const allGoals = useGoals(childId).data?.goals ?? [];
  const goals = allGoals.filter(
    (goal) => goal.areaKey === areaKey && goal.status === "active" && !goal.unreadable,
  );

  function copyGoal(goal: Goal): void {
    form.reset(buildCopiedValues(goal), { keepDefaultValues: true });
    setIsOpen(false);
  }

  if (membership.role !== "therapist" || goals.length === 0) return null;
  return (
    <>
      <ActionButton
        label={t("goals.copy.title")}
        icon="copy-outline"
        variant="tinted"
        disabled={Boolean(title || description)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t("goals.copy.title")} onClose={() => setIsOpen(false)}>
          <AppText tone="neutral">{t("goals.copy.intro")}</AppText>
          <RowGroup>
            {goals.map((goal) => (
              <ItemRow
                key={goal.id}
                title={goal.title}
                subtitle={describeGoalRange(goal)}
                onPress={() => copyGoal(goal)}
              />
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    </>
  );
}
