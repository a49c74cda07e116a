import { isParent, type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { getErrorMessage } from "../../api/requestError";
import { ErrorNotice } from "../../components/Notice";
import { SwitchCard } from "../../components/SwitchCard";
import { useEndpointMutation, useEndpointQuery } from "../../hooks/useEndpoint";
import { t } from "../../i18n";

/** The owner's switch for one member. It is absent for a parent, who sees every visit, and while there are none. */
export function TimetableShareRow({ member }: { member: Member }): ReactNode {
  const { id: membershipId, childId } = member;
  const list = useEndpointQuery(childId, "listAppointments", { params: { id: childId } }).data;
  const share = useEndpointMutation(childId, "shareTimetable");
  if (!list || isParent(member)) return null;
  const isShared = list.sharedMembershipIds.includes(membershipId);
  if (list.appointments.length === 0 && !isShared) return null;

  return (
    <SwitchCard
      title={t("schedule.share.title")}
      description={t("schedule.share.description")}
      icon="calendar-outline"
      tone="blue"
      isOn={share.isPending ? share.variables.body.seesAllVisits : isShared}
      onToggle={(seesAllVisits) =>
        share.mutate({ params: { id: childId, membershipId }, body: { seesAllVisits } })
      }
    >
      <ErrorNotice message={share.error ? getErrorMessage(share.error) : undefined} />
    </SwitchCard>
  );
}
