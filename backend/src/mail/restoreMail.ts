import { PURGE_DELAY_DAYS } from "@inchstones/core";
import { DateTime } from "luxon";
import type { MailMessage } from "../ports/mailer";
import { composeMail, type Recipient } from "./formatting";

interface RestoreMailFields {
  to: Recipient;
  /** YYYY-MM-DD. */
  backupDate: string;
  isDeletionPending: boolean;
}

export function buildRestoreMail({ to, backupDate, isDeletionPending }: RestoreMailFields): MailMessage {
  return composeMail(to, "mail.restore.subject", (t) => [
    t("mail.restore.notice", {
      date: DateTime.fromISO(backupDate, { locale: t("mail.dateLocale") }).toLocaleString(DateTime.DATE_FULL),
    }),
    isDeletionPending
      ? t("mail.restore.deletionPending", { days: PURGE_DELAY_DAYS })
      : t("mail.restore.signInAgain"),
    t("mail.restore.advice"),
  ]);
}
