import { codeBodySchema, formatCode } from "@inchstones/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { CodeScanner } from "../../components/CodeScanner";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { ConfirmEmailSheet, isEmailUnconfirmedError } from "./ConfirmEmailSheet";

interface CodeEntryPageProps {
  title: string;
  subtitle: string;
  label: string;
  scanner: Pick<ComponentProps<typeof CodeScanner>, "hint" | "parseCode" | "wrongCodeMessage"> & {
    title: string;
  };
  /** The code of an opened link, which is submitted on mount. */
  initialCode?: string;
  onSubmit(code: string): Promise<unknown>;
}

/** Takes a typed or scanned code. If `onSubmit` needs a confirmed address, confirms it and submits again. */
export function CodeEntryPage({
  title,
  subtitle,
  label,
  scanner,
  initialCode,
  onSubmit,
}: CodeEntryPageProps): ReactNode {
  // The screen stays mounted behind other tabs, where the camera must be off.
  const isFocused = useIsFocused();
  const [isScanning, setIsScanning] = useState(false);
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const { form, submission } = useSchemaForm(codeBodySchema, { code: "" }, async ({ code }) => {
    try {
      await onSubmit(code);
    } catch (error) {
      if (!isEmailUnconfirmedError(error)) throw error;
      setIsConfirmingEmail(true);
    }
  });

  function submitCode(code: string): void {
    setIsScanning(false);
    form.setValue("code", formatCode(code));
    submission.submit();
  }

  const submitInitialCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (initialCode) submitInitialCode(initialCode);
  }, [initialCode]);

  if (isScanning) {
    return (
      <Page title={scanner.title}>
        {isFocused && (
          <CodeScanner {...scanner} onCodeScanned={submitCode} onClose={() => setIsScanning(false)} />
        )}
      </Page>
    );
  }
  return (
    <Page title={title} subtitle={subtitle}>
      <FormInput
        control={form.control}
        name="code"
        label={label}
        {...CODE_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("common.continue")} submission={{ ...submission, hasFieldErrors: false }} />
      <ActionButton
        label={t("auth.code.scan")}
        icon="qr-code-outline"
        variant="tinted"
        onPress={() => setIsScanning(true)}
      />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={submission.submit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </Page>
  );
}
