import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { LeavingMembersSection } from "../../features/members/LeavingMembersSection";
import { PendingInvitesSection } from "../../features/members/PendingInvitesSection";
import { useEndpointMutation, useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { RosterRow } from "./RosterRow";

export function RosterScreen({ navigation }: OrgScreenProps<"Roster">): ReactNode {
  const { id } = useCurrentOrg();
  const refreshData = useRefresh(null);
  const caseload = useCaseload(id);
  const removeMember = useEndpointMutation(null, "removeOrgMember");
  const invitesQuery = useEndpointQuery(null, "listOrgInvites", { params: { id } });

  return (
    <Page
      title={t("org.roster.title")}
      addAction={{ label: t("circle.inviteAction"), onPress: () => navigation.navigate("RosterInvite") }}
      onRefresh={refreshData}
    >
      <QueryContent query={caseload}>
        {({ members, children }) => (
          <RowGroup>
            {members.map((member) => (
              <RosterRow
                key={member.userId}
                member={member}
                linkedChildren={children}
                onPress={() => navigation.navigate("RosterMember", { userId: member.userId })}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
      {caseload.data?.members.length === 1 && invitesQuery.data?.invites.length === 0 && (
        <Notice
          tone="accent"
          icon="people-outline"
          title={t("circle.aloneTitle")}
          message={t("org.roster.aloneMessage")}
        />
      )}
      <LeavingMembersSection
        members={caseload.data?.leavingMembers ?? []}
        onRemove={({ userId }) => removeMember.mutateAsync({ params: { id, userId } })}
      />
      <PendingInvitesSection query={invitesQuery} />
    </Page>
  );
}
