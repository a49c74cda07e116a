import type { NewOrg } from "@inchstones/core";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { FormInput, FormTimeZone } from "../../components/form/FormFields";
import { t } from "../../i18n";

export function OrgFields({ control }: { control: Control<NewOrg> }): ReactNode {
  return (
    <>
      <FormInput
        control={control}
        name="name"
        label={t("org.fields.name")}
        hint={t("org.fields.nameHint")}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTimeZone
        control={control}
        name="timeZone"
        label={t("org.fields.timeZone")}
        hint={t("org.fields.timeZoneHint")}
      />
    </>
  );
}
