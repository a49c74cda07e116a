import { codeBodySchema, emailField, type AccountProof } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT, EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { ProofForm } from "../../features/auth/ProofForm";
import { OutcomePage } from "../../features/security/OutcomePage";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

/** `email` is unknown if the app was restarted after the request. */
function CodeStep({ email, onRestart }: { email: string | undefined; onRestart(): void }): ReactNode {
  const { updateUser } = useAccount();
  const confirmChange = useEndpointMutation(null, "confirmAddressChange");
  const { form, submission } = useSchemaForm(codeBodySchema, { code: "" }, async (body) =>
    updateUser((await confirmChange.mutateAsync({ body })).user),
  );

  if (confirmChange.isSuccess)
    return (
      <OutcomePage
        title={t("security.email.title")}
        message={t("security.email.changed", { email: confirmChange.data.user.email })}
      />
    );
  return (
    <Page
      title={t("security.email.title")}
      subtitle={email ? t("security.email.codeMessage", { email }) : t("security.email.earlierCodeMessage")}
    >
      <FormInput
        control={form.control}
        name="code"
        label={t("auth.fields.code")}
        {...CODE_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("security.email.confirm")} submission={submission} />
      <ActionButton label={t("security.email.restart")} variant="plain" onPress={onRestart} />
    </Page>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const { client } = useAccount();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const [isTypingCode, setIsTypingCode] = useState(false);

  async function requestChange(proof: AccountProof, email: string): Promise<void> {
    await client.callEndpoint("requestAddressChange", { body: { ...proof, email } });
    setRequestedEmail(email);
    setIsTypingCode(true);
  }

  if (isTypingCode) return <CodeStep email={requestedEmail} onRestart={() => setIsTypingCode(false)} />;
  return (
    <Page title={t("security.email.title")} subtitle={t("security.email.subtitle")}>
      <ProofForm
        field={{
          name: "email",
          schema: emailField,
          render: (props) => <FormInput {...props} label={t("security.email.label")} {...EMAIL_INPUT} />,
        }}
        submitLabel={t("auth.confirmEmail.sendCode")}
        onSubmit={requestChange}
      />
      <ActionButton label={t("auth.hasCode")} variant="plain" onPress={() => setIsTypingCode(true)} />
    </Page>
  );
}
