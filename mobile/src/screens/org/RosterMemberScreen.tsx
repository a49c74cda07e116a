import { LAST_ADMIN_MESSAGE, ROSTER_ROLE_LABELS, type OrgMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { describeAssignedChildren, ROSTER_ROLE_DESCRIPTIONS } from "../../features/members/orgText";
import { useLeaveOrg } from "../../features/members/useLeaveOrg";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { MissingItemPage } from "./MissingItemPage";

function ChangeRoleButton({ member }: { member: OrgMember }): ReactNode {
  const { id } = useCurrentOrg();
  const requestConfirmation = useConfirm();
  const updateMember = useEndpointMutation(null, "updateOrgMember");
  const saveChanges = useSaveChanges<Pick<OrgMember, "role">>({
    role: { label: "Role", formatValue: (value) => ROSTER_ROLE_LABELS[value] },
  });
  const role = member.role === "admin" ? "therapist" : "admin";
  const roleText = role === "admin" ? "an admin" : "a therapist";

  const submission = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Make ${member.displayName} ${roleText}?`,
      message: `${ROSTER_ROLE_DESCRIPTIONS[role]} Their assignments stay as they are.`,
      confirmLabel: "Change role",
    });
    if (!isConfirmed) return;
    await saveChanges({
      original: member,
      values: { role },
      sendChanges: (body) => updateMember.mutateAsync({ params: { id, userId: member.userId }, body }),
    });
  });

  return <SubmitButton label={`Make ${roleText}`} variant="tinted" submission={submission} />;
}

export function RosterMemberScreen({ navigation, route }: OrgScreenProps<"RosterMember">): ReactNode {
  const { userId } = route.params;
  const org = useCurrentOrg();
  const isSelf = useCredentials().user.id === userId;
  const caseload = useCaseload(org.id);
  const requestConfirmation = useConfirm();
  const removeMember = useEndpointMutation(null, "removeOrgMember");
  const departure = useLeaveOrg(org);
  const { members = [], children = [] } = caseload.data ?? {};
  const member = members.find((candidate) => candidate.userId === userId);
  const hasOtherAdmin = members.some((other) => other.role === "admin" && other.userId !== userId);

  const removal = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member?.displayName}?`,
      message:
        "All their assignments end at once, so ask them to send any unsent sessions first. The sessions they delivered stay in your record.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync({ params: { id: org.id, userId } });
    navigation.goBack();
  });

  if (!member) return <MissingItemPage query={caseload} title="No longer on the roster" />;

  return (
    <Page title={member.displayName} subtitle={member.email}>
      <RowGroup>
        <ItemRow
          icon="key-outline"
          title={ROSTER_ROLE_LABELS[member.role]}
          subtitle={ROSTER_ROLE_DESCRIPTIONS[member.role]}
        />
        <ItemRow
          icon="git-network-outline"
          tone="teal"
          title="Assignments"
          subtitle={describeAssignedChildren(children, userId)}
          onPress={() => navigation.navigate("TherapistAssignments", { userId })}
        />
      </RowGroup>
      {hasOtherAdmin ? (
        <>
          <ChangeRoleButton member={member} />
          <SubmitButton
            label={isSelf ? "Leave this organisation" : "Remove from the roster"}
            icon="person-remove-outline"
            variant="tinted"
            tone="danger"
            submission={isSelf ? departure : removal}
          />
        </>
      ) : (
        <Notice message={LAST_ADMIN_MESSAGE} />
      )}
    </Page>
  );
}
