import { randomUUID } from "node:crypto";
import type { MailMessage } from "../ports/mailer";
import type { ServiceContext } from "./context";

/** Stores `message` for a job to send, so that it survives an SMTP outage and a rollback discards it. */
export function enqueueMail(
  { store, clock }: Pick<ServiceContext, "store" | "clock">,
  message: MailMessage,
): Promise<void> {
  return store.outgoingMail.enqueueMail({ id: randomUUID(), createdAt: clock.now(), ...message });
}

export async function sendQueuedMail(
  { store, mailer, logger }: ServiceContext,
  mailId: string,
): Promise<void> {
  const message = await store.outgoingMail.findMail(mailId);
  if (!message) return;
  if ((await mailer.sendMail(message)) === "rejected")
    logger.warn({ mailId }, "SMTP server rejected the recipient");
  await store.outgoingMail.deleteMail(mailId);
}
