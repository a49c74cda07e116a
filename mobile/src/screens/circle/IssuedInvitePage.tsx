import { buildAppLink, INVITE_LIFETIME_DAYS, type Invite } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { CodePanel } from "../../components/CodePanel";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { useAnnouncement } from "../../components/useAnnouncement";
import { t } from "../../i18n";

export function IssuedInvitePage({ invite, onDone }: { invite: Invite; onDone(): void }): ReactNode {
  useAnnouncement(invite.code ? t("circle.invite.qrReady") : t("circle.invite.sent"));
  const doneButton = <ActionButton label={t("common.done")} onPress={onDone} />;

  if (!invite.code) {
    return (
      <Page>
        <StatusMessage
          icon="paper-plane-outline"
          tone="success"
          title={t("circle.invite.sent")}
          message={t("circle.invite.sentMessage", { email: invite.email ?? "", days: INVITE_LIFETIME_DAYS })}
        >
          {doneButton}
        </StatusMessage>
      </Page>
    );
  }
  return (
    <Page title={t("circle.invite.qrTitle")} subtitle={t("circle.invite.qrSubtitle")} footer={doneButton}>
      <CodePanel
        code={invite.code}
        qrValue={buildAppLink("invite", invite.code)}
        qrLabel={t("circle.invite.qrLabel")}
      />
      <Notice
        icon="lock-closed-outline"
        message={t("circle.invite.qrWarning", { days: INVITE_LIFETIME_DAYS })}
      />
    </Page>
  );
}
