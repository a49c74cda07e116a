import type { MailMessage } from "../ports/mailer";
import { composeMail, type Recipient } from "./formatting";

interface AssignmentMailFields {
  to: Recipient;
  orgName: string;
  therapistName: string;
}

export function buildAssignmentMail({ to, orgName, therapistName }: AssignmentMailFields): MailMessage {
  return composeMail(to, "mail.assignment.subject", (t) => [
    t("mail.assignment.notice", { orgName, therapistName }),
    t("mail.assignment.advice"),
  ]);
}
