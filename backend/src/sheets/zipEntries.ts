import { PassThrough, type Readable } from "node:stream";
import { createInflateRaw } from "node:zlib";
import { convertToMegabytes, LIMITS } from "@inchstones/core";
import { Unzip, UnzipPassThrough } from "fflate";
import { ServiceError } from "../services/serviceError";

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  compressedChunks: Uint8Array[];
}

const DEFLATE_METHOD = 8;
/** fflate recurses once for each entry in a chunk. */
const CHUNK_BYTES = 65_536;

/** Leaves deflated entries compressed, so that none is ever in memory at its full size. */
class DeflatePassThrough extends UnzipPassThrough {
  static override compression = DEFLATE_METHOD;
}

export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  const archive = new Unzip((file) => {
    const compressedChunks: Uint8Array[] = [];
    const name = file.name.replaceAll("\\", "/").replace(/^\//, "");
    entries.push({ name, isDeflated: file.compression === DEFLATE_METHOD, compressedChunks });
    file.ondata = (error, chunk) => {
      if (error) throw error;
      compressedChunks.push(chunk);
    };
    file.start();
  });
  archive.register(DeflatePassThrough);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    archive.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  return entries;
}

export function createEntryStream({ isDeflated, compressedChunks }: ZipEntry): Readable {
  return (isDeflated ? createInflateRaw() : new PassThrough()).end(Buffer.concat(compressedChunks));
}

/** Bytes are counted, because declared sizes can be false. */
export async function requireExpandedSize(entries: ZipEntry[]): Promise<void> {
  let expandedBytes = 0;
  for (const entry of entries) {
    for await (const chunk of createEntryStream(entry) as AsyncIterable<Buffer>) {
      expandedBytes += chunk.length;
      if (expandedBytes > LIMITS.importExpandedBytes)
        throw new ServiceError("payload-too-large", "imports.errors.expandsTooFar", {
          max: convertToMegabytes(LIMITS.importExpandedBytes),
        });
    }
  }
}
