import { ACCESS_LABELS, describeAreaScope, ROLE_LABELS, type InvitePreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { StatusMessage } from "../../components/StatusMessage";
import { ACCESS_DESCRIPTIONS, describeInvitedRole } from "../../features/members/accessText";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useAppNavigation } from "../../navigation/routes";

export interface PreviewedInvite extends InvitePreview {
  code: string;
}

const INVITER_ROLE_LABELS = { owner: ROLE_LABELS.owner, admin: "Organisation admin" };

export function InvitePreviewStep({ invite }: { invite: PreviewedInvite }): ReactNode {
  const navigation = useAppNavigation();
  const areas = useCareAreas();
  const requestConfirmation = useConfirm();
  const acceptInvite = useEndpointMutation(null, "acceptInvite");
  const declineInvite = useEndpointMutation(null, "declineInvite");
  const body = { code: invite.code };
  const isAdminInvite = invite.role === "admin";

  const acceptAction = useAsyncAction(async () => {
    const { childId } = await acceptInvite.mutateAsync({ body });
    if (childId) navigation.replace("ChildHome", { childId });
  });

  const declineAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: "Decline this invite?",
      message: `The code will stop working. To join later, you'd need a new invite from ${invite.inviterName}.`,
      confirmLabel: "Decline invite",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await declineInvite.mutateAsync({ body });
    navigation.popToTop();
  });

  if (invite.orgName && acceptAction.hasSucceeded) {
    return (
      <Page>
        <StatusMessage
          icon="checkmark-circle-outline"
          tone="success"
          title={`You've joined ${invite.orgName}`}
          message={
            isAdminInvite
              ? "You can manage the team from the Organisation tab."
              : "When an admin assigns you to a child, you'll find that child under Children."
          }
        >
          <ActionButton label="Done" onPress={navigation.popToTop} />
        </StatusMessage>
      </Page>
    );
  }

  return (
    <Page
      title={`Join ${invite.orgName ?? `${invite.childFirstName}'s circle`}`}
      subtitle={`You're invited as ${describeInvitedRole(invite.role)}.`}
    >
      <RowGroup>
        <ItemRow
          icon="person-outline"
          title={`From ${invite.inviterName}`}
          subtitle={INVITER_ROLE_LABELS[invite.inviterRole]}
        />
        {invite.access && (
          <ItemRow
            icon="key-outline"
            tone="blue"
            title={`${ACCESS_LABELS[invite.access]} access`}
            subtitle={ACCESS_DESCRIPTIONS[invite.access]}
          />
        )}
        {invite.access && (
          <ItemRow
            icon="eye-outline"
            tone="teal"
            title="What you'll see"
            subtitle={describeAreaScope(invite.areaScope, areas)}
          />
        )}
      </RowGroup>
      <SubmitButton label="Accept" disabled={declineAction.isSubmitting} submission={acceptAction} />
      <SubmitButton
        label="Decline"
        variant="tinted"
        tone="neutral"
        disabled={acceptAction.isSubmitting}
        submission={declineAction}
      />
    </Page>
  );
}
