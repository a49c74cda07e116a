import { matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { ItemRow } from "../../components/ItemRow";
import { ListPage } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { MissingItemPage } from "../../features/members/MissingItemPage";
import { describeFamily } from "../../format/childNames";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { AssignmentCard } from "./AssignmentCard";
import { NameSearch, NoMatchesMessage } from "./NameSearch";

export function ChildAssignmentsScreen({ navigation, route }: OrgScreenProps<"ChildAssignments">): ReactNode {
  const caseload = useCaseload(useCurrentOrg().id);
  const refreshData = useRefresh(null);
  const [searchText, setSearchText] = useState("");
  const { members = [], children = [] } = caseload.data ?? {};
  const child = children.find(({ id }) => id === route.params.childId);

  if (!child) return <MissingItemPage query={caseload} title={t("org.assignments.missingChild")} />;

  return (
    <ListPage
      title={child.firstName}
      subtitle={describeFamily(child.ownerName)}
      onRefresh={refreshData}
      items={members
        .filter((member) => matchesSearch(member.displayName, searchText))
        .map((member) => ({ ...member, id: member.userId }))}
      renderItem={(member) => <AssignmentCard subject="member" child={child} member={member} />}
      emptyContent={<NoMatchesMessage />}
    >
      <RowGroup>
        <ItemRow
          icon="calendar-outline"
          tone="blue"
          title={t("schedule.title")}
          onPress={() => navigation.navigate("Schedule", { childId: child.id })}
        />
      </RowGroup>
      <AppText>{t("org.assignments.intro")}</AppText>
      <NameSearch itemCount={members.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
