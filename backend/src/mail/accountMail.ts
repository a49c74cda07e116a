import { formatCode, FORMER_MEMBER_NAME, PURGE_DELAY_DAYS } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { buildMailLink, joinParagraphs } from "./formatting";

interface CodeMailFields {
  to: string;
  code: string;
  lifetimeMinutes: number;
}

export function buildSignInMail(
  { to, code, lifetimeMinutes }: CodeMailFields,
  publicUrl: string,
): MailMessage {
  return {
    to,
    subject: "Your Inchstones sign-in code",
    text: joinParagraphs(
      "Type this code into Inchstones to sign in:",
      formatCode(code),
      `Or open this link on your phone:\n${buildMailLink(publicUrl, "sign-in", code)}`,
      `It works once, for ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this message.`,
    ),
  };
}

export function buildConfirmationMail({ to, code, lifetimeMinutes }: CodeMailFields): MailMessage {
  return {
    to,
    subject: "Confirm your email for Inchstones",
    text: joinParagraphs(
      "Welcome to Inchstones. When the app asks, type this code to confirm your address:",
      formatCode(code),
      `It works once, for ${lifetimeMinutes} minutes. If you didn't sign up, ignore this message and share the code with no one.`,
    ),
  };
}

export function buildDeletionMail(to: string): MailMessage {
  return {
    to,
    subject: "Your Inchstones account will be deleted",
    text: joinParagraphs(
      `As you asked, we have closed your Inchstones account. In ${PURGE_DELAY_DAYS} days it will be erased for good, along with any care circles that you own.`,
      "If you change your mind before then, or if this wasn't you, open the app and sign in with an email link. You can then choose to keep your account.",
    ),
  };
}

interface LeavingMember {
  displayName: string;
  keepPosts: boolean;
  postCount: number;
  pinnedPostCount: number;
}

function describeLeavingPosts({ keepPosts, postCount, pinnedPostCount }: LeavingMember): string {
  if (postCount === 0) return "They have no posts on your board.";
  if (keepPosts) return "They chose to leave their posts on your board in the same way.";
  const pinnedText = pinnedPostCount > 0 ? `, ${pinnedPostCount} pinned` : "";
  return `Their posts on your board (${postCount} in all${pinnedText}) will be erased in ${PURGE_DELAY_DAYS} days. Other people's replies stay. If you need any of it, post it again yourself or export the record before then.`;
}

export function buildMemberLeavingMail(to: string, member: LeavingMember): MailMessage {
  return {
    to,
    subject: "Someone from your care circle is deleting their account",
    text: joinParagraphs(
      `We were asked by ${member.displayName} to delete their Inchstones account, so they have no access to your circle.`,
      `Any sessions and goals that they wrote stay with you, by "${FORMER_MEMBER_NAME}". ${describeLeavingPosts(member)}`,
      `They can change their mind for ${PURGE_DELAY_DAYS} days, which gives them back any access that they had. To prevent that, open Circle in Inchstones and remove them.`,
    ),
  };
}

export function buildMemberStayingMail(to: string, displayName: string): MailMessage {
  return {
    to,
    subject: "Someone from your care circle is keeping their account",
    text: joinParagraphs(
      `We were asked by ${displayName} to keep their Inchstones account after all, so nothing that they wrote will be erased.`,
      "If they were still in your circle, their access is back. Open Circle in Inchstones to check or change it.",
    ),
  };
}
