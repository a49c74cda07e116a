import {
  accountProofSchema,
  type AccountProof,
  type AccountStatus,
  type SendOutcome,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import type { Control } from "react-hook-form";
import { z } from "zod";
import { hasErrorCode } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { FormInput, FormPassword } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { QueryContent } from "../../components/QueryContent";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { ResendActions } from "./ResendActions";

type Values = Record<string, string>;

interface ProofFormProps {
  /** The form's own field, if it has one. `name` is the request's. */
  field?: {
    name: string;
    schema: z.ZodType<string, string>;
    render(props: { control: Control<Values>; name: string }): ReactNode;
  };
  /** What the request calls the fields of the proof. */
  proofNames?: Record<keyof AccountProof, string>;
  submitLabel: string;
  onSubmit(proof: AccountProof, fieldValue: string): Promise<unknown>;
}

function LoadedProofForm({
  account: { user, passwordResetUntil },
  field,
  proofNames = { password: "password", emailCode: "emailCode" },
  submitLabel,
  onSubmit,
}: ProofFormProps & { account: AccountStatus }): ReactNode {
  const { client } = useAccount();
  const [openedAt] = useState(useServerClock());
  const [wasProofRefused, setWasProofRefused] = useState(false);
  const [codeOutcome, setCodeOutcome] = useState<SendOutcome>();
  const isLinkFresh =
    !wasProofRefused && passwordResetUntil !== null && openedAt < new Date(passwordResetUntil);

  function selectMethod(): keyof AccountProof | undefined {
    if (codeOutcome) return "emailCode";
    return user.hasPassword && !isLinkFresh ? "password" : undefined;
  }
  const method = selectMethod();

  const shape: Record<string, z.ZodType<string, string>> = {
    ...(method && { [proofNames[method]]: accountProofSchema.shape[method].unwrap() }),
    ...(field && { [field.name]: field.schema }),
  };
  const defaultValues = {
    [proofNames.password]: "",
    [proofNames.emailCode]: "",
    ...(field && { [field.name]: "" }),
  };
  const { form, submission } = useSchemaForm<Values, Values>(
    z.object(shape),
    defaultValues,
    async (values) => {
      try {
        await onSubmit(
          method ? { [method]: values[proofNames[method]] } : {},
          field ? values[field.name]! : "",
        );
      } catch (error) {
        // The email link can go stale while the form is open.
        if (hasErrorCode(error, "wrong-password")) setWasProofRefused(true);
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

  if (!method && !isLinkFresh) {
    return (
      <>
        <Notice
          tone="accent"
          icon="mail-outline"
          message={t("security.proof.message", { email: user.email })}
        />
        <SubmitButton label={t("security.proof.sendCode")} submission={codeRequest} />
      </>
    );
  }
  return (
    <>
      {method === "password" && (
        <FormPassword
          control={form.control}
          name={proofNames.password}
          label={t("account.password.current")}
          autoComplete="current-password"
        />
      )}
      {method === "emailCode" && (
        <FormInput
          control={form.control}
          name={proofNames.emailCode}
          label={t("auth.fields.code")}
          hint={t("account.password.codeHint", { email: user.email })}
          {...CODE_INPUT}
        />
      )}
      {field?.render({ control: form.control, name: field.name })}
      <SubmitButton label={submitLabel} submission={submission} />
      {method === "password" && (
        <SubmitButton label={t("account.password.forgotten")} variant="plain" submission={codeRequest} />
      )}
      {method === "emailCode" && <ResendActions isLimited={codeOutcome === "limited"} onResend={sendCode} />}
    </>
  );
}

/** A form that also asks for the password or a mailed code, unless an email link has just proven the account. */
export function ProofForm(props: ProofFormProps): ReactNode {
  const query = useEndpointQuery(null, "getAccount", {});
  return (
    <QueryContent query={query}>{(account) => <LoadedProofForm {...props} account={account} />}</QueryContent>
  );
}
