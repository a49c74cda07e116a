import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { LeavingMembersSection } from "../../features/members/LeavingMembersSection";
import { PendingInvitesSection } from "../../features/members/PendingInvitesSection";
import { forceLeftToRight } from "../../format/names";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation, useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { useCircleHold } from "../../hooks/useHolds";
import { useMembers } from "../../hooks/useMembers";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { CircleHoldSection } from "./CircleHoldSection";
import { EndedMembersSection } from "./EndedMembersSection";
import { LinkedOrgsSection } from "./LinkedOrgsSection";
import { MemberRow } from "./MemberRow";
import { RemovedTherapistsSection } from "./RemovedTherapistsSection";

function CircleInvites(): ReactNode {
  const { id } = useCurrentChild();
  const query = useEndpointQuery(id, "listChildInvites", { params: { id } });
  return <PendingInvitesSection query={query} />;
}

function LeaveCircleButton(): ReactNode {
  const navigation = useAppNavigation();
  const { id, firstName, membership } = useCurrentChild();
  const removeMember = useEndpointMutation(null, "removeMember");

  const submission = useConfirmedAction(
    {
      title: t("circle.leave.title", { child: firstName }),
      message: t("circle.leave.message", { child: firstName }),
      confirmLabel: t("circle.leave.confirm"),
      isDestructive: true,
    },
    async () => {
      await removeMember.mutateAsync({ params: { id, membershipId: membership.id } });
      navigation.popToTop();
    },
  );

  return (
    <SubmitButton
      label={t("circle.leave.action")}
      icon="exit-outline"
      variant="tinted"
      tone="danger"
      submission={submission}
    />
  );
}

export function CircleScreen({ navigation }: ScreenProps<"Circle">): ReactNode {
  const { id: childId, firstName, ownerName } = useCurrentChild();
  const isOwner = usePermission("manageCircle");
  const query = useMembers(childId);
  const hold = useCircleHold(childId);
  const removeMember = useEndpointMutation(childId, "removeMember");
  const refreshData = useRefresh(childId);

  return (
    <Page
      title={t("circle.title")}
      subtitle={
        isOwner ? t("circle.ownSubtitle") : forceLeftToRight(t("circle.subtitle", { owner: ownerName }))
      }
      addAction={
        isOwner &&
        !hold && {
          label: t("circle.inviteAction"),
          onPress: () => navigation.navigate("Invite", { childId }),
        }
      }
      onRefresh={refreshData}
    >
      <CircleHoldSection />
      <QueryContent query={query}>
        {({ members, removedTherapists, leavingMembers = [], endedMembers = [] }) => (
          <>
            <RowGroup>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
            {members.length === 1 && !hold && (
              <Notice
                tone="accent"
                icon="people-outline"
                title={t("circle.aloneTitle")}
                message={t("circle.aloneMessage", { child: firstName })}
              />
            )}
            <LeavingMembersSection
              members={leavingMembers}
              onRemove={({ id }) => removeMember.mutateAsync({ params: { id: childId, membershipId: id } })}
            />
            <EndedMembersSection members={endedMembers} />
            {isOwner && <CircleInvites />}
            <LinkedOrgsSection />
            <RemovedTherapistsSection therapists={removedTherapists} />
            {isOwner ? (
              <RowGroup>
                <ItemRow
                  icon="eye-outline"
                  tone="blue"
                  title={t("circle.history.title")}
                  subtitle={t("circle.history.hint")}
                  onPress={() => navigation.navigate("AccessHistory", { childId })}
                />
              </RowGroup>
            ) : (
              <LeaveCircleButton />
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
