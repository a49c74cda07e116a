import type { Goal, NewGoal } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import type { ChipOption } from "../../components/Chips";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { buildDefaultValues, goalFormSchema } from "../../features/goals/goalForm";
import { LevelFields } from "../../features/goals/LevelFields";
import { MeasureFields } from "../../features/goals/MeasureFields";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

interface NewGoalSheetProps {
  goal: Goal;
  areaOptions: ChipOption<string>[];
  onChange(values: NewGoal): void;
  onClose(): void;
}

/** Edits a goal that is saved only with the import. */
export function NewGoalSheet({ goal, areaOptions, onChange, onClose }: NewGoalSheetProps): ReactNode {
  const [showsAllOptions, setShowsAllOptions] = useState(false);
  const { form, submission } = useSchemaForm(goalFormSchema, buildDefaultValues(goal, ""), async (values) => {
    onChange(values);
    onClose();
  });
  // Closing keeps what was typed, so that a stray tap outside the sheet loses nothing.
  const submitsOnClose = form.formState.isDirty && !submission.hasFieldErrors;

  return (
    <ModalSheet
      title={t("goals.editor.newTitle")}
      onClose={submitsOnClose ? submission.submit : onClose}
      footer={<SubmitButton label={t("common.done")} submission={submission} />}
    >
      <FormInput control={form.control} name="title" label={t("goals.fields.title")} />
      <FormChips control={form.control} name="areaKey" label={t("goals.fields.area")} options={areaOptions} />
      <MeasureFields
        form={form}
        original={undefined}
        showsAllOptions={showsAllOptions}
        onShowAllOptions={() => setShowsAllOptions(true)}
      />
      <LevelFields form={form} />
    </ModalSheet>
  );
}
