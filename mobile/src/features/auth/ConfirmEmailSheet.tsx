import {
  addressSchema,
  formatCode,
  linkCodesSchema,
  type MessageKey,
  type SendOutcome,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import type { z } from "zod";
import { DisplayableError, hasErrorCode, RequestError } from "../../api/requestError";
import { useAccount, useCredentials } from "../../auth/AccountProvider";
import { usePendingLinks } from "../../auth/PendingLinkProvider";
import { AppText } from "../../components/AppText";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT, EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useDevice } from "../../device/DeviceContext";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { ResendActions } from "./ResendActions";
import { SecondFactorInput } from "./SecondFactorInput";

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

function hasErrorKey(error: unknown, key: MessageKey): boolean {
  return error instanceof RequestError && error.body?.key === key;
}

interface ConfirmEmailSheetProps {
  /** Continues the action that needed a confirmed address. */
  onConfirmed?(): void;
  /** The code of an opened link. */
  linkCode?: string;
  onClose(): void;
}

export function ConfirmEmailSheet({ onConfirmed, linkCode, onClose }: ConfirmEmailSheetProps): ReactNode {
  const { client, updateUser, signIn } = useAccount();
  const { email } = useCredentials().user;
  const deviceName = useDevice().modelName;
  const [isChangingAddress, setIsChangingAddress] = useState(false);
  const [needsSecondFactor, setNeedsSecondFactor] = useState(false);

  async function openExistingAccount(codes: z.output<typeof linkCodesSchema>): Promise<void> {
    try {
      const linkSignIn = await client.callEndpoint("signInWithEmailLink", {
        body: { ...codes, email, deviceName },
      });
      onClose();
      if (linkSignIn) await signIn({ token: linkSignIn.token, user: linkSignIn.user });
    } catch (error) {
      if (hasErrorCode(error, "deletion-pending") || hasErrorKey(error, "errors.invalidCode"))
        throw new DisplayableError(t("security.errors.accountExists"));
      if (needsSecondFactor || !hasErrorCode(error, "second-factor-required")) throw error;
      setNeedsSecondFactor(true);
    }
  }

  const defaultValues = { code: linkCode ? formatCode(linkCode) : "", secondFactorCode: "" };
  const { form, submission } = useSchemaForm(linkCodesSchema, defaultValues, async (codes) => {
    try {
      await updateUser((await client.callEndpoint("confirmEmail", { body: { code: codes.code } })).user);
    } catch (error) {
      if (hasErrorKey(error, "security.errors.accountExists")) return openExistingAccount(codes);
      throw error;
    }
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
          {needsSecondFactor && (
            <SecondFactorInput control={form.control} name="secondFactorCode" autoFocus />
          )}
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

/** Takes the link that is mailed to someone who signed up with an address that already has an account. */
export function ExistingAccountLink(): ReactNode {
  const { codes, clearCode } = usePendingLinks();
  const linkCode = codes["sign-in"];
  return linkCode ? (
    <ConfirmEmailSheet key={linkCode} linkCode={linkCode} onClose={() => clearCode("sign-in")} />
  ) : null;
}
