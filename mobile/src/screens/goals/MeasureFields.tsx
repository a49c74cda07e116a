import { findFractionReadings, MEASURES, measureTypeSchema } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { formatGoalValue, getUnitLabel } from "../../format/numbers";
import { t } from "../../i18n";
import {
  describeDirection,
  EMPTY_RATING_LABELS,
  isDirectionAmbiguous,
  parseScale,
  type GoalForm,
} from "./goalForm";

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

  const { isInteger, takesUnit, takesLabels } = MEASURES[measureType];
  const scale = parseScale({ measureType, unit, baseline, target, staysAtOrBelow });
  const asksDirection = scale !== null && isDirectionAmbiguous(scale);
  const numberProps = {
    control,
    unit: getUnitLabel({ measureType, unit }),
    inputMode: isInteger ? "numeric" : "decimal",
  } as const;

  return (
    <>
      <FormChips
        control={control}
        name="measureType"
        label={t("goals.fields.measure")}
        options={measureTypeSchema.options.map((value) => ({
          value,
          label: t(`measures.type.${value}.name`),
        }))}
        disabled={isMeasureFixed}
        hint={isMeasureFixed ? t("goals.editor.fixedMeasureHint") : t(`measures.type.${measureType}.hint`)}
      />
      {takesUnit && (
        <FormInput
          control={control}
          name="unit"
          label={t("goals.editor.unit")}
          placeholder={t("goals.editor.unitPlaceholder")}
          autoCapitalize="none"
        />
      )}
      {takesLabels && !areLabelsOpen && (
        <ActionButton
          label={t("goals.editor.addRatingLabels")}
          variant="tinted"
          tone="neutral"
          onPress={() => setAreLabelsOpen(true)}
        />
      )}
      {takesLabels && areLabelsOpen && (
        <Column gap="sm">
          {EMPTY_RATING_LABELS.map((_label, index) => (
            <FormInput
              key={index}
              control={control}
              name={`ratingLabels.${index}`}
              label={t("goals.editor.ratingLabel", { rating: index + 1 })}
            />
          ))}
        </Column>
      )}
      <Row gap="md" style={styles.pair}>
        <Column fill>
          <FormInput
            {...numberProps}
            name="baseline"
            label={t("goals.fields.baseline")}
            hint={t("goals.editor.baselineHint")}
          />
        </Column>
        <Column fill>
          <FormInput
            {...numberProps}
            name="target"
            label={t("goals.fields.target")}
            hint={t("goals.editor.targetHint")}
          />
        </Column>
      </Row>
      <PercentSuggestion form={form} name="baseline" />
      <PercentSuggestion form={form} name="target" />
      {asksDirection && (
        <FormChips
          control={control}
          name="staysAtOrBelow"
          label={t("goals.aim.label")}
          hint={t("goals.aim.hint")}
          options={[
            { value: false, label: t("goals.aim.atOrAbove") },
            { value: true, label: t("goals.aim.atOrBelow") },
          ]}
        />
      )}
      {scale && !asksDirection && <Notice tone="accent" message={describeDirection(scale)} />}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
