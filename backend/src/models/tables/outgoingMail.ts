import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { MailMessage } from "../../ports/mailer";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

export const outgoingMail = pgTable(
  "outgoing_mail",
  {
    id: uuid().primaryKey(),
    replacementKey: text(),
    inviteId: uuid(),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.replacementKey)],
);
export type OutgoingMailRecord = DecryptedRow<typeof outgoingMail, MailMessage>;
