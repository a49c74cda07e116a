import { addressSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";

interface EmailLinkAddressStepProps {
  initialEmail: string;
  /** Absent if a link has already been opened. */
  onRequestLink?(email: string): Promise<void>;
  onUseCode(email: string): void;
}

export function EmailLinkAddressStep({
  initialEmail,
  onRequestLink,
  onUseCode,
}: EmailLinkAddressStepProps): ReactNode {
  const hasCode = !onRequestLink;
  const { form, submission } = useSchemaForm(addressSchema, { email: initialEmail }, async ({ email }) =>
    (onRequestLink ?? onUseCode)(email),
  );
  const subtitle = hasCode
    ? "Which address did the link come to?"
    : "We'll send you a link and a code. No password is needed, and you can set a new one afterwards.";

  return (
    <Page title="Sign in by email" subtitle={subtitle}>
      <FormInput
        control={form.control}
        name="email"
        label="Email"
        {...EMAIL_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={hasCode ? "Continue" : "Send link"} submission={submission} />
      {!hasCode && (
        <ActionButton
          label="I already have a code"
          variant="plain"
          onPress={() => form.handleSubmit(({ email }) => onUseCode(email))()}
        />
      )}
    </Page>
  );
}
