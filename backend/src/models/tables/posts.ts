import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    /** Arrival order on the child's board, from 1. `createdAt` can tie, and differs between servers' clocks. */
    sequenceNumber: integer().notNull(),
    /** Null once the author is purged. The body is then empty, unless they chose to leave their posts. */
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    parentId: uuid().references((): AnyPgColumn => posts.id, { onDelete: "cascade" }),
    pinned: boolean().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    editedAt: timestamp(INSTANT),
    /** Set on a tombstone: a row with an empty body, which stops a replayed request from creating the post again. */
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    uniqueIndex("posts_board_order").on(table.childId, table.sequenceNumber),
    index("posts_pinned")
      .on(table.childId, table.sequenceNumber)
      .where(sql`pinned`),
    index().on(table.childId, table.createdAt),
    index().on(table.parentId),
    index().on(table.authorId, table.childId, table.deletedAt),
  ],
);
export interface PostContent {
  body: string;
}
export type PostRecord = DecryptedRow<typeof posts, PostContent>;

export const postsDeclaration: TableDeclaration<typeof posts, PostContent> = {
  scope: ["circle"],
  export: { within: "posts" },
  onAuthorPurge: { erase: { body: "", pinned: false }, unlessUserChose: "keepPosts" },
  placeholder: { body: UNREADABLE_TEXT },
};
