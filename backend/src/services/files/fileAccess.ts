import {
  canEditNote,
  canManagePractices,
  getSessionVisibility,
  hasPermission,
  type FileHolder,
  type Membership,
} from "@inchstones/core";
import { HOLDER_TABLE_NAMES } from "../../models/fileModel";
import type { FileRecord } from "../../models/tables/files";
import { isRecordReadable } from "../childRecords";
import type { ServiceContext } from "../context";
import { ServiceError } from "../serviceError";
import { loadSessionReader } from "../sessions/sessionReadService";
import { getHolder } from "./attachments";

export type FileAccess = "none" | "read" | "write";

/** Resolves to the holder's record if the member may read its text, by the rule that guards that text. */
async function findReadableHolder(
  context: ServiceContext,
  membership: Membership,
  { type, id }: FileHolder,
): Promise<{ childId: string; authorId: string | null } | undefined> {
  if (type === "child") return { childId: id, authorId: null };
  if (type === "session") {
    const session = await context.store.sessions.findSession(id);
    const reader = await loadSessionReader(context, membership);
    return session && getSessionVisibility(reader, session)?.textShared ? session : undefined;
  }
  const tableName = HOLDER_TABLE_NAMES[type];
  const record = await context.store.getModel(tableName).findRecord(id);
  if (!record || record.deletedAt) return undefined;
  return (await isRecordReadable(context, membership, tableName, record)) ? record : undefined;
}

/** A session's lock is ignored, because a photo that waited offline can arrive after it. */
function canEditHolder(membership: Membership, { type }: FileHolder, authorId: string | null): boolean {
  if (type === "child") return hasPermission(membership, "manageCircle");
  return type === "practice" ? canManagePractices(membership) : canEditNote(membership, { authorId });
}

export async function loadHolderAccess(
  context: ServiceContext,
  membership: Membership,
  holder: FileHolder,
): Promise<FileAccess> {
  const record = await findReadableHolder(context, membership, holder);
  if (record?.childId !== membership.childId) return "none";
  return canEditHolder(membership, holder, record.authorId) ? "write" : "read";
}

export async function requireWritableHolder(
  context: ServiceContext,
  membership: Membership,
  holder: FileHolder,
): Promise<void> {
  if ((await loadHolderAccess(context, membership, holder)) !== "write")
    throw new ServiceError("forbidden", "files.errors.holderUnavailable");
}

/** `membership` must be of the file's child. */
export async function loadFileAccess(
  context: ServiceContext,
  membership: Membership,
  file: FileRecord,
): Promise<FileAccess> {
  const holder = getHolder(file);
  if (holder) return loadHolderAccess(context, membership, holder);
  return file.authorId === membership.userId ? "write" : "none";
}
