import type { AccountDeletionPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Panel } from "../../components/Panel";
import { forceLeftToRight } from "../../format/names";
import { useChildExport } from "../../hooks/useChildExport";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

interface TransferButtonProps {
  recipientName: string;
  confirmationMessage: string;
  onTransfer(): Promise<unknown>;
}

function TransferButton({ recipientName, confirmationMessage, onTransfer }: TransferButtonProps): ReactNode {
  const label = t("account.handover.action", { name: recipientName });
  const submission = useConfirmedAction(
    {
      title: t("account.handover.title", { name: recipientName }),
      message: confirmationMessage,
      confirmLabel: t("account.handover.confirm"),
      isDestructive: true,
    },
    onTransfer,
  );
  return <SubmitButton label={label} icon="key-outline" variant="tinted" submission={submission} />;
}

export function OwnedChildCard({ child }: { child: AccountDeletionPreview["children"][number] }): ReactNode {
  const transferOwnership = useEndpointMutation(child.id, "transferOwnership");
  const exportSubmission = useChildExport(child.id, "json");
  const count = child.otherMemberCount;

  return (
    <Panel>
      <AppText variant="label">
        {forceLeftToRight(t("account.handover.record", { child: child.firstName }))}
      </AppText>
      <AppText tone="neutral">
        {count > 0 ? t("account.handover.sharedLoss", { count }) : t("account.handover.loss")}{" "}
        {t(child.candidates.length > 0 ? "account.handover.advice" : "account.handover.inviteAdvice")}
      </AppText>
      {child.candidates.map(({ membershipId, displayName }) => (
        <TransferButton
          key={membershipId}
          recipientName={displayName}
          confirmationMessage={t("account.handover.circleMessage", { child: child.firstName })}
          onTransfer={() =>
            transferOwnership.mutateAsync({ params: { id: child.id }, body: { membershipId } })
          }
        />
      ))}
      <SubmitButton
        label={t("account.handover.export", { child: child.firstName })}
        icon="share-outline"
        variant="tinted"
        tone="neutral"
        submission={exportSubmission}
      />
    </Panel>
  );
}

export function SoleAdminOrgCard({ org }: { org: AccountDeletionPreview["orgs"][number] }): ReactNode {
  const updateOrgMember = useEndpointMutation(null, "updateOrgMember");
  return (
    <Panel>
      <AppText variant="label">{org.name}</AppText>
      <AppText tone="neutral">{t("account.handover.soleAdmin")}</AppText>
      {org.candidates.map(({ userId, displayName }) => (
        <TransferButton
          key={userId}
          recipientName={displayName}
          confirmationMessage={t("account.handover.orgMessage", { org: org.name })}
          onTransfer={() =>
            updateOrgMember.mutateAsync({ params: { id: org.id, userId }, body: { role: "admin" } })
          }
        />
      ))}
    </Panel>
  );
}
