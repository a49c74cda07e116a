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
        label="Email"
        {...EMAIL_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Send a code to this address" submission={submission} />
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
    <ModalSheet title="Confirm your email" onClose={onClose}>
      {isChangingAddress ? (
        <AddressForm onDone={() => setIsChangingAddress(false)} />
      ) : (
        <>
          <AppText>
            We sent a code to <AppText variant="label">{email}</AppText>. It makes sure that a child's record
            never goes to the wrong mailbox.
          </AppText>
          <FormInput
            control={form.control}
            name="code"
            label="Code"
            {...CODE_INPUT}
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Confirm" submission={submission} />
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
