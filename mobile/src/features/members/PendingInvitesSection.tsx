import type { Invite } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { FieldMessage } from "../../components/form/Field";
import { IconButton } from "../../components/IconButton";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { QueryContent, type QueryState } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { formatDate } from "../../format/dates";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { describeAccess } from "./accessText";
import { EndDateTag } from "./EndDateTag";

function PendingInviteRow({ invite }: { invite: Invite }): ReactNode {
  const areas = useCareAreas();
  const revokeInvite = useEndpointMutation(invite.childId, "revokeInvite");
  const title = invite.email ?? t("circle.pending.qrInvite");

  const revocation = useConfirmedAction(
    {
      title: t("circle.pending.withdrawTitle"),
      message: t("circle.pending.withdrawMessage"),
      confirmLabel: t("circle.pending.withdrawConfirm"),
      isDestructive: true,
    },
    () => revokeInvite.mutateAsync({ params: { id: invite.id } }),
  );

  return (
    <ItemRow
      icon={invite.email ? "mail-outline" : "qr-code-outline"}
      tone={invite.undeliverable ? "danger" : "warning"}
      title={title}
      subtitle={t(`circle.pending.summary.${invite.role}`, { date: formatDate(invite.expiresAt) })}
      trailing={
        <IconButton
          label={t("circle.pending.withdrawLabel", { invite: title })}
          icon="trash-outline"
          tone="danger"
          disabled={revocation.isSubmitting}
          onPress={revocation.submit}
        />
      }
    >
      {invite.access && (
        <AppText variant="small" tone="neutral">
          {describeAccess(invite.access, invite.areaScope, areas)}
        </AppText>
      )}
      <EndDateTag endsOn={invite.endsOn} />
      {invite.undeliverable && (
        <AppText variant="smallLabel" tone="danger">
          {t("circle.pending.undeliverable")}
        </AppText>
      )}
      <FieldMessage error={revocation.errorMessage} />
    </ItemRow>
  );
}

/** Hidden while loading and when there are no pending invites. */
export function PendingInvitesSection({ query }: { query: QueryState<{ invites: Invite[] }> }): ReactNode {
  const isVisible = query.data ? query.data.invites.length > 0 : query.error !== null;
  if (!isVisible) return null;

  return (
    <Section title={t("circle.pending.title")} description={t("circle.pending.description")}>
      <QueryContent query={query}>
        {({ invites }) => (
          <RowGroup>
            {invites.map((invite) => (
              <PendingInviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
