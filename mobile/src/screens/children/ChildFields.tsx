import type { NewChild, newChildSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import type { z } from "zod";
import { FormDate, FormInput, FormTimeZone } from "../../components/form/FormFields";

export function ChildFields({
  control,
}: {
  control: Control<z.input<typeof newChildSchema>, unknown, NewChild>;
}): ReactNode {
  return (
    <>
      <FormInput
        control={control}
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormDate control={control} name="dob" label="Date of birth (optional)" />
      <FormInput
        control={control}
        name="notes"
        label="Notes (optional)"
        hint="What helps, what to avoid. Everyone in the circle can read this, whatever their areas."
        multiline
      />
      <FormTimeZone
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Days and weeks follow the clock where your child lives."
      />
    </>
  );
}
