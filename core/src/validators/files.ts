import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { FILE_MEDIA_TYPES } from "../rules/files";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  areaKeyField,
  createLineField,
  idField,
  instantSchema,
  nextCursorSchema,
  pageQuerySchema,
  replaceBlank,
  unreadableSchema,
} from "./fields";
import { fileIdListField } from "./fileIds";
import { audienceSchema } from "./notes";

export const holderTypeSchema = z.enum(
  ["child", "post", "note", "practice", "session", "document"],
  encodeMessage("files.errors.holder"),
);
export type HolderType = z.infer<typeof holderTypeSchema>;

/** The record that a file is attached to. */
export interface FileHolder {
  type: HolderType;
  id: string;
  childId: string;
}

const fileSchema = z.object({ id: idField, mediaType: z.enum(FILE_MEDIA_TYPES), byteCount: z.int() });
export type FileSummary = z.infer<typeof fileSchema>;

const uploadQuerySchema = z
  .object({ id: idField.optional(), holderType: holderTypeSchema.optional(), holderId: idField.optional() })
  .refine(({ holderType, holderId }) => Boolean(holderType) === Boolean(holderId), {
    path: ["holderId"],
    message: encodeMessage("files.errors.holder"),
  });
export type UploadQuery = z.output<typeof uploadQuerySchema>;

const thumbnailResponseSchema = z.object({
  file: fileSchema,
  thumbnail: z.string().nullable().describe("A small WebP image in base64. Null for a PDF."),
});
export type ThumbnailResponse = z.infer<typeof thumbnailResponseSchema>;

export const editableDocumentSchema = z.object({
  title: createLineField("files.fields.title", { min: 1, max: LIMITS.goalTitleMax }),
  audience: audienceSchema,
  areaKey: replaceBlank(areaKeyField.nullable(), null).describe("Kept only if `audience` is `area`."),
  fileIds: fileIdListField,
});
export type DocumentFields = z.output<typeof editableDocumentSchema>;

const newDocumentSchema = editableDocumentSchema.extend({
  id: idField,
  audience: audienceSchema.default("parents"),
  areaKey: editableDocumentSchema.shape.areaKey.default(null),
});
export type NewDocument = z.output<typeof newDocumentSchema>;

const documentChangesSchema = createChangesSchema(editableDocumentSchema);
export type DocumentChanges = z.output<typeof documentChangesSchema>;

const documentSchema = z.object({
  id: idField,
  childId: idField,
  authorId: idField.nullable(),
  authorName: z.string(),
  title: z.string(),
  audience: audienceSchema,
  areaKey: z.string().nullable(),
  fileIds: z.array(idField),
  createdAt: instantSchema,
  unreadable: unreadableSchema,
});
export type ChildDocument = z.infer<typeof documentSchema>;

const documentPageSchema = z.object({ documents: z.array(documentSchema), nextCursor: nextCursorSchema });
export type DocumentPage = z.infer<typeof documentPageSchema>;

const documentResponseSchema = z.object({ document: documentSchema });

export const fileEndpoints = {
  uploadFile: {
    method: "POST",
    path: "/children/:id/files",
    summary:
      "Stores a photo, without its metadata, or a PDF. With `holderType` and `holderId` it is added to that record. Otherwise only the caller can read it, and has a day to name it in a record's `fileIds`. A retry with the same `id` changes nothing.",
    query: uploadQuerySchema,
    upload: {
      maxBytes: LIMITS.fileBytes,
      permission: "logSession",
      mediaTypes: [...FILE_MEDIA_TYPES, "application/octet-stream"],
    },
    response: z.object({ file: fileSchema }),
    status: 201,
  },
  getFile: {
    method: "GET",
    path: "/files/:id",
    summary:
      "Downloads a file, under its own media type. For those who can read the text of its record. A damaged file gives 409.",
    cache: { mode: "notStored" },
    download: "application/octet-stream",
  },
  getFilePreview: {
    method: "GET",
    path: "/files/:id/preview",
    summary: "Returns a file's type, size and thumbnail.",
    cache: { mode: "stored", priority: -1 },
    response: thumbnailResponseSchema,
  },
  getFileIntegrity: {
    method: "GET",
    path: "/files/:id/integrity",
    summary: "Says whether a file's stored content is damaged, without downloading it.",
    cache: { mode: "notStored" },
    response: z.object({ isDamaged: z.boolean() }),
  },
  deleteFile: {
    method: "DELETE",
    path: "/files/:id",
    summary: "Erases a file, for its uploader, the owner or whoever may edit its record. A retry succeeds.",
  },
  exportZip: {
    method: "GET",
    path: "/children/:id/export.zip",
    summary:
      "Downloads the JSON export as `record.json`, and each file that the caller may read under `files/<record type>/<record id>/`.",
    cache: { mode: "notStored" },
    download: "application/zip",
  },
  listDocuments: {
    method: "GET",
    path: "/children/:id/documents",
    summary: "Lists the documents whose audience includes the caller, newest first.",
    cache: { mode: "stored", isRefreshed: true },
    query: pageQuerySchema,
    response: documentPageSchema,
  },
  createDocument: {
    method: "POST",
    path: "/children/:id/documents",
    summary:
      "Adds a document with uploaded files, to which later uploads can add. A retry with the same `id` changes nothing, and returns the document as it is now.",
    body: newDocumentSchema,
    response: documentResponseSchema,
    status: 201,
  },
  updateDocument: {
    method: "PATCH",
    path: "/documents/:id",
    summary: "Edits a document. Author only.",
    body: documentChangesSchema,
    response: documentResponseSchema,
  },
  deleteDocument: {
    method: "DELETE",
    path: "/documents/:id",
    summary: "Erases a document and its files, for its author or the owner. A retry succeeds.",
  },
} as const satisfies Record<string, Endpoint>;
