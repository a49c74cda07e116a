import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const DISCONNECT_ERROR_CODES = ["ECONNRESET", "EPIPE"];

/** A real SMTP server on loopback that keeps what it receives. With a `certificate` it offers STARTTLS. */
export async function startSmtpInbox(port = 0, certificate?: { cert: Buffer; key: Buffer }) {
  const messages: { to: string; subject: string; text: string; isSecure: boolean }[] = [];
  /** Returns the reply with which to refuse a recipient, such as "550 5.1.1 User unknown". */
  let checkRecipient: (address: string) => Promise<string | void> | string | void = () => {};
  const smtp = new SMTPServer({
    authOptional: true,
    ...(certificate ?? { disabledCommands: ["STARTTLS"] }),
    disableReverseLookup: true,
    async onRcptTo({ address }, _session, callback) {
      const reply = await checkRecipient(address);
      callback(reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        messages.push(
          ...session.envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
            isSecure: session.secure,
          })),
        );
        callback();
      }, callback);
    },
  });
  smtp.on("error", (error: NodeJS.ErrnoException) => {
    // A server process that a test kills in the middle of a mail resets its connection.
    if (!DISCONNECT_ERROR_CODES.includes(error.code ?? "")) throw error;
  });
  await new Promise<void>((resolve) => smtp.listen(port, "127.0.0.1", resolve));

  const boundPort = smtp.server.address().port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    messages,
    setRecipientCheck(check: typeof checkRecipient = () => {}) {
      checkRecipient = check;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
