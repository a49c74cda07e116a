import { matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ListPage } from "../../components/Page";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { MissingItemPage } from "../../features/members/MissingItemPage";
import { describeAssignedChildren } from "../../features/members/orgText";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { AssignmentCard } from "./AssignmentCard";
import { NameSearch, NoMatchesMessage } from "./NameSearch";
import { NoChildrenMessage } from "./NoChildrenMessage";

const FILTERS = ["all", "assigned"] as const;
type ChildFilter = (typeof FILTERS)[number];

export function TherapistAssignmentsScreen({
  navigation,
  route,
}: OrgScreenProps<"TherapistAssignments">): ReactNode {
  const { userId } = route.params;
  const caseload = useCaseload(useCurrentOrg().id);
  const refreshData = useRefresh(null);
  const [filter, setFilter] = useState<ChildFilter>("all");
  const [searchText, setSearchText] = useState("");
  const { members = [], children = [] } = caseload.data ?? {};
  const member = members.find((candidate) => candidate.userId === userId);

  if (!member) return <MissingItemPage query={caseload} title={t("org.roster.missing")} />;

  return (
    <ListPage
      title={member.displayName}
      subtitle={describeAssignedChildren(children, userId)}
      onRefresh={refreshData}
      hasColumns
      items={children
        .filter((child) => filter === "all" || child.therapistIds.includes(userId))
        .filter((child) => matchesSearch(`${child.firstName} ${child.ownerName}`, searchText))}
      renderItem={(child) => <AssignmentCard subject="child" child={child} member={member} />}
      emptyContent={
        children.length > 0 ? (
          <NoMatchesMessage />
        ) : (
          <NoChildrenMessage onShowCode={() => navigation.navigate("LinkCode")} />
        )
      }
    >
      {children.length > 0 && (
        <SegmentedPicker<ChildFilter>
          label={t("org.views.label")}
          options={FILTERS.map((value) => ({ value, label: t(`org.views.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <NameSearch itemCount={children.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
