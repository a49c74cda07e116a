import { codeBodySchema, formatCode, type InvitePreview } from "@inchstones/core";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { RequestError } from "../../api/requestError";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { ConfirmEmailSheet } from "../auth/ConfirmEmailSheet";
import { ScanInvitePage } from "./ScanInvitePage";

export interface PreviewedInvite extends InvitePreview {
  code: string;
}

interface InviteCodeStepProps {
  /** The code of an opened link, which is submitted on mount. */
  linkCode: string | undefined;
  onPreviewed(invite: PreviewedInvite): void;
}

export function InviteCodeStep({ linkCode, onPreviewed }: InviteCodeStepProps): ReactNode {
  const { client } = useAccount();
  const [isScanning, setIsScanning] = useState(false);
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const { form, submission } = useSchemaForm(codeBodySchema, { code: "" }, async ({ code }) => {
    try {
      const { invite } = await client.callEndpoint("previewInvite", { body: { code } });
      onPreviewed({ ...invite, code });
    } catch (error) {
      if (!(error instanceof RequestError && error.code === "email-unconfirmed")) throw error;
      setIsConfirmingEmail(true);
    }
  });

  function submitCode(code: string): void {
    setIsScanning(false);
    form.setValue("code", formatCode(code));
    submission.submit();
  }

  const submitLinkCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (linkCode) submitLinkCode(linkCode);
  }, [linkCode]);

  if (isScanning) return <ScanInvitePage onCodeScanned={submitCode} onClose={() => setIsScanning(false)} />;
  return (
    <Page
      title="Accept an invite"
      subtitle="Type the code from your email, or scan it from the other person's phone."
    >
      <FormInput
        control={form.control}
        name="code"
        label="Invite code"
        {...CODE_INPUT}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Continue" submission={{ ...submission, hasFieldErrors: false }} />
      <ActionButton
        label="Scan a QR code"
        icon="qr-code-outline"
        variant="tinted"
        onPress={() => setIsScanning(true)}
      />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={submission.submit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </Page>
  );
}
