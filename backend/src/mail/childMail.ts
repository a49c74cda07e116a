import { PURGE_DELAY_DAYS, type DeletedChild } from "@inchstones/core";
import type { MailMessage } from "../ports/mailer";
import { joinParagraphs } from "./formatting";

export function buildChildDeletedMail(
  to: string,
  ownerName: string,
  cause: DeletedChild["cause"],
): MailMessage {
  const ownerAction =
    cause === "account" ? "is deleting their account, and the record with it" : "has deleted it";
  return {
    to,
    subject: "A care circle that you were in has closed",
    text: joinParagraphs(
      `A child's record that was shared with you on Inchstones is no longer available, because its owner, ${ownerName}, ${ownerAction}.`,
      `It will be erased in ${PURGE_DELAY_DAYS} days. Until then they can bring it back, with the whole circle. If this may be a mistake, please talk to them.`,
    ),
  };
}

export function buildChildRestoredMail(to: string, ownerName: string): MailMessage {
  return {
    to,
    subject: "A care circle is open again",
    text: joinParagraphs(
      `A child's record on Inchstones has been brought back by its owner, ${ownerName}.`,
      "Nothing was lost, and you have the same access as before.",
    ),
  };
}
