import { MEASURES, measureTypeSchema, type Goal, type MeasureType } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { Column } from "../../components/Layout";
import { t } from "../../i18n";
import { CountingFields, DistinctItemsField } from "./CountingFields";
import { FoldedFields } from "./FoldedFields";
import type { GoalForm } from "./goalForm";
import { StepsField } from "./StepsField";

const BASIC_MEASURE_TYPES: MeasureType[] = ["rating", "percent", "count"];
const LABEL_INDEXES = [0, 1, 2, 3, 4] as const;

export interface MeasureFieldsProps {
  form: GoalForm;
  /** The goal that is being edited. */
  original: Goal | undefined;
}

function MeasureTypeField({ form: { control }, original }: MeasureFieldsProps): ReactNode {
  const measureType = useWatch({ control, name: "measureType" });
  const [showsAll, setShowsAll] = useState(false);
  if (!showsAll && !BASIC_MEASURE_TYPES.includes(measureType)) setShowsAll(true);
  const measureTypes = showsAll ? measureTypeSchema.options : BASIC_MEASURE_TYPES;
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
      {!showsAll && !isFixed && (
        <ActionButton
          label={t("goals.editor.moreMeasures")}
          icon="chevron-down"
          variant="plain"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}

function LabelFields({ form: { control } }: { form: GoalForm }): ReactNode {
  const [measureType, ratingLabels = []] = useWatch({ control, name: ["measureType", "ratingLabels"] });
  const { needsLabels } = MEASURES[measureType];
  return (
    <FoldedFields
      label={t("goals.editor.addRatingLabels")}
      hasValue={needsLabels || ratingLabels.some(Boolean)}
    >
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

/** Allowed help and, for a count, different items, behind one button. */
function OptionFields(props: MeasureFieldsProps): ReactNode {
  const {
    form: { control },
    original,
  } = props;
  const [measureType, allowedHelp, countsDistinct] = useWatch({
    control,
    name: ["measureType", "allowedHelp", "countsDistinct"],
  });
  const { isShare, takesItems } = MEASURES[measureType];
  const hintKey = isShare ? "goals.help.hint" : "goals.help.amountHint";
  if (original?.hasEntries && !original.allowedHelp) return null;
  return (
    <FoldedFields
      label={t(takesItems ? "goals.editor.countOptions" : "goals.help.add")}
      hasValue={Boolean(allowedHelp || countsDistinct)}
    >
      <DistinctItemsField {...props} />
      <FormInput
        control={control}
        name="allowedHelp"
        label={t("fields.allowedHelp")}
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
      {measure.takesUnit && (
        <FormInput
          control={form.control}
          name="unit"
          label={t("goals.editor.unit")}
          placeholder={t("goals.editor.unitPlaceholder")}
          autoCapitalize="none"
        />
      )}
      <CountingFields {...props} />
      {measure.takesLabels && <LabelFields form={form} />}
      {measure.takesSteps && <StepsField form={form} isFixed={original?.hasEntries ?? false} />}
      {measure.takesHelp && <OptionFields {...props} />}
    </>
  );
}
