import { createTransport } from "nodemailer";
import type { Mailer } from "../ports/mailer";
import { isLoopbackHost } from "../security/addresses";

/** For each of DNS, connecting and the greeting. */
const CONNECT_TIMEOUT_MS = 10_000;
const INACTIVITY_TIMEOUT_MS = 30_000;

/** Replies to RCPT TO that are about the address. Others, such as 530 and 554, point to the relay's settings. */
const BAD_RECIPIENT_CODES = [501, 550, 551, 553];

interface SmtpFailure {
  code?: string;
  command?: string;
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
        ({ code, command, responseCode = 0 }: SmtpFailure) => {
          if (command === "RCPT TO" && BAD_RECIPIENT_CODES.includes(responseCode)) return "rejected";
          // The original error can quote the recipient. The logger keeps `code` and drops the message.
          throw Object.assign(new Error("SMTP delivery failed"), { code: `SMTP ${code} ${responseCode}` });
        },
      ),
  };
}
