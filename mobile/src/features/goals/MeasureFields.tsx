import { MEASURES, measureTypeSchema, type Goal, type MeasureType } from "@inchstones/core";
import { union } from "es-toolkit";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";
import { CountingFields } from "./CountingFields";
import { FoldedFields } from "./FoldedFields";
import type { GoalForm } from "./goalForm";
import { StepsField } from "./StepsField";

const BASIC_MEASURE_TYPES: MeasureType[] = ["rating", "percent", "count"];
const LABEL_INDEXES = [0, 1, 2, 3, 4] as const;

export interface MeasureFieldsProps {
  form: GoalForm;
  /** The goal that is being edited. */
  original: Goal | undefined;
  /** Until this is true, an optional field shows only if it has a value. */
  showsAllOptions: boolean;
  onShowAllOptions(): void;
}

function MeasureTypeField({
  form: { control },
  original,
  showsAllOptions,
  onShowAllOptions,
}: MeasureFieldsProps): ReactNode {
  const measureType = useWatch({ control, name: "measureType" });
  const measureTypes = showsAllOptions
    ? measureTypeSchema.options
    : union(BASIC_MEASURE_TYPES, [measureType]);
  const isFixed = original?.hasEntries;

  return (
    <Column gap="none">
      <FormChips
        control={control}
        name="measureType"
        label={t("goals.fields.measure")}
        options={measureTypes.map((value) => ({ value, label: t(`measures.type.${value}.name`) }))}
        disabled={isFixed}
        hint={isFixed ? t("goals.editor.fixedMeasureHint") : t(`measures.type.${measureType}.hint`)}
      />
      {!showsAllOptions && (
        <ActionButton
          label={t("goals.editor.moreOptions")}
          icon="chevron-down"
          variant="inline"
          onPress={onShowAllOptions}
        />
      )}
    </Column>
  );
}

function LabelFields({ form: { control }, showsAllOptions }: MeasureFieldsProps): ReactNode {
  const [measureType, ratingLabels = []] = useWatch({ control, name: ["measureType", "ratingLabels"] });
  const { needsLabels } = MEASURES[measureType];
  return (
    <FoldedFields isOpen={showsAllOptions || needsLabels || ratingLabels.some(Boolean)}>
      <Column gap="sm">
        {LABEL_INDEXES.map((index) => (
          <FormInput
            key={index}
            control={control}
            name={`ratingLabels.${index}`}
            label={
              needsLabels
                ? t(`goals.attainment.level${index}`)
                : t("goals.editor.ratingLabel", { rating: index + 1 })
            }
            multiline={needsLabels}
          />
        ))}
      </Column>
    </FoldedFields>
  );
}

function AllowedHelpField({ form: { control }, original, showsAllOptions }: MeasureFieldsProps): ReactNode {
  const [measureType, allowedHelp] = useWatch({ control, name: ["measureType", "allowedHelp"] });
  const hintKey = MEASURES[measureType].isShare ? "goals.help.hint" : "goals.help.amountHint";
  if (original?.hasEntries && !original.allowedHelp) return null;
  return (
    <FoldedFields isOpen={showsAllOptions || Boolean(allowedHelp)}>
      <FormInput
        control={control}
        name="allowedHelp"
        label={t("goals.help.label")}
        placeholder={t("goals.help.placeholder")}
        hint={t(original?.hasEntries ? "goals.help.fixedHint" : hintKey)}
        autoCapitalize="none"
      />
    </FoldedFields>
  );
}

/** The measure, and the options that it takes. */
export function MeasureFields(props: MeasureFieldsProps): ReactNode {
  const { form, original } = props;
  const measure = MEASURES[useWatch({ control: form.control, name: "measureType" })];
  return (
    <>
      <MeasureTypeField {...props} />
      <CountingFields {...props} />
      {measure.takesLabels && <LabelFields {...props} />}
      {measure.takesSteps && <StepsField form={form} isFixed={original?.hasEntries ?? false} />}
      {measure.takesHelp && <AllowedHelpField {...props} />}
    </>
  );
}
