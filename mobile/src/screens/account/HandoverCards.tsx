import type { AccountDeletionPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Panel } from "../../components/Panel";
import { formatCount } from "../../format/numbers";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useChildExport } from "../../hooks/useChildExport";
import { useEndpointMutation } from "../../hooks/useEndpoint";

interface HandoverButtonProps {
  recipientName: string;
  consequence: string;
  onHandOver(): Promise<unknown>;
}

function HandoverButton({ recipientName, consequence, onHandOver }: HandoverButtonProps): ReactNode {
  const requestConfirmation = useConfirm();
  const label = `Hand over to ${recipientName}`;
  const submission = useAsyncAction(async () => {
    if (await requestConfirmation({ title: `${label}?`, message: consequence, confirmLabel: "Hand over" }))
      await onHandOver();
  });
  return <SubmitButton label={label} icon="swap-horizontal" variant="tinted" submission={submission} />;
}

export function OwnedChildCard({ child }: { child: AccountDeletionPreview["children"][number] }): ReactNode {
  const transferOwnership = useEndpointMutation(child.id, "transferOwnership");
  const exportSubmission = useChildExport(child.id, "json");
  const others =
    child.otherMemberCount > 0 ? `, for you and ${formatCount(child.otherMemberCount, "other member")}` : "";

  return (
    <Panel>
      <AppText variant="label">{child.firstName}'s record</AppText>
      <AppText tone="neutral">
        Every goal, session and post will be deleted{others}. To keep it,{" "}
        {child.candidates.length === 0 && "invite another parent and "}hand the circle over first.
      </AppText>
      {child.candidates.map(({ membershipId, displayName }) => (
        <HandoverButton
          key={membershipId}
          recipientName={displayName}
          consequence={`They will own ${child.firstName}'s circle and decide who sees what. Only they can hand it back.`}
          onHandOver={() =>
            transferOwnership.mutateAsync({ params: { id: child.id }, body: { membershipId } })
          }
        />
      ))}
      <SubmitButton
        label={`Export ${child.firstName}'s record`}
        icon="download-outline"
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
        You are its only admin, so it will close and its therapists will lose their assignments. To keep it
        open, make someone else an admin first.
      </AppText>
      {org.candidates.map(({ userId, displayName }) => (
        <HandoverButton
          key={userId}
          recipientName={displayName}
          consequence={`They will become an admin of ${org.name}.`}
          onHandOver={() =>
            updateOrgMember.mutateAsync({ params: { id: org.id, userId }, body: { role: "admin" } })
          }
        />
      ))}
    </Panel>
  );
}
