import { describeAreaScope, type Member, type MemberList } from "@inchstones/core";
import type { QueryState } from "../components/QueryContent";
import { formatDate } from "../format/dates";
import { t } from "../i18n";
import { useCareAreas } from "./useCareAreas";
import { useEndpointMutation, useEndpointQuery } from "./useEndpoint";
import { useSaveChanges } from "./useSaveChanges";

export function useMembers(childId: string): QueryState<MemberList> {
  return useEndpointQuery(childId, "listMembers", { params: { id: childId } });
}

export type MemberAccess = Pick<Member, "access" | "areaScope" | "endsOn">;

/** Returns a function that saves the fields of `values` that differ from `original`. */
export function useMemberUpdate({
  id,
  childId,
}: Member): (original: MemberAccess, values: MemberAccess) => Promise<unknown> {
  const areas = useCareAreas();
  const updateMember = useEndpointMutation(childId, "updateMember");
  const saveChanges = useSaveChanges<MemberAccess>({
    access: { label: t("circle.access.label"), formatValue: (access) => t(`labels.access.${access}`) },
    endsOn: { label: t("security.endDate.label"), formatValue: formatDate },
    areaScope: {
      label: t("common.areaScope.label"),
      formatValue: (areaScope) => describeAreaScope(areaScope, areas, t),
    },
  });
  return (original, values) =>
    saveChanges({
      original,
      values,
      sendChanges: (body) => updateMember.mutateAsync({ params: { id: childId, membershipId: id }, body }),
    });
}
