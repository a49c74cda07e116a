import { createCipheriv, createDecipheriv, randomBytes, type KeyObject } from "node:crypto";
import { getTableName, type Table } from "drizzle-orm";

export interface DataKey {
  id: string;
  key: KeyObject;
}

export interface EncryptedRow {
  id: string;
  ciphertext: Buffer;
}

/**
 * AES-256-GCM over the JSON of a record's personal fields, authenticated with its table name and row id.
 * Layout: key id length (1 byte), key id, IV (12 bytes), encrypted JSON, tag (16 bytes).
 */
export interface RecordCipher {
  /** The first bytes of every ciphertext made with the newest key. */
  currentKeyPrefix: Buffer;
  encryptContent(table: Table, rowId: string, content: object): Buffer;
  decryptContent<Content>(table: Table, row: EncryptedRow): Content;
}

const ALGORITHM = "aes-256-gcm";
const IV_BYTES = 12;
const TAG_BYTES = 16;
const IVS_PER_BLOCK = 256;

/** Draws random bytes in blocks, because a call costs about the same at any size. No bytes are used twice. */
function* generateIvs(): Generator<Buffer, never> {
  while (true) {
    const block = randomBytes(IVS_PER_BLOCK * IV_BYTES);
    for (let offset = 0; offset < block.length; offset += IV_BYTES)
      yield block.subarray(offset, offset + IV_BYTES);
  }
}

function buildAssociatedData(table: Table, rowId: string): Buffer {
  return Buffer.from(`${getTableName(table)}:${rowId}`);
}

function getIvOffset(ciphertext: Buffer): number {
  return 1 + ciphertext.readUInt8(0);
}

export function readKeyId(ciphertext: Buffer): string {
  return ciphertext.toString("utf8", 1, getIvOffset(ciphertext));
}

/** `dataKeys` is ordered newest first. The newest key encrypts; any of them decrypts. */
export function createRecordCipher(dataKeys: [DataKey, ...DataKey[]]): RecordCipher {
  const [currentKey] = dataKeys;
  const keysById = new Map(dataKeys.map(({ id, key }) => [id, key]));
  const currentKeyId = Buffer.from(currentKey.id);
  const currentKeyPrefix = Buffer.concat([Buffer.of(currentKeyId.length), currentKeyId]);
  const ivs = generateIvs();

  return {
    currentKeyPrefix,

    encryptContent(table, rowId, content) {
      const iv = ivs.next().value;
      const cipher = createCipheriv(ALGORITHM, currentKey.key, iv).setAAD(buildAssociatedData(table, rowId));
      const encrypted = cipher.update(JSON.stringify(content), "utf8");
      return Buffer.concat([currentKeyPrefix, iv, encrypted, cipher.final(), cipher.getAuthTag()]);
    },

    decryptContent<Content>(table: Table, { id, ciphertext }: EncryptedRow): Content {
      const ivOffset = getIvOffset(ciphertext);
      const dataOffset = ivOffset + IV_BYTES;
      const keyId = readKeyId(ciphertext);
      const key = keysById.get(keyId);
      if (!key) {
        // The logger keeps `code` and drops the message.
        throw Object.assign(new Error(`DATA_KEYS has no key with id "${keyId}"`), {
          code: "DATA_KEY_MISSING",
        });
      }

      const decipher = createDecipheriv(ALGORITHM, key, ciphertext.subarray(ivOffset, dataOffset))
        .setAAD(buildAssociatedData(table, id))
        .setAuthTag(ciphertext.subarray(-TAG_BYTES));
      const json = decipher.update(ciphertext.subarray(dataOffset, -TAG_BYTES));
      // GCM has no final block; final() only verifies the tag.
      decipher.final();
      return JSON.parse(json.toString()) as Content;
    },
  };
}
