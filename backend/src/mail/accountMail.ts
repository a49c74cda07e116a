import { formatCode } from "@inchstones/core";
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
