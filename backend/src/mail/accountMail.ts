import { formatCode, PURGE_DELAY_DAYS } from "@inchstones/core";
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
