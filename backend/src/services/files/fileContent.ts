import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import type { FileRecord } from "../../models/tables/files";
import type { ServiceContext } from "../context";
import { ServiceError } from "../serviceError";
import type { ConvertedFile } from "./fileConversion";

/** Its base64 stays under V8's 128 KB threshold for large objects, so each copy is collected cheaply. */
const CHUNK_BYTES = 90 * 1024;

export function countChunks(byteCount: number): number {
  return Math.ceil(byteCount / CHUNK_BYTES);
}

export async function insertContent(
  { store }: ServiceContext,
  fileId: string,
  { spool, thumbnail }: ConvertedFile,
): Promise<void> {
  async function insertChunk(chunk: Buffer, position: number, isThumbnail: boolean): Promise<void> {
    const base64 = chunk.toString("base64");
    await store
      .getModel("fileChunks")
      .insertRecord({ id: randomUUID(), fileId, isThumbnail, position, base64 });
  }

  let position = 0;
  for await (const chunk of spool.generateChunks(CHUNK_BYTES)) await insertChunk(chunk, position++, false);
  if (thumbnail) await insertChunk(thumbnail, 0, true);
}

/** Resolves to base64, or to null if the chunk is missing or damaged. */
async function readChunk(
  { store }: ServiceContext,
  where: { fileId: string; isThumbnail: boolean; position: number },
): Promise<string | null> {
  const [chunk] = await store.getModel("fileChunks").listRecords({ where });
  return chunk && !chunk.unreadable ? chunk.base64 : null;
}

export function readThumbnail(context: ServiceContext, fileId: string): Promise<string | null> {
  return readChunk(context, { fileId, isThumbnail: true, position: 0 });
}

export async function isContentDamaged(context: ServiceContext, file: FileRecord): Promise<boolean> {
  for (const position of range(file.chunkCount)) {
    if ((await readChunk(context, { fileId: file.id, isThumbnail: false, position })) === null) return true;
  }
  return false;
}

export const DAMAGED_FILE_ERROR = new ServiceError("conflict", "files.errors.damaged");

/** Throws DAMAGED_FILE_ERROR at a chunk that cannot be read. */
export async function* generateContent(
  context: ServiceContext,
  file: FileRecord,
): AsyncGenerator<Uint8Array> {
  for (const position of range(file.chunkCount)) {
    const base64 = await readChunk(context, { fileId: file.id, isThumbnail: false, position });
    if (base64 === null) throw DAMAGED_FILE_ERROR;
    yield Buffer.from(base64, "base64");
  }
}
