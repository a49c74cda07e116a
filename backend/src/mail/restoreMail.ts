import { countDaysUntilPurge } from "@inchstones/core";
import { DateTime } from "luxon";
import type { UserRecord } from "../models/tables/accounts";
import type { MailMessage } from "../ports/mailer";
import { composeMail } from "./formatting";

interface RestoreDetails {
  /** YYYY-MM-DD. */
  backupDate: string;
  /** The earliest pending deletion among the user's own children. */
  childDeletedAt?: Date;
}

export function buildRestoreMail(
  user: UserRecord,
  { backupDate, childDeletedAt }: RestoreDetails,
  now: Date,
): MailMessage {
  return composeMail(user, "mail.restore.subject", (t) => [
    t("mail.restore.notice", {
      date: DateTime.fromISO(backupDate, { locale: t("mail.dateLocale") }).toLocaleString(DateTime.DATE_FULL),
    }),
    user.deletionRequestedAt
      ? t("mail.restore.deletionPending", { count: countDaysUntilPurge(user.deletionRequestedAt, now) })
      : t("mail.restore.signInAgain"),
    ...(childDeletedAt && childDeletedAt.getTime() !== user.deletionRequestedAt?.getTime()
      ? [t("mail.restore.childDeletionPending", { count: countDaysUntilPurge(childDeletedAt, now) })]
      : []),
    ...(user.hasSecondFactor ? [t("mail.restore.secondFactor")] : []),
    t("mail.restore.advice"),
  ]);
}
