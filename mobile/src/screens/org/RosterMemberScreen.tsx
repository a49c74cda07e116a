import { type OrgMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { useCredentials } from "../../auth/AccountProvider";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { MissingItemPage } from "../../features/members/MissingItemPage";
import { describeAssignedChildren } from "../../features/members/orgText";
import { useLeaveOrg } from "../../features/members/useLeaveOrg";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg } from "../../hooks/useOrgs";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";

function ChangeRoleButton({ member }: { member: OrgMember }): ReactNode {
  const { id } = useCurrentOrg();
  const updateMember = useEndpointMutation(null, "updateOrgMember");
  const saveChanges = useSaveChanges<Pick<OrgMember, "role">>({
    role: { label: t("org.fields.role"), formatValue: (value) => t(`labels.role.${value}`) },
  });
  const role = member.role === "admin" ? "therapist" : "admin";

  const submission = useConfirmedAction(
    {
      title: t(`org.roster.makeRoleTitle.${role}`, { name: member.displayName }),
      message: t("org.roster.changeRoleMessage", { roleDescription: t(`org.roleDescription.${role}`) }),
      confirmLabel: t("org.roster.changeRole"),
    },
    async () => {
      await saveChanges({
        original: member,
        values: { role },
        sendChanges: (body) => updateMember.mutateAsync({ params: { id, userId: member.userId }, body }),
      });
    },
  );

  return <SubmitButton label={t(`org.roster.makeRole.${role}`)} variant="tinted" submission={submission} />;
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
    if (!member) return;
    const isConfirmed = await requestConfirmation({
      title: t("org.roster.removeTitle", { name: member.displayName }),
      message: t("org.roster.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync({ params: { id: org.id, userId } });
    navigation.goBack();
  });

  if (!member) return <MissingItemPage query={caseload} title={t("org.roster.missing")} />;

  return (
    <Page title={member.displayName} subtitle={member.email}>
      <RowGroup>
        <ItemRow
          icon="key-outline"
          tone="violet"
          title={t(`labels.role.${member.role}`)}
          subtitle={t(`org.roleDescription.${member.role}`)}
        />
        <ItemRow
          icon="git-network-outline"
          tone="teal"
          title={t("org.assignments.title")}
          subtitle={describeAssignedChildren(children, userId)}
          onPress={() => navigation.navigate("TherapistAssignments", { userId })}
        />
      </RowGroup>
      {hasOtherAdmin ? (
        <>
          <ChangeRoleButton member={member} />
          <SubmitButton
            label={isSelf ? t("org.leave.action") : t("org.roster.remove")}
            icon="person-remove-outline"
            variant="tinted"
            tone="danger"
            submission={isSelf ? departure : removal}
          />
        </>
      ) : (
        <Notice message={t("errors.lastAdmin")} />
      )}
    </Page>
  );
}
