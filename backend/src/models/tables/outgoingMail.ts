import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import type { MailMessage } from "../../ports/mailer";
import { bytea, INSTANT, NOT_IN_CHILD_RECORD, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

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

export const outgoingMailDeclaration: TableDeclaration<typeof outgoingMail, MailMessage> = {
  ...NOT_IN_CHILD_RECORD,
  placeholder: { to: UNREADABLE_TEXT, subject: "", text: "" },
};
