import { createTransport } from "nodemailer";
import type { Mailer } from "../ports/mailer";
import { isLoopbackHost } from "../security/addresses";

/** For each of DNS, connecting and the greeting. */
const CONNECT_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 30_000;

/** Replies to RCPT TO that are about the address. Others, such as 530 and 554, point to the relay's settings. */
const BAD_RECIPIENT_CODES = [501, 550, 551, 553];
/** The subject and detail of an enhanced status code (RFC 3463), as in "550 5.1.1" or "550 #5.1.0". */
const ENHANCED_STATUS = /(?<![\d.])[245]\.(\d{1,3}\.\d{1,3})(?!\.?\d)/;
/** Addressing faults other than the sender's (1.7 and 1.8), and a disabled mailbox. */
const BAD_RECIPIENT_STATUSES = ["1.0", "1.1", "1.2", "1.3", "1.4", "1.6", "1.10", "2.1"];
/** Some relays, such as Exim, send no enhanced status code, and some use an addressing code for their own faults. */
const RELAY_FAULT_TEXT =
  /\b(sender|relay(ing)?(?! recipient)|quota|limit|rate|too many|auth\w*|blocked|policy)\b/i;
const MAIL_ADDRESS = /\S+@\S+/g;

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

interface TlsOptions {
  requireTLS: boolean;
  ignoreTLS: boolean;
}

/**
 * By default nodemailer uses STARTTLS only if the server offers it, and fails on the self-signed certificate of a
 * local relay. `smtps://` or `?requireTLS=true` in `smtpUrl` turns TLS on for loopback too.
 */
export function chooseTlsOptions(smtpUrl: string): TlsOptions {
  const { hostname, searchParams } = new URL(smtpUrl);
  // A `service` parameter replaces the host with that of a mail provider.
  const isLocal = isLoopbackHost(hostname) && !searchParams.has("service");
  const ignoreTLS = isLocal || searchParams.get("ignoreTLS") === "true";
  return { ignoreTLS, requireTLS: !ignoreTLS };
}

/** Whether the address itself is refused for good. A fault of the relay, its quota or its policy can be corrected. */
function isBadRecipient({ command, response = "", responseCode = 0 }: SmtpFailure): boolean {
  if (command !== "RCPT TO" || !BAD_RECIPIENT_CODES.includes(responseCode)) return false;
  const replyText = response.replace(MAIL_ADDRESS, "");
  const status = ENHANCED_STATUS.exec(replyText)?.[1];
  return (!status || BAD_RECIPIENT_STATUSES.includes(status)) && !RELAY_FAULT_TEXT.test(replyText);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    ...chooseTlsOptions(smtpUrl),
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: INACTIVITY_TIMEOUT_MS,
  });
  return {
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ from, to: { name: "", address: to }, subject, text }).then(
        () => "sent",
        (failure: SmtpFailure) => {
          if (isBadRecipient(failure)) return "rejected";
          const { code, responseCode = 0 } = failure;
          // The original error can quote the recipient. The logger keeps `code` and drops the message.
          throw Object.assign(new Error("SMTP delivery failed"), { code: `SMTP ${code} ${responseCode}` });
        },
      ),
  };
}
