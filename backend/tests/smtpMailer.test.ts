import { inspect } from "node:util";
import { startSmtpInbox } from "../../test/support/smtpInbox";
import { createSmtpMailer } from "../src/mail/smtpMailer";

let inbox;
beforeAll(async () => (inbox = await startSmtpInbox()));
afterAll(() => inbox.stop());

function sendWithReply(reply: string) {
  inbox.setRecipientCheck(() => reply);
  const mailer = createSmtpMailer(inbox.url, "hello@clinic.example");
  return mailer.sendMail({ to: "sam@example.com", subject: "Hello", text: "Hello" });
}

test.each([
  "550 No such user here",
  "550 5.1.1 Recipient address rejected: User unknown in relay recipient table",
  "550 5.1.1 <sender@example.com> does not exist",
  "550 #5.1.0 Address rejected",
  "550 5.1.10 Recipient not found",
  "550 5.2.1 The account is disabled",
  "550 Unknown user at [10.5.7.1]",
  "501 5.1.3 Bad recipient address syntax",
  "553 5.1.2 No such domain",
])("%s rejects the address without a retry", async (reply) => {
  expect(await sendWithReply(reply)).toBe("rejected");
});

test.each([
  "451 Try again later",
  "530 Login required",
  "554 Refused",
  "550 5.7.1 Access denied",
  "550 5.4.5 Daily maximum exceeded",
  "553 5.7.1 Not owned by user",
  "553 5.1.8 Domain does not exist",
  "550 5.1.0 Sender address rejected",
  "550 5.2.2 Mailbox full",
  "550 5.2.1 The user is receiving mail at too high a rate",
  "550 relay not permitted",
  "550 SMTP AUTH is required",
])("%s throws, so that the mail is retried", async (reply) => {
  await expect(sendWithReply(reply)).rejects.toMatchObject({ code: `SMTP EENVELOPE ${parseInt(reply)}` });
});

test("the error does not hold the recipient", async () => {
  expect(await sendWithReply("451 Refused sam@example.com").catch(inspect)).not.toContain("@example.com");
});
