import { passwordChangeSchema, type AccountProof } from "@inchstones/core";
import type { ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { FormPassword } from "../../components/form/FormFields";
import { Page } from "../../components/Page";
import { getNewPasswordProps } from "../../features/auth/fieldProps";
import { ProofForm } from "../../features/auth/ProofForm";
import { OutcomePage } from "../../features/security/OutcomePage";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function PasswordScreen(): ReactNode {
  const { updateUser } = useAccount();
  const changePassword = useEndpointMutation(null, "changePassword");

  async function savePassword({ password, emailCode }: AccountProof, newPassword: string): Promise<void> {
    const body = { currentPassword: password, code: emailCode, newPassword };
    await updateUser((await changePassword.mutateAsync({ body })).user);
  }

  if (changePassword.isSuccess)
    return <OutcomePage title={t("auth.fields.password")} message={t("account.password.changed")} />;
  return (
    <Page title={t("auth.fields.password")} subtitle={t("account.password.subtitle")}>
      <ProofForm
        field={{
          name: "newPassword",
          schema: passwordChangeSchema.shape.newPassword,
          render: (props) => (
            <FormPassword {...props} label={t("auth.fields.newPassword")} {...getNewPasswordProps()} />
          ),
        }}
        proofNames={{ password: "currentPassword", emailCode: "code" }}
        submitLabel={t("auth.setPassword")}
        onSubmit={savePassword}
      />
    </Page>
  );
}
