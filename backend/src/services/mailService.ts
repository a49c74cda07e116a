import { randomUUID } from "node:crypto";
import type { Recipient } from "../mail/formatting";
import type { MailPriority } from "../models/outgoingMailModel";
import { UNREADABLE_TEXT } from "../models/placeholderContent";
import type { OutgoingMailRecord } from "../models/tables/outgoingMail";
import type { MailMessage } from "../ports/mailer";
import { computeKeyedHash } from "../security/secrets";
import type { ServiceContext } from "./context";

export interface MailOptions {
  priority?: MailPriority;
  /** The mail is dropped if it is still queued at this time. */
  expiresAt?: Date;
  /** Drops any queued mail with the same key. It is stored in the clear, so it must hold only ids and hashes. */
  replacementKey?: string;
  /** The mail is dropped once this invite is no longer pending. A refused address marks it undeliverable. */
  inviteId?: string;
}

/** Mail follows the language of the address's account, or that of the request if it has none. */
export async function loadRecipient(
  { store, indexKey, language }: ServiceContext,
  email: string,
): Promise<Recipient> {
  const user = await store.users.findUserByEmailHash(computeKeyedHash(indexKey, "email", email));
  return { email, locale: user ? user.locale : language };
}

/** Stores `message` for a job to send, so that it survives an SMTP outage and a rollback discards it. */
export function enqueueMail(
  { store, clock }: Pick<ServiceContext, "store" | "clock">,
  message: MailMessage,
  { priority = "notice", expiresAt, replacementKey, inviteId }: MailOptions = {},
): Promise<void> {
  const mail = {
    ...message,
    id: randomUUID(),
    createdAt: clock.now(),
    expiresAt: expiresAt ?? null,
    replacementKey: replacementKey ?? null,
    inviteId: inviteId ?? null,
  };
  return store.outgoingMail.enqueueMail(mail, priority);
}

async function isMailDue(context: ServiceContext, mail: OutgoingMailRecord): Promise<boolean> {
  const isExpired = mail.expiresAt !== null && mail.expiresAt <= context.clock.now();
  // The address is a placeholder if the mail's ciphertext, or its recipient's, is damaged.
  if (isExpired || mail.to === UNREADABLE_TEXT) return false;
  return !mail.inviteId || (await context.store.invites.findInvite(mail.inviteId))?.status === "pending";
}

async function deliverMail(context: ServiceContext, mail: OutgoingMailRecord): Promise<void> {
  const { id: mailId, to, subject, text } = mail;
  if ((await context.mailer.sendMail({ to, subject, text })) === "sent") return;
  context.logger.warn({ mailId }, "SMTP server rejected the recipient");
  if (mail.inviteId) await context.store.invites.markUndeliverable(mail.inviteId);
}

export async function sendQueuedMail(context: ServiceContext, mailId: string): Promise<void> {
  const mail = await context.store.outgoingMail.findMail(mailId);
  if (!mail) return;
  if (await isMailDue(context, mail)) await deliverMail(context, mail);
  await context.store.outgoingMail.deleteMail(mailId);
}
