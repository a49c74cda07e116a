import type { NewChild, newChildSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import type { z } from "zod";
import { FormDate, FormInput } from "../../components/form/FormFields";
import { t } from "../../i18n";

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
        label={t("children.fields.firstName")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormDate control={control} name="dob" label={t("children.fields.optionalDob")} />
      <FormInput
        control={control}
        name="notes"
        label={t("children.fields.optionalNotes")}
        hint={t("children.fields.notesHint")}
        multiline
      />
    </>
  );
}
