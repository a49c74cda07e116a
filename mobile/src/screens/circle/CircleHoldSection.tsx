import type { ReactNode } from "react";
import { describeAccess, describeEndDate } from "../../features/members/accessText";
import { HeldMembersForm } from "../../features/members/HeldMembersForm";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCircleHold } from "../../hooks/useHolds";
import { t } from "../../i18n";

export function CircleHoldSection(): ReactNode {
  const { id } = useCurrentChild();
  const areas = useCareAreas();
  const hold = useCircleHold(id);
  const releaseHold = useEndpointMutation(id, "releaseCircleHold");
  if (!hold) return null;

  return (
    <HeldMembersForm
      backupDate={hold.backupDate}
      title={t("circle.hold.question")}
      members={hold.members.map((member) => ({
        ...member,
        description: [
          t(`labels.role.${member.role}`),
          member.endsOn && describeEndDate(member.endsOn),
          describeAccess(member.access, member.areaScope, areas),
        ]
          .filter(Boolean)
          .join(". "),
      }))}
      footnote={
        hold.orgNames.length > 0 ? t("circle.hold.linkedOrgs", { orgs: hold.orgNames.join(", ") }) : undefined
      }
      submitLabel={t("circle.hold.submit")}
      onConfirm={(confirmedUserIds) =>
        releaseHold.mutateAsync({ params: { id }, body: { confirmedUserIds } })
      }
    />
  );
}
