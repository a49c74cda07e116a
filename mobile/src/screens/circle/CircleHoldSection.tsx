import { ROLE_LABELS } from "@inchstones/core";
import type { ReactNode } from "react";
import { describeAccess } from "../../features/members/accessText";
import { HeldMembersForm } from "../../features/members/HeldMembersForm";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCircleHold } from "../../hooks/useHolds";

export function CircleHoldSection(): ReactNode {
  const { id } = useCurrentChild();
  const areas = useCareAreas();
  const hold = useCircleHold(id);
  const releaseHold = useEndpointMutation(id, "releaseCircleHold");
  if (!hold) return null;

  return (
    <HeldMembersForm
      backupDate={hold.backupDate}
      title="Who is still in the circle?"
      members={hold.members.map((member) => ({
        ...member,
        description: `${ROLE_LABELS[member.role]}. ${describeAccess(member.access, member.areaScope, areas)}`,
      }))}
      footnote={
        hold.orgNames.length > 0
          ? `Also linked: ${hold.orgNames.join(", ")}. If you had ended or changed a link, do that again below before you confirm. An organisation's therapists come back once it has confirmed them too.`
          : undefined
      }
      submitLabel="Confirm circle"
      onConfirm={(confirmedUserIds) =>
        releaseHold.mutateAsync({ params: { id }, body: { confirmedUserIds } })
      }
    />
  );
}
