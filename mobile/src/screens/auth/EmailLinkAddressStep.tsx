import { addressSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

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
  const subtitle = hasCode ? t("auth.address.openedLink") : t("auth.address.subtitle");

  return (
    <Page title={t("auth.address.title")} subtitle={subtitle}>
      <FormInput
        control={form.control}
        name="email"
        label={t("auth.fields.email")}
        {...EMAIL_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton
        label={hasCode ? t("common.continue") : t("auth.address.submit")}
        submission={submission}
      />
      {!hasCode && (
        <ActionButton
          label={t("auth.hasCode")}
          variant="plain"
          onPress={() => form.handleSubmit(({ email }) => onUseCode(email))()}
        />
      )}
    </Page>
  );
}
