import { findMailedCode } from "./mailedCode";
import type { DevPorts } from "./ports";

const LOOPBACK_ADDRESS = "127.0.0.1";

export interface Mailbox {
  smtpUrl: string;
  webUrl: string;
  stop(): Promise<void>;
}

/** Starts a local SMTP server with a web inbox, and prints the code of each mail that has one. */
export async function startMailbox(
  mailDirectory: string,
  { SMTP_PORT, MAILBOX_PORT }: DevPorts,
): Promise<Mailbox> {
  // maildev is published only as an ES module.
  const { MailDev } = await import("maildev");
  const maildev = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: SMTP_PORT,
    webIp: LOOPBACK_ADDRESS,
    web: MAILBOX_PORT,
    mailDirectory,
    silent: true,
  });
  const { smtp } = await maildev.start();

  smtp.on("new", (mail) => {
    const code = findMailedCode(mail.text ?? "");
    console.log(`Mail to ${mail.to[0]?.address}: ${mail.subject}${code ? `\n  Code: ${code}` : ""}`);
  });
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${SMTP_PORT}`,
    webUrl: `http://localhost:${MAILBOX_PORT}`,
    stop: () => maildev.stop(),
  };
}
