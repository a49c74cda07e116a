import { ROSTER_ROLE_LABELS } from "@inchstones/core";
import type { ReactNode } from "react";
import { HeldMembersForm } from "../../features/members/HeldMembersForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useHolds } from "../../hooks/useHolds";
import { useCurrentOrg } from "../../hooks/useOrgs";

export function RosterHoldSection(): ReactNode {
  const { id } = useCurrentOrg();
  const hold = useHolds()?.rosters.find(({ orgId }) => orgId === id);
  const releaseHold = useEndpointMutation(null, "releaseRosterHold");
  if (!hold) return null;

  return (
    <HeldMembersForm
      key={id}
      backupDate={hold.backupDate}
      title="Who is still on the roster?"
      members={hold.members.map((member) => ({
        ...member,
        description: `${ROSTER_ROLE_LABELS[member.role]}, ${member.email}`,
      }))}
      footnote="Assignments are as they were on that date, so check those next."
      submitLabel="Confirm roster"
      onConfirm={(confirmedUserIds) =>
        releaseHold.mutateAsync({ params: { id }, body: { confirmedUserIds } })
      }
    />
  );
}
