import { EMAIL_CODE_LIFETIME_MINUTES, formatCode, PURGE_DELAY_DAYS, type MessageKey } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { buildMailLink, composeMail, type Recipient } from "./formatting";

export function buildSignInMail(to: Recipient, code: string, publicUrl: string): MailMessage {
  return composeMail(to, "mail.signIn.subject", (t) => [
    t("mail.signIn.instruction"),
    formatCode(code),
    t("mail.openLink", { link: buildMailLink(publicUrl, "sign-in", code) }),
    t("mail.signIn.expiry", { minutes: EMAIL_CODE_LIFETIME_MINUTES }),
  ]);
}

export function buildConfirmationMail(to: Recipient, code: string): MailMessage {
  return composeMail(to, "mail.confirmation.subject", (t) => [
    t("mail.confirmation.instruction"),
    formatCode(code),
    t("mail.confirmation.expiry", { minutes: EMAIL_CODE_LIFETIME_MINUTES }),
  ]);
}

export function buildDeletionMail(to: Recipient): MailMessage {
  return composeMail(to, "mail.deletion.subject", (t) => [
    t("mail.deletion.notice", { days: PURGE_DELAY_DAYS }),
    t("mail.deletion.advice"),
  ]);
}

interface LeavingMember {
  displayName: string;
  keepPosts: boolean;
  postCount: number;
  pinnedPostCount: number;
  /** Whole days until the purge. */
  remainingDays: number;
}

function getLeavingContentKey({ keepPosts, postCount, pinnedPostCount }: LeavingMember): MessageKey {
  if (postCount === 0) return "mail.memberLeaving.noPosts";
  if (keepPosts) return "mail.memberLeaving.keptPosts";
  return pinnedPostCount > 0 ? "mail.memberLeaving.erasedPinnedPosts" : "mail.memberLeaving.erasedPosts";
}

export function buildMemberLeavingMail(to: Recipient, member: LeavingMember): MailMessage {
  const { displayName, postCount, pinnedPostCount, remainingDays: count } = member;
  return composeMail(to, "mail.memberLeaving.subject", (t) => [
    t("mail.memberLeaving.notice", { name: displayName }),
    t(getLeavingContentKey(member), { author: t("labels.formerMember"), postCount, pinnedPostCount, count }),
    t("mail.memberLeaving.advice", { count }),
  ]);
}

export function buildMemberStayingMail(to: Recipient, displayName: string): MailMessage {
  return composeMail(to, "mail.memberStaying.subject", (t) => [
    t("mail.memberStaying.notice", { name: displayName }),
    t("mail.memberStaying.advice"),
  ]);
}
