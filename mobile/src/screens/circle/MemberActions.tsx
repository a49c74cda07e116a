import { canBecomeOwner, type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Section } from "../../components/Section";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";

export function MemberActions({ member, onDone }: { member: Member; onDone(): void }): ReactNode {
  const { id, firstName } = useCurrentChild();
  const requestConfirmation = useConfirm();
  const transferOwnership = useEndpointMutation(id, "transferOwnership");
  const removeMember = useEndpointMutation(id, "removeMember");

  const transfer = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Hand over to ${member.displayName}?`,
      message: `They will own ${firstName}'s circle, see everything and decide who is in it, including you. You stay as a parent with full access, and pending invites are withdrawn. Only they can hand it back.`,
      confirmLabel: "Hand over",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await transferOwnership.mutateAsync({ params: { id }, body: { membershipId: member.id } });
    onDone();
  });

  const removal = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.displayName}?`,
      message: `Their access ends at once. The sessions and posts they wrote stay in ${firstName}'s record.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync({ params: { id, membershipId: member.id } });
    onDone();
  });

  return (
    <Section title="Membership">
      {canBecomeOwner(member) && (
        <SubmitButton
          label="Hand over the circle"
          icon="key-outline"
          variant="tinted"
          submission={transfer}
        />
      )}
      <SubmitButton
        label="Remove from circle"
        icon="person-remove-outline"
        variant="tinted"
        tone="danger"
        submission={removal}
      />
    </Section>
  );
}
