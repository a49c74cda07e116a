import { holderTypeSchema, type FileMediaType } from "@inchstones/core";
import { boolean, index, integer, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { TableDeclaration } from "../tableDeclaration";
import { users } from "./accounts";
import { careAreas } from "./careAreas";
import { children } from "./children";
import { bytea, INSTANT, NOT_IN_CHILD_RECORD, UNREADABLE_TEXT, type DecryptedRow } from "./columns";
import { audience, notes } from "./notes";
import { posts } from "./posts";
import { practices } from "./practices";
import { sessions } from "./sessions";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    audience: audience().notNull(),
    /** Set only if `audience` is "area". */
    areaKey: text().references(() => careAreas.key),
    createdAt: timestamp(INSTANT).notNull(),
    editedAt: timestamp(INSTANT),
    /** Set on a tombstone, which has no title and no files. */
    deletedAt: timestamp(INSTANT),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.childId, table.createdAt, table.id), index().on(table.authorId)],
);
export interface DocumentContent {
  title: string;
}
export type DocumentRecord = DecryptedRow<typeof documents, DocumentContent>;

export const holderType = pgEnum("holder_type", holderTypeSchema.enum);

export const files = pgTable(
  "files",
  {
    id: uuid().primaryKey(),
    childId: uuid()
      .notNull()
      .references(() => children.id, { onDelete: "cascade" }),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Null until the file is attached. Its holder's id is then in the column `<holderType>Id`. */
    holderType: holderType(),
    postId: uuid().references(() => posts.id, { onDelete: "cascade" }),
    noteId: uuid().references(() => notes.id, { onDelete: "cascade" }),
    practiceId: uuid().references(() => practices.id, { onDelete: "cascade" }),
    sessionId: uuid().references(() => sessions.id, { onDelete: "cascade" }),
    documentId: uuid().references(() => documents.id, { onDelete: "cascade" }),
    /** Orders the files of one holder. */
    position: integer().notNull(),
    mediaType: text().$type<FileMediaType>().notNull(),
    byteCount: integer().notNull(),
    chunkCount: integer().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Set on a tombstone: a row without chunks, which stops a replayed upload from storing the file again. */
    deletedAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.childId, table.holderType),
    index().on(table.holderType, table.createdAt),
    index().on(table.deletedAt),
    index().on(table.authorId),
    index().on(table.postId),
    index().on(table.noteId),
    index().on(table.practiceId),
    index().on(table.sessionId),
    index().on(table.documentId),
  ],
);
export type FileRecord = typeof files.$inferSelect;

/** A file is stored in small rows, so that no query, download or key rotation holds all of it. */
export const fileChunks = pgTable(
  "file_chunks",
  {
    id: uuid().primaryKey(),
    fileId: uuid()
      .notNull()
      .references(() => files.id, { onDelete: "cascade" }),
    isThumbnail: boolean().notNull(),
    position: integer().notNull(),
    ciphertext: bytea().notNull(),
  },
  (table) => [index().on(table.fileId, table.isThumbnail, table.position)],
);
export interface FileChunkContent {
  base64: string;
}

export const documentsDeclaration: TableDeclaration<typeof documents, DocumentContent> = {
  scope: ["audience"],
  export: {
    fields: ["id", "authorId", "title", "audience", "areaKey", "createdAt"],
    orderBy: "createdAt",
    where: { deletedAt: null },
  },
  onAuthorPurge: "keep",
  placeholder: { title: UNREADABLE_TEXT },
};

/** A file has no scope of its own: its holder decides who reads it, and whose revision it moves. */
export const filesDeclaration: TableDeclaration<typeof files> = {
  ...NOT_IN_CHILD_RECORD,
  onAuthorPurge: "keep",
};

export const fileChunksDeclaration: TableDeclaration<typeof fileChunks, FileChunkContent> = {
  ...NOT_IN_CHILD_RECORD,
  placeholder: { base64: "" },
};
