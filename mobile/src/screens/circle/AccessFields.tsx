import { accessSchema, areaChoiceSchema, type Access } from "@inchstones/core";
import { memo, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import { Field } from "../../components/form/Field";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { useCareAreas } from "../../hooks/useCareAreas";
import { t } from "../../i18n";

const ACCESS_LEVELS: Access[] = ["viewer", "contributor", "full"];

export const accessFormSchema = z.object({ access: accessSchema, areaScope: areaChoiceSchema });
export type AccessFormValues = z.input<typeof accessFormSchema>;

/** The fields of `accessFormSchema`. Needs a FormProvider. */
export const AccessFields = memo(function AccessFields(): ReactNode {
  const areas = useCareAreas();
  const access = useController<AccessFormValues, "access">({ name: "access" });
  const areaScope = useController<AccessFormValues, "areaScope">({ name: "areaScope" });

  return (
    <>
      <Field label={t("circle.access.label")} error={access.fieldState.error?.message}>
        <Column gap="none" role="radiogroup" aria-label={t("circle.access.label")}>
          {ACCESS_LEVELS.map((level) => (
            <OptionRow
              key={level}
              role="radio"
              label={t(`labels.access.${level}`)}
              hint={t(`circle.access.description.${level}`)}
              isChecked={access.field.value === level}
              onPress={() => access.field.onChange(level)}
            />
          ))}
        </Column>
      </Field>
      <AreaScopeField
        areas={areas}
        value={areaScope.field.value}
        onChange={areaScope.field.onChange}
        error={areaScope.fieldState.error?.message}
      />
    </>
  );
});
