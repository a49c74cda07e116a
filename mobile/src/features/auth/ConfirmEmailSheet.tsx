import { addressSchema, codeBodySchema, type SendOutcome } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { hasErrorCode } from "../../api/requestError";
import { useAccount, useCredentials } from "../../auth/AccountProvider";
import { AppText } from "../../components/AppText";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT, EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { ResendActions } from "./ResendActions";

function AddressForm({ onDone }: { onDone(): void }): ReactNode {
  const { client, updateUser } = useAccount();
  const { email } = useCredentials().user;
  const { form, submission } = useSchemaForm(addressSchema, { email }, async (body) => {
    if (body.email === email) await client.callEndpoint("resendConfirmation", { body: {} });
    else await updateUser((await client.callEndpoint("updateAccount", { body })).user);
    onDone();
  });

  return (
    <>
      <FormInput
        control={form.control}
        name="email"
        label={t("auth.fields.email")}
        {...EMAIL_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("auth.confirmEmail.sendCode")} submission={submission} />
    </>
  );
}

export function isEmailUnconfirmedError(error: unknown): boolean {
  return hasErrorCode(error, "email-unconfirmed");
}

interface ConfirmEmailSheetProps {
  /** Continues the action that needed a confirmed address. */
  onConfirmed?(): void;
  onClose(): void;
}

export function ConfirmEmailSheet({ onConfirmed, onClose }: ConfirmEmailSheetProps): ReactNode {
  const { client, updateUser } = useAccount();
  const { email } = useCredentials().user;
  const [isChangingAddress, setIsChangingAddress] = useState(false);
  const { form, submission } = useSchemaForm(codeBodySchema, { code: "" }, async (body) => {
    await updateUser((await client.callEndpoint("confirmEmail", { body })).user);
    onClose();
    onConfirmed?.();
  });

  async function resendCode(onlyIfExpired: boolean): Promise<SendOutcome> {
    return (await client.callEndpoint("resendConfirmation", { body: { onlyIfExpired } })).outcome;
  }

  return (
    <ModalSheet title={t("auth.confirmEmail.title")} onClose={onClose}>
      {isChangingAddress ? (
        <AddressForm onDone={() => setIsChangingAddress(false)} />
      ) : (
        <>
          <AppText>{t("auth.confirmEmail.message", { email })}</AppText>
          <FormInput
            control={form.control}
            name="code"
            label={t("auth.fields.code")}
            {...CODE_INPUT}
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label={t("auth.confirmEmail.submit")} submission={submission} />
          <ResendActions
            onRenew={() => resendCode(true)}
            onResend={() => resendCode(false)}
            onChangeAddress={() => setIsChangingAddress(true)}
          />
        </>
      )}
    </ModalSheet>
  );
}
