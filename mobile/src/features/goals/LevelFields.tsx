import { findFractionReadings, MEASURES, type Goal } from "@inchstones/core";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { ChipGroup } from "../../components/Chips";
import { DurationField } from "../../components/form/DurationField";
import { Field, FieldMessage } from "../../components/form/Field";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { formatGoalValue, getUnitLabel } from "../../format/numbers";
import { t } from "../../i18n";
import {
  describeDirection,
  isDirectionAmbiguous,
  parseScale,
  useMeasureOptions,
  type GoalForm,
} from "./goalForm";

const LEVEL_NAMES = ["baseline", "target"] as const;

function PercentSuggestion({ form, name }: { form: GoalForm; name: "baseline" | "target" }): ReactNode {
  const [measureType, input] = useWatch({ control: form.control, name: ["measureType", name] });
  const readings = findFractionReadings(measureType, input);
  if (!readings) return null;

  const value = formatGoalValue({ measureType, unit: "" }, readings.suggested);
  return (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      message={t(`goals.fraction.${name}Suggestion`, { value })}
    >
      <ActionButton
        label={t("goals.fraction.use", { value })}
        tone="warning"
        onPress={() => form.setValue(name, readings.suggested, { shouldDirty: true })}
      />
    </Notice>
  );
}

interface LevelFieldProps {
  form: GoalForm;
  name: (typeof LEVEL_NAMES)[number];
  measure: Pick<Goal, "measureType" | "unit" | "countBasis">;
}

function LevelField({ form: { control }, name, measure }: LevelFieldProps): ReactNode {
  const { format, min, max, isInteger, takesTrials } = MEASURES[measure.measureType];
  const label = t(`goals.fields.${name}`);
  const hint = t(
    name === "target" && takesTrials ? "goals.editor.percentTargetHint" : `goals.editor.${name}Hint`,
  );
  const { field, fieldState } = useController({ control, name });
  const fieldProps = { label, hint, error: fieldState.error?.message };

  if (format === "duration")
    return <DurationField {...fieldProps} value={field.value} onChange={field.onChange} />;
  // A phone's number pad has no minus sign.
  if (format === "signed") {
    const options = range(min, max + 1).map((value) => ({
      value: String(value),
      label: formatGoalValue(measure, value),
    }));
    return (
      <Field {...fieldProps}>
        <ChipGroup label={label} options={options} value={String(field.value)} onChange={field.onChange} />
      </Field>
    );
  }

  // The box has room for the unit or the basis, but not both.
  const unit = getUnitLabel(measure.countBasis === "session" ? measure : { ...measure, unit: "" });
  return (
    <Column fill gap="xs">
      <FormInput
        {...fieldProps}
        control={control}
        name={name}
        unit={unit}
        inputMode={isInteger ? "numeric" : "decimal"}
      />
      {/* The error replaces the hint, which is the only explanation of the label. */}
      {fieldState.error && <FieldMessage hint={hint} />}
    </Column>
  );
}

/** The baseline and the target, and which way is better. */
export function LevelFields({ form }: { form: GoalForm }): ReactNode {
  const { control } = form;
  const [unit = "", baseline, target, staysAtOrBelow] = useWatch({
    control,
    name: ["unit", "baseline", "target", "staysAtOrBelow"],
  });
  const measure = { ...useMeasureOptions(form), unit };
  const { format } = MEASURES[measure.measureType];
  const scale = parseScale({ ...measure, baseline, target, staysAtOrBelow });
  const asksDirection = scale !== null && isDirectionAmbiguous(scale);
  const fields = LEVEL_NAMES.map((name) => (
    <LevelField key={name} form={form} name={name} measure={measure} />
  ));

  return (
    <>
      {format === "duration" || format === "signed" ? (
        fields
      ) : (
        <Row gap="md" style={styles.pair}>
          {fields}
        </Row>
      )}
      <PercentSuggestion form={form} name="baseline" />
      <PercentSuggestion form={form} name="target" />
      {asksDirection && (
        <FormChips
          control={control}
          name="staysAtOrBelow"
          label={t("goals.directionChoice.label")}
          hint={t("goals.directionChoice.hint")}
          options={[
            { value: false, label: t("goals.directionChoice.atOrAbove") },
            { value: true, label: t("goals.directionChoice.atOrBelow") },
          ]}
        />
      )}
      {scale && !asksDirection && <Notice tone="accent" message={describeDirection(scale)} />}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
