import {
  canDeleteNote,
  canEditNote,
  type ChildDocument,
  type DocumentChanges,
  type DocumentPage,
  type FileHolder,
  type Membership,
  type NewDocument,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import type { DocumentRecord } from "../../models/tables/files";
import { createForbiddenError, runWithCircleLock, type Caller } from "../authorization";
import { insertUnlessRetried, listReadableRecords, runWithLockedRecord } from "../childRecords";
import type { ServiceContext } from "../context";
import { loadDisplayNames } from "../displayNames";
import { extractCheckedChanges } from "../editConflicts";
import { requireBelowLimit } from "../growthLimits";
import { validateAudienceArea } from "../notes/noteWriteService";
import { buildPage, instantCursorSchema, parseCursor } from "../pagination";
import { createFieldError, ServiceError } from "../serviceError";
import { eraseHeldFiles, listFileIds, loadFileIds, replaceFiles } from "./attachments";

const cursorKeySchema = instantCursorSchema.transform(([createdAt, id]) => ({
  createdAt: new Date(createdAt),
  id,
}));

async function serializeDocuments(
  context: ServiceContext,
  records: DocumentRecord[],
): Promise<ChildDocument[]> {
  const getDisplayName = await loadDisplayNames(
    context,
    records.map(({ authorId }) => authorId),
  );
  const getFileIds = await loadFileIds(context, "document", records);
  return records.map(({ editedAt, deletedAt, ...record }) => ({
    ...record,
    authorName: getDisplayName(record.authorId),
    fileIds: getFileIds(record.id) ?? [],
    createdAt: record.createdAt.toISOString(),
  }));
}

async function serializeDocument(context: ServiceContext, record: DocumentRecord): Promise<ChildDocument> {
  const [document] = await serializeDocuments(context, [record]);
  return document!;
}

function requireNotDeleted({ deletedAt }: DocumentRecord): void {
  if (deletedAt) throw new ServiceError("conflict", "files.errors.documentDeleted");
}

/** An unchanged area is not checked, so that an author whose areas have narrowed can still correct the title. */
async function resolveAreaKey(
  context: ServiceContext,
  membership: Membership,
  { audience, areaKey }: Pick<DocumentRecord, "audience" | "areaKey">,
  storedAreaKey?: string | null,
): Promise<string | null> {
  if (audience !== "area") return null;
  if (!areaKey) throw createFieldError("areaKey", "validation.chooseArea");
  if (areaKey !== storedAreaKey) await validateAudienceArea(context, membership, areaKey);
  return areaKey;
}

export async function listDocuments(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<DocumentPage> {
  const records = await listReadableRecords(
    context,
    caller,
    { tableName: "documents", childId },
    {
      where: { deletedAt: null },
      orderBy: ["createdAt", "id"],
      direction: "desc",
      after: parseCursor(cursorKeySchema, cursor),
      limit: limit + 1,
    },
  );
  const { items, nextCursor } = buildPage(records, limit, ({ createdAt, id }) => [
    createdAt.toISOString(),
    id,
  ]);
  return { documents: await serializeDocuments(context, items), nextCursor };
}

export function createDocument(
  context: ServiceContext,
  caller: Caller,
  childId: string,
  { fileIds, ...fields }: NewDocument,
): Promise<ChildDocument> {
  return runWithCircleLock(context, caller, childId, "logSession", async (transaction, { membership }) => {
    const model = transaction.store.getModel("documents");
    const record: DocumentRecord = {
      ...fields,
      areaKey: await resolveAreaKey(transaction, membership, fields),
      childId,
      authorId: caller.userId,
      createdAt: transaction.clock.now(),
      editedAt: null,
      deletedAt: null,
    };
    const documentCount = await model.countRecords({ where: { childId } });
    const stored = await insertUnlessRetried(transaction, "documents", record);
    if (stored) {
      // A repeat changes nothing, because it may be a delayed request with an audience that was since narrowed.
      requireNotDeleted(stored);
      return serializeDocument(transaction, stored);
    }

    requireBelowLimit("filesPerChild", documentCount);
    await replaceFiles(transaction, caller.userId, { type: "document", id: record.id, childId }, fileIds);
    return serializeDocument(transaction, record);
  });
}

export function updateDocument(
  context: ServiceContext,
  caller: Caller,
  id: string,
  input: DocumentChanges,
): Promise<ChildDocument> {
  const target = { tableName: "documents", id, permission: "logSession" } as const;
  return runWithLockedRecord(context, caller, target, async (transaction, stored, { membership }) => {
    if (!canEditNote(membership, stored)) throw createForbiddenError();
    requireNotDeleted(stored);
    const holder: FileHolder = { type: "document", id, childId: stored.childId };
    const { fileIds, ...changes } = extractCheckedChanges(
      { ...stored, fileIds: await listFileIds(transaction, holder) },
      input,
    );
    const areaKey = await resolveAreaKey(transaction, membership, { ...stored, ...changes }, stored.areaKey);
    const edited = { ...stored, ...changes, areaKey };
    const haveFilesChanged = await replaceFiles(transaction, caller.userId, holder, fileIds);
    if (haveFilesChanged || !isEqual(edited, stored))
      await transaction.store
        .getModel("documents")
        .saveRecord({ ...edited, editedAt: transaction.clock.now() });
    return serializeDocument(transaction, edited);
  });
}

export function deleteDocument(context: ServiceContext, caller: Caller, id: string): Promise<void> {
  const target = { tableName: "documents", id, permission: "logSession" } as const;
  return runWithLockedRecord(context, caller, target, async (transaction, stored, { membership }) => {
    if (!canDeleteNote(membership, stored)) throw createForbiddenError();
    if (stored.deletedAt) return;
    await eraseHeldFiles(transaction, "document", id);
    await transaction.store
      .getModel("documents")
      .saveRecord({ ...stored, title: "", unreadable: undefined, deletedAt: transaction.clock.now() });
  });
}
