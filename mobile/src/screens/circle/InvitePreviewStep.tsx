import { describeAreaScope, type InvitePreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { StatusMessage } from "../../components/StatusMessage";
import { describeEndDate } from "../../features/members/accessText";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

export interface PreviewedInvite extends InvitePreview {
  code: string;
}

const INVITER_ROLE_KEYS = { owner: "labels.role.owner", admin: "circle.accept.orgAdmin" } as const;

export function InvitePreviewStep({ invite }: { invite: PreviewedInvite }): ReactNode {
  const navigation = useAppNavigation();
  const areas = useCareAreas();
  const acceptInvite = useEndpointMutation(null, "acceptInvite");
  const declineInvite = useEndpointMutation(null, "declineInvite");
  const body = { code: invite.code };
  const isAdminInvite = invite.role === "admin";

  const acceptAction = useAsyncAction(async () => {
    const { childId } = await acceptInvite.mutateAsync({ body });
    if (childId) navigation.replace("ChildHome", { childId });
  });

  const declineAction = useConfirmedAction(
    {
      title: t("circle.accept.declineTitle"),
      message: t("circle.accept.declineMessage", { name: invite.inviterName }),
      confirmLabel: t("circle.accept.declineConfirm"),
      isDestructive: true,
    },
    async () => {
      await declineInvite.mutateAsync({ body });
      navigation.popToTop();
    },
  );

  if (invite.orgName && acceptAction.hasSucceeded) {
    return (
      <Page>
        <StatusMessage
          icon="checkmark-circle-outline"
          tone="success"
          title={t("circle.accept.joined", { org: invite.orgName })}
          message={isAdminInvite ? t("circle.accept.joinedAsAdmin") : t("circle.accept.joinedAsTherapist")}
        >
          <ActionButton label={t("common.done")} onPress={navigation.popToTop} />
        </StatusMessage>
      </Page>
    );
  }

  return (
    <Page
      title={
        invite.orgName
          ? t("circle.accept.joinOrg", { org: invite.orgName })
          : t("circle.accept.joinCircle", { child: invite.childFirstName ?? "" })
      }
      subtitle={t(`circle.accept.invitedAs.${invite.role}`)}
    >
      <RowGroup>
        <ItemRow
          icon="person-outline"
          tone="violet"
          title={t("circle.accept.from", { name: invite.inviterName })}
          subtitle={t(INVITER_ROLE_KEYS[invite.inviterRole])}
        />
        {invite.access && (
          <ItemRow
            icon="key-outline"
            tone="blue"
            title={t(`circle.access.title.${invite.access}`)}
            subtitle={t(`circle.access.description.${invite.access}`)}
          />
        )}
        {invite.access && (
          <ItemRow
            icon="eye-outline"
            tone="teal"
            title={t("circle.accept.areas")}
            subtitle={describeAreaScope(invite.areaScope, areas, t)}
          />
        )}
        {invite.endsOn ? (
          <ItemRow icon="calendar-outline" tone="orange" title={describeEndDate(invite.endsOn)} />
        ) : null}
      </RowGroup>
      <SubmitButton
        label={t("circle.accept.submit")}
        disabled={declineAction.isSubmitting}
        submission={acceptAction}
      />
      <SubmitButton
        label={t("circle.accept.decline")}
        variant="tinted"
        tone="neutral"
        disabled={acceptAction.isSubmitting}
        submission={declineAction}
      />
    </Page>
  );
}
