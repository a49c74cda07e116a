import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { open, unlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ALGORITHM = "aes-256-gcm";
const DEFAULT_CHUNK_BYTES = 64 * 1024;

/** Bytes that wait on disk, so that they take no memory. They can be read more than once. */
export interface Spool {
  byteCount: number;
  /** Every chunk but the last has `chunkBytes` bytes. */
  generateChunks(chunkBytes?: number): AsyncGenerator<Buffer>;
}

/**
 * Writes `chunks` to a temporary file, which lasts until `work` settles. The file is encrypted with a key that is never
 * stored, and is unlinked before the first write, so that a crash leaves nothing behind.
 */
export async function runWithSpool<Result>(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  work: (spool: Spool) => Promise<Result>,
): Promise<Result> {
  const key = randomBytes(32);
  const nonce = randomBytes(12);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const path = join(tmpdir(), `inchstones-${randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  let byteCount = 0;

  async function* encryptChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      yield cipher.update(chunk);
    }
    cipher.final();
  }

  async function* generateChunks(chunkBytes = DEFAULT_CHUNK_BYTES): AsyncGenerator<Buffer> {
    const decipher = createDecipheriv(ALGORITHM, key, nonce).setAuthTag(cipher.getAuthTag());
    const buffer = Buffer.alloc(chunkBytes);
    for (let position = 0; position < byteCount; position += chunkBytes) {
      const { bytesRead } = await file.read({ buffer, position });
      yield decipher.update(buffer.subarray(0, bytesRead));
    }
    decipher.final();
  }

  try {
    await unlink(path);
    await writeFile(file, encryptChunks());
    return await work({ byteCount, generateChunks });
  } finally {
    await file.close();
  }
}
