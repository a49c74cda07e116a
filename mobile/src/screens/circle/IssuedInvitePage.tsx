import { buildAppLink, INVITE_LIFETIME_DAYS, type Invite } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { CodePanel } from "../../components/CodePanel";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { useAnnouncement } from "../../components/useAnnouncement";

export function IssuedInvitePage({ invite, onDone }: { invite: Invite; onDone(): void }): ReactNode {
  useAnnouncement(invite.code ? "QR code ready" : "Invite sent");
  const doneButton = <ActionButton label="Done" onPress={onDone} />;

  if (!invite.code) {
    return (
      <Page>
        <StatusMessage
          icon="paper-plane-outline"
          tone="success"
          title="Invite sent"
          message={`A code is on its way to ${invite.email}, in place of any earlier invite. It works only with that address, for ${INVITE_LIFETIME_DAYS} days. We'll email you when they join. If the address is refused, Pending invites will say so.`}
        >
          {doneButton}
        </StatusMessage>
      </Page>
    );
  }
  return (
    <Page
      title="Show them this code"
      subtitle="In Inchstones on their own phone, they choose Accept invite and scan or type it."
      footer={doneButton}
    >
      <CodePanel code={invite.code} qrValue={buildAppLink("invite", invite.code)} qrLabel="Invite QR code" />
      <Notice
        icon="lock-closed-outline"
        message={`The first person to use this code joins the circle, so share it with no one else. It lasts ${INVITE_LIFETIME_DAYS} days and is shown only now.`}
      />
    </Page>
  );
}
