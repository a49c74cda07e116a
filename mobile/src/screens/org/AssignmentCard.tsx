import type { LinkedChild, OrgMember, TherapistAccess } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { StatusTag } from "../../components/StatusTag";
import { EndDateTag } from "../../features/members/EndDateTag";
import { findTherapistAccess } from "../../features/members/orgText";
import { describeFamily } from "../../format/childNames";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { t } from "../../i18n";

interface AssignmentCardProps {
  child: LinkedChild;
  member: OrgMember;
  /** The one of the pair whom the card names. The screen's title names the other. */
  subject: "child" | "member";
}

function describeAccessException(
  isAssigned: boolean,
  access: TherapistAccess,
  member: OrgMember,
): string | undefined {
  if (isAssigned && member.lacksSecondFactor && !access.isInvitedByFamily) return t("security.org.missing");
  if (isAssigned && !access.canLogSessions) return t("org.assignments.limited");
  return access.isInvitedByFamily ? t("org.assignments.invitedByFamily") : undefined;
}

/** Assigns `member` to `child`, or ends that assignment. */
export function AssignmentCard({ child, member, subject }: AssignmentCardProps): ReactNode {
  const { id } = useCurrentOrg();
  const requestConfirmation = useConfirm();
  const assignTherapist = useEndpointMutation(null, "assignTherapist");
  const unassignTherapist = useEndpointMutation(null, "unassignTherapist");
  const isAssigned = child.therapistIds.includes(member.userId);
  const access = findTherapistAccess(child, member);
  const { canLogSessions, isInvitedByFamily } = access;
  const pair = { childId: child.id, therapistId: member.userId };

  async function confirmUnassignment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("org.assignments.unassignTitle", { name: member.displayName, child: child.firstName }),
      message: isInvitedByFamily
        ? t("org.assignments.unassignInvitedMessage")
        : t("org.assignments.unassignMessage"),
      confirmLabel: t("org.assignments.unassign"),
      isDestructive: true,
    });
    if (isConfirmed) await unassignTherapist.mutateAsync({ params: { id, ...pair } });
  }

  const submission = useAsyncAction(
    () => (isAssigned ? confirmUnassignment() : assignTherapist.mutateAsync({ params: { id }, body: pair })),
    isAssigned,
  );

  const title = subject === "child" ? child.firstName : member.displayName;
  const subtitle = subject === "child" ? describeFamily(child.ownerName) : member.email;
  const accessNote = describeAccessException(isAssigned, access, member);
  const label = isAssigned ? t("org.assignments.unassign") : t("org.assignments.assign");

  return (
    <RowGroup>
      <ItemRow
        title={title}
        subtitle={subtitle}
        trailing={
          <ActionButton
            label={label}
            accessibilityLabel={t(
              isAssigned ? "org.assignments.unassignLabel" : "org.assignments.assignLabel",
              { name: title, detail: subtitle },
            )}
            variant="tinted"
            tone={isAssigned ? "neutral" : "accent"}
            isBusy={submission.isSubmitting}
            onPress={submission.submit}
          />
        }
      >
        {isAssigned && canLogSessions && (
          <StatusTag tone="success" icon="checkmark" label={t("org.assignments.assigned")} />
        )}
        {isAssigned && !canLogSessions && (
          <StatusTag tone="warning" icon="warning-outline" label={t("org.assignments.cannotLog")} />
        )}
        {!isAssigned && isInvitedByFamily && (
          <StatusTag icon="people-outline" label={t("org.assignments.stillInCircle")} />
        )}
        {subject === "child" && child.therapistIds.length === 0 && (
          <StatusTag tone="warning" label={t("org.assignments.noTherapist")} />
        )}
        <EndDateTag endsOn={access.endsOn} />
        {accessNote && (
          <AppText variant="small" tone="neutral">
            {accessNote}
          </AppText>
        )}
        <FieldMessage error={submission.errorMessage} />
      </ItemRow>
    </RowGroup>
  );
}
