import { findFractionReadings, MEASURE_RANGES, type MeasureType } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import type { ChipOption } from "../../components/Chips";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { formatNumber, getUnitLabel } from "../../format/numbers";
import {
  describeDirection,
  EMPTY_RATING_LABELS,
  isDirectionAmbiguous,
  parseScale,
  type GoalForm,
} from "./goalForm";

const MEASURE_OPTIONS: ChipOption<MeasureType>[] = [
  { value: "rating", label: "Rating 1–5" },
  { value: "percent", label: "Percent" },
  { value: "count", label: "Count" },
];

const MAINTENANCE_OPTIONS: ChipOption<boolean>[] = [
  { value: false, label: "Stay at or above this" },
  { value: true, label: "Stay at or below this" },
];

const MEASURE_HINTS: Record<MeasureType, string> = {
  rating: "How it went, such as how much help was needed.",
  percent: "How many tries out of all of them. You can tally them during a session.",
  count: "How many times something happened in a session.",
};

function PercentSuggestion({ form, name }: { form: GoalForm; name: "baseline" | "target" }): ReactNode {
  const [measureType, input] = useWatch({ control: form.control, name: ["measureType", name] });
  const readings = findFractionReadings(measureType, input);
  if (!readings) return null;

  const suggestedText = `${formatNumber(readings.suggested)}%`;
  return (
    <Notice tone="warning" icon="help-circle-outline" message={`Did you mean a ${name} of ${suggestedText}?`}>
      <ActionButton
        label={`Use ${suggestedText}`}
        tone="warning"
        onPress={() => form.setValue(name, readings.suggested, { shouldDirty: true })}
      />
    </Notice>
  );
}

export function MeasureFields({
  form,
  isMeasureFixed,
}: {
  form: GoalForm;
  isMeasureFixed: boolean;
}): ReactNode {
  const { control } = form;
  const [measureType, unit = "", ratingLabels, baseline, target, staysAtOrBelow] = useWatch({
    control,
    name: ["measureType", "unit", "ratingLabels", "baseline", "target", "staysAtOrBelow"],
  });
  const [areLabelsOpen, setAreLabelsOpen] = useState(false);
  // Stored or example labels open the fields, which then stay open even if they are emptied.
  if (!areLabelsOpen && ratingLabels?.some(Boolean)) setAreLabelsOpen(true);

  const scale = parseScale({ measureType, unit, baseline, target, staysAtOrBelow });
  const asksDirection = scale !== null && isDirectionAmbiguous(scale);
  const numberProps = {
    control,
    unit: getUnitLabel({ measureType, unit }),
    inputMode: MEASURE_RANGES[measureType].isInteger ? "numeric" : "decimal",
  } as const;

  return (
    <>
      <FormChips
        control={control}
        name="measureType"
        label="How it is measured"
        options={MEASURE_OPTIONS}
        disabled={isMeasureFixed}
        hint={isMeasureFixed ? "This is fixed now that the goal has entries." : MEASURE_HINTS[measureType]}
      />
      {measureType === "count" && (
        <FormInput
          control={control}
          name="unit"
          label="What is counted (optional)"
          placeholder="words, steps, minutes"
          autoCapitalize="none"
        />
      )}
      {measureType === "rating" && !areLabelsOpen && (
        <ActionButton
          label="Add words for each rating"
          variant="tinted"
          tone="neutral"
          onPress={() => setAreLabelsOpen(true)}
        />
      )}
      {measureType === "rating" && areLabelsOpen && (
        <Column gap="sm">
          {EMPTY_RATING_LABELS.map((_label, index) => (
            <FormInput
              key={index}
              control={control}
              name={`ratingLabels.${index}`}
              label={`${index + 1} means`}
            />
          ))}
        </Column>
      )}
      <Row gap="md" style={styles.pair}>
        <Column fill>
          <FormInput {...numberProps} name="baseline" label="Baseline" hint="Where things start." />
        </Column>
        <Column fill>
          <FormInput {...numberProps} name="target" label="Target" hint="What you're aiming for." />
        </Column>
      </Row>
      <PercentSuggestion form={form} name="baseline" />
      <PercentSuggestion form={form} name="target" />
      {asksDirection && (
        <FormChips
          control={control}
          name="staysAtOrBelow"
          label="Which is the aim?"
          hint="The target is the same as the baseline, so it could be either."
          options={MAINTENANCE_OPTIONS}
        />
      )}
      {scale && !asksDirection && <Notice tone="accent" message={describeDirection(scale)} />}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
