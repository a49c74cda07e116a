import type { ReactNode } from "react";
import { ActionButton, type ActionButtonProps } from "../ActionButton";
import { AppText } from "../AppText";
import { Column } from "../Layout";
import { ErrorNotice } from "../Notice";

export interface Submission {
  submit(): void;
  isSubmitting: boolean;
  /** Mentioned beside the button, because the field itself may be scrolled out of view. */
  hasFieldErrors?: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
}

/** A form's main button, with the reason for a failed save above it. */
export function SubmitButton({
  submission,
  ...props
}: Omit<ActionButtonProps, "onPress"> & { submission: Submission }): ReactNode {
  return (
    <Column gap="sm">
      <ErrorNotice message={submission.errorMessage} />
      {submission.hasFieldErrors && (
        <AppText variant="smallLabel" tone="danger">
          Please check the marked fields.
        </AppText>
      )}
      <ActionButton {...props} isBusy={submission.isSubmitting} onPress={submission.submit} />
    </Column>
  );
}
