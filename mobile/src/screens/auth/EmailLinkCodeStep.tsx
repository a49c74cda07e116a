import {
  codeBodySchema,
  EMAIL_CODE_LIFETIME_MINUTES,
  formatCode,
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
import { ADULT_LABEL, DISPLAY_NAME_INPUT } from "../../features/auth/fieldProps";
import { ResendActions } from "../../features/auth/ResendActions";
import { useSchemaForm } from "../../hooks/useSchemaForm";

type CodeFields = Omit<EmailLinkInput, "email">;

const newAccountSchema = codeBodySchema.extend(newProfileSchema.shape);

const LOST_REPLY_MESSAGE =
  "That code may have been used up just as the connection dropped. Tap Send again for a fresh one.";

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
  // Only a valid code reveals whether the address is new or its account is waiting to be deleted.
  const [accountState, setAccountState] = useState<"profile-required" | "deletion-pending">();
  const [unansweredCode, setUnansweredCode] = useState<string>();
  const schema: z.ZodType<CodeFields, CodeFields> =
    accountState === "profile-required" ? newAccountSchema : codeBodySchema;

  const { form, submission } = useSchemaForm(
    schema,
    { code: linkCode ? formatCode(linkCode) : "", displayName: "", isAdult: false },
    async (fields) => {
      try {
        const body = { ...fields, email, cancelDeletion: accountState === "deletion-pending" };
        const linkSignIn = await client.callEndpoint("signInWithEmailLink", { body });
        if (linkSignIn) await onVerified(linkSignIn);
      } catch (error) {
        const code = error instanceof RequestError && error.code;
        if (hasErrorCode(error, "network", "timeout")) setUnansweredCode(fields.code);
        if (code === "invalid-code" && fields.code === unansweredCode)
          throw new DisplayableError(LOST_REPLY_MESSAGE);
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
    ? { "profile-required": "Create account", "deletion-pending": "Keep my account" }[accountState]
    : "Sign in";

  return (
    <Page
      title="Check your email"
      subtitle={`Open the link we sent to ${email}, or type its code here. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <FormInput
        control={form.control}
        name="code"
        label="Code"
        {...CODE_INPUT}
        onSubmitEditing={submission.submit}
      />
      {accountState === "profile-required" && (
        <>
          <Notice
            tone="accent"
            icon="sparkles-outline"
            message="Welcome! Two more things and your account is ready."
          />
          <FormInput control={form.control} name="displayName" {...DISPLAY_NAME_INPUT} />
          <FormCheckbox control={form.control} name="isAdult" label={ADULT_LABEL} />
        </>
      )}
      {accountState === "deletion-pending" && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="This account is waiting to be deleted"
          message="You can cancel the deletion and get back your account, your children's records and any circles you haven't been removed from. To let it go ahead, just go back."
        />
      )}
      <SubmitButton label={submitLabel} submission={submission} />
      <ResendActions isLimited={isSendLimited} onResend={onResend} onChangeAddress={onChangeAddress} />
    </Page>
  );
}
