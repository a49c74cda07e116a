import {
  canCountDistinct,
  episodeSummarySchema,
  listBases,
  MEASURES,
  type CountBasis,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormCheckbox, FormChips, FormInput } from "../../components/form/FormFields";
import { OptionRow } from "../../components/form/OptionRow";
import { PickerTile } from "../../components/form/PickerTile";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { t } from "../../i18n";
import { FoldedFields } from "./FoldedFields";
import { useMeasureOptions } from "./goalForm";
import type { MeasureFieldsProps } from "./MeasureFields";

/** The basis and, for a count, the optional unit. One sheet sets both. */
function CountBasisField({ form, original, showsAllOptions }: MeasureFieldsProps): ReactNode {
  const measure = useMeasureOptions(form);
  const { field } = useController({ control: form.control, name: "countBasis" });
  const unit = useController({ control: form.control, name: "unit" });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const { takesUnit } = MEASURES[measure.measureType];

  function changeBasis(basis: CountBasis): void {
    closeSheet();
    if (basis === measure.countBasis) return;
    field.onChange(basis);
    if (!original) return;
    // The stored levels mean nothing in another basis.
    for (const name of ["baseline", "target"] as const)
      form.setValue(name, basis === original.countBasis ? original[name] : "", { shouldDirty: true });
  }

  const staysDistinct = original?.hasEntries && original.countsDistinct;
  const bases = listBases(measure).filter(
    (countBasis) => !staysDistinct || canCountDistinct({ ...measure, countBasis }),
  );
  if (bases.length === 1 && !takesUnit) return null;

  const label = t("goals.basis.label");
  const valueParts = [t(`goals.basis.${measure.countBasis}.name`), takesUnit && unit.field.value?.trim()];
  return (
    <FoldedFields isOpen={showsAllOptions || takesUnit || measure.countBasis !== "session"}>
      <PickerTile
        label={label}
        hint={t(`goals.basis.${measure.countBasis}.hint`)}
        icon="calculator-outline"
        error={unit.fieldState.error?.message}
        valueText={valueParts.filter(Boolean).join(" · ")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={label}
          onClose={closeSheet}
          footer={takesUnit && <ActionButton label={t("common.done")} onPress={closeSheet} />}
        >
          {takesUnit && (
            <FormInput
              control={form.control}
              name="unit"
              label={t("goals.editor.unit")}
              placeholder={t("goals.editor.unitPlaceholder")}
              autoCapitalize="none"
            />
          )}
          <Column role="radiogroup" aria-label={label} gap="xs">
            {bases.map((basis) => (
              <OptionRow
                key={basis}
                role="radio"
                label={t(`goals.basis.${basis}.name`)}
                hint={t(`goals.basis.${basis}.hint`)}
                isChecked={basis === measure.countBasis}
                onPress={() => changeBasis(basis)}
              />
            ))}
          </Column>
        </ModalSheet>
      )}
    </FoldedFields>
  );
}

function DistinctItemsField({ form, original, showsAllOptions }: MeasureFieldsProps): ReactNode {
  const countsDistinct = useWatch({ control: form.control, name: "countsDistinct" });
  if (!canCountDistinct(useMeasureOptions(form)) || original?.hasEntries) return null;
  return (
    <FoldedFields isOpen={showsAllOptions || Boolean(countsDistinct)}>
      <FormCheckbox
        control={form.control}
        name="countsDistinct"
        label={t("goals.distinct.label")}
        hint={t("goals.distinct.hint")}
      />
    </FoldedFields>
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
      <DistinctItemsField {...props} />
    </>
  );
}
