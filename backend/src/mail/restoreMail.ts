import { PURGE_DELAY_DAYS } from "@inchstones/core";
import { DateTime } from "luxon";
import type { MailMessage } from "../ports/mailer";
import { joinParagraphs } from "./formatting";

interface RestoreMailFields {
  to: string;
  /** YYYY-MM-DD. */
  backupDate: string;
  isDeletionPending: boolean;
}

export function buildRestoreMail({ to, backupDate, isDeletionPending }: RestoreMailFields): MailMessage {
  const dateText = DateTime.fromISO(backupDate, { locale: "en-GB" }).toLocaleString(DateTime.DATE_FULL);
  return {
    to,
    subject: "Inchstones was restored from a backup",
    text: joinParagraphs(
      `We had to restore Inchstones from a backup made on ${dateText}. We're sorry: what was saved or changed after that is missing. Unsent work on your phone is safe.`,
      isDeletionPending
        ? `Your account was then due to be deleted, and will be erased in ${PURGE_DELAY_DAYS} days. To keep it, open the app and sign in with an email link.`
        : "Please sign in again. If you changed your password, or deleted anything, after that date, please do it again.",
      "So that nobody who was removed gets back in, each circle is open only to its owner until they confirm its members under Circle. An organisation's admin confirms its roster in the same way. If it has several admins, one of them should first reply to this message.",
    ),
  };
}
