import { canBecomeOwner, type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Section } from "../../components/Section";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

export function MemberActions({ member, onDone }: { member: Member; onDone(): void }): ReactNode {
  const { id, firstName } = useCurrentChild();
  const transferOwnership = useEndpointMutation(id, "transferOwnership");
  const removeMember = useEndpointMutation(id, "removeMember");

  const transfer = useConfirmedAction(
    {
      title: t("circle.member.handOverTitle", { name: member.displayName }),
      message: t("circle.member.handOverMessage", { child: firstName }),
      confirmLabel: t("account.handover.confirm"),
      isDestructive: true,
    },
    async () => {
      await transferOwnership.mutateAsync({ params: { id }, body: { membershipId: member.id } });
      onDone();
    },
  );

  const removal = useConfirmedAction(
    {
      title: t("circle.member.removeTitle", { name: member.displayName }),
      message: t("circle.member.removeMessage", { child: firstName }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    },
    async () => {
      await removeMember.mutateAsync({ params: { id, membershipId: member.id } });
      onDone();
    },
  );

  return (
    <Section title={t("circle.member.membership")}>
      {canBecomeOwner(member) && (
        <SubmitButton
          label={t("circle.member.handOver")}
          icon="key-outline"
          variant="tinted"
          submission={transfer}
        />
      )}
      <SubmitButton
        label={t("circle.member.remove")}
        icon="person-remove-outline"
        variant="tinted"
        tone="danger"
        submission={removal}
      />
    </Section>
  );
}
