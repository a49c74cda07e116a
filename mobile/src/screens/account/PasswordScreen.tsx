import { passwordChangeSchema } from "@inchstones/core";
import type { ReactNode } from "react";
import { useAccount, useCredentials } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormPassword } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { SuccessNotice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { NEW_PASSWORD_INPUT } from "../auth/fieldProps";

export function PasswordScreen({ navigation }: ScreenProps<"Password">): ReactNode {
  const { updateUser } = useAccount();
  const { hasPassword } = useCredentials().user;
  const changePassword = useEndpointMutation(null, "changePassword");
  const { form, submission } = useSchemaForm(
    passwordChangeSchema,
    hasPassword ? { currentPassword: "", newPassword: "" } : { newPassword: "" },
    async (body) => updateUser((await changePassword.mutateAsync({ body })).user),
  );

  if (changePassword.isSuccess) {
    return (
      <Page title="Password">
        <SuccessNotice message="Your new password is set, and your other phones are signed out." />
        <ActionButton label="Done" onPress={navigation.goBack} />
      </Page>
    );
  }
  return (
    <Page title="Password" subtitle="A new password signs you out on your other phones.">
      {hasPassword && (
        <FormPassword
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Forgotten it? Sign out, then sign in with an email link."
          autoComplete="current-password"
        />
      )}
      <FormPassword control={form.control} name="newPassword" label="New password" {...NEW_PASSWORD_INPUT} />
      <SubmitButton label="Set password" submission={submission} />
    </Page>
  );
}
