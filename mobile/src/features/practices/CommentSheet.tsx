import { checkInCommentSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

interface CommentSheetProps {
  title: string;
  comment: string;
  onSave(comment: string): Promise<void>;
  onClose(): void;
}

export function CommentSheet({ title, comment, onSave, onClose }: CommentSheetProps): ReactNode {
  const { form, submission } = useSchemaForm(checkInCommentSchema, { comment }, async (values) => {
    await onSave(values.comment);
    onClose();
  });
  // Closing saves what was typed, so that a stray tap outside the sheet loses nothing.
  const savesOnClose = form.formState.isDirty && !submission.errorMessage;

  return (
    <ModalSheet title={title} onClose={savesOnClose ? submission.submit : onClose}>
      <FormInput
        control={form.control}
        name="comment"
        label={t("practices.comment.label")}
        hint={t("practices.comment.hint")}
        multiline
        autoFocus
      />
      <SubmitButton label={t("practices.comment.save")} submission={submission} />
    </ModalSheet>
  );
}
