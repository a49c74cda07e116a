import { matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { ListPage } from "../../components/Page";
import { describeAssignedChildren } from "../../features/members/orgText";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { AssignmentCard } from "./AssignmentCard";
import { MissingItemPage } from "./MissingItemPage";
import { NameSearch, NoMatchesMessage } from "./NameSearch";
import { NoChildrenMessage } from "./NoChildrenMessage";

const FILTER_OPTIONS = [
  { value: "all", label: "All children" },
  { value: "assigned", label: "Assigned" },
] as const;
type ChildFilter = (typeof FILTER_OPTIONS)[number]["value"];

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

  if (!member) return <MissingItemPage query={caseload} title="No longer on the roster" />;

  return (
    <ListPage
      title={member.displayName}
      subtitle={describeAssignedChildren(children, userId)}
      onRefresh={refreshData}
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
        <ChipGroup<ChildFilter> label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
      <NameSearch itemCount={children.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
