import {
  passwordChangeSchema,
  type AccountStatus,
  type PasswordChangeInput,
  type SendOutcome,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import type { z } from "zod";
import { hasErrorCode } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormInput, FormPassword } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { SuccessNotice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { getNewPasswordProps } from "../../features/auth/fieldProps";
import { ResendActions } from "../../features/auth/ResendActions";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

/** What the user gives to show that the account is theirs. */
type Proof = "none" | "password" | "code";

const FORM_SCHEMAS: Record<Proof, z.ZodType<PasswordChangeInput, PasswordChangeInput>> = {
  none: passwordChangeSchema.pick({ newPassword: true }),
  password: passwordChangeSchema.omit({ code: true }),
  code: passwordChangeSchema.omit({ currentPassword: true }),
};

function PasswordForm({ account, onChanged }: { account: AccountStatus; onChanged(): void }): ReactNode {
  const { user, passwordResetUntil } = account;
  const { client, updateUser } = useAccount();
  const changePassword = useEndpointMutation(null, "changePassword");
  const [openedAt] = useState(useServerClock());
  const [wasPasswordRequired, setWasPasswordRequired] = useState(false);
  const [codeOutcome, setCodeOutcome] = useState<SendOutcome>();

  function selectProof(): Proof {
    if (codeOutcome) return "code";
    const isLinkFresh = passwordResetUntil !== null && openedAt < new Date(passwordResetUntil);
    return wasPasswordRequired || (user.hasPassword && !isLinkFresh) ? "password" : "none";
  }
  const proof = selectProof();

  const { form, submission } = useSchemaForm(
    FORM_SCHEMAS[proof],
    { currentPassword: "", code: "", newPassword: "" },
    async (body) => {
      try {
        await updateUser((await changePassword.mutateAsync({ body })).user);
        onChanged();
      } catch (error) {
        // The email link can go stale while the form is open.
        if (hasErrorCode(error, "wrong-password")) setWasPasswordRequired(true);
        throw error;
      }
    },
  );

  async function sendCode(): Promise<SendOutcome> {
    return (await client.callEndpoint("sendEmailLink", { body: { email: user.email } })).outcome;
  }
  const codeRequest = useAsyncAction(async () => {
    setCodeOutcome(await sendCode());
    form.clearErrors();
  });

  return (
    <>
      {proof === "password" && (
        <FormPassword
          control={form.control}
          name="currentPassword"
          label={t("account.password.current")}
          autoComplete="current-password"
        />
      )}
      {proof === "code" && (
        <FormInput
          control={form.control}
          name="code"
          label={t("auth.fields.code")}
          hint={t("account.password.codeHint", { email: user.email })}
          {...CODE_INPUT}
        />
      )}
      <FormPassword
        control={form.control}
        name="newPassword"
        label={t("auth.fields.newPassword")}
        {...getNewPasswordProps()}
      />
      <SubmitButton label={t("auth.setPassword")} submission={submission} />
      {proof === "password" && (
        <SubmitButton label={t("account.password.forgotten")} variant="plain" submission={codeRequest} />
      )}
      {proof === "code" && <ResendActions isLimited={codeOutcome === "limited"} onResend={sendCode} />}
    </>
  );
}

export function PasswordScreen({ navigation }: ScreenProps<"Password">): ReactNode {
  const accountQuery = useEndpointQuery(null, "getAccount", {});
  const [isChanged, setIsChanged] = useState(false);

  if (isChanged) {
    return (
      <Page title={t("auth.fields.password")}>
        <SuccessNotice message={t("account.password.changed")} />
        <ActionButton label={t("common.done")} onPress={navigation.goBack} />
      </Page>
    );
  }
  return (
    <Page title={t("auth.fields.password")} subtitle={t("account.password.subtitle")}>
      <QueryContent query={accountQuery}>
        {(account) => <PasswordForm account={account} onChanged={() => setIsChanged(true)} />}
      </QueryContent>
    </Page>
  );
}
