import { matchesSearch, type LinkedChild, type OrgMember } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { ListPage } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { StatusMessage } from "../../components/StatusMessage";
import { StatusTag } from "../../components/StatusTag";
import { findTherapistAccess } from "../../features/members/orgText";
import { describeFamily } from "../../format/childNames";
import { forceLeftToRight } from "../../format/names";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { NameSearch, NoMatchesMessage } from "./NameSearch";
import { NoChildrenMessage } from "./NoChildrenMessage";
import { RosterRow } from "./RosterRow";

const VIEWS = ["children", "therapists", "unassigned"] as const;
type AssignmentView = (typeof VIEWS)[number];

const MAX_THERAPIST_TAGS = 3;

function TherapistTag({ child, member }: { child: LinkedChild; member: OrgMember }): ReactNode {
  const name = member.displayName;
  if (findTherapistAccess(child, member).canLogSessions)
    return <StatusTag icon="person-outline" label={name} />;
  const label = forceLeftToRight(t("org.assignments.namedCannotLog", { name }));
  return <StatusTag tone="warning" icon="warning-outline" label={label} />;
}

interface LinkedChildRowProps {
  child: LinkedChild;
  members: OrgMember[];
  onPress(): void;
}

function LinkedChildRow({ child, members, onPress }: LinkedChildRowProps): ReactNode {
  const therapists = members.filter(({ userId }) => child.therapistIds.includes(userId));
  const omittedCount = therapists.length - MAX_THERAPIST_TAGS;
  return (
    <ItemRow
      leading={<InitialsAvatar name={child.firstName} id={child.id} />}
      title={child.firstName}
      subtitle={describeFamily(child.ownerName)}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {therapists.length === 0 && <StatusTag tone="warning" label={t("org.assignments.noTherapist")} />}
        {therapists.slice(0, MAX_THERAPIST_TAGS).map((member) => (
          <TherapistTag key={member.userId} child={child} member={member} />
        ))}
        {omittedCount > 0 && <StatusTag label={t("org.assignments.moreTherapists", { omittedCount })} />}
      </Row>
    </ItemRow>
  );
}

export function AssignmentsScreen({ navigation }: OrgScreenProps<"Assignments">): ReactNode {
  const caseload = useCaseload(useCurrentOrg().id);
  const refreshData = useRefresh(null);
  const [view, setView] = useState<AssignmentView>("children");
  const [searchText, setSearchText] = useState("");
  const { members = [], children = [] } = caseload.data ?? {};

  const matchingMembers = members
    .filter((member) => matchesSearch(member.displayName, searchText))
    .map((member) => ({ ...member, id: member.userId }));
  const matchingChildren = children
    .filter((child) => view !== "unassigned" || child.therapistIds.length === 0)
    .filter((child) => matchesSearch(`${child.firstName} ${child.ownerName}`, searchText));

  function renderEmptyState(): ReactNode {
    if (searchText) return <NoMatchesMessage />;
    if (children.length === 0)
      return <NoChildrenMessage onShowCode={() => navigation.navigate("LinkCode")} />;
    return (
      <StatusMessage
        icon="checkmark-circle-outline"
        tone="success"
        title={t("org.assignments.completeTitle")}
        message={t("org.assignments.completeMessage")}
      />
    );
  }

  return (
    <ListPage<LinkedChild | (OrgMember & { id: string })>
      title={t("org.assignments.title")}
      onRefresh={refreshData}
      items={view === "therapists" ? matchingMembers : matchingChildren}
      hasColumns
      renderItem={(item) => (
        <RowGroup>
          {"userId" in item ? (
            <RosterRow
              member={item}
              linkedChildren={children}
              onPress={() => navigation.navigate("TherapistAssignments", { userId: item.userId })}
            />
          ) : (
            <LinkedChildRow
              child={item}
              members={members}
              onPress={() => navigation.navigate("ChildAssignments", { childId: item.id })}
            />
          )}
        </RowGroup>
      )}
      emptyContent={<QueryContent query={caseload}>{renderEmptyState}</QueryContent>}
    >
      <SegmentedPicker<AssignmentView>
        label={t("org.views.label")}
        options={VIEWS.map((value) => ({ value, label: t(`org.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <NameSearch
        itemCount={Math.max(children.length, members.length)}
        value={searchText}
        onChange={setSearchText}
      />
    </ListPage>
  );
}
