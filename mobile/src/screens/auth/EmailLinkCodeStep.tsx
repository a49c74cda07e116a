import {
  EMAIL_CODE_LIFETIME_MINUTES,
  formatCode,
  linkCodesSchema,
  newProfileSchema,
  type EmailLinkInput,
  type EmailLinkSignIn,
  type SendOutcome,
} from "@inchstones/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import type { z } from "zod";
import { DisplayableError, hasErrorCode, RequestError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { FormCheckbox, FormInput } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { getDisplayNameProps } from "../../features/auth/fieldProps";
import { ResendActions } from "../../features/auth/ResendActions";
import { SecondFactorInput } from "../../features/auth/SecondFactorInput";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";

type CodeFields = Omit<EmailLinkInput, "email">;

const newAccountSchema = linkCodesSchema.extend(newProfileSchema.shape);

interface EmailLinkCodeStepProps {
  email: string;
  /** The code of an opened link, which is submitted at once. */
  linkCode: string | undefined;
  /** The request that led here sent no mail. */
  isSendLimited: boolean;
  onVerified(linkSignIn: EmailLinkSignIn): Promise<void>;
  onResend(): Promise<SendOutcome>;
  onChangeAddress(): void;
}

export function EmailLinkCodeStep({
  email,
  linkCode,
  isSendLimited,
  onVerified,
  onResend,
  onChangeAddress,
}: EmailLinkCodeStepProps): ReactNode {
  const { client } = useAccount();
  const deviceName = useDevice().modelName;
  // Only a valid code reveals whether the address is new or its account is waiting to be deleted.
  const [accountState, setAccountState] = useState<"profile-required" | "deletion-pending">();
  const [needsSecondFactor, setNeedsSecondFactor] = useState(false);
  const [unansweredCode, setUnansweredCode] = useState<string>();
  const schema: z.ZodType<CodeFields, CodeFields> =
    accountState === "profile-required" ? newAccountSchema : linkCodesSchema;

  const { form, submission } = useSchemaForm(
    schema,
    { code: linkCode ? formatCode(linkCode) : "", displayName: "", isAdult: false, secondFactorCode: "" },
    async (fields) => {
      try {
        const body = { ...fields, email, deviceName, cancelDeletion: accountState === "deletion-pending" };
        const linkSignIn = await client.callEndpoint("signInWithEmailLink", { body });
        if (linkSignIn) await onVerified(linkSignIn);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        const { code } = error;
        if (code === "second-factor-required" && !needsSecondFactor) return setNeedsSecondFactor(true);
        if (hasErrorCode(error, "network", "timeout")) setUnansweredCode(fields.code);
        const isMailedCodeInvalid = code === "invalid-code" && error.details[0]?.field === "code";
        if (isMailedCodeInvalid && fields.code === unansweredCode)
          throw new DisplayableError(t("auth.code.lostReply"));
        if (code !== "profile-required" && code !== "deletion-pending") throw error;
        setAccountState(code);
      }
    },
  );

  const submitForm = useEffectEvent(submission.submit);
  useEffect(() => {
    if (linkCode) submitForm();
  }, [linkCode]);

  const submitLabel = accountState
    ? { "profile-required": t("auth.createAccount"), "deletion-pending": t("auth.code.keepAccount") }[
        accountState
      ]
    : t("auth.signIn.submit");

  return (
    <Page
      title={t("auth.code.title")}
      subtitle={t("auth.code.subtitle", { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
    >
      <FormInput
        control={form.control}
        name="code"
        label={t("auth.fields.code")}
        {...CODE_INPUT}
        onSubmitEditing={submission.submit}
      />
      {needsSecondFactor && (
        <SecondFactorInput
          control={form.control}
          name="secondFactorCode"
          autoFocus
          onSubmitEditing={submission.submit}
        />
      )}
      {accountState === "profile-required" && (
        <>
          <Notice tone="accent" icon="sparkles-outline" message={t("auth.code.welcome")} />
          <FormInput control={form.control} name="displayName" {...getDisplayNameProps()} />
          <FormCheckbox control={form.control} name="isAdult" label={t("auth.fields.adult")} />
        </>
      )}
      {accountState === "deletion-pending" && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t("auth.code.deletionTitle")}
          message={t("auth.code.deletionMessage")}
        />
      )}
      <SubmitButton label={submitLabel} submission={submission} />
      <ResendActions isLimited={isSendLimited} onResend={onResend} onChangeAddress={onChangeAddress} />
    </Page>
  );
}
