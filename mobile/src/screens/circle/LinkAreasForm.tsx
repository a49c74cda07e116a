import { areaChoiceSchema, type AreaChoice } from "@inchstones/core";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { AreaScopeField } from "../../components/form/AreaScopeField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const formSchema = z.object({ areaScope: areaChoiceSchema });

interface LinkAreasFormProps {
  initialChoice: AreaChoice;
  submitLabel: string;
  onSubmit(body: { areaScope: string[] }): Promise<unknown>;
}

export function LinkAreasForm({ initialChoice, submitLabel, onSubmit }: LinkAreasFormProps): ReactNode {
  const areas = useCareAreas();
  const { form, submission } = useSchemaForm(formSchema, { areaScope: initialChoice }, onSubmit);
  const { field, fieldState } = useController({ control: form.control, name: "areaScope" });

  return (
    <>
      <AreaScopeField
        areas={areas}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <SubmitButton label={submitLabel} submission={{ ...submission, hasFieldErrors: false }} />
    </>
  );
}
