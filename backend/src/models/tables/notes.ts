import { audienceSchema, NOTE_FIELD_NAMES, noteKindSchema, type NoteFields } from "@inchstones/core";
import { index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { careAreas } from "./careAreas";
import { children } from "./children";
import { bytea, INSTANT, UNREADABLE_TEXT, type DecryptedRow } from "./columns";

export const noteKind = pgEnum("note_kind", noteKindSchema.enum);
export const audience = pgEnum("audience", audienceSchema.enum);

export const notes = pgTable(
  "notes",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    kind: noteKind().notNull(),
    audience: audience().notNull(),
    /** Set only if `audience` is "area". */
    areaKey: text().references(() => careAreas.key),
    occurredAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** When the note last gained readers: at its creation, or by a change of audience. News is dated by it. */
    sharedAt: timestamp(INSTANT).notNull(),
    editedAt: timestamp(INSTANT),
    /** Set on a tombstone: a row without content, which stops a replayed request from creating the note again. */
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [
    index().on(table.childId, table.occurredAt, table.id),
    index().on(table.childId, table.kind, table.occurredAt, table.id),
    index().on(table.childId, table.sharedAt),
    index().on(table.authorId),
  ],
);
export type NoteContent = Pick<NoteFields, "body" | "incident">;
export type NoteRecord = DecryptedRow<typeof notes, NoteContent>;

export const notesDeclaration: TableDeclaration<typeof notes, NoteContent> = {
  scope: ["audience"],
  export: {
    fields: ["id", "authorId", ...NOTE_FIELD_NAMES, "createdAt", "editedAt"],
    orderBy: "occurredAt",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
  placeholder: { body: UNREADABLE_TEXT, incident: null },
};
