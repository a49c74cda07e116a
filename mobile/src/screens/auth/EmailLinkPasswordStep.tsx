import { passwordChangeSchema, type Credentials } from "@inchstones/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormPassword } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { usePasswordReset } from "../../hooks/usePasswordReset";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { NEW_PASSWORD_INPUT } from "./fieldProps";

export function EmailLinkPasswordStep({ credentials }: { credentials: Credentials }): ReactNode {
  const { signIn } = useAccount();
  const { form, submission } = useSchemaForm(
    passwordChangeSchema,
    { newPassword: "" },
    usePasswordReset(credentials),
  );
  const hasTypedPassword = useWatch({ control: form.control, name: "newPassword" }) !== "";

  return (
    <Page title={`Hello, ${credentials.user.displayName}`} subtitle="Your email is confirmed.">
      <ActionButton
        label={hasTypedPassword ? "Skip the new password" : "Continue"}
        variant={hasTypedPassword ? "tinted" : "solid"}
        onPress={() => signIn(credentials)}
      />
      <Section
        title={credentials.user.hasPassword ? "Forgotten your password?" : "Would you like a password?"}
        description="This is optional. An email link always works."
      >
        <FormPassword
          control={form.control}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD_INPUT}
        />
        <SubmitButton
          label="Set password"
          variant={hasTypedPassword ? "solid" : "tinted"}
          submission={submission}
        />
      </Section>
    </Page>
  );
}
