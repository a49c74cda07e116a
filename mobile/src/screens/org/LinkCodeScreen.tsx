import { formatCode } from "@inchstones/core";
import type { ReactNode } from "react";
import { CodePanel } from "../../components/CodePanel";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation, useRefresh } from "../../hooks/useEndpoint";
import { useAdminOrgs, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";

export function LinkCodeScreen(): ReactNode {
  const { id } = useCurrentOrg();
  // Read through the query, which refetches on mount, because another admin may have replaced the code.
  const linkCode = useAdminOrgs().find((org) => org.id === id)?.linkCode;
  const refreshData = useRefresh(null);
  const replaceLinkCode = useEndpointMutation(null, "replaceLinkCode");

  const replacement = useConfirmedAction(
    {
      title: t("org.linkCode.replaceTitle"),
      message: t("org.linkCode.replaceMessage"),
      confirmLabel: t("org.linkCode.replaceConfirm"),
      isDestructive: true,
    },
    () => replaceLinkCode.mutateAsync({ params: { id }, body: { replacedCode: linkCode } }),
  );

  return (
    <Page title={t("circle.link.code")} subtitle={t("org.linkCode.subtitle")} onRefresh={refreshData}>
      {linkCode ? (
        <CodePanel
          key={linkCode}
          code={linkCode}
          qrValue={formatCode(linkCode)}
          qrLabel={t("org.linkCode.qrLabel")}
        />
      ) : null}
      <SubmitButton
        label={t("org.linkCode.replace")}
        icon="refresh"
        variant="tinted"
        tone="danger"
        submission={replacement}
      />
    </Page>
  );
}
