import type { AccountDeletionPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Panel } from "../../components/Panel";
import { forceLeftToRight } from "../../format/names";
import { formatCount } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useChildExport } from "../../hooks/useChildExport";
import { useEndpointMutation } from "../../hooks/useEndpoint";

interface TransferButtonProps {
  recipientName: string;
  confirmationMessage: string;
  onTransfer(): Promise<unknown>;
}

function TransferButton({ recipientName, confirmationMessage, onTransfer }: TransferButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const label = `Hand over to ${recipientName}`;
  const submission = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: confirmationMessage,
      confirmLabel: "Hand over",
      isDestructive: true,
    });
    if (isConfirmed) await onTransfer();
  });
  return <SubmitButton label={label} icon="key-outline" variant="tinted" submission={submission} />;
}

export function OwnedChildCard({ child }: { child: AccountDeletionPreview["children"][number] }): ReactNode {
  const transferOwnership = useEndpointMutation(child.id, "transferOwnership");
  const exportSubmission = useChildExport(child.id, "json");
  const otherMembersText =
    child.otherMemberCount > 0 ? `, for you and ${formatCount(child.otherMemberCount, "other member")}` : "";

  return (
    <Panel>
      <AppText variant="label">{forceLeftToRight(`${child.firstName}'s record`)}</AppText>
      <AppText tone="neutral">
        Every goal, session and post will be deleted{otherMembersText}. To keep it,{" "}
        {child.candidates.length === 0 && "invite another parent and "}hand the circle over first.
      </AppText>
      {child.candidates.map(({ membershipId, displayName }) => (
        <TransferButton
          key={membershipId}
          recipientName={displayName}
          confirmationMessage={`They will own ${child.firstName}'s circle and decide who sees what. Only they can hand it back. If you wrote posts there, you choose next whether they stay.`}
          onTransfer={() =>
            transferOwnership.mutateAsync({ params: { id: child.id }, body: { membershipId } })
          }
        />
      ))}
      <SubmitButton
        label={`Export ${child.firstName}'s record`}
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
      <AppText tone="neutral">
        You are its only admin, so it will close straight away and its therapists will lose their assignments.
        Cancelling won't reopen it. To keep it open, make someone else an admin first.
      </AppText>
      {org.candidates.map(({ userId, displayName }) => (
        <TransferButton
          key={userId}
          recipientName={displayName}
          confirmationMessage={`They will become an admin of ${org.name}.`}
          onTransfer={() =>
            updateOrgMember.mutateAsync({ params: { id: org.id, userId }, body: { role: "admin" } })
          }
        />
      ))}
    </Panel>
  );
}
