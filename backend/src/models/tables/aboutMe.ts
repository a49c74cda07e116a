import { aboutMeFieldsSchema, EMPTY_ABOUT_ME, type AboutMeFields } from "@inchstones/core";
import { pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

export const aboutMe = pgTable("about_me", {
  /** Equal to `childId`, since a child has one page. */
  id: uuid().primaryKey(),
  childId: uuid()
    .notNull()
    .unique()
    .references(() => children.id, { onDelete: "cascade" }),
  updatedAt: timestamp(INSTANT).notNull(),
  ciphertext: bytea().notNull(),
});
export type AboutMeRecord = DecryptedRow<typeof aboutMe, AboutMeFields>;

export const aboutMeDeclaration: TableDeclaration<typeof aboutMe, AboutMeFields> = {
  scope: ["circle"],
  export: { fields: ["id", ...aboutMeFieldsSchema.keyof().options, "updatedAt"], orderBy: "updatedAt" },
  onAuthorPurge: "foreignKeys",
  // Shown as an alert, so that a damaged page is not taken for a child without any.
  placeholder: { ...EMPTY_ABOUT_ME, otherSafety: UNREADABLE_TEXT },
};
