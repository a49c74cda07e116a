import { LIMITS, type FileHolder, type HolderType } from "@inchstones/core";
import { groupBy, isEqual } from "es-toolkit";
import type { FileRecord } from "../../models/tables/files";
import type { ServiceContext } from "../context";
import { createFieldError, ServiceError } from "../serviceError";

// The steps that the services of file holders share. None checks access, and each write needs the circle's lock.

export function getHolder(file: FileRecord): FileHolder | undefined {
  const type = file.holderType;
  return type ? { type, id: file[`${type}Id`]!, childId: file.childId } : undefined;
}

export async function listHeldFiles(
  { store }: ServiceContext,
  type: HolderType,
  ids: string[],
): Promise<FileRecord[]> {
  if (ids.length === 0) return [];
  return store.getModel("files").listRecords({
    where: { holderType: type, [`${type}Id`]: { in: ids }, deletedAt: null },
    orderBy: ["position"],
  });
}

/** Resolves to a function that gives the file ids of each of `holders`, or undefined for one without files. */
export async function loadFileIds(
  context: ServiceContext,
  type: HolderType,
  holders: { id: string }[],
): Promise<(holderId: string) => string[] | undefined> {
  const holderIds = holders.map(({ id }) => id);
  const filesByHolderId = groupBy(
    await listHeldFiles(context, type, holderIds),
    (file) => getHolder(file)!.id,
  );
  return (holderId) => filesByHolderId[holderId]?.map(({ id }) => id);
}

export async function eraseFiles({ store, clock }: ServiceContext, files: FileRecord[]): Promise<void> {
  for (const file of files) {
    await store.getModel("fileChunks").deleteRecords({ where: { fileId: file.id } });
    await store.getModel("files").saveRecord({ ...file, deletedAt: clock.now() });
  }
}

/** Leaves out erased files, so that a retry succeeds. Throws unless the others are the holder's or the user's to attach. */
export async function loadAttachableFiles(
  { store }: ServiceContext,
  userId: string,
  holder: FileHolder,
  fileIds: string[],
): Promise<FileRecord[]> {
  const files = await store
    .getModel("files")
    .listRecords({ where: { id: { in: fileIds }, childId: holder.childId } });
  return fileIds.flatMap((fileId) => {
    const file = files.find(({ id }) => id === fileId);
    const isAttachable = file?.holderType ? isEqual(getHolder(file), holder) : file?.authorId === userId;
    if (!file || !isAttachable) throw createFieldError("fileIds", "files.errors.unavailable", "forbidden");
    return file.deletedAt ? [] : file;
  });
}

/** Gives the holder the files that `selectFiles` returns and erases its others. Resolves to whether any changed. */
export async function changeHeldFiles(
  context: ServiceContext,
  holder: FileHolder,
  selectFiles: (heldFiles: FileRecord[]) => FileRecord[],
): Promise<boolean> {
  const { store } = context;
  const heldFiles = await listHeldFiles(context, holder.type, [holder.id]);
  const files = selectFiles(heldFiles);
  if (isEqual(files, heldFiles)) return false;
  if (files.length > LIMITS.filesPerRecord)
    throw new ServiceError("limit-reached", "files.errors.tooMany", { max: LIMITS.filesPerRecord });

  await eraseFiles(
    context,
    heldFiles.filter((held) => !files.some(({ id }) => id === held.id)),
  );
  const holderColumns = { holderType: holder.type, [`${holder.type}Id`]: holder.id };
  for (const [position, file] of files.entries())
    await store.getModel("files").saveRecord({ ...file, ...holderColumns, position });
  await store.files.touchHolder(holder);
  return true;
}

/** Applies the `fileIds` of an edit. Resolves to whether any file changed. */
export async function replaceFiles(
  context: ServiceContext,
  userId: string,
  holder: FileHolder,
  fileIds: string[] | undefined,
): Promise<boolean> {
  if (!fileIds) return false;
  const files = await loadAttachableFiles(context, userId, holder, fileIds);
  return changeHeldFiles(context, holder, () => files);
}

/** Applies the `fileIds` of a creation. It erases nothing, because a retry may arrive after files were added. */
export async function addFiles(
  context: ServiceContext,
  userId: string,
  holder: FileHolder,
  fileIds: string[] | undefined,
): Promise<void> {
  if (!fileIds) return;
  const files = await loadAttachableFiles(context, userId, holder, fileIds);
  await changeHeldFiles(context, holder, (held) => [...held, ...files.filter((file) => !file.holderType)]);
}

export async function listFileIds(context: ServiceContext, holder: FileHolder): Promise<string[]> {
  return (await listHeldFiles(context, holder.type, [holder.id])).map(({ id }) => id);
}

/** For a holder that leaves a tombstone. Any other takes its files with it through their foreign key. */
export async function eraseHeldFiles(context: ServiceContext, type: HolderType, id: string): Promise<void> {
  await eraseFiles(context, await listHeldFiles(context, type, [id]));
}
