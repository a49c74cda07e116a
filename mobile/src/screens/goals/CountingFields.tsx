import {
  canCountDistinct,
  episodeSummarySchema,
  listBases,
  MEASURES,
  type CountBasis,
} from "@inchstones/core";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { FormCheckbox, FormChips } from "../../components/form/FormFields";
import { t } from "../../i18n";
import { useMeasureOptions } from "./goalForm";
import type { MeasureFieldsProps } from "./MeasureFields";

function CountBasisField({ form, original }: MeasureFieldsProps): ReactNode {
  const measure = useMeasureOptions(form);
  const { field } = useController({ control: form.control, name: "countBasis" });

  function changeBasis(basis: CountBasis): void {
    if (basis === measure.countBasis) return;
    field.onChange(basis);
    if (!original) return;
    // The stored levels mean nothing in another basis.
    for (const name of ["baseline", "target"] as const)
      form.setValue(name, basis === original.countBasis ? original[name] : "", { shouldDirty: true });
  }

  const staysDistinct = original?.hasEntries && original.countsDistinct;
  const options = listBases(measure)
    .filter((countBasis) => !staysDistinct || canCountDistinct({ ...measure, countBasis }))
    .map((value) => ({ value, label: t(`goals.basis.${value}.name`) }));
  if (options.length === 1) return null;

  const label = t("goals.basis.label");
  return (
    <Field label={label} hint={t(`goals.basis.${measure.countBasis}.hint`)}>
      <ChipGroup label={label} options={options} value={measure.countBasis} onChange={changeBasis} />
    </Field>
  );
}

export function DistinctItemsField({ form, original }: MeasureFieldsProps): ReactNode {
  if (!canCountDistinct(useMeasureOptions(form)) || original?.hasEntries) return null;
  return (
    <FormCheckbox
      control={form.control}
      name="countsDistinct"
      label={t("goals.distinct.label")}
      hint={t("goals.distinct.hint")}
    />
  );
}

/** How several episodes or entries become one result. */
export function CountingFields(props: MeasureFieldsProps): ReactNode {
  const { form, original } = props;
  const { measureType, episodeSummary } = useMeasureOptions(form);
  return (
    <>
      {MEASURES[measureType].takesEpisodes && (
        <FormChips
          control={form.control}
          name="episodeSummary"
          label={t("goals.episodes.label")}
          options={episodeSummarySchema.options.map((value) => ({
            value,
            label: t(`goals.episodes.${value}.name`),
          }))}
          disabled={original?.hasEntries}
          hint={t(
            original?.hasEntries ? "goals.editor.fixedMeasureHint" : `goals.episodes.${episodeSummary}.hint`,
          )}
        />
      )}
      <CountBasisField {...props} />
    </>
  );
}
