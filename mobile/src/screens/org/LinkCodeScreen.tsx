import { formatCode } from "@inchstones/core";
import type { ReactNode } from "react";
import { CodePanel } from "../../components/CodePanel";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation, useRefresh } from "../../hooks/useEndpoint";
import { useAdminOrgs, useCurrentOrg } from "../../hooks/useOrgs";

export function LinkCodeScreen(): ReactNode {
  const { id } = useCurrentOrg();
  // Read through the query, which refetches on mount, because another admin may have replaced the code.
  const linkCode = useAdminOrgs().find((org) => org.id === id)?.linkCode;
  const refreshData = useRefresh(null);
  const requestConfirmation = useConfirm();
  const replaceLinkCode = useEndpointMutation(null, "replaceLinkCode");

  const replacement = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Replace the link code?",
      message:
        "The current code stops working, printed copies too. Families who have already linked stay linked.",
      confirmLabel: "Replace code",
      isDestructive: true,
    });
    if (isConfirmed) await replaceLinkCode.mutateAsync({ params: { id }, body: { replacedCode: linkCode } });
  });

  return (
    <Page
      title="Link code"
      subtitle="A parent opens their child's Circle, chooses Link an organisation, and scans or types this. Every family uses the same code."
      onRefresh={refreshData}
    >
      {linkCode ? (
        <CodePanel key={linkCode} code={linkCode} qrValue={formatCode(linkCode)} qrLabel="Link QR code" />
      ) : null}
      <SubmitButton
        label="Replace this code"
        icon="refresh"
        variant="tinted"
        tone="danger"
        submission={replacement}
      />
    </Page>
  );
}
