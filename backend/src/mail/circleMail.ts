import { formatCode, INVITE_LIFETIME_DAYS, type Role } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { buildMailLink, composeMail, type Recipient } from "./formatting";

// User-typed names are single-line and appear only inside a body sentence, never in a header or alone on a line.

interface InviteMailFields {
  to: Recipient;
  code: string;
  inviterName: string;
  /** Null for a circle invite, which must not name the child. */
  orgName: string | null;
}

export function buildInviteMail(
  { to, code, inviterName, orgName }: InviteMailFields,
  publicUrl: string,
): MailMessage {
  return composeMail(to, "mail.invite.subject", (t) => [
    orgName === null
      ? t("mail.invite.circle", { inviterName })
      : t("mail.invite.org", { inviterName, orgName }),
    t("mail.invite.instruction"),
    formatCode(code),
    t("mail.openLink", { link: buildMailLink(publicUrl, "invite", code) }),
    t("mail.invite.expiry", { days: INVITE_LIFETIME_DAYS }),
  ]);
}

export function buildMemberJoinedMail(
  to: Recipient,
  { displayName, email, role }: { displayName: string; email: string; role: Role },
): MailMessage {
  return composeMail(to, "mail.memberJoined.subject", (t) => [
    t(`mail.memberJoined.notice.${role}`, { name: displayName, email }),
    t("mail.memberJoined.advice"),
  ]);
}

export function buildNewOwnerMail(to: Recipient, previousOwnerName: string): MailMessage {
  return composeMail(to, "mail.newOwner.subject", (t) => [
    t("mail.newOwner.notice", { name: previousOwnerName }),
    t("mail.newOwner.advice"),
  ]);
}
