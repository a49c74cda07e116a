import type { NewOrg } from "@inchstones/core";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { FormInput, FormTimeZone } from "../../components/form/FormFields";

export function OrgFields({ control }: { control: Control<NewOrg> }): ReactNode {
  return (
    <>
      <FormInput
        control={control}
        name="name"
        label="Organisation name"
        hint="Families see this name before they link."
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTimeZone
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Each month's record starts and ends at midnight here."
      />
    </>
  );
}
