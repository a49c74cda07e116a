import { boolean, date, index, integer, pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";
import { orgs } from "./orgs";

export const allowances = pgTable(
  "allowances",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    orgId: uuid().references(() => orgs.id, { onDelete: "cascade" }),
    /** True if the organisation `orgId` keeps the allowance, false if the family does. */
    isOrgOwned: boolean().notNull(),
    therapistIds: uuid().array().notNull(),
    from: date("from_date", { mode: "string" }).notNull(),
    to: date("to_date", { mode: "string" }).notNull(),
    minutes: integer().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set on a tombstone: a row without a name, which stops a replayed request from creating it again. */
    deletedAt: timestamp(INSTANT),
    /** True if the family deleted it after an unlink. The organisation's earlier months still count it. */
    isRetainedByOrg: boolean().notNull().default(false),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.createdAt, table.id),
    index().on(table.orgId, table.to),
    index().on(table.authorId),
    index().using("gin", table.therapistIds),
  ],
);
export interface AllowanceContent {
  name: string;
}
export type AllowanceRecord = DecryptedRow<typeof allowances, AllowanceContent>;

export const allowancesDeclaration: TableDeclaration<typeof allowances, AllowanceContent> = {
  scope: ["parents"],
  export: {
    fields: ["id", "name", "from", "to", "minutes", "therapistIds", "orgId", "isOrgOwned"],
    orderBy: "createdAt",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
  placeholder: { name: UNREADABLE_TEXT },
};
