import { createTransport } from "nodemailer";
import type { Mailer } from "../ports/mailer";

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from, to: { name: "", address: to }, subject, text }).then(
        () => "sent",
        ({ code, command, responseCode = 0 }: SmtpFailure) => {
          if (command === "RCPT TO" && responseCode >= 500) return "rejected";
          // The original error can quote the recipient, and the job table stores errors in the clear.
          throw new Error(`SMTP delivery failed: code=${code} responseCode=${responseCode}`);
        },
      ),
  };
}
