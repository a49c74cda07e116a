import { SECONDS_PER_UNIT, translateMessage, type TimeUnit } from "@inchstones/core";
import { uniqBy } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { PickerTile } from "../../components/form/PickerTile";
import { Notice } from "../../components/Notice";
import { OptionSheet } from "../../components/OptionSheet";
import { Panel } from "../../components/Panel";
import { describeSpans } from "../../features/imports/importText";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";
import { DetailLine } from "./DetailLine";
import { ExpandableList } from "./ExpandableList";
import { getSpan, type ColumnChoice, type ColumnPlan } from "./importPlan";
import { NewGoalFields } from "./NewGoalFields";
import { PreviewChart } from "./PreviewChart";
import type { ImportPlan } from "./useImportPlan";

interface GoalOption {
  /** The goal's id. */
  value: string | undefined;
  label: string;
  choice: ColumnChoice;
}

const TIME_UNITS = Object.keys(SECONDS_PER_UNIT) as TimeUnit[];

function listGoalOptions({ goals, columns }: ImportPlan): GoalOption[] {
  const newGoalOptions = columns.flatMap(({ goal, choice: { newGoalTitle } }) =>
    goal && newGoalTitle
      ? { value: goal.id, label: t("imports.newGoal.name", { title: goal.title }), choice: { newGoalTitle } }
      : [],
  );
  return [
    ...goals.map(({ id, title }) => ({ value: id, label: title, choice: { goalId: id } })),
    ...uniqBy(newGoalOptions, ({ value }) => value),
    { value: undefined, label: t("imports.column.skip"), choice: { goalId: null } },
  ];
}

export function ColumnCard({ plan, importPlan }: { plan: ColumnPlan; importPlan: ImportPlan }): ReactNode {
  const { column, sheetEntries, goal, choice, needsTimeUnit, entries, rejections } = plan;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeChoice = (changed: ColumnChoice): void => importPlan.chooseForColumn(column, changed);
  const options = listGoalOptions(importPlan);
  const getOption = (goalId: string | undefined): GoalOption =>
    options.find(({ value }) => value === goalId)!;

  return (
    <Panel>
      <PickerTile
        label={column.name}
        hint={describeSpans([getSpan(sheetEntries)])}
        icon={goal ? getAreaStyle(goal.areaKey).icon : "remove-circle-outline"}
        valueText={
          goal || choice.goalId === null ? getOption(goal?.id).label : t("imports.column.chooseGoal")
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t("imports.column.goalLabel", { column: column.name })}
          options={options}
          value={goal?.id}
          onChange={(goalId) => changeChoice(getOption(goalId).choice)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {goal && choice.newGoalTitle && <NewGoalFields goal={goal} importPlan={importPlan} />}
      {!goal && importPlan.areaOptions.length > 0 && (
        <ActionButton
          label={t("imports.column.newGoal")}
          accessibilityLabel={t("imports.column.newGoalLabel", { column: column.name })}
          icon="add"
          variant="tinted"
          onPress={() => changeChoice({ newGoalTitle: column.goalTitle })}
        />
      )}
      {needsTimeUnit && (
        <Field label={t("imports.column.timeUnit")}>
          <ChipGroup
            label={t("imports.column.timeUnit")}
            options={TIME_UNITS.map((value) => ({ value, label: t(`imports.column.${value}`) }))}
            value={choice.timeUnit}
            onChange={(timeUnit) => changeChoice({ ...choice, timeUnit })}
          />
        </Field>
      )}
      {goal && entries.length > 0 && <PreviewChart goal={goal} entries={entries} />}
      {rejections.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t("imports.column.rejected", { count: rejections.length })}
        />
      )}
      <ExpandableList
        items={rejections}
        renderItem={({ cell, message }) => (
          <DetailLine label={t("imports.column.cell", { cell })} text={translateMessage(message, t)} />
        )}
      />
    </Panel>
  );
}
