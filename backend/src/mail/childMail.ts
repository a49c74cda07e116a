import { PURGE_DELAY_DAYS, type DeletedChild } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { composeMail, type Recipient } from "./formatting";

export function buildChildDeletedMail(
  to: Recipient,
  ownerName: string,
  cause: DeletedChild["cause"],
): MailMessage {
  return composeMail(to, "mail.childDeleted.subject", (t) => [
    t(`mail.childDeleted.notice.${cause}`, { ownerName }),
    t("mail.childDeleted.advice", { days: PURGE_DELAY_DAYS }),
  ]);
}

export function buildChildRestoredMail(to: Recipient, ownerName: string): MailMessage {
  return composeMail(to, "mail.childRestored.subject", (t) => [
    t("mail.childRestored.notice", { ownerName }),
    t("mail.childRestored.advice"),
  ]);
}
