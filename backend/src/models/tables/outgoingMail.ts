import { pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import type { MailMessage } from "../../ports/mailer";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

export const outgoingMail = pgTable("outgoing_mail", {
  id: uuid().primaryKey(),
  createdAt: timestamp(INSTANT).notNull(),
  ciphertext: bytea().notNull(),
});
export type OutgoingMailRecord = DecryptedRow<typeof outgoingMail, MailMessage>;
