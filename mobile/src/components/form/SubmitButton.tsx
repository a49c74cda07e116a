import { useEffect, useState, type ReactNode } from "react";
import { t } from "../../i18n";
import { ActionButton, type ActionButtonProps } from "../ActionButton";
import { AppText } from "../AppText";
import { useScrollToFirstError } from "../FormScrollView";
import { Column } from "../Layout";
import { ErrorNotice } from "../Notice";

export interface Submission {
  submit(): void;
  isSubmitting: boolean;
  /** Mentioned beside the button, because only the first such field is scrolled into view. */
  hasFieldErrors?: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
  /** True if the failure was the connection's, so that the same request can succeed. */
  canRetry?: boolean;
}

/** A form's main button, with the reason for a failed save above it. Each attempt scrolls to the first error. */
export function SubmitButton({
  submission,
  ...props
}: Omit<ActionButtonProps, "onPress"> & { submission: Submission }): ReactNode {
  const { isSubmitting } = submission;
  const scrollToFirstError = useScrollToFirstError();
  // A form that validates synchronously fails without ever setting `isSubmitting`.
  const [pressCount, setPressCount] = useState(0);
  useEffect(() => {
    if (!isSubmitting) void scrollToFirstError?.();
  }, [isSubmitting, pressCount, scrollToFirstError]);

  function submitForm(): void {
    setPressCount(pressCount + 1);
    submission.submit();
  }

  return (
    <Column gap="sm">
      <ErrorNotice message={submission.errorMessage}>
        {submission.canRetry && (
          <ActionButton
            label={t("common.retry")}
            icon="refresh"
            variant="tinted"
            tone="danger"
            onPress={submitForm}
          />
        )}
      </ErrorNotice>
      {submission.hasFieldErrors && (
        <AppText variant="smallLabel" tone="danger">
          {t("common.form.checkFields")}
        </AppText>
      )}
      <ActionButton {...props} isBusy={isSubmitting} onPress={submitForm} />
    </Column>
  );
}
