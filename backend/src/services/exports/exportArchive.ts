import { FILE_EXTENSIONS } from "@inchstones/core";
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { reloadCaller } from "../accounts/tokenService";
import { authorize, type Caller } from "../authorization";
import type { ServiceContext } from "../context";
import { getHolder } from "../files/attachments";
import { loadHolderAccess } from "../files/fileAccess";
import { DAMAGED_FILE_ERROR } from "../files/fileContent";
import { streamFile } from "../files/fileService";
import { generateRecordPages } from "./exportLists";
import { exportJson } from "./exportService";

interface ArchiveEntry {
  stream: ZipDeflate | ZipPassThrough;
  chunks: AsyncIterable<string | Uint8Array> | string[];
}

/** Reads an entry's next chunk only when the output so far has been consumed. */
async function* generateZip(entries: AsyncIterable<ArchiveEntry>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  for await (const { stream, chunks } of entries) {
    zip.add(stream);
    for await (const chunk of chunks) {
      stream.push(typeof chunk === "string" ? Buffer.from(chunk) : chunk);
      yield* output.splice(0);
    }
    stream.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}

/** Checks the caller's present access before each file. A damaged file is cut short and listed, and stops no other. */
async function* generateFileEntries(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): AsyncGenerator<ArchiveEntry> {
  const damagedPaths: string[] = [];
  async function* catchDamage(path: string, chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    try {
      yield* chunks;
    } catch (error) {
      if (error !== DAMAGED_FILE_ERROR) throw error;
      damagedPaths.push(path);
    }
  }

  const pages = generateRecordPages(context.store.getModel("files"), {
    where: { childId, deletedAt: null },
    orderBy: ["createdAt", "id"],
  });
  for await (const page of pages) {
    for (const file of page) {
      const holder = getHolder(file);
      const membership = authorize(context, await reloadCaller(context, caller), childId, "read");
      if (!holder || (await loadHolderAccess(context, membership, holder)) === "none") continue;
      const path = `files/${holder.type}/${holder.id}/${file.id}.${FILE_EXTENSIONS[file.mediaType]}`;
      yield {
        stream: new ZipPassThrough(path),
        chunks: catchDamage(path, streamFile(context, caller, file)),
      };
    }
  }
  if (damagedPaths.length > 0)
    yield { stream: new ZipDeflate("incomplete-files.txt"), chunks: [damagedPaths.join("\n")] };
}

export async function exportZip(
  context: ServiceContext,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<Uint8Array>> {
  const record = await exportJson(context, caller, childId);
  async function* generateEntries(): AsyncGenerator<ArchiveEntry> {
    yield { stream: new ZipDeflate("record.json"), chunks: record };
    yield* generateFileEntries(context, caller, childId);
  }
  return generateZip(generateEntries());
}
