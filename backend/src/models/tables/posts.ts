import { bigint, boolean, index, pgTable, timestamp, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, type DecryptedRow } from "./columns";

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    /** Arrival order, which `createdAt` cannot give for posts made in the same millisecond. */
    sequenceNumber: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** Null once the author is purged; the body is then empty. */
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    parentId: uuid().references((): AnyPgColumn => posts.id, { onDelete: "cascade" }),
    pinned: boolean().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.sequenceNumber),
    index().on(table.parentId),
    index().on(table.authorId),
  ],
);
export interface PostContent {
  body: string;
}
export type PostRecord = DecryptedRow<typeof posts, PostContent>;
