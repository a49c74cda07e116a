import type { ReactNode } from "react";
import { FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { addressSchema } from "./fieldProps";

interface EmailLinkAddressStepProps {
  initialEmail: string;
  hasCode: boolean;
  onSubmit(email: string): Promise<void>;
}

export function EmailLinkAddressStep({
  initialEmail,
  hasCode,
  onSubmit,
}: EmailLinkAddressStepProps): ReactNode {
  const { form, submission } = useSchemaForm(addressSchema, { email: initialEmail }, ({ email }) =>
    onSubmit(email),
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
    </Page>
  );
}
