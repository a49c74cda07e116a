import { countDaysUntilPurge } from "@inchstones/core";
import { DateTime } from "luxon";
import type { UserRecord } from "../models/tables/accounts";
import type { MailMessage } from "../ports/mailer";
import { composeMail } from "./formatting";

/** Whether an account signs in as it last did, as it did at the backup, or only through its mailbox. */
export type RestoredCredentials = "current" | "restored" | "passwordEnded";

interface RestoreDetails {
  /** YYYY-MM-DD. */
  backupDate: string;
  /** The earliest pending deletion among the user's own children. */
  childDeletedAt?: Date;
  credentials: RestoredCredentials;
  /** The circles in which the user is a parent, and so may have become the owner after the backup. */
  parentCircles: { childId: string; ownerName: string }[];
}

export function buildRestoreMail(
  user: UserRecord,
  { backupDate, childDeletedAt, credentials, parentCircles }: RestoreDetails,
  now: Date,
): MailMessage {
  return composeMail(user, "mail.restore.subject", (t) => [
    t("mail.restore.notice", {
      date: DateTime.fromISO(backupDate, { locale: t("mail.dateLocale") }).toLocaleString(DateTime.DATE_FULL),
    }),
    user.deletionRequestedAt
      ? t("mail.restore.deletionPending", { count: countDaysUntilPurge(user.deletionRequestedAt, now) })
      : t(`mail.restore.signIn.${credentials}`),
    ...(childDeletedAt && childDeletedAt.getTime() !== user.deletionRequestedAt?.getTime()
      ? [t("mail.restore.childDeletionPending", { count: countDaysUntilPurge(childDeletedAt, now) })]
      : []),
    ...(user.hasSecondFactor
      ? [t(credentials === "current" ? "mail.restore.recoveryCodes" : "mail.restore.secondFactor")]
      : []),
    t("mail.restore.advice"),
    ...parentCircles.map(({ childId, ownerName }) =>
      t("mail.restore.owner", { name: ownerName, reference: childId }),
    ),
  ]);
}
