import { codeField, formatCode, linkCodeBodySchema } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { ActionButton } from "../../components/ActionButton";
import { FormInput } from "../../components/form/FormFields";
import { CODE_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { ScanCodeSheet } from "../../components/ScanCodeSheet";
import { useCurrentChild } from "../../hooks/useChildren";
import { useSchemaForm } from "../../hooks/useSchemaForm";

export interface PreviewedOrg {
  name: string;
  linkCode: string;
}

export function LinkCodeStep({ onPreviewed }: { onPreviewed(org: PreviewedOrg): void }): ReactNode {
  const { client } = useAccount();
  const { id } = useCurrentChild();
  const [isScanning, setIsScanning] = useState(false);
  const { form, submission } = useSchemaForm(linkCodeBodySchema, { linkCode: "" }, async (body) => {
    const { org } = await client.callEndpoint("previewOrgLink", { params: { id }, body });
    onPreviewed({ name: org.name, linkCode: body.linkCode });
  });

  function submitScannedCode(linkCode: string): void {
    setIsScanning(false);
    form.setValue("linkCode", formatCode(linkCode));
    submission.submit();
  }

  return (
    <Page
      title="Link an organisation"
      subtitle="Ask your clinic for its Inchstones link code. Nothing is shared until you confirm on the next step."
    >
      <FormInput
        control={form.control}
        name="linkCode"
        label="Link code"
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
      {isScanning && (
        <ScanCodeSheet
          title="Scan the link code"
          hint="Point the camera at the organisation's QR code."
          parseCode={(text) => codeField.safeParse(text).data}
          wrongCodeMessage="That QR code is not an organisation's link code."
          onCodeScanned={submitScannedCode}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Page>
  );
}
