import { inspect } from "node:util";
import { SMTPServer } from "smtp-server";
import { createSmtpMailer } from "../src/mail/smtpMailer";

/** Refuses every recipient, with the reply code that the local part of its address names. */
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(Object.assign(new Error(`Refused ${address}`), { responseCode: parseInt(address) })),
});

beforeAll(() => new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve)));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

function sendWithReplyCode(replyCode: number) {
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, "hello@clinic.example");
  return mailer.sendMail({ to: `${replyCode}@example.com`, subject: "Hello", text: "Hello" });
}

test("an unknown mailbox is rejected without a retry", async () => {
  expect(await sendWithReplyCode(550)).toBe("rejected");
});

test.each([
  ["a temporary failure", 451],
  ["a missing login", 530],
  ["a relay refusal", 554],
])("%s throws, so that the mail is retried", async (_title, replyCode) => {
  await expect(sendWithReplyCode(replyCode)).rejects.toMatchObject({ code: `SMTP EENVELOPE ${replyCode}` });
});

test("the error does not hold the recipient", async () => {
  expect(await sendWithReplyCode(451).catch(inspect)).not.toContain("@example.com");
});
