import {
  DEFAULT_LANGUAGE,
  getTranslator,
  type AppLinkKind,
  type Language,
  type MessageKey,
  type Translate,
} from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";

export interface Recipient {
  email: string;
  locale?: Language;
}

export function getUserLanguage({ locale }: Pick<Recipient, "locale"> = {}): Language {
  return locale ?? DEFAULT_LANGUAGE;
}

/** Builds a mail in the language of `recipient`. */
export function composeMail(
  recipient: Recipient,
  subjectKey: MessageKey,
  listParagraphs: (t: Translate) => string[],
): MailMessage {
  const t = getTranslator(getUserLanguage(recipient));
  return { to: recipient.email, subject: t(subjectKey), text: joinParagraphs(...listParagraphs(t)) };
}

export function joinParagraphs(...paragraphs: string[]): string {
  return `${paragraphs.join("\n\n")}\n`;
}

/** The code is in the URL fragment, which browsers do not send, so no proxy or server log holds it. */
export function buildMailLink(publicUrl: string, kind: AppLinkKind, code: string): string {
  return `${publicUrl}/open/${kind}#${code}`;
}
