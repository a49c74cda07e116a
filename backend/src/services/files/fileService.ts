import { randomUUID } from "node:crypto";
import {
  hasPermission,
  type FileHolder,
  type FileMediaType,
  type ThumbnailResponse,
  type FileSummary,
  type UploadQuery,
} from "@inchstones/core";
import type { FileRecord } from "../../models/tables/files";
import { authorize, createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import { createChildLimiter } from "../childLimiter";
import type { ServiceContext } from "../context";
import { guardDownload } from "../downloadGuard";
import { ServiceError } from "../serviceError";
import type { Spool } from "../spool";
import { changeHeldFiles, eraseFiles, getHolder } from "./attachments";
import { loadFileAccess, requireWritableHolder } from "./fileAccess";
import {
  countChunks,
  DAMAGED_FILE_ERROR,
  generateContent,
  insertContent,
  isContentDamaged,
  readThumbnail,
} from "./fileContent";
import { runWithConvertedFile, type ConvertedFile } from "./fileConversion";
import { requireQuota } from "./fileQuota";

const UNATTACHED = {
  holderType: null,
  postId: null,
  noteId: null,
  practiceId: null,
  sessionId: null,
  documentId: null,
  position: 0,
};

/** Storing a large file holds a database connection for about a second. */
const limitStoring = createChildLimiter(3);

function serializeFile({ id, mediaType, byteCount }: FileRecord): FileSummary {
  return { id, mediaType, byteCount };
}

async function publishChange({ store }: ServiceContext, { type, id, childId }: FileHolder): Promise<void> {
  if (type === "post") await store.clusterEvents.publishEvent({ type: "post.edited", childId, postId: id });
}

/** A child has one photo, which the next replaces. */
async function attachFile(context: ServiceContext, holder: FileHolder, file: FileRecord): Promise<void> {
  if (holder.type === "child" && file.mediaType === "application/pdf")
    throw new ServiceError("invalid-input", "files.errors.badPhoto");
  await changeHeldFiles(context, holder, (held) => (holder.type === "child" ? [file] : [...held, file]));
  await publishChange(context, holder);
}

function storeFile(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { id = randomUUID(), holderType, holderId }: UploadQuery,
  content: ConvertedFile,
): Promise<FileSummary> {
  const holder = holderType && holderId ? { type: holderType, id: holderId, childId } : undefined;
  const file: FileRecord = {
    ...UNATTACHED,
    id,
    childId,
    authorId: caller.userId,
    mediaType: content.mediaType,
    byteCount: content.spool.byteCount,
    chunkCount: countChunks(content.spool.byteCount),
    createdAt: context.clock.now(),
    deletedAt: null,
  };

  return runWithCircleLock(context, caller, childId, "logSession", async (transaction, { membership }) => {
    const model = transaction.store.getModel("files");
    const stored = await model.findRecord(id);
    if (stored?.childId === childId && stored.authorId === caller.userId) return serializeFile(stored);
    if (holder) await requireWritableHolder(transaction, membership, holder);
    await requireQuota(transaction, childId, [file]);
    if (!(await model.insertRecord(file))) throw createForbiddenError();
    await insertContent(transaction, id, content);
    if (holder) await attachFile(transaction, holder, file);
    return serializeFile(file);
  });
}

export function uploadFile(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { rawBody, ...query }: UploadQuery & { rawBody: Spool },
): Promise<FileSummary> {
  return runWithConvertedFile(rawBody, (content) =>
    limitStoring(childId, () => storeFile(context, caller, childId, query, content)),
  );
}

async function loadReadableFile(
  context: ServiceContext,
  caller: Caller,
  fileId: string,
): Promise<FileRecord> {
  const file = await context.store.getModel("files").findRecord(fileId);
  if (!file || file.deletedAt) throw createForbiddenError();
  const membership = authorize(context, caller, file.childId, "read");
  if ((await loadFileAccess(context, membership, file)) === "none") throw createForbiddenError();
  return file;
}

/** Throws 403 at the first chunk that the caller may no longer read. */
export function streamFile(
  context: ServiceContext,
  caller: Caller,
  file: FileRecord,
): AsyncIterable<Uint8Array> {
  return guardDownload(context, caller, generateContent(context, file), (currentCaller) =>
    loadReadableFile(context, currentCaller, file.id),
  );
}

export async function downloadFile(
  context: ServiceContext,
  caller: Caller,
  fileId: string,
): Promise<{ mediaType: FileMediaType; chunks: AsyncIterable<Uint8Array> }> {
  const file = await loadReadableFile(context, caller, fileId);
  // After the first chunk is sent, an error can only drop the connection.
  if (await isContentDamaged(context, file)) throw DAMAGED_FILE_ERROR;
  return { mediaType: file.mediaType, chunks: streamFile(context, caller, file) };
}

export async function isFileDamaged(
  context: ServiceContext,
  caller: Caller,
  fileId: string,
): Promise<boolean> {
  return isContentDamaged(context, await loadReadableFile(context, caller, fileId));
}

export async function getFilePreview(
  context: ServiceContext,
  caller: Caller,
  fileId: string,
): Promise<ThumbnailResponse> {
  const file = await loadReadableFile(context, caller, fileId);
  return { file: serializeFile(file), thumbnail: await readThumbnail(context, fileId) };
}

export async function deleteFile(context: ServiceContext, caller: Caller, fileId: string): Promise<void> {
  const childId = (await context.store.getModel("files").findRecord(fileId))?.childId;
  if (!childId) throw createForbiddenError();
  await runWithCircleLock(context, caller, childId, "logSession", async (transaction, { membership }) => {
    const file = await transaction.store.getModel("files").lockRecord(fileId);
    if (!file) throw createForbiddenError();
    const access = await loadFileAccess(transaction, membership, file);
    const isUploaderOrOwner = file.authorId === caller.userId || hasPermission(membership, "manageCircle");
    if (access === "none" || (access === "read" && !isUploaderOrOwner)) throw createForbiddenError();
    if (file.deletedAt) return;

    const holder = getHolder(file);
    await eraseFiles(transaction, [file]);
    if (!holder) return;
    await transaction.store.files.touchHolder(holder);
    await publishChange(transaction, holder);
  });
}
