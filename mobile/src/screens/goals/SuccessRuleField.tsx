import { MEASURES, type SuccessRule } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { PickerTile } from "../../components/form/PickerTile";
import { useMeasureOptions, useSuccessRule, type GoalForm } from "../../features/goals/goalForm";
import { describeSuccessRule } from "../../format/goalTerms";
import { useCurrentChild } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { t } from "../../i18n";
import { SuccessRuleSheet } from "./SuccessRuleSheet";

const USUAL_RULE: SuccessRule = { sessions: 3 };

export function SuccessRuleField({
  form,
  goalId,
}: {
  form: GoalForm;
  goalId: string | undefined;
}): ReactNode {
  const measure = useMeasureOptions(form);
  const { field, fieldState } = useController({ control: form.control, name: "successRule" });
  const [areaKey, steps = []] = useWatch({ control: form.control, name: ["areaKey", "steps"] });
  const stepCount = MEASURES[measure.measureType].takesSteps ? steps.length : 0;
  const goals = useGoals(useCurrentChild().id).data?.goals ?? [];
  const pairableGoals = goals.filter(
    (goal) => goal.areaKey === areaKey && goal.id !== goalId && goal.status !== "archived",
  );
  const [isOpen, setIsOpen] = useState(false);
  const rule = useSuccessRule(form);
  if (measure.countBasis === "total") return null;

  function addRule(): void {
    // Unobserved steps are not misses, so without a minimum one step alone would be 100%.
    field.onChange({ ...USUAL_RULE, ...(stepCount > 1 && { minTrials: stepCount }) });
    setIsOpen(true);
  }

  if (!rule)
    return <ActionButton label={t("goals.rule.add")} icon="add" variant="inline" onPress={addRule} />;
  return (
    <>
      <PickerTile
        label={t("goals.rule.title")}
        error={fieldState.error?.message}
        icon="flag-outline"
        valueText={describeSuccessRule(measure, rule, pairableGoals)}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <SuccessRuleSheet
          measure={measure}
          stepCount={stepCount}
          rule={rule}
          pairableGoals={pairableGoals}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
