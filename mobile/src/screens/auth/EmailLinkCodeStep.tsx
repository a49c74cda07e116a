import {
  codeBodySchema,
  formatCode,
  newProfileSchema,
  type Credentials,
  type EmailLinkInput,
} from "@inchstones/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import type { z } from "zod";
import { RequestError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { FormCheckbox, FormInput } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { ADULT_LABEL, DISPLAY_NAME_INPUT } from "./fieldProps";
import { ResendActions } from "./ResendActions";

type CodeFields = Omit<EmailLinkInput, "email">;

const newAccountSchema = codeBodySchema.extend(newProfileSchema.shape);

interface EmailLinkCodeStepProps {
  email: string;
  /** The code of an opened link, which is submitted at once. */
  linkCode: string | undefined;
  onVerified(credentials: Credentials): Promise<void>;
  onResend(): Promise<void>;
  onChangeAddress(): void;
}

export function EmailLinkCodeStep({
  email,
  linkCode,
  onVerified,
  onResend,
  onChangeAddress,
}: EmailLinkCodeStepProps): ReactNode {
  const { client } = useAccount();
  // Only a valid code reveals whether the address is new or its account is waiting to be deleted.
  const [accountState, setAccountState] = useState<"profile-required" | "deletion-pending">();
  const schema: z.ZodType<CodeFields, CodeFields> =
    accountState === "profile-required" ? newAccountSchema : codeBodySchema;

  const { form, submission } = useSchemaForm(
    schema,
    { code: linkCode ? formatCode(linkCode) : "", displayName: "", isAdult: false },
    async (fields) => {
      try {
        const body = { ...fields, email, cancelDeletion: accountState === "deletion-pending" };
        const credentials = await client.callEndpoint("signInWithEmailLink", { body });
        if (credentials) await onVerified(credentials);
      } catch (error) {
        const code = error instanceof RequestError && error.code;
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
      subtitle={`Open the link we sent to ${email}, or type its code here. It works for 10 minutes.`}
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
          message="You can cancel the deletion and get your account and your children's records back. To let it go ahead, just go back."
        />
      )}
      <SubmitButton label={submitLabel} submission={submission} />
      <ResendActions onResend={onResend} onChangeAddress={onChangeAddress} />
    </Page>
  );
}
