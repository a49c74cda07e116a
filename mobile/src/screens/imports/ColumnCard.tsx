import { SECONDS_PER_UNIT, translateMessage, type Goal, type TimeUnit } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { PickerTile } from "../../components/form/PickerTile";
import { Notice } from "../../components/Notice";
import { OptionSheet } from "../../components/OptionSheet";
import { Panel } from "../../components/Panel";
import { useDevice } from "../../device/DeviceContext";
import { describeSpans } from "../../features/imports/importText";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import { DetailLine } from "./DetailLine";
import { ExpandableList } from "./ExpandableList";
import { getSpan, suggestGoal, type ColumnChoice, type ColumnPlan } from "./importPlan";
import { PreviewChart } from "./PreviewChart";

interface ColumnCardProps {
  plan: ColumnPlan;
  goals: Goal[];
  choice: ColumnChoice | undefined;
  onChange(choice: ColumnChoice): void;
}

const TIME_UNITS = Object.keys(SECONDS_PER_UNIT) as TimeUnit[];

export function ColumnCard({ plan, goals, choice, onChange }: ColumnCardProps): ReactNode {
  const { column, sheetEntries, goal, needsTimeUnit, entries, rejections } = plan;
  const navigation = useAppNavigation();
  const { id: childId } = useCurrentChild();
  const { crypto } = useDevice();
  const canAddGoals = usePermission("manageGoals");
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function startNewGoal(): void {
    const preset = { id: crypto.generateUuid(), ...suggestGoal(plan) };
    onChange({ goalId: preset.id });
    navigation.navigate("GoalEditor", { childId, preset });
  }

  return (
    <Panel>
      <PickerTile
        label={column.name}
        hint={describeSpans([getSpan(sheetEntries)])}
        icon={goal ? getAreaStyle(goal.areaKey).icon : "remove-circle-outline"}
        valueText={
          goal?.title ?? t(choice?.goalId === null ? "imports.column.skip" : "imports.column.chooseGoal")
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t("imports.column.goalLabel", { column: column.name })}
          options={[
            ...goals.map(({ id, title, areaKey }) => ({
              value: id,
              label: title,
              icon: getAreaStyle(areaKey).icon,
            })),
            { value: undefined, label: t("imports.column.skip") },
          ]}
          value={goal?.id}
          onChange={(goalId) => onChange({ goalId: goalId ?? null })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {!goal && canAddGoals && (
        <ActionButton
          label={t("imports.column.newGoal")}
          accessibilityLabel={t("imports.column.newGoalLabel", { column: column.name })}
          icon="add"
          variant="tinted"
          onPress={startNewGoal}
        />
      )}
      {needsTimeUnit && (
        <Field label={t("imports.column.timeUnit")}>
          <ChipGroup
            label={t("imports.column.timeUnit")}
            options={TIME_UNITS.map((value) => ({ value, label: t(`imports.column.${value}`) }))}
            value={choice?.timeUnit}
            onChange={(timeUnit) => onChange({ ...choice, timeUnit })}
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
