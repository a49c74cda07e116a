import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { describeDirection } from "../../features/goals/goalForm";
import { t } from "../../i18n";
import type { ImportPlan } from "./useImportPlan";

interface NewGoalsConfirmationProps {
  importPlan: ImportPlan;
  onConfirm(): void;
  onClose(): void;
}

/** Shows each new goal's area and direction together, because Import can be tapped without scrolling to them. */
export function NewGoalsConfirmation({
  importPlan,
  onConfirm,
  onClose,
}: NewGoalsConfirmationProps): ReactNode {
  const { newGoals, areaOptions, editNewGoal } = importPlan;
  // The question stays after it is answered, so that the answer can be changed.
  const [goalsWithoutArea] = useState(() => newGoals.filter(({ areaKey }) => !areaKey));
  const areaQuestion = t("imports.newGoal.areaQuestion", {
    count: goalsWithoutArea.length,
    titles: goalsWithoutArea.map(({ title }) => title).join(", "),
  });

  function confirmGoals(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalSheet title={t("imports.newGoal.confirmTitle", { count: newGoals.length })} onClose={onClose}>
      <AppText tone="neutral">{t("imports.newGoal.confirmMessage")}</AppText>
      {goalsWithoutArea.length > 0 && (
        <Field label={areaQuestion}>
          <ChipGroup
            label={areaQuestion}
            options={areaOptions}
            value={newGoals.find(({ id }) => id === goalsWithoutArea[0]!.id)?.areaKey}
            onChange={(areaKey) => goalsWithoutArea.forEach(({ id }) => editNewGoal(id, { areaKey }))}
          />
        </Field>
      )}
      {newGoals.map((goal) => (
        <Column key={goal.id} gap="none">
          <AppText variant="label">{goal.title}</AppText>
          <AppText variant="small">{describeDirection(goal)}</AppText>
          <AppText variant="small" tone="neutral">
            {areaOptions.find(({ value }) => value === goal.areaKey)?.label ?? t("validation.chooseArea")}
          </AppText>
        </Column>
      ))}
      {/* Not a fixed footer, so that the user scrolls past every goal. */}
      <Column gap="sm">
        <ActionButton
          label={t("imports.newGoal.confirm")}
          disabled={newGoals.some(({ areaKey }) => !areaKey)}
          onPress={confirmGoals}
        />
        <ActionButton label={t("imports.newGoal.goBack")} variant="plain" onPress={onClose} />
      </Column>
    </ModalSheet>
  );
}
