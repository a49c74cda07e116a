import type { MailMessage } from "../ports/mailer";
import { joinParagraphs } from "./formatting";

interface AssignmentMailFields {
  to: string;
  orgName: string;
  therapistName: string;
}

export function buildAssignmentMail({ to, orgName, therapistName }: AssignmentMailFields): MailMessage {
  return {
    to,
    subject: "A therapist was assigned in Inchstones",
    text: joinParagraphs(
      `${orgName} has assigned ${therapistName} to a circle that you own.`,
      "Open Circle in Inchstones to check what they can see. You can change that, or remove them, at any time.",
    ),
  };
}
