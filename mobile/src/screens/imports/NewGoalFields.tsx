import { isLowerBetter, type Goal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { PickerTile } from "../../components/form/PickerTile";
import { OptionSheet } from "../../components/OptionSheet";
import { describeDirection } from "../../features/goals/goalForm";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";
import { suggestLevels } from "./goalProposal";
import { NewGoalSheet } from "./NewGoalSheet";
import type { ImportPlan } from "./useImportPlan";

/** What decides who sees a new goal and how its results are read. Its other fields are in a sheet. */
export function NewGoalFields({ goal, importPlan }: { goal: Goal; importPlan: ImportPlan }): ReactNode {
  const { columns, areaOptions, editNewGoal } = importPlan;
  const [openSheet, setOpenSheet] = useState<"area" | "goal">();
  const closeSheet = (): void => setOpenSheet(undefined);

  function changeDirection(isLower: boolean): void {
    if (isLower === isLowerBetter(goal)) return;
    const entries = columns.flatMap((column) => (column.goal === goal ? column.entries : []));
    editNewGoal(
      goal.id,
      suggestLevels(
        goal,
        entries.map(({ value }) => value),
        isLower,
      ),
    );
  }

  return (
    <>
      <PickerTile
        label={t("goals.fields.area")}
        icon={getAreaStyle(goal.areaKey).icon}
        valueText={areaOptions.find(({ value }) => value === goal.areaKey)?.label ?? null}
        onPress={() => setOpenSheet("area")}
      />
      {goal.countBasis !== "total" && (
        <Field label={t("imports.newGoal.direction")} hint={describeDirection(goal)}>
          <ChipGroup
            label={t("imports.newGoal.directionLabel", { title: goal.title })}
            options={[
              { value: false, label: t("imports.newGoal.higher"), icon: "arrow-up" },
              { value: true, label: t("imports.newGoal.lower"), icon: "arrow-down" },
            ]}
            value={isLowerBetter(goal)}
            onChange={changeDirection}
          />
        </Field>
      )}
      <ActionButton
        label={t("goals.editor.editTitle")}
        accessibilityLabel={t("common.labeledValue", {
          label: t("goals.editor.editTitle"),
          value: goal.title,
        })}
        icon="create-outline"
        variant="inline"
        onPress={() => setOpenSheet("goal")}
      />
      {openSheet === "area" && (
        <OptionSheet
          title={t("goals.fields.area")}
          options={areaOptions}
          value={goal.areaKey}
          onChange={(areaKey) => editNewGoal(goal.id, { areaKey })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "goal" && (
        <NewGoalSheet
          goal={goal}
          areaOptions={areaOptions}
          onChange={(values) => editNewGoal(goal.id, values)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
