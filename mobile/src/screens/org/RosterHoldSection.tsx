import type { ReactNode } from "react";
import { HeldMembersForm } from "../../features/members/HeldMembersForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useHolds } from "../../hooks/useHolds";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";

export function RosterHoldSection(): ReactNode {
  const { id } = useCurrentOrg();
  const hold = useHolds()?.rosters.find(({ orgId }) => orgId === id);
  const releaseHold = useEndpointMutation(null, "releaseRosterHold");
  if (!hold) return null;

  return (
    <HeldMembersForm
      key={id}
      backupDate={hold.backupDate}
      title={t("org.roster.holdQuestion")}
      members={hold.members.map((member) => ({
        ...member,
        description: `${t(`labels.role.${member.role}`)}, ${member.email}`,
      }))}
      footnote={t("org.roster.holdFootnote")}
      submitLabel={t("org.roster.holdSubmit")}
      onConfirm={(confirmedUserIds) =>
        releaseHold.mutateAsync({ params: { id }, body: { confirmedUserIds } })
      }
    />
  );
}
