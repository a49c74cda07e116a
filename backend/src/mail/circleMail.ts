import { formatCode, INVITE_LIFETIME_DAYS, type Role } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { buildMailLink, joinParagraphs } from "./formatting";

// User-typed names are single-line and appear only inside a body sentence, never in a header or alone on a line.

interface InviteMailFields {
  to: string;
  code: string;
  inviterName: string;
  /** Null for a circle invite, which must not name the child. */
  orgName: string | null;
}

export function buildInviteMail(
  { to, code, inviterName, orgName }: InviteMailFields,
  publicUrl: string,
): MailMessage {
  const destination = orgName === null ? "a child's care circle" : `the team at ${orgName}`;
  return {
    to,
    subject: "You have an invite to Inchstones",
    text: joinParagraphs(
      `You are invited by ${inviterName} to join ${destination} on Inchstones, where families and therapists share goals and progress.`,
      "Sign in or create an account with this email address, choose Accept invite, and type this code:",
      formatCode(code),
      `Or open this link on your phone:\n${buildMailLink(publicUrl, "invite", code)}`,
      `It works once, for ${INVITE_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore this message.`,
    ),
  };
}

export function buildMemberJoinedMail(
  to: string,
  member: { displayName: string; email: string; role: Role },
): MailMessage {
  return {
    to,
    subject: "Someone joined your care circle",
    text: joinParagraphs(
      `Your invite was accepted by ${member.displayName} (${member.email}), who joined as a ${member.role}.`,
      "If this is not who you meant to invite, open Circle in Inchstones and remove them. That ends their access at once.",
    ),
  };
}

export function buildNewOwnerMail(to: string, previousOwnerName: string): MailMessage {
  return {
    to,
    subject: "You now own a care circle",
    text: joinParagraphs(
      `You were made the owner of a care circle by ${previousOwnerName}, who stays in it as a parent.`,
      "You now decide who is in the circle and what each person sees. Open Circle in Inchstones to take a look.",
    ),
  };
}
