import { accessRequestStatusSchema } from "@inchstones/core";
import { index, pgEnum, pgTable, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { children } from "./children";
import { INSTANT } from "./columns";

export const accessRequestStatus = pgEnum("access_request_status", accessRequestStatusSchema.enum);

/** A member's latest request to manage goals. */
export const accessRequests = pgTable(
  "access_requests",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: accessRequestStatus().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [uniqueIndex().on(table.childId, table.authorId), index().on(table.authorId)],
);

export const accessRequestsDeclaration: TableDeclaration<typeof accessRequests> = {
  scope: ["owner", { user: "authorId" }],
  export: "omitted",
  onAuthorPurge: "delete",
};
